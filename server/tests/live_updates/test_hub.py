from uuid import uuid4

from tyresetu.live_updates.hub import MAX_QUEUED_EVENT_COUNT, RESYNC_EVENT, LiveHub
from tyresetu.live_updates.schemas import EventEnvelope, LiveEvent

USER_ID = uuid4()
EVENT = LiveEvent(type="lead_changed", ids=[uuid4()])
ENVELOPE = EventEnvelope(event=EVENT, user_ids={USER_ID}, include_admins=True)


def drain_queue(queue):
    return [queue.get_nowait() for _ in range(queue.qsize())]


def test_each_socket_of_a_user_gets_an_event_once():
    hub = LiveHub()
    with (
        hub.subscribe_user(USER_ID, is_admin=True) as first_queue,
        hub.subscribe_user(USER_ID, is_admin=True) as second_queue,
    ):
        hub.dispatch_envelope(ENVELOPE)

    assert drain_queue(first_queue) == drain_queue(second_queue) == [EVENT]


def test_ended_subscription_gets_no_event():
    hub = LiveHub()
    with hub.subscribe_user(USER_ID, is_admin=True) as queue:
        pass

    hub.dispatch_envelope(ENVELOPE)
    hub.broadcast_resync()

    assert queue.empty()


def test_backlog_of_a_slow_client_is_replaced_by_a_resync():
    hub = LiveHub()
    with hub.subscribe_user(USER_ID, is_admin=False) as queue:
        for _ in range(MAX_QUEUED_EVENT_COUNT + 1):
            hub.dispatch_envelope(ENVELOPE)

    assert drain_queue(queue) == [RESYNC_EVENT, EVENT]
