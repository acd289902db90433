import json

import pytest

from tests.auth.support import sign_in_with_token, sign_up
from tests.support import PASSWORD


def sign_up_with_password(client, invite_code):
    return sign_up(client, "new@example.com", inviteCode=invite_code).json()


def sign_up_with_identity(client, invite_code):
    return sign_in_with_token(client, "dev:new@example.com", inviteCode=invite_code).json()


def list_friend_ids(account):
    friendships = account.get("/friendships").json()
    return [item["user"]["id"] for item in friendships if item["status"] == "accepted"]


@pytest.mark.parametrize("register", [sign_up_with_password, sign_up_with_identity])
def test_signing_up_with_an_invite_creates_the_friendship(client, create_user, register):
    aino = create_user()

    result = register(client, aino.post("/invites").json()["url"])

    assert result["invite"]["status"] == "already_friends"
    assert list_friend_ids(aino) == [result["user"]["id"]]


def test_used_code_does_not_block_sign_up_and_names_its_author(client, create_user):
    aino = create_user()
    code = aino.post("/invites").json()["code"]
    create_user("Marco").post(f"/invites/{code}/redemption")

    invite = sign_up_with_password(client, code)["invite"]

    assert (invite["status"], invite["inviter"]["id"]) == ("used", str(aino.id))


@pytest.mark.parametrize(
    "code",
    ["", "NOSUCH00", "x" * 5000, "AB\x00CD\ud800"],
    ids=["empty", "unknown", "long", "unstorable"],
)
def test_bad_code_does_not_block_sign_up(client, code):
    body = json.dumps({"email": "new@example.com", "password": PASSWORD, "inviteCode": code})

    response = client.post(
        "/auth/accounts", content=body, headers={"Content-Type": "application/json"}
    )

    assert (response.status_code, response.json()["invite"]) == (201, None)


def test_signing_in_to_an_existing_account_does_not_redeem_the_code(client, create_user):
    aino = create_user()
    create_user("Marco", email="new@example.com")

    result = sign_up_with_identity(client, aino.post("/invites").json()["code"])

    assert result["isNewAccount"] is False
    assert list_friend_ids(aino) == []
