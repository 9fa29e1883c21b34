"""Create sales and the points ledger."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.create_table(
        "sales",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("request_hash", sa.Text(), nullable=False),
        sa.Column("lead_id", sa.Uuid(), nullable=False),
        sa.Column("expert_id", sa.Uuid(), nullable=False),
        sa.Column("recorded_by_id", sa.Uuid(), nullable=False),
        sa.Column("replaces_sale_id", sa.Uuid(), nullable=True),
        sa.Column("is_brand_tyre", sa.Boolean(), nullable=False),
        sa.Column("quantity", sa.Integer(), nullable=False),
        sa.Column("tyres", postgresql.JSONB(), nullable=False),
        sa.Column("serials", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("invoice_number", sa.Text(), nullable=False),
        sa.Column("invoice_number_key", sa.Text(), nullable=False),
        sa.Column("invoice_date", sa.Date(), nullable=False),
        sa.Column("amount", sa.Numeric(precision=12, scale=2), nullable=False),
        sa.Column("invoice_file_url", sa.Text(), nullable=False),
        sa.Column(
            "status", sa.Enum("pending", "approved", "rejected", name="salestatus"), nullable=False
        ),
        sa.Column("reviewer_id", sa.Uuid(), nullable=True),
        sa.Column("reject_reason", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("reviewed_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint("amount > 0", name=op.f("ck_sales_amount_positive")),
        sa.CheckConstraint("quantity BETWEEN 1 AND 10", name=op.f("ck_sales_quantity_in_range")),
        sa.ForeignKeyConstraint(["expert_id"], ["users.id"]),
        sa.ForeignKeyConstraint(["lead_id"], ["leads.id"]),
        sa.ForeignKeyConstraint(["recorded_by_id"], ["users.id"]),
        sa.ForeignKeyConstraint(["replaces_sale_id"], ["sales.id"]),
        sa.ForeignKeyConstraint(["reviewer_id"], ["users.id"]),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index("ix_sales_created_at_id", "sales", ["created_at", "id"])
    op.create_index("ix_sales_expert_id_created_at_id", "sales", ["expert_id", "created_at", "id"])
    op.create_index(
        "ix_sales_expert_id_status_created_at_id",
        "sales",
        ["expert_id", "status", "created_at", "id"],
    )
    op.create_index("ix_sales_lead_id", "sales", ["lead_id"])
    op.create_index(
        "ix_sales_recorded_by_id_created_at_id", "sales", ["recorded_by_id", "created_at", "id"]
    )
    op.create_index(
        "ix_sales_recorded_by_id_invoice_number_key",
        "sales",
        ["recorded_by_id", "invoice_number_key"],
    )
    op.create_index(
        "ix_sales_recorded_by_id_status_created_at_id",
        "sales",
        ["recorded_by_id", "status", "created_at", "id"],
    )
    op.create_index(
        "ix_sales_serials",
        "sales",
        ["serials"],
        postgresql_using="gin",
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.create_index("ix_sales_status_created_at_id", "sales", ["status", "created_at", "id"])
    op.create_index(
        "uq_sales_pending_or_approved_lead",
        "sales",
        ["lead_id"],
        unique=True,
        postgresql_where=sa.text("status IN ('pending', 'approved')"),
    )

    op.create_table(
        "sale_media",
        sa.Column("sale_id", sa.Uuid(), nullable=False),
        sa.Column("media_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(["media_id"], ["media.id"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["sale_id"], ["sales.id"]),
        sa.PrimaryKeyConstraint("sale_id", "media_id"),
    )
    op.create_index("ix_sale_media_media_id", "sale_media", ["media_id"])

    op.create_table(
        "approved_serials",
        sa.Column("serial", sa.Text(), nullable=False),
        sa.Column("sale_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(["sale_id"], ["sales.id"]),
        sa.PrimaryKeyConstraint("serial"),
    )

    op.create_table(
        "points_entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("expert_id", sa.Uuid(), nullable=False),
        sa.Column("sale_id", sa.Uuid(), nullable=False),
        sa.Column("recorded_by_id", sa.Uuid(), nullable=False),
        sa.Column("territory_id", sa.Uuid(), nullable=False),
        sa.Column("points", sa.Integer(), nullable=False),
        sa.Column("points_per_tyre", sa.Integer(), nullable=False),
        sa.Column(
            "reason", sa.Enum("sale_approved", "reversal", name="pointsreason"), nullable=False
        ),
        sa.Column("reversal_reason", sa.Text(), nullable=True),
        sa.Column("created_by_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "(reason = 'sale_approved' AND points > 0) OR (reason = 'reversal' AND points < 0)",
            name=op.f("ck_points_entries_sign_matches_reason"),
        ),
        sa.ForeignKeyConstraint(["created_by_id"], ["users.id"]),
        sa.ForeignKeyConstraint(["expert_id"], ["users.id"]),
        sa.ForeignKeyConstraint(["recorded_by_id"], ["users.id"]),
        sa.ForeignKeyConstraint(["sale_id"], ["sales.id"]),
        sa.ForeignKeyConstraint(["territory_id"], ["territories.id"]),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("sale_id", "reason"),
    )
    op.create_index(
        "ix_points_entries_created_at_id",
        "points_entries",
        ["created_at", "id"],
        postgresql_include=["points", "territory_id", "expert_id"],
    )
    op.create_index(
        "ix_points_entries_expert_id_created_at_id",
        "points_entries",
        ["expert_id", "created_at", "id"],
        postgresql_include=["points"],
    )
    op.create_index(
        "ix_points_entries_recorded_by_id_created_at_id",
        "points_entries",
        ["recorded_by_id", "created_at", "id"],
        postgresql_include=["points"],
    )
    op.create_index("ix_points_entries_points", "points_entries", ["points"])
    # Index-only totals need a current visibility map, so vacuum after 1% of rows change.
    for table_name in ("sales", "points_entries"):
        op.execute(
            f"ALTER TABLE {table_name} SET"
            " (autovacuum_vacuum_scale_factor = 0.01, autovacuum_vacuum_insert_scale_factor = 0.01)"
        )


def downgrade() -> None:
    op.drop_table("points_entries")
    op.drop_table("approved_serials")
    op.drop_table("sale_media")
    op.drop_table("sales")
    op.execute("DROP TYPE salestatus, pointsreason")
