from typing import Literal
from uuid import UUID

from fastapi import APIRouter

from pinfolk.auth.dependencies import CurrentUserId
from pinfolk.database import DatabaseSession
from pinfolk.error_docs import RATE_LIMIT_ERRORS, describe_errors
from pinfolk.friendships import service
from pinfolk.friendships.schemas import FriendshipCreate, FriendshipResponse, FriendshipUpdate
from pinfolk.rate_limits.dependencies import limit_by_user
from pinfolk.services import ServicesDependency

FRIENDSHIP_ERRORS = describe_errors({404: ["friendship_not_found"]})

router = APIRouter(tags=["friendships"])


@router.get("/friendships")
def list_friendships(
    viewer_id: CurrentUserId, session: DatabaseSession
) -> list[FriendshipResponse]:
    """Accepted friendships, and pending requests in both directions."""
    return service.list_friendships(session, viewer_id)


@router.post(
    "/friendships",
    status_code=201,
    dependencies=[limit_by_user("friend request", "200/hour")],
    responses=RATE_LIMIT_ERRORS
    | describe_errors(
        {
            404: ["user_not_found"],
            409: [
                "already_friends",
                "friend_request_pending",
                "friend_request_cooldown",
                "friend_limit_reached",
            ],
            422: ["invalid_request", "self_friend_request"],
        }
    ),
)
def request_friendship(
    body: FriendshipCreate,
    viewer_id: CurrentUserId,
    session: DatabaseSession,
    services: ServicesDependency,
) -> FriendshipResponse:
    """Send a request. If the addressee has already sent one, the friendship is accepted."""
    friendship = service.request_friendship(session, services, viewer_id, body.addressee_id)
    return service.build_friendship_response(session, viewer_id, friendship)


@router.patch(
    "/friendships/{friendship_id}",
    responses=FRIENDSHIP_ERRORS
    | describe_errors({409: ["friend_request_not_pending", "friend_limit_reached"]}),
)
def answer_friend_request(
    friendship_id: UUID,
    body: FriendshipUpdate,
    viewer_id: CurrentUserId,
    session: DatabaseSession,
    services: ServicesDependency,
) -> FriendshipResponse:
    friendship = service.answer_request(session, services, viewer_id, friendship_id, body.status)
    return service.build_friendship_response(session, viewer_id, friendship)


@router.delete(
    "/friendships/{friendship_id}",
    status_code=204,
    responses=FRIENDSHIP_ERRORS | describe_errors({409: ["friend_request_not_pending"]}),
)
def delete_friendship(
    friendship_id: UUID,
    viewer_id: CurrentUserId,
    session: DatabaseSession,
    status: Literal["pending"] | None = None,
) -> None:
    """Cancel a request, or unfriend and delete both users' shares to each other.

    With `status=pending`, a request that has been accepted is kept, and the answer is 409.
    """
    service.delete_friendship(session, viewer_id, friendship_id, expected_status=status)
