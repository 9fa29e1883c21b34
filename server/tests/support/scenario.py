"""A caller of every role and status, and one record of every kind, owned by one team."""

from dataclasses import dataclass
from datetime import date

from tyresetu.authorization.tokens import Registrant
from tyresetu.media.urls import build_media_url
from tyresetu.models import DealerMapping, Notification, PointsEntry, Reminder, Role

INACTIVE_CALLERS = {f"inactive_{role}" for role in Role}
UNAPPROVED_CALLERS = {"pending_expert", "rejected_expert"}
TEAM_CALLERS = {"expert", "dealer", "leader"}
# The other expert and other dealer work for the same leader, but not on the scenario's leads.
OTHER_CALLERS = {"other_expert", "other_dealer", "other_leader"}
ACTIVE_CALLERS = TEAM_CALLERS | OTHER_CALLERS | {"admin"}
SIGNED_IN_CALLERS = ACTIVE_CALLERS | UNAPPROVED_CALLERS
ALL_CALLERS = SIGNED_IN_CALLERS | INACTIVE_CALLERS | {"registrant", "anonymous"}


@dataclass
class Scenario:
    callers: dict
    # What the {placeholders} of a route case stand for.
    values: dict


async def create_callers(factory, team):
    callers = {
        "anonymous": None,
        "registrant": Registrant("+919876500099"),
        "expert": team.expert,
        "dealer": team.dealer,
        "leader": team.leader,
        "other_expert": await factory.create_expert(team.leader),
        "other_dealer": await factory.create_user(Role.DEALER),
        "other_leader": await factory.create_user(Role.TEAM_LEADER, territory_id=team.territory.id),
        "admin": await factory.create_user(Role.ADMIN),
        "pending_expert": await factory.create_user(Role.EXPERT, status="pending"),
        "rejected_expert": await factory.create_user(Role.EXPERT, status="rejected"),
    }
    for role in Role:
        callers[f"inactive_{role}"] = await factory.create_user(role, status="inactive")
    return callers


async def create_credited_sale(factory, team):
    lead = await factory.create_lead(team.expert, team.dealer, "won")
    sale = await factory.create_sale(lead, team.dealer, status="approved")
    await factory.insert_record(
        PointsEntry(
            expert_id=team.expert.id,
            sale_id=sale.id,
            recorded_by_id=team.dealer.id,
            territory_id=team.territory.id,
            points=50,
            points_per_tyre=50,
            reason="sale_approved",
            created_by_id=team.leader.id,
            created_at=factory.clock(),
        )
    )
    return sale


async def create_lead_with_reminder(factory, team):
    due_date = date(2026, 6, 20)
    lead = await factory.create_lead(team.expert, team.dealer, next_follow_up_date=due_date)
    recipient = {"lead_id": lead.id, "user_id": team.dealer.id}
    params = dict.fromkeys(["customer_name", "points", "reason", "due_date"])
    await factory.insert_record(Reminder(**recipient, due_date=due_date))
    await factory.insert_record(
        Notification(**recipient, type="lead_allotted", params=params, created_at=factory.clock())
    )
    return lead


async def create_scenario(factory):
    team = await factory.create_team()
    callers = await create_callers(factory, team)
    lead = await create_lead_with_reminder(factory, team)
    submitted_lead = await factory.create_lead(team.expert, team.dealer, "sale_submitted")
    sale = await factory.create_sale(submitted_lead, team.dealer)
    await factory.create_shop(callers["rejected_expert"])
    # The dealer serves both leaders.
    await factory.insert_record(
        DealerMapping(team_leader_id=callers["other_leader"].id, dealer_id=team.dealer.id)
    )
    records = {
        **{name: callers[name] for name in ACTIVE_CALLERS},
        "territory": team.territory,
        "lead": lead,
        "lost_lead": await factory.create_lead(team.expert, team.dealer, "lost"),
        "sale": sale,
        "approved_sale": await create_credited_sale(factory, team),
        "registration": await factory.create_shop(callers["pending_expert"]),
        "user": team.expert,
        "mapping": await factory.insert_record(
            DealerMapping(team_leader_id=team.leader.id, dealer_id=callers["other_dealer"].id)
        ),
    }
    media_urls = {
        "vehicle_photo_url": build_media_url(lead.vehicle_photo_id),
        "invoice_url": sale.invoice_file_url,
        "shop_photo_url": build_media_url((await factory.create_shop(team.expert)).photo_id),
        "registration_photo_url": build_media_url(records["registration"].photo_id),
        "unattached_photo_url": build_media_url((await factory.create_media(team.expert)).id),
    }
    record_ids = {f"{name}_id": str(record.id) for name, record in records.items()}
    return Scenario(callers, record_ids | media_urls)
