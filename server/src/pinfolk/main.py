from importlib.metadata import version

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from fastapi.middleware.gzip import GZipMiddleware

from pinfolk.error_handlers import add_error_handlers
from pinfolk.errors import ErrorResponse
from pinfolk.middleware import BodyLimitMiddleware, RequestLogMiddleware
from pinfolk.routers import ROUTERS
from pinfolk.services import Services
from pinfolk.settings import Settings

CORS_PREFLIGHT_MAX_AGE_SECONDS = 7200


def create_api() -> FastAPI:
    """Build the routes alone, which is enough to generate the OpenAPI document."""
    app = FastAPI(
        title="Pinfolk API",
        version=version("pinfolk"),
        docs_url=None,
        redoc_url=None,
        redirect_slashes=False,
        generate_unique_id_function=lambda route: route.name,
        responses={
            "4XX": {"model": ErrorResponse, "description": "The request was refused"},
            "5XX": {"model": ErrorResponse, "description": "The server failed"},
        },
    )
    for router in ROUTERS:
        app.include_router(router)
    return app


def create_app(settings: Settings, services: Services) -> FastAPI:
    app = create_api()
    app.state.settings = settings
    app.state.services = services
    add_error_handlers(app)

    # The last one added is the outermost.
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(GZipMiddleware, minimum_size=1024, compresslevel=5)
    app.add_middleware(RequestLogMiddleware)
    app.add_middleware(
        CORSMiddleware,
        allow_origins=settings.cors_origins,
        allow_methods=["GET", "POST", "PUT", "PATCH", "DELETE"],
        allow_headers=["Authorization", "Content-Type", "Idempotency-Key", "If-None-Match"],
        expose_headers=["Content-Disposition", "ETag", "Retry-After", "X-Request-ID"],
        max_age=CORS_PREFLIGHT_MAX_AGE_SECONDS,
    )
    return app
