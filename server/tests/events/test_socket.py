"""The socket's authentication and closing."""

from datetime import UTC, datetime, timedelta
from unittest.mock import Mock

import pytest
from sqlalchemy import text
from starlette.websockets import WebSocketDisconnect

from pinfolk.auth.sessions import start_session
from pinfolk.events import listener, router
from pinfolk.events.listener import APPLICATION_NAME
from tests.places.support import create_place


def receive_close_code(socket):
    with pytest.raises(WebSocketDisconnect) as disconnect:
        socket.receive_json()
    return disconnect.value.code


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


def terminate_listener(session):
    session.execute(
        text(
            "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
            " WHERE datname = current_database() AND application_name = :name"
        ),
        {"name": APPLICATION_NAME},
    )


def test_a_dropped_listener_closes_the_sockets_with_1013(owner, connect_socket, session):
    socket = connect_socket(owner.token)

    terminate_listener(session)

    assert receive_close_code(socket) == 1013


def test_events_resume_after_the_listener_reconnects(
    owner, connect_socket, subscribe_user, session, monkeypatch
):
    monkeypatch.setattr(listener, "RECONNECT_DELAY_SECONDS", 0)
    socket = connect_socket(owner.token)
    terminate_listener(session)
    receive_close_code(socket)
    list_events = subscribe_user(owner)

    place_id = create_place(owner)

    assert list_events() == [("place.updated", place_id)]
