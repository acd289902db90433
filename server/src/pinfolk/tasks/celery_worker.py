import logging
from functools import partial

from celery import Celery

from pinfolk.database import create_database_engine
from pinfolk.images.storage import ImageStorage
from pinfolk.mail.sender import SmtpMailSender
from pinfolk.push.sender import DisabledPushSender, PushSender
from pinfolk.push.service import list_push_tokens
from pinfolk.settings import Settings
from pinfolk.tasks.celery_queue import TASK_NAME
from pinfolk.tasks.definitions import TASK_ADAPTER
from pinfolk.tasks.runner import TaskRunner

# With exponential backoff from 5 s, the retries span about half an hour.
MAX_RETRIES = 9
FIRST_RETRY_SECONDS = 5

logger = logging.getLogger(__name__)


def create_push_sender(settings: Settings) -> PushSender:
    if settings.push_sender is None:
        logger.warning("PUSH_SENDER is not set, so no push notifications are sent")
        return DisabledPushSender()
    return settings.push_sender(partial(list_push_tokens, create_database_engine(settings)))


def create_worker_app(settings: Settings) -> Celery:
    runner = TaskRunner(
        mail_sender=SmtpMailSender(settings),
        push_sender=create_push_sender(settings),
        images=ImageStorage(settings.storage_directory),
    )
    app = Celery("pinfolk", broker=settings.redis_url)
    app.conf.update(
        task_acks_late=True,
        broker_connection_max_retries=None,
        worker_cancel_long_running_tasks_on_connection_loss=True,
    )

    @app.task(
        name=TASK_NAME,
        shared=False,
        autoretry_for=(Exception,),
        max_retries=MAX_RETRIES,
        retry_backoff=FIRST_RETRY_SECONDS,
        retry_jitter=False,
    )
    def run_task(payload: str) -> None:
        task = TASK_ADAPTER.validate_json(payload)
        try:
            runner.run_task(task)
        except Exception:
            logger.exception("Task %s failed", task.kind)
            raise
        logger.info("Task %s succeeded", task.kind)

    return app
