from datetime import datetime
from typing import Literal

from pinfolk.schemas import ApiModel
from pinfolk.users.schemas import PublicUser

InviteStatus = Literal["valid", "expired", "used", "own", "already_friends"]


class InviteResponse(ApiModel):
    code: str
    url: str
    expires_at: datetime


class InvitePreview(ApiModel):
    code: str
    status: InviteStatus
    inviter: PublicUser
