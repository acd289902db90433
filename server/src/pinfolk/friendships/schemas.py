from datetime import datetime
from typing import Literal, Self
from uuid import UUID

from pydantic import Field

from pinfolk.models.friendships import Friendship, FriendshipStatus
from pinfolk.models.users import User
from pinfolk.schemas import ApiModel
from pinfolk.users.schemas import PublicUser


class FriendshipCreate(ApiModel):
    addressee_id: UUID


class FriendshipUpdate(ApiModel):
    status: Literal["accepted", "declined"]


class FriendshipUser(PublicUser):
    phone: str | None = Field(description="Null unless the friendship is accepted")


class FriendshipResponse(ApiModel):
    id: UUID
    requester_id: UUID
    addressee_id: UUID
    status: FriendshipStatus
    created_at: datetime
    user: FriendshipUser = Field(description="The user who is not the viewer")

    @classmethod
    def from_friendship(cls, friendship: Friendship, other_user: User) -> Self:
        phone = other_user.phone if friendship.status == "accepted" else None
        return cls(
            id=friendship.id,
            requester_id=friendship.requester_id,
            addressee_id=friendship.addressee_id,
            status=friendship.status,
            created_at=friendship.created_at,
            user=FriendshipUser.from_user(other_user, phone=phone),
        )
