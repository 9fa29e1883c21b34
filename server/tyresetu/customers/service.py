from uuid import UUID

from sqlalchemy import ColumnElement, delete, select, union, update

from tyresetu.context import ServiceContext
from tyresetu.core.errors import ApiError, ErrorCode
from tyresetu.leads.transitions import apply_lead_event
from tyresetu.live_updates.publisher import publish_lead_event
from tyresetu.media.deletion import delete_media
from tyresetu.models import (
    FollowUp,
    Lead,
    LeadEvent,
    LeadEventType,
    LeadStatus,
    Media,
    Notification,
    PointsEntry,
    Sale,
    SaleMedia,
    Shop,
)

ERASED_CUSTOMER_NAME = "Erased customer"
ERASED_TEXT = "Erased"


async def erase_customer(context: ServiceContext, phone: str) -> int:
    """Erase the customer from every lead with `phone` and return the lead count.

    The leads, sales and points remain, so balances and reports keep their totals. An open lead is
    closed as lost. A pending sale blocks the erasure, because its review needs the invoice.
    """
    session = context.session
    result = await session.scalars(
        select(Lead).where(Lead.customer_phone == phone).with_for_update(key_share=True)
    )
    leads = result.all()
    for lead in leads:
        await anonymize_lead(context, lead)

    lead_ids = [lead.id for lead in leads]
    sale_ids = select(Sale.id).where(Sale.lead_id.in_(lead_ids))
    # Any free text may name the customer.
    for model, text_column, belongs_to_customer in (
        (FollowUp, FollowUp.note, FollowUp.lead_id.in_(lead_ids)),
        (LeadEvent, LeadEvent.reason, LeadEvent.lead_id.in_(lead_ids)),
        (Sale, Sale.reject_reason, Sale.lead_id.in_(lead_ids)),
        (PointsEntry, PointsEntry.reversal_reason, PointsEntry.sale_id.in_(sale_ids)),
    ):
        await session.execute(
            update(model)
            .where(belongs_to_customer, text_column.is_not(None))
            .values({text_column: ERASED_TEXT})
        )
    await session.execute(delete(Notification).where(Notification.lead_id.in_(lead_ids)))
    await delete_media(context, build_customer_media_filter(lead_ids))
    return len(leads)


def build_customer_media_filter(lead_ids: list[UUID]) -> ColumnElement[bool]:
    events = select(LeadEvent).where(LeadEvent.lead_id.in_(lead_ids)).subquery()
    participant_ids = union(select(events.c.actor_id), select(events.c.dealer_id))
    media_ids = union(
        select(Lead.vehicle_photo_id).where(Lead.id.in_(lead_ids)),
        select(SaleMedia.media_id).join(Sale).where(Sale.lead_id.in_(lead_ids)),
        # A replaced photo or the invoice of a refused sale has no link to its lead. Deleting an
        # unrelated upload with them is harmless: a phone repeats one that a queued record needs.
        select(Media.id)
        .where(Media.attached_at.is_(None), Media.uploader_id.in_(participant_ids))
        .correlate(None),
    )
    return Media.id.in_(media_ids) & Media.id.not_in(select(Shop.photo_id))


async def anonymize_lead(context: ServiceContext, lead: Lead) -> None:
    if lead.status == LeadStatus.SALE_SUBMITTED:
        raise ApiError(ErrorCode.SALE_ALREADY_SUBMITTED, lead_id=str(lead.id))
    lead.customer_name = ERASED_CUSTOMER_NAME
    lead.customer_phone = lead.reg_number = ""
    lead.make_model = lead.tyre_size = lead.notes = None
    lead.updated_at = context.now
    if lead.status != LeadStatus.WON:
        lead.lost_reason = ERASED_TEXT
    if lead.closed_at is None:
        await apply_lead_event(context, lead, LeadEventType.CLOSED_AS_LOST, actor=None)
    publish_lead_event(context.session, lead=lead)
