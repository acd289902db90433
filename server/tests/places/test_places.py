from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pytest
from sqlalchemy import text

from pinfolk.geo.schemas import GeocodedLocation
from pinfolk.models.places import LikeIn, Photo, PlaceShare, Recommendation
from pinfolk.places import service
from tests.places.support import (
    build_place_body,
    create_photo,
    create_place,
    edit_place,
    get_place,
    get_versions,
    like_place,
    recommend_place,
    share_place,
)
from tests.support import count_rows, get_error, get_json


@pytest.fixture
def geocode_as_turku(monkeypatch):
    location = GeocodedLocation(city="Turku", country_code="FI", address="Linnankatu 1")
    monkeypatch.setattr(service, "reverse_geocode", lambda *_: location)


def test_a_new_place_is_private(owner):
    place = get_json(owner.post("/places", json=build_place_body()))

    assert (place["visibility"], place["sharedWith"]) == ("private", [])


def test_a_new_place_is_liked_by_its_owner(owner):
    place = get_json(owner.post("/places", json=build_place_body(likeInNote="Order the ragù")))

    (like_in,) = place["likeIns"]
    assert place["likeInCount"] == 1
    assert (like_in["userId"], like_in["note"]) == (str(owner.id), "Order the ragù")


def test_every_field_is_saved(owner):
    body = build_place_body(
        address="Mannerheimintie 1",
        countryCode="FI",
        phone="+358401234567",
        website="https://example.com/menu",
        notes="Ask for table 4",
        tags=["pasta", "date night"],
        providerRef="osm:node/1",
        updatedAt="2024-05-01T10:00:00.000Z",
    )

    place = get_json(owner.post("/places", json=body))

    assert {name: place[name] for name in body} == body


def test_creating_an_own_id_again_returns_the_existing_place(owner, private_place_id):
    before = get_place(owner, private_place_id)

    response = owner.post("/places", json=build_place_body(id=private_place_id, name="Other"))

    assert get_json(response) == before


def test_creating_another_users_id_reveals_no_record(stranger, private_place_id):
    response = stranger.post("/places", json=build_place_body(id=private_place_id))

    assert get_error(response) == (409, "id_conflict")
    assert "Trattoria" not in response.text


def test_the_place_limit_is_enforced(owner, private_place_id, monkeypatch):
    monkeypatch.setattr(service, "MAX_OWN_PLACES", 1)

    response = owner.post("/places", json=build_place_body())

    assert get_error(response) == (409, "place_limit_reached")
    assert list(get_versions(owner)) == [private_place_id]


@pytest.mark.usefixtures("geocode_as_turku")
class TestCity:
    def test_a_missing_city_is_geocoded(self, owner):
        place = get_place(owner, create_place(owner, city=None))

        assert (place["city"], place["countryCode"]) == ("Turku", "FI")

    def test_a_corrected_city_stays_when_the_pin_moves(self, owner):
        place_id = create_place(owner, city="Kaarina")

        assert get_json(edit_place(owner, place_id, lat=60.17))["city"] == "Kaarina"

    def test_a_cleared_city_stays_blank(self, owner, private_place_id):
        assert get_json(edit_place(owner, private_place_id, city=None))["city"] is None

    def test_a_moved_pin_without_a_city_is_geocoded(self, owner, private_place_id):
        response = edit_place(owner, private_place_id, city=None, lat=60.45, lng=22.27)

        assert get_json(response)["city"] == "Turku"


def test_the_city_stays_blank_far_from_any(owner):
    assert get_place(owner, create_place(owner, city=None, lat=-48.9, lng=-123.4))["city"] is None


def test_the_place_is_saved_when_geocoding_fails(owner, monkeypatch):
    monkeypatch.setattr(
        service, "reverse_geocode", lambda session, *_: session.execute(text("SELECT 1 / 0"))
    )

    assert get_place(owner, create_place(owner, city=None))["city"] is None


def test_an_edit_changes_only_the_fields_that_it_sends(owner, friend):
    place_id = create_place(owner, [friend], notes="Keep", tags=["pasta"], address="Remove")
    before = get_place(owner, place_id)

    after = get_json(edit_place(owner, place_id, name="Nova", address=None))

    changed = {name for name in before if before[name] != after[name]}
    assert changed == {"name", "address", "updatedAt", "version"}


@pytest.mark.parametrize("field", ["name", "categoryId", "lat", "lng", "tags"])
def test_an_edit_cannot_clear_a_required_field(owner, private_place_id, field):
    response = edit_place(owner, private_place_id, **{field: None})

    assert get_error(response) == (422, "invalid_request")


def test_an_edit_never_creates_a_place(owner):
    assert get_error(edit_place(owner, uuid4(), name="Nova")) == (404, "place_not_found")


def test_an_older_edit_loses(owner):
    place_id = create_place(owner, updatedAt="2024-05-01T10:00:00.001Z")

    response = edit_place(owner, place_id, name="Older", updatedAt="2024-05-01T10:00:00Z")

    assert get_error(response) == (409, "stale_edit")
    assert get_place(owner, place_id)["name"] == "Trattoria Nova"


def test_an_edit_with_the_same_time_is_applied(owner, private_place_id):
    updated_at = get_place(owner, private_place_id)["updatedAt"]

    response = edit_place(owner, private_place_id, name="Nova", updatedAt=updated_at)

    assert get_json(response)["name"] == "Nova"


def test_a_clock_in_the_future_cannot_lock_a_place(owner, private_place_id):
    get_json(edit_place(owner, private_place_id, name="Future", updatedAt="9999-12-31T23:59:59Z"))
    now = datetime.now(UTC) + timedelta(milliseconds=1)

    response = edit_place(owner, private_place_id, name="Present", updatedAt=now.isoformat())

    assert get_json(response)["name"] == "Present"


def test_a_clock_in_the_distant_past_still_saves(owner):
    place_id = create_place(owner, updatedAt="0001-01-01T00:00:00+14:00")

    assert get_place(owner, place_id)["updatedAt"] == "1970-01-01T00:00:00.000Z"


def test_shares_like_ins_and_photos_leave_updated_at(owner, friend, private_place_id):
    updated_at = get_place(owner, private_place_id)["updatedAt"]

    share_place(owner, private_place_id, friend)
    like_place(friend, private_place_id)
    create_photo(owner, private_place_id)

    assert get_place(owner, private_place_id)["updatedAt"] == updated_at


def test_deleting_a_place_removes_its_child_rows(owner, friend, private_place_id, session):
    get_json(recommend_place(owner, private_place_id, friend))
    like_place(friend, private_place_id)
    create_photo(owner, private_place_id)

    assert owner.delete(f"/places/{private_place_id}").status_code == 204

    for model in (LikeIn, Photo, PlaceShare, Recommendation):
        assert count_rows(session, model) == 0
