"""Crashes the API and PostgreSQL under a write load. Run it with `pytest fault_tests`."""

import time
from collections import Counter
from concurrent.futures import ThreadPoolExecutor
from io import BytesIO
from itertools import cycle, islice
from queue import Queue
from uuid import uuid4

import httpx2
from PIL import Image

from tests.auth.support import sign_up
from tests.friendships.support import create_friendship
from tests.places.support import build_place_body, edit_place, get_place, get_versions, upload_photo
from tests.support import Account

WRITER_COUNT = 6
PLACES_PER_WRITER = 20
FAULT_COUNT = 8
PLACES_BETWEEN_FAULTS = 12
RETRY_DELAY_SECONDS = 0.1
TIMEOUT_SECONDS = 120


class RetryingClient(httpx2.Client):
    """Resends a request with one idempotency key until it is acknowledged, as the outbox does."""

    def __init__(self, base_url):
        super().__init__(base_url=base_url, timeout=TIMEOUT_SECONDS, trust_env=False)
        self.outcomes = []

    def request(self, method, url, headers=None, **options):
        headers = (headers or {}) | {"Idempotency-Key": str(uuid4())}
        deadline = time.monotonic() + TIMEOUT_SECONDS
        while time.monotonic() < deadline:
            try:
                response = super().request(method, url, headers=headers, **options)
            except httpx2.TransportError:
                self.outcomes.append("network_error")
            else:
                outcome = "success" if response.is_success else response.json()["code"]
                self.outcomes.append(outcome)
                if outcome != "service_unavailable":
                    assert outcome in ("success", "already_applied"), response.text
                    return response
            time.sleep(RETRY_DELAY_SECONDS)
        raise TimeoutError(f"{method} {url} was not acknowledged in {TIMEOUT_SECONDS} s")


def create_account(client, name):
    session = sign_up(client, f"{name}@example.com").json()
    user = session["user"]
    return Account(client, user["id"], user["email"], user["username"], session["token"])


def write_places(owner, friend, completed_place_ids):
    """Each of a place's five writes has its own effect, so none hides the loss of another."""
    place_ids = [str(uuid4()) for _ in range(PLACES_PER_WRITER)]
    for place_id in place_ids:
        owner.post("/places", json=build_place_body(id=place_id))
        edit_place(owner, place_id, notes="Edited")
        upload_photo(owner, place_id)
        owner.put(f"/places/{place_id}/shares/{friend.id}")
        friend.put(f"/places/{place_id}/like-in", json={"note": "Liked"})
        completed_place_ids.put(place_id)
    return place_ids


def inject_faults(api, postgres, completed_place_ids):
    faults = cycle([(True, None), (False, "immediate"), (False, "fast"), (True, "immediate")])
    for should_kill_api, stop_mode in islice(faults, FAULT_COUNT):
        for _ in range(PLACES_BETWEEN_FAULTS):
            completed_place_ids.get(timeout=TIMEOUT_SECONDS)
        if should_kill_api:
            api.kill_process()
            api.start_process()
        if stop_mode:
            postgres.stop_process(stop_mode)
            postgres.start_process()


def test_no_acknowledged_write_is_lost_or_doubled(api, postgres):
    with RetryingClient(api.url) as client, ThreadPoolExecutor(WRITER_COUNT) as executor:
        friend = create_account(client, "friend")
        owners = [create_account(client, f"owner{index}") for index in range(WRITER_COUNT)]
        for owner in owners:
            create_friendship(owner, friend)
        client.outcomes.clear()
        completed_place_ids = Queue()

        futures = [
            executor.submit(write_places, owner, friend, completed_place_ids) for owner in owners
        ]
        inject_faults(api, postgres, completed_place_ids)
        place_ids_by_owner = [future.result() for future in futures]

        print(f"Outcomes under load: {Counter(client.outcomes)}")
        assert {"network_error", "service_unavailable"} <= set(client.outcomes)
        for owner, place_ids in zip(owners, place_ids_by_owner, strict=True):
            assert get_versions(owner).keys() == set(place_ids)
            for place_id in place_ids:
                assert_writes_are_applied(owner, friend, place_id)


def assert_writes_are_applied(owner, friend, place_id):
    place = get_place(owner, place_id)
    assert place["notes"] == "Edited"
    assert place["sharedWith"] == [friend.id]
    assert [like_in["note"] for like_in in place["likeIns"]] == ["Liked", None]
    (photo_id,) = place["photoIds"]
    assert Image.open(BytesIO(friend.get(f"/photos/{photo_id}").content)).size == (64, 48)
