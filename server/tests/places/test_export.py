import struct

from pyogrio import raw

from tests.places.support import create_category, create_place, like_place
from tests.support import get_json


def test_an_empty_export_is_a_feature_collection(owner):
    assert get_json(owner.get("/me/export")) == {"type": "FeatureCollection", "features": []}


def test_a_feature_has_longitude_before_latitude(owner):
    create_place(owner, lat=-16.8, lng=179.995)

    (feature,) = get_json(owner.get("/me/export"))["features"]

    assert feature["geometry"] == {"type": "Point", "coordinates": [179.995, -16.8]}


def test_a_feature_has_the_owners_own_text_only(owner, friend):
    category_id = get_json(create_category(owner))["id"]
    fields = {"name": "Löyly", "notes": "Bring a towel", "likeInNote": "Swim", "tags": ["sea"]}
    place_id = create_place(owner, [friend], categoryId=category_id, **fields)
    like_place(friend, place_id, note="A friend's note")

    (feature,) = get_json(owner.get("/me/export"))["features"]

    assert feature["properties"].items() >= (fields | {"category": "Saunas"}).items()


def test_a_place_without_its_owners_like_in_is_exported(owner, private_place_id):
    owner.delete(f"/places/{private_place_id}/like-in")

    features = get_json(owner.get("/me/export"))["features"]

    assert [feature["id"] for feature in features] == [private_place_id]


def test_gdal_reads_the_names_and_positions(owner):
    places = [("Löyly", 24.9301, 60.1519), ("すし 銀座", 139.7671, 35.6717)]
    for name, lng, lat in places:
        create_place(owner, name=name, lng=lng, lat=lat)

    _, _, points, (names,) = raw.read(owner.get("/me/export").content, columns=["name"])

    # A WKB point is a byte order and a geometry type, followed by x and y.
    positions = [struct.unpack("<5xdd", point) for point in points]
    assert [(name, *position) for name, position in zip(names, positions, strict=True)] == places
