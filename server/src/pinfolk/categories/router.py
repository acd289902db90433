from fastapi import APIRouter

from pinfolk.auth.dependencies import CurrentUserId
from pinfolk.categories import service
from pinfolk.categories.schemas import CategoryCreate, CategoryResponse
from pinfolk.database import DatabaseSession
from pinfolk.error_docs import describe_errors
from pinfolk.idempotency import IDEMPOTENT

router = APIRouter(tags=["categories"])


@router.get("/categories")
def list_categories(viewer_id: CurrentUserId, session: DatabaseSession) -> list[CategoryResponse]:
    """Built-in categories, the viewer's own, and those that a readable place uses."""
    return service.list_categories(session, viewer_id)


@router.post(
    "/categories",
    status_code=201,
    dependencies=[IDEMPOTENT],
    responses=describe_errors({409: ["id_conflict", "category_limit_reached"]}),
)
def create_category(
    body: CategoryCreate, viewer_id: CurrentUserId, session: DatabaseSession
) -> CategoryResponse:
    return service.create_category(session, viewer_id, body)
