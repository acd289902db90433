import json

import pytest
from typer.testing import CliRunner
from uvicorn.config import STARTUP_FAILURE

from dev.production import build_required_variables
from pinfolk import cli
from pinfolk.auth.openid import OpenIdVerifier
from pinfolk.production import create_production_app, create_production_services
from pinfolk.push.sender import DisabledPushSender
from pinfolk.settings import Settings, load_settings
from pinfolk.tasks.celery_worker import create_push_sender


class VendorPushSender(DisabledPushSender):
    def __init__(self, find_tokens):
        self.find_tokens = find_tokens


@pytest.fixture
def environment(monkeypatch, database_url, tmp_path):
    for name, value in build_required_variables(database_url, tmp_path).items():
        monkeypatch.setenv(name, value)
    return monkeypatch


@pytest.mark.parametrize("secret_key", ["", "changeme", "x" * 64, "changeme" * 8])
def test_server_refuses_to_start_without_a_real_secret(environment, secret_key, capsys):
    environment.setenv("SECRET_KEY", secret_key)

    with pytest.raises(SystemExit) as exit_info:
        create_production_app()

    assert exit_info.value.code == STARTUP_FAILURE
    assert "SECRET_KEY" in capsys.readouterr().err


def test_web_url_loses_its_trailing_slash(environment):
    environment.setenv("WEB_URL", "https://pinfolk.example.com/")

    assert load_settings(Settings).web_url == "https://pinfolk.example.com"


def test_origins_are_a_comma_separated_list(environment):
    environment.setenv("CORS_ORIGINS", "https://a.example.com/, https://b.example.com")

    origins = load_settings(Settings).cors_origins

    assert origins == ["https://a.example.com", "https://b.example.com"]


def test_production_has_real_verifiers_for_configured_providers_only(environment):
    environment.setenv("GOOGLE_CLIENT_IDS", "web-client,ios-client")

    verifiers = create_production_services(load_settings(Settings)).identity_verifiers

    assert {name: type(item) for name, item in verifiers.items()} == {"google": OpenIdVerifier}


def test_push_sender_is_loaded_from_its_setting(environment, create_user):
    environment.setenv("PUSH_SENDER", f"{__name__}:VendorPushSender")
    aino = create_user()
    aino.put("/me/push-token", json={"token": "device", "platform": "android"})

    sender = create_push_sender(load_settings(Settings))

    assert [token.value for token in sender.find_tokens(aino.id)] == ["device"]


def test_missing_push_sender_is_logged(settings, caplog):
    create_push_sender(settings)

    assert "PUSH_SENDER is not set" in caplog.text


def test_openapi_command_needs_no_settings(monkeypatch):
    monkeypatch.delenv("DATABASE_URL", raising=False)

    result = CliRunner().invoke(cli.app, ["openapi"])

    assert "/auth/session" in json.loads(result.stdout)["paths"]
