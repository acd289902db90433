"""Routes notifications to the sockets of one worker."""

import asyncio
from collections.abc import AsyncIterator, Iterator
from contextlib import contextmanager
from uuid import UUID

from pinfolk.auth.tokens import SessionClaims
from pinfolk.events.schemas import Event, Notification

MAX_QUEUED_EVENTS = 1000


class Subscription:
    """The events of one socket. Closed rather than allowed to skip one, so the client pulls."""

    def __init__(self, session_id: UUID) -> None:
        self._session_id = session_id
        self._queue: asyncio.Queue[Event | None] = asyncio.Queue()
        self._is_closed = False

    def add_event(self, event: Event) -> None:
        if self._is_closed or (event.type == "session.ended" and event.id != self._session_id):
            return
        if self._queue.qsize() >= MAX_QUEUED_EVENTS:
            self.close_queue()
        else:
            self._queue.put_nowait(event)

    def close_queue(self) -> None:
        self._is_closed = True
        self._queue.put_nowait(None)

    async def __aiter__(self) -> AsyncIterator[Event]:
        while event := await self._queue.get():
            yield event


class EventHub:
    def __init__(self) -> None:
        self.is_listening = asyncio.Event()
        self._subscriptions: dict[UUID, set[Subscription]] = {}

    @contextmanager
    def open_subscription(self, claims: SessionClaims) -> Iterator[Subscription]:
        subscription = Subscription(claims.session_id)
        user_subscriptions = self._subscriptions.setdefault(claims.user_id, set())
        user_subscriptions.add(subscription)
        try:
            yield subscription
        finally:
            user_subscriptions.remove(subscription)
            if not user_subscriptions:
                del self._subscriptions[claims.user_id]

    def dispatch_notification(self, notification: Notification) -> None:
        for user_id in notification.user_ids:
            for subscription in self._subscriptions.get(user_id, ()):
                subscription.add_event(notification.event)

    def close_subscriptions(self) -> None:
        for user_subscriptions in self._subscriptions.values():
            for subscription in user_subscriptions:
                subscription.close_queue()
