from enum import StrEnum, auto

from tyresetu.core.inputs import OtpCode, Phone
from tyresetu.core.schemas import Schema
from tyresetu.models import Role


class SessionStatus(StrEnum):
    UNREGISTERED = auto()
    PENDING = auto()
    ACTIVE = auto()
    REJECTED = auto()


class OtpRequest(Schema):
    phone: Phone


class OtpRequestResult(Schema):
    resend_after_seconds: int
    remaining_resend_count: int


class OtpVerification(Schema):
    phone: Phone
    code: OtpCode


class SignInResult(Schema):
    token: str
    role: Role | None
    status: SessionStatus


class RenewedToken(Schema):
    token: str
