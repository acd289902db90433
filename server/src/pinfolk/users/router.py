from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query
from fastapi.responses import FileResponse

from pinfolk.auth.dependencies import CurrentUserId, get_current_user_id
from pinfolk.database import DatabaseSession
from pinfolk.error_docs import RATE_LIMIT_ERRORS, describe_errors
from pinfolk.images.http import IMAGE_RESPONSES, UPLOAD_ERRORS, UploadedImage, build_image_response
from pinfolk.images.storage import ImageSize
from pinfolk.rate_limits.dependencies import limit_by_user
from pinfolk.schemas import NO_NUL_PATTERN
from pinfolk.services import ServicesDependency
from pinfolk.users import deletion, service
from pinfolk.users.schemas import Me, ProfileUpdate, PublicUser

router = APIRouter(tags=["users"])


@router.get("/me")
def get_me(user_id: CurrentUserId, session: DatabaseSession) -> Me:
    return Me.from_user(service.get_user(session, user_id))


@router.patch("/me", responses=describe_errors({409: ["username_taken"]}))
def update_me(body: ProfileUpdate, user_id: CurrentUserId, session: DatabaseSession) -> Me:
    """The first `displayName` also generates the username, unless one is given."""
    return Me.from_user(service.update_profile(session, user_id, body))


@router.delete("/me", status_code=204)
def delete_me(
    user_id: CurrentUserId, session: DatabaseSession, services: ServicesDependency
) -> None:
    deletion.delete_account(session, services, user_id)


@router.put(
    "/me/avatar",
    dependencies=[limit_by_user("avatar upload", "60/hour")],
    responses=UPLOAD_ERRORS | RATE_LIMIT_ERRORS,
)
def replace_avatar(
    image: UploadedImage,
    user_id: CurrentUserId,
    session: DatabaseSession,
    services: ServicesDependency,
) -> Me:
    return Me.from_user(service.replace_avatar(session, services, user_id, image))


@router.delete("/me/avatar")
def delete_avatar(
    user_id: CurrentUserId, session: DatabaseSession, services: ServicesDependency
) -> Me:
    return Me.from_user(service.replace_avatar(session, services, user_id, None))


@router.get(
    "/users",
    dependencies=[limit_by_user("user search", "300/10 minutes")],
    responses=RATE_LIMIT_ERRORS,
)
def search_users(
    query: Annotated[str, Query(max_length=320, pattern=NO_NUL_PATTERN)],
    user_id: CurrentUserId,
    session: DatabaseSession,
) -> list[PublicUser]:
    """Match a username prefix, or a whole confirmed email address."""
    return [PublicUser.from_user(user) for user in service.search_users(session, user_id, query)]


@router.get(
    "/users/{id}/avatar/{key}",
    response_class=FileResponse,
    responses=IMAGE_RESPONSES,
    dependencies=[Depends(get_current_user_id)],
)
def get_avatar(
    id: UUID,
    key: str,
    session: DatabaseSession,
    services: ServicesDependency,
    size: ImageSize = "thumbnail",
) -> FileResponse:
    service.require_avatar(session, id, key)
    return build_image_response(services.images, key, size)
