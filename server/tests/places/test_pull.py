from uuid import uuid4

import pytest

from pinfolk.places.schemas import PlaceResponse
from tests.friendships.support import create_friendship, remove_friend
from tests.places.support import (
    create_photo,
    create_place,
    edit_place,
    get_place,
    get_versions,
    like_place,
    share_place,
)
from tests.support import get_error, get_json


def get_etag(viewer):
    return viewer.get("/places/versions").headers["ETag"]


def test_a_new_account_has_no_versions(owner):
    assert get_versions(owner) == {}


def test_versions_match_the_places(friend, shared_place_id):
    places = get_json(friend.post("/places/batch-get", json={"ids": [shared_place_id]}))

    assert get_versions(friend) == {place["id"]: place["version"] for place in places}


@pytest.mark.usefixtures("shared_place_id")
def test_an_unchanged_list_answers_304_without_a_body(friend):
    response = friend.get("/places/versions", headers={"If-None-Match": get_etag(friend)})

    assert (response.status_code, response.content) == (304, b"")


def test_a_changed_list_answers_in_full(owner, friend, shared_place_id):
    etag = get_etag(friend)
    owner.delete(f"/places/{shared_place_id}")

    assert get_json(friend.get("/places/versions", headers={"If-None-Match": etag})) == []


def test_a_friends_private_place_never_affects_the_etag(owner, friend):
    etag = get_etag(friend)

    create_place(owner)

    assert get_etag(friend) == etag


def test_every_kind_of_change_gives_a_new_version(owner, friend, create_friend, shared_place_id):
    other = create_friend("Cai")
    url = f"/places/{shared_place_id}"
    photo_id = create_photo(owner, shared_place_id)
    changes = {
        "edit": lambda: edit_place(owner, shared_place_id, name="Nova"),
        "photo": lambda: create_photo(owner, shared_place_id),
        "photo removal": lambda: owner.delete(f"/photos/{photo_id}"),
        "share": lambda: share_place(owner, shared_place_id, other),
        "like-in": lambda: like_place(other, shared_place_id),
        "note": lambda: like_place(other, shared_place_id, note="Good"),
        "unshare": lambda: owner.delete(f"{url}/shares/{other.id}"),
        "bulk share": lambda: owner.post(
            f"/friends/{other.id}/shares", json={"placeIds": [shared_place_id]}
        ),
        "viewer's new friend": lambda: create_friendship(friend, other),
        "owner's unfriend": lambda: remove_friend(owner, other),
        "account deletion": lambda: other.delete("/me"),
        "like-in removal": lambda: owner.delete(f"{url}/like-in"),
    }

    for name, apply_change in changes.items():
        version, etag = get_versions(friend)[shared_place_id], get_etag(friend)
        apply_change()
        assert get_versions(friend)[shared_place_id] != version, name
        assert get_etag(friend) != etag, name


def test_a_place_created_again_under_its_id_has_a_new_version(owner, private_place_id):
    version = get_place(owner, private_place_id)["version"]
    owner.delete(f"/places/{private_place_id}")

    create_place(owner, id=private_place_id)

    assert get_place(owner, private_place_id)["version"] != version


def test_batch_get_returns_exactly_the_response_model(owner, friend, shared_place_id):
    create_photo(owner, shared_place_id)
    like_place(friend, shared_place_id, note="Good")

    places = get_json(owner.post("/places/batch-get", json={"ids": [shared_place_id]}))

    assert places == [PlaceResponse.model_validate(places[0]).model_dump(mode="json")]


def test_batch_get_omits_missing_and_repeated_ids(owner, private_place_id):
    ids = [private_place_id, str(uuid4()), private_place_id]

    places = get_json(owner.post("/places/batch-get", json={"ids": ids}))

    assert [place["id"] for place in places] == [private_place_id]


def test_batch_get_takes_at_most_500_ids(owner):
    response = owner.post("/places/batch-get", json={"ids": [str(uuid4())] * 501})

    assert get_error(response) == (422, "invalid_request")
    assert "500" in response.json()["detail"]


def test_revisions_are_not_a_counter_of_all_writes(owner, friend, shared_place_id):
    revisions = []
    for _ in range(3):
        create_place(owner)
        edit_place(owner, shared_place_id, name="Nova")
        revisions.append(int(get_versions(friend)[shared_place_id].partition("-")[0]))

    first, second, third = revisions
    assert second - first != third - second
