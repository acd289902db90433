from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import BeforeValidator, Field

from pinfolk.schemas import ApiModel, SafeText


def normalize_line_breaks(value: object) -> object:
    # Form encoding turns each line break into two characters, which would count against the limit.
    return value.replace("\r\n", "\n") if isinstance(value, str) else value


FeedbackText = Annotated[
    SafeText, Field(min_length=1, max_length=2000), BeforeValidator(normalize_line_breaks)
]


class FeedbackReceipt(ApiModel):
    id: UUID
    created_at: datetime
