from typing import Annotated

from pydantic import Field

from pinfolk.schemas import ApiModel, Latitude, Longitude, SafeText

MAX_RADIUS_METERS = 10_000

SearchText = Annotated[SafeText, Field(max_length=200)]


class ProviderSearchQuery(ApiModel):
    lat: Latitude
    lng: Longitude
    radius_meters: Annotated[float, Field(gt=0, le=MAX_RADIUS_METERS)]
    query: SearchText = ""
    category_id: SearchText | None = None


class ProviderPlaceResult(ApiModel):
    provider_ref: str
    name: str
    category_id: str
    cuisine: str | None
    address: str | None
    city: str | None
    country_code: str | None
    lat: float
    lng: float
    phone: str | None
    website: str | None
    distance_meters: float


class ProviderSearchResponse(ApiModel):
    has_coverage: Annotated[bool, Field(description="False where no region is imported.")]
    results: list[ProviderPlaceResult]


class CityResult(ApiModel):
    id: int
    name: str
    admin_name: str | None
    country_code: str
    country_name: str
    lat: float
    lng: float


class GeocodedLocation(ApiModel):
    city: str | None
    country_code: str | None
    address: str | None
