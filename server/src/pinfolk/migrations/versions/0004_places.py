"""Create the friendship and place tables, and the built-in categories."""

from datetime import datetime
from uuid import UUID

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import ARRAY

revision = "0004"
down_revision = "0003"

BUILT_IN_CATEGORIES = [
    ("restaurant", "Restaurant", "silverware-fork-knife"),
    ("bar", "Bar", "glass-cocktail"),
    ("cafe", "Café", "coffee"),
    ("hotel", "Hotel", "bed"),
    ("shop", "Shop", "shopping"),
    ("sight", "Sight", "camera"),
    ("other", "Other", "map-marker"),
]


def build_reference(name: str, target: str, *, index: bool = False) -> sa.Column[UUID]:
    foreign_key = sa.ForeignKey(target, ondelete="CASCADE")
    return sa.Column(name, sa.Uuid(), foreign_key, nullable=False, index=index)


def build_timestamp(name: str, default: str = "now()") -> sa.Column[datetime]:
    return sa.Column(
        name, sa.DateTime(timezone=True), nullable=False, server_default=sa.text(default)
    )


def upgrade() -> None:
    create_friendship_tables()
    create_categories()
    create_places()
    create_place_child_tables()


def create_friendship_tables() -> None:
    op.create_table(
        "friendships",
        sa.Column("id", sa.Uuid(), primary_key=True),
        build_reference("requester_id", "users.id"),
        build_reference("addressee_id", "users.id"),
        sa.Column("status", sa.Text(), nullable=False),
        build_timestamp("created_at"),
        sa.Column("declined_at", sa.DateTime(timezone=True)),
        sa.CheckConstraint("requester_id <> addressee_id", name="distinct_users"),
        sa.CheckConstraint("status IN ('pending', 'accepted', 'declined')", name="status"),
    )
    op.create_index(
        "uq_friendships_pair",
        "friendships",
        [
            sa.text("LEAST(requester_id, addressee_id)"),
            sa.text("GREATEST(requester_id, addressee_id)"),
        ],
        unique=True,
    )
    op.create_index(None, "friendships", ["requester_id", "status", "addressee_id"])
    op.create_index(None, "friendships", ["addressee_id", "status", "requester_id"])
    op.create_table(
        "invites",
        sa.Column("code", sa.String(8), primary_key=True),
        build_reference("inviter_id", "users.id", index=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("used_by", sa.Uuid(), sa.ForeignKey("users.id", ondelete="SET NULL"), index=True),
        sa.Column("used_at", sa.DateTime(timezone=True)),
    )


def create_categories() -> None:
    categories = op.create_table(
        "categories",
        sa.Column("id", sa.Text(), primary_key=True),
        sa.Column("name", sa.String(40), nullable=False),
        sa.Column("icon", sa.Text(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), sa.ForeignKey("users.id", ondelete="CASCADE"), index=True),
        build_timestamp("created_at", default="clock_timestamp()"),
    )
    # Categories are listed by created_at, so the insertion order is the display order.
    for category_id, name, icon in BUILT_IN_CATEGORIES:
        op.execute(categories.insert().values(id=category_id, name=name, icon=icon))


def create_places() -> None:
    new_revision = sa.text("floor(random() * 2 ^ 32)")
    op.create_table(
        "places",
        sa.Column("id", sa.Uuid(), primary_key=True),
        build_reference("owner_id", "users.id", index=True),
        sa.Column("name", sa.String(80), nullable=False),
        sa.Column(
            "category_id", sa.Text(), sa.ForeignKey("categories.id"), nullable=False, index=True
        ),
        sa.Column("address", sa.Text()),
        sa.Column("city", sa.Text()),
        sa.Column("country_code", sa.String(2)),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("phone", sa.Text()),
        sa.Column("website", sa.Text()),
        sa.Column("notes", sa.String(1000)),
        sa.Column("tags", ARRAY(sa.Text()), nullable=False, server_default="{}"),
        sa.Column("provider_ref", sa.Text()),
        sa.Column("revision", sa.BigInteger(), nullable=False, server_default=new_revision),
        build_timestamp("created_at"),
        build_timestamp("updated_at"),
        sa.CheckConstraint("name <> ''", name="name_not_empty"),
        sa.CheckConstraint("lat BETWEEN -90 AND 90 AND lng BETWEEN -180 AND 180", name="position"),
        sa.CheckConstraint("cardinality(tags) <= 10", name="tag_count"),
    )


def create_place_child_tables() -> None:
    op.create_table(
        "place_shares",
        build_reference("place_id", "places.id"),
        build_reference("friend_id", "users.id"),
        build_timestamp("created_at"),
        sa.PrimaryKeyConstraint("place_id", "friend_id"),
    )
    op.create_index(None, "place_shares", ["friend_id", "place_id"])
    op.create_table(
        "like_ins",
        sa.Column("id", sa.Uuid(), primary_key=True),
        build_reference("place_id", "places.id"),
        build_reference("user_id", "users.id", index=True),
        sa.Column("note", sa.String(280)),
        build_timestamp("created_at"),
        build_timestamp("updated_at"),
        sa.UniqueConstraint("place_id", "user_id"),
    )
    op.create_table(
        "photos",
        sa.Column("id", sa.Uuid(), primary_key=True),
        build_reference("place_id", "places.id"),
        sa.Column("sort_order", sa.Integer(), nullable=False),
        sa.Column("storage_key", sa.Text(), nullable=False),
        sa.Column("width", sa.Integer(), nullable=False),
        sa.Column("height", sa.Integer(), nullable=False),
        sa.UniqueConstraint("place_id", "sort_order"),
    )
    op.create_table(
        "recommendations",
        sa.Column("id", sa.Uuid(), primary_key=True),
        build_reference("place_id", "places.id", index=True),
        build_reference("from_id", "users.id", index=True),
        build_reference("to_id", "users.id", index=True),
        sa.Column("message", sa.String(280)),
        sa.Column("read", sa.Boolean(), nullable=False, server_default=sa.false()),
        build_timestamp("created_at"),
    )


def downgrade() -> None:
    for table in (
        "recommendations",
        "photos",
        "like_ins",
        "place_shares",
        "places",
        "categories",
        "invites",
        "friendships",
    ):
        op.drop_table(table)
