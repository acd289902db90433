"""Who can read and change what. No other module decides it.

The SQL expressions take the viewer as the bound parameter `viewer_id`, so that the statements
that use them are built once.

Writes lock rows in one order, which prevents deadlocks: users by id, the friendship, places by
id, then the places' child rows.
"""

from collections import defaultdict
from collections.abc import Collection
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import (
    ARRAY,
    ColumnElement,
    SQLColumnExpression,
    Uuid,
    and_,
    any_,
    bindparam,
    func,
    or_,
    select,
)
from sqlalchemy.orm import Session

from pinfolk.errors import ApiError
from pinfolk.models.friendships import Friendship
from pinfolk.models.places import Category, LikeIn, Place, PlaceShare
from pinfolk.models.users import User

VIEWER_ID = bindparam("viewer_id", type_=Uuid())
PLACE_IDS = bindparam("place_ids", type_=ARRAY(Uuid()))

FRIEND_IDS = (
    select(Friendship.addressee_id.label("friend_id"))
    .where(Friendship.requester_id == VIEWER_ID, Friendship.status == "accepted")
    .union_all(
        select(Friendship.requester_id).where(
            Friendship.addressee_id == VIEWER_ID, Friendship.status == "accepted"
        )
    )
)

# For listing. It uses two indexes, where `IS_PLACE_READABLE` would scan every place.
READABLE_PLACE_IDS = (
    select(Place.id)
    .where(Place.owner_id == VIEWER_ID)
    .correlate(None)
    .union_all(select(PlaceShare.place_id).where(PlaceShare.friend_id == VIEWER_ID).correlate(None))
)


def _match_reader(user_id: SQLColumnExpression[UUID]) -> ColumnElement[bool]:
    share = select(PlaceShare.place_id).where(
        PlaceShare.place_id == Place.id, PlaceShare.friend_id == user_id
    )
    # OFFSET keeps this one index probe. Otherwise PostgreSQL may first hash all of the shares.
    return or_(Place.owner_id == user_id, share.offset(0).correlate_except(PlaceShare).exists())


# For places that a statement already selects by id.
IS_PLACE_READABLE = _match_reader(VIEWER_ID)
IS_PLACE_OWNED = Place.owner_id == VIEWER_ID

# The author is the viewer, or a friend of the viewer who can still read the place.
IS_LIKE_IN_VISIBLE = or_(
    LikeIn.user_id == VIEWER_ID, and_(LikeIn.user_id.in_(FRIEND_IDS), _match_reader(LikeIn.user_id))
)

IS_CATEGORY_ASSIGNABLE = or_(Category.owner_id.is_(None), Category.owner_id == VIEWER_ID)
# Only friends share places, and their categories are far fewer than the readable places.
VISIBLE_CATEGORY_IDS = (
    select(Category.id)
    .where(IS_CATEGORY_ASSIGNABLE)
    .correlate(None)
    .union_all(
        select(Category.id)
        .where(
            Category.owner_id.in_(FRIEND_IDS),
            select(Place.id).where(Place.category_id == Category.id, IS_PLACE_READABLE).exists(),
        )
        .correlate(None)
    )
)

_LOCK_USERS = (
    select(User.id)
    .where(User.id == any_(bindparam("user_ids", type_=ARRAY(Uuid()))))
    .order_by(User.id)
)
_LOCK_USERS_SHARED = _LOCK_USERS.with_for_update(read=True, key_share=True)
_LOCK_USERS_EXCLUSIVE = _LOCK_USERS.with_for_update(key_share=True)
_LOCK_PLACE = (
    select(Place.owner_id, Place.name)
    .where(Place.id == bindparam("place_id"), IS_PLACE_READABLE)
    .with_for_update()
)
_SELECT_READERS = (
    select(Place.id, Place.owner_id)
    .where(Place.id == any_(PLACE_IDS))
    .union_all(
        select(PlaceShare.place_id, PlaceShare.friend_id).where(
            PlaceShare.place_id == any_(PLACE_IDS)
        )
    )
)


class PlaceNotFoundError(ApiError):
    """An unreadable place is indistinguishable from a missing one."""

    def __init__(self) -> None:
        super().__init__(404, "place_not_found", "The place does not exist or is not shared")


@dataclass(frozen=True)
class LockedPlace:
    id: UUID
    owner_id: UUID
    name: str
    reader_ids: set[UUID]
    """The users who could read the place when it was locked."""


def lock_users(session: Session, *user_ids: UUID, exclusive: bool = False) -> set[UUID]:
    """Block the deletion of these accounts, and return the ids that exist.

    `exclusive` also serialises the writes that count a user's rows against a limit.
    """
    statement = _LOCK_USERS_EXCLUSIVE if exclusive else _LOCK_USERS_SHARED
    return set(session.connection().scalars(statement, {"user_ids": list(user_ids)}))


def match_friendship(user_id: UUID, other_user_id: UUID) -> ColumnElement[bool]:
    """Match the one row of two users, whichever of them sent the request."""
    pair = (Friendship.requester_id, Friendship.addressee_id)
    return and_(
        func.least(*pair) == min(user_id, other_user_id),
        func.greatest(*pair) == max(user_id, other_user_id),
    )


def lock_accepted_friendship(session: Session, viewer_id: UUID, friend_id: UUID) -> UUID | None:
    """Block an unfriend, which a new share would outlive. Returns the friendship's id, if any."""
    lock_users(session, viewer_id, friend_id)
    return session.scalar(
        select(Friendship.id)
        .where(match_friendship(viewer_id, friend_id), Friendship.status == "accepted")
        .with_for_update(read=True)
    )


def lock_places(session: Session, condition: ColumnElement[bool]) -> list[UUID]:
    statement = select(Place.id).where(condition).order_by(Place.id).with_for_update()
    return list(session.scalars(statement))


def lock_readable_place(session: Session, viewer_id: UUID, place_id: UUID) -> LockedPlace:
    parameters = {"viewer_id": viewer_id, "place_id": place_id}
    row = session.connection().execute(_LOCK_PLACE, parameters).one_or_none()
    if row is None:
        raise PlaceNotFoundError
    # The locking statement does not see an unshare that committed while it waited.
    reader_ids = get_reader_ids(session, [place_id])[place_id]
    if viewer_id not in reader_ids:
        raise PlaceNotFoundError
    return LockedPlace(place_id, row.owner_id, row.name, reader_ids)


def lock_owned_place(session: Session, viewer_id: UUID, place_id: UUID) -> LockedPlace:
    place = lock_readable_place(session, viewer_id, place_id)
    if place.owner_id != viewer_id:
        raise ApiError(403, "not_place_owner", f"Only the owner can change place {place_id}")
    return place


def get_reader_ids(session: Session, place_ids: Collection[UUID]) -> dict[UUID, set[UUID]]:
    """Map each place id to the users who can read it."""
    reader_ids: dict[UUID, set[UUID]] = defaultdict(set)
    rows = session.connection().execute(_SELECT_READERS, {"place_ids": list(place_ids)})
    for place_id, user_id in rows:
        reader_ids[place_id].add(user_id)
    return reader_ids
