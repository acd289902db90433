"""Stand-ins for the services that development and tests do without."""

from collections.abc import Mapping
from dataclasses import dataclass, field
from email.message import EmailMessage
from uuid import UUID

from limits import RateLimitItem
from limits.storage import MemoryStorage

from pinfolk.auth.identity import InvalidIdentityTokenError, VerifiedIdentity
from pinfolk.rate_limits.limiter import RateLimiter
from pinfolk.tasks.definitions import Task
from pinfolk.tasks.runner import TaskRunner

RATE_LIMIT_MULTIPLIER = 1000


@dataclass(frozen=True)
class SentPush:
    user_id: UUID
    title: str
    body: str
    data: dict[str, str]


@dataclass
class FakePushSender:
    registered_tokens: list[str] = field(default_factory=list)
    sent: list[SentPush] = field(default_factory=list)

    def register(self, token: str) -> None:
        self.registered_tokens.append(token)

    def send(self, user_id: UUID, title: str, body: str, data: Mapping[str, str]) -> None:
        self.sent.append(SentPush(user_id, title, body, dict(data)))


@dataclass(frozen=True)
class SentMail:
    to: str
    subject: str
    text: str


@dataclass
class FakeMailSender:
    """Records and prints each message."""

    sent: list[SentMail] = field(default_factory=list)

    def send_message(self, message: EmailMessage) -> None:
        body = message.get_body(("plain",))
        mail = SentMail(message["To"], message["Subject"], body.get_content() if body else "")
        self.sent.append(mail)
        print(f"Mail to {mail.to}: {mail.subject}\n{mail.text}", flush=True)


class FakeIdentityVerifier:
    """Accepts identity tokens of the form `dev:<email>`, with any nonce."""

    def verify_token(self, identity_token: str, nonce: str) -> VerifiedIdentity:
        prefix, _, email = identity_token.partition(":")
        if prefix != "dev":
            raise InvalidIdentityTokenError("identityToken must have the form dev:<email>")
        return VerifiedIdentity(subject=email.lower(), email=email, is_email_verified=True)


@dataclass(frozen=True)
class InProcessTaskQueue:
    runner: TaskRunner

    def enqueue_task(self, task: Task) -> None:
        self.runner.run_task(task)


class RelaxedRateLimiter(RateLimiter):
    """Counts in memory, at rates that a test suite on one IP address does not reach."""

    def __init__(self) -> None:
        super().__init__(MemoryStorage())

    def count_request(self, name: str, rate: RateLimitItem, key: str) -> None:
        relaxed_rate = type(rate)(rate.amount * RATE_LIMIT_MULTIPLIER, rate.multiples)
        super().count_request(name, relaxed_rate, key)
