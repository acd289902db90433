from io import BytesIO
from uuid import uuid4

import pytest
from PIL import ExifTags, Image

from pinfolk.images.processing import MAX_IMAGE_BYTES
from tests.places.support import create_photo, create_place, get_place, upload_photo
from tests.support import encode_image, get_error, get_json, list_stored_files

ROTATE_90_DEGREES = 6


def download_image(viewer, photo_id, size):
    response = viewer.get(f"/photos/{photo_id}", params={"size": size})
    assert response.headers["Content-Type"] == "image/jpeg"
    return Image.open(BytesIO(response.content))


def test_a_portrait_photo_is_served_upright_resized_and_without_exif(owner, private_place_id):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = ROTATE_90_DEGREES
    exif.get_ifd(ExifTags.IFD.GPSInfo)[ExifTags.GPS.GPSLatitude] = (60.0, 10.0, 12.0)
    photo_id = create_photo(owner, private_place_id, encode_image((2000, 1500), exif=exif))

    full = download_image(owner, photo_id, "full")
    thumbnail = download_image(owner, photo_id, "thumbnail")

    assert full.size == (1200, 1600)
    assert thumbnail.width < thumbnail.height < full.height
    assert dict(full.getexif()) == dict(thumbnail.getexif()) == {}


@pytest.mark.parametrize(
    ("content", "expected_error"),
    [
        pytest.param(encode_image((800, 600))[:1000], (422, "invalid_image"), id="truncated"),
        pytest.param(b"%PDF-1.7", (422, "invalid_image"), id="not an image"),
        pytest.param(b"", (422, "invalid_image"), id="empty"),
        pytest.param(bytes(MAX_IMAGE_BYTES + 1), (413, "image_too_large"), id="oversized"),
    ],
)
def test_a_bad_upload_is_refused_and_the_place_stays(
    owner, private_place_id, settings, content, expected_error
):
    response = upload_photo(owner, private_place_id, content=content)

    assert get_error(response) == expected_error
    assert get_place(owner, private_place_id)["photoIds"] == []
    assert list_stored_files(settings) == []


def test_a_seventh_photo_is_refused(owner, private_place_id):
    photo_ids = [create_photo(owner, private_place_id) for _ in range(6)]

    response = upload_photo(owner, private_place_id)

    assert get_error(response) == (409, "photo_limit_reached")
    assert get_place(owner, private_place_id)["photoIds"] == photo_ids


def test_a_repeated_upload_adds_nothing(owner, private_place_id, settings):
    photo_id = create_photo(owner, private_place_id)
    files = list_stored_files(settings)

    response = upload_photo(owner, private_place_id, photo_id)

    assert get_json(response)["photoIds"] == [photo_id]
    assert list_stored_files(settings) == files


def test_a_photo_id_of_another_place_is_refused(owner, stranger, private_place_id):
    photo_id = create_photo(owner, private_place_id)

    response = upload_photo(stranger, create_place(stranger), photo_id)

    assert get_error(response) == (409, "id_conflict")


def test_the_cover_moves_to_the_front(owner, private_place_id):
    first, second, third = (create_photo(owner, private_place_id) for _ in range(3))

    response = owner.put(f"/places/{private_place_id}/cover", json={"photoId": third})

    assert get_json(response)["photoIds"] == [third, first, second]


def test_the_cover_must_be_a_photo_of_the_place(owner, private_place_id):
    response = owner.put(f"/places/{private_place_id}/cover", json={"photoId": str(uuid4())})

    assert get_error(response) == (422, "unknown_photo")


@pytest.mark.parametrize("size", ["full", "thumbnail"])
def test_every_read_checks_access(owner, friend, shared_place_id, size):
    url = f"/photos/{create_photo(owner, shared_place_id)}?size={size}"
    assert friend.get(url).status_code == 200

    owner.delete(f"/places/{shared_place_id}/shares")

    assert get_error(friend.get(url)) == (404, "photo_not_found")


def test_a_photo_is_not_stored_by_http_caches(owner, private_place_id):
    response = owner.get(f"/photos/{create_photo(owner, private_place_id)}")

    assert response.headers["Cache-Control"] == "private, no-store"


@pytest.mark.parametrize("path", ["/photos/{photo_id}", "/places/{place_id}", "/me"])
def test_a_deletion_removes_the_files(owner, private_place_id, settings, path):
    photo_id = create_photo(owner, private_place_id)
    assert len(list_stored_files(settings)) == 2

    owner.delete(path.format(photo_id=photo_id, place_id=private_place_id))

    assert list_stored_files(settings) == []


def test_a_readers_account_deletion_keeps_the_files(owner, friend, shared_place_id, settings):
    create_photo(owner, shared_place_id)

    assert friend.delete("/me").status_code == 204

    assert len(list_stored_files(settings)) == 2
