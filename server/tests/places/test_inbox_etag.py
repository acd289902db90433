import pytest

from tests.friendships.support import remove_friend
from tests.places.support import recommend_place
from tests.support import encode_image, get_json


def get_inbox(viewer, etag=None):
    return viewer.get("/recommendations", headers={"If-None-Match": etag} if etag else None)


@pytest.mark.parametrize("item_count", [0, 2])
def test_an_unchanged_inbox_answers_304_without_a_body(owner, friend, private_place_id, item_count):
    for _ in range(item_count):
        recommend_place(owner, private_place_id, friend)

    response = get_inbox(friend, get_inbox(friend).headers["ETag"])

    assert (response.status_code, response.content) == (304, b"")


def test_every_change_of_the_body_changes_the_etag(owner, friend, private_place_id):
    ids = [get_json(recommend_place(owner, private_place_id, friend))["id"] for _ in range(2)]
    changes = {
        "read marks": lambda: friend.patch("/recommendations", json={"ids": ids, "read": True}),
        "sender's name": lambda: owner.patch("/me", json={"displayName": "Aino K"}),
        "sender's username": lambda: owner.patch("/me", json={"username": "aino.k"}),
        "sender's avatar": lambda: owner.put("/me/avatar", files={"file": encode_image()}),
        "unshare": lambda: owner.delete(f"/places/{private_place_id}/shares"),
        "new item": lambda: recommend_place(owner, private_place_id, friend),
        "unfriend": lambda: remove_friend(owner, friend),
        "place deletion": lambda: owner.delete(f"/places/{private_place_id}"),
    }

    for name, apply_change in changes.items():
        etag = get_inbox(friend).headers["ETag"]
        apply_change()
        assert get_inbox(friend, etag).status_code == 200, name


def test_a_senders_private_fields_never_affect_the_etag(owner, friend, private_place_id):
    recommend_place(owner, private_place_id, friend)
    etag = get_inbox(friend).headers["ETag"]

    get_json(owner.patch("/me", json={"notificationSettings": {"likeIns": False}}))

    assert get_inbox(friend, etag).status_code == 304
