from datetime import datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import AfterValidator, BeforeValidator, EmailStr, Field

from pinfolk.models.users import User
from pinfolk.schemas import ApiModel, PhoneNumber, SafeText

MIN_USERNAME_LENGTH = 3
MAX_USERNAME_LENGTH = 24


def normalize_username(value: str) -> str:
    return value.strip().removeprefix("@").lower()


DisplayName = Annotated[SafeText, Field(min_length=1, max_length=40)]
EmailAddress = Annotated[EmailStr, AfterValidator(str.lower)]
Username = Annotated[
    str,
    Field(min_length=MIN_USERNAME_LENGTH, max_length=MAX_USERNAME_LENGTH, pattern=r"^[a-z0-9._]+$"),
    BeforeValidator(lambda value: normalize_username(value) if isinstance(value, str) else value),
]


def build_avatar_url(user: User) -> str | None:
    return f"/users/{user.id}/avatar/{user.avatar_key}" if user.avatar_key else None


PUBLIC_USER_COLUMNS = (User.id, User.display_name, User.username, User.avatar_key)
"""The columns that `PublicUser.from_user` reads."""


class PublicUser(ApiModel):
    id: UUID
    display_name: str = Field(description="The username, until the user finishes onboarding")
    username: str
    avatar_url: str | None = Field(description="A path on the API; needs the bearer token")

    @classmethod
    def from_user(cls, user: User, **subclass_fields: object) -> Self:
        return cls(
            id=user.id,
            display_name=user.display_name or user.username,
            username=user.username,
            avatar_url=build_avatar_url(user),
            **subclass_fields,
        )


class NotificationSettings(ApiModel):
    recommendations: bool
    friend_requests: bool
    like_ins: bool


class Me(ApiModel):
    id: UUID
    display_name: str | None = Field(description="Null until onboarding")
    username: str
    email: str
    is_email_confirmed: bool
    phone: str | None
    avatar_url: str | None
    created_at: datetime
    notification_settings: NotificationSettings

    @classmethod
    def from_user(cls, user: User) -> Self:
        return cls(
            id=user.id,
            display_name=user.display_name,
            username=user.username,
            email=user.email,
            is_email_confirmed=user.is_email_confirmed,
            phone=user.phone,
            avatar_url=build_avatar_url(user),
            created_at=user.created_at,
            notification_settings=NotificationSettings(
                recommendations=user.notify_recommendations,
                friend_requests=user.notify_friend_requests,
                like_ins=user.notify_like_ins,
            ),
        )


class NotificationSettingsUpdate(ApiModel):
    recommendations: bool | None = None
    friend_requests: bool | None = None
    like_ins: bool | None = None


class ProfileUpdate(ApiModel):
    """Absent and null fields are unchanged, except that a null `phone` removes the number."""

    display_name: DisplayName | None = None
    username: Username | None = None
    phone: PhoneNumber | None = None
    notification_settings: NotificationSettingsUpdate | None = None
