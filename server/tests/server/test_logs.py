import json
import logging

import pytest
from sqlalchemy import text

from pinfolk.database import DatabaseSession
from pinfolk.logs import JsonFormatter, configure_logging
from pinfolk.push.sender import DisabledPushSender
from pinfolk.tasks.celery_queue import TASK_NAME
from pinfolk.tasks.celery_worker import MAX_RETRIES, create_worker_app
from pinfolk.tasks.definitions import RegisterPushToken


@pytest.fixture
def log(caplog):
    caplog.set_level(logging.INFO, "pinfolk")
    caplog.handler.setFormatter(JsonFormatter())
    return caplog


def test_request_is_logged_as_json_with_its_id(client, log):
    response = client.get("/health")

    entry = json.loads(log.text)
    assert entry["request_id"] == response.headers["X-Request-ID"]
    assert (entry["method"], entry["route"], entry["status"]) == ("GET", "/health", 200)


def test_log_holds_no_token_or_position(create_user, log):
    aino = create_user()

    aino.get("/geo/reverse", params={"lat": "60.16987", "lng": "24.93837"})
    aino.get("/geo/tiles/16/37307/18970.mvt")

    routes = [json.loads(line)["route"] for line in log.text.splitlines()]
    assert routes == ["/geo/reverse", "/geo/tiles/{z}/{x}/{y}.mvt"]
    for private_value in (aino.token, "60.16987", "24.93837", "37307/"):
        assert private_value not in log.text


def test_database_error_is_logged_without_the_values_that_caused_it(app, client, log):
    @app.get("/fail")
    def run_invalid_query(session: DatabaseSession):
        session.execute(text("SELECT CAST(:note AS integer)"), {"note": "private note"})

    client.get("/fail")

    assert "psycopg.errors.InvalidTextRepresentation" in log.text
    assert "private note" not in log.text


def test_failed_task_is_logged_without_its_exception_message(settings, log, monkeypatch):
    def refuse_token(_sender, token):
        raise ValueError(f"Unknown token {token}")

    monkeypatch.setattr(DisabledPushSender, "register", refuse_token)
    # `configure_logging` would otherwise remove pytest's handlers.
    monkeypatch.setattr(logging, "basicConfig", lambda **_: None)
    configure_logging("INFO")
    task = create_worker_app(settings).tasks[TASK_NAME]

    task.apply([RegisterPushToken(token="device-token").model_dump_json()], retries=MAX_RETRIES)

    assert "builtins.ValueError" in log.text
    assert "device-token" not in log.text
