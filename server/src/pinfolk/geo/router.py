from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import Annotated

from fastapi import APIRouter, FastAPI, Path, Query, Request, Response

from pinfolk.auth.dependencies import CurrentUserId
from pinfolk.database import DatabaseSession
from pinfolk.errors import ApiError
from pinfolk.geo import cities, reverse, search
from pinfolk.geo.schemas import (
    CityResult,
    GeocodedLocation,
    ProviderSearchQuery,
    ProviderSearchResponse,
    SearchText,
)
from pinfolk.geo.tile_cache import TileCache
from pinfolk.geo.tiles import MAX_ZOOM, TileAddress
from pinfolk.schemas import Latitude, Longitude

TILE_MEDIA_TYPE = "application/vnd.mapbox-vector-tile"
# A browser shows a stale tile at once, offline too, and refreshes it in the background.
TILE_CACHE_CONTROL = "public, max-age=300, stale-while-revalidate=2592000"


@asynccontextmanager
async def create_tile_cache(app: FastAPI) -> AsyncIterator[None]:
    app.state.tile_cache = TileCache()
    yield


router = APIRouter(prefix="/geo", tags=["geo"], lifespan=create_tile_cache)


@router.get("/search")
def search_provider_places(
    _user_id: CurrentUserId,
    session: DatabaseSession,
    parameters: Annotated[ProviderSearchQuery, Query()],
) -> ProviderSearchResponse:
    """List the nearest matching places of the imported regions."""
    return search.search_places(session, parameters)


@router.get("/cities")
def search_cities(
    _user_id: CurrentUserId, session: DatabaseSession, query: SearchText
) -> list[CityResult]:
    """Find cities worldwide by their local or English name."""
    return cities.search_cities(session, query)


@router.get("/reverse")
def reverse_geocode(
    _user_id: CurrentUserId, session: DatabaseSession, lat: Latitude, lng: Longitude
) -> GeocodedLocation:
    """Name the city and country of a position, and its street address inside a region."""
    return reverse.reverse_geocode(session, lat, lng)


@router.get(
    "/tiles/{z}/{x}/{y}.mvt",
    response_class=Response,
    responses={200: {"content": {TILE_MEDIA_TYPE: {}}}},
)
def get_map_tile(
    request: Request,
    session: DatabaseSession,
    z: Annotated[int, Path(ge=0, le=MAX_ZOOM)],
    x: Annotated[int, Path(ge=0)],
    y: Annotated[int, Path(ge=0)],
) -> Response:
    """Return a vector tile of the base map. It holds public data only, and needs no token."""
    if max(x, y) >= 2**z:
        raise ApiError(404, "not_found", f"x and y must be less than {2**z} at zoom {z}")
    tile_cache: TileCache = request.app.state.tile_cache
    return Response(
        tile_cache.get_tile(session, TileAddress(z, x, y)),
        media_type=TILE_MEDIA_TYPE,
        headers={"Cache-Control": TILE_CACHE_CONTROL},
    )
