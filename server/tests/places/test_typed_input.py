import json

import pytest
from pydantic import ValidationError

from pinfolk.places.schemas import PlaceCreate
from tests.places.support import build_place_body, create_place, get_place
from tests.support import get_error


@pytest.mark.parametrize(
    ("field", "typed", "expected"),
    [
        ("name", "  Nova \n", "Nova"),
        ("phone", "+358 (0)40-123 4567", "+358401234567"),
        ("phone", " ", None),
        ("website", "example.com/menu", "https://example.com/menu"),
        ("website", " HTTP://example.com/Menu ", "http://example.com/Menu"),
        ("website", "example.com:8080/menu", "https://example.com:8080/menu"),
        ("website", "bäckerei.de", "https://bäckerei.de"),
        ("website", "example.com/@nova", "https://example.com/@nova"),
        ("website", "", None),
        ("tags", ["Pasta", " pasta ", "#pasta"], ["pasta"]),
        ("tags", ["#", " ", "date   night"], ["date night"]),
        ("tags", ["same"] * 11, ["same"]),
        ("lng", -182.81, 177.19),
        ("lng", 384.9384, 24.9384),
        ("lng", 180, 180),
        ("countryCode", "fi", "FI"),
        ("notes", "\n", None),
        ("likeInNote", "x" * 280 + " ", "x" * 280),
    ],
)
def test_typed_input_is_normalized(field, typed, expected):
    place = PlaceCreate.model_validate(build_place_body(**{field: typed}))

    assert place.model_dump()[field] == expected


@pytest.mark.parametrize(
    ("field", "typed"),
    [
        ("name", "   "),
        ("name", "🍕" * 81),
        ("phone", "Mo-Fr 9-17"),
        ("website", "javascript:alert(1)"),
        ("website", "javascript://example.com/%0Aalert(1)"),
        ("website", "ftp://example.com"),
        ("website", "mailto:nova@example.com"),
        ("website", "nova@example.com"),
        ("website", "https://example.com@example.org"),
        ("website", "tel:040123"),
        ("website", "https://"),
        ("website", "our menu"),
        ("website", "menu"),
        ("tags", [f"tag{number}" for number in range(11)]),
        ("tags", ["x" * 25]),
        ("notes", "x" * 1001),
        ("likeInNote", "x" * 281),
        ("lat", 90.1),
        ("updatedAt", "2024-05-01T10:00:00"),
    ],
)
def test_invalid_input_is_rejected_by_field(field, typed):
    with pytest.raises(ValidationError) as error:
        PlaceCreate.model_validate(build_place_body(**{field: typed}))

    assert [item["loc"][0] for item in error.value.errors()] == [field]


@pytest.mark.parametrize(
    "name", ["🍕" * 80, "مطعم الياسمين", "すし 銀座 本店", "<b>O'Neill's</b> \"100%\" \\ {a,b}"]
)
def test_text_is_saved_whole(owner, name):
    place_id = create_place(owner, name=name, likeInNote=name, tags=[name[:24].strip().lower()])

    place = get_place(owner, place_id)

    assert (place["name"], place["likeIns"][0]["note"]) == (name, name)
    assert place["tags"] == [name[:24].strip().lower()]


@pytest.mark.parametrize(
    "fields",
    [
        {"name": "a\x00b"},
        {"notes": "\ud800"},
        {"tags": ["\x00"]},
        {"categoryId": "\x00"},
        {"lat": float("nan")},
        {"lng": float("inf")},
    ],
)
def test_values_that_postgresql_cannot_store_are_rejected(owner, fields):
    content = json.dumps(build_place_body(**fields))

    response = owner.post("/places", content=content, headers={"Content-Type": "application/json"})

    assert get_error(response) == (422, "invalid_request")
