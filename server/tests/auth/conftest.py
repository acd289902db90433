import hashlib
import json
import threading
import time
from dataclasses import replace
from http.server import BaseHTTPRequestHandler, HTTPServer

import pytest
from joserfc import jwt
from joserfc.jwk import KeySet, RSAKey

from pinfolk.auth.openid import APPLE, GOOGLE, OpenIdVerifier

CLIENT_ID = "com.example.pinfolk"


class KeySetHandler(BaseHTTPRequestHandler):
    def do_GET(self):
        self.server.request_count += 1
        self.send_response(self.server.status_code)
        self.end_headers()
        key_set = json.dumps(KeySet(self.server.keys).as_dict(private=False))
        self.wfile.write((self.server.body or key_set).encode())


@pytest.fixture(scope="session")
def signing_key():
    return RSAKey.generate_key(2048, {"kid": "current"})


@pytest.fixture
def key_server(signing_key, services):
    """Serves a key set on loopback, and points the real verifiers at it."""
    with HTTPServer(("127.0.0.1", 0), KeySetHandler) as server:
        server.keys, server.status_code, server.request_count = [signing_key], 200, 0
        server.body = None
        threading.Thread(target=server.serve_forever, args=[0.01]).start()
        url = f"http://127.0.0.1:{server.server_port}/keys"
        services.identity_verifiers = {
            "apple": OpenIdVerifier(replace(APPLE, key_set_url=url), [CLIENT_ID]),
            "google": OpenIdVerifier(replace(GOOGLE, key_set_url=url), ["web", CLIENT_ID]),
        }
        yield server
        server.shutdown()


@pytest.fixture
def sign_token(key_server, signing_key):
    """Sign a valid Google token. Keyword arguments override claims, and None removes one."""

    def sign_claims(key=signing_key, algorithm="RS256", **overrides):
        claims = {
            "iss": "https://accounts.google.com",
            "aud": CLIENT_ID,
            "sub": "subject-1",
            "email": "Aino@example.com",
            "email_verified": True,
            "nonce": hashlib.sha256(b"nonce").hexdigest(),
            "iat": int(time.time()) - 1000,
            "exp": int(time.time()) + 600,
        } | overrides
        present_claims = {name: value for name, value in claims.items() if value is not None}
        return jwt.encode({"alg": algorithm, "kid": key.kid}, present_claims, key)

    return sign_claims
