from datetime import UTC, datetime

import pytest
from sqlalchemy import update

from pinfolk.auth.codes import MAX_CODE_ATTEMPTS
from pinfolk.models.users import EmailCode
from tests.auth.support import get_last_code, get_wrong_code, sign_in, sign_up
from tests.support import get_error

INVALID_CODE = (422, "invalid_code")


@pytest.fixture
def aino(create_user):
    account = create_user(is_email_confirmed=False)
    account.post("/me/email/code")
    return account


def submit_code(account, code):
    return account.post("/me/email/confirmation", json={"code": code})


def test_sign_up_mails_a_code_that_confirms_the_address(client, mail_sender):
    token = sign_up(client).json()["token"]

    response = client.post(
        "/me/email/confirmation",
        json={"code": get_last_code(mail_sender)},
        headers={"Authorization": f"Bearer {token}"},
    )

    assert [mail.to for mail in mail_sender.sent] == ["aino@example.com"]
    assert response.json()["isEmailConfirmed"] is True


def test_code_may_be_typed_with_spaces(aino, mail_sender):
    code = get_last_code(mail_sender)

    assert submit_code(aino, f" {code[:3]} {code[3:]} ").status_code == 200


@pytest.mark.parametrize(
    ("wrong_attempt_count", "status_code"), [(MAX_CODE_ATTEMPTS - 1, 200), (MAX_CODE_ATTEMPTS, 422)]
)
def test_code_allows_few_attempts(aino, mail_sender, wrong_attempt_count, status_code):
    code = get_last_code(mail_sender)
    for _ in range(wrong_attempt_count):
        assert get_error(submit_code(aino, get_wrong_code(code))) == INVALID_CODE

    assert submit_code(aino, code).status_code == status_code


def test_resent_code_works_after_the_attempts_ran_out(aino, mail_sender):
    for _ in range(MAX_CODE_ATTEMPTS):
        submit_code(aino, get_wrong_code(get_last_code(mail_sender)))

    aino.post("/me/email/code")

    assert submit_code(aino, get_last_code(mail_sender)).status_code == 200


def test_code_expires(aino, mail_sender, session):
    session.execute(update(EmailCode).values(expires_at=datetime.now(UTC)))
    session.commit()

    assert get_error(submit_code(aino, get_last_code(mail_sender))) == INVALID_CODE


def test_corrected_address_gets_a_code_and_signs_in(client, aino, mail_sender):
    aino.put("/me/email", json={"email": "Correct@example.com"})

    assert mail_sender.sent[-1].to == "correct@example.com"
    assert sign_in(client, "correct@example.com").status_code == 200


def test_code_for_the_previous_address_does_not_confirm_the_new_one(aino, mail_sender):
    previous_code = get_last_code(mail_sender)
    aino.put("/me/email", json={"email": "someone.else@example.com"})

    assert get_error(submit_code(aino, previous_code)) == INVALID_CODE


def test_address_cannot_be_corrected_to_another_account(aino, create_user):
    response = aino.put("/me/email", json={"email": create_user("Marco").email})

    assert get_error(response) == (409, "email_in_use")


def test_confirmed_address_cannot_be_replaced(create_user):
    response = create_user().put("/me/email", json={"email": "new@example.com"})

    assert get_error(response) == (409, "email_already_confirmed")
