import json
from pathlib import Path

import pytest

from pinfolk.geo.reverse import format_address, reverse_geocode

pytestmark = pytest.mark.usefixtures("world_data")

MODEL_LABELLED_POINTS = json.loads(Path(__file__).with_name("city-points.json").read_text("utf-8"))


def test_names_the_expected_city_of_at_least_38_of_41_points(session):
    missed_labels = [
        point["label"]
        for point in MODEL_LABELLED_POINTS
        if reverse_geocode(session, point["lat"], point["lng"]).city != point["expectedCity"]
    ]

    assert len(MODEL_LABELLED_POINTS) - len(missed_labels) >= 38, missed_labels


@pytest.mark.parametrize(
    ("lat", "lng", "expected_city", "expected_country_code"),
    [
        pytest.param(48.8867, 2.3431, "Paris", "FR", id="city outside every region"),
        pytest.param(23, 12, None, "NE", id="desert"),
        pytest.param(67, -178, None, "RU", id="land east of the antimeridian"),
        pytest.param(30, -40, None, None, id="ocean"),
        pytest.param(90, 180, None, None, id="North Pole"),
    ],
)
def test_answers_worldwide(viewer, lat, lng, expected_city, expected_country_code):
    location = viewer.get("/geo/reverse", params={"lat": lat, "lng": lng}).json()

    assert location == {
        "city": expected_city,
        "countryCode": expected_country_code,
        "address": None,
    }


@pytest.mark.parametrize(
    ("east", "north", "expected_address"),
    [
        pytest.param(0, 30, "Hämeenkatu 5", id="inside the building"),
        pytest.param(0, 0, "Hämeenkatu 5", id="on the street in front"),
        pytest.param(300, 5, "Hämeenkatu", id="on the street only"),
        pytest.param(300, 300, None, id="far from both"),
    ],
)
def test_finds_the_address_in_a_region(
    extract, import_extract, session, east, north, expected_address
):
    extract.add_way({"highway": "residential", "name": "Hämeenkatu"}, [(-500, 0), (500, 0)])
    tags = {"building": "yes", "addr:street": "Hämeenkatu", "addr:housenumber": "5"}
    extract.add_square(tags, north=30)
    import_extract(extract)

    location = reverse_geocode(session, **extract.get_position(east, north))

    assert location.address == expected_address


def test_house_number_comes_first_where_that_is_the_convention():
    assert format_address("Rue Cler", "12", "FR") == "12 Rue Cler"
