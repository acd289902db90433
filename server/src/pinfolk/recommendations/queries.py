"""Reads recommendations as one viewer sees them."""

from collections.abc import Sequence
from functools import cache
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import Executable, RowMapping, Text, and_, bindparam, cast, func, select
from sqlalchemy.orm import Session

from pinfolk.access import IS_PLACE_READABLE, VIEWER_ID
from pinfolk.errors import ApiError
from pinfolk.models.places import Place, Recommendation
from pinfolk.models.users import User
from pinfolk.recommendations.schemas import RecommendationResponse
from pinfolk.users.schemas import PUBLIC_USER_COLUMNS, PublicUser

_IS_INCOMING = Recommendation.to_id == VIEWER_ID
_COLUMNS = (
    Recommendation.id,
    Place.id.label("place_id"),
    Recommendation.from_id,
    Recommendation.to_id,
    Recommendation.message,
    and_(Recommendation.read, _IS_INCOMING).label("read"),
    Recommendation.created_at,
)
_SELECT_RECOMMENDATIONS = (
    select(*_COLUMNS, User)
    .join_from(Recommendation, User, User.id == Recommendation.from_id)
    .outerjoin(Place, and_(Place.id == Recommendation.place_id, IS_PLACE_READABLE))
)

# Covers every value of a response. Null for an empty inbox.
_INBOX_HASH = func.bit_xor(
    func.hashtextextended(cast(func.row(*_COLUMNS, *PUBLIC_USER_COLUMNS), Text), 0)
)
_SELECT_INBOX_HASH = _SELECT_RECOMMENDATIONS.where(_IS_INCOMING).with_only_columns(_INBOX_HASH)
_SELECT_INBOX = (
    _SELECT_RECOMMENDATIONS.where(_IS_INCOMING)
    .add_columns(_INBOX_HASH.over().label("inbox_hash"))
    .order_by(Recommendation.created_at.desc(), Recommendation.id)
)

_SELECT_BY_ID = _SELECT_RECOMMENDATIONS.where(Recommendation.id == bindparam("recommendation_id"))
_SELECT_INCOMING = _SELECT_BY_ID.where(_IS_INCOMING)
_SELECT_OUTGOING = _SELECT_BY_ID.where(Recommendation.from_id == VIEWER_ID)

_RECOMMENDATION_LIST = TypeAdapter(list[RecommendationResponse])


def fetch_inbox_etag(session: Session, viewer_id: UUID) -> str:
    return _format_etag(session.connection().scalar(_SELECT_INBOX_HASH, {"viewer_id": viewer_id}))


def fetch_inbox_json(session: Session, viewer_id: UUID) -> tuple[str, bytes]:
    """Return the ETag, and a JSON array of the incoming recommendations, newest first."""
    rows = session.execute(_SELECT_INBOX, {"viewer_id": viewer_id}).mappings().all()
    etag = _format_etag(rows[0]["inbox_hash"] if rows else None)
    return etag, _RECOMMENDATION_LIST.dump_json(_build_responses(rows))


def get_incoming_recommendation(
    session: Session, viewer_id: UUID, recommendation_id: UUID
) -> RecommendationResponse:
    recommendation = _find_by_id(session, _SELECT_INCOMING, viewer_id, recommendation_id)
    if recommendation is None:
        raise ApiError(404, "recommendation_not_found", "The recommendation does not exist")
    return recommendation


def find_outgoing_recommendation(
    session: Session, viewer_id: UUID, recommendation_id: UUID
) -> RecommendationResponse | None:
    return _find_by_id(session, _SELECT_OUTGOING, viewer_id, recommendation_id)


def _find_by_id(
    session: Session, statement: Executable, viewer_id: UUID, recommendation_id: UUID
) -> RecommendationResponse | None:
    parameters = {"viewer_id": viewer_id, "recommendation_id": recommendation_id}
    rows = session.execute(statement, parameters).mappings().all()
    return _build_responses(rows)[0] if rows else None


def _build_responses(rows: Sequence[RowMapping]) -> list[RecommendationResponse]:
    # A long inbox has few senders.
    build_sender = cache(PublicUser.from_user)
    return [RecommendationResponse(**row, sender=build_sender(row[User])) for row in rows]


def _format_etag(inbox_hash: int | None) -> str:
    return f'W/"{inbox_hash or 0:x}"'
