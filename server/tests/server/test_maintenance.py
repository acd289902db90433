from datetime import UTC, datetime, timedelta
from uuid import uuid4

from sqlalchemy import select, update

from pinfolk import maintenance
from pinfolk.images.processing import process_image
from pinfolk.models.users import UserSession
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
    place = {"id": str(uuid4()), "name": "Nova", "categoryId": "cafe", "lat": 60.17, "lng": 24.94}
    aino.post("/places", json=place)
    aino.put(f"/places/{place['id']}/photos/{uuid4()}", files={"file": image}).raise_for_status()
    aino.put("/me/avatar", files={"file": image})
    aino.post("/feedback", data={"text": "Look"}, files={"screenshot": image})
    referenced_files = set(list_stored_files(settings))
    services.images.save(process_image(image))

    assert maintenance.delete_orphaned_images(session, services.images) == 1
    assert set(list_stored_files(settings)) == referenced_files


def test_image_of_a_transaction_in_progress_is_kept(session, services):
    services.images.save(process_image(encode_image()))

    assert maintenance.delete_orphaned_images(session, services.images) == 0
