from uuid import UUID

from fastapi import APIRouter, Depends
from fastapi.responses import FileResponse

from pinfolk.auth.dependencies import CurrentUserId
from pinfolk.database import DatabaseSession
from pinfolk.error_docs import describe_errors
from pinfolk.idempotency import IDEMPOTENT
from pinfolk.images.http import (
    IMAGE_RESPONSES,
    UPLOAD_ERRORS,
    UploadedImage,
    build_image_response,
    read_uploaded_image,
)
from pinfolk.images.storage import ImageSize
from pinfolk.photos import service
from pinfolk.photos.schemas import CoverRequest
from pinfolk.places.error_docs import OWNER_ERRORS
from pinfolk.places.queries import get_place
from pinfolk.places.schemas import PlaceResponse
from pinfolk.services import ServicesDependency

PHOTO_ERRORS = describe_errors({404: ["photo_not_found"]})

router = APIRouter(tags=["photos"])


@router.put(
    "/places/{place_id}/photos/{photo_id}",
    # The image is decoded before a database connection is acquired.
    dependencies=[Depends(read_uploaded_image), IDEMPOTENT],
    responses=OWNER_ERRORS
    | UPLOAD_ERRORS
    | describe_errors({409: ["id_conflict", "photo_limit_reached"]}),
)
def upload_photo(
    place_id: UUID,
    photo_id: UUID,
    image: UploadedImage,
    viewer_id: CurrentUserId,
    session: DatabaseSession,
    services: ServicesDependency,
) -> PlaceResponse:
    service.add_photo(session, services, viewer_id, place_id, photo_id, image)
    return get_place(session, viewer_id, place_id)


@router.put(
    "/places/{place_id}/cover",
    dependencies=[IDEMPOTENT],
    responses=OWNER_ERRORS | describe_errors({422: ["invalid_request", "unknown_photo"]}),
)
def set_cover(
    place_id: UUID, body: CoverRequest, viewer_id: CurrentUserId, session: DatabaseSession
) -> PlaceResponse:
    """Move a photo to the start of `photoIds`."""
    service.set_cover(session, viewer_id, place_id, body.photo_id)
    return get_place(session, viewer_id, place_id)


@router.get(
    "/photos/{photo_id}", response_class=FileResponse, responses=IMAGE_RESPONSES | PHOTO_ERRORS
)
def get_photo(
    photo_id: UUID,
    viewer_id: CurrentUserId,
    session: DatabaseSession,
    services: ServicesDependency,
    size: ImageSize = "full",
) -> FileResponse:
    photo = service.get_readable_photo(session, viewer_id, photo_id)
    return build_image_response(services.images, photo.storage_key, size)


@router.delete(
    "/photos/{photo_id}", dependencies=[IDEMPOTENT], responses=OWNER_ERRORS | PHOTO_ERRORS
)
def delete_photo(
    photo_id: UUID,
    viewer_id: CurrentUserId,
    session: DatabaseSession,
    services: ServicesDependency,
) -> PlaceResponse:
    place_id = service.delete_photo(session, services, viewer_id, photo_id)
    return get_place(session, viewer_id, place_id)
