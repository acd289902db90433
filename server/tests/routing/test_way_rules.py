"""One-way streets, access tags and barriers, on a street with one detour."""

import pytest

from tests.routing.maps import RoadMap

DIRECT = "abxcd"
DETOUR = "abefcd"


def build_map(way_tags=None, node_tags=None):
    """Tag the way b-x-c and its middle node."""
    return RoadMap(
        """
        a-b1x2c-d
          |   |
          e---f
        """,
        {"ab": {}, "bxc": way_tags or {}, "cd": {}, "befc": {}},
        node_tags={"x": node_tags or {}},
    )


@pytest.mark.parametrize(
    ("tags", "expected_forward", "expected_backward"),
    [
        ({}, DIRECT, DIRECT),
        ({"oneway": "yes"}, DIRECT, DETOUR),
        ({"oneway": "-1"}, DETOUR, DIRECT),
        ({"junction": "roundabout"}, DIRECT, DETOUR),
        ({"highway": "motorway"}, DIRECT, DETOUR),
        ({"highway": "motorway", "oneway": "no"}, DIRECT, DIRECT),
        ({"oneway": "reversible"}, DETOUR, DETOUR),
        ({"oneway": "alternating"}, DIRECT, DIRECT),
        ({"oneway:motor_vehicle": "yes"}, DIRECT, DETOUR),
        ({"motor_vehicle:forward": "no"}, DETOUR, DIRECT),
    ],
)
def test_driving_follows_one_way_streets(describe_route, tags, expected_forward, expected_backward):
    road_map = build_map(tags)

    assert describe_route(road_map, "a", "d") == expected_forward
    assert describe_route(road_map, "d", "a") == expected_backward[::-1]


@pytest.mark.parametrize(
    ("tags", "expected"), [({"oneway": "-1"}, DIRECT), ({"oneway:foot": "-1"}, DETOUR)]
)
def test_walking_follows_only_pedestrian_one_way_tags(describe_route, tags, expected):
    assert describe_route(build_map(tags), "a", "d", "walk") == expected


@pytest.mark.parametrize(
    ("tags", "expected_driving", "expected_walking"),
    [
        ({"access": "private"}, DETOUR, DETOUR),
        ({"access": "no", "foot": "yes"}, DETOUR, DIRECT),
        ({"access": "no", "motorcar": "yes"}, DIRECT, DETOUR),
        ({"access": "no", "psv": "yes"}, DETOUR, DETOUR),
        ({"vehicle": "no", "motor_vehicle": "permissive"}, DIRECT, DIRECT),
        ({"motor_vehicle": "agricultural;forestry"}, DETOUR, DIRECT),
        ({"access": "unknown"}, DIRECT, DIRECT),
        ({"foot": "no"}, DIRECT, DETOUR),
        ({"highway": "footway"}, DETOUR, DIRECT),
        ({"highway": "pedestrian", "access": "yes"}, DETOUR, DIRECT),
        ({"highway": "motorway"}, DIRECT, DETOUR),
        ({"highway": "trunk", "motorroad": "yes"}, DIRECT, DETOUR),
        ({"highway": "construction"}, DETOUR, DETOUR),
        ({"highway": "proposed"}, DETOUR, DETOUR),
    ],
)
def test_access_depends_on_the_mode(describe_route, tags, expected_driving, expected_walking):
    road_map = build_map(tags)

    assert describe_route(road_map, "a", "d", "drive") == expected_driving
    assert describe_route(road_map, "a", "d", "walk") == expected_walking


def test_a_vehicle_tag_opens_a_pedestrian_street(describe_route):
    road_map = build_map({"highway": "pedestrian", "motor_vehicle": "destination"})

    assert describe_route(road_map, "a", "1") == "ab1"


@pytest.mark.parametrize("mode", ["drive", "walk"])
def test_through_traffic_avoids_a_destination_only_street(describe_route, mode):
    assert describe_route(build_map({"access": "destination"}), "a", "d", mode) == DETOUR


def test_a_route_may_end_on_a_destination_only_street(describe_route):
    assert describe_route(build_map({"access": "delivery;destination"}), "a", "2") == "abx2"


def test_destination_only_access_does_not_change_the_duration(find_map_path):
    restricted = find_map_path(build_map({"access": "destination"}), "a", "2")

    assert restricted.duration_seconds == find_map_path(build_map(), "a", "2").duration_seconds


@pytest.mark.parametrize(
    ("tags", "expected_driving", "expected_walking"),
    [
        ({"barrier": "bollard"}, DETOUR, DIRECT),
        ({"barrier": "bollard", "access": "yes"}, DETOUR, DIRECT),
        ({"barrier": "bollard", "motorcar": "yes"}, DIRECT, DIRECT),
        ({"barrier": "gate"}, DIRECT, DIRECT),
        ({"barrier": "gate", "access": "private"}, DETOUR, DETOUR),
        ({"barrier": "gate", "access": "private", "foot": "yes"}, DETOUR, DIRECT),
        ({"barrier": "gate", "locked": "yes"}, DETOUR, DETOUR),
        ({"barrier": "toll_booth"}, DIRECT, DIRECT),
        ({"barrier": "fence"}, DETOUR, DETOUR),
    ],
)
def test_barriers_depend_on_the_mode(describe_route, tags, expected_driving, expected_walking):
    road_map = build_map(node_tags=tags)

    assert describe_route(road_map, "a", "d", "drive") == expected_driving
    assert describe_route(road_map, "a", "d", "walk") == expected_walking


def test_each_side_of_a_barrier_stays_reachable(describe_route):
    assert describe_route(build_map(node_tags={"barrier": "bollard"}), "1", "2") == "1befc2"


def test_a_way_is_not_joined_across_a_node_missing_from_the_extract(describe_route):
    road_map = RoadMap("a-b c-d\n  e-f", {"abzcd": {}, "befc": {}})

    assert describe_route(road_map, "a", "d") == DETOUR


def test_a_bridge_does_not_join_the_street_below(describe_route):
    road_map = RoadMap("  c\na---b\n  d-e", {"ab": {}, "cd": {"bridge": "yes"}, "deb": {}})

    assert describe_route(road_map, "a", "c") == "abedc"
