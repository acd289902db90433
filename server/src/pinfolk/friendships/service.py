from datetime import UTC, datetime, timedelta
from typing import Literal
from uuid import UUID

from sqlalchemy import and_, case, func, or_, select
from sqlalchemy.orm import Session

from pinfolk.access import FRIEND_IDS, VIEWER_ID, lock_users, match_friendship
from pinfolk.errors import ApiError
from pinfolk.events.publisher import publish_event
from pinfolk.friendships.schemas import FriendshipResponse
from pinfolk.models.friendships import Friendship
from pinfolk.models.users import User
from pinfolk.push.service import notify_user
from pinfolk.services import Services
from pinfolk.shares.service import delete_mutual_shares
from pinfolk.users.schemas import PublicUser

MAX_FRIENDS = 1000
DECLINE_COOLDOWN = timedelta(days=7)

_IS_VISIBLE = and_(
    or_(Friendship.requester_id == VIEWER_ID, Friendship.addressee_id == VIEWER_ID),
    Friendship.status != "declined",
)
_OTHER_USER_ID = case(
    (Friendship.requester_id == VIEWER_ID, Friendship.addressee_id), else_=Friendship.requester_id
)
_SELECT_FRIENDSHIPS = (
    select(Friendship, User)
    .join(User, User.id == _OTHER_USER_ID)
    .where(_IS_VISIBLE)
    .order_by(Friendship.created_at.desc(), Friendship.id)
)
_COUNT_FRIENDS = select(func.count()).select_from(FRIEND_IDS.subquery())


class FriendshipNotFoundError(ApiError):
    def __init__(self) -> None:
        super().__init__(404, "friendship_not_found", "The friendship does not exist")


def list_friendships(session: Session, viewer_id: UUID) -> list[FriendshipResponse]:
    rows = session.execute(_SELECT_FRIENDSHIPS, {"viewer_id": viewer_id})
    return [FriendshipResponse.from_friendship(friendship, user) for friendship, user in rows]


def build_friendship_response(
    session: Session, viewer_id: UUID, friendship: Friendship
) -> FriendshipResponse:
    other_user = session.get_one(User, friendship.get_other_user_id(viewer_id))
    return FriendshipResponse.from_friendship(friendship, other_user)


def lock_user_pair(session: Session, viewer_id: UUID, other_user_id: UUID) -> Friendship | None:
    """Serialise changes between two users, who may have no friendship row to lock yet."""
    if other_user_id not in lock_users(session, viewer_id, other_user_id, exclusive=True):
        raise ApiError(404, "user_not_found", f"User {other_user_id} does not exist")
    return session.scalar(
        select(Friendship).where(match_friendship(viewer_id, other_user_id)).with_for_update()
    )


def request_friendship(
    session: Session, services: Services, viewer_id: UUID, addressee_id: UUID
) -> Friendship:
    """Send a request, or accept the one that `addressee_id` has already sent."""
    if addressee_id == viewer_id:
        raise ApiError(422, "self_friend_request", "addresseeId must not be the caller's id")
    existing = lock_user_pair(session, viewer_id, addressee_id)
    if existing is not None:
        if existing.status == "pending" and existing.addressee_id == viewer_id:
            return accept_friendship(session, services, viewer_id, existing)
        _require_repeatable_request(existing, viewer_id)
    _require_friend_capacity(session, viewer_id)

    friendship = replace_friendship(session, existing, viewer_id, addressee_id)
    _publish_change(session, friendship)
    _notify_other_user(session, services, viewer_id, friendship)
    return friendship


def answer_request(
    session: Session,
    services: Services,
    viewer_id: UUID,
    friendship_id: UUID,
    status: Literal["accepted", "declined"],
) -> Friendship:
    friendship = _lock_friendship(session, viewer_id, friendship_id)
    if friendship.status == status:
        return friendship
    if friendship.status != "pending" or friendship.addressee_id != viewer_id:
        detail = "Only the addressee of a pending request can answer it"
        raise ApiError(409, "friend_request_not_pending", detail)
    if status == "accepted":
        return accept_friendship(session, services, viewer_id, friendship)

    friendship.status = "declined"
    friendship.declined_at = datetime.now(UTC)
    _publish_change(session, friendship)
    return friendship


