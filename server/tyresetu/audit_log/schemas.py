from datetime import datetime
from uuid import UUID

from pydantic import Field

from tyresetu.core.pagination import PageQuery
from tyresetu.core.schemas import Schema
from tyresetu.models import AuditEventType


class AuditLogEntry(Schema):
    """One change to a user or a territory.

    Depending on `type`, a value is a role, a status, an E.164 phone number, a points rate, or the
    name of a user or territory. The subject of a dealer mapping is its team leader: the dealer is
    the new value when mapped and the old value when unmapped.
    """

    id: UUID
    type: AuditEventType
    actor_id: UUID | None
    actor_name: str | None = Field(description="Null for a change made from the command line.")
    user_id: UUID | None
    territory_id: UUID | None
    subject_name: str
    old_value: str | None
    new_value: str | None
    created_at: datetime


class AuditLogQuery(PageQuery):
    user_id: UUID | None = None
    territory_id: UUID | None = None
