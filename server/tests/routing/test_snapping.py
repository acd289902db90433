import pytest

from pinfolk.routing.pathfinding import Position
from tests.routing.maps import RoadMap

LOOP = """
      3
    a-1-2-b
    d-----c
"""


def build_loop(tags):
    return RoadMap(LOOP, {"ab": tags, "bcda": {}})


def test_a_position_snaps_to_the_nearest_point_of_an_edge(describe_route):
    assert describe_route(build_loop({}), "3", "b") == "1b"


@pytest.mark.parametrize(("origin", "destination"), ["12", "21"])
def test_both_ends_on_one_edge_give_the_part_between(find_map_path, origin, destination):
    path = find_map_path(build_loop({}), origin, destination)

    assert path.distance_meters == pytest.approx(100, abs=0.1)
    assert build_loop({}).describe_geometry(path.geometry) == origin + destination


def test_a_destination_behind_on_a_one_way_edge_needs_a_loop(find_map_path):
    road_map = build_loop({"oneway": "yes"})

    path = find_map_path(road_map, "2", "1")

    assert road_map.describe_geometry(path.geometry) == "2bcda1"
    assert path.distance_meters == pytest.approx(700, abs=0.1)


def test_both_ends_on_a_closed_way_may_pass_its_first_node(describe_route):
    road_map = RoadMap("b-----1a\n|      2\nc------d", {"abcda": {}})

    assert describe_route(road_map, "1", "2", "walk") == "1a2"


def test_equal_ends_give_a_path_of_zero_length(find_map_path):
    path = find_map_path(build_loop({"oneway": "yes"}), "1", "1")

    assert (path.distance_meters, path.duration_seconds, len(path.geometry)) == (0, 0, 2)


def test_a_route_from_a_junction_may_leave_by_any_edge(describe_route):
    assert describe_route(build_loop({"oneway": "yes"}), "a", "d") == "ad"


@pytest.mark.parametrize(
    "tags", [{"highway": "footway"}, {"access": "private"}, {"tunnel": "yes"}], ids=str
)
def test_driving_does_not_snap_to_an_unusable_edge(describe_route, tags):
    road_map = RoadMap("a-2-b\n    |\nd-1-c", {"ab": {}, "bcd": tags})

    assert describe_route(road_map, "1", "a") == "2a"


def test_a_position_does_not_snap_to_a_small_component(describe_route):
    road_map = RoadMap("a-2-b-c-d\nx-1-y", {"ab": {}, "bc": {}, "cd": {}, "xy": {}})

    assert describe_route(road_map, "1", "c") == "2bc"


def test_a_position_does_not_snap_to_a_one_way_street_with_no_exit(describe_route):
    road_map = RoadMap("a-2-b-c\nx-1-y", {"ab": {}, "bc": {}, "byx": {"oneway": "yes"}})

    assert describe_route(road_map, "1", "c") == "2bc"


def test_two_large_components_have_no_path_between_them(describe_route):
    assert describe_route(RoadMap("a-b c-d", {"ab": {}, "cd": {}}), "a", "d") is None


@pytest.mark.parametrize(("row_count", "expected"), [(9, "ab"), (11, None)])
def test_a_position_snaps_within_one_kilometer(describe_route, row_count, expected):
    road_map = RoadMap("a-b" + "\n" * row_count + "1", {"ab": {}})

    assert describe_route(road_map, "1", "b") == expected


@pytest.mark.parametrize("corner", [Position(-16.8, 179.998), Position(78.2, 15.6)])
def test_distances_hold_across_the_antimeridian_and_near_a_pole(find_map_path, corner):
    road_map = RoadMap("a-1-----2-b", {"ab": {}}, corner=corner)

    path = find_map_path(road_map, "1", "2")

    assert road_map.describe_geometry(path.geometry) == "12"
    assert path.distance_meters == pytest.approx(300, abs=0.1)
