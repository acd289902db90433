"""Sign-up and sign-in."""

from contextlib import suppress

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from pinfolk.auth.codes import send_code
from pinfolk.auth.identity import InvalidIdentityTokenError, VerifiedIdentity
from pinfolk.auth.schemas import IdentitySignInRequest, SessionResponse, SignUpRequest
from pinfolk.auth.sessions import start_session
from pinfolk.errors import ApiError
from pinfolk.invites.service import preview_invite, redeem_invite_at_sign_up
from pinfolk.models.users import ExternalIdentity, User
from pinfolk.services import Services
from pinfolk.settings import Settings
from pinfolk.users.schemas import Me
from pinfolk.users.service import lock_user_by_email
from pinfolk.users.usernames import generate_provisional_username


class EmailInUseError(ApiError):
    def __init__(self) -> None:
        super().__init__(409, "email_in_use", "Another account has this email address")


class InvalidCredentialsError(ApiError):
    def __init__(self) -> None:
        super().__init__(401, "invalid_credentials", "The email address or password is wrong")


def sign_up_with_password(
    session: Session,
    settings: Settings,
    services: Services,
    request: SignUpRequest,
    password_hash: str,
) -> SessionResponse:
    user = _insert_user(session, request.email, password_hash=password_hash)
    return _finish_sign_up(session, settings, services, user, request.invite_code)


def find_password_hash(session: Session, email: str) -> str | None:
    return session.scalar(select(User.password_hash).where(User.email == email))


def sign_in_with_password(
    session: Session, settings: Settings, email: str, verified_hash: str | None
) -> SessionResponse:
    user = lock_user_by_email(session, email)
    # A reset may have replaced the password while it was being verified.
    if user is None or user.password_hash != verified_hash:
        raise InvalidCredentialsError
    return sign_in_user(session, settings, user)


def sign_in_with_identity(
    session: Session,
    settings: Settings,
    services: Services,
    request: IdentitySignInRequest,
    identity: VerifiedIdentity,
) -> SessionResponse:
    linked_user = session.scalar(
        select(User)
        .join(ExternalIdentity)
        .where(
            ExternalIdentity.provider == request.provider,
            ExternalIdentity.subject == identity.subject,
        )
        .with_for_update()
    )
    if linked_user:
        return sign_in_user(session, settings, linked_user)
    if not identity.email:
        raise InvalidIdentityTokenError("identityToken has no email claim")

    email = identity.email.lower()
    existing_user = lock_user_by_email(session, email)
    if existing_user and not (existing_user.is_email_confirmed and identity.is_email_verified):
        raise EmailInUseError
    user = existing_user or _insert_user(
        session, email, is_email_confirmed=identity.is_email_verified
    )
    session.add(
        ExternalIdentity(provider=request.provider, subject=identity.subject, user_id=user.id)
    )
    if existing_user:
        return sign_in_user(session, settings, user)
    return _finish_sign_up(session, settings, services, user, request.invite_code)


def sign_in_user(session: Session, settings: Settings, user: User) -> SessionResponse:
    return SessionResponse(token=start_session(session, settings, user.id), user=Me.from_user(user))


def _insert_user(
    session: Session,
    email: str,
    *,
    password_hash: str | None = None,
    is_email_confirmed: bool = False,
) -> User:
    statement = insert(User).values(
        email=email,
        username=generate_provisional_username(),
        password_hash=password_hash,
        is_email_confirmed=is_email_confirmed,
    )
    user = session.scalar(
        statement.on_conflict_do_nothing(index_elements=[User.email]).returning(User)
    )
    if user is None:
        raise EmailInUseError
    return user


def _finish_sign_up(
    session: Session, settings: Settings, services: Services, user: User, invite_code: str | None
) -> SessionResponse:
    if not user.is_email_confirmed:
        send_code(session, settings, services, user, "confirm_email")
    response = sign_in_user(session, settings, user)
    response.is_new_account = True
    if invite_code:
        redeem_invite_at_sign_up(session, services, user.id, invite_code)
        # An unknown code has no preview.
        with suppress(ApiError):
            response.invite = preview_invite(session, user.id, invite_code)
    return response
