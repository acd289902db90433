"""Keeps one LISTEN connection open for each worker."""

import asyncio
import logging
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from psycopg import AsyncConnection, OperationalError, sql

from pinfolk.database import CONNECT_TIMEOUT_SECONDS, TCP_TIMEOUT_MILLISECONDS, parse_database_url
from pinfolk.events.hub import EventHub
from pinfolk.events.publisher import CHANNEL
from pinfolk.events.schemas import Notification

APPLICATION_NAME = "pinfolk-event-listener"
RECONNECT_DELAY_SECONDS = 1
KEEPALIVE_INTERVAL_SECONDS = 10

logger = logging.getLogger(__name__)


@asynccontextmanager
async def run_event_listener(app: FastAPI) -> AsyncIterator[None]:
    app.state.event_hub = hub = EventHub()
    url = parse_database_url(app.state.settings.database_url).set(drivername="postgresql")
    task = asyncio.create_task(
        _listen_with_reconnect(hub, url.render_as_string(hide_password=False))
    )
    try:
        yield
    finally:
        task.cancel()
        await asyncio.wait([task])


async def _listen_with_reconnect(hub: EventHub, database_url: str) -> None:
    while True:
        try:
            await _receive_notifications(hub, database_url)
        except OperationalError:
            logger.warning("The event listener has no database connection")
        except Exception:
            logger.exception("The event listener failed")
        finally:
            # Notifications are not stored, so clients must reconnect and pull.
            hub.is_listening.clear()
            hub.close_subscriptions()
        await asyncio.sleep(RECONNECT_DELAY_SECONDS)


async def _receive_notifications(hub: EventHub, database_url: str) -> None:
    async with await AsyncConnection.connect(
        database_url,
        autocommit=True,
        application_name=APPLICATION_NAME,
        connect_timeout=CONNECT_TIMEOUT_SECONDS,
        # The connection never writes, so only keepalives detect a peer that has disappeared.
        keepalives_idle=KEEPALIVE_INTERVAL_SECONDS,
        keepalives_interval=KEEPALIVE_INTERVAL_SECONDS,
        tcp_user_timeout=TCP_TIMEOUT_MILLISECONDS,
    ) as connection:
        await connection.execute(sql.SQL("LISTEN {}").format(sql.Identifier(CHANNEL)))
        hub.is_listening.set()
        async for notify in connection.notifies():
            hub.dispatch_notification(Notification.model_validate_json(notify.payload))
