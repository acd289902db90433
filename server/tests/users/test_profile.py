import re
from concurrent.futures import ThreadPoolExecutor

import pytest

from tests.support import get_error


def update_profile(account, **fields):
    return account.patch("/me", json=fields)


@pytest.mark.parametrize(
    ("display_name", "username_pattern"),
    [
        ("Aino Mäkelä", "ainomakela"),
        ("Søren Süß", "sorensuss"),
        ("Bo", r"bo\d\d"),
        ("山田太郎", r"user\d\d"),
        ("a" * 40, "a{24}"),
    ],
)
def test_first_display_name_generates_the_username(create_user, display_name, username_pattern):
    me = update_profile(create_user(None), displayName=display_name).json()

    assert re.fullmatch(username_pattern, me["username"])


def test_users_with_the_same_name_get_different_usernames(create_user):
    accounts = [create_user(None) for _ in range(4)]

    with ThreadPoolExecutor(4) as executor:
        responses = executor.map(lambda user: update_profile(user, displayName="Aino"), accounts)
    usernames = {response.json()["username"] for response in responses}

    assert len(usernames) == 4
    assert all(username.startswith("aino") for username in usernames)


def test_renaming_keeps_the_username(create_user):
    aino = create_user()

    assert update_profile(aino, displayName="Aino M").json()["username"] == aino.username


def test_display_name_is_trimmed_and_counted_in_code_points(create_user):
    me = update_profile(create_user(), displayName=f" {'🍕' * 40} ").json()

    assert me["displayName"] == "🍕" * 40


def test_typed_username_is_normalized(create_user):
    assert update_profile(create_user(), username=" @Aino.M ").json()["username"] == "aino.m"


def test_taken_username_is_refused_and_nothing_is_saved(create_user):
    aino, marco = create_user("Aino"), create_user("Marco")

    response = update_profile(aino, username=marco.username.upper(), displayName="Changed")

    assert get_error(response) == (409, "username_taken")
    assert aino.get("/me").json()["displayName"] == "Aino"


@pytest.mark.parametrize(
    "fields",
    [
        {"displayName": "   "},
        {"displayName": "x" * 41},
        {"displayName": "a\x00b"},
        {"username": "ab"},
        {"username": "two words"},
        {"username": "aino@example.com"},
        {"phone": "Mo-Fr 9-17"},
        {"phone": "+358 1"},
    ],
    ids=str,
)
def test_invalid_field_is_refused_by_name(create_user, fields):
    response = update_profile(create_user(), **fields)

    assert get_error(response) == (422, "invalid_request")
    assert next(iter(fields)) in response.json()["detail"]


def test_phone_is_stored_in_e164(create_user):
    me = update_profile(create_user(), phone="+358 (0)40-123 4567").json()

    assert me["phone"] == "+358401234567"


@pytest.mark.parametrize(("fields", "expected"), [({}, "+358401234567"), ({"phone": None}, None)])
def test_only_an_explicit_null_removes_the_phone(create_user, fields, expected):
    aino = create_user(phone="+358401234567")

    assert update_profile(aino, **fields).json()["phone"] == expected


def test_notification_settings_change_one_at_a_time(create_user):
    aino = create_user()

    update_profile(aino, notificationSettings={"likeIns": False})

    assert aino.get("/me").json()["notificationSettings"] == {
        "recommendations": True,
        "friendRequests": True,
        "likeIns": False,
    }
