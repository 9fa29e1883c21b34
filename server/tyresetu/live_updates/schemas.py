from enum import StrEnum, auto
from uuid import UUID

from pydantic import BaseModel

from tyresetu.core.schemas import Schema


class LiveEventType(StrEnum):
    READY = auto()
    HEARTBEAT = auto()
    RESYNC = auto()
    LEAD_CHANGED = auto()
    LEAD_REMOVED = auto()
    SALE_CHANGED = auto()
    NOTIFICATION_PENDING = auto()
    ACCOUNT_CHANGED = auto()
    REGISTRATION_CHANGED = auto()
    USER_CHANGED = auto()
    TERRITORY_CHANGED = auto()
    DEALER_MAPPING_CHANGED = auto()


class LiveEvent(Schema):
    """A server message on the `/live` WebSocket. It carries IDs and no record content."""

    type: LiveEventType
    ids: list[UUID]


class AuthenticationMessage(Schema):
    token: str


class EventEnvelope(BaseModel):
    """The NOTIFY payload: an event and its recipients."""

    event: LiveEvent
    user_ids: set[UUID]
    include_admins: bool
