"""Reads places as one viewer sees them.

Each read is one statement, and so one snapshot: a version always matches the content beside it.
"""

from collections.abc import Collection
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import Text, any_, case, cast, func, literal_column, select, true
from sqlalchemy.dialects.postgresql import aggregate_order_by
from sqlalchemy.orm import Session

from pinfolk.access import (
    FRIEND_IDS,
    IS_LIKE_IN_VISIBLE,
    IS_PLACE_OWNED,
    IS_PLACE_READABLE,
    PLACE_IDS,
    PlaceNotFoundError,
)
from pinfolk.models.places import LikeIn, Photo, Place, PlaceShare
from pinfolk.places.schemas import PlaceResponse, PlaceVersion

_PLACE_LIST = TypeAdapter(list[PlaceResponse])
_VERSION_LIST = TypeAdapter(list[PlaceVersion])

# A new or removed friend changes which like-ins are visible, on any place.
_FRIENDS_HASH = select(
    func.to_hex(func.bit_xor(func.uuid_hash_extended(FRIEND_IDS.subquery().c.friend_id, 0)))
).scalar_subquery()
_VERSION = func.concat(Place.revision, "-", _FRIENDS_HASH)
_PLACES_HASH = func.to_hex(func.bit_xor(func.uuid_hash_extended(Place.id, Place.revision)))
_ETAG = func.concat('W/"', _PLACES_HASH, "-", _FRIENDS_HASH, '"', type_=Text)

_SELECT_ETAG = select(_ETAG).where(IS_PLACE_READABLE)
_SELECT_VERSIONS = _SELECT_ETAG.add_columns(
    cast(func.json_agg(func.json_build_object("id", Place.id, "version", _VERSION)), Text)
)

_LIKE_IN_JSON = func.json_build_object(
    *("userId", LikeIn.user_id),
    *("note", LikeIn.note),
    *("createdAt", LikeIn.created_at),
    *("updatedAt", LikeIn.updated_at),
)
_LIKE_INS = (
    select(
        func.count().label("total"),
        func.json_agg(aggregate_order_by(_LIKE_IN_JSON, LikeIn.updated_at.desc(), LikeIn.user_id))
        .filter(IS_LIKE_IN_VISIBLE)
        .label("visible"),
    )
    .where(LikeIn.place_id == Place.id)
    .correlate(Place)
    .lateral()
)
_PHOTO_IDS = select(Photo.id).where(Photo.place_id == Place.id).order_by(Photo.sort_order)
_SHARE_IDS = select(PlaceShare.friend_id).where(PlaceShare.place_id == Place.id, IS_PLACE_OWNED)

_SELECT_PLACES = (
    select(
        Place.id,
        _VERSION.label("version"),
        Place.owner_id,
        Place.name,
        Place.category_id,
        Place.address,
        Place.city,
        Place.country_code,
        Place.lat,
        Place.lng,
        Place.phone,
        Place.website,
        case((IS_PLACE_OWNED, Place.notes)).label("notes"),
        Place.tags,
        func.array(_PHOTO_IDS.scalar_subquery()).label("photo_ids"),
        case((IS_PLACE_OWNED & ~_SHARE_IDS.exists(), "private"), else_="friends_selected").label(
            "visibility"
        ),
        func.array(_SHARE_IDS.order_by(PlaceShare.friend_id).scalar_subquery()).label(
            "shared_with"
        ),
        Place.provider_ref,
        _LIKE_INS.c.total.label("like_in_count"),
        func.coalesce(_LIKE_INS.c.visible, literal_column("'[]'")).label("like_ins"),
        Place.created_at,
        Place.updated_at,
    )
    .join_from(Place, _LIKE_INS, true())
    .where(Place.id == any_(PLACE_IDS), IS_PLACE_READABLE)
)


def get_versions_etag(session: Session, viewer_id: UUID) -> str:
    return session.connection().execute(_SELECT_ETAG, {"viewer_id": viewer_id}).scalar_one()


def list_versions(session: Session, viewer_id: UUID) -> tuple[str, list[PlaceVersion]]:
    """Return the ETag and the version of every readable place."""
    etag, versions = session.connection().execute(_SELECT_VERSIONS, {"viewer_id": viewer_id}).one()
    return etag, _VERSION_LIST.validate_json(versions or "[]")


def list_places(
    session: Session, viewer_id: UUID, place_ids: Collection[UUID]
) -> list[PlaceResponse]:
    """Return the readable places among `place_ids`, in no particular order."""
    parameters = {"viewer_id": viewer_id, "place_ids": list(place_ids)}
    rows = session.connection().execute(_SELECT_PLACES, parameters)
    return _PLACE_LIST.validate_python([row._asdict() for row in rows])


def get_place(session: Session, viewer_id: UUID, place_id: UUID) -> PlaceResponse:
    places = list_places(session, viewer_id, [place_id])
    if not places:
        raise PlaceNotFoundError
    return places[0]
