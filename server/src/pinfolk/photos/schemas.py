from uuid import UUID

from pinfolk.schemas import ApiModel


class CoverRequest(ApiModel):
    photo_id: UUID
