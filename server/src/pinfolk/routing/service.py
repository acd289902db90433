from sqlalchemy import ColumnElement, Float, bindparam, func, select
from sqlalchemy.orm import Session

from pinfolk.errors import ApiError
from pinfolk.models.geo import Region
from pinfolk.routing.cache import RoadGraphCache
from pinfolk.routing.pathfinding import Position, find_path
from pinfolk.routing.profiles import TravelMode
from pinfolk.routing.schemas import Route

# About 0.1 m.
COORDINATE_DECIMALS = 6
# About 200 m. Extracts keep the ways that cross their boundary, so roads reach a little beyond it.
COVERAGE_MARGIN_DEGREES = 0.002


def _build_coverage_condition(prefix: str) -> ColumnElement[bool]:
    lng, lat = bindparam(f"{prefix}_lng", type_=Float), bindparam(f"{prefix}_lat", type_=Float)
    return func.ST_DWithin(Region.boundary, func.ST_Point(lng, lat, 4326), COVERAGE_MARGIN_DEGREES)


_COVERS_ORIGIN = _build_coverage_condition("from")
_COVERS_DESTINATION = _build_coverage_condition("to")
# Of overlapping regions, the largest is the least likely to have cut off the best route.
_SELECT_REGIONS = (
    select(
        Region.id,
        _COVERS_ORIGIN.label("covers_origin"),
        _COVERS_DESTINATION.label("covers_destination"),
    )
    .where(_COVERS_ORIGIN | _COVERS_DESTINATION)
    .order_by(func.ST_Area(Region.boundary).desc(), Region.id.desc())
)


def find_route(
    session: Session,
    graphs: RoadGraphCache,
    origin: Position,
    destination: Position,
    mode: TravelMode,
) -> Route:
    for region_id in _find_common_region_ids(session, origin, destination):
        graph = graphs.get_graph(session, region_id, mode)
        path = None if graph is None else find_path(graph, origin, destination)
        if path is not None:
            return Route(
                distance_meters=round(path.distance_meters),
                duration_seconds=round(path.duration_seconds),
                geometry=path.geometry.round(COORDINATE_DECIMALS).tolist(),
            )
    raise ApiError(422, "no_route", f"No region has a route between the positions for mode={mode}")


def _find_common_region_ids(session: Session, origin: Position, destination: Position) -> list[int]:
    """Return the regions that contain both ends. Raise if an end is in no region at all."""
    parameters = {
        "from_lat": origin.lat,
        "from_lng": origin.lng,
        "to_lat": destination.lat,
        "to_lng": destination.lng,
    }
    regions = session.connection().execute(_SELECT_REGIONS, parameters).all()
    if not any(region.covers_origin for region in regions):
        raise ApiError(422, "outside_coverage", "fromLat, fromLng is in no imported region")
    if not any(region.covers_destination for region in regions):
        raise ApiError(422, "outside_coverage", "toLat, toLng is in no imported region")
    return [region.id for region in regions if region.covers_origin and region.covers_destination]
