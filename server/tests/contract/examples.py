"""A valid request for each operation, with every input set.

A `$placeholder` is a key of the `records` fixture, or `$new_id` for an unused UUID.
"""

import json
from dataclasses import dataclass, field, replace
from string import Template
from uuid import uuid4

from tests.support import PASSWORD


@dataclass(frozen=True)
class Example:
    operation_id: str
    path: dict = field(default_factory=dict)
    query: dict = field(default_factory=dict)
    body: dict = field(default_factory=dict)
    form: dict = field(default_factory=dict)
    file_name: str | None = None
    status_code: int = 200

    def substitute_placeholders(self, records):
        def substitute_values(values):
            return json.loads(Template(json.dumps(values)).substitute(records, new_id=uuid4()))

        return replace(self, path=substitute_values(self.path), body=substitute_values(self.body))


PLACE = {"place_id": "$place_id"}
SHARE = PLACE | {"friend_id": "$friend_id"}
POSITION = {"lat": 60.1699, "lng": 24.9384}
ROUTE_ENDS = {"fromLat": 60.1699, "fromLng": 24.9384, "toLat": 60.1675, "toLng": 24.9480}
CREDENTIALS = {"email": "$email", "password": PASSWORD}
NEW_EMAIL = {"email": "$new_id@example.com"}
INVITE_CODE = {"inviteCode": "$invite_code"}
IDENTITY = {"provider": "google", "identityToken": "dev:$new_id@example.com", "nonce": "nonce"}
PROFILE = {
    "displayName": "Aino K",
    "username": "aino.k",
    "phone": "+358401234567",
    "notificationSettings": {"likeIns": False},
}
PLACE_FIELDS = POSITION | {
    "name": "Trattoria Nova",
    "categoryId": "$category_id",
    "address": "Mannerheimintie 1",
    "city": None,
    "countryCode": "FI",
    "phone": "+358401234567",
    "website": "example.com/menu",
    "notes": "Ask for the window table",
    "tags": ["pasta"],
    "providerRef": "osm:node/1",
    "updatedAt": "2999-01-01T00:00:00Z",
}
NEW_PLACE = PLACE_FIELDS | {"id": "$new_id", "likeInNote": "Fresh pasta"}
NEW_CATEGORY = {"id": "$new_id", "name": "Bakeries", "icon": "baguette"}
NEW_RECOMMENDATION = {
    "id": "$new_id",
    "placeId": "$place_id",
    "toId": "$friend_id",
    "message": "Go",
}
RECOMMENDATION = {"recommendation_id": "$recommendation_id"}
FRIENDSHIP = {"friendship_id": "$pending_friendship_id"}

EXAMPLES = [
    Example("get_health"),
    Example("describe_event_socket", status_code=426),
    # Accounts
    Example("sign_up", body=CREDENTIALS | NEW_EMAIL | INVITE_CODE, status_code=201),
    Example("sign_in", body=CREDENTIALS | {"provider": "password"}),
    Example("sign_in", body=IDENTITY | INVITE_CODE),
    Example("sign_out", status_code=204),
    Example("sign_out_other_devices", status_code=204),
    Example("send_password_reset_code", body={"email": "$email"}, status_code=204),
    Example("reset_password", body=CREDENTIALS | {"code": "$reset_code"}),
    Example("correct_email", body=NEW_EMAIL),
    Example("resend_confirmation_code", status_code=204),
    Example("confirm_email", body={"code": "$confirmation_code"}),
    Example("get_me"),
    Example("update_me", body=PROFILE),
    Example("delete_me", status_code=204),
    Example("replace_avatar", file_name="file"),
    Example("delete_avatar"),
    Example("get_avatar", path={"id": "$user_id", "key": "$avatar_key"}, query={"size": "full"}),
    Example("search_users", query={"query": "member"}),
    Example("submit_feedback", form={"text": "Hello"}, file_name="screenshot", status_code=201),
    Example("register_push_token", body={"token": "device", "platform": "ios"}, status_code=204),
    # Friends
    Example("list_friendships"),
    Example("request_friendship", body={"addresseeId": "$stranger_id"}, status_code=201),
    Example("answer_friend_request", path=FRIENDSHIP, body={"status": "accepted"}),
    Example("delete_friendship", path={"friendship_id": "$friendship_id"}, status_code=204),
    Example("delete_friendship", path=FRIENDSHIP, query={"status": "pending"}, status_code=204),
    Example("create_invite", status_code=201),
    Example("preview_invite", path={"code": "$invite_code"}),
    Example("redeem_invite", path={"code": "$invite_code"}),
    # Places
    Example("list_categories"),
    Example("create_category", body=NEW_CATEGORY, status_code=201),
    Example("list_place_versions"),
    Example("batch_get_places", body={"ids": ["$place_id", "$friend_place_id"]}),
    Example("create_place", body=NEW_PLACE, status_code=201),
    Example("get_place", path=PLACE),
    Example("update_place", path=PLACE, body=PLACE_FIELDS),
    Example("delete_place", path=PLACE, status_code=204),
    Example("export_places"),
    Example("share_place", path=SHARE),
    Example("unshare_place", path=SHARE),
    Example("make_place_private", path=PLACE),
    Example("share_places", path={"friend_id": "$friend_id"}, body={"placeIds": ["$place_id"]}),
    Example("save_like_in", path={"place_id": "$friend_place_id"}, body={"note": "Agreed"}),
    Example("delete_like_in", path=PLACE),
    Example("upload_photo", path=PLACE | {"photo_id": "$new_id"}, file_name="file"),
    Example("set_cover", path=PLACE, body={"photoId": "$photo_id"}),
    Example("get_photo", path={"photo_id": "$photo_id"}, query={"size": "thumbnail"}),
    Example("delete_photo", path={"photo_id": "$photo_id"}),
    # Recommendations
    Example("list_recommendations"),
    Example("create_recommendation", body=NEW_RECOMMENDATION, status_code=201),
    Example("get_recommendation", path=RECOMMENDATION),
    Example("update_recommendation", path=RECOMMENDATION, body={"read": True}),
    Example(
        "update_recommendations",
        body={"ids": ["$recommendation_id"], "read": True},
        status_code=204,
    ),
    # Geo
    Example(
        "search_provider_places",
        query=POSITION | {"radiusMeters": 500, "query": "a", "categoryId": "cafe"},
    ),
    Example("search_cities", query={"query": "Helsinki"}),
    Example("reverse_geocode", query=POSITION),
    Example("get_map_tile", path={"z": 14, "x": 9326, "y": 4742}),
    Example("find_route", query=ROUTE_ENDS | {"mode": "walk"}),
]
