"""Confirming and correcting the signed-in user's address."""

from uuid import UUID

from limits import parse
from sqlalchemy.exc import IntegrityError
from sqlalchemy.orm import Session

from pinfolk.auth.codes import consume_code, send_code
from pinfolk.auth.service import EmailInUseError
from pinfolk.errors import ApiError
from pinfolk.models.users import User
from pinfolk.services import Services
from pinfolk.settings import Settings
from pinfolk.users.service import lock_user

# By address, because new accounts would reset a limit by user.
ATTEMPT_RATE_BY_EMAIL = parse("50/12 hours")


def resend_confirmation_code(
    session: Session, settings: Settings, services: Services, user_id: UUID
) -> None:
    send_code(
        session, settings, services, _lock_unconfirmed_user(session, user_id), "confirm_email"
    )


def confirm_email(
    session: Session, settings: Settings, services: Services, user_id: UUID, code: str
) -> User:
    user = lock_user(session, user_id)
    if not user.is_email_confirmed:
        services.rate_limiter.count_request(
            "confirmation attempt", ATTEMPT_RATE_BY_EMAIL, user.email
        )
        consume_code(session, settings, user, "confirm_email", code)
        user.is_email_confirmed = True
    return user


def correct_email(
    session: Session, settings: Settings, services: Services, user_id: UUID, email: str
) -> User:
    user = _lock_unconfirmed_user(session, user_id)
    user.email = email
    try:
        session.flush()
    except IntegrityError:
        raise EmailInUseError from None
    send_code(session, settings, services, user, "confirm_email")
    return user


def _lock_unconfirmed_user(session: Session, user_id: UUID) -> User:
    user = lock_user(session, user_id)
    if user.is_email_confirmed:
        raise ApiError(409, "email_already_confirmed", "The email address is already confirmed")
    return user
