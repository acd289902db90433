import pytest

from pinfolk.routing.profiles import parse_speed_limit_kmh
from tests.routing.maps import RoadMap

ONE_KILOMETER = "a---------b---------c"


@pytest.mark.parametrize(
    ("mode", "tags", "expected_speed_kmh"),
    [
        ("drive", {}, 22),
        ("drive", {"maxspeed": "10"}, 8),
        ("drive", {"maxspeed": "100"}, 22),
        ("drive", {"highway": "primary", "maxspeed": "100"}, 80),
        ("drive", {"highway": "primary", "maxspeed": "DE:urban"}, 50),
        ("walk", {"maxspeed": "100"}, 4.8),
        ("walk", {"highway": "steps"}, 2.4),
    ],
)
def test_speed_depends_on_mode_class_and_limit(find_map_path, mode, tags, expected_speed_kmh):
    path = find_map_path(RoadMap(ONE_KILOMETER, {"abc": tags}), "a", "c", mode)

    assert path.duration_seconds == pytest.approx(3600 / expected_speed_kmh, abs=0.1)


def test_a_traffic_signal_delays_a_car(find_map_path):
    road_map = RoadMap(ONE_KILOMETER, {"abc": {}}, {"b": {"highway": "traffic_signals"}})

    path = find_map_path(road_map, "a", "c")

    assert path.duration_seconds == pytest.approx(3600 / 22 + 10, abs=0.1)


def test_a_turn_delays_a_car(find_map_path):
    path = find_map_path(RoadMap("a-b\n  c", {"ab": {}, "bc": {}}), "a", "c")

    assert path.duration_seconds == pytest.approx(0.2 * 3600 / 22 + 6, abs=0.1)


@pytest.mark.parametrize(("mode", "expected"), [("drive", "acdb"), ("walk", "ab")])
def test_only_a_car_prefers_a_longer_main_road(describe_route, mode, expected):
    road_map = RoadMap("a---------b\nc---------d", {"ab": {}, "acdb": {"highway": "primary"}})

    assert describe_route(road_map, "a", "b", mode) == expected


@pytest.mark.parametrize(
    ("maxspeed", "expected"),
    [("50", 50), ("7.5", 7.5), ("30 mph", pytest.approx(48.28, abs=0.01)), ("50 km/h", 50)],
)
def test_a_numeric_speed_limit_is_parsed(maxspeed, expected):
    assert parse_speed_limit_kmh(maxspeed) == expected


@pytest.mark.parametrize("maxspeed", ["", "none", "0", "-30", "nan", "30;50", "99999"])
def test_an_unusable_speed_limit_is_ignored(maxspeed):
    assert parse_speed_limit_kmh(maxspeed) is None
