from contextlib import ExitStack
from datetime import UTC, datetime, timedelta
from unittest.mock import Mock
from uuid import uuid4

import pytest
from sqlalchemy import text
from starlette.websockets import WebSocketDisconnect

from pinfolk.auth.sessions import start_session
from pinfolk.events import router
from pinfolk.events.listener import APPLICATION_NAME
from pinfolk.events.publisher import publish_event
from tests.places.support import (
    create_friendship,
    create_place,
    edit_place,
    like_place,
    recommend_place,
    remove_friend,
    request_friendship,
)
from tests.support import get_json


@pytest.fixture
def connect_socket(client):
    with ExitStack() as stack:

        def open_socket(token):
            socket = stack.enter_context(client.websocket_connect("/events"))
            socket.send_json({"token": token})
            assert socket.receive_json() == {"type": "ready"}
            return socket

        yield open_socket


@pytest.fixture
def publish_update(client, services):
    def publish_place_update(user_ids, record_id):
        run_in_transaction = services.database.run_in_transaction
        client.portal.call(run_in_transaction, publish_event, "place.updated", record_id, user_ids)

    return publish_place_update


@pytest.fixture
def receive_events(publish_update):
    """Return the events sent so far. Events arrive in order, so a sentinel marks their end."""

    sentinel_ids = []

    def receive_until_sentinel(socket, user):
        sentinel_ids.append(str(uuid4()))
        publish_update([user.id], sentinel_ids[-1])
        events = []
        while (event := socket.receive_json())["id"] != sentinel_ids[-1]:
            if event["id"] not in sentinel_ids:
                events.append((event["type"], event["id"]))
        return events

    return receive_until_sentinel


@pytest.fixture
def owner(create_user):
    return create_user("Aino")


@pytest.fixture
def friend(create_user, owner):
    friend = create_user("Bea")
    create_friendship(owner, friend)
    return friend


@pytest.fixture
def place_id(owner, friend):
    return create_place(owner, shared_with=[friend])


@pytest.fixture
def subscribe_user(connect_socket, receive_events):
    """Open a user's socket, and return a function that lists the events from now on."""

    def open_subscription(user):
        socket = connect_socket(user.token)
        receive_events(socket, user)
        return lambda: receive_events(socket, user)

    return open_subscription


def receive_close_code(socket):
    with pytest.raises(WebSocketDisconnect) as disconnect:
        socket.receive_json()
    return disconnect.value.code


def test_a_recommendation_follows_its_place(owner, friend, subscribe_user):
    place_id = create_place(owner)
    list_events = subscribe_user(friend)

    recommendation_id = get_json(recommend_place(owner, place_id, friend))["id"]

    assert list_events() == [
        ("place.updated", place_id),
        ("recommendation.created", recommendation_id),
    ]


def test_read_marks_send_one_event_to_the_recipient_only(owner, friend, place_id, subscribe_user):
    ids = [get_json(recommend_place(owner, place_id, friend))["id"] for _ in range(2)]
    list_owner_events, list_friend_events = subscribe_user(owner), subscribe_user(friend)

    friend.patch("/recommendations", json={"ids": ids, "read": True})

    assert list_friend_events() == [("inbox.changed", str(friend.id))]
    assert list_owner_events() == []


def test_an_edit_reaches_every_reader(owner, friend, place_id, subscribe_user):
    subscriptions = [subscribe_user(owner), subscribe_user(friend), subscribe_user(friend)]

    edit_place(owner, place_id, name="Nova")

    for list_events in subscriptions:
        assert list_events() == [("place.updated", place_id)]


def test_a_like_in_reaches_the_owner(owner, friend, place_id, subscribe_user):
    list_events = subscribe_user(owner)

    like_place(friend, place_id)

    assert list_events() == [("like.changed", place_id)]


def test_a_private_place_sends_friends_nothing(owner, friend, subscribe_user):
    list_events = subscribe_user(friend)

    place_id = create_place(owner)
    edit_place(owner, place_id, name="Nova")
    owner.delete(f"/places/{place_id}")

    assert list_events() == []


@pytest.mark.parametrize("suffix", ["", "/shares"], ids=["delete", "unshare"])
def test_losing_access_sends_place_removed(owner, friend, place_id, subscribe_user, suffix):
    list_events = subscribe_user(friend)

    owner.delete(f"/places/{place_id}{suffix}")

    assert list_events() == [("place.removed", place_id)]


def test_a_rolled_back_write_sends_nothing(owner, friend, place_id, subscribe_user):
    used_id = get_json(recommend_place(owner, place_id, friend))["id"]
    list_events = subscribe_user(owner)

    response = recommend_place(friend, create_place(friend), owner, id=used_id)

    assert (response.status_code, list_events()) == (409, [])


def test_a_friend_request_reaches_its_addressee(owner, create_user, subscribe_user):
    list_events = subscribe_user(owner)

    friendship_id = get_json(request_friendship(create_user(), owner))["id"]

    assert list_events() == [("friendship.changed", friendship_id)]


@pytest.mark.parametrize("change", ["unfriend", "profile", "bulk share", "account deletion"])
def test_a_change_that_needs_a_pull_sends_one_event(
    owner, friend, place_id, subscribe_user, change
):
    body = {"placeIds": [place_id, create_place(owner), create_place(owner)]}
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


@pytest.mark.parametrize("message", ['{"token": "invalid"}', "{}", "not json"])
def test_a_bad_first_message_closes_with_4401(client, message):
    with client.websocket_connect("/events") as socket:
        socket.send_text(message)

        assert receive_close_code(socket) == 4401


def test_a_revoked_token_closes_with_4401(client, owner):
    owner.delete("/auth/session")

    with client.websocket_connect("/events") as socket:
        socket.send_json({"token": owner.token})

        assert receive_close_code(socket) == 4401


def test_a_socket_that_sends_no_token_is_closed(client, monkeypatch):
    monkeypatch.setattr(router, "HANDSHAKE_TIMEOUT_SECONDS", 0)

    with client.websocket_connect("/events") as socket:
        assert receive_close_code(socket) == 1013


def test_an_expired_token_receives_no_more_events(owner, connect_socket, monkeypatch):
    socket = connect_socket(owner.token)
    far_future = datetime.now(UTC) + timedelta(days=3650)
    monkeypatch.setattr(router, "datetime", Mock(now=lambda _: far_future))

    create_place(owner)

    assert receive_close_code(socket) == 4401


def test_signing_out_closes_only_that_sessions_socket(
    owner, connect_socket, receive_events, session, settings
):
    other_token = start_session(session, settings, owner.id)
    session.commit()
    socket, other_socket = connect_socket(owner.token), connect_socket(other_token)

    owner.delete("/auth/session")

    assert socket.receive_json()["type"] == "session.ended"
    assert receive_close_code(socket) == 4401
    assert receive_events(other_socket, owner) == []


def test_a_socket_holds_no_database_connection(owner, connect_socket, engine):
    connect_socket(owner.token)

    assert engine.pool.checkedout() == 0


def test_sockets_close_when_the_listener_drops_and_work_again_after(
    owner, connect_socket, subscribe_user, session
):
    socket = connect_socket(owner.token)

    session.execute(
        text(
            "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
            " WHERE datname = current_database() AND application_name = :name"
        ),
        {"name": APPLICATION_NAME},
    )

    assert receive_close_code(socket) == 1013
    list_events = subscribe_user(owner)
    place_id = create_place(owner)
    assert list_events() == [("place.updated", place_id)]
