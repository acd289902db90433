from datetime import UTC, datetime, timedelta
from pathlib import Path

from sqlalchemy import select, update

from pinfolk import maintenance
from pinfolk.images.processing import process_image
from pinfolk.models.users import UserSession
from tests.places.support import create_photo, create_place
from tests.support import encode_image, list_stored_files


def test_only_expired_sessions_are_deleted(create_user, session):
    aino, marco = create_user("Aino"), create_user("Marco")
    yesterday = datetime.now(UTC) - timedelta(days=1)
    session.execute(update(UserSession).filter_by(user_id=aino.id).values(expires_at=yesterday))

    maintenance.delete_expired_rows(session)

    assert session.scalars(select(UserSession.user_id)).all() == [marco.id]


def test_only_unreferenced_images_are_deleted(
    create_user, session, services, settings, monkeypatch
):
    monkeypatch.setattr(maintenance, "MIN_ORPHAN_AGE", timedelta(0))
    aino, image = create_user(), encode_image()
    create_photo(aino, create_place(aino))
    aino.put("/me/avatar", files={"file": image})
    aino.post("/feedback", data={"text": "Look"}, files={"screenshot": image})
    referenced_files = set(list_stored_files(settings))
    services.images.save_image(process_image(image))

    assert maintenance.delete_orphaned_images(session, services.images) == 1
    assert set(list_stored_files(settings)) == referenced_files


def test_image_of_a_transaction_in_progress_is_kept(create_user, session, services):
    create_user()
    services.images.save_image(process_image(encode_image()))

    assert maintenance.delete_orphaned_images(session, services.images) == 0


def test_images_are_kept_while_the_database_has_no_users(session, services, monkeypatch):
    monkeypatch.setattr(maintenance, "MIN_ORPHAN_AGE", timedelta(0))
    services.images.save_image(process_image(encode_image()))

    assert maintenance.delete_orphaned_images(session, services.images) == 0


def test_image_deleted_during_the_listing_is_skipped(create_user, session, services, monkeypatch):
    create_user()
    missing_path = services.images.get_path("deleted", "full")
    monkeypatch.setattr(Path, "glob", lambda *_: [missing_path])

    assert maintenance.delete_orphaned_images(session, services.images) == 0
