from typing import Annotated, Literal
from uuid import UUID

from pydantic import AwareDatetime, Field, field_validator
from pydantic.json_schema import SkipJsonSchema

from pinfolk.places import fields
from pinfolk.schemas import ApiModel, Latitude

MAX_BATCH_SIZE = 500

IdBatch = Annotated[list[UUID], Field(max_length=MAX_BATCH_SIZE)]
Timestamp = Annotated[str, Field(json_schema_extra={"format": "date-time"})]
"""UTC with milliseconds, as `queries` formats it."""


class OptionalPlaceFields(ApiModel):
    address: fields.Address = None
    city: fields.City = None
    country_code: fields.CountryCode = None
    phone: fields.Phone = None
    website: fields.Website = None
    notes: fields.PrivateNotes = None
    tags: fields.Tags = Field(default_factory=list)
    provider_ref: fields.ProviderRef = None


class PlaceCreate(OptionalPlaceFields):
    id: UUID
    name: fields.PlaceName
    category_id: fields.CategoryId
    lat: Latitude
    lng: fields.WrappedLongitude
    like_in_note: fields.ShortNote = None
    updated_at: AwareDatetime | None = None


class PlaceUpdate(OptionalPlaceFields):
    """An absent field is unchanged. Null or blank text clears an optional field."""

    name: fields.PlaceName | SkipJsonSchema[None] = None
    category_id: fields.CategoryId | SkipJsonSchema[None] = None
    lat: Latitude | SkipJsonSchema[None] = None
    lng: fields.WrappedLongitude | SkipJsonSchema[None] = None
    updated_at: AwareDatetime

    @field_validator("name", "category_id", "lat", "lng")
    @classmethod
    def reject_null(cls, value: object) -> object:
        if value is None:
            raise ValueError("must not be null")
        return value


class PlaceBatchRequest(ApiModel):
    ids: IdBatch


class PlaceVersion(ApiModel):
    id: UUID
    version: str


class LikeInResponse(ApiModel):
    user_id: UUID
    note: str | None
    created_at: Timestamp
    updated_at: Timestamp


class PlaceResponse(ApiModel):
    id: UUID
    version: str = Field(description="Opaque; compare for equality only")
    owner_id: UUID
    name: str
    category_id: str
    address: str | None
    city: str | None
    country_code: str | None
    lat: float
    lng: float
    phone: str | None
    website: str | None
    notes: str | None = Field(description="Null unless the viewer owns the place")
    tags: list[str]
    photo_ids: list[UUID] = Field(description="The first is the cover")
    visibility: Literal["private", "friends_selected"]
    shared_with: list[UUID] = Field(description="Empty unless the viewer owns the place")
    provider_ref: str | None
    like_in_count: int = Field(description="Includes the like-ins that the viewer cannot see")
    like_ins: list[LikeInResponse] = Field(description="Newest first")
    created_at: Timestamp
    updated_at: Timestamp
