from uuid import UUID

from sqlalchemy.orm import Session

from pinfolk.images.processing import ProcessedImage
from pinfolk.images.service import store_image
from pinfolk.models.feedback import Feedback
from pinfolk.services import Services
from pinfolk.settings import Settings
from pinfolk.tasks.definitions import SendMail
from pinfolk.tasks.queue import enqueue_after_commit
from pinfolk.users.service import get_user


def submit_feedback(
    session: Session,
    settings: Settings,
    services: Services,
    user_id: UUID,
    text: str,
    screenshot: ProcessedImage | None,
) -> Feedback:
    user = get_user(session, user_id)
    screenshot_key = store_image(session, services, screenshot) if screenshot else None
    feedback = Feedback(user_id=user_id, text=text, screenshot_id=screenshot_key)
    session.add(feedback)
    session.flush()

    mail = SendMail(
        recipient=settings.feedback_email,
        template="feedback",
        context={"text": text, "username": user.username, "feedback_id": str(feedback.id)},
        attachment_key=screenshot_key,
    )
    enqueue_after_commit(session, services.tasks, mail)
    return feedback
