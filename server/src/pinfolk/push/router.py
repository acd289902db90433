from fastapi import APIRouter

from pinfolk.auth.dependencies import CurrentSession
from pinfolk.database import DatabaseSession
from pinfolk.push import service
from pinfolk.push.schemas import PushTokenRequest
from pinfolk.push.sender import PushToken
from pinfolk.services import ServicesDependency

router = APIRouter(tags=["push"])


@router.put("/me/push-token", status_code=204)
def register_push_token(
    body: PushTokenRequest,
    claims: CurrentSession,
    session: DatabaseSession,
    services: ServicesDependency,
) -> None:
    """Bind a device token to this session. It is removed when the session ends."""
    token = PushToken(body.token, body.platform)
    service.register_push_token(session, services, claims.session_id, token)
