"""Which events each write sends, and to whom."""

from uuid import uuid4

import pytest

from tests.friendships.support import remove_friend, request_friendship
from tests.places.support import create_place, edit_place, like_place, recommend_place
from tests.support import get_json


def test_a_recommendation_follows_its_place(owner, friend, subscribe_user):
    place_id = create_place(owner)
    list_events = subscribe_user(friend)

    recommendation_id = get_json(recommend_place(owner, place_id, friend))["id"]

    assert list_events() == [
        ("place.updated", place_id),
        ("recommendation.created", recommendation_id),
    ]


def test_read_marks_send_one_event_to_the_recipient_only(
    owner, friend, shared_place_id, subscribe_user
):
    ids = [get_json(recommend_place(owner, shared_place_id, friend))["id"] for _ in range(2)]
    list_owner_events, list_friend_events = subscribe_user(owner), subscribe_user(friend)

    friend.patch("/recommendations", json={"ids": ids, "read": True})

    assert list_friend_events() == [("inbox.changed", str(friend.id))]
    assert list_owner_events() == []


def test_an_edit_reaches_every_reader(owner, friend, shared_place_id, subscribe_user):
    subscriptions = [subscribe_user(owner), subscribe_user(friend), subscribe_user(friend)]

    edit_place(owner, shared_place_id, name="Nova")

    for list_events in subscriptions:
        assert list_events() == [("place.updated", shared_place_id)]


def test_a_like_in_reaches_the_owner(owner, friend, shared_place_id, subscribe_user):
    list_events = subscribe_user(owner)

    like_place(friend, shared_place_id)

    assert list_events() == [("like.changed", shared_place_id)]


def test_a_private_place_sends_friends_nothing(owner, friend, subscribe_user):
    list_events = subscribe_user(friend)

    place_id = create_place(owner)
    edit_place(owner, place_id, name="Nova")
    owner.delete(f"/places/{place_id}")

    assert list_events() == []


@pytest.mark.parametrize("suffix", ["", "/shares"], ids=["delete", "unshare"])
def test_losing_access_sends_place_removed(owner, friend, shared_place_id, subscribe_user, suffix):
    list_events = subscribe_user(friend)

    owner.delete(f"/places/{shared_place_id}{suffix}")

    assert list_events() == [("place.removed", shared_place_id)]


def test_a_rolled_back_write_sends_nothing(owner, friend, shared_place_id, subscribe_user):
    used_id = get_json(recommend_place(owner, shared_place_id, friend))["id"]
    list_events = subscribe_user(owner)

    response = recommend_place(friend, create_place(friend), owner, id=used_id)

    assert (response.status_code, list_events()) == (409, [])


def test_a_friend_request_reaches_its_addressee(owner, create_user, subscribe_user):
    list_events = subscribe_user(owner)

    friendship_id = get_json(request_friendship(create_user(), owner))["id"]

    assert list_events() == [("friendship.changed", friendship_id)]


@pytest.mark.parametrize("change", ["unfriend", "profile", "bulk share", "account deletion"])
def test_a_change_that_needs_a_pull_sends_one_event(
    owner, friend, shared_place_id, subscribe_user, change
):
    body = {"placeIds": [shared_place_id, create_place(owner), create_place(owner)]}
    changes = {
        "unfriend": lambda: remove_friend(owner, friend),
        "profile": lambda: owner.patch("/me", json={"displayName": "Aino K"}),
        "bulk share": lambda: owner.post(f"/friends/{friend.id}/shares", json=body),
        "account deletion": lambda: owner.delete("/me"),
    }
    list_events = subscribe_user(friend)

    changes[change]()

    assert [event_type for event_type, _ in list_events()] == ["friendship.changed"]


def test_an_event_with_more_recipients_than_one_payload_holds(
    owner, subscribe_user, publish_update
):
    list_events = subscribe_user(owner)
    record_id = uuid4()

    publish_update([*(uuid4() for _ in range(1000)), owner.id], record_id)

    assert list_events() == [("place.updated", str(record_id))]
