"""A user's own places as GeoJSON (RFC 7946)."""

from datetime import datetime
from typing import Literal
from uuid import UUID

from pydantic import Field
from sqlalchemy import and_, select
from sqlalchemy.orm import Session

from pinfolk.access import IS_PLACE_OWNED, VIEWER_ID
from pinfolk.models.places import Category, LikeIn, Place
from pinfolk.schemas import ApiModel


class GeoJsonPoint(ApiModel):
    type: Literal["Point"] = "Point"
    coordinates: list[float] = Field(description="Longitude, then latitude")


class ExportedPlace(ApiModel):
    name: str
    category: str
    address: str | None
    city: str | None
    country_code: str | None
    phone: str | None
    website: str | None
    notes: str | None
    like_in_note: str | None
    tags: list[str]
    provider_ref: str | None
    created_at: datetime
    updated_at: datetime


class GeoJsonFeature(ApiModel):
    type: Literal["Feature"] = "Feature"
    id: UUID
    geometry: GeoJsonPoint
    properties: ExportedPlace


class PlaceExport(ApiModel):
    type: Literal["FeatureCollection"] = "FeatureCollection"
    features: list[GeoJsonFeature]


_SELECT_OWN_PLACES = (
    select(Place, Category.name.label("category"), LikeIn.note.label("like_in_note"))
    .join(Category, Category.id == Place.category_id)
    .outerjoin(LikeIn, and_(LikeIn.place_id == Place.id, LikeIn.user_id == VIEWER_ID))
    .where(IS_PLACE_OWNED)
    .order_by(Place.created_at, Place.id)
)


def build_place_export(session: Session, viewer_id: UUID) -> PlaceExport:
    rows = session.connection().execute(_SELECT_OWN_PLACES, {"viewer_id": viewer_id})
    features = [
        GeoJsonFeature(
            id=row.id,
            geometry=GeoJsonPoint(coordinates=[row.lng, row.lat]),
            properties=ExportedPlace.model_validate(row._asdict()),
        )
        for row in rows
    ]
    return PlaceExport(features=features)
