from sqlalchemy import delete
from sqlalchemy.orm import Session

from pinfolk.auth.codes import InvalidCodeError, consume_code, send_code
from pinfolk.auth.schemas import PasswordResetRequest, SessionResponse
from pinfolk.auth.service import sign_in_user
from pinfolk.auth.sessions import end_all_sessions
from pinfolk.invites.service import delete_user_invites
from pinfolk.models.users import ExternalIdentity
from pinfolk.services import Services
from pinfolk.settings import Settings
from pinfolk.users.service import lock_user_by_email


def send_reset_code(session: Session, settings: Settings, services: Services, email: str) -> None:
    if user := lock_user_by_email(session, email):
        send_code(session, settings, services, user, "reset_password")


def reset_password(
    session: Session, settings: Settings, request: PasswordResetRequest, password_hash: str
) -> SessionResponse:
    user = lock_user_by_email(session, request.email)
    if user is None:
        raise InvalidCodeError
    consume_code(session, settings, user, "reset_password", request.code)
    user.password_hash = password_hash
    end_all_sessions(session, user.id)

    was_unconfirmed = not user.is_email_confirmed
    if was_unconfirmed:
        # Someone else may have registered this address, so revoke their invites and identities.
        delete_user_invites(session, user.id)
        session.execute(delete(ExternalIdentity).where(ExternalIdentity.user_id == user.id))
        user.is_email_confirmed = True

    response = sign_in_user(session, settings, user)
    response.should_review_friends = was_unconfirmed
    return response
