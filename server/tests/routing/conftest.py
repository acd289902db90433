import pytest
from sqlalchemy import delete, func, insert

from pinfolk.geo.bundled import HELSINKI_EXTRACT_PATH
from pinfolk.models.geo import Region
from pinfolk.routing.builder import build_road_graph
from pinfolk.routing.importer import import_road_graph
from pinfolk.routing.network import read_road_network
from pinfolk.routing.pathfinding import find_path
from pinfolk.routing.profiles import PROFILES


def read_graph(path, mode):
    return build_road_graph(read_road_network(path, PROFILES[mode]), PROFILES[mode])


@pytest.fixture(scope="session")
def helsinki_graphs():
    return {mode: read_graph(HELSINKI_EXTRACT_PATH, mode) for mode in PROFILES}


@pytest.fixture
def find_map_path(tmp_path):
    """Find the path between two named positions of a `RoadMap`."""

    def find_named_path(road_map, origin, destination, mode="drive"):
        graph = read_graph(road_map.write_file(tmp_path / "map.osm"), mode)
        return find_path(graph, road_map.positions[origin], road_map.positions[destination])

    return find_named_path


@pytest.fixture
def describe_route(find_map_path):
    """Return the names of the positions along the path, or None without one."""

    def describe_named_path(road_map, origin, destination, mode="drive"):
        path = find_map_path(road_map, origin, destination, mode)
        return None if path is None else road_map.describe_geometry(path.geometry)

    return describe_named_path


@pytest.fixture
def import_map(session, tmp_path):
    """Import a `RoadMap` as a region that extends `margin` degrees from its corner."""
    region_ids = []

    def import_region(road_map, margin=0.05):
        center = func.ST_Point(road_map.corner.lng, road_map.corner.lat, 4326)
        values = {"name": f"routing-{len(region_ids)}", "boundary": func.ST_Expand(center, margin)}
        region_ids.append(session.scalar(insert(Region).values(values).returning(Region.id)))
        import_road_graph(session, region_ids[-1], road_map.write_file(tmp_path / "map.osm.pbf"))
        session.commit()
        return region_ids[-1]

    yield import_region
    session.execute(delete(Region).where(Region.id.in_(region_ids)))
    session.commit()
