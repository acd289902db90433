"""Background tasks, as data that can cross the queue."""

from typing import Annotated, Literal
from uuid import UUID

from pydantic import BaseModel, Field, TypeAdapter


class SendMail(BaseModel):
    kind: Literal["send_mail"] = "send_mail"
    recipient: str
    template: Literal["confirm_email", "reset_password", "feedback"]
    context: dict[str, str]
    attachment_key: str | None = None


class SendPush(BaseModel):
    kind: Literal["send_push"] = "send_push"
    user_id: UUID
    title: str
    body: str
    data: dict[str, str]


class RegisterPushToken(BaseModel):
    kind: Literal["register_push_token"] = "register_push_token"
    token: str


class DeleteImages(BaseModel):
    kind: Literal["delete_images"] = "delete_images"
    keys: list[str]


Task = SendMail | SendPush | RegisterPushToken | DeleteImages

TASK_ADAPTER: TypeAdapter[Task] = TypeAdapter(Annotated[Task, Field(discriminator="kind")])
