"""Deletes an account. Foreign keys cascade to its rows; this module handles files and events."""

from uuid import UUID

from sqlalchemy import or_, select
from sqlalchemy.orm import Session

from pinfolk.access import READABLE_PLACE_IDS, lock_places
from pinfolk.auth.sessions import end_all_sessions
from pinfolk.events.publisher import publish_event
from pinfolk.images.service import delete_images_after_commit
from pinfolk.models.feedback import Feedback
from pinfolk.models.friendships import Friendship
from pinfolk.models.places import LikeIn, Photo, Place
from pinfolk.models.users import User
from pinfolk.places.changes import record_access_change
from pinfolk.services import Services
from pinfolk.users.service import lock_user


def delete_account(session: Session, services: Services, user_id: UUID) -> None:
    # These three calls take the cascade's locks in the standard order.
    user = lock_user(session, user_id)
    _record_friendship_removals(session, user_id)
    _record_place_changes(session, user_id)

    delete_images_after_commit(session, services, _list_image_keys(session, user))
    end_all_sessions(session, user_id)
    session.delete(user)


def _record_friendship_removals(session: Session, user_id: UUID) -> None:
    friendships = session.scalars(
        select(Friendship)
        .where(or_(Friendship.requester_id == user_id, Friendship.addressee_id == user_id))
        .order_by(Friendship.id)
        .with_for_update()
    )
    for friendship in friendships:
        other_user_id = friendship.get_other_user_id(user_id)
        publish_event(session, "friendship.changed", friendship.id, [other_user_id])


def _record_place_changes(session: Session, user_id: UUID) -> None:
    """Lock the affected places, and update other users' places that lose a share or a like-in."""
    affected_place_ids = (
        select(LikeIn.place_id)
        .where(LikeIn.user_id == user_id)
        .union(select(READABLE_PLACE_IDS.params(viewer_id=user_id).subquery()))
    )
    place_ids = lock_places(session, Place.id.in_(affected_place_ids))
    own_place_ids = session.scalars(select(Place.id).where(Place.owner_id == user_id))
    record_access_change(session, set(place_ids).difference(own_place_ids), [user_id])


def _list_image_keys(session: Session, user: User) -> list[str]:
    photo_keys = session.scalars(
        select(Photo.storage_key).join(Place).where(Place.owner_id == user.id)
    )
    screenshot_keys = session.scalars(
        select(Feedback.screenshot_id).where(Feedback.user_id == user.id)
    )
    return [key for key in (user.avatar_key, *photo_keys, *screenshot_keys) if key]
