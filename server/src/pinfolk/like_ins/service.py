from uuid import UUID

from sqlalchemy import delete, func, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from pinfolk.access import lock_readable_place, lock_users
from pinfolk.like_ins.schemas import LikeInRequest
from pinfolk.models.places import LikeIn
from pinfolk.models.users import User
from pinfolk.places.changes import record_place_change
from pinfolk.push.service import notify_user
from pinfolk.services import Services
from pinfolk.users.schemas import PublicUser

_INSERT_LIKE_IN = insert(LikeIn).on_conflict_do_nothing().returning(LikeIn.id)


def save_like_in(
    session: Session, services: Services, viewer_id: UUID, place_id: UUID, body: LikeInRequest
) -> None:
    lock_users(session, viewer_id)
    place = lock_readable_place(session, viewer_id, place_id)
    values = {"place_id": place_id, "user_id": viewer_id, "note": body.note}
    is_new = session.connection().scalar(_INSERT_LIKE_IN, values) is not None

    if is_new and place.owner_id != viewer_id:
        author = PublicUser.from_user(session.get_one(User, viewer_id))
        notify_user(
            session,
            services,
            place.owner_id,
            "like_ins",
            title=f"{author.display_name} likes {place.name}",
            body=body.note or "One of your places got a new like-in.",
            data={"type": "like_in", "placeId": str(place_id)},
        )
    if is_new or (
        "note" in body.model_fields_set and _update_note(session, viewer_id, place_id, body.note)
    ):
        record_place_change(session, place, "like.changed")


def delete_like_in(session: Session, viewer_id: UUID, place_id: UUID) -> None:
    place = lock_readable_place(session, viewer_id, place_id)
    statement = delete(LikeIn).where(LikeIn.place_id == place_id, LikeIn.user_id == viewer_id)
    if session.connection().execute(statement).rowcount:
        record_place_change(session, place, "like.changed")


def _update_note(session: Session, viewer_id: UUID, place_id: UUID, note: str | None) -> bool:
    """Return whether the note changed."""
    statement = (
        update(LikeIn)
        .where(LikeIn.place_id == place_id, LikeIn.user_id == viewer_id)
        .where(LikeIn.note.is_distinct_from(note))
        .values(note=note, updated_at=func.now())
    )
    return session.connection().execute(statement).rowcount > 0
