"""The worker's production entry: `celery --app pinfolk.worker worker`."""

from celery import signals

from pinfolk.logs import configure_logging
from pinfolk.settings import Settings, load_settings
from pinfolk.tasks.celery_worker import create_worker_app

settings = load_settings(Settings)
configure_logging(settings.log_level)
app = create_worker_app(settings)


@signals.setup_logging.connect
def keep_logging_configuration(**_: object) -> None:
    """Celery replaces the root logger's handlers unless this signal has a receiver."""
