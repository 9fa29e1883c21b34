from datetime import timedelta
from decimal import Decimal

from dev.images.proofs import Invoice, render_invoice, render_tyre
from dev.seed.account_data import ADMIN
from dev.seed.lead_data import LeadSample, Outcome
from dev.seed.state import SeedState
from tyresetu.media.service import store_upload
from tyresetu.models import Lead, User
from tyresetu.sales.review import reverse_sale, review_sale
from tyresetu.sales.schemas import SaleDecision, SaleInput, SaleReviewInput, SaleTyreInput
from tyresetu.sales.submission import create_sale

APPROVAL = SaleReviewInput(decision=SaleDecision.APPROVE)
REJECTION = SaleReviewInput(
    decision=SaleDecision.REJECT, reason="The invoice has no shop stamp. Please send a stamped one."
)


async def build_tyres(state: SeedState, seller: User, sample: LeadSample) -> list[SaleTyreInput]:
    """In a pending sale the last two tyres have a photo, and the very last has no serial."""
    first_number = state.random.randint(3_000_000, 9_000_000)
    serials = [f"K7A{first_number + index}" for index in range(sample.tyre_count)]
    serials[0] = sample.sale.first_serial or serials[0]
    tyres = [SaleTyreInput(serial=serial) for serial in serials]
    if sample.outcome == Outcome.SALE_PENDING:
        for tyre, serial in zip(tyres[-2:], serials[-2:], strict=True):
            photo = render_tyre(serial, state.random)
            tyre.photo_urls = [await store_upload(state.context, seller, photo)]
        tyres[-1].serial = None
    return tyres


async def build_sale(state: SeedState, seller: User, lead: Lead, sample: LeadSample) -> SaleInput:
    initials = "".join(word[0] for word in seller.name.split())
    invoice = Invoice(
        seller_name=seller.name,
        customer_name=lead.customer_name,
        reg_number=lead.reg_number,
        number=sample.sale.invoice_number or f"{initials}/{state.random.randint(1000, 9999)}",
        issue_date=state.context.today - timedelta(sample.sale.invoice_age_days),
        tyre_size=sample.vehicle.tyre_size,
        quantity=sample.tyre_count,
        amount=sample.tyre_count * sample.vehicle.tyre_price,
    )
    invoice_file = render_invoice(invoice, "PDF" if sample.sale.has_pdf_invoice else "JPEG")
    return SaleInput(
        id=state.generate_id(),
        lead_id=lead.id,
        is_brand_tyre=sample.sale.is_brand_tyre,
        quantity=invoice.quantity,
        tyres=await build_tyres(state, seller, sample),
        invoice_number=invoice.number,
        invoice_date=invoice.issue_date,
        amount=Decimal(invoice.amount),
        invoice_file_url=await store_upload(state.context, seller, invoice_file),
    )


async def create_sale_history(
    state: SeedState, lead: Lead, sample: LeadSample, *, seller: User, reviewer: User
) -> None:
    body = await build_sale(state, seller, lead, sample)
    await create_sale(state.context, seller, body)
    if sample.outcome == Outcome.SALE_PENDING:
        return
    state.advance_clock()
    review = REJECTION if sample.outcome == Outcome.SALE_REJECTED else APPROVAL
    await review_sale(state.context, reviewer, body.id, review)
    if sample.outcome == Outcome.REVERSED:
        state.advance_clock(days=2)
        await reverse_sale(state.context, state.users[ADMIN], body.id, "Tyres returned")
