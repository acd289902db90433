from typing import Literal
from uuid import UUID

from sqlalchemy import Engine, func, select, update
from sqlalchemy.orm import Session

from pinfolk.models.users import User, UserSession
from pinfolk.push.sender import PushToken
from pinfolk.services import Services
from pinfolk.tasks.definitions import RegisterPushToken, SendPush
from pinfolk.tasks.queue import enqueue_after_commit

NotificationTopic = Literal["recommendations", "friend_requests", "like_ins"]

TOPIC_COLUMNS = {
    "recommendations": User.notify_recommendations,
    "friend_requests": User.notify_friend_requests,
    "like_ins": User.notify_like_ins,
}


def notify_user(
    session: Session,
    services: Services,
    user_id: UUID,
    topic: NotificationTopic,
    *,
    title: str,
    body: str,
    data: dict[str, str],
) -> None:
    """Send one push after the commit, unless the user has turned `topic` off."""
    if session.scalar(select(TOPIC_COLUMNS[topic]).where(User.id == user_id)):
        task = SendPush(user_id=user_id, title=title, body=body, data=data)
        enqueue_after_commit(session, services.tasks, task)


def register_push_token(
    session: Session, services: Services, session_id: UUID, token: PushToken
) -> None:
    # A device that changes account must stop receiving the previous account's notifications.
    session.execute(
        update(UserSession)
        .where(UserSession.push_token == token.value)
        .values(push_token=None, push_platform=None)
    )
    session.execute(
        update(UserSession)
        .where(UserSession.id == session_id)
        .values(push_token=token.value, push_platform=token.platform)
    )
    enqueue_after_commit(session, services.tasks, RegisterPushToken(token=token.value))


def list_push_tokens(engine: Engine, user_id: UUID) -> list[PushToken]:
    statement = select(UserSession.push_token, UserSession.push_platform).where(
        UserSession.user_id == user_id, UserSession.expires_at > func.now()
    )
    with engine.connect() as connection:
        rows = connection.execute(statement)
        return [PushToken(value, platform) for value, platform in rows if value and platform]
