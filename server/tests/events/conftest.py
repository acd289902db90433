from contextlib import ExitStack
from uuid import uuid4

import pytest

from pinfolk.events.publisher import publish_event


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
def subscribe_user(connect_socket, receive_events):
    """Open a user's socket, and return a function that lists the events from now on."""

    def open_subscription(user):
        socket = connect_socket(user.token)
        receive_events(socket, user)
        return lambda: receive_events(socket, user)

    return open_subscription
