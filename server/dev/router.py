"""Shows what the fakes recorded, to developers and end-to-end tests."""

from fastapi import APIRouter

from dev.fakes import FakeMailSender, FakePushSender, SentMail


def create_dev_router(mail_sender: FakeMailSender, push_sender: FakePushSender) -> APIRouter:
    router = APIRouter(prefix="/dev", include_in_schema=False)

    @router.get("/mail")
    async def list_mail() -> list[SentMail]:
        return mail_sender.sent

    @router.get("/pushes")
    async def list_pushes() -> list[dict[str, object]]:
        return [
            {"userId": push.user_id, "title": push.title, "body": push.body, "data": push.data}
            for push in push_sender.sent
        ]

    return router
