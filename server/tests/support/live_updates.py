import asyncio
import json
from contextlib import AsyncExitStack
from uuid import uuid4

import pytest
from websockets import ConnectionClosed
from websockets.asyncio.client import connect

from tests.support.concurrency import TIMEOUT_SECONDS
from tyresetu.authorization.tokens import issue_user_token
from tyresetu.live_updates.publisher import publish_event
from tyresetu.live_updates.schemas import LiveEventType


def build_event(event_type, *ids):
    return {"type": event_type, "ids": [str(record_id) for record_id in ids]}


class LiveSocket:
    def __init__(self, connection, user, session_factory):
        self.connection = connection
        self.user = user
        self.session_factory = session_factory

    async def receive_event(self):
        return json.loads(await asyncio.wait_for(self.connection.recv(), TIMEOUT_SECONDS))

    async def receive_close_frame(self):
        """Return the close code and reason, failing if an event arrives first."""
        with pytest.raises(ConnectionClosed) as raised:
            await self.receive_event()
        return raised.value.rcvd.code, raised.value.rcvd.reason

    async def drain_events(self):
        """Return the events committed so far. They precede a marker that is published now."""
        marker_id = uuid4()
        async with self.session_factory.begin() as session:
            publish_event(
                session, LiveEventType.HEARTBEAT, record_id=marker_id, user_ids=[self.user.id]
            )
        events = []
        while (event := await self.receive_event()) != build_event("heartbeat", marker_id):
            if event["type"] != "heartbeat":
                events.append(event)
        return events


class LiveConnector(AsyncExitStack):
    """Opens sockets to the API on `port`, which shares its database and key with `app`."""

    def __init__(self, app, port):
        super().__init__()
        self.state = app.state
        self.url = f"ws://127.0.0.1:{port}/live"

    async def open_socket(self, user=None):
        """Connect and, given a `user`, send their token."""
        connection = await self.enter_async_context(
            connect(self.url, proxy=None, open_timeout=TIMEOUT_SECONDS)
        )
        if user:
            token = issue_user_token(self.state.settings, user, self.state.adapters.clock())
            await connection.send(json.dumps({"token": token}))
        return LiveSocket(connection, user, self.state.session_factory)

    async def subscribe_user(self, user):
        socket = await self.open_socket(user)
        assert await socket.receive_event() == build_event("ready")
        return socket
