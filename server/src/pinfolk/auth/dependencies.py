"""Authenticates requests."""

from typing import Annotated
from uuid import UUID

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session

from pinfolk.auth.tokens import SessionClaims, UnauthenticatedError, decode_session_token
from pinfolk.database import DatabaseSession
from pinfolk.models.users import UserSession
from pinfolk.services import SettingsDependency

_bearer_scheme = HTTPBearer(auto_error=False)
_SELECT_SESSION = select(UserSession.id).where(UserSession.id == bindparam("session_id"))


async def verify_bearer_token(
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(_bearer_scheme)],
    settings: SettingsDependency,
) -> SessionClaims:
    if credentials is None:
        raise UnauthenticatedError("The Authorization header has no bearer token")
    return decode_session_token(settings, credentials.credentials)


VerifiedClaims = Annotated[SessionClaims, Depends(verify_bearer_token)]
"""A signed, unexpired token whose session may have been revoked. Never authorises by itself."""


def require_session(session: Session, claims: SessionClaims) -> None:
    if session.connection().scalar(_SELECT_SESSION, {"session_id": claims.session_id}) is None:
        raise UnauthenticatedError("The session has ended")


def get_current_session(claims: VerifiedClaims, session: DatabaseSession) -> SessionClaims:
    require_session(session, claims)
    return claims


CurrentSession = Annotated[SessionClaims, Depends(get_current_session)]


def get_current_user_id(claims: VerifiedClaims, session: DatabaseSession) -> UUID:
    require_session(session, claims)
    return claims.user_id


CurrentUserId = Annotated[UUID, Depends(get_current_user_id)]
