import logging
from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import delete, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.exc import DBAPIError
from sqlalchemy.orm import Session

from pinfolk.access import IS_PLACE_OWNED, lock_owned_place, lock_users
from pinfolk.categories.service import require_assignable_category
from pinfolk.errors import ApiError, IdConflictError
from pinfolk.events.publisher import publish_event
from pinfolk.geo.reverse import reverse_geocode
from pinfolk.images.service import delete_images_after_commit
from pinfolk.models.places import NEW_REVISION, LikeIn, Photo, Place
from pinfolk.places.schemas import PlaceCreate, PlaceUpdate
from pinfolk.services import Services

MAX_OWN_PLACES = 10_000
UNIX_EPOCH = datetime.fromtimestamp(0, UTC)

logger = logging.getLogger(__name__)

_INSERT_PLACE = insert(Place).on_conflict_do_nothing().returning(Place.id)
_INSERT_LIKE_IN = insert(LikeIn)
_COUNT_OWN_PLACES = select(func.count()).where(IS_PLACE_OWNED)


def create_place(session: Session, viewer_id: UUID, body: PlaceCreate) -> None:
    """Insert a private place with its owner's like-in. An id that the viewer owns is a no-op."""
    lock_users(session, viewer_id, exclusive=True)
    require_assignable_category(session, viewer_id, body.category_id)
    values = body.model_dump(by_alias=False, exclude={"like_in_note"})
    values["owner_id"] = viewer_id
    values["updated_at"] = _clamp_client_time(body.updated_at or datetime.now(UTC))
    if body.city is None:
        values["city"], country_code = _find_city(session, body.lat, body.lng)
        values["country_code"] = country_code or body.country_code

    connection = session.connection()
    if connection.scalar(_INSERT_PLACE, values) is None:
        if session.scalar(select(Place.owner_id).where(Place.id == body.id)) != viewer_id:
            raise IdConflictError(body.id)
        return
    place_count = connection.execute(_COUNT_OWN_PLACES, {"viewer_id": viewer_id}).scalar_one()
    if place_count > MAX_OWN_PLACES:
        detail = f"A user can own at most {MAX_OWN_PLACES} places"
        raise ApiError(409, "place_limit_reached", detail)

    like_in = {"place_id": body.id, "user_id": viewer_id, "note": body.like_in_note}
    connection.execute(_INSERT_LIKE_IN, like_in)
    publish_event(session, "place.updated", body.id, [viewer_id])


def update_place(session: Session, viewer_id: UUID, place_id: UUID, body: PlaceUpdate) -> None:
    """Apply the fields present in `body`, unless a later edit has been applied."""
    locked_place = lock_owned_place(session, viewer_id, place_id)
    place = session.get_one(Place, place_id)
    if body.updated_at < place.updated_at:
        detail = f"updatedAt is older than the place's {place.updated_at.isoformat()}"
        raise ApiError(409, "stale_edit", detail)
    changes = body.model_dump(by_alias=False, exclude_unset=True, exclude={"updated_at"})
    if not changes:
        return
    if body.category_id is not None:
        require_assignable_category(session, viewer_id, body.category_id)

    position = (changes.get("lat", place.lat), changes.get("lng", place.lng))
    if changes.get("city", place.city) is None and position != (place.lat, place.lng):
        changes["city"], changes["country_code"] = _find_city(session, *position)

    # These must flush as one UPDATE: a second one would recheck the foreign keys, and so lock the
    # owner's row after the place's.
    for name, value in changes.items():
        setattr(place, name, value)
    place.updated_at = max(place.updated_at, _clamp_client_time(body.updated_at))
    place.revision = NEW_REVISION
    session.flush()
    publish_event(session, "place.updated", place_id, locked_place.reader_ids)


def delete_place(session: Session, services: Services, viewer_id: UUID, place_id: UUID) -> None:
    place = lock_owned_place(session, viewer_id, place_id)
    storage_keys = session.scalars(select(Photo.storage_key).where(Photo.place_id == place_id))
    delete_images_after_commit(session, services, storage_keys)
    session.execute(delete(Place).where(Place.id == place_id))
    publish_event(session, "place.removed", place_id, place.reader_ids)


def _clamp_client_time(client_time: datetime) -> datetime:
    """A future time would make every later edit stale. Clients hold milliseconds only."""
    clamped = min(max(client_time, UNIX_EPOCH), datetime.now(UTC)).astimezone(UTC)
    return clamped.replace(microsecond=clamped.microsecond // 1000 * 1000)


def _find_city(session: Session, lat: float, lng: float) -> tuple[str | None, str | None]:
    """Return the city and country code. A geocoding failure must not prevent the save."""
    try:
        with session.begin_nested():
            location = reverse_geocode(session, lat, lng)
    except DBAPIError as error:
        if error.connection_invalidated:
            raise
        logger.exception("Reverse geocoding failed")
        return None, None
    return location.city, location.country_code
