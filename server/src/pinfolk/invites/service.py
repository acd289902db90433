from contextlib import suppress
from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from pinfolk.access import match_friendship
from pinfolk.errors import ApiError
from pinfolk.friendships.service import accept_friendship, lock_user_pair, replace_friendship
from pinfolk.invites.codes import generate_invite_code, parse_invite_code
from pinfolk.invites.schemas import InvitePreview, InviteStatus
from pinfolk.models.friendships import Friendship, Invite
from pinfolk.models.users import User
from pinfolk.services import Services
from pinfolk.users.schemas import PublicUser

INVITE_LIFETIME = timedelta(days=14)


def create_invite(session: Session, viewer_id: UUID) -> Invite:
    expires_at = datetime.now(UTC) + INVITE_LIFETIME
    invite: Invite | None = None
    while invite is None:
        invite = session.scalar(
            insert(Invite)
            .values(code=generate_invite_code(), inviter_id=viewer_id, expires_at=expires_at)
            .on_conflict_do_nothing()
            .returning(Invite)
        )
    return invite


def preview_invite(session: Session, viewer_id: UUID, typed_code: str) -> InvitePreview:
    invite = _get_invite(session, typed_code)
    friendship = session.scalar(
        select(Friendship).where(match_friendship(viewer_id, invite.inviter_id))
    )
    return InvitePreview(
        code=invite.code,
        status=_get_invite_status(invite, viewer_id, friendship),
        inviter=PublicUser.from_user(session.get_one(User, invite.inviter_id)),
    )


def redeem_invite(
    session: Session, services: Services, viewer_id: UUID, typed_code: str
) -> Friendship:
    """Create an accepted friendship with the inviter. If one exists, the code stays unused."""
    existing = lock_user_pair(session, viewer_id, _get_invite(session, typed_code).inviter_id)
    # The users are locked first, so the invite may have changed since it was read.
    invite = _get_invite(session, typed_code, lock=True)
    match _get_invite_status(invite, viewer_id, existing):
        case "already_friends" if existing is not None:
            return existing
        case "own":
            raise ApiError(409, "invite_own", "The caller created this invite")
        case "used":
            raise ApiError(409, "invite_used", "The invite has already been used")
        case "expired":
            raise ApiError(409, "invite_expired", "The invite has expired")

    invite.used_by = viewer_id
    invite.used_at = datetime.now(UTC)
    friendship = replace_friendship(session, existing, invite.inviter_id, viewer_id)
    return accept_friendship(session, services, viewer_id, friendship)


def redeem_invite_at_sign_up(
    session: Session, services: Services, user_id: UUID, typed_code: str
) -> None:
    """A refused code never blocks sign-up. `preview_invite` gives the reason."""
    with suppress(ApiError), session.begin_nested():
        redeem_invite(session, services, user_id, typed_code)


def delete_user_invites(session: Session, user_id: UUID) -> None:
    session.execute(delete(Invite).where(Invite.inviter_id == user_id))


def _get_invite(session: Session, typed_code: str, *, lock: bool = False) -> Invite:
    code = parse_invite_code(typed_code)
    invite = (
        session.get(Invite, code, populate_existing=True, with_for_update=lock) if code else None
    )
    if invite is None:
        raise ApiError(404, "invite_not_found", "No invite has this code")
    return invite


def _get_invite_status(
    invite: Invite, viewer_id: UUID, friendship: Friendship | None
) -> InviteStatus:
    if invite.inviter_id == viewer_id:
        return "own"
    if friendship is not None and friendship.status == "accepted":
        return "already_friends"
    if invite.used_at is not None:
        return "used"
    return "expired" if invite.expires_at <= datetime.now(UTC) else "valid"
