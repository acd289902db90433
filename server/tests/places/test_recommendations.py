from uuid import uuid4

import pytest

from tests.friendships.support import remove_friend
from tests.places.support import create_place, get_versions, recommend_place
from tests.support import get_error, get_json


def list_inbox(viewer):
    return get_json(viewer.get("/recommendations"))


@pytest.fixture
def recommendation_id(owner, friend, private_place_id):
    return get_json(recommend_place(owner, private_place_id, friend, message="Go hungry"))["id"]


@pytest.mark.usefixtures("recommendation_id")
def test_a_recommendation_shares_the_place(friend, private_place_id):
    assert list(get_versions(friend)) == [private_place_id]


@pytest.mark.usefixtures("recommendation_id")
def test_the_inbox_shows_the_place_sender_and_message(friend, private_place_id):
    (item,) = list_inbox(friend)

    assert (item["placeId"], item["sender"]["displayName"], item["message"], item["read"]) == (
        private_place_id,
        "Aino",
        "Go hungry",
        False,
    )


def test_the_inbox_lists_incoming_items_newest_first(owner, friend, recommendation_id):
    newer_id = get_json(recommend_place(owner, create_place(owner), friend))["id"]
    get_json(recommend_place(friend, create_place(friend), owner))

    assert [item["id"] for item in list_inbox(friend)] == [newer_id, recommendation_id]


def test_the_recipient_gets_exactly_one_push(
    friend, private_place_id, recommendation_id, push_sender
):
    (push,) = push_sender.sent

    assert (push.user_id, push.title, push.body) == (
        friend.id,
        "Aino recommends Trattoria Nova",
        "Go hungry",
    )
    assert push.data == {
        "type": "recommendation",
        "placeId": private_place_id,
        "recommendationId": recommendation_id,
    }


def test_a_failed_push_keeps_the_recommendation(
    owner, friend, private_place_id, push_sender, monkeypatch
):
    def fail_to_send(*_):
        raise ConnectionError("The push vendor is unreachable")

    monkeypatch.setattr(push_sender, "send", fail_to_send)

    response = recommend_place(owner, private_place_id, friend)

    assert [item["id"] for item in list_inbox(friend)] == [get_json(response)["id"]]


def test_recommendation_pushes_can_be_turned_off(
    owner, create_friend, private_place_id, push_sender
):
    friend = create_friend(notify_recommendations=False)

    recommend_place(owner, private_place_id, friend)

    assert (len(list_inbox(friend)), push_sender.sent) == (1, [])


def test_a_non_friend_receives_nothing(owner, stranger, private_place_id, push_sender):
    response = recommend_place(owner, private_place_id, stranger)

    assert get_error(response) == (409, "not_friends")
    assert (list_inbox(stranger), push_sender.sent) == ([], [])


def test_a_repeated_id_neither_shares_nor_pushes_again(
    owner, friend, private_place_id, recommendation_id, push_sender
):
    owner.delete(f"/places/{private_place_id}/shares")

    response = recommend_place(owner, private_place_id, friend, id=recommendation_id)

    assert get_json(response)["message"] == "Go hungry"
    assert (get_versions(friend), len(push_sender.sent)) == ({}, 1)


def test_another_users_id_is_refused_and_shares_nothing(owner, friend, recommendation_id):
    place_id = create_place(friend)

    response = recommend_place(friend, place_id, owner, id=recommendation_id)

    assert get_error(response) == (409, "id_conflict")
    assert place_id not in get_versions(owner)


def test_the_sender_cannot_see_whether_it_was_read(
    owner, friend, private_place_id, recommendation_id
):
    friend.patch(f"/recommendations/{recommendation_id}", json={"read": True})

    response = recommend_place(owner, private_place_id, friend, id=recommendation_id)

    assert get_json(response)["read"] is False


@pytest.mark.usefixtures("recommendation_id")
def test_after_an_unfriend_it_keeps_its_sender_and_message_only(owner, friend):
    remove_friend(owner, friend)

    (item,) = list_inbox(friend)
    assert (item["placeId"], item["fromId"], item["message"]) == (None, str(owner.id), "Go hungry")


def test_one_item_can_be_marked_read(friend, recommendation_id):
    friend.patch(f"/recommendations/{recommendation_id}", json={"read": True})

    assert get_json(friend.get(f"/recommendations/{recommendation_id}"))["read"] is True


def test_marking_many_skips_unknown_ids(friend, recommendation_id):
    body = {"ids": [recommendation_id, str(uuid4())], "read": True}

    assert friend.patch("/recommendations", json=body).status_code == 204
    assert [item["read"] for item in list_inbox(friend)] == [True]


def test_only_the_recipient_can_read_it(owner, stranger, recommendation_id):
    for user in (owner, stranger):
        response = user.get(f"/recommendations/{recommendation_id}")
        assert get_error(response) == (404, "recommendation_not_found")


def test_only_the_recipient_can_mark_it(owner, friend, stranger, recommendation_id):
    url = f"/recommendations/{recommendation_id}"

    for user in (owner, stranger):
        user.patch("/recommendations", json={"ids": [recommendation_id], "read": True})
        assert get_error(user.patch(url, json={"read": True})) == (404, "recommendation_not_found")
    assert list_inbox(friend)[0]["read"] is False
