from datetime import timedelta
from random import Random

from dev.images.vehicles import render_vehicle
from dev.seed.account_data import NASHIK
from dev.seed.lead_data import LeadSample, Outcome
from dev.seed.sales import create_sale_history
from dev.seed.state import SeedState
from tyresetu.leads.allotment import allot_lead
from tyresetu.leads.follow_ups import create_follow_up
from tyresetu.leads.schemas import FollowUpInput, LeadInput, TyreCondition, TyreInspectionInput
from tyresetu.leads.service import close_lead, create_lead
from tyresetu.leads.tyre_layouts import TYRE_LAYOUTS
from tyresetu.media.service import store_upload
from tyresetu.models import FollowUpMode, Lead, LeadCategory, User

NOTES_BY_CATEGORY = {
    LeadCategory.HOT: ["Wants new tyres before a long trip.", "Second puncture this month.", None],
    LeadCategory.WARM: ["Will buy after next salary.", "Call after 6 pm.", None],
    LeadCategory.COLD: ["Came in for air only.", None],
}
FOLLOW_UPS = [
    (FollowUpMode.CALL, "Gave the price. Will come to the shop."),
    (FollowUpMode.CALL, "Interested. Asked about the warranty."),
    (FollowUpMode.VISIT, "Came to see the tyres. Wants free fitting."),
    (FollowUpMode.SMS, "Sent the price and the shop address."),
]
LOST_REASONS = ["Bought elsewhere", "Price too high", "Not reachable", "Sold the vehicle"]
DUE_IN_DAYS_BY_OUTCOME = {
    Outcome.FOLLOW_UP_OVERDUE: -2,
    Outcome.FOLLOW_UP_DUE: 0,
    Outcome.FOLLOW_UP_LATER: 3,
}


def build_inspection(sample: LeadSample, random: Random) -> list[TyreInspectionInput]:
    layouts = TYRE_LAYOUTS[sample.vehicle.type]
    positions = next(layout for layout in layouts if len(layout) >= sample.tyre_count)
    is_hot = sample.category == LeadCategory.HOT
    tyres = [TyreInspectionInput(position=name, condition=TyreCondition.GOOD) for name in positions]
    for tyre in tyres[: sample.tyre_count]:
        tyre.condition = TyreCondition.REPLACE_NOW if is_hot else TyreCondition.WORN
        tyre.tread_mm = round(random.uniform(0.8, 1.6) if is_hot else random.uniform(2.2, 3.5), 1)
    if is_hot and len(tyres) > sample.tyre_count:
        condition = random.choice([TyreCondition.WORN, TyreCondition.DAMAGED])
        tyres[sample.tyre_count].condition = condition
    return tyres


async def capture_lead(state: SeedState, expert: User, sample: LeadSample) -> Lead:
    random = state.random
    district = 15 if expert.territory_id == state.territory_ids[NASHIK] else random.choice([12, 14])
    series = "".join(random.choices("ABCDEFGHJKLMNPRSTUVW", k=2))
    photo = render_vehicle(sample.vehicle.type, random)
    body = LeadInput(
        id=state.generate_id(),
        customer_name=sample.customer_name,
        customer_phone=f"98765{random.randint(10000, 99999)}",
        vehicle_type=sample.vehicle.type,
        reg_number=f"MH{district}{series}{random.randint(1000, 9999)}",
        make_model=sample.vehicle.make_model,
        tyre_size=sample.vehicle.tyre_size,
        tyre_conditions=build_inspection(sample, random),
        vehicle_photo_url=await store_upload(state.context, expert, photo),
        category=sample.category,
        notes=random.choice(NOTES_BY_CATEGORY[sample.category]),
    )
    await create_lead(state.context, expert, body)
    return await state.context.session.get_one(Lead, body.id)


async def add_follow_up(state: SeedState, author: User, lead: Lead, outcome: Outcome) -> None:
    mode, note = state.random.choice(FOLLOW_UPS)
    body = FollowUpInput(id=state.generate_id(), mode=mode, note=note)
    if outcome in DUE_IN_DAYS_BY_OUTCOME:
        body.next_date = state.present_context.today + timedelta(DUE_IN_DAYS_BY_OUTCOME[outcome])
    state.advance_clock()
    await create_follow_up(state.context, author, lead.id, body)


async def create_lead_history(state: SeedState, expert: User, sample: LeadSample) -> None:
    session = state.context.session
    state.set_clock(days_ago=sample.age_days)
    lead = await capture_lead(state, expert, sample)
    leader = await session.get_one(User, lead.team_leader_id)
    if sample.dealer:
        state.advance_clock()
        await allot_lead(state.context, leader, lead.id, state.users[sample.dealer].id)
    if sample.outcome == Outcome.NEW:
        return
    dealer = await session.get_one(User, lead.dealer_id)
    await add_follow_up(state, dealer, lead, sample.outcome)
    if sample.outcome in DUE_IN_DAYS_BY_OUTCOME:
        return
    state.advance_clock(days=1)
    if sample.outcome == Outcome.LOST:
        await close_lead(state.context, dealer, lead.id, state.random.choice(LOST_REASONS))
    else:
        seller = expert if sample.sale.is_recorded_by_expert else dealer
        await create_sale_history(state, lead, sample, seller=seller, reviewer=leader)
