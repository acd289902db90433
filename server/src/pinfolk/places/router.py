from uuid import UUID

from fastapi import APIRouter, Response

from pinfolk.auth.dependencies import CurrentUserId
from pinfolk.database import DatabaseSession
from pinfolk.error_docs import describe_errors
from pinfolk.etags import NOT_MODIFIED_RESPONSES, KnownEtag, build_conditional_response
from pinfolk.idempotency import IDEMPOTENT
from pinfolk.places import queries, service
from pinfolk.places.error_docs import OWNER_ERRORS, READER_ERRORS
from pinfolk.places.export import PlaceExport, build_place_export
from pinfolk.places.schemas import (
    PlaceBatchRequest,
    PlaceCreate,
    PlaceResponse,
    PlaceUpdate,
    PlaceVersion,
)
from pinfolk.services import ServicesDependency

router = APIRouter(tags=["places"])


@router.get("/places/versions", response_model=list[PlaceVersion], responses=NOT_MODIFIED_RESPONSES)
def list_place_versions(
    viewer_id: CurrentUserId, session: DatabaseSession, known_etag: KnownEtag = None
) -> Response:
    """The version of every place that the viewer can read, with an `ETag`."""
    return build_conditional_response(
        session,
        viewer_id,
        known_etag,
        fetch_etag=queries.fetch_versions_etag,
        fetch_content=queries.fetch_versions_json,
    )


@router.post("/places/batch-get", response_model=list[PlaceResponse])
def batch_get_places(
    body: PlaceBatchRequest, viewer_id: CurrentUserId, session: DatabaseSession
) -> Response:
    """The readable places among `ids`, in no particular order."""
    content = queries.fetch_places_json(session, viewer_id, body.ids)
    return Response(content, media_type="application/json")


@router.post(
    "/places",
    status_code=201,
    dependencies=[IDEMPOTENT],
    responses=describe_errors(
        {409: ["id_conflict", "place_limit_reached"], 422: ["invalid_request", "unknown_category"]}
    ),
)
def create_place(
    body: PlaceCreate, viewer_id: CurrentUserId, session: DatabaseSession
) -> PlaceResponse:
    """Save a private place, with its owner's like-in. A missing city is reverse-geocoded."""
    service.create_place(session, viewer_id, body)
    return queries.get_place(session, viewer_id, body.id)


@router.get("/places/{place_id}", responses=READER_ERRORS)
def get_place(place_id: UUID, viewer_id: CurrentUserId, session: DatabaseSession) -> PlaceResponse:
    return queries.get_place(session, viewer_id, place_id)


@router.patch(
    "/places/{place_id}",
    dependencies=[IDEMPOTENT],
    responses=OWNER_ERRORS
    | describe_errors({409: ["stale_edit"], 422: ["invalid_request", "unknown_category"]}),
)
def update_place(
    place_id: UUID, body: PlaceUpdate, viewer_id: CurrentUserId, session: DatabaseSession
) -> PlaceResponse:
    """Edit the place's own fields. The last write wins, by `updatedAt`."""
    service.update_place(session, viewer_id, place_id, body)
    return queries.get_place(session, viewer_id, place_id)


@router.delete(
    "/places/{place_id}", status_code=204, dependencies=[IDEMPOTENT], responses=OWNER_ERRORS
)
def delete_place(
    place_id: UUID,
    viewer_id: CurrentUserId,
    session: DatabaseSession,
    services: ServicesDependency,
) -> None:
    """Delete the place with its like-ins, shares, recommendations and photos."""
    service.delete_place(session, services, viewer_id, place_id)


@router.get("/me/export")
def export_places(
    viewer_id: CurrentUserId, session: DatabaseSession, response: Response
) -> PlaceExport:
    """The viewer's own places as a GeoJSON feature collection."""
    response.headers["Content-Disposition"] = 'attachment; filename="pinfolk-places.geojson"'
    return build_place_export(session, viewer_id)
