"""Collects a transaction's live events and sends them in one statement before its commit.

PostgreSQL delivers a NOTIFY only if the transaction then commits.
"""

from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import text
from sqlalchemy.event import listens_for
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Session, SessionTransaction

from tyresetu.live_updates.schemas import EventEnvelope, LiveEvent, LiveEventType
from tyresetu.models import Lead, Sale

CHANNEL = "live_events"
PENDING_PAYLOADS_KEY = "pending_live_event_payloads"

# Keeps an envelope below the 8,000-byte limit of a NOTIFY payload.
MAX_RECIPIENTS_PER_ENVELOPE = 150

NOTIFY_STATEMENT = text(
    "SELECT pg_notify(:channel, payload) FROM unnest(CAST(:payloads AS text[])) AS payload"
)


@listens_for(Session, "before_commit")
def send_pending_events(session: Session) -> None:
    if payloads := session.info.pop(PENDING_PAYLOADS_KEY, None):
        session.execute(NOTIFY_STATEMENT, {"channel": CHANNEL, "payloads": payloads})


@listens_for(Session, "after_transaction_end")
def discard_pending_events(session: Session, transaction: SessionTransaction) -> None:
    if transaction.parent is None:
        session.info.pop(PENDING_PAYLOADS_KEY, None)


def publish_event(
    session: AsyncSession,
    event_type: LiveEventType,
    *,
    record_id: UUID | None = None,
    user_ids: Iterable[UUID | None] = (),
    include_admins: bool = False,
) -> None:
    """Publish to the sockets of `user_ids`, ignoring `None` entries."""
    event = LiveEvent(type=event_type, ids=[record_id] if record_id else [])
    recipient_ids = list({user_id for user_id in user_ids if user_id})
    if not recipient_ids and not include_admins:
        return
    payloads = [
        EventEnvelope(
            event=event,
            user_ids=set(recipient_ids[offset : offset + MAX_RECIPIENTS_PER_ENVELOPE]),
            include_admins=include_admins and offset == 0,
        ).model_dump_json()
        for offset in range(0, max(len(recipient_ids), 1), MAX_RECIPIENTS_PER_ENVELOPE)
    ]
    session.info.setdefault(PENDING_PAYLOADS_KEY, []).extend(payloads)


def publish_lead_event(
    session: AsyncSession, *, lead: Lead, previous_dealer_id: UUID | None = None
) -> None:
    publish_event(
        session,
        LiveEventType.LEAD_CHANGED,
        record_id=lead.id,
        user_ids=[lead.expert_id, lead.dealer_id, lead.team_leader_id],
        include_admins=True,
    )
    if previous_dealer_id != lead.dealer_id:
        publish_event(
            session, LiveEventType.LEAD_REMOVED, record_id=lead.id, user_ids=[previous_dealer_id]
        )


def publish_sale_event(session: AsyncSession, *, sale: Sale, lead: Lead) -> None:
    """Publish the change of `sale`, and of `lead`, whose detail includes it."""
    publish_event(
        session,
        LiveEventType.SALE_CHANGED,
        record_id=sale.id,
        user_ids=[lead.expert_id, sale.recorded_by_id, lead.team_leader_id],
        include_admins=True,
    )
    publish_lead_event(session, lead=lead)


def publish_account_event(session: AsyncSession, *, user_id: UUID) -> None:
    """Publish a change to an account. The user's sockets then validate their token again."""
    publish_event(session, LiveEventType.ACCOUNT_CHANGED, record_id=user_id, user_ids=[user_id])
