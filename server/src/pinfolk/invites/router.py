from typing import Annotated

from fastapi import APIRouter, Path

from pinfolk.auth.dependencies import CurrentUserId
from pinfolk.database import DatabaseSession
from pinfolk.error_docs import RATE_LIMIT_ERRORS, describe_errors
from pinfolk.friendships.schemas import FriendshipResponse
from pinfolk.friendships.service import build_friendship_response
from pinfolk.invites import service
from pinfolk.invites.codes import build_invite_url
from pinfolk.invites.schemas import InvitePreview, InviteResponse
from pinfolk.rate_limits.dependencies import limit_by_user
from pinfolk.services import ServicesDependency, SettingsDependency

TypedCode = Annotated[str, Path(description="Case, spaces and hyphens are ignored")]

# One counter for previews and redemptions, since either could be used to guess codes.
LOOKUP_LIMIT = limit_by_user("invite lookup", "100/hour")
LOOKUP_ERRORS = RATE_LIMIT_ERRORS | describe_errors({404: ["invite_not_found"]})

router = APIRouter(tags=["invites"])


@router.post(
    "/invites",
    status_code=201,
    dependencies=[limit_by_user("invite", "200/hour")],
    responses=RATE_LIMIT_ERRORS,
)
def create_invite(
    viewer_id: CurrentUserId, session: DatabaseSession, settings: SettingsDependency
) -> InviteResponse:
    """Create a code that works once, for 14 days."""
    invite = service.create_invite(session, viewer_id)
    url = build_invite_url(settings.web_url, invite.code)
    return InviteResponse(code=invite.code, url=url, expires_at=invite.expires_at)


@router.get("/invites/{code}", dependencies=[LOOKUP_LIMIT], responses=LOOKUP_ERRORS)
def preview_invite(
    code: TypedCode, viewer_id: CurrentUserId, session: DatabaseSession
) -> InvitePreview:
    """Who sent the code and whether the viewer can redeem it. Changes nothing."""
    return service.preview_invite(session, viewer_id, code)


@router.post(
    "/invites/{code}/redemption",
    dependencies=[LOOKUP_LIMIT],
    responses=LOOKUP_ERRORS
    | describe_errors(
        {409: ["invite_expired", "invite_used", "invite_own", "friend_limit_reached"]}
    ),
)
def redeem_invite(
    code: TypedCode,
    viewer_id: CurrentUserId,
    session: DatabaseSession,
    services: ServicesDependency,
) -> FriendshipResponse:
    """Create an accepted friendship with the code's author."""
    friendship = service.redeem_invite(session, services, viewer_id, code)
    return build_friendship_response(session, viewer_id, friendship)
