from dataclasses import replace
from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pytest
from sqlalchemy import update

from pinfolk.friendships import service
from pinfolk.models.friendships import Friendship
from tests.friendships.support import create_friendship, request_friendship
from tests.support import get_error, get_json


@pytest.fixture
def requester(create_user):
    return create_user("Aino", phone="+358401234567")


@pytest.fixture
def addressee(create_user):
    return create_user("Bea")


@pytest.fixture
def request_url(requester, addressee):
    return f"/friendships/{get_json(request_friendship(requester, addressee))['id']}"


def list_statuses(*users):
    return [[item["status"] for item in get_json(user.get("/friendships"))] for user in users]


@pytest.mark.usefixtures("request_url")
def test_a_request_is_pending_for_both(requester, addressee):
    assert list_statuses(requester, addressee) == [["pending"], ["pending"]]


def test_the_addressee_accepts(requester, addressee, request_url):
    addressee.patch(request_url, json={"status": "accepted"})

    assert list_statuses(requester, addressee) == [["accepted"], ["accepted"]]


def test_accepting_twice_succeeds(addressee, request_url):
    first = get_json(addressee.patch(request_url, json={"status": "accepted"}))

    assert get_json(addressee.patch(request_url, json={"status": "accepted"})) == first


def test_the_requester_cannot_accept(requester, request_url):
    response = requester.patch(request_url, json={"status": "accepted"})

    assert get_error(response) == (409, "friend_request_not_pending")


def test_an_accepted_friendship_cannot_be_declined(addressee, request_url):
    addressee.patch(request_url, json={"status": "accepted"})

    response = addressee.patch(request_url, json={"status": "declined"})

    assert get_error(response) == (409, "friend_request_not_pending")


def test_a_third_user_cannot_answer_a_request(stranger, request_url):
    response = stranger.patch(request_url, json={"status": "accepted"})

    assert get_error(response) == (404, "friendship_not_found")


def test_a_third_user_cannot_delete_a_request(stranger, request_url):
    assert get_error(stranger.delete(request_url)) == (404, "friendship_not_found")


def test_the_requester_cancels(requester, addressee, request_url):
    requester.delete(request_url, params={"status": "pending"})

    assert list_statuses(requester, addressee) == [[], []]


def test_cancelling_an_accepted_request_keeps_the_friendship(requester, addressee, request_url):
    addressee.patch(request_url, json={"status": "accepted"})

    response = requester.delete(request_url, params={"status": "pending"})

    assert get_error(response) == (409, "friend_request_not_pending")
    assert list_statuses(requester, addressee) == [["accepted"], ["accepted"]]


@pytest.mark.usefixtures("request_url")
def test_a_request_to_someone_who_already_asked_accepts_both(requester, addressee):
    request_friendship(addressee, requester)

    assert list_statuses(requester, addressee) == [["accepted"], ["accepted"]]


@pytest.mark.usefixtures("request_url")
def test_a_duplicate_request_is_refused(requester, addressee):
    assert get_error(request_friendship(requester, addressee)) == (409, "friend_request_pending")


def test_a_request_to_a_friend_is_refused(requester, addressee):
    create_friendship(requester, addressee)

    assert get_error(request_friendship(addressee, requester)) == (409, "already_friends")


def test_a_self_request_is_refused(requester):
    assert get_error(request_friendship(requester, requester)) == (422, "self_friend_request")


def test_a_request_to_an_unknown_user_is_refused(requester):
    response = request_friendship(requester, replace(requester, id=uuid4()))

    assert get_error(response) == (404, "user_not_found")


class TestDeclinedRequest:
    @pytest.fixture(autouse=True)
    def decline_request(self, addressee, request_url):
        get_json(addressee.patch(request_url, json={"status": "declined"}))

    def test_it_disappears_for_both(self, requester, addressee):
        assert list_statuses(requester, addressee) == [[], []]

    def test_its_sender_must_wait(self, requester, addressee):
        response = request_friendship(requester, addressee)

        assert get_error(response) == (409, "friend_request_cooldown")

    def test_its_sender_cannot_delete_it_to_avoid_the_cooldown(self, requester, request_url):
        assert get_error(requester.delete(request_url)) == (404, "friendship_not_found")

    def test_its_sender_may_ask_again_after_7_days(self, requester, addressee, session):
        declined_at = datetime.now(UTC) - timedelta(days=7)
        session.execute(update(Friendship).values(declined_at=declined_at))
        session.commit()

        assert get_json(request_friendship(requester, addressee))["status"] == "pending"

    def test_the_other_user_may_ask_at_once(self, requester, addressee):
        friendship = get_json(request_friendship(addressee, requester))

        assert (friendship["status"], friendship["requesterId"]) == ("pending", str(addressee.id))


def test_the_phone_number_goes_to_accepted_friends_only(addressee, request_url):
    assert get_json(addressee.get("/friendships"))[0]["user"]["phone"] is None

    addressee.patch(request_url, json={"status": "accepted"})

    assert get_json(addressee.get("/friendships"))[0]["user"]["phone"] == "+358401234567"


def test_a_friend_never_gets_the_email_address(requester, addressee):
    create_friendship(requester, addressee)

    assert requester.email not in addressee.get("/friendships").text


class TestRequesterAtTheFriendLimit:
    @pytest.fixture(autouse=True)
    def reach_friend_limit(self, requester, request_url, create_user, monkeypatch):
        monkeypatch.setattr(service, "MAX_FRIENDS", 1)
        create_friendship(requester, create_user())

    def test_their_request_cannot_be_accepted(self, addressee, request_url):
        response = addressee.patch(request_url, json={"status": "accepted"})

        assert get_error(response) == (409, "friend_limit_reached")

    def test_they_cannot_send_a_request(self, requester, stranger):
        assert get_error(request_friendship(requester, stranger)) == (409, "friend_limit_reached")


def test_a_request_and_its_acceptance_each_send_one_push(
    requester, addressee, request_url, push_sender
):
    addressee.patch(request_url, json={"status": "accepted"})

    assert [(push.user_id, push.title) for push in push_sender.sent] == [
        (addressee.id, "New friend request"),
        (requester.id, "Bea is now your friend"),
    ]


def test_friend_request_pushes_can_be_turned_off(requester, create_user, push_sender):
    request_friendship(requester, create_user(notify_friend_requests=False))

    assert push_sender.sent == []
