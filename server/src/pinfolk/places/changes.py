"""Makes a change of a place visible to pulls and to sockets."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import any_, select, update
from sqlalchemy.orm import Session

from pinfolk.access import PLACE_IDS, LockedPlace, get_reader_ids
from pinfolk.events.publisher import publish_event
from pinfolk.events.schemas import EventType
from pinfolk.models.places import NEW_REVISION, LikeIn, Place

_REPLACE_REVISIONS = update(Place).where(Place.id == any_(PLACE_IDS)).values(revision=NEW_REVISION)


def replace_revisions(session: Session, place_ids: Collection[UUID]) -> None:
    """The caller holds the places' locks."""
    session.connection().execute(_REPLACE_REVISIONS, {"place_ids": list(place_ids)})


def record_place_change(session: Session, place: LockedPlace, event_type: EventType) -> None:
    replace_revisions(session, [place.id])
    publish_event(session, event_type, place.id, place.reader_ids)


def record_access_change(
    session: Session, place_ids: Collection[UUID], user_ids: Collection[UUID]
) -> None:
    """Record that `user_ids` gained or lost access to `place_ids`, and notify the other readers.

    That shows or hides the users' like-ins. The caller sends `user_ids` their own event.
    """
    replace_revisions(session, place_ids)
    liked_place_ids = session.scalars(
        select(LikeIn.place_id).where(
            LikeIn.place_id == any_(PLACE_IDS), LikeIn.user_id.in_(user_ids)
        ),
        {"place_ids": list(place_ids)},
    ).all()
    for place_id, reader_ids in get_reader_ids(session, liked_place_ids).items():
        publish_event(session, "like.changed", place_id, reader_ids.difference(user_ids))
