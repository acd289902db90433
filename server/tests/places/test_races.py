"""Concurrent requests end in a consistent state."""

import time
from concurrent.futures import ThreadPoolExecutor
from functools import partial

import pytest
from sqlalchemy import text

from pinfolk.models.places import LikeIn, PlaceShare
from tests.friendships.support import request_friendship
from tests.places.support import (
    build_place_body,
    create_photo,
    create_place,
    edit_place,
    get_place,
    get_versions,
    upload_photo,
)
from tests.support import count_rows, get_json, list_stored_files

TIMEOUT_SECONDS = 20
COUNT_BLOCKED_QUERIES = text(
    "SELECT count(*) FROM pg_stat_activity"
    " WHERE datname = current_database() AND wait_event_type = 'Lock'"
)

in_both_orders = pytest.mark.parametrize("is_reversed", [False, True], ids=["forward", "reversed"])


@pytest.fixture
def run_overlapping(engine):
    """Start each request once the previous one is blocked, and return their status codes.

    Writes to `table` stay blocked until all have started, so every request that takes no lock
    passes its checks before any other commits.
    """

    def wait_until_blocked(query_count):
        deadline = time.monotonic() + TIMEOUT_SECONDS
        with engine.connect().execution_options(isolation_level="AUTOCOMMIT") as connection:
            while connection.scalar(COUNT_BLOCKED_QUERIES) < query_count:
                assert time.monotonic() < deadline, f"Expected {query_count} blocked queries"
                time.sleep(0.005)

    def run_requests(table, requests, is_reversed=False):
        futures = {}
        with ThreadPoolExecutor(len(requests)) as executor, engine.begin() as connection:
            connection.execute(text(f"LOCK TABLE {table} IN SHARE MODE"))
            for request in reversed(requests) if is_reversed else requests:
                futures[request] = executor.submit(request)
                wait_until_blocked(len(futures))
        return [futures[request].result().status_code for request in requests]

    return run_requests


def test_crossing_friend_requests_make_one_friendship(owner, stranger, run_overlapping):
    requests = [
        lambda: request_friendship(owner, stranger),
        lambda: request_friendship(stranger, owner),
    ]

    assert run_overlapping("friendships", requests) == [201, 201]
    assert [item["status"] for item in get_json(owner.get("/friendships"))] == ["accepted"]


@in_both_orders
def test_a_cancel_never_removes_an_accepted_friend(owner, stranger, run_overlapping, is_reversed):
    url = f"/friendships/{get_json(request_friendship(owner, stranger))['id']}"
    requests = [
        lambda: stranger.patch(url, json={"status": "accepted"}),
        lambda: owner.delete(url, params={"status": "pending"}),
    ]

    statuses = run_overlapping("friendships", requests, is_reversed)

    assert statuses == ([404, 204] if is_reversed else [200, 409])


def test_one_invite_redeemed_twice_makes_one_friend(owner, create_user, run_overlapping):
    url = f"/invites/{get_json(owner.post('/invites'))['code']}/redemption"
    requests = [partial(create_user().post, url) for _ in range(2)]

    assert run_overlapping("friendships", requests) == [200, 409]
    assert len(get_json(owner.get("/friendships"))) == 1


@in_both_orders
def test_a_share_never_outlives_an_unfriend(
    owner, friend, private_place_id, run_overlapping, session, is_reversed
):
    friendship_id = get_json(friend.get("/friendships"))[0]["id"]
    requests = [
        lambda: owner.put(f"/places/{private_place_id}/shares/{friend.id}"),
        lambda: friend.delete(f"/friendships/{friendship_id}"),
    ]

    statuses = run_overlapping("place_shares", requests, is_reversed)

    assert statuses == [409 if is_reversed else 200, 204]
    assert count_rows(session, PlaceShare) == 0


@in_both_orders
def test_a_like_in_never_outlives_its_place(
    owner, friend, shared_place_id, run_overlapping, session, is_reversed
):
    requests = [
        lambda: friend.put(f"/places/{shared_place_id}/like-in"),
        lambda: owner.delete(f"/places/{shared_place_id}"),
    ]

    statuses = run_overlapping("like_ins", requests, is_reversed)

    assert statuses == [404 if is_reversed else 200, 204]
    assert count_rows(session, LikeIn) == 0


def test_a_like_in_that_waited_for_an_unshare_is_refused(
    owner, friend, shared_place_id, run_overlapping
):
    requests = [
        lambda: owner.delete(f"/places/{shared_place_id}/shares"),
        lambda: friend.put(f"/places/{shared_place_id}/like-in"),
    ]

    assert run_overlapping("place_shares", requests) == [200, 404]
    assert get_place(owner, shared_place_id)["likeInCount"] == 1


def test_only_one_of_two_uploads_becomes_the_sixth_photo(
    owner, private_place_id, run_overlapping, settings
):
    for _ in range(5):
        create_photo(owner, private_place_id)
    requests = [partial(upload_photo, owner, private_place_id) for _ in range(2)]

    assert run_overlapping("photos", requests) == [200, 409]
    assert len(get_place(owner, private_place_id)["photoIds"]) == 6
    assert len(list_stored_files(settings)) == 12


def test_simultaneous_like_ins_each_count_once(owner, create_friend, run_overlapping):
    friends = [create_friend() for _ in range(4)]
    place_id = create_place(owner, shared_with=friends)
    requests = [partial(friend.put, f"/places/{place_id}/like-in") for friend in friends * 2]

    assert run_overlapping("like_ins", requests) == [200] * 8
    assert get_place(owner, place_id)["likeInCount"] == 5


@in_both_orders
def test_a_share_and_the_recipients_account_deletion_do_not_deadlock(
    owner, friend, private_place_id, run_overlapping, is_reversed
):
    requests = [
        lambda: owner.put(f"/places/{private_place_id}/shares/{friend.id}"),
        lambda: friend.delete("/me"),
    ]

    statuses = run_overlapping("place_shares", requests, is_reversed)

    assert statuses == [409 if is_reversed else 200, 204]
    assert get_place(owner, private_place_id)["visibility"] == "private"


@pytest.mark.parametrize(
    "fields", [{"name": "Nova"}, {"city": None, "lat": 60.45}], ids=["name", "geocoded city"]
)
def test_an_edit_and_the_owners_account_deletion_do_not_deadlock(
    owner, private_place_id, run_overlapping, fields
):
    requests = [
        lambda: edit_place(owner, private_place_id, **fields),
        lambda: owner.delete("/me"),
    ]

    assert run_overlapping("places", requests) == [200, 204]


def test_two_friends_delete_their_accounts_at_once(owner, friend, run_overlapping):
    create_place(owner, shared_with=[friend])
    create_place(friend, shared_with=[owner])
    requests = [lambda: owner.delete("/me"), lambda: friend.delete("/me")]

    assert run_overlapping("users", requests) == [204, 204]


def test_a_create_sent_twice_at_once_makes_one_place(owner, run_overlapping):
    body = build_place_body()
    requests = [partial(owner.post, "/places", json=body) for _ in range(2)]

    assert run_overlapping("places", requests) == [201, 201]
    assert list(get_versions(owner)) == [body["id"]]
