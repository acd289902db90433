from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from pinfolk.database import DatabaseSession
from pinfolk.schemas import ApiModel

router = APIRouter(tags=["health"])


class Health(ApiModel):
    status: Literal["ok"]


@router.get("/health")
def get_health(session: DatabaseSession) -> Health:
    """Answers 503 while PostgreSQL is unreachable."""
    session.execute(select(1))
    return Health(status="ok")
