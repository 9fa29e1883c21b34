from enum import StrEnum, auto
from typing import Self
from uuid import UUID

from pydantic import Field, field_validator, model_validator

from tyresetu.core.errors import ApiError, ErrorCode
from tyresetu.core.inputs import Name, Note, OptionalNote, Pincode, SearchQuery, normalize_phone
from tyresetu.core.pagination import PageQuery
from tyresetu.core.schemas import Schema
from tyresetu.core.text import compact_text
from tyresetu.media.urls import MediaUrl
from tyresetu.models import UserStatus
from tyresetu.users.schemas import LanguageCode, ShopDetail

LOCATION_ACCURACY_LIMIT_M = 100


class RegistrationInput(Schema):
    shop_name: Name
    owner_name: Name
    address: Note
    pincode: Pincode
    secondary_phone: str | None = None
    lat: float = Field(ge=-90, le=90)
    lng: float = Field(ge=-180, le=180)
    location_accuracy_m: float | None = Field(default=None, ge=0)
    is_location_manual: bool = Field(
        default=False, description="The user placed the pin. Implied by a missing accuracy."
    )
    photo_url: MediaUrl
    language_code: LanguageCode | None = None

    @field_validator("secondary_phone")
    @classmethod
    def normalize_secondary_phone(cls, text: str | None) -> str | None:
        return normalize_phone(text) if text and compact_text(text) else None

    @model_validator(mode="after")
    def check_location_accuracy(self) -> Self:
        if self.location_accuracy_m is None:
            self.is_location_manual = True
        elif self.location_accuracy_m >= LOCATION_ACCURACY_LIMIT_M and not self.is_location_manual:
            raise ApiError(ErrorCode.LOCATION_INACCURATE, field="locationAccuracyM")
        return self


class Registration(ShopDetail):
    """A shop with the phone number and status of its expert."""

    phone: str
    status: UserStatus


class RegistrationQuery(PageQuery):
    search: SearchQuery = None
    status: UserStatus = UserStatus.PENDING


class RegistrationDecision(StrEnum):
    APPROVE = auto()
    REJECT = auto()


class RegistrationReviewInput(Schema):
    decision: RegistrationDecision
    reason: OptionalNote = Field(default=None, description="Required to reject.")
    territory_id: UUID | None = Field(default=None, description="Required to approve.")
    team_leader_id: UUID | None = Field(default=None, description="Required to approve.")
