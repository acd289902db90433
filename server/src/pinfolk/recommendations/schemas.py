from datetime import datetime
from uuid import UUID

from pydantic import Field

from pinfolk.places.fields import ShortNote
from pinfolk.places.schemas import IdBatch
from pinfolk.schemas import ApiModel
from pinfolk.users.schemas import PublicUser


class RecommendationCreate(ApiModel):
    id: UUID
    place_id: UUID
    to_id: UUID
    message: ShortNote = None


class RecommendationUpdate(ApiModel):
    read: bool


class RecommendationBatchUpdate(RecommendationUpdate):
    ids: IdBatch


class RecommendationResponse(ApiModel):
    id: UUID
    place_id: UUID | None = Field(description="Null when the place is no longer shared")
    from_id: UUID
    sender: PublicUser
    to_id: UUID
    message: str | None
    read: bool = Field(description="Always false for the sender")
    created_at: datetime
