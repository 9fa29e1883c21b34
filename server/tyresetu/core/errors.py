"""The error catalogue. The app translates `code` with `params`; `message` is for developers."""

from datetime import datetime
from enum import StrEnum, auto
from math import ceil
from typing import Self

from pydantic.alias_generators import to_camel


class ErrorCode(StrEnum):
    status_code: int
    message: str

    def __new__(cls, value: str, status_code: int, message: str) -> Self:
        member = str.__new__(cls, value)
        member._value_ = value
        member.status_code = status_code
        member.message = message
        return member

    # Any route
    MALFORMED_REQUEST = auto(), 400, "The request body cannot be parsed"
    INVALID_TOKEN = auto(), 401, "The token is missing, malformed, expired or revoked"
    INACTIVE = auto(), 401, "The account is inactive"
    FORBIDDEN = auto(), 403, "The caller's role or status does not allow this action"
    NOT_FOUND = auto(), 404, "The resource does not exist in the caller's scope"
    METHOD_NOT_ALLOWED = auto(), 405, "The route does not support this HTTP method"
    ID_CONFLICT = auto(), 409, "A different record already has this id"
    REQUEST_TOO_LARGE = auto(), 413, "The request body exceeds maxBytes"
    INTERNAL_ERROR = auto(), 500, "The server failed to process the request"
    SERVICE_UNAVAILABLE = auto(), 503, "The database is temporarily unavailable"

    # Field validation
    REQUIRED = auto(), 422, "The field is required"
    INVALID_VALUE = auto(), 422, "The value has the wrong type or is not an allowed value"
    OUT_OF_RANGE = auto(), 422, "The value or item count is outside the allowed range"
    INVALID_TEXT = auto(), 422, "The text contains NUL or an unpaired surrogate"
    TEXT_TOO_LONG = auto(), 422, "The text exceeds maxLength characters"
    INVALID_PHONE = auto(), 422, "The phone number must have 10 digits and start with 6 to 9"
    INVALID_PINCODE = auto(), 422, "The pincode must have 6 digits"
    INVALID_DATE = auto(), 422, "The date must be YYYY-MM-DD, in the years 2000 to 2099"
    INVALID_DATE_RANGE = auto(), 422, "The parameter from must not be later than to"
    INVALID_MONTH = auto(), 422, "The month must be YYYY-MM"
    INVALID_CURSOR = auto(), 422, "The cursor is not a nextCursor of this list"

    # Sign-in
    INVALID_OTP = auto(), 422, "The code must have 6 digits"
    OTP_INCORRECT = auto(), 422, "The code does not match"
    OTP_EXPIRED = auto(), 422, "The phone number has no valid code; request a new one"
    OTP_LOCKED = auto(), 429, "The phone number is locked after too many incorrect codes"
    OTP_RESEND_TOO_SOON = auto(), 429, "The resend interval has not elapsed"
    OTP_RESEND_LIMIT = auto(), 429, "The phone number has no resends left"
    RATE_LIMITED = auto(), 429, "The client address has requested too many codes"
    SMS_UNAVAILABLE = auto(), 503, "The SMS gateway did not accept the message"

    # Media
    FILE_TOO_LARGE = auto(), 413, "The file exceeds maxBytes"
    IMAGE_TOO_LARGE = auto(), 413, "The image exceeds maxMegapixels"
    UNSUPPORTED_FILE_TYPE = auto(), 415, "The content is not JPEG, PNG, WebP or PDF"
    CORRUPT_IMAGE = auto(), 422, "The image data is truncated or corrupt"
    MEDIA_NOT_FOUND = auto(), 422, "The URL does not name an upload that the caller may attach"
    PHOTO_REQUIRED = auto(), 422, "The field takes a photo, not a PDF"
    UPLOAD_QUOTA_EXCEEDED = auto(), 429, "The caller's daily upload quota is exhausted"

    # Leads
    LEAD_REALLOTTED = auto(), 404, "The lead is no longer allotted to the caller"
    LEAD_CLOSED = auto(), 409, "The lead is already won or lost"
    LEAD_NOT_LOST = auto(), 409, "Only a lost lead can be reopened"
    INVALID_REG_NUMBER = auto(), 422, "The registration number must be 4 to 15 letters and digits"
    INVALID_TYRE_POSITIONS = auto(), 422, "The positions must be one full layout of vehicleType"
    DEALER_NOT_MAPPED = auto(), 422, "The dealer is not an active dealer mapped to the caller"

    # Sales and points
    SALE_ALREADY_SUBMITTED = auto(), 409, "The lead has a sale awaiting review"
    SALE_ALREADY_REVIEWED = auto(), 409, "The sale is already approved or rejected"
    SALE_NOT_REVERSIBLE = auto(), 409, "The sale has earned no points to reverse"
    SALE_ALREADY_REVERSED = auto(), 409, "The sale's points are already reversed"
    INVALID_SERIAL = auto(), 422, "The serial must be 8 to 20 letters and digits"
    REPEATED_SERIAL = auto(), 422, "The serial occurs more than once in this sale"
    DUPLICATE_SERIAL = auto(), 422, "The serial is already on an approved sale"
    TYRE_PROOF_REQUIRED = auto(), 422, "Each tyre needs a serial or at least one photo"
    TYRE_COUNT_MISMATCH = auto(), 422, "The length of tyres must equal quantity"
    INVALID_QUANTITY = auto(), 422, "The quantity must be 1 to 10"
    TOO_MANY_PHOTOS = auto(), 422, "A tyre takes at most 4 photos"
    INVALID_AMOUNT = auto(), 422, "The amount must be above 0, with at most 2 decimal places"
    INVOICE_DATE_IN_FUTURE = auto(), 422, "The invoice date is later than today in India"
    INVALID_REPLACED_SALE = auto(), 422, "The replaced sale must be a rejected sale of this lead"

    # Registration and administration
    DUPLICATE_PHONE = auto(), 409, "Another user has this phone number"
    DUPLICATE_TERRITORY_NAME = auto(), 409, "Another territory has this name"
    LAST_ADMIN = auto(), 409, "The last active admin cannot be deactivated, demoted or deleted"
    EXPERT_HAS_PENDING_SALE = auto(), 409, "The expert's role cannot change while a sale is pending"
    ALREADY_REGISTERED = auto(), 409, "The phone number already has an account"
    REGISTRATION_ALREADY_REVIEWED = auto(), 409, "The registration is already decided"
    REGISTRATION_NOT_APPROVED = auto(), 409, "The expert's registration is not approved"
    SELF_REVIEW_CONFLICT = auto(), 409, "The new leader would review their own lead or sale"
    SUCCESSOR_REQUIRED = auto(), 422, "A team leader who has experts needs a successor"
    INVALID_TEAM_LEADER = auto(), 422, "The id does not name an active team leader"
    INVALID_DEALER = auto(), 422, "The id does not name an active dealer"
    INVALID_TERRITORY = auto(), 422, "The id does not name a territory"
    LOCATION_INACCURATE = auto(), 422, "The location accuracy must be under 100 m"


class ApiError(ValueError):
    """An error from the catalogue; keyword arguments become its camelCase `params`.

    As a `ValueError` it can be raised in a Pydantic validator, where `field` is filled in from the
    location of the value.
    """

    def __init__(self, code: ErrorCode, **params: str | int) -> None:
        self.code = code
        self.params = {to_camel(name): value for name, value in params.items()}
        details = ", ".join(f"{name}={value}" for name, value in self.params.items())
        super().__init__(f"{code.message} ({details})" if details else code.message)


def build_retry_error(code: ErrorCode, *, retry_at: datetime, now: datetime) -> ApiError:
    return ApiError(code, retry_after_seconds=ceil((retry_at - now).total_seconds()))
