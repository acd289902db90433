from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import and_, select
from sqlalchemy.orm import Session

from pinfolk.auth.tokens import UnauthenticatedError
from pinfolk.errors import ApiError
from pinfolk.friendships.service import publish_profile_change
from pinfolk.images.processing import ProcessedImage
from pinfolk.images.service import delete_images_after_commit, store_image
from pinfolk.models.users import User
from pinfolk.services import Services
from pinfolk.users.schemas import NotificationSettingsUpdate, ProfileUpdate, normalize_username
from pinfolk.users.usernames import (
    assign_generated_username,
    claim_username,
    convert_to_username_prefix,
)

MAX_SEARCH_RESULTS = 20


def get_user(session: Session, user_id: UUID, *, for_update: bool = False) -> User:
    """Load the signed-in user, whom a concurrent request may have deleted."""
    user = session.get(User, user_id, with_for_update=for_update or None)
    if user is None:
        raise UnauthenticatedError("The account was deleted")
    return user


def lock_user(session: Session, user_id: UUID) -> User:
    return get_user(session, user_id, for_update=True)


def lock_user_by_email(session: Session, email: str) -> User | None:
    return session.scalar(select(User).where(User.email == email).with_for_update())


def update_profile(session: Session, user_id: UUID, update: ProfileUpdate) -> User:
    user = lock_user(session, user_id)
    previous_profile = (user.display_name, user.username, user.phone)

    if update.username:
        if not claim_username(session, user, update.username):
            raise ApiError(409, "username_taken", f"The username {update.username} is taken")
    elif update.display_name and user.display_name is None:
        assign_generated_username(session, user, update.display_name)
    if update.display_name:
        user.display_name = update.display_name
    if "phone" in update.model_fields_set:
        user.phone = update.phone
    if update.notification_settings:
        _update_notification_settings(user, update.notification_settings)

    if (user.display_name, user.username, user.phone) != previous_profile:
        publish_profile_change(session, user_id)
    return user


def _update_notification_settings(user: User, update: NotificationSettingsUpdate) -> None:
    if update.recommendations is not None:
        user.notify_recommendations = update.recommendations
    if update.friend_requests is not None:
        user.notify_friend_requests = update.friend_requests
    if update.like_ins is not None:
        user.notify_like_ins = update.like_ins


def replace_avatar(
    session: Session, services: Services, user_id: UUID, image: ProcessedImage | None
) -> User:
    user = lock_user(session, user_id)
    if user.avatar_key:
        delete_images_after_commit(session, services, [user.avatar_key])
    user.avatar_key = store_image(session, services, image) if image else None
    publish_profile_change(session, user_id)
    return user


def require_avatar(session: Session, user_id: UUID, key: str) -> None:
    if session.scalar(select(User.avatar_key).where(User.id == user_id)) != key:
        raise ApiError(404, "not_found", "The avatar does not exist")


def search_users(session: Session, viewer_id: UUID, query: str) -> Sequence[User]:
    """Match a username prefix, or a whole confirmed email address."""
    term = normalize_username(query)
    if "@" in term:
        matches_term = and_(User.email == term, User.is_email_confirmed)
    elif prefix := convert_to_username_prefix(term):
        matches_term = User.username.startswith(prefix, autoescape=True)
    else:
        return []
    statement = select(User).where(
        matches_term, User.id != viewer_id, User.display_name.is_not(None)
    )
    return session.scalars(statement.order_by(User.username).limit(MAX_SEARCH_RESULTS)).all()
