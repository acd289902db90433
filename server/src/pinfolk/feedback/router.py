from typing import Annotated

from fastapi import APIRouter, Depends, Form, UploadFile

from pinfolk.auth.dependencies import CurrentUserId
from pinfolk.database import DatabaseSession
from pinfolk.error_docs import RATE_LIMIT_ERRORS
from pinfolk.feedback import service
from pinfolk.feedback.schemas import FeedbackReceipt, FeedbackText
from pinfolk.images.http import UPLOAD_ERRORS, process_upload
from pinfolk.images.processing import ProcessedImage
from pinfolk.rate_limits.dependencies import limit_by_user
from pinfolk.services import ServicesDependency, SettingsDependency

router = APIRouter(tags=["feedback"])


async def read_screenshot(screenshot: UploadFile | None = None) -> ProcessedImage | None:
    return await process_upload(screenshot) if screenshot else None


@router.post(
    "/feedback",
    status_code=201,
    dependencies=[limit_by_user("feedback", "20/hour")],
    responses=UPLOAD_ERRORS | RATE_LIMIT_ERRORS,
)
def submit_feedback(
    text: Annotated[FeedbackText, Form()],
    image: Annotated[ProcessedImage | None, Depends(read_screenshot)],
    user_id: CurrentUserId,
    session: DatabaseSession,
    settings: SettingsDependency,
    services: ServicesDependency,
) -> FeedbackReceipt:
    """Store the feedback and mail it to the makers."""
    feedback = service.submit_feedback(session, settings, services, user_id, text, image)
    return FeedbackReceipt.model_validate(feedback)
