"""A retry after a lost response must not undo what another device has done since."""

from uuid import uuid4

from tests.places.support import build_place_body, get_place, get_versions, upload_photo
from tests.support import get_error, get_json

HEADERS = {"Idempotency-Key": "operation-1"}
ALREADY_APPLIED = (409, "already_applied")

OUTBOX_TAGS = {"categories", "places", "shares", "like-ins", "photos", "recommendations"}


def test_every_outbox_write_takes_an_idempotency_key(app):
    operations_without_key = [
        operation["operationId"]
        for operations in app.openapi()["paths"].values()
        for method, operation in operations.items()
        if method != "get"
        and OUTBOX_TAGS.intersection(operation.get("tags", []))
        and "Idempotency-Key" not in [item["name"] for item in operation.get("parameters", [])]
    ]

    assert operations_without_key == ["batch_get_places"]


def test_a_deleted_place_stays_deleted(owner):
    body = build_place_body()
    get_json(owner.post("/places", json=body, headers=HEADERS))
    owner.delete(f"/places/{body['id']}")

    assert get_error(owner.post("/places", json=body, headers=HEADERS)) == ALREADY_APPLIED
    assert get_versions(owner) == {}


def test_a_deleted_share_stays_deleted(owner, friend, private_place_id):
    url = f"/places/{private_place_id}/shares/{friend.id}"
    get_json(owner.put(url, headers=HEADERS))
    owner.delete(url)

    assert get_error(owner.put(url, headers=HEADERS)) == ALREADY_APPLIED
    assert get_versions(friend) == {}


def test_a_deleted_photo_stays_deleted(owner, private_place_id):
    photo_id = uuid4()
    get_json(upload_photo(owner, private_place_id, photo_id, headers=HEADERS))
    owner.delete(f"/photos/{photo_id}")

    response = upload_photo(owner, private_place_id, photo_id, headers=HEADERS)

    assert get_error(response) == ALREADY_APPLIED
    assert get_place(owner, private_place_id)["photoIds"] == []
