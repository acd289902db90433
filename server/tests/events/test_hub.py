import asyncio
from uuid import uuid4

from pinfolk.events.hub import MAX_QUEUED_EVENTS, Subscription
from pinfolk.events.schemas import Event


def test_a_subscription_that_falls_behind_ends_after_its_queued_events():
    subscription = Subscription(session_id=uuid4())
    events = [Event(type="place.updated", id=uuid4()) for _ in range(MAX_QUEUED_EVENTS + 5)]
    for event in events:
        subscription.add_event(event)

    async def collect_events():
        return [event async for event in subscription]

    assert asyncio.run(collect_events()) == events[:MAX_QUEUED_EVENTS]
