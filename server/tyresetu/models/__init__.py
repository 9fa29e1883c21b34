from tyresetu.models.audit_event import AuditEvent, AuditEventType
from tyresetu.models.base import Base
from tyresetu.models.dealer_mapping import DealerMapping
from tyresetu.models.device import Device
from tyresetu.models.follow_up import FollowUp, FollowUpMode
from tyresetu.models.lead import CLOSED_LEAD_STATUSES, Lead, LeadCategory, LeadStatus, VehicleType
from tyresetu.models.lead_event import LeadEvent, LeadEventType
from tyresetu.models.media import Media, MediaKind, MediaVariant, PreviewStatus
from tyresetu.models.notification import Notification, NotificationType, Reminder
from tyresetu.models.otp import OtpChallenge, OtpSend
from tyresetu.models.points import PointsEntry, PointsReason
from tyresetu.models.sale import ApprovedSerial, Sale, SaleMedia, SaleStatus
from tyresetu.models.shop import Shop
from tyresetu.models.territory import Territory
from tyresetu.models.user import Role, User, UserStatus

__all__ = [
    "CLOSED_LEAD_STATUSES",
    "ApprovedSerial",
    "AuditEvent",
    "AuditEventType",
    "Base",
    "DealerMapping",
    "Device",
    "FollowUp",
    "FollowUpMode",
    "Lead",
    "LeadCategory",
    "LeadEvent",
    "LeadEventType",
    "LeadStatus",
    "Media",
    "MediaKind",
    "MediaVariant",
    "Notification",
    "NotificationType",
    "OtpChallenge",
    "OtpSend",
    "PointsEntry",
    "PointsReason",
    "PreviewStatus",
    "Reminder",
    "Role",
    "Sale",
    "SaleMedia",
    "SaleStatus",
    "Shop",
    "Territory",
    "User",
    "UserStatus",
    "VehicleType",
]
