"""Six-digit codes that prove access to a mailbox."""

import hmac
import secrets
from datetime import UTC, datetime, timedelta

from sqlalchemy.orm import Session

from pinfolk.errors import ApiError
from pinfolk.models.users import CodePurpose, EmailCode, User
from pinfolk.services import Services
from pinfolk.settings import Settings
from pinfolk.tasks.definitions import SendMail
from pinfolk.tasks.queue import enqueue_after_commit

CODE_LIFETIME_MINUTES = 15
MAX_CODE_ATTEMPTS = 5


class InvalidCodeError(ApiError):
    def __init__(self) -> None:
        super().__init__(
            422,
            "invalid_code",
            f"The code is wrong, expired or past its {MAX_CODE_ATTEMPTS} attempts",
        )


def send_code(
    session: Session, settings: Settings, services: Services, user: User, purpose: CodePurpose
) -> None:
    """Mail a code that replaces the previous one. The caller holds the lock on `user`."""
    code = f"{secrets.randbelow(1_000_000):06}"
    session.merge(
        EmailCode(
            user_id=user.id,
            purpose=purpose,
            code_hash=_hash_code(settings, user, purpose, code),
            attempt_count=0,
            expires_at=datetime.now(UTC) + timedelta(minutes=CODE_LIFETIME_MINUTES),
        )
    )
    context = {"code": code, "lifetime_minutes": str(CODE_LIFETIME_MINUTES)}
    mail = SendMail(recipient=user.email, template=purpose, context=context)
    enqueue_after_commit(session, services.tasks, mail)


def consume_code(
    session: Session, settings: Settings, user: User, purpose: CodePurpose, code: str
) -> None:
    """Delete the matching code or raise. The caller holds the lock on `user` and has not written
    anything yet."""
    email_code = session.get(EmailCode, (user.id, purpose))
    if not email_code or email_code.expires_at < datetime.now(UTC):
        raise InvalidCodeError
    if email_code.attempt_count >= MAX_CODE_ATTEMPTS:
        raise InvalidCodeError
    if not hmac.compare_digest(email_code.code_hash, _hash_code(settings, user, purpose, code)):
        email_code.attempt_count += 1
        # The error rolls the transaction back, and the attempt must still count.
        session.commit()
        raise InvalidCodeError
    session.delete(email_code)


def _hash_code(settings: Settings, user: User, purpose: CodePurpose, code: str) -> str:
    # Including the address invalidates a code when the user corrects their address.
    message = f"{purpose}:{user.id}:{user.email}:{code}"
    return hmac.digest(
        settings.secret_key.get_secret_value().encode(), message.encode(), "sha256"
    ).hex()
