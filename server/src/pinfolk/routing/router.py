from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import Annotated

from anyio import create_task_group, to_thread
from fastapi import APIRouter, FastAPI, Query, Request

from pinfolk.auth.dependencies import CurrentUserId
from pinfolk.database import DatabaseSession
from pinfolk.error_docs import describe_errors
from pinfolk.routing import service
from pinfolk.routing.cache import RoadGraphCache
from pinfolk.routing.pathfinding import Position
from pinfolk.routing.profiles import TravelMode
from pinfolk.routing.schemas import Route
from pinfolk.routing.search import compile_search
from pinfolk.schemas import Latitude, Longitude


@asynccontextmanager
async def prepare_routing(app: FastAPI) -> AsyncIterator[None]:
    app.state.road_graphs = RoadGraphCache()
    # The first compilation takes seconds, so the API starts serving while it runs.
    async with create_task_group() as tasks:
        tasks.start_soon(to_thread.run_sync, compile_search)
        yield


router = APIRouter(tags=["geo"], lifespan=prepare_routing)


@router.get(
    "/geo/route",
    responses=describe_errors({422: ["invalid_request", "outside_coverage", "no_route"]}),
)
def find_route(
    _user_id: CurrentUserId,
    from_lat: Annotated[Latitude, Query(alias="fromLat")],
    from_lng: Annotated[Longitude, Query(alias="fromLng")],
    to_lat: Annotated[Latitude, Query(alias="toLat")],
    to_lng: Annotated[Longitude, Query(alias="toLng")],
    mode: TravelMode,
    request: Request,
    session: DatabaseSession,
) -> Route:
    """Find the quickest route.

    Answers 422 `outside_coverage` if an end is in no imported region, and 422 `no_route` if both
    are covered but no road connects them.
    """
    origin, destination = Position(from_lat, from_lng), Position(to_lat, to_lng)
    return service.find_route(session, request.app.state.road_graphs, origin, destination, mode)
