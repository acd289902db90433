from pydantic import Field

from pinfolk.push.sender import PushPlatform
from pinfolk.schemas import ApiModel


class PushTokenRequest(ApiModel):
    token: str = Field(min_length=1, max_length=1024, pattern=r"^[!-~]+$")
    platform: PushPlatform
