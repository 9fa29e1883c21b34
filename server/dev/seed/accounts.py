from sqlalchemy import select

from dev.images.shops import render_shop
from dev.seed import account_data as data
from dev.seed.state import SeedState
from tyresetu.authorization.tokens import Registrant
from tyresetu.dealer_mappings.service import map_dealer
from tyresetu.media.service import store_upload
from tyresetu.models import Role, Shop, UserStatus
from tyresetu.registrations.schemas import (
    RegistrationDecision,
    RegistrationInput,
    RegistrationReviewInput,
)
from tyresetu.registrations.service import review_registration, submit_registration
from tyresetu.territories.schemas import TerritoryChanges, TerritoryInput
from tyresetu.territories.service import create_territory, update_territory
from tyresetu.users.schemas import UserChanges, UserInput
from tyresetu.users.service import create_user, update_user

PROGRAMME_AGE_DAYS = 110
REJECTION_REASON = "The shop's name board is not clear in the photo. Please take it again."


async def create_staff(state: SeedState) -> None:
    """Pune West gets 50 points a tyre and a default dealer; Nashik gets 40 and none."""
    state.set_clock(days_ago=PROGRAMME_AGE_DAYS)
    admin_input = UserInput(phone=data.ADMIN_PHONE, name=data.ADMIN, role=Role.ADMIN)
    admin = state.users[data.ADMIN] = await create_user(state.context, None, admin_input)
    for name in data.LEADER_BY_TERRITORY:
        territory_input = TerritoryInput(name=name, points_per_tyre=40)
        territory = await create_territory(state.context, admin, territory_input)
        state.territory_ids[name] = territory.id
    for phone, name, role, territory_name in data.STAFF:
        state.advance_clock()
        territory_id = state.territory_ids[territory_name]
        user_input = UserInput(phone=phone, name=name, role=role, territory_id=territory_id)
        user = state.users[name] = await create_user(state.context, admin, user_input)
        if role == Role.DEALER:
            leader = state.users[data.LEADER_BY_TERRITORY[territory_name]]
            await map_dealer(state.context, admin, team_leader_id=leader.id, dealer_id=user.id)
    state.advance_clock(days=1)
    default_dealer = state.users[data.DEFAULT_DEALER]
    changes = TerritoryChanges(points_per_tyre=50, default_dealer_id=default_dealer.id)
    await update_territory(state.context, admin, state.territory_ids[data.PUNE], changes)


async def register_expert(state: SeedState, sample: data.ExpertSample) -> None:
    registrant = Registrant(f"+91{sample.phone}")
    photo = render_shop(sample.shop_name, state.random)
    lat, lng = data.COORDINATES_BY_TERRITORY[sample.territory]
    body = RegistrationInput(
        shop_name=sample.shop_name,
        owner_name=sample.name,
        address=sample.address,
        pincode=sample.pincode,
        lat=round(lat + state.random.uniform(-0.03, 0.03), 5),
        lng=round(lng + state.random.uniform(-0.03, 0.03), 5),
        location_accuracy_m=state.random.randint(6, 30) if sample.territory == data.PUNE else None,
        photo_url=await store_upload(state.context, registrant, photo),
    )
    state.users[sample.name] = await submit_registration(state.context, registrant, body)


async def review_expert(state: SeedState, sample: data.ExpertSample, *, is_rejected: bool) -> None:
    approval = RegistrationReviewInput(
        decision=RegistrationDecision.APPROVE,
        territory_id=state.territory_ids[sample.territory],
        team_leader_id=state.users[data.LEADER_BY_TERRITORY[sample.territory]].id,
    )
    rejection = RegistrationReviewInput(
        decision=RegistrationDecision.REJECT, reason=REJECTION_REASON
    )
    shop_ids = await state.context.session.scalars(
        select(Shop.id).where(Shop.expert_id == state.users[sample.name].id)
    )
    state.advance_clock()
    body = rejection if is_rejected else approval
    await review_registration(state.context, state.users[data.ADMIN], shop_ids.one(), body)


async def deactivate_user(state: SeedState, name: str, *, days_ago: int) -> None:
    state.set_clock(days_ago=days_ago)
    changes = UserChanges(status=UserStatus.INACTIVE)
    await update_user(state.context, state.users[data.ADMIN], state.users[name].id, changes)


async def create_experts(state: SeedState) -> None:
    for status, samples in data.EXPERTS_BY_STATUS.items():
        is_recent = status in (UserStatus.PENDING, UserStatus.REJECTED)
        first_age_days = len(samples) if is_recent else PROGRAMME_AGE_DAYS - 5
        for index, sample in enumerate(samples):
            state.set_clock(days_ago=first_age_days - index)
            await register_expert(state, sample)
            if status != UserStatus.PENDING:
                await review_expert(state, sample, is_rejected=status == UserStatus.REJECTED)
            if status == UserStatus.INACTIVE:
                await deactivate_user(state, sample.name, days_ago=20)
