from typing import Literal
from uuid import UUID

from pydantic import Field

from pinfolk.schemas import ApiModel

EventType = Literal[
    "recommendation.created",
    "inbox.changed",
    "place.updated",
    "like.changed",
    "place.removed",
    "friendship.changed",
    "session.ended",
]


class Event(ApiModel):
    """A hint that a record changed. `friendship.changed` and `inbox.changed` call for a pull."""

    type: EventType
    id: UUID = Field(
        description="The id of the recommendation, place, friendship, session or inbox owner"
    )


class SocketAuthentication(ApiModel):
    """The client's first message on `/events`."""

    token: str


class SocketReady(ApiModel):
    """The server's answer to a valid token. No later event is missed while the socket is open."""

    type: Literal["ready"] = "ready"


class Notification(ApiModel):
    """The payload of a NOTIFY."""

    event: Event
    user_ids: list[UUID]
