from uuid import UUID

from sqlalchemy import or_, select
from sqlalchemy.orm import Session

from pinfolk.access import READABLE_PLACE_IDS, lock_places
from pinfolk.events.publisher import publish_event
from pinfolk.images.service import delete_images_after_commit
from pinfolk.models.friendships import Friendship
from pinfolk.models.places import LikeIn, Photo, Place
from pinfolk.models.users import User
from pinfolk.places.changes import record_access_change
from pinfolk.services import Services


def remove_user_content(session: Session, services: Services, user_id: UUID) -> None:
    """Do what the cascade from `users` cannot. The caller then deletes the user's row.

    Takes the cascade's locks in the standard order, queues the deletion of photo files, and
    updates the other users' places that lose a share or a like-in.
    """
    session.execute(select(User.id).where(User.id == user_id).with_for_update())
    friendships = session.scalars(
        select(Friendship)
        .where(or_(Friendship.requester_id == user_id, Friendship.addressee_id == user_id))
        .order_by(Friendship.id)
        .with_for_update()
    )
    for friendship in friendships:
        other_user_id = friendship.get_other_user_id(user_id)
        publish_event(session, "friendship.changed", friendship.id, [other_user_id])

    affected_place_ids = (
        select(LikeIn.place_id)
        .where(LikeIn.user_id == user_id)
        .union(select(READABLE_PLACE_IDS.params(viewer_id=user_id).subquery()))
    )
    place_ids = lock_places(session, Place.id.in_(affected_place_ids))
    own_place_ids = select(Place.id).where(Place.owner_id == user_id)
    record_access_change(session, set(place_ids) - set(session.scalars(own_place_ids)), [user_id])

    storage_keys = select(Photo.storage_key).where(Photo.place_id.in_(own_place_ids))
    delete_images_after_commit(session, services, session.scalars(storage_keys))
