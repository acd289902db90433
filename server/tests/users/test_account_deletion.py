import pytest
from sqlalchemy import inspect, text
from starlette.websockets import WebSocketDisconnect

from tests.auth.support import sign_in_with_token, sign_up
from tests.places.support import (
    create_category,
    create_place,
    like_place,
    recommend_place,
    upload_photo,
)
from tests.support import encode_image, list_stored_files


def redeem_invite(inviter, invitee):
    code = inviter.post("/invites").json()["code"]
    invitee.post(f"/invites/{code}/redemption").raise_for_status()


def create_liked_place(owner, friend, **fields):
    place_id = create_place(owner, **fields)
    recommend_place(owner, place_id, friend).raise_for_status()
    like_place(friend, place_id, note="Good")
    return place_id


def list_tables_mentioning(session, values):
    return {
        table
        for table in inspect(session.connection()).get_table_names()
        if session.scalar(
            text(f"SELECT EXISTS (SELECT FROM {table} AS row WHERE row::text ~ :pattern)"),
            {"pattern": "|".join(values)},
        )
    }


def list_tables_referencing_users(session):
    foreign_keys = inspect(session.connection()).get_multi_foreign_keys()
    return {
        table
        for (_, table), keys in foreign_keys.items()
        if any(key["referred_table"] == "users" for key in keys)
    }


@pytest.fixture
def aino(create_user):
    return create_user("Aino", email="aino@example.com")


@pytest.fixture
def marco(create_user, aino):
    account = create_user("Marco")
    redeem_invite(aino, account)
    return account


@pytest.fixture
def record_ids(client, create_user, aino, marco):
    """Use every feature as Aino, and return the ids of her records."""
    category = create_category(aino).json()
    place_id = create_liked_place(aino, marco, categoryId=category["id"])
    create_liked_place(marco, aino)
    redeem_invite(create_user("Lena"), aino)
    image = encode_image()
    for response in [
        upload_photo(aino, place_id, headers={"Idempotency-Key": "key"}),
        aino.put("/me/avatar", files={"file": image}),
        aino.put("/me/push-token", json={"token": "device", "platform": "ios"}),
        aino.post("/feedback", data={"text": "Hello"}, files={"screenshot": image}),
        client.post("/auth/password-reset/code", json={"email": aino.email}),
        sign_in_with_token(client, f"dev:{aino.email}"),
    ]:
        response.raise_for_status()
    return [str(aino.id), aino.email, place_id, category["id"]]


def test_deletion_leaves_nothing_in_any_table(aino, record_ids, session):
    assert list_tables_mentioning(session, record_ids) >= list_tables_referencing_users(session)

    aino.delete("/me").raise_for_status()

    assert list_tables_mentioning(session, record_ids) == set()


@pytest.mark.usefixtures("record_ids")
def test_deletion_leaves_no_file(aino, settings):
    assert len(list_stored_files(settings)) == 6

    aino.delete("/me")

    assert list_stored_files(settings) == []


def test_deletion_corrects_the_count_and_version_of_liked_places(aino, marco):
    place_url = f"/places/{create_liked_place(marco, aino)}"
    before = marco.get(place_url).json()

    aino.delete("/me")

    after = marco.get(place_url).json()
    assert (before["likeInCount"], after["likeInCount"]) == (2, 1)
    assert after["version"] != before["version"]


def test_deletion_closes_the_sockets(client, aino):
    with client.websocket_connect("/events") as socket:
        socket.send_json({"token": aino.token})
        socket.receive_json()

        aino.delete("/me")

        assert socket.receive_json()["type"] == "session.ended"
        with pytest.raises(WebSocketDisconnect):
            socket.receive_json()


def test_deletion_ends_the_session(aino):
    aino.delete("/me")

    assert aino.get("/me").status_code == 401


def test_deletion_frees_the_address(client, aino):
    aino.delete("/me")

    assert sign_up(client, aino.email).status_code == 201
