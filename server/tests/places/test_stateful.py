"""Random actions by several users, checked against a reference model.

Each step checks its status and one random user's places; a periodic full check covers all users.
STATEFUL_STEP_COUNT and STATEFUL_SEED override the defaults.
"""

import os
from dataclasses import dataclass, field
from random import Random
from uuid import UUID, uuid4

from tests.friendships.support import request_friendship
from tests.places.reference_model import ReferenceModel
from tests.places.support import build_place_body, edit_place, recommend_place
from tests.support import Account, get_json

STEP_COUNT = int(os.environ.get("STATEFUL_STEP_COUNT", "400"))
SEED = int(os.environ.get("STATEFUL_SEED", "1"))
FULL_CHECK_INTERVAL = 50
USER_COUNT = 4
MAX_PLACE_COUNT = 10
COMPARED_FIELDS = ("name", "notes", "visibility", "sharedWith", "likeInCount")

ACTION_WEIGHTS = {
    "request friendship": 16,
    "decline request": 3,
    "cancel request": 3,
    "redeem invite": 4,
    "delete friendship": 5,
    "create": 10,
    "rename": 5,
    "delete": 3,
    "share": 14,
    "bulk share": 6,
    "recommend": 7,
    "unshare": 6,
    "make private": 2,
    "like": 26,
    "unlike": 6,
    "delete account": 0.5,
}


@dataclass
class Device:
    """Pulls as the app does, so a change that keeps a version or an ETag is detected."""

    account: Account
    etag_by_url: dict = field(default_factory=dict)
    places: dict = field(default_factory=dict)
    inbox: list = field(default_factory=list)

    @property
    def user_id(self):
        return str(self.account.id)

    def fetch_if_changed(self, url):
        """Return the list at `url`, or None if its ETag is unchanged."""
        response = self.account.get(url, headers={"If-None-Match": self.etag_by_url.get(url, "")})
        self.etag_by_url[url] = response.headers["ETag"]
        return None if response.status_code == 304 else get_json(response)

    def pull_places(self):
        if (items := self.fetch_if_changed("/places/versions")) is None:
            return
        versions = {item["id"]: item["version"] for item in items}
        self.places = {
            place_id: place
            for place_id, place in self.places.items()
            if versions.get(place_id) == place["version"]
        }
        if ids := list(versions.keys() - self.places.keys()):
            fetched = get_json(self.account.post("/places/batch-get", json={"ids": ids}))
            self.places |= {place["id"]: place for place in fetched}

    def describe_places(self):
        return {
            place_id: {name: place[name] for name in COMPARED_FIELDS}
            | {"likeIns": {item["userId"]: item["note"] for item in place["likeIns"]}}
            for place_id, place in self.places.items()
        }

    def get_friendships(self):
        return {item["user"]["id"]: item for item in get_json(self.account.get("/friendships"))}

    def get_friendship_url(self, other_id):
        return f"/friendships/{self.get_friendships().get(other_id, {'id': uuid4()})['id']}"

    def pull_inbox(self):
        if (items := self.fetch_if_changed("/recommendations")) is not None:
            self.inbox = [(item["fromId"], item["placeId"]) for item in items]


def choose_place_id(random, model, action, user_id):
    """Usually a place on which the action is allowed, otherwise any place or a missing one."""
    allowed_ids = [
        place_id
        for place_id, place in model.places.items()
        if place.owner_id == user_id
        or (action in ("like", "unlike") and place.is_readable_by(user_id))
    ]
    if allowed_ids and random.random() < 0.8:
        return random.choice(allowed_ids)
    return random.choice([*model.places, str(uuid4())])


def run_action(action, random, model, actor, other):
    """Return the API's response and the model's status."""
    api, user_id, other_id = actor.account, actor.user_id, other.user_id
    place_id = choose_place_id(random, model, action, user_id)
    url = f"/places/{place_id}"
    text = f"Text {random.getrandbits(32)}"

    match action:
        case "request friendship":
            response = request_friendship(api, other.account)
            return response, model.request_friendship(user_id, other_id)
        case "decline request":
            response = api.patch(actor.get_friendship_url(other_id), json={"status": "declined"})
            return response, model.decline_request(user_id, other_id)
        case "cancel request":
            response = api.delete(actor.get_friendship_url(other_id), params={"status": "pending"})
            return response, model.cancel_request(user_id, other_id)
        case "redeem invite":
            code = get_json(other.account.post("/invites"))["code"]
            return api.post(f"/invites/{code}/redemption"), model.add_friendship(user_id, other_id)
        case "delete friendship":
            response = api.delete(actor.get_friendship_url(other_id))
            return response, model.delete_friendship(user_id, other_id)
        case "create" if len(model.places) < MAX_PLACE_COUNT:
            new_id = str(UUID(int=random.getrandbits(128)))
            body = build_place_body(id=new_id, name=text, notes=f"Private {text}", likeInNote=text)
            return api.post("/places", json=body), model.create_place(user_id, new_id, text)
        case "create" | "rename":
            return edit_place(api, place_id, name=text), model.rename_place(user_id, place_id, text)
        case "delete":
            return api.delete(url), model.delete_place(user_id, place_id)
        case "share":
            response = api.put(f"{url}/shares/{other_id}")
            return response, model.share_place(user_id, place_id, other_id)
        case "bulk share":
            ids = random.sample(list(model.places), len(model.places) // 2)
            response = api.post(f"/friends/{other_id}/shares", json={"placeIds": ids})
            return response, model.share_places(user_id, ids, other_id)
        case "recommend":
            response = recommend_place(api, place_id, other.account)
            return response, model.recommend_place(user_id, place_id, other_id)
        case "unshare":
            response = api.delete(f"{url}/shares/{other_id}")
            return response, model.unshare_place(user_id, place_id, [other_id])
        case "make private":
            friend_ids = model.get_friendship_statuses(user_id)
            return api.delete(f"{url}/shares"), model.unshare_place(user_id, place_id, friend_ids)
        case "like":
            body = random.choice([{}, {"note": None}, {"note": text}, {"note": text}])
            return api.put(f"{url}/like-in", json=body), model.like_place(user_id, place_id, body)
        case "unlike":
            return api.delete(f"{url}/like-in"), model.unlike_place(user_id, place_id)
        case "delete account":
            return api.delete("/me"), model.delete_account(user_id)


def assert_places_match(device, model, context):
    device.pull_places()
    assert device.describe_places() == model.get_readable_places(device.user_id), context


def assert_lists_match(device, model, context):
    statuses = {user_id: item["status"] for user_id, item in device.get_friendships().items()}
    assert statuses == model.get_friendship_statuses(device.user_id), context
    device.pull_inbox()
    assert device.inbox == model.get_inbox(device.user_id), context


def test_every_user_sees_what_the_model_predicts(create_user):
    random = Random(SEED)
    model = ReferenceModel()
    devices = [Device(create_user()) for _ in range(USER_COUNT)]

    for step in range(STEP_COUNT):
        (action,) = random.choices(list(ACTION_WEIGHTS), list(ACTION_WEIGHTS.values()))
        actor, other = random.sample(devices, 2)
        context = f"seed {SEED}, step {step}, action {action}"

        response, expected_status = run_action(action, random, model, actor, other)

        assert response.status_code == expected_status, context
        if action == "delete account":
            devices[devices.index(actor)] = Device(create_user())
        assert_places_match(random.choice(devices), model, context)
        if (step + 1) % FULL_CHECK_INTERVAL == 0:
            for device in devices:
                assert_places_match(device, model, context)
                assert_lists_match(device, model, context)
