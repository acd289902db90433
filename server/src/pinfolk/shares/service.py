from collections.abc import Collection
from uuid import UUID

from sqlalchemy import Uuid, and_, any_, bindparam, delete, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from pinfolk.access import (
    PLACE_IDS,
    LockedPlace,
    lock_accepted_friendship,
    lock_owned_place,
    lock_places,
)
from pinfolk.errors import ApiError
from pinfolk.events.publisher import publish_event
from pinfolk.models.places import Place, PlaceShare
from pinfolk.places.changes import record_access_change, replace_revisions

_INSERT_SHARES = (
    insert(PlaceShare)
    .from_select(
        ["place_id", "friend_id"],
        select(func.unnest(PLACE_IDS), bindparam("recipient_id", type_=Uuid())),
    )
    .on_conflict_do_nothing()
    .returning(PlaceShare.place_id)
)


class NotFriendsError(ApiError):
    # Not 403 or 404, which tell the app that the place itself is no longer shared.
    def __init__(self, user_id: UUID) -> None:
        super().__init__(409, "not_friends", f"User {user_id} is not an accepted friend")


def share_place(session: Session, viewer_id: UUID, place_id: UUID, friend_id: UUID) -> LockedPlace:
    friendship_id = lock_accepted_friendship(session, viewer_id, friend_id)
    place = lock_owned_place(session, viewer_id, place_id)
    if friendship_id is None:
        raise NotFriendsError(friend_id)
    if _insert_shares(session, [place_id], friend_id):
        replace_revisions(session, [place_id])
        publish_event(session, "place.updated", place_id, place.reader_ids | {friend_id})
    return place


def share_places(
    session: Session, viewer_id: UUID, place_ids: Collection[UUID], friend_id: UUID
) -> list[UUID]:
    """Share the places among `place_ids` that the viewer owns, and return their ids."""
    friendship_id = lock_accepted_friendship(session, viewer_id, friend_id)
    if friendship_id is None:
        raise NotFriendsError(friend_id)
    owned_ids = lock_places(session, and_(Place.id.in_(place_ids), Place.owner_id == viewer_id))
    if newly_shared_ids := _insert_shares(session, owned_ids, friend_id):
        record_access_change(session, newly_shared_ids, [friend_id])
        # One pull instead of an event for each place.
        publish_event(session, "friendship.changed", friendship_id, [viewer_id, friend_id])
    return owned_ids


def unshare_place(session: Session, viewer_id: UUID, place_id: UUID, friend_id: UUID) -> None:
    place = lock_owned_place(session, viewer_id, place_id)
    _delete_shares(session, place, {friend_id})


def make_place_private(session: Session, viewer_id: UUID, place_id: UUID) -> None:
    place = lock_owned_place(session, viewer_id, place_id)
    _delete_shares(session, place, place.reader_ids)


def delete_mutual_shares(session: Session, user_id: UUID, other_user_id: UUID) -> None:
    """Delete two users' shares to each other. The caller holds their friendship's lock."""
    user_ids = [user_id, other_user_id]
    shared_place_ids = select(PlaceShare.place_id).where(PlaceShare.friend_id.in_(user_ids))
    place_ids = lock_places(
        session, and_(Place.owner_id.in_(user_ids), Place.id.in_(shared_place_ids))
    )
    session.connection().execute(
        delete(PlaceShare).where(
            PlaceShare.place_id == any_(PLACE_IDS), PlaceShare.friend_id.in_(user_ids)
        ),
        {"place_ids": place_ids},
    )
    record_access_change(session, place_ids, user_ids)


def _insert_shares(session: Session, place_ids: list[UUID], friend_id: UUID) -> list[UUID]:
    """Return the ids of the places that were not shared with `friend_id` before."""
    parameters = {"place_ids": place_ids, "recipient_id": friend_id}
    return list(session.connection().scalars(_INSERT_SHARES, parameters))


def _delete_shares(session: Session, place: LockedPlace, friend_ids: set[UUID]) -> None:
    removed_ids = set(
        session.scalars(
            delete(PlaceShare)
            .where(PlaceShare.place_id == place.id, PlaceShare.friend_id.in_(friend_ids))
            .returning(PlaceShare.friend_id)
        )
    )
    if removed_ids:
        replace_revisions(session, [place.id])
        publish_event(session, "place.removed", place.id, removed_ids)
        publish_event(session, "place.updated", place.id, place.reader_ids - removed_ids)
