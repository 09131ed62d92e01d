"""Create the initial schema"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "cities",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("zone", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("center_lat", sa.Double(), nullable=False),
        sa.Column("center_lon", sa.Double(), nullable=False),
        sa.Column("min_lon", sa.Double(), nullable=False),
        sa.Column("min_lat", sa.Double(), nullable=False),
        sa.Column("max_lon", sa.Double(), nullable=False),
        sa.Column("max_lat", sa.Double(), nullable=False),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("auto_dispatch", sa.Boolean(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_cities")),
        sa.UniqueConstraint("name", name=op.f("uq_cities_name")),
    )
    op.create_table(
        "discount_codes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column("percent_off", sa.Integer(), nullable=True),
        sa.Column("amount_off_cents", sa.Integer(), nullable=True),
        sa.Column("valid_from", sa.DateTime(timezone=True), nullable=False),
        sa.Column("valid_to", sa.DateTime(timezone=True), nullable=False),
        sa.Column("max_uses", sa.Integer(), nullable=False),
        sa.Column("used_count", sa.Integer(), nullable=False),
        sa.Column("one_per_customer", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "num_nonnulls(percent_off, amount_off_cents) = 1",
            name=op.f("ck_discount_codes_one_kind"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_discount_codes")),
        sa.UniqueConstraint("code", name=op.f("uq_discount_codes_code")),
    )
    op.create_table(
        "one_time_codes",
        sa.Column(
            "purpose",
            sa.Enum(
                "sign_up",
                "sign_in",
                "password_reset",
                name="codepurpose",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("digest", sa.LargeBinary(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("issued_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("purpose", "subject", name=op.f("pk_one_time_codes")),
    )
    op.create_table(
        "outbox_emails",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("recipient", sa.Text(), nullable=False),
        sa.Column(
            "language",
            sa.Enum("fr", "en", name="language", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("message", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("attachment_filename", sa.Text(), nullable=True),
        sa.Column("attachment_content", sa.LargeBinary(), nullable=True),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("locked_until", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_outbox_emails")),
    )
    op.create_index(
        op.f("ix_outbox_emails_expires_at"), "outbox_emails", ["expires_at"], unique=False
    )
    op.create_table(
        "pending_sign_ups",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("hashed_password", sa.Text(), nullable=False),
        sa.Column("first_name", sa.Text(), nullable=False),
        sa.Column("last_name", sa.Text(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=False),
        sa.Column(
            "language",
            sa.Enum("fr", "en", name="language", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_pending_sign_ups")),
    )
    op.create_index(op.f("ix_pending_sign_ups_email"), "pending_sign_ups", ["email"], unique=False)
    op.create_table(
        "receipt_counters",
        sa.Column("series", sa.Text(), nullable=False),
        sa.Column("last_number", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("series", name=op.f("pk_receipt_counters")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "role",
            sa.Enum(
                "customer", "driver", "support", "admin", name="role", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("hashed_password", sa.Text(), nullable=False),
        sa.Column("first_name", sa.Text(), nullable=False),
        sa.Column("last_name", sa.Text(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=False),
        sa.Column(
            "language",
            sa.Enum("fr", "en", name="language", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("is_active", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    op.create_index(op.f("ix_users_phone"), "users", ["phone"], unique=False)
    op.create_table(
        "customers",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("payment_token", sa.Text(), nullable=True),
        sa.Column("card_brand", sa.Text(), nullable=True),
        sa.Column("card_last4", sa.Text(), nullable=True),
        sa.Column("card_saved_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["id"], ["users.id"], name=op.f("fk_customers_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_customers")),
    )
    op.create_table(
        "drivers",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("city_id", sa.Uuid(), nullable=False),
        sa.Column("vehicle_label", sa.Text(), nullable=False),
        sa.Column("on_duty", sa.Boolean(), nullable=False),
        sa.Column("last_lat", sa.Double(), nullable=True),
        sa.Column("last_lon", sa.Double(), nullable=True),
        sa.Column("last_fix_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["city_id"], ["cities.id"], name=op.f("fk_drivers_city_id")),
        sa.ForeignKeyConstraint(["id"], ["users.id"], name=op.f("fk_drivers_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_drivers")),
    )
    op.create_index(op.f("ix_drivers_city_id"), "drivers", ["city_id"], unique=False)
    op.create_table(
        "session_tokens",
        sa.Column("digest", sa.LargeBinary(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_session_tokens_user_id")),
        sa.PrimaryKeyConstraint("digest", name=op.f("pk_session_tokens")),
    )
    op.create_index(
        op.f("ix_session_tokens_expires_at"), "session_tokens", ["expires_at"], unique=False
    )
    op.create_index(op.f("ix_session_tokens_user_id"), "session_tokens", ["user_id"], unique=False)
    op.create_table(
        "staff_actions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("actor_id", sa.Uuid(), nullable=False),
        sa.Column("action", sa.Text(), nullable=False),
        sa.Column("subject_id", sa.Uuid(), nullable=True),
        sa.Column("details", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["actor_id"], ["users.id"], name=op.f("fk_staff_actions_actor_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_staff_actions")),
    )
    op.create_index(
        op.f("ix_staff_actions_subject_id"), "staff_actions", ["subject_id"], unique=False
    )
    op.create_table(
        "tariffs",
        sa.Column("city_id", sa.Uuid(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "ride",
                "child",
                "delivery",
                "pickup",
                "tour",
                name="ordertype",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("base_cents", sa.Integer(), nullable=False),
        sa.Column("per_km_cents", sa.Integer(), nullable=False),
        sa.Column("per_min_cents", sa.Integer(), nullable=False),
        sa.Column("tour_per30_cents", sa.Integer(), nullable=False),
        sa.Column("min_cents", sa.Integer(), nullable=False),
        sa.Column("booking_fee_cents", sa.Integer(), nullable=False),
        sa.Column("vat_basis_points", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(["city_id"], ["cities.id"], name=op.f("fk_tariffs_city_id")),
        sa.PrimaryKeyConstraint("city_id", "type", name=op.f("pk_tariffs")),
    )
    op.create_table(
        "card_setups",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("customer_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum("pending", "succeeded", "failed", name="outcome", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("locked_until", sa.DateTime(timezone=True), nullable=True),
        sa.Column("deferral_count", sa.Integer(), server_default="0", nullable=False),
        sa.ForeignKeyConstraint(
            ["customer_id"], ["customers.id"], name=op.f("fk_card_setups_customer_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_card_setups")),
    )
    op.create_index(
        op.f("ix_card_setups_customer_id"), "card_setups", ["customer_id"], unique=False
    )
    op.create_index(
        "ix_card_setups_due_at",
        "card_setups",
        ["due_at"],
        unique=False,
        postgresql_where=sa.text("due_at IS NOT NULL"),
    )
    op.create_table(
        "location_pings",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("driver_id", sa.Uuid(), nullable=False),
        sa.Column("order_id", sa.Uuid(), nullable=True),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lon", sa.Double(), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["driver_id"], ["drivers.id"], name=op.f("fk_location_pings_driver_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_location_pings")),
    )
    op.create_index(
        op.f("ix_location_pings_at"),
        "location_pings",
        ["at"],
        unique=False,
        postgresql_using="brin",
    )
    op.create_index(
        op.f("ix_location_pings_order_id"), "location_pings", ["order_id"], unique=False
    )
    op.create_table(
        "orders",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("order_reference", sa.Text(), nullable=False),
        sa.Column("quote_id", sa.Uuid(), nullable=False),
        sa.Column("customer_id", sa.Uuid(), nullable=False),
        sa.Column("city_id", sa.Uuid(), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "quoted",
                "requested",
                "assigned",
                "driver_en_route",
                "arrived",
                "in_progress",
                "completed",
                "cancelled",
                "no_driver",
                name="orderstate",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "ride",
                "child",
                "delivery",
                "pickup",
                "tour",
                name="ordertype",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("pickup_address", sa.Text(), nullable=False),
        sa.Column("pickup_lat", sa.Double(), nullable=False),
        sa.Column("pickup_lon", sa.Double(), nullable=False),
        sa.Column("dropoff_address", sa.Text(), nullable=True),
        sa.Column("dropoff_lat", sa.Double(), nullable=True),
        sa.Column("dropoff_lon", sa.Double(), nullable=True),
        sa.Column("scheduled_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("tour_minutes", sa.Integer(), nullable=True),
        sa.Column("passengers", sa.Integer(), nullable=True),
        sa.Column("child_name", sa.Text(), nullable=True),
        sa.Column("meet_contact_name", sa.Text(), nullable=True),
        sa.Column("meet_contact_phone", sa.Text(), nullable=True),
        sa.Column(
            "parcel_size",
            sa.Enum("S", "M", "L", name="parcelsize", native_enum=False, length=40),
            nullable=True,
        ),
        sa.Column("recipient_name", sa.Text(), nullable=True),
        sa.Column("recipient_phone", sa.Text(), nullable=True),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column("distance_m", sa.Integer(), nullable=False),
        sa.Column("duration_s", sa.Integer(), nullable=False),
        sa.Column("route_geometry", sa.Text(), nullable=True),
        sa.Column("rates", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column(
            "discount", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column("lines", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("quote_cents", sa.Integer(), nullable=False),
        sa.Column("discount_cents", sa.Integer(), nullable=False),
        sa.Column("total_cents", sa.Integer(), nullable=False),
        sa.Column(
            "authorization_status",
            sa.Enum(
                "valid",
                "unverified",
                "declined",
                name="authorizationstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("authorization_checked_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("locked_until", sa.DateTime(timezone=True), nullable=True),
        sa.Column("dispatch_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("no_driver_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("offered_driver_id", sa.Uuid(), nullable=True),
        sa.Column("offered_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("offer_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "declined_driver_ids", postgresql.ARRAY(sa.Uuid()), server_default="{}", nullable=False
        ),
        sa.Column(
            "unanswered_driver_ids",
            postgresql.ARRAY(sa.Uuid()),
            server_default="{}",
            nullable=False,
        ),
        sa.Column("driver_id", sa.Uuid(), nullable=True),
        sa.Column("is_active", sa.Boolean(), nullable=False),
        sa.Column("accept_by", sa.DateTime(timezone=True), nullable=True),
        sa.Column("approach_geometry", sa.Text(), nullable=True),
        sa.Column("pace_s_per_m", sa.Double(), nullable=True),
        sa.Column("pickup_code", sa.Text(), nullable=False),
        sa.Column("pickup_code_failure_count", sa.Integer(), nullable=False),
        sa.Column("handover_code", sa.Text(), nullable=False),
        sa.Column("handover_code_failure_count", sa.Integer(), nullable=False),
        sa.Column(
            "handover_method",
            sa.Enum(
                "code",
                "receiver_name",
                "support",
                name="handovermethod",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("handover_receiver_name", sa.Text(), nullable=True),
        sa.Column(
            "incident_kind",
            sa.Enum(
                "customer_absent",
                "handover_failed",
                "vehicle_problem",
                "parcel_problem",
                "accident",
                "other",
                name="incidentkind",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("incident_note", sa.Text(), nullable=True),
        sa.Column("incident_opened_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("cancel_reason", sa.Text(), nullable=True),
        sa.Column("cancellation_fee_cents", sa.Integer(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("confirmed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("service_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("arrived_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("ended_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["city_id"], ["cities.id"], name=op.f("fk_orders_city_id")),
        sa.ForeignKeyConstraint(
            ["customer_id"], ["customers.id"], name=op.f("fk_orders_customer_id")
        ),
        sa.ForeignKeyConstraint(["driver_id"], ["drivers.id"], name=op.f("fk_orders_driver_id")),
        sa.ForeignKeyConstraint(
            ["offered_driver_id"], ["drivers.id"], name=op.f("fk_orders_offered_driver_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_orders")),
        sa.UniqueConstraint("order_reference", name=op.f("uq_orders_order_reference")),
        sa.UniqueConstraint("quote_id", name=op.f("uq_orders_quote_id")),
    )
    op.create_index(
        op.f("ix_orders_city_id_service_at_id"),
        "orders",
        ["city_id", "service_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_orders_customer_id_service_at_id"),
        "orders",
        ["customer_id", "service_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_orders_driver_id_ended_at_id"),
        "orders",
        ["driver_id", "ended_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_orders_incident_opened_at"),
        "orders",
        ["incident_opened_at"],
        unique=False,
        postgresql_where=sa.text("incident_opened_at IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_orders_locked_until"),
        "orders",
        ["locked_until"],
        unique=False,
        postgresql_where=sa.text("locked_until IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_orders_meet_contact_phone"),
        "orders",
        ["meet_contact_phone"],
        unique=False,
        postgresql_where=sa.text("meet_contact_phone IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_orders_offered_driver_id"),
        "orders",
        ["offered_driver_id"],
        unique=True,
        postgresql_where=sa.text("offered_driver_id IS NOT NULL"),
    )
    op.create_index(
        "ix_orders_open",
        "orders",
        ["dispatch_at"],
        unique=False,
        postgresql_where=sa.text("confirmed_at IS NOT NULL AND ended_at IS NULL"),
    )
    op.create_index(
        "ix_orders_open_by_customer",
        "orders",
        ["customer_id"],
        unique=False,
        postgresql_where=sa.text("confirmed_at IS NOT NULL AND ended_at IS NULL"),
    )
    op.create_index(
        "ix_orders_open_by_service_at",
        "orders",
        ["service_at", "id"],
        unique=False,
        postgresql_where=sa.text("confirmed_at IS NOT NULL AND ended_at IS NULL"),
    )
    op.create_index(
        op.f("ix_orders_recipient_phone"),
        "orders",
        ["recipient_phone"],
        unique=False,
        postgresql_where=sa.text("recipient_phone IS NOT NULL"),
    )
    op.create_index(op.f("ix_orders_service_at_id"), "orders", ["service_at", "id"], unique=False)
    op.create_index(
        "uq_orders_active_driver",
        "orders",
        ["driver_id"],
        unique=True,
        postgresql_where=sa.text("is_active"),
    )
    op.create_table(
        "quotes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("customer_id", sa.Uuid(), nullable=False),
        sa.Column("city_id", sa.Uuid(), nullable=False),
        sa.Column("trip", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["city_id"], ["cities.id"], name=op.f("fk_quotes_city_id")),
        sa.ForeignKeyConstraint(
            ["customer_id"], ["customers.id"], name=op.f("fk_quotes_customer_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_quotes")),
    )
    op.create_index(op.f("ix_quotes_customer_id"), "quotes", ["customer_id"], unique=False)
    op.create_index(op.f("ix_quotes_expires_at"), "quotes", ["expires_at"], unique=False)
    op.create_table(
        "saved_addresses",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("customer_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("home", "work", "other", name="savedaddresskind", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("label", sa.Text(), nullable=True),
        sa.Column("address", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lon", sa.Double(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["customer_id"], ["customers.id"], name=op.f("fk_saved_addresses_customer_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_saved_addresses")),
    )
    op.create_index(
        op.f("ix_saved_addresses_customer_id"), "saved_addresses", ["customer_id"], unique=False
    )
    op.create_table(
        "token_deletions",
        sa.Column("token", sa.Text(), nullable=False),
        sa.Column("customer_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("locked_until", sa.DateTime(timezone=True), nullable=True),
        sa.Column("deferral_count", sa.Integer(), server_default="0", nullable=False),
        sa.ForeignKeyConstraint(
            ["customer_id"], ["customers.id"], name=op.f("fk_token_deletions_customer_id")
        ),
        sa.PrimaryKeyConstraint("token", name=op.f("pk_token_deletions")),
    )
    op.create_index(
        "ix_token_deletions_due_at",
        "token_deletions",
        ["due_at"],
        unique=False,
        postgresql_where=sa.text("due_at IS NOT NULL"),
    )
    op.create_table(
        "bills",
        sa.Column("order_id", sa.Uuid(), nullable=False),
        sa.Column("order_reference", sa.Text(), nullable=False),
        sa.Column("customer_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "open",
                "due",
                "paid",
                "released",
                "flagged",
                "written_off",
                name="billstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("amount_cents", sa.Integer(), nullable=True),
        sa.Column(
            "receipt_draft",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=True,
        ),
        sa.Column("charged_cents", sa.Integer(), nullable=True),
        sa.Column("refunded_cents", sa.Integer(), server_default="0", nullable=False),
        sa.Column("failure_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column("first_failed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("retry_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column("retry_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("locked_until", sa.DateTime(timezone=True), nullable=True),
        sa.Column("deferral_count", sa.Integer(), server_default="0", nullable=False),
        sa.CheckConstraint(
            "refunded_cents <= coalesce(charged_cents, 0)", name=op.f("ck_bills_refund_limit")
        ),
        sa.ForeignKeyConstraint(
            ["customer_id"], ["customers.id"], name=op.f("fk_bills_customer_id")
        ),
        sa.ForeignKeyConstraint(["order_id"], ["orders.id"], name=op.f("fk_bills_order_id")),
        sa.PrimaryKeyConstraint("order_id", name=op.f("pk_bills")),
    )
    op.create_index(op.f("ix_bills_customer_id"), "bills", ["customer_id"], unique=False)
    op.create_index(
        "ix_bills_due_at",
        "bills",
        ["due_at"],
        unique=False,
        postgresql_where=sa.text("due_at IS NOT NULL"),
    )
    op.create_index(
        "ix_bills_failed",
        "bills",
        ["status", "first_failed_at", "order_id"],
        unique=False,
        postgresql_where=sa.text("first_failed_at IS NOT NULL"),
    )
    op.create_table(
        "discount_redemptions",
        sa.Column("order_id", sa.Uuid(), nullable=False),
        sa.Column("discount_code_id", sa.Uuid(), nullable=False),
        sa.Column("customer_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["customer_id"], ["customers.id"], name=op.f("fk_discount_redemptions_customer_id")
        ),
        sa.ForeignKeyConstraint(
            ["discount_code_id"],
            ["discount_codes.id"],
            name=op.f("fk_discount_redemptions_discount_code_id"),
        ),
        sa.ForeignKeyConstraint(
            ["order_id"], ["orders.id"], name=op.f("fk_discount_redemptions_order_id")
        ),
        sa.PrimaryKeyConstraint("order_id", name=op.f("pk_discount_redemptions")),
    )
    op.create_index(
        op.f("ix_discount_redemptions_discount_code_id_customer_id"),
        "discount_redemptions",
        ["discount_code_id", "customer_id"],
        unique=False,
    )
    op.create_table(
        "receipts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("receipt", "credit_note", name="receiptkind", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("number", sa.Text(), nullable=False),
        sa.Column("credited_number", sa.Text(), nullable=True),
        sa.Column("issued_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "language",
            sa.Enum("fr", "en", name="language", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("operator_legal_name", sa.Text(), nullable=False),
        sa.Column("operator_address", sa.Text(), nullable=False),
        sa.Column("operator_siret", sa.Text(), nullable=False),
        sa.Column("operator_vat_number", sa.Text(), nullable=False),
        sa.Column("customer_id", sa.Uuid(), nullable=False),
        sa.Column("customer_name", sa.Text(), nullable=False),
        sa.Column("order_id", sa.Uuid(), nullable=False),
        sa.Column("order_reference", sa.Text(), nullable=False),
        sa.Column(
            "order_type",
            sa.Enum(
                "ride",
                "child",
                "delivery",
                "pickup",
                "tour",
                name="ordertype",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("city_name", sa.Text(), nullable=False),
        sa.Column("service_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("discount_code", sa.Text(), nullable=True),
        sa.Column("lines", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("vat_basis_points", sa.Integer(), nullable=False),
        sa.Column("net_cents", sa.Integer(), nullable=False),
        sa.Column("total_cents", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["customer_id"], ["users.id"], name=op.f("fk_receipts_customer_id")
        ),
        sa.ForeignKeyConstraint(["order_id"], ["orders.id"], name=op.f("fk_receipts_order_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_receipts")),
        sa.UniqueConstraint("number", name=op.f("uq_receipts_number")),
    )
    op.create_index(op.f("ix_receipts_customer_id"), "receipts", ["customer_id"], unique=False)
    op.create_index("ix_receipts_issued_at", "receipts", ["issued_at", "id"], unique=False)
    op.create_index(op.f("ix_receipts_order_id"), "receipts", ["order_id"], unique=False)
    op.create_index(
        "uq_receipts_charge",
        "receipts",
        ["order_id"],
        unique=True,
        postgresql_where=sa.text("kind = 'receipt'"),
    )
    op.create_table(
        "timeline_events",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("order_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "state_changed",
                "edited",
                "offer_sent",
                "offer_declined",
                "offer_expired",
                "code_locked",
                "incident_opened",
                "incident_resolved",
                "fee_waived",
                "authorization_declined",
                "authorization_renewed",
                "refund_payment",
                "retry_bill",
                "write_off_bill",
                name="timelineeventkind",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "state",
            sa.Enum(
                "quoted",
                "requested",
                "assigned",
                "driver_en_route",
                "arrived",
                "in_progress",
                "completed",
                "cancelled",
                "no_driver",
                name="orderstate",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("total_cents", sa.Integer(), nullable=False),
        sa.Column("actor_id", sa.Uuid(), nullable=True),
        sa.Column("driver_id", sa.Uuid(), nullable=True),
        sa.Column(
            "incident_kind",
            sa.Enum(
                "customer_absent",
                "handover_failed",
                "vehicle_problem",
                "parcel_problem",
                "accident",
                "other",
                name="incidentkind",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column(
            "changed_fields",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=True,
        ),
        sa.Column("reason", sa.Text(), nullable=True),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["actor_id"], ["users.id"], name=op.f("fk_timeline_events_actor_id")
        ),
        sa.ForeignKeyConstraint(
            ["driver_id"], ["drivers.id"], name=op.f("fk_timeline_events_driver_id")
        ),
        sa.ForeignKeyConstraint(
            ["order_id"], ["orders.id"], name=op.f("fk_timeline_events_order_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_timeline_events")),
    )
    op.create_index(
        op.f("ix_timeline_events_order_id"), "timeline_events", ["order_id"], unique=False
    )
    op.create_table(
        "tracking_links",
        sa.Column("token_digest", sa.LargeBinary(), nullable=False),
        sa.Column("order_id", sa.Uuid(), nullable=False),
        sa.Column("includes_handover_code", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["order_id"], ["orders.id"], name=op.f("fk_tracking_links_order_id")
        ),
        sa.PrimaryKeyConstraint("token_digest", name=op.f("pk_tracking_links")),
    )
    op.create_index(
        op.f("ix_tracking_links_order_id"), "tracking_links", ["order_id"], unique=False
    )
    op.create_table(
        "payments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("order_id", sa.Uuid(), nullable=False),
        sa.Column("customer_id", sa.Uuid(), nullable=False),
        sa.Column("token", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "authorized",
                "captured",
                "voided",
                "failed",
                "refunded",
                name="paymentstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "usage",
            sa.Enum(
                "candidate",
                "adopted",
                "abandoned",
                name="paymentusage",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("amount_cents", sa.Integer(), nullable=False),
        sa.Column("captured_cents", sa.Integer(), server_default="0", nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("locked_until", sa.DateTime(timezone=True), nullable=True),
        sa.Column("deferral_count", sa.Integer(), server_default="0", nullable=False),
        sa.ForeignKeyConstraint(
            ["order_id"], ["bills.order_id"], name=op.f("fk_payments_order_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_payments")),
    )
    op.create_index(
        "ix_payments_due_at",
        "payments",
        ["due_at"],
        unique=False,
        postgresql_where=sa.text("due_at IS NOT NULL"),
    )
    op.create_index(op.f("ix_payments_order_id"), "payments", ["order_id"], unique=False)
    op.create_index(
        "uq_payments_pending",
        "payments",
        ["order_id"],
        unique=True,
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.create_table(
        "unsent_receipts",
        sa.Column("receipt_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["receipt_id"], ["receipts.id"], name=op.f("fk_unsent_receipts_receipt_id")
        ),
        sa.PrimaryKeyConstraint("receipt_id", name=op.f("pk_unsent_receipts")),
    )
    op.create_table(
        "refunds",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("order_id", sa.Uuid(), nullable=False),
        sa.Column("payment_id", sa.Uuid(), nullable=False),
        sa.Column("amount_cents", sa.Integer(), nullable=False),
        sa.Column("reason", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum("pending", "succeeded", "failed", name="outcome", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("locked_until", sa.DateTime(timezone=True), nullable=True),
        sa.Column("deferral_count", sa.Integer(), server_default="0", nullable=False),
        sa.ForeignKeyConstraint(["order_id"], ["bills.order_id"], name=op.f("fk_refunds_order_id")),
        sa.ForeignKeyConstraint(
            ["payment_id"], ["payments.id"], name=op.f("fk_refunds_payment_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_refunds")),
    )
    op.create_index(
        "ix_refunds_due_at",
        "refunds",
        ["due_at"],
        unique=False,
        postgresql_where=sa.text("due_at IS NOT NULL"),
    )
    op.create_index(op.f("ix_refunds_order_id"), "refunds", ["order_id"], unique=False)


def downgrade() -> None:
    op.drop_index(op.f("ix_refunds_order_id"), table_name="refunds")
    op.drop_index(
        "ix_refunds_due_at", table_name="refunds", postgresql_where=sa.text("due_at IS NOT NULL")
    )
    op.drop_table("refunds")
    op.drop_table("unsent_receipts")
    op.drop_index(
        "uq_payments_pending", table_name="payments", postgresql_where=sa.text("status = 'pending'")
    )
    op.drop_index(op.f("ix_payments_order_id"), table_name="payments")
    op.drop_index(
        "ix_payments_due_at", table_name="payments", postgresql_where=sa.text("due_at IS NOT NULL")
    )
    op.drop_table("payments")
    op.drop_index(op.f("ix_tracking_links_order_id"), table_name="tracking_links")
    op.drop_table("tracking_links")
    op.drop_index(op.f("ix_timeline_events_order_id"), table_name="timeline_events")
    op.drop_table("timeline_events")
    op.drop_index(
        "uq_receipts_charge", table_name="receipts", postgresql_where=sa.text("kind = 'receipt'")
    )
    op.drop_index(op.f("ix_receipts_order_id"), table_name="receipts")
    op.drop_index("ix_receipts_issued_at", table_name="receipts")
    op.drop_index(op.f("ix_receipts_customer_id"), table_name="receipts")
    op.drop_table("receipts")
    op.drop_index(
        op.f("ix_discount_redemptions_discount_code_id_customer_id"),
        table_name="discount_redemptions",
    )
    op.drop_table("discount_redemptions")
    op.drop_index(
        "ix_bills_failed",
        table_name="bills",
        postgresql_where=sa.text("first_failed_at IS NOT NULL"),
    )
    op.drop_index(
        "ix_bills_due_at", table_name="bills", postgresql_where=sa.text("due_at IS NOT NULL")
    )
    op.drop_index(op.f("ix_bills_customer_id"), table_name="bills")
    op.drop_table("bills")
    op.drop_index(
        "ix_token_deletions_due_at",
        table_name="token_deletions",
        postgresql_where=sa.text("due_at IS NOT NULL"),
    )
    op.drop_table("token_deletions")
    op.drop_index(op.f("ix_saved_addresses_customer_id"), table_name="saved_addresses")
    op.drop_table("saved_addresses")
    op.drop_index(op.f("ix_quotes_expires_at"), table_name="quotes")
    op.drop_index(op.f("ix_quotes_customer_id"), table_name="quotes")
    op.drop_table("quotes")
    op.drop_index(
        "uq_orders_active_driver", table_name="orders", postgresql_where=sa.text("is_active")
    )
    op.drop_index(op.f("ix_orders_service_at_id"), table_name="orders")
    op.drop_index(
        op.f("ix_orders_recipient_phone"),
        table_name="orders",
        postgresql_where=sa.text("recipient_phone IS NOT NULL"),
    )
    op.drop_index(
        "ix_orders_open_by_service_at",
        table_name="orders",
        postgresql_where=sa.text("confirmed_at IS NOT NULL AND ended_at IS NULL"),
    )
    op.drop_index(
        "ix_orders_open_by_customer",
        table_name="orders",
        postgresql_where=sa.text("confirmed_at IS NOT NULL AND ended_at IS NULL"),
    )
    op.drop_index(
        "ix_orders_open",
        table_name="orders",
        postgresql_where=sa.text("confirmed_at IS NOT NULL AND ended_at IS NULL"),
    )
    op.drop_index(
        op.f("ix_orders_offered_driver_id"),
        table_name="orders",
        postgresql_where=sa.text("offered_driver_id IS NOT NULL"),
    )
    op.drop_index(
        op.f("ix_orders_meet_contact_phone"),
        table_name="orders",
        postgresql_where=sa.text("meet_contact_phone IS NOT NULL"),
    )
    op.drop_index(
        op.f("ix_orders_locked_until"),
        table_name="orders",
        postgresql_where=sa.text("locked_until IS NOT NULL"),
    )
    op.drop_index(
        op.f("ix_orders_incident_opened_at"),
        table_name="orders",
        postgresql_where=sa.text("incident_opened_at IS NOT NULL"),
    )
    op.drop_index(op.f("ix_orders_driver_id_ended_at_id"), table_name="orders")
    op.drop_index(op.f("ix_orders_customer_id_service_at_id"), table_name="orders")
    op.drop_index(op.f("ix_orders_city_id_service_at_id"), table_name="orders")
    op.drop_table("orders")
    op.drop_index(op.f("ix_location_pings_order_id"), table_name="location_pings")
    op.drop_index(
        op.f("ix_location_pings_at"), table_name="location_pings", postgresql_using="brin"
    )
    op.drop_table("location_pings")
    op.drop_index(
        "ix_card_setups_due_at",
        table_name="card_setups",
        postgresql_where=sa.text("due_at IS NOT NULL"),
    )
    op.drop_index(op.f("ix_card_setups_customer_id"), table_name="card_setups")
    op.drop_table("card_setups")
    op.drop_table("tariffs")
    op.drop_index(op.f("ix_staff_actions_subject_id"), table_name="staff_actions")
    op.drop_table("staff_actions")
    op.drop_index(op.f("ix_session_tokens_user_id"), table_name="session_tokens")
    op.drop_index(op.f("ix_session_tokens_expires_at"), table_name="session_tokens")
    op.drop_table("session_tokens")
    op.drop_index(op.f("ix_drivers_city_id"), table_name="drivers")
    op.drop_table("drivers")
    op.drop_table("customers")
    op.drop_index(op.f("ix_users_phone"), table_name="users")
    op.drop_table("users")
    op.drop_table("receipt_counters")
    op.drop_index(op.f("ix_pending_sign_ups_email"), table_name="pending_sign_ups")
    op.drop_table("pending_sign_ups")
    op.drop_index(op.f("ix_outbox_emails_expires_at"), table_name="outbox_emails")
    op.drop_table("outbox_emails")
    op.drop_table("one_time_codes")
    op.drop_table("discount_codes")
    op.drop_table("cities")
