import pytest

from pinfolk.auth.codes import MAX_CODE_ATTEMPTS
from pinfolk.models.users import ExternalIdentity
from tests.auth.support import get_last_code, get_me, get_wrong_code, sign_in
from tests.support import get_error

NEW_PASSWORD = "a brand new password"
INVALID_CODE = (422, "invalid_code")


def request_code(client, email):
    return client.post("/auth/password-reset/code", json={"email": email})


def submit_reset(client, email, code):
    body = {"email": email, "code": code, "password": NEW_PASSWORD}
    return client.post("/auth/password-reset", json=body)


@pytest.fixture
def reset_password(client, mail_sender):
    def reset_account_password(account):
        request_code(client, account.email)
        return submit_reset(client, account.email, get_last_code(mail_sender)).json()

    return reset_account_password


def test_reset_replaces_the_password(client, create_user, reset_password):
    aino = create_user()

    reset_password(aino)

    assert sign_in(client, aino.email).status_code == 401
    assert sign_in(client, aino.email, NEW_PASSWORD).status_code == 200


def test_reset_ends_the_other_sessions(create_user, reset_password):
    aino = create_user()

    reset_password(aino)

    assert aino.get("/me").status_code == 401


def test_reset_starts_a_session(client, create_user, reset_password):
    result = reset_password(create_user())

    assert get_me(client, result["token"]).status_code == 200


def test_code_works_once(client, create_user, reset_password, mail_sender):
    aino = create_user()
    reset_password(aino)

    assert get_error(submit_reset(client, aino.email, get_last_code(mail_sender))) == INVALID_CODE


def test_code_allows_few_attempts(client, create_user, mail_sender):
    aino = create_user()
    request_code(client, aino.email)
    code = get_last_code(mail_sender)
    for _ in range(MAX_CODE_ATTEMPTS):
        submit_reset(client, aino.email, get_wrong_code(code))

    assert get_error(submit_reset(client, aino.email, code)) == INVALID_CODE


def test_confirmation_code_does_not_reset_the_password(client, create_user, mail_sender):
    aino = create_user(is_email_confirmed=False)
    aino.post("/me/email/code")

    assert get_error(submit_reset(client, aino.email, get_last_code(mail_sender))) == INVALID_CODE


def test_unregistered_address_gets_the_same_answers_and_no_mail(client, create_user, mail_sender):
    aino = create_user()
    emails = [aino.email, "nobody@example.com"]

    status_codes = [request_code(client, email).status_code for email in emails]
    wrong_code = get_wrong_code(get_last_code(mail_sender))
    registered, unregistered = (submit_reset(client, email, wrong_code) for email in emails)

    assert status_codes == [204, 204]
    assert registered.json() == unregistered.json()
    assert [mail.to for mail in mail_sender.sent] == [aino.email]


@pytest.mark.parametrize("was_confirmed", [True, False])
def test_only_an_unconfirmed_account_opens_on_its_friends(
    create_user, reset_password, was_confirmed
):
    result = reset_password(create_user(is_email_confirmed=was_confirmed))

    assert result["shouldReviewFriends"] is not was_confirmed


def test_reset_confirms_the_address(create_user, reset_password):
    result = reset_password(create_user(is_email_confirmed=False))

    assert result["user"]["isEmailConfirmed"] is True


@pytest.mark.parametrize(("was_confirmed", "status_code"), [(True, 200), (False, 404)])
def test_only_an_unconfirmed_account_loses_its_invites(
    create_user, reset_password, was_confirmed, status_code
):
    aino = create_user(is_email_confirmed=was_confirmed)
    invite_code = aino.post("/invites").json()["code"]

    reset_password(aino)

    assert create_user("Marco").get(f"/invites/{invite_code}").status_code == status_code


def test_unconfirmed_account_loses_its_linked_identities(create_user, reset_password, session):
    aino = create_user(is_email_confirmed=False)
    session.add(ExternalIdentity(provider="google", subject="someone-else", user_id=aino.id))
    session.commit()

    reset_password(aino)

    assert session.get(ExternalIdentity, ("google", "someone-else")) is None
