from tests.support import encode_image, get_error, list_stored_files


def upload_avatar(account, content=None):
    return account.put("/me/avatar", files={"file": content or encode_image()})


def test_avatar_is_served_to_signed_in_users(create_user):
    url = upload_avatar(create_user("Aino")).json()["avatarUrl"]

    response = create_user("Marco").get(url)

    assert (response.status_code, response.headers["Content-Type"]) == (200, "image/jpeg")


def test_avatar_needs_a_token(client, create_user):
    url = upload_avatar(create_user()).json()["avatarUrl"]

    assert client.get(url).status_code == 401


def test_replacing_the_avatar_deletes_the_previous_one(create_user, settings):
    aino = create_user()
    previous_url = upload_avatar(aino).json()["avatarUrl"]
    previous_files = list_stored_files(settings)

    upload_avatar(aino)

    assert aino.get(previous_url).status_code == 404
    assert not any(path.exists() for path in previous_files)


def test_removing_the_avatar_deletes_its_files(create_user, settings):
    aino = create_user()
    upload_avatar(aino)

    assert aino.delete("/me/avatar").json()["avatarUrl"] is None
    assert list_stored_files(settings) == []


def test_invalid_upload_keeps_the_current_avatar(create_user):
    aino = create_user()
    url = upload_avatar(aino).json()["avatarUrl"]

    assert get_error(upload_avatar(aino, b"not an image")) == (422, "invalid_image")
    assert aino.get(url).status_code == 200
