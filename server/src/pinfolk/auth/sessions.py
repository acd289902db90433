from datetime import UTC, datetime, timedelta
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, delete
from sqlalchemy.orm import Session

from pinfolk.auth.tokens import SessionClaims, encode_session_token
from pinfolk.events.publisher import publish_sessions_ended
from pinfolk.models.users import UserSession
from pinfolk.settings import Settings


def start_session(session: Session, settings: Settings, user_id: UUID) -> str:
    """Insert a session row and return its token."""
    expires_at = datetime.now(UTC) + timedelta(days=settings.session_lifetime_days)
    claims = SessionClaims(user_id=user_id, session_id=uuid4(), expires_at=expires_at)
    session.add(UserSession(id=claims.session_id, user_id=user_id, expires_at=expires_at))
    return encode_session_token(settings, claims)


def end_current_session(session: Session, claims: SessionClaims) -> None:
    _end_sessions(session, claims.user_id, UserSession.id == claims.session_id)


def end_other_sessions(session: Session, claims: SessionClaims) -> None:
    _end_sessions(session, claims.user_id, UserSession.id != claims.session_id)


def end_all_sessions(session: Session, user_id: UUID) -> None:
    _end_sessions(session, user_id)


def _end_sessions(session: Session, user_id: UUID, *conditions: ColumnElement[bool]) -> None:
    statement = delete(UserSession).where(UserSession.user_id == user_id, *conditions)
    if session_ids := list(session.scalars(statement.returning(UserSession.id))):
        publish_sessions_ended(session, user_id, session_ids)
