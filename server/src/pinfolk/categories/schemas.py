from typing import Annotated
from uuid import UUID

from pydantic import Field

from pinfolk.schemas import ApiModel, SafeText


class CategoryCreate(ApiModel):
    id: UUID
    name: Annotated[SafeText, Field(min_length=1, max_length=40)]
    icon: str = Field(pattern=r"^[a-z0-9-]{1,64}$", description="A MaterialCommunityIcons name")


class CategoryResponse(ApiModel):
    id: str
    name: str
    icon: str
    owner_id: UUID | None = Field(description="Null for a built-in category")
