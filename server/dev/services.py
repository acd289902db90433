from sqlalchemy import Engine

from dev.fakes import FakeIdentityVerifier, InProcessTaskQueue, RelaxedRateLimiter
from pinfolk.database import Database
from pinfolk.images.storage import ImageStorage
from pinfolk.mail.sender import MailSender
from pinfolk.push.sender import PushSender
from pinfolk.services import Services
from pinfolk.settings import Settings
from pinfolk.tasks.runner import TaskRunner


def create_dev_services(
    settings: Settings, engine: Engine, mail_sender: MailSender, push_sender: PushSender
) -> Services:
    """Build services that need only PostgreSQL."""
    images = ImageStorage(settings.storage_directory)
    return Services(
        database=Database(engine, settings.database_pool_size),
        images=images,
        tasks=InProcessTaskQueue(TaskRunner(mail_sender, push_sender, images)),
        rate_limiter=RelaxedRateLimiter(),
        identity_verifiers={"apple": FakeIdentityVerifier(), "google": FakeIdentityVerifier()},
    )
