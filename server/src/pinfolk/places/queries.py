"""Reads places as one viewer sees them.

Each read is one statement, and so one snapshot: a version always matches the content beside it.
PostgreSQL builds the JSON, because converting thousands of rows in Python dominated a first pull.
Lists are ordered by owner: one owner's places repeat the same user ids, which gzip then removes.
"""

from collections.abc import Collection
from datetime import datetime
from typing import Any
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import (
    ColumnElement,
    Label,
    SQLColumnExpression,
    Text,
    any_,
    case,
    cast,
    func,
    select,
    true,
)
from sqlalchemy.dialects.postgresql import aggregate_order_by
from sqlalchemy.orm import Session

from pinfolk.access import (
    FRIEND_IDS,
    IS_LIKE_IN_VISIBLE,
    IS_PLACE_OWNED,
    IS_PLACE_READABLE,
    PLACE_IDS,
    READABLE_PLACE_IDS,
    PlaceNotFoundError,
)
from pinfolk.models.places import LikeIn, Photo, Place, PlaceShare
from pinfolk.places.schemas import PlaceResponse


def _format_timestamp(column: SQLColumnExpression[datetime], label: str) -> Label[str]:
    """Format as JavaScript's `toISOString` does. Connections use the UTC time zone."""
    return func.to_char(column, 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"', type_=Text).label(label)


def _aggregate_as_json(row: ColumnElement[Any]) -> ColumnElement[str]:
    return func.coalesce(cast(func.json_agg(row), Text), "[]")


# A new or removed friend changes which like-ins are visible, on any place.
_FRIENDS_HASH = select(
    func.to_hex(func.bit_xor(func.uuid_hash_extended(FRIEND_IDS.subquery().c.friend_id, 0)))
).scalar_subquery()
_VERSION = func.concat(Place.revision, "-", _FRIENDS_HASH).label("version")

_PLACES_HASH = func.to_hex(func.bit_xor(func.uuid_hash_extended(Place.id, Place.revision)))
_ETAG = func.concat('W/"', _PLACES_HASH, "-", _FRIENDS_HASH, '"', type_=Text)
_SELECT_ETAG = select(_ETAG).select_from(Place).where(Place.id.in_(READABLE_PLACE_IDS))

_VERSION_ROW = select(Place.id, _VERSION).correlate(Place).lateral()
_SELECT_VERSIONS = _SELECT_ETAG.join(_VERSION_ROW, true()).add_columns(
    _aggregate_as_json(aggregate_order_by(_VERSION_ROW.table_valued(), Place.owner_id))
)

_VISIBLE_LIKE_INS = (
    select(
        LikeIn.user_id.label("userId"),
        LikeIn.note,
        _format_timestamp(LikeIn.created_at, "createdAt"),
        _format_timestamp(LikeIn.updated_at, "updatedAt"),
    )
    .where(LikeIn.place_id == Place.id, IS_LIKE_IN_VISIBLE)
    .order_by(LikeIn.updated_at.desc(), LikeIn.user_id)
    .correlate(Place)
    .subquery()
)
_LIKE_IN_COUNT = select(func.count()).where(LikeIn.place_id == Place.id)
_PHOTO_IDS = select(Photo.id).where(Photo.place_id == Place.id).order_by(Photo.sort_order)
_SHARED_WITH = (
    select(PlaceShare.friend_id)
    .where(PlaceShare.place_id == Place.id, IS_PLACE_OWNED)
    .order_by(PlaceShare.friend_id)
)
_IS_PRIVATE = IS_PLACE_OWNED & ~_SHARED_WITH.exists()

# The labels are the JSON names of `PlaceResponse`.
_PLACES = (
    select(
        Place.id,
        _VERSION,
        Place.owner_id.label("ownerId"),
        Place.name,
        Place.category_id.label("categoryId"),
        Place.address,
        Place.city,
        Place.country_code.label("countryCode"),
        Place.lat,
        Place.lng,
        Place.phone,
        Place.website,
        case((IS_PLACE_OWNED, Place.notes)).label("notes"),
        Place.tags,
        func.array(_PHOTO_IDS.scalar_subquery()).label("photoIds"),
        case((_IS_PRIVATE, "private"), else_="friends_selected").label("visibility"),
        func.array(_SHARED_WITH.scalar_subquery()).label("sharedWith"),
        Place.provider_ref.label("providerRef"),
        _LIKE_IN_COUNT.label("likeInCount"),
        func.array(select(_VISIBLE_LIKE_INS.table_valued()).scalar_subquery()).label("likeIns"),
        _format_timestamp(Place.created_at, "createdAt"),
        _format_timestamp(Place.updated_at, "updatedAt"),
    )
    .where(Place.id == any_(PLACE_IDS), IS_PLACE_READABLE)
    .order_by(Place.owner_id)
    .subquery()
)
_SELECT_PLACES = select(_aggregate_as_json(_PLACES.table_valued()))

_PLACE_LIST = TypeAdapter(list[PlaceResponse])


def fetch_versions_etag(session: Session, viewer_id: UUID) -> str:
    return session.connection().execute(_SELECT_ETAG, {"viewer_id": viewer_id}).scalar_one()


def fetch_versions_json(session: Session, viewer_id: UUID) -> tuple[str, str]:
    """Return the ETag, and a JSON array with the `PlaceVersion` of every readable place."""
    etag, content = session.connection().execute(_SELECT_VERSIONS, {"viewer_id": viewer_id}).one()
    return etag, content


def fetch_places_json(session: Session, viewer_id: UUID, place_ids: Collection[UUID]) -> str:
    """Return a JSON array of the readable places among `place_ids`, in no particular order."""
    parameters = {"viewer_id": viewer_id, "place_ids": list(place_ids)}
    return session.connection().execute(_SELECT_PLACES, parameters).scalar_one()


def list_places(
    session: Session, viewer_id: UUID, place_ids: Collection[UUID]
) -> list[PlaceResponse]:
    return _PLACE_LIST.validate_json(fetch_places_json(session, viewer_id, place_ids))


def get_place(session: Session, viewer_id: UUID, place_id: UUID) -> PlaceResponse:
    places = list_places(session, viewer_id, [place_id])
    if not places:
        raise PlaceNotFoundError
    return places[0]
