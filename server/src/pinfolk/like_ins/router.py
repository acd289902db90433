from uuid import UUID

from fastapi import APIRouter

from pinfolk.auth.dependencies import CurrentUserId
from pinfolk.database import DatabaseSession
from pinfolk.idempotency import IDEMPOTENT
from pinfolk.like_ins import service
from pinfolk.like_ins.schemas import LikeInRequest
from pinfolk.places.error_docs import READER_ERRORS
from pinfolk.places.queries import get_place
from pinfolk.places.schemas import PlaceResponse
from pinfolk.services import ServicesDependency

router = APIRouter(tags=["like-ins"], dependencies=[IDEMPOTENT], responses=READER_ERRORS)


@router.put("/places/{place_id}/like-in")
def save_like_in(
    place_id: UUID,
    viewer_id: CurrentUserId,
    session: DatabaseSession,
    services: ServicesDependency,
    body: LikeInRequest | None = None,
) -> PlaceResponse:
    """Like a readable place in, or change the note of the viewer's like-in."""
    service.save_like_in(session, services, viewer_id, place_id, body or LikeInRequest())
    return get_place(session, viewer_id, place_id)


@router.delete("/places/{place_id}/like-in")
def delete_like_in(
    place_id: UUID, viewer_id: CurrentUserId, session: DatabaseSession
) -> PlaceResponse:
    service.delete_like_in(session, viewer_id, place_id)
    return get_place(session, viewer_id, place_id)
