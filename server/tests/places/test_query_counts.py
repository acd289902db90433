"""List and pull endpoints run a fixed number of queries, the session check included."""

import pytest

from tests.places.support import (
    create_category,
    create_photo,
    create_place,
    get_versions,
    like_place,
    recommend_place,
)
from tests.support import get_json


@pytest.fixture
def count_queries(executed_statements):
    def count_request_queries(send_request):
        executed_statements.clear()
        assert send_request().status_code in (200, 304)
        return len(executed_statements)

    return count_request_queries


def test_each_list_takes_one_query_however_long_it_is(owner, create_friend, count_queries):
    for friend in [create_friend() for _ in range(3)]:
        place_id = create_place(friend, categoryId=get_json(create_category(friend))["id"])
        create_photo(friend, place_id)
        recommend_place(friend, place_id, owner)
        like_place(owner, place_id, note="Good")
        create_place(owner, shared_with=[friend])
    ids = list(get_versions(owner))
    versions_headers = {"If-None-Match": owner.get("/places/versions").headers["ETag"]}
    inbox_headers = {"If-None-Match": owner.get("/recommendations").headers["ETag"]}
    requests = {
        "versions": lambda: owner.get("/places/versions"),
        "unchanged versions": lambda: owner.get("/places/versions", headers=versions_headers),
        "batch-get": lambda: owner.post("/places/batch-get", json={"ids": ids}),
        "friendships": lambda: owner.get("/friendships"),
        "categories": lambda: owner.get("/categories"),
        "recommendations": lambda: owner.get("/recommendations"),
        "unchanged recommendations": lambda: owner.get("/recommendations", headers=inbox_headers),
        "export": lambda: owner.get("/me/export"),
    }

    query_counts = {name: count_queries(send_request) for name, send_request in requests.items()}

    assert query_counts == dict.fromkeys(requests, 2)


def test_a_bulk_share_takes_as_many_queries_as_a_single_one(owner, friend, count_queries):
    def count_share_queries(place_count):
        body = {"placeIds": [create_place(owner) for _ in range(place_count)]}
        return count_queries(lambda: owner.post(f"/friends/{friend.id}/shares", json=body))

    assert count_share_queries(5) == count_share_queries(1)
