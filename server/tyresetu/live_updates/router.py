import asyncio
from contextlib import suppress
from dataclasses import dataclass
from uuid import UUID

from fastapi import APIRouter, WebSocket, WebSocketDisconnect, status
from pydantic import ValidationError

from tyresetu.authorization.tokens import authenticate_user, decode_token
from tyresetu.context import ServiceContext
from tyresetu.core.error_handlers import DATABASE_AVAILABILITY_ERRORS
from tyresetu.core.errors import ApiError, ErrorCode
from tyresetu.live_updates.hub import EventQueue, LiveHub
from tyresetu.live_updates.schemas import AuthenticationMessage, LiveEvent, LiveEventType
from tyresetu.models import Role

AUTHENTICATION_TIMEOUT_SECONDS = 20
HEARTBEAT_INTERVAL_SECONDS = 25
UNAUTHORIZED_CLOSE_CODE = 4401
# Ready and resync follow an interval in which an account_changed event may have been missed.
REAUTHENTICATING_EVENT_TYPES = {
    LiveEventType.READY,
    LiveEventType.RESYNC,
    LiveEventType.ACCOUNT_CHANGED,
}

router = APIRouter(tags=["liveUpdates"])


@dataclass(frozen=True)
class Subscriber:
    token: str
    token_expiry_timestamp: float
    user_id: UUID
    role: Role


@router.get("/live", responses={"1XX": {"model": LiveEvent, "description": "A server message"}})
async def connect_live_updates() -> None:
    """A WebSocket; a request without the upgrade headers is malformed.

    The client's first message is `{"token": "..."}`. The server answers with a `ready` event and
    sends a `heartbeat` after 25 idle seconds. Close code 4401 means that the token or account is no
    longer valid; after any other close the client reconnects.
    """
    raise ApiError(ErrorCode.MALFORMED_REQUEST, expected_upgrade="websocket")


@router.websocket("/live")
async def stream_live_events(websocket: WebSocket) -> None:
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        try:
            await serve_subscriber(websocket)
        except ApiError as error:
            await websocket.close(UNAUTHORIZED_CLOSE_CODE, error.code)
        except (TimeoutError, *DATABASE_AVAILABILITY_ERRORS):
            await websocket.close(status.WS_1013_TRY_AGAIN_LATER)


async def serve_subscriber(websocket: WebSocket) -> None:
    subscriber = await authenticate_subscriber(websocket, await receive_token(websocket))
    hub: LiveHub = websocket.app.state.live_hub
    with hub.subscribe_user(subscriber.user_id, is_admin=subscriber.role == Role.ADMIN) as queue:
        tasks = [
            asyncio.create_task(wait_for_disconnect(websocket)),
            asyncio.create_task(send_events(websocket, subscriber, queue)),
        ]
        try:
            await next(asyncio.as_completed(tasks))
        finally:
            for task in tasks:
                task.cancel()
            await asyncio.gather(*tasks, return_exceptions=True)


async def receive_token(websocket: WebSocket) -> str:
    async with asyncio.timeout(AUTHENTICATION_TIMEOUT_SECONDS):
        message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect
    try:
        return AuthenticationMessage.model_validate_json(message.get("text") or "").token
    except ValidationError:
        raise ApiError(ErrorCode.INVALID_TOKEN) from None


async def authenticate_subscriber(websocket: WebSocket, token: str) -> Subscriber:
    state = websocket.app.state
    # The session is closed at once: an open socket holds no database connection.
    async with state.session_factory() as session:
        context = ServiceContext(session, state.adapters.clock(), state.settings, state.adapters)
        user = await authenticate_user(context, token)
        return Subscriber(token, decode_token(context, token)["exp"], user.id, user.role)


async def wait_for_disconnect(websocket: WebSocket) -> None:
    while (await websocket.receive())["type"] != "websocket.disconnect":
        pass


async def send_events(websocket: WebSocket, subscriber: Subscriber, queue: EventQueue) -> None:
    clock = websocket.app.state.adapters.clock
    role = subscriber.role
    event = LiveEvent(type=LiveEventType.READY, ids=[])
    while True:
        is_token_expired = clock().timestamp() >= subscriber.token_expiry_timestamp
        if is_token_expired or event.type in REAUTHENTICATING_EVENT_TYPES:
            role = (await authenticate_subscriber(websocket, subscriber.token)).role
        await websocket.send_text(event.model_dump_json())
        if role != subscriber.role:
            # The client reconnects, and gets the subscription of its new role.
            await websocket.close(status.WS_1012_SERVICE_RESTART)
            return
        event = await get_next_event(queue)


async def get_next_event(queue: EventQueue) -> LiveEvent:
    try:
        async with asyncio.timeout(HEARTBEAT_INTERVAL_SECONDS):
            return await queue.get()
    except TimeoutError:
        return LiveEvent(type=LiveEventType.HEARTBEAT, ids=[])
