from collections.abc import Collection
from functools import cache
from uuid import UUID

from sqlalchemy import Executable, and_, bindparam, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from pinfolk.access import IS_PLACE_READABLE, VIEWER_ID
from pinfolk.errors import ApiError
from pinfolk.events.publisher import publish_event
from pinfolk.models.places import Place, Recommendation
from pinfolk.models.users import User
from pinfolk.push.service import notify_user
from pinfolk.recommendations.schemas import RecommendationCreate, RecommendationResponse
from pinfolk.services import Services
from pinfolk.shares.service import share_place
from pinfolk.users.schemas import PublicUser

_IS_INCOMING = Recommendation.to_id == VIEWER_ID
_SELECT_RECOMMENDATIONS = (
    select(
        Recommendation.id,
        Place.id.label("place_id"),
        Recommendation.from_id,
        Recommendation.to_id,
        Recommendation.message,
        and_(Recommendation.read, _IS_INCOMING).label("read"),
        Recommendation.created_at,
        User,
    )
    .join(User, User.id == Recommendation.from_id)
    .outerjoin(Place, and_(Place.id == Recommendation.place_id, IS_PLACE_READABLE))
)
_SELECT_INBOX = _SELECT_RECOMMENDATIONS.where(_IS_INCOMING).order_by(
    Recommendation.created_at.desc(), Recommendation.id
)
_SELECT_BY_ID = _SELECT_RECOMMENDATIONS.where(Recommendation.id == bindparam("recommendation_id"))
_SELECT_INCOMING = _SELECT_BY_ID.where(_IS_INCOMING)
_SELECT_OUTGOING = _SELECT_BY_ID.where(Recommendation.from_id == VIEWER_ID)
_INSERT = insert(Recommendation).on_conflict_do_nothing().returning(Recommendation.id)


def list_recommendations(session: Session, viewer_id: UUID) -> list[RecommendationResponse]:
    return _fetch_responses(session, _SELECT_INBOX, {"viewer_id": viewer_id})


def get_recommendation(
    session: Session, viewer_id: UUID, recommendation_id: UUID
) -> RecommendationResponse:
    parameters = {"viewer_id": viewer_id, "recommendation_id": recommendation_id}
    responses = _fetch_responses(session, _SELECT_INCOMING, parameters)
    if not responses:
        raise ApiError(404, "recommendation_not_found", "The recommendation does not exist")
    return responses[0]


def create_recommendation(
    session: Session, services: Services, viewer_id: UUID, body: RecommendationCreate
) -> RecommendationResponse:
    """Share the place and notify the recipient. An id that the viewer has sent is a no-op."""
    # Checked before sharing: a repeat must not restore a share that was deleted since.
    if existing := _find_outgoing(session, viewer_id, body.id):
        return existing

    place = share_place(session, viewer_id, body.place_id, body.to_id)
    values = body.model_dump(by_alias=False) | {"from_id": viewer_id}
    is_new = session.connection().scalar(_INSERT, values) is not None
    recommendation = _find_outgoing(session, viewer_id, body.id)
    if recommendation is None:
        raise ApiError(409, "id_conflict", f"id {body.id} is already in use")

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
    session.connection().execute(
        update(Recommendation)
        .where(Recommendation.id.in_(recommendation_ids), Recommendation.to_id == viewer_id)
        .values(read=read)
    )


def _find_outgoing(
    session: Session, viewer_id: UUID, recommendation_id: UUID
) -> RecommendationResponse | None:
    parameters = {"viewer_id": viewer_id, "recommendation_id": recommendation_id}
    return next(iter(_fetch_responses(session, _SELECT_OUTGOING, parameters)), None)


def _fetch_responses(
    session: Session, statement: Executable, parameters: dict[str, UUID]
) -> list[RecommendationResponse]:
    result = session.execute(statement, parameters)
    names = list(result.keys())
    # A long inbox has few senders.
    build_sender = cache(PublicUser.from_user)
    return [
        RecommendationResponse(**dict(zip(names, row, strict=True)), sender=build_sender(row[-1]))
        for row in result
    ]
