import asyncio
from email.headerregistry import Address
from email.message import EmailMessage
from email.utils import formatdate, make_msgid
from typing import Protocol

import aiosmtplib

from pinfolk.settings import Settings

SMTP_TIMEOUT_SECONDS = 20


class MailSender(Protocol):
    def send_message(self, message: EmailMessage) -> None: ...


class SmtpMailSender:
    def __init__(self, settings: Settings) -> None:
        self._settings = settings

    def send_message(self, message: EmailMessage) -> None:
        settings = self._settings
        sender = Address("Pinfolk", addr_spec=settings.mail_from)
        message["From"] = sender
        message["Date"] = formatdate(usegmt=True)
        message["Message-ID"] = make_msgid(domain=sender.domain)
        delivery = aiosmtplib.send(
            message,
            hostname=settings.smtp_host,
            port=settings.smtp_port,
            username=settings.smtp_username,
            password=settings.smtp_password.get_secret_value() if settings.smtp_password else None,
            use_tls=settings.smtp_security == "tls",
            start_tls=settings.smtp_security == "starttls",
            timeout=SMTP_TIMEOUT_SECONDS,
        )
        asyncio.run(delivery)
