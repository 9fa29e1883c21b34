"""Routes events to the WebSockets of one API process."""

import asyncio
from collections import defaultdict
from collections.abc import Iterator
from contextlib import contextmanager
from typing import Literal
from uuid import UUID

from tyresetu.live_updates.schemas import EventEnvelope, LiveEvent, LiveEventType

MAX_QUEUED_EVENT_COUNT = 256
RESYNC_EVENT = LiveEvent(type=LiveEventType.RESYNC, ids=[])

EventQueue = asyncio.Queue[LiveEvent]
Topic = UUID | Literal["admins", "all"]


class LiveHub:
    def __init__(self) -> None:
        self._queues: defaultdict[Topic, set[EventQueue]] = defaultdict(set)

    @contextmanager
    def subscribe_user(self, user_id: UUID, *, is_admin: bool) -> Iterator[EventQueue]:
        queue = EventQueue(MAX_QUEUED_EVENT_COUNT)
        topics: list[Topic] = [user_id, "all", "admins"] if is_admin else [user_id, "all"]
        for topic in topics:
            self._queues[topic].add(queue)
        try:
            yield queue
        finally:
            for topic in topics:
                self._queues[topic].remove(queue)
                if not self._queues[topic]:
                    del self._queues[topic]

    def dispatch_envelope(self, envelope: EventEnvelope) -> None:
        topics: list[Topic] = list(envelope.user_ids)
        if envelope.include_admins:
            topics.append("admins")
        self._enqueue_event(envelope.event, topics)

    def broadcast_resync(self) -> None:
        self._enqueue_event(RESYNC_EVENT, ["all"])

    def _enqueue_event(self, event: LiveEvent, topics: list[Topic]) -> None:
        for queue in {queue for topic in topics for queue in self._queues.get(topic, ())}:
            if queue.full():
                # One resync replaces the backlog of a slow client, which bounds its memory.
                while not queue.empty():
                    queue.get_nowait()
                queue.put_nowait(RESYNC_EVENT)
            queue.put_nowait(event)
