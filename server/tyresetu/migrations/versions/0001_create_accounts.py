"""Create users, territories, sign-in state, media and shops."""

import sqlalchemy as sa
from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "territories",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("default_dealer_id", sa.Uuid(), nullable=True),
        sa.Column("points_per_tyre", sa.Integer(), nullable=False),
        sa.CheckConstraint(
            "points_per_tyre >= 0", name=op.f("ck_territories_points_per_tyre_not_negative")
        ),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        "uq_territories_name", "territories", [sa.literal_column("lower(name)")], unique=True
    )

    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "role", sa.Enum("expert", "team_leader", "dealer", "admin", name="role"), nullable=False
        ),
        sa.Column(
            "status",
            sa.Enum("pending", "active", "rejected", "inactive", name="userstatus"),
            nullable=False,
        ),
        sa.Column("language_code", sa.Text(), nullable=False),
        sa.Column("territory_id", sa.Uuid(), nullable=True),
        sa.Column("team_leader_id", sa.Uuid(), nullable=True),
        sa.Column("search_text", sa.Text(), nullable=False),
        sa.Column("token_version", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "role <> 'expert' OR status <> 'active'"
            " OR (territory_id IS NOT NULL AND team_leader_id IS NOT NULL)",
            name=op.f("ck_users_active_expert_is_assigned"),
        ),
        sa.ForeignKeyConstraint(["team_leader_id"], ["users.id"]),
        sa.ForeignKeyConstraint(["territory_id"], ["territories.id"]),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("phone"),
        sa.UniqueConstraint("team_leader_id", "id"),
    )
    op.create_index("ix_users_name_id", "users", ["name", "id"])
    op.create_index("ix_users_role_status", "users", ["role", "status"])
    op.create_foreign_key(
        "fk_territories_default_dealer_id", "territories", "users", ["default_dealer_id"], ["id"]
    )

    op.create_table(
        "otp_challenges",
        sa.Column("phone", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("resend_allowed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("send_count", sa.Integer(), nullable=False),
        sa.Column("send_count_resets_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("failed_attempt_count", sa.Integer(), nullable=False),
        sa.Column("locked_until", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("phone"),
    )

    op.create_table(
        "otp_sends",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("client_address", sa.Text(), nullable=False),
        sa.Column("is_registered", sa.Boolean(), nullable=False),
        sa.Column("is_suppressed", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        "ix_otp_sends_client_address_created_at", "otp_sends", ["client_address", "created_at"]
    )
    op.create_index(
        "ix_otp_sends_is_registered_created_at", "otp_sends", ["is_registered", "created_at"]
    )

    op.create_table(
        "dealer_mappings",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("team_leader_id", sa.Uuid(), nullable=False),
        sa.Column("dealer_id", sa.Uuid(), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(["dealer_id"], ["users.id"]),
        sa.ForeignKeyConstraint(["team_leader_id"], ["users.id"]),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("team_leader_id", "dealer_id"),
    )
    op.create_index("ix_dealer_mappings_dealer_id", "dealer_mappings", ["dealer_id"])

    op.create_table(
        "audit_events",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("actor_id", sa.Uuid(), nullable=True),
        sa.Column(
            "type",
            sa.Enum(
                "role_changed",
                "status_changed",
                "phone_changed",
                "team_leader_changed",
                "territory_changed",
                "dealer_mapping_changed",
                "default_dealer_changed",
                "points_rate_changed",
                name="auditeventtype",
            ),
            nullable=False,
        ),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("territory_id", sa.Uuid(), nullable=True),
        sa.Column("old_value", sa.Text(), nullable=True),
        sa.Column("new_value", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["actor_id"], ["users.id"]),
        sa.ForeignKeyConstraint(["territory_id"], ["territories.id"]),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"]),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index("ix_audit_events_created_at_id", "audit_events", ["created_at", "id"])
    op.create_index("ix_audit_events_user_id", "audit_events", ["user_id"])

    op.create_table(
        "media",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("uploader_id", sa.Uuid(), nullable=True),
        sa.Column("uploader_phone", sa.Text(), nullable=True),
        sa.Column("kind", sa.Enum("photo", "pdf", name="mediakind"), nullable=False),
        sa.Column("content_hash", sa.Text(), nullable=False),
        sa.Column("byte_count", sa.Integer(), nullable=False),
        sa.Column(
            "preview_status",
            sa.Enum("pending", "ready", "failed", name="previewstatus"),
            nullable=True,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("attached_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["uploader_id"], ["users.id"]),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index("ix_media_content_hash", "media", ["content_hash"])
    op.create_index(
        "ix_media_pending_preview",
        "media",
        ["created_at"],
        postgresql_where=sa.text("preview_status = 'pending'"),
    )
    op.create_index(
        "ix_media_unattached",
        "media",
        ["created_at"],
        postgresql_where=sa.text("attached_at IS NULL"),
    )
    op.create_index("ix_media_uploader_id_created_at", "media", ["uploader_id", "created_at"])
    op.create_index(
        "ix_media_uploader_phone",
        "media",
        ["uploader_phone"],
        postgresql_where=sa.text("uploader_phone IS NOT NULL"),
    )

    op.create_table(
        "shops",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("expert_id", sa.Uuid(), nullable=False),
        sa.Column("shop_name", sa.Text(), nullable=False),
        sa.Column("owner_name", sa.Text(), nullable=False),
        sa.Column("address", sa.Text(), nullable=False),
        sa.Column("pincode", sa.Text(), nullable=False),
        sa.Column("secondary_phone", sa.Text(), nullable=True),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("location_accuracy_m", sa.Double(), nullable=True),
        sa.Column("is_location_manual", sa.Boolean(), nullable=False),
        sa.Column("photo_id", sa.Uuid(), nullable=False),
        sa.Column("rejection_reason", sa.Text(), nullable=True),
        sa.Column("submitted_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["expert_id"], ["users.id"]),
        sa.ForeignKeyConstraint(["photo_id"], ["media.id"]),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("expert_id"),
    )
    op.create_index("ix_shops_photo_id", "shops", ["photo_id"])
    op.create_index("ix_shops_submitted_at_id", "shops", ["submitted_at", "id"])


def downgrade() -> None:
    op.drop_constraint("fk_territories_default_dealer_id", "territories")
    op.drop_table("shops")
    op.drop_table("media")
    op.drop_table("audit_events")
    op.drop_table("dealer_mappings")
    op.drop_table("otp_sends")
    op.drop_table("otp_challenges")
    op.drop_table("users")
    op.drop_table("territories")
    op.execute("DROP TYPE role, userstatus, auditeventtype, mediakind, previewstatus")
