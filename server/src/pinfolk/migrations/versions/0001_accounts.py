"""Create the extensions and the account tables."""

from uuid import UUID

import sqlalchemy as sa
from alembic import op

revision = "0001"
down_revision = None


def build_user_id_column(*, primary_key: bool = False) -> sa.Column[UUID]:
    return sa.Column(
        "user_id",
        sa.Uuid(),
        sa.ForeignKey("users.id", ondelete="CASCADE"),
        nullable=False,
        primary_key=primary_key,
        index=not primary_key,
    )


def upgrade() -> None:
    for extension in ("postgis", "pg_trgm", "unaccent"):
        op.execute(f"CREATE EXTENSION IF NOT EXISTS {extension}")

    timestamp = sa.DateTime(timezone=True)
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("email", sa.Text(), nullable=False, unique=True),
        sa.Column("is_email_confirmed", sa.Boolean(), nullable=False),
        sa.Column("password_hash", sa.Text()),
        sa.Column("display_name", sa.String(40)),
        sa.Column("username", sa.Text(), nullable=False),
        sa.Column("phone", sa.Text()),
        sa.Column("avatar_key", sa.Text()),
        sa.Column("notify_recommendations", sa.Boolean(), nullable=False, server_default=sa.true()),
        sa.Column("notify_friend_requests", sa.Boolean(), nullable=False, server_default=sa.true()),
        sa.Column("notify_like_ins", sa.Boolean(), nullable=False, server_default=sa.true()),
        sa.Column("created_at", timestamp, nullable=False, server_default=sa.func.now()),
        sa.CheckConstraint("username = lower(username)", name="username_lowercase"),
    )
    op.create_index(
        "ix_users_username",
        "users",
        ["username"],
        unique=True,
        postgresql_ops={"username": "text_pattern_ops"},
    )
    op.create_table(
        "user_sessions",
        sa.Column("id", sa.Uuid(), primary_key=True),
        build_user_id_column(),
        sa.Column("push_token", sa.Text(), unique=True),
        sa.Column("push_platform", sa.Text()),
        sa.Column("created_at", timestamp, nullable=False, server_default=sa.func.now()),
        sa.Column("expires_at", timestamp, nullable=False),
    )
    op.create_table(
        "external_identities",
        sa.Column("provider", sa.Text(), primary_key=True),
        sa.Column("subject", sa.Text(), primary_key=True),
        build_user_id_column(),
    )
    op.create_table(
        "email_codes",
        build_user_id_column(primary_key=True),
        sa.Column("purpose", sa.Text(), primary_key=True),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", timestamp, nullable=False),
    )
    op.create_table(
        "idempotency_keys",
        build_user_id_column(primary_key=True),
        sa.Column("key", sa.Text(), primary_key=True),
        sa.Column("created_at", timestamp, nullable=False, server_default=sa.func.now()),
    )
    op.create_table(
        "feedback",
        sa.Column("id", sa.Uuid(), primary_key=True),
        build_user_id_column(),
        sa.Column("text", sa.String(2000), nullable=False),
        sa.Column("screenshot_id", sa.Text()),
        sa.Column("created_at", timestamp, nullable=False, server_default=sa.func.now()),
    )


def downgrade() -> None:
    op.drop_table("feedback")
    op.drop_table("idempotency_keys")
    op.drop_table("email_codes")
    op.drop_table("external_identities")
    op.drop_table("user_sessions")
    op.drop_table("users")