def replace_friendship(
    session: Session, existing: Friendship | None, requester_id: UUID, addressee_id: UUID
) -> Friendship:
    """Insert a pending friendship in place of `existing`, the result of `lock_user_pair`."""
    if existing is not None:
        session.delete(existing)
        session.flush()
    friendship = Friendship(requester_id=requester_id, addressee_id=addressee_id, status="pending")
    session.add(friendship)
    session.flush()
    return friendship


def accept_friendship(
    session: Session, services: Services, viewer_id: UUID, friendship: Friendship
) -> Friendship:
    """The caller has called `lock_user_pair`."""
    _require_friend_capacity(session, friendship.requester_id)
    _require_friend_capacity(session, friendship.addressee_id)
    friendship.status = "accepted"
    _publish_change(session, friendship)
    _notify_other_user(session, services, viewer_id, friendship)
    return friendship


def delete_friendship(
    session: Session,
    viewer_id: UUID,
    friendship_id: UUID,
    *,
    expected_status: Literal["pending"] | None,
) -> None:
    """Cancel a request or unfriend."""
    friendship = _lock_friendship(session, viewer_id, friendship_id)
    if expected_status is not None and friendship.status != expected_status:
        detail = f"The friendship's status is {friendship.status}, not {expected_status}"
        raise ApiError(409, "friend_request_not_pending", detail)
    delete_mutual_shares(session, friendship.requester_id, friendship.addressee_id)
    session.delete(friendship)
    _publish_change(session, friendship)


def publish_profile_change(session: Session, user_id: UUID) -> None:
    """Send `friendship.changed` to each user whose friendship list includes `user_id`."""
    statement = select(Friendship.id, _OTHER_USER_ID).where(_IS_VISIBLE)
    for friendship_id, other_user_id in session.execute(statement, {"viewer_id": user_id}):
        publish_event(session, "friendship.changed", friendship_id, [other_user_id])


def _lock_friendship(session: Session, viewer_id: UUID, friendship_id: UUID) -> Friendship:
    other_user_id = session.scalar(
        select(_OTHER_USER_ID).where(Friendship.id == friendship_id, _IS_VISIBLE),
        {"viewer_id": viewer_id},
    )
    if other_user_id is None:
        raise FriendshipNotFoundError
    friendship = lock_user_pair(session, viewer_id, other_user_id)
    # It may have been deleted, replaced or declined before the lock was granted.
    if friendship is None or friendship.id != friendship_id or friendship.status == "declined":
        raise FriendshipNotFoundError
    return friendship


def _require_repeatable_request(existing: Friendship, viewer_id: UUID) -> None:
    if existing.status == "accepted":
        raise ApiError(409, "already_friends", "The users are already friends")
    if existing.status == "pending":
        raise ApiError(409, "friend_request_pending", "A request to addresseeId is pending")
    if (
        existing.requester_id == viewer_id
        and existing.declined_at is not None
        and datetime.now(UTC) < existing.declined_at + DECLINE_COOLDOWN
    ):
        detail = f"A declined request can be repeated after {DECLINE_COOLDOWN.days} days"
        raise ApiError(409, "friend_request_cooldown", detail)


def _require_friend_capacity(session: Session, user_id: UUID) -> None:
    if session.execute(_COUNT_FRIENDS, {"viewer_id": user_id}).scalar_one() >= MAX_FRIENDS:
        detail = f"A user can have at most {MAX_FRIENDS} friends"
        raise ApiError(409, "friend_limit_reached", detail)


def _publish_change(session: Session, friendship: Friendship) -> None:
    user_ids = [friendship.requester_id, friendship.addressee_id]
    publish_event(session, "friendship.changed", friendship.id, user_ids)


def _notify_other_user(
    session: Session, services: Services, viewer_id: UUID, friendship: Friendship
) -> None:
    viewer = session.get_one(User, viewer_id)
    if friendship.status == "pending":
        title = "New friend request"
        body = f"{PublicUser.from_user(viewer).display_name} wants to be your friend."
    else:
        # A user who signs up with an invite has no name yet.
        title = f"{viewer.display_name} is now your friend" if viewer.display_name else "New friend"
        body = "Share some of your places to get them started."
    notify_user(
        session,
        services,
        friendship.get_other_user_id(viewer_id),
        "friend_requests",
        title=title,
        body=body,
        data={"type": "friend_request", "friendshipId": str(friendship.id)},
    )
