import asyncio
from contextlib import suppress
from datetime import UTC, datetime

from anyio import create_task_group
from fastapi import APIRouter, WebSocket, WebSocketDisconnect, status
from pydantic import ValidationError
from sqlalchemy.exc import OperationalError

from pinfolk.auth.dependencies import require_session
from pinfolk.auth.tokens import UnauthenticatedError, decode_session_token
from pinfolk.database import Database
from pinfolk.error_docs import describe_errors
from pinfolk.errors import ApiError
from pinfolk.events.hub import EventHub, Subscription
from pinfolk.events.listener import run_event_listener
from pinfolk.events.schemas import Event, SocketAuthentication, SocketReady
from pinfolk.services import ServicesDependency, SettingsDependency
from pinfolk.settings import Settings

CLOSE_UNAUTHENTICATED = 4401
CLOSE_TRY_AGAIN = status.WS_1013_TRY_AGAIN_LATER
HANDSHAKE_TIMEOUT_SECONDS = 10

router = APIRouter(tags=["events"], lifespan=run_event_listener)


# OpenAPI cannot describe a WebSocket, so this route puts the message types in the document.
@router.get(
    "/events",
    response_description="Each message that the server sends on the socket",
    responses=describe_errors({426: ["invalid_request"]}),
)
async def describe_event_socket() -> Event | SocketReady:
    """A WebSocket. Send `{"token": ...}` first; the server answers `ready`, then sends events.

    Close code 4401 means that the token was refused or revoked, and 1013 that the client should
    reconnect and pull.
    """
    raise ApiError(426, "invalid_request", "/events is a WebSocket", {"Upgrade": "websocket"})


@router.websocket("/events")
async def stream_events(
    websocket: WebSocket, settings: SettingsDependency, services: ServicesDependency
) -> None:
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        try:
            await _serve_socket(websocket, settings, services.database)
        except UnauthenticatedError:
            await websocket.close(CLOSE_UNAUTHENTICATED)
        except (TimeoutError, OperationalError):
            await websocket.close(CLOSE_TRY_AGAIN)


async def _serve_socket(websocket: WebSocket, settings: Settings, database: Database) -> None:
    hub: EventHub = websocket.app.state.event_hub
    async with asyncio.timeout(HANDSHAKE_TIMEOUT_SECONDS):
        claims = decode_session_token(settings, await _receive_token(websocket))
        await hub.is_listening.wait()

    # Subscribing before the session check leaves no gap in which a revocation is missed.
    with hub.open_subscription(claims) as subscription:
        await database.run_in_transaction(require_session, claims)
        await websocket.send_text(SocketReady().model_dump_json())
        async with create_task_group() as tasks:
            tasks.start_soon(_send_events, websocket, subscription, claims.expires_at)
            while (await websocket.receive())["type"] != "websocket.disconnect":
                pass
            tasks.cancel_scope.cancel()


async def _receive_token(websocket: WebSocket) -> str:
    message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect(message["code"])
    try:
        return SocketAuthentication.model_validate_json(message.get("text") or "").token
    except ValidationError:
        raise UnauthenticatedError("The first message has no token") from None


async def _send_events(
    websocket: WebSocket, subscription: Subscription, token_expiry: datetime
) -> None:
    with suppress(WebSocketDisconnect):
        async for event in subscription:
            if datetime.now(UTC) >= token_expiry:
                await websocket.close(CLOSE_UNAUTHENTICATED)
                return
            await websocket.send_text(event.model_dump_json())
            if event.type == "session.ended":
                await websocket.close(CLOSE_UNAUTHENTICATED)
                return
        await websocket.close(CLOSE_TRY_AGAIN)
