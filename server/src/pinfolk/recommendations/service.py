from collections.abc import Collection
from uuid import UUID

from sqlalchemy import update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from pinfolk.errors import IdConflictError
from pinfolk.events.publisher import publish_event
from pinfolk.models.places import Recommendation
from pinfolk.push.service import notify_user
from pinfolk.recommendations.queries import find_outgoing_recommendation
from pinfolk.recommendations.schemas import RecommendationCreate, RecommendationResponse
from pinfolk.services import Services
from pinfolk.shares.service import share_place

_INSERT = insert(Recommendation).on_conflict_do_nothing().returning(Recommendation.id)


def create_recommendation(
    session: Session, services: Services, viewer_id: UUID, body: RecommendationCreate
) -> RecommendationResponse:
    """Share the place and notify the recipient. An id that the viewer has sent is a no-op."""
    # Checked before sharing: a repeat must not restore a share that was deleted since.
    if existing := find_outgoing_recommendation(session, viewer_id, body.id):
        return existing

    place = share_place(session, viewer_id, body.place_id, body.to_id)
    values = body.model_dump(by_alias=False) | {"from_id": viewer_id}
    is_new = session.connection().scalar(_INSERT, values) is not None
    recommendation = find_outgoing_recommendation(session, viewer_id, body.id)
    if recommendation is None:
        raise IdConflictError(body.id)

    if is_new:
        publish_event(session, "recommendation.created", body.id, [body.to_id])
        notify_user(
            session,
            services,
            body.to_id,
            "recommendations",
            title=f"{recommendation.sender.display_name} recommends {place.name}",
            body=body.message or "Tap to see the place.",
            data={
                "type": "recommendation",
                "placeId": str(place.id),
                "recommendationId": str(body.id),
            },
        )
    return recommendation


def mark_recommendations(
    session: Session, viewer_id: UUID, recommendation_ids: Collection[UUID], *, read: bool
) -> None:
    """Ids that are not in the viewer's inbox are skipped."""
    result = session.connection().execute(
        update(Recommendation)
        .where(
            Recommendation.id.in_(recommendation_ids),
            Recommendation.to_id == viewer_id,
            Recommendation.read != read,
        )
        .values(read=read)
    )
    if result.rowcount:
        publish_event(session, "inbox.changed", viewer_id, [viewer_id])
