from fastapi.testclient import TestClient

from pinfolk.middleware import MAX_JSON_BODY_BYTES, MAX_MULTIPART_BODY_BYTES
from tests.support import get_error


def test_json_body_over_1_mb_is_refused_by_its_limit(create_user):
    response = create_user().patch("/me", json={"displayName": "x" * MAX_JSON_BODY_BYTES})

    assert get_error(response) == (413, "body_too_large")
    assert str(MAX_JSON_BODY_BYTES) in response.json()["detail"]


def test_chunked_body_over_the_limit_is_refused(create_user):
    response = create_user().patch("/me", content=iter([b" " * MAX_JSON_BODY_BYTES, b"{}"]))

    assert get_error(response) == (413, "body_too_large")


def test_oversized_upload_is_refused_before_it_is_read(app, create_user):
    received_messages = []

    async def record_reads(scope, receive, send):
        async def receive_and_record():
            received_messages.append(await receive())
            return received_messages[-1]

        await app(scope, receive_and_record, send)

    response = TestClient(record_reads).put(
        "/me/avatar", headers=create_user().headers, files={"file": bytes(MAX_MULTIPART_BODY_BYTES)}
    )

    assert get_error(response) == (413, "image_too_large")
    assert received_messages == []
