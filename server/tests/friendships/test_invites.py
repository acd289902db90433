from datetime import UTC, datetime, timedelta

import pytest
from sqlalchemy import update

from pinfolk.invites.codes import parse_invite_code
from pinfolk.models.friendships import Invite
from tests.friendships.support import create_friendship, request_friendship
from tests.support import get_error, get_json


@pytest.fixture
def inviter(create_user):
    return create_user("Aino")


@pytest.fixture
def invitee(create_user):
    return create_user("Bea")


@pytest.fixture
def code(inviter):
    return get_json(inviter.post("/invites"))["code"]


def redeem_code(user, code):
    return user.post(f"/invites/{code}/redemption")


def get_status(user, code):
    return get_json(user.get(f"/invites/{code}"))["status"]


def list_friendship_statuses(user):
    return [item["status"] for item in get_json(user.get("/friendships"))]


def test_an_invite_links_to_the_web_client(inviter):
    invite = get_json(inviter.post("/invites"))

    assert invite["url"] == f"https://pinfolk.example.com/invite/{invite['code']}"


def test_an_invite_lasts_14_days(inviter):
    invite = get_json(inviter.post("/invites"))

    lifetime = datetime.fromisoformat(invite["expiresAt"]) - datetime.now(UTC)
    assert timedelta(days=13, hours=23) < lifetime <= timedelta(days=14)


def test_a_preview_names_the_inviter(invitee, code):
    preview = get_json(invitee.get(f"/invites/{code}"))

    assert (preview["status"], preview["inviter"]["displayName"]) == ("valid", "Aino")


def test_a_preview_creates_no_friendship(invitee, code):
    get_json(invitee.get(f"/invites/{code}"))

    assert list_friendship_statuses(invitee) == []


def test_redeeming_makes_both_users_friends(inviter, invitee, code):
    redeem_code(invitee, f" {code[:4]} {code[4:]}".lower())

    assert list_friendship_statuses(inviter) == list_friendship_statuses(invitee) == ["accepted"]


def test_redeeming_replaces_a_pending_request(inviter, invitee, code):
    request_friendship(invitee, inviter)

    redeem_code(invitee, code)

    assert list_friendship_statuses(inviter) == ["accepted"]


def test_a_repeated_redemption_returns_the_friendship(invitee, code):
    friendship = get_json(redeem_code(invitee, code))

    assert get_json(redeem_code(invitee, code)) == friendship


def test_an_existing_friend_does_not_use_up_the_code(inviter, invitee, code, create_user):
    create_friendship(inviter, invitee)

    redeem_code(invitee, code)

    assert get_status(invitee, code) == "already_friends"
    assert get_status(create_user(), code) == "valid"


def test_a_code_works_once(invitee, code, create_user):
    redeem_code(create_user(), code)

    assert get_status(invitee, code) == "used"
    assert get_error(redeem_code(invitee, code)) == (409, "invite_used")


def test_a_code_stays_used_after_its_user_deletes_their_account(invitee, code, create_user):
    first_user = create_user()
    redeem_code(first_user, code)

    assert first_user.delete("/me").status_code == 204

    assert get_status(invitee, code) == "used"


def test_a_removed_friend_cannot_redeem_the_code_again(inviter, invitee, code):
    inviter.delete(f"/friendships/{get_json(redeem_code(invitee, code))['id']}")

    assert get_error(redeem_code(invitee, code)) == (409, "invite_used")


def test_an_expired_code_is_refused(invitee, code, session):
    session.execute(update(Invite).values(expires_at=datetime.now(UTC)))
    session.commit()

    assert get_status(invitee, code) == "expired"
    assert get_error(redeem_code(invitee, code)) == (409, "invite_expired")


def test_an_own_code_is_refused(inviter, code):
    assert get_status(inviter, code) == "own"
    assert get_error(redeem_code(inviter, code)) == (409, "invite_own")


@pytest.mark.parametrize("unknown_code", ["ABCD2345", "short", "%00"])
def test_an_unknown_code_is_not_found(invitee, unknown_code):
    assert get_error(invitee.get(f"/invites/{unknown_code}")) == (404, "invite_not_found")
    assert get_error(redeem_code(invitee, unknown_code)) == (404, "invite_not_found")


@pytest.mark.usefixtures("enforce_rate_limits")
def test_previews_and_redemptions_share_a_rate_limit(invitee, code):
    for _ in range(100):
        invitee.get("/invites/ABCD2345")

    assert get_error(redeem_code(invitee, code)) == (429, "rate_limited")


@pytest.mark.parametrize(
    "typed_text",
    [
        "abcd2345",
        " ABCD 2345\n",
        "abcd-2345",
        "https://pinfolk.example.com/invite/ABCD2345",
        "Join me! pinfolk://invite/abcd2345?source=chat",
    ],
)
def test_a_code_is_read_as_people_type_it(typed_text):
    assert parse_invite_code(typed_text) == "ABCD2345"
