"""The interface that a push vendor's adapter implements."""

from collections.abc import Callable, Mapping
from dataclasses import dataclass
from typing import Literal, Protocol
from uuid import UUID

PushPlatform = Literal["ios", "android"]


@dataclass(frozen=True)
class PushToken:
    value: str
    platform: PushPlatform


PushTokenLookup = Callable[[UUID], list[PushToken]]
"""Returns the device tokens of a user's live sessions. The `PUSH_SENDER` factory receives one."""


class PushSender(Protocol):
    def register(self, token: str) -> None:
        """Register a device token with the vendor."""

    def send(self, user_id: UUID, title: str, body: str, data: Mapping[str, str]) -> None:
        """Notify each of the user's devices."""


class DisabledPushSender:
    """Used when `PUSH_SENDER` is not set."""

    def register(self, token: str) -> None:
        pass

    def send(self, user_id: UUID, title: str, body: str, data: Mapping[str, str]) -> None:
        pass
