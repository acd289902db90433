from pinfolk.categories import service
from tests.places.support import (
    build_place_body,
    create_category,
    create_place,
    edit_place,
    share_place,
)
from tests.support import get_error, get_json

BUILT_IN_NAMES = ["Restaurant", "Bar", "Café", "Hotel", "Shop", "Sight", "Other"]


def list_names(viewer):
    return [category["name"] for category in get_json(viewer.get("/categories"))]


def test_custom_categories_follow_the_built_in_ones(owner):
    create_category(owner)

    assert list_names(owner) == [*BUILT_IN_NAMES, "Saunas"]


def test_a_friends_category_is_listed_only_while_a_readable_place_uses_it(owner, friend):
    place_id = create_place(owner, categoryId=get_json(create_category(owner))["id"])
    assert list_names(friend) == BUILT_IN_NAMES

    share_place(owner, place_id, friend)
    assert list_names(friend) == [*BUILT_IN_NAMES, "Saunas"]

    owner.delete(f"/places/{place_id}/shares")
    assert list_names(friend) == BUILT_IN_NAMES


def test_a_place_cannot_use_another_users_category(owner, friend, private_place_id):
    category_id = get_json(create_category(friend))["id"]

    created = owner.post("/places", json=build_place_body(categoryId=category_id))
    edited = edit_place(owner, private_place_id, categoryId=category_id)

    assert get_error(created) == get_error(edited) == (422, "unknown_category")


def test_a_repeated_id_returns_the_category_to_its_creator(owner):
    category = get_json(create_category(owner))

    assert get_json(create_category(owner, id=category["id"], name="Other name")) == category


def test_another_users_id_is_refused(owner, stranger):
    category = get_json(create_category(owner))

    assert get_error(create_category(stranger, id=category["id"])) == (409, "id_conflict")


def test_the_category_limit_is_enforced(owner, monkeypatch):
    monkeypatch.setattr(service, "MAX_CUSTOM_CATEGORIES", 1)
    get_json(create_category(owner))

    assert get_error(create_category(owner, name="Parks")) == (409, "category_limit_reached")
    assert "Parks" not in list_names(owner)


def test_an_account_whose_place_uses_its_category_can_be_deleted(owner):
    create_place(owner, categoryId=get_json(create_category(owner))["id"])

    assert owner.delete("/me").status_code == 204
