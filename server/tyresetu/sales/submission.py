from uuid import UUID

from sqlalchemy import func, select

from tyresetu.authorization.scopes import build_sale_scope
from tyresetu.context import ServiceContext
from tyresetu.core.errors import ApiError, ErrorCode
from tyresetu.core.replay import compute_request_hash, find_replayed_record
from tyresetu.core.search import normalize_search_text
from tyresetu.leads.actions import LeadAction, check_lead_action
from tyresetu.leads.transitions import apply_lead_event, lock_lead
from tyresetu.media.attachments import attach_media
from tyresetu.models import LeadEventType, NotificationType, Sale, SaleMedia, SaleStatus, User
from tyresetu.sales.events import publish_sale_change
from tyresetu.sales.schemas import SaleInput
from tyresetu.sales.serials import check_no_duplicate_serial, find_approved_serials

INVOICE_FILE_FIELD = "invoiceFileUrl"


def build_invoice_number_key(invoice_number: str) -> str:
    return normalize_search_text(invoice_number).replace("/", "")


async def list_replaced_media_ids(
    context: ServiceContext, user: User, body: SaleInput
) -> list[UUID]:
    """Return the proofs of the rejected sale that `body` replaces, which it may attach again."""
    if body.replaces_sale_id is None:
        return []
    media_ids = select(SaleMedia.media_id).where(SaleMedia.sale_id == Sale.id).scalar_subquery()
    replaced_media_ids: list[UUID] | None = await context.session.scalar(
        select(func.array(media_ids)).where(
            Sale.id == body.replaces_sale_id,
            Sale.lead_id == body.lead_id,
            Sale.status == SaleStatus.REJECTED,
            build_sale_scope(user),
        )
    )
    if replaced_media_ids is None:
        raise ApiError(ErrorCode.INVALID_REPLACED_SALE, field="replacesSaleId")
    return replaced_media_ids


async def attach_proofs(context: ServiceContext, user: User, body: SaleInput) -> set[UUID]:
    photo_urls_by_field = {
        f"tyres.{tyre_index}.photoUrls.{photo_index}": url
        for tyre_index, tyre in enumerate(body.tyres)
        for photo_index, url in enumerate(tyre.photo_urls)
    }
    media_ids_by_field = await attach_media(
        context,
        user,
        {**photo_urls_by_field, INVOICE_FILE_FIELD: body.invoice_file_url},
        pdf_fields=[INVOICE_FILE_FIELD],
        reusable_ids=await list_replaced_media_ids(context, user, body),
    )
    return set(media_ids_by_field.values())


async def create_sale(context: ServiceContext, user: User, body: SaleInput) -> None:
    session = context.session
    request_hash = compute_request_hash(user.id, body)
    if await find_replayed_record(session, Sale, body.id, request_hash):
        return
    lead = await lock_lead(context, user, body.lead_id)
    check_lead_action(user, lead, LeadAction.RECORD_SALE)
    if body.invoice_date > context.today:
        raise ApiError(ErrorCode.INVOICE_DATE_IN_FUTURE, field="invoiceDate")

    sale = Sale(
        **body.model_dump(),
        request_hash=request_hash,
        expert_id=lead.expert_id,
        recorded_by_id=user.id,
        serials=[tyre.serial for tyre in body.tyres if tyre.serial],
        invoice_number_key=build_invoice_number_key(body.invoice_number),
        status=SaleStatus.PENDING,
        created_at=context.now,
    )
    check_no_duplicate_serial(sale, await find_approved_serials(session, sale.serials))
    media_ids = await attach_proofs(context, user, body)
    session.add(sale)
    await session.flush()
    session.add_all(SaleMedia(sale_id=sale.id, media_id=media_id) for media_id in media_ids)
    await apply_lead_event(context, lead, LeadEventType.SALE_SUBMITTED, actor=user)
    await publish_sale_change(context, sale, lead, NotificationType.SALE_SUBMITTED)
