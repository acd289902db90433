from uuid import UUID

from fastapi import APIRouter, Response

from pinfolk.auth.dependencies import CurrentUserId
from pinfolk.database import DatabaseSession
from pinfolk.error_docs import RATE_LIMIT_ERRORS, describe_errors
from pinfolk.etags import NOT_MODIFIED_RESPONSES, KnownEtag, build_conditional_response
from pinfolk.idempotency import IDEMPOTENT
from pinfolk.places.error_docs import OWNER_ERRORS
from pinfolk.rate_limits.dependencies import limit_by_user
from pinfolk.recommendations import queries, service
from pinfolk.recommendations.schemas import (
    RecommendationBatchUpdate,
    RecommendationCreate,
    RecommendationResponse,
    RecommendationUpdate,
)
from pinfolk.services import ServicesDependency

RECOMMENDATION_ERRORS = describe_errors({404: ["recommendation_not_found"]})

router = APIRouter(tags=["recommendations"])


@router.get(
    "/recommendations",
    response_model=list[RecommendationResponse],
    responses=NOT_MODIFIED_RESPONSES,
)
def list_recommendations(
    viewer_id: CurrentUserId, session: DatabaseSession, known_etag: KnownEtag = None
) -> Response:
    """The viewer's inbox, newest first, with an `ETag`."""
    return build_conditional_response(
        session,
        viewer_id,
        known_etag,
        fetch_etag=queries.fetch_inbox_etag,
        fetch_content=queries.fetch_inbox_json,
    )


@router.post(
    "/recommendations",
    status_code=201,
    # Allows one place to be sent to the maximum number of friends, twice.
    dependencies=[limit_by_user("recommendation", "2000/hour"), IDEMPOTENT],
    responses=OWNER_ERRORS
    | RATE_LIMIT_ERRORS
    | describe_errors({409: ["id_conflict", "not_friends"]}),
)
def create_recommendation(
    body: RecommendationCreate,
    viewer_id: CurrentUserId,
    session: DatabaseSession,
    services: ServicesDependency,
) -> RecommendationResponse:
    """Share one of the viewer's places with a friend, and send the friend one push."""
    return service.create_recommendation(session, services, viewer_id, body)


@router.patch("/recommendations", status_code=204, dependencies=[IDEMPOTENT])
def update_recommendations(
    body: RecommendationBatchUpdate, viewer_id: CurrentUserId, session: DatabaseSession
) -> None:
    """Mark many recommendations. Ids that are not in the viewer's inbox are skipped."""
    service.mark_recommendations(session, viewer_id, body.ids, read=body.read)


@router.get("/recommendations/{recommendation_id}", responses=RECOMMENDATION_ERRORS)
def get_recommendation(
    recommendation_id: UUID, viewer_id: CurrentUserId, session: DatabaseSession
) -> RecommendationResponse:
    return queries.get_incoming_recommendation(session, viewer_id, recommendation_id)


@router.patch(
    "/recommendations/{recommendation_id}",
    dependencies=[IDEMPOTENT],
    responses=RECOMMENDATION_ERRORS,
)
def update_recommendation(
    recommendation_id: UUID,
    body: RecommendationUpdate,
    viewer_id: CurrentUserId,
    session: DatabaseSession,
) -> RecommendationResponse:
    service.mark_recommendations(session, viewer_id, [recommendation_id], read=body.read)
    return queries.get_incoming_recommendation(session, viewer_id, recommendation_id)
