import json
from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlalchemy import select

from pinfolk.auth import router
from pinfolk.models.users import User
from tests.auth.support import get_me, sign_in, sign_up
from tests.support import PASSWORD, get_error


def test_sign_up_returns_a_working_session(client):
    response = sign_up(client)

    assert response.status_code == 201
    assert get_me(client, response.json()["token"]).json() == response.json()["user"]


def test_new_account_is_unconfirmed_and_has_no_display_name(client):
    user = sign_up(client).json()["user"]

    assert (user["displayName"], user["isEmailConfirmed"]) == (None, False)


def test_provisional_username_does_not_reveal_the_email(client):
    assert "aino" not in sign_up(client).json()["user"]["username"]


def test_password_is_stored_hashed(client, session):
    sign_up(client)

    assert session.scalar(select(User.password_hash)).startswith("$bcrypt-sha256$")


@pytest.mark.parametrize("typed_email", ["Aino@Example.COM", " aino@example.com "])
def test_sign_in_ignores_the_emails_case_and_surrounding_spaces(client, typed_email):
    user_id = sign_up(client).json()["user"]["id"]

    assert sign_in(client, typed_email).json()["user"]["id"] == user_id


def test_registered_address_is_refused_in_any_case(client):
    sign_up(client)

    assert get_error(sign_up(client, " Aino@Example.COM ")) == (409, "email_in_use")


def test_simultaneous_sign_ups_create_one_account(client):
    with ThreadPoolExecutor(4) as executor:
        status_codes = executor.map(lambda _: sign_up(client).status_code, range(4))

    assert sorted(status_codes) == [201, 409, 409, 409]


@pytest.mark.parametrize(("length", "status_code"), [(7, 422), (8, 201), (128, 201), (129, 422)])
def test_password_length_is_limited(client, length, status_code):
    assert sign_up(client, password="x" * length).status_code == status_code


def test_every_character_of_a_long_password_counts(client):
    sign_up(client, password="x" * 127 + "a")

    assert sign_in(client, password="x" * 127 + "b").status_code == 401


def test_composed_and_decomposed_accents_are_the_same_password(client):
    sign_up(client, password="p\u00e4iv\u00e4nkakkara")

    assert sign_in(client, password="pa\u0308iva\u0308nkakkara").status_code == 200


def test_wrong_password_and_unknown_address_answer_alike(client):
    sign_up(client)

    wrong_password = sign_in(client, password="wrong")
    unknown_address = sign_in(client, "nobody@example.com")

    assert get_error(wrong_password) == (401, "invalid_credentials")
    assert unknown_address.json() == wrong_password.json()


def test_account_without_a_password_refuses_password_sign_in(client, create_user):
    aino = create_user(password_hash=None)

    assert get_error(sign_in(client, aino.email, "")) == (401, "invalid_credentials")


def test_no_connection_is_held_while_the_password_is_verified(
    client, create_user, engine, monkeypatch
):
    aino = create_user()
    connection_counts = []

    def verify_password(*_):
        connection_counts.append(engine.pool.checkedout())
        return True

    monkeypatch.setattr(router, "verify_password", verify_password)
    sign_in(client, aino.email)

    assert connection_counts == [0]


def test_password_replaced_during_verification_does_not_sign_in(
    client, create_user, session, monkeypatch
):
    aino = create_user()

    def verify_password(*_):
        session.get(User, aino.id).password_hash = "replaced"
        session.commit()
        return True

    monkeypatch.setattr(router, "verify_password", verify_password)

    assert get_error(sign_in(client, aino.email)) == (401, "invalid_credentials")


@pytest.mark.parametrize("field", ["email", "password"])
@pytest.mark.parametrize("character", ["\x00", "\ud800"], ids=["nul", "surrogate"])
def test_unstorable_characters_are_refused(client, field, character):
    body = {"email": "aino@example.com", "password": PASSWORD}
    body[field] = character + body[field]

    response = client.post(
        "/auth/accounts", content=json.dumps(body), headers={"Content-Type": "application/json"}
    )

    assert get_error(response) == (422, "invalid_request")
