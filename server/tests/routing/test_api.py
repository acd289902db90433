import pytest
from sqlalchemy import delete

from pinfolk.models.geo import Region
from pinfolk.routing.pathfinding import Position
from tests.routing.maps import RoadMap
from tests.support import get_error

DRAWING = "a-b\nd-c"
STREET = RoadMap(DRAWING, {"abcd": {}})
FAR_AWAY = Position(-30, -30)
A, D = STREET.positions["a"], STREET.positions["d"]


@pytest.fixture
def request_route(create_user):
    user = create_user()

    def send_request(origin=A, destination=D, **overrides):
        parameters = {
            "fromLat": origin.lat,
            "fromLng": origin.lng,
            "toLat": destination.lat,
            "toLng": destination.lng,
            "mode": "drive",
        }
        return user.get("/geo/route", params=parameters | overrides)

    return send_request


def test_a_route_has_distance_duration_and_geometry(import_map, request_route):
    import_map(STREET)

    route = request_route(mode="walk").json()

    assert (route["distanceMeters"], route["durationSeconds"]) == (300, 225)
    assert STREET.describe_geometry(route["geometry"]) == "abcd"


def test_the_mode_selects_the_roads(import_map, request_route):
    import_map(RoadMap(DRAWING, {"abcd": {}, "ad": {"highway": "footway"}}))

    assert request_route(mode="drive").json()["distanceMeters"] == 300
    assert request_route(mode="walk").json()["distanceMeters"] == 100


@pytest.mark.parametrize("end", ["origin", "destination"])
def test_an_end_outside_every_region_is_outside_coverage(import_map, request_route, end):
    import_map(STREET)

    assert get_error(request_route(**{end: FAR_AWAY})) == (422, "outside_coverage")


def test_an_end_just_beyond_the_boundary_is_covered(import_map, request_route):
    import_map(STREET, margin=0.0001)

    assert request_route().json()["distanceMeters"] == 300


def test_unconnected_ends_have_no_route(import_map, request_route):
    import_map(RoadMap(DRAWING, {"ab": {}, "cd": {}}))

    assert get_error(request_route()) == (422, "no_route")


def test_a_region_without_roads_for_the_mode_has_no_route(import_map, request_route):
    import_map(RoadMap(DRAWING, {"abcd": {"highway": "footway"}}))

    assert get_error(request_route(mode="drive")) == (422, "no_route")


def test_ends_in_different_regions_have_no_route(import_map, request_route):
    import_map(STREET)
    import_map(RoadMap(DRAWING, {"abcd": {}}, corner=FAR_AWAY))

    assert get_error(request_route(destination=FAR_AWAY)) == (422, "no_route")


def test_the_larger_of_overlapping_regions_is_used(import_map, request_route):
    import_map(RoadMap(DRAWING, {"abcda": {}}), margin=0.1)
    import_map(STREET, margin=0.05)

    assert request_route().json()["distanceMeters"] == 100


def test_a_smaller_region_is_used_if_the_larger_has_no_route(import_map, request_route):
    import_map(RoadMap(DRAWING, {"ab": {}, "cd": {}}), margin=0.1)
    import_map(STREET, margin=0.05)

    assert request_route().json()["distanceMeters"] == 300


def test_a_new_region_is_used_without_a_restart(import_map, request_route):
    assert get_error(request_route()) == (422, "outside_coverage")

    import_map(STREET)

    assert request_route().status_code == 200


def test_a_replaced_region_is_used_without_a_restart(import_map, request_route, session):
    region_id = import_map(STREET)
    assert request_route().json()["distanceMeters"] == 300

    session.execute(delete(Region).filter_by(id=region_id))
    import_map(RoadMap(DRAWING, {"abcda": {}}))

    assert request_route().json()["distanceMeters"] == 100


@pytest.mark.parametrize(
    "overrides", [{"mode": "fly"}, {"fromLat": 91}, {"toLng": "NaN"}, {"toLat": ""}], ids=str
)
def test_an_invalid_parameter_is_refused(request_route, overrides):
    assert get_error(request_route(**overrides)) == (422, "invalid_request")


def test_a_route_needs_a_token(client):
    assert get_error(client.get("/geo/route")) == (401, "unauthenticated")
