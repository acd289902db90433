"""Every place endpoint, for every relationship to the place."""

from uuid import uuid4

import pytest

from tests.friendships.support import remove_friend
from tests.places.support import (
    build_place_body,
    create_photo,
    create_place,
    get_place,
    get_versions,
    recommend_place,
)
from tests.support import encode_image, get_json

ROLES = ("owner", "friend with share", "friend without share", "stranger", "signed out")

READ = (200, 200, 404, 404, 401)
OWNER_WRITE = (200, 403, 404, 404, 401)

STATUSES_BY_ENDPOINT = {
    ("GET", "/places/{place_id}"): READ,
    ("PATCH", "/places/{place_id}"): OWNER_WRITE,
    ("DELETE", "/places/{place_id}"): (204, 403, 404, 404, 401),
    ("PUT", "/places/{place_id}/shares/{friend_id}"): OWNER_WRITE,
    ("DELETE", "/places/{place_id}/shares/{friend_id}"): OWNER_WRITE,
    ("DELETE", "/places/{place_id}/shares"): OWNER_WRITE,
    ("PUT", "/places/{place_id}/like-in"): READ,
    ("DELETE", "/places/{place_id}/like-in"): READ,
    ("PUT", "/places/{place_id}/photos/{photo_id}"): OWNER_WRITE,
    ("PUT", "/places/{place_id}/cover"): OWNER_WRITE,
    ("GET", "/photos/{photo_id}"): READ,
    ("DELETE", "/photos/{photo_id}"): OWNER_WRITE,
    ("POST", "/recommendations"): (201, 403, 404, 404, 401),
    ("POST", "/places"): (201, 409, 409, 409, 401),
}

IS_LISTED_BY_ENDPOINT = {
    ("GET", "/places/versions"): (True, True, False, False),
    ("POST", "/places/batch-get"): (True, True, False, False),
    ("POST", "/friends/{friend_id}/shares"): (True, False, False, False),
    ("GET", "/me/export"): (True, False, False, False),
}


def send_request(caller, endpoint, place_id, photo_id, friend_id):
    method, path = endpoint
    bodies = {
        ("PATCH", "/places/{place_id}"): {"name": "Renamed", "updatedAt": "2999-01-01T00:00:00Z"},
        ("PUT", "/places/{place_id}/like-in"): {"note": "Good"},
        ("PUT", "/places/{place_id}/cover"): {"photoId": photo_id},
        ("POST", "/recommendations"): {"id": str(uuid4()), "placeId": place_id, "toId": friend_id},
        ("POST", "/places"): build_place_body(id=place_id),
        ("POST", "/places/batch-get"): {"ids": [place_id]},
        ("POST", "/friends/{friend_id}/shares"): {"placeIds": [place_id]},
    }
    is_upload = endpoint == ("PUT", "/places/{place_id}/photos/{photo_id}")
    url = path.format(
        place_id=place_id, photo_id=uuid4() if is_upload else photo_id, friend_id=friend_id
    )
    files = {"file": encode_image()} if is_upload else None
    return caller.request(method, url, json=bodies.get(endpoint), files=files)


@pytest.fixture
def callers(owner, friend, create_friend, stranger, client):
    return dict(zip(ROLES, [owner, friend, create_friend("Cai"), stranger, client], strict=True))


@pytest.fixture
def ids(owner, shared_place_id, friend):
    return shared_place_id, create_photo(owner, shared_place_id), str(friend.id)


def test_the_tables_cover_every_place_endpoint(app):
    endpoints = {
        (method.upper(), path)
        for path, operations in app.openapi()["paths"].items()
        for method in operations
        if path.startswith(("/places", "/photos", "/friends/"))
    }

    assert endpoints <= STATUSES_BY_ENDPOINT.keys() | IS_LISTED_BY_ENDPOINT.keys()


@pytest.mark.parametrize("endpoint", STATUSES_BY_ENDPOINT, ids=" ".join)
def test_status_depends_on_the_role(endpoint, callers, ids):
    # The owner goes last, since that request may delete the place or a share.
    statuses = {
        role: send_request(callers[role], endpoint, *ids).status_code for role in reversed(ROLES)
    }

    assert statuses == dict(zip(ROLES, STATUSES_BY_ENDPOINT[endpoint], strict=True))


@pytest.mark.parametrize("endpoint", IS_LISTED_BY_ENDPOINT, ids=" ".join)
def test_list_content_depends_on_the_role(endpoint, callers, ids):
    *responses, signed_out = (send_request(callers[role], endpoint, *ids) for role in ROLES)

    assert tuple(ids[0] in item.text for item in responses) == IS_LISTED_BY_ENDPOINT[endpoint]
    assert signed_out.status_code == 401


def test_refused_requests_change_nothing(owner, callers, ids):
    before = get_place(owner, ids[0])

    for endpoint, statuses in STATUSES_BY_ENDPOINT.items():
        for role, status in zip(ROLES, statuses, strict=True):
            if status >= 400:
                send_request(callers[role], endpoint, *ids)

    assert get_place(owner, ids[0]) == before


def test_an_unreadable_record_answers_exactly_like_a_missing_one(stranger, ids):
    missing_ids = (str(uuid4()), str(uuid4()), ids[2])

    for endpoint, statuses in STATUSES_BY_ENDPOINT.items():
        if statuses[ROLES.index("stranger")] == 404:
            unreadable = send_request(stranger, endpoint, *ids)
            missing = send_request(stranger, endpoint, *missing_ids)
            assert unreadable.json() == missing.json(), endpoint


def test_private_notes_go_to_the_owner_only(owner, friend):
    place_id = create_place(owner, shared_with=[friend], notes="Door code 1234")

    assert get_place(owner, place_id)["notes"] == "Door code 1234"
    assert get_place(friend, place_id)["notes"] is None


def test_the_list_of_shares_goes_to_the_owner_only(owner, friend, shared_place_id):
    assert get_place(owner, shared_place_id)["sharedWith"] == [str(friend.id)]
    assert get_place(friend, shared_place_id)["sharedWith"] == []


def test_no_response_reveals_a_non_friend_who_liked_a_place(owner, friend, create_friend):
    other = create_friend("Zelda Hidden", username="zelda.hidden")
    place_id = create_place(owner, shared_with=[other])
    get_json(recommend_place(owner, place_id, friend))
    get_json(other.put(f"/places/{place_id}/like-in", json={"note": "A confidential tip"}))

    responses = [
        friend.put(f"/places/{place_id}/like-in", json={"note": "Mine"}),
        friend.delete(f"/places/{place_id}/like-in"),
        friend.post("/places/batch-get", json={"ids": [place_id]}),
        *map(friend.get, ["/places/versions", "/recommendations", "/friendships", "/categories"]),
        *map(friend.get, ["/me", "/me/export", f"/places/{place_id}"]),
    ]

    assert get_json(responses[-1])["likeInCount"] == 2
    for response in responses:
        assert response.is_success
        for secret in (str(other.id), "Zelda", "zelda.hidden", "confidential"):
            assert secret not in response.text, response.url


def test_unfriending_deletes_the_shares_in_both_directions(owner, friend, shared_place_id):
    friend_place_id = create_place(friend, shared_with=[owner])

    remove_friend(friend, owner)

    assert list(get_versions(owner)) == [shared_place_id]
    assert list(get_versions(friend)) == [friend_place_id]
