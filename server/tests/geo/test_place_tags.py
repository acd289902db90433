import pytest

from pinfolk.geo.place_tags import get_place_fields


@pytest.mark.parametrize(
    ("tags", "expected_category_id"),
    [
        ({"amenity": "fast_food"}, "restaurant"),
        ({"amenity": "cafe", "shop": "bakery"}, "cafe"),
        ({"amenity": "pub"}, "bar"),
        ({"tourism": "hostel"}, "hotel"),
        ({"shop": "books"}, "shop"),
        ({"tourism": "museum"}, "sight"),
        ({"leisure": "sauna"}, "other"),
    ],
)
def test_maps_tags_to_a_category(tags, expected_category_id):
    assert get_place_fields({"name": "Name", **tags}).category_id == expected_category_id


@pytest.mark.parametrize(
    "tags",
    [
        {"amenity": "cafe"},
        {"amenity": "cafe", "name": " "},
        {"amenity": "atm", "name": "Otto"},
        {"shop": "vacant", "name": "To let"},
        {"amenity": "canteen", "name": "Staff canteen", "access": "private"},
    ],
)
def test_skips_unnamed_and_unvisitable_features(tags):
    assert get_place_fields(tags) is None


def test_truncates_a_name_to_the_place_limit():
    assert get_place_fields({"amenity": "cafe", "name": "a" * 100}).name == "a" * 80
