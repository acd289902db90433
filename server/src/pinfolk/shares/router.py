from uuid import UUID

from fastapi import APIRouter

from pinfolk.auth.dependencies import CurrentUserId
from pinfolk.database import DatabaseSession
from pinfolk.error_docs import describe_errors
from pinfolk.idempotency import IDEMPOTENT
from pinfolk.places.error_docs import OWNER_ERRORS
from pinfolk.places.queries import get_place, list_places
from pinfolk.places.schemas import PlaceResponse
from pinfolk.shares import service
from pinfolk.shares.schemas import BulkShareRequest

FRIEND_ERRORS = describe_errors({409: ["not_friends"]})

router = APIRouter(tags=["shares"], dependencies=[IDEMPOTENT])


@router.put("/places/{place_id}/shares/{friend_id}", responses=OWNER_ERRORS | FRIEND_ERRORS)
def share_place(
    place_id: UUID, friend_id: UUID, viewer_id: CurrentUserId, session: DatabaseSession
) -> PlaceResponse:
    """Let a friend read the place, with no recommendation or push."""
    service.share_place(session, viewer_id, place_id, friend_id)
    return get_place(session, viewer_id, place_id)


@router.delete("/places/{place_id}/shares/{friend_id}", responses=OWNER_ERRORS)
def unshare_place(
    place_id: UUID, friend_id: UUID, viewer_id: CurrentUserId, session: DatabaseSession
) -> PlaceResponse:
    service.unshare_place(session, viewer_id, place_id, friend_id)
    return get_place(session, viewer_id, place_id)


@router.delete("/places/{place_id}/shares", responses=OWNER_ERRORS)
def make_place_private(
    place_id: UUID, viewer_id: CurrentUserId, session: DatabaseSession
) -> PlaceResponse:
    """Delete every share of the place."""
    service.make_place_private(session, viewer_id, place_id)
    return get_place(session, viewer_id, place_id)


@router.post("/friends/{friend_id}/shares", responses=FRIEND_ERRORS)
def share_places(
    friend_id: UUID, body: BulkShareRequest, viewer_id: CurrentUserId, session: DatabaseSession
) -> list[PlaceResponse]:
    """Share many places with one friend. Ids that the viewer does not own are skipped."""
    shared_ids = service.share_places(session, viewer_id, body.place_ids, friend_id)
    return list_places(session, viewer_id, shared_ids)
