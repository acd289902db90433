"""Removes data that nothing can use any more."""

from datetime import UTC, datetime, timedelta

from sqlalchemy import delete, exists, func, select, union_all
from sqlalchemy.orm import Session

from pinfolk.images.storage import ImageStorage
from pinfolk.models.feedback import Feedback
from pinfolk.models.places import Photo
from pinfolk.models.users import EmailCode, IdempotencyKey, User, UserSession

# A device can stay offline for months and then retry a write whose response it never received.
IDEMPOTENCY_KEY_LIFETIME = timedelta(days=365)
# A newer file may belong to a transaction that has not committed yet.
MIN_ORPHAN_AGE = timedelta(hours=1)


def delete_expired_rows(session: Session) -> None:
    session.execute(delete(UserSession).where(UserSession.expires_at < func.now()))
    session.execute(delete(EmailCode).where(EmailCode.expires_at < func.now()))
    oldest_time = func.now() - IDEMPOTENCY_KEY_LIFETIME
    session.execute(delete(IdempotencyKey).where(IdempotencyKey.created_at < oldest_time))


def delete_orphaned_images(session: Session, storage: ImageStorage) -> int:
    """Delete the images orphaned by a crash or a queue outage, and return their count."""
    # An empty database beside existing images is more likely a restore in progress.
    if not session.scalar(select(exists(User))):
        return 0
    stored_keys = set(storage.list_keys(saved_before=datetime.now(UTC) - MIN_ORPHAN_AGE))
    referenced_keys = session.scalars(
        union_all(
            select(Photo.storage_key), select(User.avatar_key), select(Feedback.screenshot_id)
        )
    )
    orphaned_keys = stored_keys.difference(referenced_keys)
    for key in orphaned_keys:
        storage.delete_image(key)
    return len(orphaned_keys)
