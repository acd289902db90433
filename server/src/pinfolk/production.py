"""The API's production entry: `uvicorn --factory pinfolk.production:create_production_app`."""

import gc
import sys

from fastapi import FastAPI
from uvicorn.config import STARTUP_FAILURE

from pinfolk.auth.openid import create_identity_verifiers
from pinfolk.database import Database, create_database_engine
from pinfolk.images.storage import ImageStorage
from pinfolk.logs import configure_logging
from pinfolk.main import create_app
from pinfolk.rate_limits.limiter import create_redis_rate_limiter
from pinfolk.services import Services
from pinfolk.settings import Settings, load_settings
from pinfolk.tasks.celery_queue import CeleryTaskQueue


def create_production_services(settings: Settings) -> Services:
    return Services(
        database=Database(create_database_engine(settings), settings.database_pool_size),
        images=ImageStorage(settings.storage_directory),
        tasks=CeleryTaskQueue(settings.redis_url),
        rate_limiter=create_redis_rate_limiter(settings.redis_url),
        identity_verifiers=create_identity_verifiers(settings),
    )


def create_production_app() -> FastAPI:
    try:
        settings = load_settings(Settings)
    except SystemExit as error:
        print(error, file=sys.stderr)
        # After any other exit code, Uvicorn keeps the port open and restarts the worker forever.
        sys.exit(STARTUP_FAILURE)
    configure_logging(settings.log_level)
    app = create_app(settings, create_production_services(settings))
    # A full collection of the start-up objects would pause the worker for over 100 ms.
    gc.freeze()
    return app
