from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import (
    BigInteger,
    CheckConstraint,
    Double,
    ForeignKey,
    Index,
    String,
    Text,
    UniqueConstraint,
    false,
    func,
    literal_column,
)
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from pinfolk.models.base import Base

# A counter would repeat a value that a device has cached after a restore from a backup, and a
# shared sequence would also reveal how many writes other users make to their private places.
NEW_REVISION = literal_column("floor(random() * 2 ^ 32)", BigInteger)


class Category(Base):
    __tablename__ = "categories"

    # A slug for a built-in category, a client-generated UUID for a custom one.
    id: Mapped[str] = mapped_column(primary_key=True)
    name: Mapped[str] = mapped_column(String(40))
    icon: Mapped[str]
    # Null for a built-in category.
    owner_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), index=True
    )
    created_at: Mapped[datetime] = mapped_column(server_default=func.clock_timestamp())


class Place(Base):
    __tablename__ = "places"
    __table_args__ = (
        CheckConstraint("name <> ''", name="name_not_empty"),
        CheckConstraint("lat BETWEEN -90 AND 90 AND lng BETWEEN -180 AND 180", name="position"),
        CheckConstraint("cardinality(tags) <= 10", name="tag_count"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    name: Mapped[str] = mapped_column(String(80))
    category_id: Mapped[str] = mapped_column(ForeignKey("categories.id"), index=True)
    address: Mapped[str | None]
    city: Mapped[str | None]
    country_code: Mapped[str | None] = mapped_column(String(2))
    lat: Mapped[float] = mapped_column(Double)
    lng: Mapped[float] = mapped_column(Double)
    phone: Mapped[str | None]
    website: Mapped[str | None]
    notes: Mapped[str | None] = mapped_column(String(1000))
    tags: Mapped[list[str]] = mapped_column(ARRAY(Text), server_default="{}")
    provider_ref: Mapped[str | None]
    # Changes whenever anything in the place's payload does.
    revision: Mapped[int] = mapped_column(BigInteger, server_default=NEW_REVISION)
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())
    # The client's time of the last edit of the place's own fields.
    updated_at: Mapped[datetime] = mapped_column(server_default=func.now())


class PlaceShare(Base):
    __tablename__ = "place_shares"
    __table_args__ = (Index(None, "friend_id", "place_id"),)

    place_id: Mapped[UUID] = mapped_column(
        ForeignKey("places.id", ondelete="CASCADE"), primary_key=True
    )
    friend_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())


class LikeIn(Base):
    __tablename__ = "like_ins"
    __table_args__ = (UniqueConstraint("place_id", "user_id"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    place_id: Mapped[UUID] = mapped_column(ForeignKey("places.id", ondelete="CASCADE"))
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    note: Mapped[str | None] = mapped_column(String(280))
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())
    updated_at: Mapped[datetime] = mapped_column(server_default=func.now())


class Photo(Base):
    __tablename__ = "photos"
    __table_args__ = (UniqueConstraint("place_id", "sort_order"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    place_id: Mapped[UUID] = mapped_column(ForeignKey("places.id", ondelete="CASCADE"))
    # The lowest is the cover. Values may be negative and have gaps.
    sort_order: Mapped[int]
    storage_key: Mapped[str]
    width: Mapped[int]
    height: Mapped[int]


class Recommendation(Base):
    __tablename__ = "recommendations"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    place_id: Mapped[UUID] = mapped_column(ForeignKey("places.id", ondelete="CASCADE"), index=True)
    from_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    to_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    message: Mapped[str | None] = mapped_column(String(280))
    read: Mapped[bool] = mapped_column(server_default=false())
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())
