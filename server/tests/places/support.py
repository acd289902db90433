"""Sets up places through the API."""

from uuid import uuid4

from tests.support import encode_image, get_json


def build_place_body(**fields):
    defaults = {
        "id": str(uuid4()),
        "name": "Trattoria Nova",
        "categoryId": "restaurant",
        "city": "Helsinki",
        "lat": 60.1699,
        "lng": 24.9384,
    }
    return defaults | fields


def create_place(owner, shared_with=(), **fields):
    """Return the place's id."""
    place_id = get_json(owner.post("/places", json=build_place_body(**fields)))["id"]
    for friend in shared_with:
        share_place(owner, place_id, friend)
    return place_id


def get_place(viewer, place_id):
    return get_json(viewer.get(f"/places/{place_id}"))


def edit_place(owner, place_id, **fields):
    """Send an edit that is never stale, unless `fields` sets updatedAt."""
    return owner.patch(f"/places/{place_id}", json={"updatedAt": "2999-01-01T00:00:00Z"} | fields)


def share_place(owner, place_id, friend):
    return get_json(owner.put(f"/places/{place_id}/shares/{friend.id}"))


def like_place(viewer, place_id, **body):
    return get_json(viewer.put(f"/places/{place_id}/like-in", json=body))


def recommend_place(owner, place_id, friend, **fields):
    body = {"id": str(uuid4()), "placeId": place_id, "toId": str(friend.id)}
    return owner.post("/recommendations", json=body | fields)


def upload_photo(owner, place_id, photo_id=None, content=None, headers=None):
    files = {"file": ("photo.jpg", encode_image() if content is None else content, "image/jpeg")}
    url = f"/places/{place_id}/photos/{photo_id or uuid4()}"
    return owner.put(url, files=files, headers=headers)


def create_photo(owner, place_id, content=None):
    """Return the photo's id."""
    return get_json(upload_photo(owner, place_id, content=content))["photoIds"][-1]


def create_category(owner, **fields):
    body = {"id": str(uuid4()), "name": "Saunas", "icon": "hot-tub"}
    return owner.post("/categories", json=body | fields)


def get_versions(viewer):
    return {item["id"]: item["version"] for item in get_json(viewer.get("/places/versions"))}
