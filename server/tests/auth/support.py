import re

from tests.support import PASSWORD


def sign_up(client, email="aino@example.com", password=PASSWORD, **fields):
    return client.post("/auth/accounts", json={"email": email, "password": password, **fields})


def sign_in(client, email="aino@example.com", password=PASSWORD):
    body = {"provider": "password", "email": email, "password": password}
    return client.post("/auth/session", json=body)


def sign_in_with_token(client, identity_token, provider="google", nonce="nonce", **fields):
    body = {"provider": provider, "identityToken": identity_token, "nonce": nonce, **fields}
    return client.post("/auth/session", json=body)


def get_me(client, token):
    return client.get("/me", headers={"Authorization": f"Bearer {token}"})


def get_last_code(mail_sender):
    return re.search(r"\d{6}", mail_sender.sent[-1].text).group()


def get_wrong_code(code):
    return "000000" if code != "000000" else "111111"
