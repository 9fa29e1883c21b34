"""Create leads, their timeline and follow-ups."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS pg_trgm")
    op.create_table(
        "leads",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("request_hash", sa.Text(), nullable=False),
        sa.Column("expert_id", sa.Uuid(), nullable=False),
        sa.Column("team_leader_id", sa.Uuid(), nullable=False),
        sa.Column("dealer_id", sa.Uuid(), nullable=True),
        sa.Column("territory_id", sa.Uuid(), nullable=False),
        sa.Column("customer_name", sa.Text(), nullable=False),
        sa.Column("customer_phone", sa.Text(), nullable=False),
        sa.Column(
            "vehicle_type",
            sa.Enum(
                "two_wheeler", "three_wheeler", "car", "lcv", "truck", "tractor", name="vehicletype"
            ),
            nullable=False,
        ),
        sa.Column("reg_number", sa.Text(), nullable=False),
        sa.Column("make_model", sa.Text(), nullable=True),
        sa.Column("tyre_size", sa.Text(), nullable=True),
        sa.Column("tyre_conditions", postgresql.JSONB(), nullable=False),
        sa.Column("vehicle_photo_id", sa.Uuid(), nullable=False),
        sa.Column("category", sa.Enum("hot", "warm", "cold", name="leadcategory"), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "open",
                "allotted",
                "in_progress",
                "sale_submitted",
                "won",
                "lost",
                name="leadstatus",
            ),
            nullable=False,
        ),
        sa.Column("lost_reason", sa.Text(), nullable=True),
        sa.Column("notes", sa.Text(), nullable=True),
        sa.Column("next_follow_up_date", sa.Date(), nullable=True),
        sa.Column("follow_up_count", sa.Integer(), nullable=False),
        sa.Column("search_text", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("closed_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "(status NOT IN ('won', 'lost')) = (closed_at IS NULL)",
            name=op.f("ck_leads_closed_at_matches_status"),
        ),
        sa.CheckConstraint(
            "closed_at IS NULL OR next_follow_up_date IS NULL",
            name=op.f("ck_leads_closed_has_no_due_date"),
        ),
        sa.ForeignKeyConstraint(["dealer_id"], ["users.id"]),
        sa.ForeignKeyConstraint(
            ["team_leader_id", "expert_id"],
            ["users.team_leader_id", "users.id"],
            onupdate="CASCADE",
        ),
        sa.ForeignKeyConstraint(["territory_id"], ["territories.id"]),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        "ix_leads_closed_at",
        "leads",
        ["closed_at"],
        postgresql_include=["status", "territory_id", "expert_id"],
        postgresql_where=sa.text("closed_at IS NOT NULL"),
    )
    op.create_index(
        "ix_leads_created_at_id",
        "leads",
        ["created_at", "id"],
        postgresql_include=["territory_id", "expert_id"],
    )
    op.create_index("ix_leads_dealer_id_created_at_id", "leads", ["dealer_id", "created_at", "id"])
    op.create_index(
        "ix_leads_dealer_id_status_category",
        "leads",
        ["dealer_id", "status", "category"],
        postgresql_include=["next_follow_up_date"],
    )
    op.create_index(
        "ix_leads_expert_id_closed_at",
        "leads",
        ["expert_id", "closed_at"],
        postgresql_include=["status"],
        postgresql_where=sa.text("closed_at IS NOT NULL"),
    )
    op.create_index("ix_leads_expert_id_created_at_id", "leads", ["expert_id", "created_at", "id"])
    op.create_index(
        "ix_leads_expert_id_status_category",
        "leads",
        ["expert_id", "status", "category"],
        postgresql_include=["next_follow_up_date", "dealer_id"],
    )
    op.create_index(
        "ix_leads_next_follow_up_date",
        "leads",
        ["next_follow_up_date"],
        postgresql_where=sa.text("next_follow_up_date IS NOT NULL"),
    )
    op.create_index(
        "ix_leads_open",
        "leads",
        ["created_at", "id"],
        postgresql_where=sa.text("status NOT IN ('won', 'lost')"),
    )
    op.create_index(
        "ix_leads_open_dealer",
        "leads",
        ["dealer_id", "created_at", "id"],
        postgresql_where=sa.text("status NOT IN ('won', 'lost')"),
    )
    op.create_index(
        "ix_leads_open_team",
        "leads",
        ["team_leader_id", "created_at", "id"],
        postgresql_where=sa.text("status NOT IN ('won', 'lost')"),
    )
    op.create_index("ix_leads_reg_number", "leads", ["reg_number"])
    op.create_index(
        "ix_leads_search_text",
        "leads",
        ["search_text"],
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )
    op.create_index(
        "ix_leads_search_characters",
        "leads",
        [sa.text("string_to_array(search_text, NULL::text)")],
        postgresql_using="gin",
    )
    op.create_index("ix_leads_status_created_at_id", "leads", ["status", "created_at", "id"])
    op.create_index("ix_leads_status_category", "leads", ["status", "category"])
    op.create_index(
        "ix_leads_team_leader_id_created_at_id", "leads", ["team_leader_id", "created_at", "id"]
    )
    op.create_index(
        "ix_leads_team_leader_id_status_category",
        "leads",
        ["team_leader_id", "status", "category"],
        postgresql_include=["next_follow_up_date", "dealer_id"],
    )
    op.create_index("ix_leads_vehicle_photo_id", "leads", ["vehicle_photo_id"])
    # A larger sample lets the planner tell a rare search term from a common one.
    op.execute("ALTER TABLE leads ALTER COLUMN search_text SET STATISTICS 1000")
    # Index-only counts need a current visibility map, so vacuum after 1% of rows change.
    op.execute(
        "ALTER TABLE leads SET"
        " (autovacuum_vacuum_scale_factor = 0.01, autovacuum_vacuum_insert_scale_factor = 0.01)"
    )

    op.create_table(
        "lead_events",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("lead_id", sa.Uuid(), nullable=False),
        sa.Column("actor_id", sa.Uuid(), nullable=True),
        sa.Column(
            "type",
            sa.Enum(
                "created",
                "allotted",
                "dealer_removed",
                "follow_up_started",
                "category_changed",
                "details_edited",
                "sale_submitted",
                "sale_approved",
                "sale_rejected",
                "closed_as_lost",
                "reopened",
                name="leadeventtype",
            ),
            nullable=False,
        ),
        sa.Column("status", postgresql.ENUM(name="leadstatus", create_type=False), nullable=False),
        sa.Column("dealer_id", sa.Uuid(), nullable=True),
        sa.Column(
            "category", postgresql.ENUM(name="leadcategory", create_type=False), nullable=True
        ),
        sa.Column("reason", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["actor_id"], ["users.id"]),
        sa.ForeignKeyConstraint(["dealer_id"], ["users.id"]),
        sa.ForeignKeyConstraint(["lead_id"], ["leads.id"]),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index("ix_lead_events_lead_id", "lead_events", ["lead_id"])

    op.create_table(
        "follow_ups",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("request_hash", sa.Text(), nullable=False),
        sa.Column("lead_id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("mode", sa.Enum("call", "visit", "sms", name="followupmode"), nullable=False),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("next_date", sa.Date(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["author_id"], ["users.id"]),
        sa.ForeignKeyConstraint(["lead_id"], ["leads.id"]),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index("ix_follow_ups_lead_id", "follow_ups", ["lead_id"])


def downgrade() -> None:
    op.drop_table("follow_ups")
    op.drop_table("lead_events")
    op.drop_table("leads")
    op.execute("DROP TYPE vehicletype, leadcategory, leadstatus, leadeventtype, followupmode")
