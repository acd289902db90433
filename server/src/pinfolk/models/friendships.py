from datetime import datetime
from typing import Literal
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, ForeignKey, Index, String, Text, func, text
from sqlalchemy.orm import Mapped, mapped_column

from pinfolk.models.base import Base

FriendshipStatus = Literal["pending", "accepted", "declined"]


class Friendship(Base):
    __tablename__ = "friendships"
    __table_args__ = (
        CheckConstraint("requester_id <> addressee_id", name="distinct_users"),
        CheckConstraint("status IN ('pending', 'accepted', 'declined')", name="status"),
        Index(
            "uq_friendships_pair",
            text("LEAST(requester_id, addressee_id)"),
            text("GREATEST(requester_id, addressee_id)"),
            unique=True,
        ),
        # Covering indexes: every pull reads the viewer's friend ids.
        Index(None, "requester_id", "status", "addressee_id"),
        Index(None, "addressee_id", "status", "requester_id"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    requester_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    addressee_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    status: Mapped[FriendshipStatus] = mapped_column(Text)
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())
    declined_at: Mapped[datetime | None]

    def get_other_user_id(self, user_id: UUID) -> UUID:
        return self.addressee_id if self.requester_id == user_id else self.requester_id


class Invite(Base):
    __tablename__ = "invites"

    code: Mapped[str] = mapped_column(String(8), primary_key=True)
    inviter_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    expires_at: Mapped[datetime]
    used_by: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    # Keeps the code used after the `used_by` account is deleted.
    used_at: Mapped[datetime | None]
