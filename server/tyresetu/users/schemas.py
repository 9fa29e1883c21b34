from datetime import datetime
from enum import StrEnum
from uuid import UUID

from pydantic import Field, field_validator

from tyresetu.core.inputs import Name, Phone, SearchQuery, reject_null
from tyresetu.core.pagination import PageQuery
from tyresetu.core.schemas import Schema
from tyresetu.models import Role, UserStatus


class LanguageCode(StrEnum):
    ENGLISH = "en"
    HINDI = "hi"
    BENGALI = "bn"
    MARATHI = "mr"
    TELUGU = "te"
    TAMIL = "ta"
    GUJARATI = "gu"
    URDU = "ur"
    KANNADA = "kn"
    ODIA = "or"
    MALAYALAM = "ml"
    PUNJABI = "pa"
    ASSAMESE = "as"
    MAITHILI = "mai"
    NEPALI = "ne"


class ShopDetail(Schema):
    id: UUID
    expert_id: UUID
    shop_name: str
    owner_name: str
    address: str
    pincode: str
    secondary_phone: str | None
    lat: float
    lng: float
    location_accuracy_m: float | None
    is_location_manual: bool
    photo_url: str
    rejection_reason: str | None
    submitted_at: datetime


class UserFields(Schema):
    id: UUID
    phone: str
    name: str
    role: Role
    status: UserStatus
    language_code: LanguageCode
    territory_id: UUID | None
    team_leader_id: UUID | None
    created_at: datetime


class UserSummary(UserFields):
    territory_name: str | None
    team_leader_name: str | None
    shop_name: str | None
    expert_count: int = Field(
        description="A team leader's experts, former ones included. Above 0, deactivating the"
        " leader or changing their role needs a successor."
    )
    mapping_count: int = Field(description="Active mappings of a team leader or dealer.")


class UserDetail(UserSummary):
    shop: ShopDetail | None
    open_lead_count: int = Field(description="Open leads in the user's scope; 0 for an admin.")
    pending_sale_count: int = Field(description="Pending sales in scope; 0 for an admin.")
    default_territory_count: int = Field(description="Territories with this default dealer.")
    is_last_admin: bool


class UserQuery(PageQuery):
    search: SearchQuery = None
    role: Role | None = None
    status: UserStatus | None = None
    territory_id: UUID | None = None


class UserInput(Schema):
    phone: Phone
    name: Name
    role: Role
    language_code: LanguageCode = LanguageCode.ENGLISH
    territory_id: UUID | None = Field(default=None, description="Required for an expert.")
    team_leader_id: UUID | None = Field(default=None, description="For an expert only; required.")


class UserChanges(Schema):
    """An omitted field keeps its value."""

    phone: Phone | None = None
    name: Name | None = None
    role: Role | None = None
    status: UserStatus | None = Field(default=None, description="Active or inactive.")
    territory_id: UUID | None = None
    team_leader_id: UUID | None = None
    successor_id: UUID | None = Field(
        default=None, description="Takes over a team leader's experts, mappings and reviews."
    )

    _reject_null = field_validator("phone", "name", "role", "status")(reject_null)
