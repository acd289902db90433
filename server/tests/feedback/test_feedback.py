import pytest
from sqlalchemy import select

from pinfolk.models.feedback import Feedback
from tests.support import encode_image, get_error


def test_feedback_is_stored(create_user, session):
    aino = create_user()

    aino.post("/feedback", data={"text": "The map is upside down"})

    feedback = session.scalars(select(Feedback)).one()
    assert (feedback.user_id, feedback.text) == (aino.id, "The map is upside down")


def test_feedback_is_mailed_to_the_makers(create_user, mail_sender, settings):
    create_user().post("/feedback", data={"text": "The map is upside down"})

    [mail] = mail_sender.sent
    assert mail.to == settings.feedback_email
    assert "The map is upside down" in mail.text


def test_screenshot_is_stored(create_user, session, services):
    create_user().post("/feedback", data={"text": "Look"}, files={"screenshot": encode_image()})

    assert services.images.get_path(session.scalar(select(Feedback.screenshot_id)), "full").exists()


def test_form_encoded_line_break_counts_as_one_character(create_user):
    response = create_user().post("/feedback", data={"text": "a\r\n" + "b" * 1998})

    assert response.status_code == 201


@pytest.mark.parametrize("text", ["", "  ", "x" * 2001], ids=["empty", "blank", "long"])
def test_text_length_is_limited(create_user, text):
    response = create_user().post("/feedback", data={"text": text})

    assert get_error(response) == (422, "invalid_request")


def test_invalid_screenshot_stores_nothing(create_user, session):
    response = create_user().post("/feedback", data={"text": "Look"}, files={"screenshot": b"junk"})

    assert get_error(response) == (422, "invalid_image")
    assert session.scalar(select(Feedback)) is None
