from pydantic import Field

from pinfolk.schemas import ApiModel


class Route(ApiModel):
    distance_meters: int
    duration_seconds: int
    geometry: list[tuple[float, float]] = Field(
        description="At least two [lng, lat] pairs, between the road points nearest to each end."
    )
