from uuid import UUID

from sqlalchemy import bindparam, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from pinfolk.access import IS_CATEGORY_ASSIGNABLE, VISIBLE_CATEGORY_IDS, lock_users
from pinfolk.categories.schemas import CategoryCreate, CategoryResponse
from pinfolk.errors import ApiError, IdConflictError
from pinfolk.models.places import Category

MAX_CUSTOM_CATEGORIES = 50

_SELECT_VISIBLE = (
    select(Category.id, Category.name, Category.icon, Category.owner_id)
    .where(Category.id.in_(VISIBLE_CATEGORY_IDS))
    .order_by(Category.owner_id.is_not(None), Category.created_at)
)
_SELECT_ASSIGNABLE = select(Category.id).where(
    Category.id == bindparam("category_id"), IS_CATEGORY_ASSIGNABLE
)


def list_categories(session: Session, viewer_id: UUID) -> list[CategoryResponse]:
    rows = session.connection().execute(_SELECT_VISIBLE, {"viewer_id": viewer_id})
    return [CategoryResponse.model_validate(row) for row in rows]


def create_category(session: Session, viewer_id: UUID, body: CategoryCreate) -> CategoryResponse:
    lock_users(session, viewer_id, exclusive=True)
    session.execute(
        insert(Category)
        .values(id=str(body.id), name=body.name, icon=body.icon, owner_id=viewer_id)
        .on_conflict_do_nothing()
    )
    category = session.get_one(Category, str(body.id))
    if category.owner_id != viewer_id:
        raise IdConflictError(body.id)

    category_count = session.execute(select(func.count()).where(Category.owner_id == viewer_id))
    if category_count.scalar_one() > MAX_CUSTOM_CATEGORIES:
        detail = f"A user can have at most {MAX_CUSTOM_CATEGORIES} custom categories"
        raise ApiError(409, "category_limit_reached", detail)
    return CategoryResponse.model_validate(category)


def require_assignable_category(session: Session, viewer_id: UUID, category_id: str) -> None:
    parameters = {"viewer_id": viewer_id, "category_id": category_id}
    if session.connection().scalar(_SELECT_ASSIGNABLE, parameters) is None:
        detail = "categoryId must name a built-in category or one of the caller's"
        raise ApiError(422, "unknown_category", detail)
