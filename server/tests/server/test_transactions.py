import asyncio
from uuid import uuid4

import httpx2
import pytest

from pinfolk.auth.dependencies import CurrentUserId
from pinfolk.database import DatabaseSession, run_after_commit
from pinfolk.errors import ApiError
from pinfolk.idempotency import IDEMPOTENT
from pinfolk.images.processing import process_image
from pinfolk.images.service import store_image
from pinfolk.models.feedback import Feedback
from tests.support import count_rows, encode_image, get_error, list_stored_files


@pytest.fixture
def commits():
    return []


@pytest.fixture
def app(app, services, commits):
    @app.post("/write", dependencies=[IDEMPOTENT])
    def write_feedback(user_id: CurrentUserId, session: DatabaseSession, failure: str = ""):
        session.add(Feedback(user_id=uuid4() if failure == "commit" else user_id, text="text"))
        store_image(session, services, process_image(encode_image()))
        if failure == "callback":
            run_after_commit(session, lambda: 1 / 0)
        run_after_commit(session, lambda: commits.append(user_id))
        if failure == "handler":
            session.flush()
            raise ApiError(409, "conflict", "refused")

    return app


def test_failed_commit_is_not_answered_with_success(create_user, commits):
    response = create_user().post("/write?failure=commit")

    assert get_error(response) == (409, "conflict")
    assert commits == []


def test_refusal_leaves_no_row_file_or_callback(create_user, session, settings, commits):
    create_user().post("/write?failure=handler")

    assert (count_rows(session, Feedback), list_stored_files(settings), commits) == (0, [], [])


def test_failed_callback_affects_neither_the_response_nor_later_callbacks(create_user, commits):
    aino = create_user()

    assert aino.post("/write?failure=callback").status_code == 200
    assert commits == [aino.id]


def test_repeated_idempotency_key_changes_nothing(create_user, session):
    aino = create_user()
    aino.post("/write", headers={"Idempotency-Key": "key"})

    response = aino.post("/write", headers={"Idempotency-Key": "key"})

    assert get_error(response) == (409, "already_applied")
    assert count_rows(session, Feedback) == 1


def test_refused_write_does_not_use_up_its_key(create_user):
    aino = create_user()
    aino.post("/write?failure=handler", headers={"Idempotency-Key": "key"})

    assert aino.post("/write", headers={"Idempotency-Key": "key"}).status_code == 200


def test_idempotency_keys_are_per_user(create_user):
    create_user().post("/write", headers={"Idempotency-Key": "key"})

    assert create_user().post("/write", headers={"Idempotency-Key": "key"}).status_code == 200


def test_200_simultaneous_requests_do_not_deadlock_the_pools(app, client, create_user):
    headers = create_user().headers

    async def send_requests():
        async with httpx2.AsyncClient(transport=httpx2.ASGITransport(app)) as async_client:
            requests = [async_client.get("http://api/me", headers=headers) for _ in range(200)]
            return await asyncio.gather(*requests)

    assert {response.status_code for response in client.portal.call(send_requests)} == {200}
