from uuid import UUID

from sqlalchemy import bindparam, delete, select
from sqlalchemy.orm import Session

from pinfolk.access import IS_PLACE_READABLE, lock_owned_place
from pinfolk.errors import ApiError, IdConflictError
from pinfolk.images.processing import ProcessedImage
from pinfolk.images.service import delete_images_after_commit, store_image
from pinfolk.models.places import Photo, Place
from pinfolk.places.changes import record_place_change
from pinfolk.services import Services

MAX_PHOTOS_PER_PLACE = 6

_SELECT_READABLE_PHOTO = (
    select(Photo).join(Place).where(Photo.id == bindparam("photo_id"), IS_PLACE_READABLE)
)


def get_readable_photo(session: Session, viewer_id: UUID, photo_id: UUID) -> Photo:
    photo = session.scalar(_SELECT_READABLE_PHOTO, {"viewer_id": viewer_id, "photo_id": photo_id})
    if photo is None:
        raise ApiError(404, "photo_not_found", "The photo does not exist or is not shared")
    return photo


def add_photo(
    session: Session,
    services: Services,
    viewer_id: UUID,
    place_id: UUID,
    photo_id: UUID,
    image: ProcessedImage,
) -> None:
    """Append a photo to the place. An id that the place already has is a no-op."""
    place = lock_owned_place(session, viewer_id, place_id)
    if existing_photo := session.get(Photo, photo_id):
        if existing_photo.place_id != place_id:
            raise IdConflictError(photo_id)
        return
    photos = _list_photos(session, place_id)
    if len(photos) >= MAX_PHOTOS_PER_PLACE:
        detail = f"A place can have at most {MAX_PHOTOS_PER_PLACE} photos"
        raise ApiError(409, "photo_limit_reached", detail)

    session.add(
        Photo(
            id=photo_id,
            place_id=place_id,
            sort_order=photos[-1].sort_order + 1 if photos else 0,
            storage_key=store_image(session, services, image),
            width=image.width,
            height=image.height,
        )
    )
    session.flush()
    record_place_change(session, place, "place.updated")


def set_cover(session: Session, viewer_id: UUID, place_id: UUID, photo_id: UUID) -> None:
    place = lock_owned_place(session, viewer_id, place_id)
    photos = _list_photos(session, place_id)
    cover = next((photo for photo in photos if photo.id == photo_id), None)
    if cover is None:
        raise ApiError(422, "unknown_photo", f"photoId {photo_id} is not a photo of the place")
    if cover is not photos[0]:
        cover.sort_order = photos[0].sort_order - 1
        session.flush()
        record_place_change(session, place, "place.updated")


def delete_photo(session: Session, services: Services, viewer_id: UUID, photo_id: UUID) -> UUID:
    """Return the id of the photo's place."""
    photo = get_readable_photo(session, viewer_id, photo_id)
    place = lock_owned_place(session, viewer_id, photo.place_id)
    storage_keys = session.scalars(
        delete(Photo)
        .where(Photo.id == photo_id, Photo.place_id == place.id)
        .returning(Photo.storage_key)
    )
    delete_images_after_commit(session, services, storage_keys)
    record_place_change(session, place, "place.updated")
    return place.id


def _list_photos(session: Session, place_id: UUID) -> list[Photo]:
    statement = select(Photo).where(Photo.place_id == place_id).order_by(Photo.sort_order)
    return list(session.scalars(statement))
