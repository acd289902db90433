"""Mail from the API through a Celery worker to a local SMTP server."""

import asyncio
import re
from contextlib import asynccontextmanager
from email import message_from_bytes, policy
from queue import Queue

import pytest
from aiosmtpd.smtp import SMTP
from celery.contrib.testing.worker import start_worker

from pinfolk.tasks import celery_worker
from pinfolk.tasks.celery_queue import CeleryTaskQueue
from tests.auth.support import sign_up
from tests.support import encode_image

BROKER_URL = "memory://"
TIMEOUT_SECONDS = 60


class Mailbox:
    def __init__(self):
        self.refusal_count = 0
        self._messages = Queue()

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        if self.refusal_count:
            self.refusal_count -= 1
            return "451 Try again later"
        self._messages.put(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"

    def wait_for_message(self):
        return self._messages.get(timeout=TIMEOUT_SECONDS)


@asynccontextmanager
async def serve_smtp(mailbox):
    """Yield the port. aiosmtpd's `Controller` cannot bind to one that the system chooses."""
    loop = asyncio.get_running_loop()
    server = await loop.create_server(lambda: SMTP(mailbox, hostname="localhost"), "127.0.0.1", 0)
    async with server:
        yield server.sockets[0].getsockname()[1]


@pytest.fixture
def mailbox(client, settings, services, monkeypatch, caplog):
    # The worker changes the root logger's level; `caplog` restores it after the test.
    caplog.set_level("WARNING")
    settings.smtp_security, settings.redis_url = "none", BROKER_URL
    services.tasks = CeleryTaskQueue(BROKER_URL)
    monkeypatch.setattr(celery_worker, "FIRST_RETRY_SECONDS", 1)
    worker_app = celery_worker.create_worker_app(settings)
    worker_app.conf.update(
        broker_transport_options={"polling_interval": 0.01}, worker_hijack_root_logger=False
    )

    mailbox = Mailbox()
    with (
        client.portal.wrap_async_context_manager(serve_smtp(mailbox)) as port,
        start_worker(worker_app, perform_ping_check=False, shutdown_timeout=TIMEOUT_SECONDS),
    ):
        settings.smtp_host, settings.smtp_port = "127.0.0.1", port
        yield mailbox


def test_confirmation_mail_has_the_code_in_text_and_html(client, mailbox):
    sign_up(client)

    message = mailbox.wait_for_message()

    code = re.search(r"\d{6}", message.get_body(["plain"]).get_content()).group()
    assert (message["From"], message["To"]) == ("Pinfolk <hello@example.com>", "aino@example.com")
    assert code in message.get_body(["html"]).get_content()


def test_feedback_mail_escapes_the_text(create_user, mailbox):
    text = "<b>Süß</b> {{ 1 + 1 }}"

    create_user().post("/feedback", data={"text": text})

    message = mailbox.wait_for_message()
    assert text in message.get_body(["plain"]).get_content()
    assert "&lt;b&gt;Süß&lt;/b&gt; {{ 1 + 1 }}" in message.get_body(["html"]).get_content()


def test_feedback_mail_attaches_the_screenshot(create_user, mailbox):
    create_user().post("/feedback", data={"text": "Look"}, files={"screenshot": encode_image()})

    attachments = mailbox.wait_for_message().iter_attachments()
    assert [part.get_content_type() for part in attachments] == ["image/jpeg"]


def test_refused_mail_is_retried(client, create_user, mailbox):
    mailbox.refusal_count = 1

    client.post("/auth/password-reset/code", json={"email": create_user().email})

    assert mailbox.wait_for_message()["Subject"] == "Reset your Pinfolk password"
