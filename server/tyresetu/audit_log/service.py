from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select, union_all

from tyresetu.audit_log.schemas import AuditLogEntry, AuditLogQuery
from tyresetu.context import ServiceContext
from tyresetu.core.pagination import fetch_page
from tyresetu.core.schemas import Page
from tyresetu.models import AuditEvent, AuditEventType, Territory, User

# These events store IDs and are given names when read, so that a deleted account leaves no name.
REFERENCE_EVENT_TYPES = {
    AuditEventType.TEAM_LEADER_CHANGED,
    AuditEventType.TERRITORY_CHANGED,
    AuditEventType.DEALER_MAPPING_CHANGED,
    AuditEventType.DEFAULT_DEALER_CHANGED,
}
EVENT_TYPE_BY_ATTRIBUTE = {
    "role": AuditEventType.ROLE_CHANGED,
    "status": AuditEventType.STATUS_CHANGED,
    "phone": AuditEventType.PHONE_CHANGED,
    "team_leader_id": AuditEventType.TEAM_LEADER_CHANGED,
    "territory_id": AuditEventType.TERRITORY_CHANGED,
    "default_dealer_id": AuditEventType.DEFAULT_DEALER_CHANGED,
    "points_per_tyre": AuditEventType.POINTS_RATE_CHANGED,
}


def record_event(
    context: ServiceContext,
    actor: User | None,
    subject: User | Territory,
    event_type: AuditEventType,
    *,
    old_value: object,
    new_value: object,
) -> None:
    context.session.add(
        AuditEvent(
            actor_id=actor.id if actor else None,
            type=event_type,
            user_id=subject.id if isinstance(subject, User) else None,
            territory_id=subject.id if isinstance(subject, Territory) else None,
            old_value=None if old_value is None else str(old_value),
            new_value=None if new_value is None else str(new_value),
            created_at=context.now,
        )
    )


def apply_changes(
    context: ServiceContext, actor: User | None, subject: User | Territory, **changes: object
) -> None:
    """Set attributes of `subject`, recording an event for each audited one that differs."""
    for attribute, new_value in changes.items():
        old_value = getattr(subject, attribute)
        setattr(subject, attribute, new_value)
        event_type = EVENT_TYPE_BY_ATTRIBUTE.get(attribute)
        if event_type and old_value != new_value:
            record_event(
                context, actor, subject, event_type, old_value=old_value, new_value=new_value
            )


async def list_audit_log(context: ServiceContext, query: AuditLogQuery) -> Page[AuditLogEntry]:
    filters = query.model_dump(include={"user_id", "territory_id"}, exclude_none=True)
    rows, next_cursor = await fetch_page(
        context.session,
        select(AuditEvent).filter_by(**filters),
        query,
        sort_key=[AuditEvent.created_at, AuditEvent.id],
        descending=True,
    )
    events = [event for (event,) in rows]
    name_by_id = await fetch_names(context, events)
    items = [build_entry(event, name_by_id) for event in events]
    return Page(items=items, next_cursor=next_cursor)


async def fetch_names(context: ServiceContext, events: Sequence[AuditEvent]) -> dict[str, str]:
    ids: set[UUID | None] = set()
    for event in events:
        ids.update([event.actor_id, event.user_id, event.territory_id])
        if event.type in REFERENCE_EVENT_TYPES:
            ids.update(UUID(value) for value in (event.old_value, event.new_value) if value)
    rows = await context.session.execute(
        union_all(
            select(User.id, User.name).where(User.id.in_(ids)),
            select(Territory.id, Territory.name).where(Territory.id.in_(ids)),
        )
    )
    return {str(record_id): name for record_id, name in rows}


def build_entry(event: AuditEvent, name_by_id: dict[str, str]) -> AuditLogEntry:
    return AuditLogEntry(
        id=event.id,
        type=event.type,
        actor_id=event.actor_id,
        actor_name=name_by_id[str(event.actor_id)] if event.actor_id else None,
        user_id=event.user_id,
        territory_id=event.territory_id,
        subject_name=name_by_id[str(event.user_id or event.territory_id)],
        old_value=event.old_value and name_by_id.get(event.old_value, event.old_value),
        new_value=event.new_value and name_by_id.get(event.new_value, event.new_value),
        created_at=event.created_at,
    )
