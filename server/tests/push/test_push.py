import pytest

from pinfolk.push.sender import PushToken
from pinfolk.push.service import list_push_tokens, notify_user
from tests.auth.support import sign_in

TOPIC_SETTINGS = {
    "recommendations": "recommendations",
    "friend_requests": "friendRequests",
    "like_ins": "likeIns",
}


def register_token(account, token="device-1", **options):
    account.put("/me/push-token", json={"token": token, "platform": "ios"}, **options)


def test_token_is_registered_with_the_sender(create_user, push_sender):
    register_token(create_user())

    assert push_sender.registered_tokens == ["device-1"]


def test_token_ends_with_its_session(client, create_user, engine):
    aino = create_user()
    other_token = sign_in(client, aino.email).json()["token"]
    register_token(aino, "device-1")
    register_token(aino, "device-2", headers={"Authorization": f"Bearer {other_token}"})

    aino.delete("/auth/session")

    assert list_push_tokens(engine, aino.id) == [PushToken("device-2", "ios")]


def test_token_moves_to_the_account_that_registered_it_last(create_user, engine):
    aino, marco = create_user("Aino"), create_user("Marco")

    register_token(aino)
    register_token(marco)

    assert list_push_tokens(engine, aino.id) == []
    assert list_push_tokens(engine, marco.id) == [PushToken("device-1", "ios")]


@pytest.mark.parametrize("disabled_topic", TOPIC_SETTINGS)
def test_disabled_topic_sends_no_push(client, create_user, services, push_sender, disabled_topic):
    aino = create_user()
    aino.patch("/me", json={"notificationSettings": {TOPIC_SETTINGS[disabled_topic]: False}})

    def notify_every_topic(session):
        for topic in TOPIC_SETTINGS:
            notify_user(session, services, aino.id, topic, title=topic, body="", data={})

    client.portal.call(services.database.run_in_transaction, notify_every_topic)

    assert {push.title for push in push_sender.sent} == set(TOPIC_SETTINGS) - {disabled_topic}
