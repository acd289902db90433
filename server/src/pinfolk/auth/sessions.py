from datetime import UTC, datetime, timedelta
from uuid import UUID, uuid4

from sqlalchemy.orm import Session

from pinfolk.auth.tokens import SessionClaims, encode_session_token
from pinfolk.models.users import UserSession
from pinfolk.settings import Settings


def start_session(session: Session, settings: Settings, user_id: UUID) -> str:
    """Insert a session row and return its token."""
    expires_at = datetime.now(UTC) + timedelta(days=settings.session_lifetime_days)
    claims = SessionClaims(user_id=user_id, session_id=uuid4(), expires_at=expires_at)
    session.add(UserSession(id=claims.session_id, user_id=user_id, expires_at=expires_at))
    return encode_session_token(settings, claims)
