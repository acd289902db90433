"""The sharing rules as plain in-memory code. Each action returns the API's expected status."""

from dataclasses import dataclass, field


@dataclass
class ModelPlace:
    owner_id: str
    name: str
    notes: str
    note_by_author_id: dict
    shared_with: set = field(default_factory=set)

    def is_readable_by(self, user_id):
        return user_id == self.owner_id or user_id in self.shared_with


@dataclass
class ReferenceModel:
    places: dict = field(default_factory=dict)
    friend_pairs: set = field(default_factory=set)
    pending_requests: set = field(default_factory=set)
    declined_requests: set = field(default_factory=set)
    # (sender id, recipient id, place id), oldest first
    recommendations: list = field(default_factory=list)

    def are_friends(self, user_id, other_id):
        return frozenset((user_id, other_id)) in self.friend_pairs

    def request_friendship(self, user_id, other_id):
        request, reverse = (user_id, other_id), (other_id, user_id)
        if self.are_friends(*request) or request in self.pending_requests | self.declined_requests:
            return 409
        if reverse in self.pending_requests:
            self.add_friendship(user_id, other_id)
        else:
            self.declined_requests.discard(reverse)
            self.pending_requests.add(request)
        return 201

    def decline_request(self, user_id, other_id):
        if (other_id, user_id) not in self.pending_requests:
            return 409 if other_id in self.get_friendship_statuses(user_id) else 404
        self.pending_requests.remove((other_id, user_id))
        self.declined_requests.add((other_id, user_id))
        return 200

    def cancel_request(self, user_id, other_id):
        if self.are_friends(user_id, other_id):
            return 409
        return self.delete_friendship(user_id, other_id)

    def add_friendship(self, user_id, other_id):
        self._delete_requests(user_id, other_id)
        self.friend_pairs.add(frozenset((user_id, other_id)))
        return 200

    def delete_friendship(self, user_id, other_id):
        if other_id not in self.get_friendship_statuses(user_id):
            return 404
        self._delete_requests(user_id, other_id)
        self.friend_pairs.discard(frozenset((user_id, other_id)))
        for place in self.places.values():
            if place.owner_id in (user_id, other_id):
                place.shared_with -= {user_id, other_id}
        return 204

    def create_place(self, user_id, place_id, text):
        self.places[place_id] = ModelPlace(user_id, text, f"Private {text}", {user_id: text})
        return 201

    def rename_place(self, user_id, place_id, name):
        if status := self._refuse_non_owner(user_id, place_id):
            return status
        self.places[place_id].name = name
        return 200

    def delete_place(self, user_id, place_id):
        if status := self._refuse_non_owner(user_id, place_id):
            return status
        del self.places[place_id]
        self.recommendations = [item for item in self.recommendations if item[2] != place_id]
        return 204

    def share_place(self, user_id, place_id, friend_id):
        if status := self._refuse_non_owner(user_id, place_id):
            return status
        if not self.are_friends(user_id, friend_id):
            return 409
        self.places[place_id].shared_with.add(friend_id)
        return 200

    def share_places(self, user_id, place_ids, friend_id):
        for place_id in place_ids:
            self.share_place(user_id, place_id, friend_id)
        return 200 if self.are_friends(user_id, friend_id) else 409

    def recommend_place(self, user_id, place_id, friend_id):
        if (status := self.share_place(user_id, place_id, friend_id)) != 200:
            return status
        self.recommendations.append((user_id, friend_id, place_id))
        return 201

    def unshare_place(self, user_id, place_id, friend_ids):
        if status := self._refuse_non_owner(user_id, place_id):
            return status
        self.places[place_id].shared_with -= set(friend_ids)
        return 200

    def like_place(self, user_id, place_id, body):
        if not self._can_read(user_id, place_id):
            return 404
        notes = self.places[place_id].note_by_author_id
        notes[user_id] = body.get("note", notes.get(user_id))
        return 200

    def unlike_place(self, user_id, place_id):
        if not self._can_read(user_id, place_id):
            return 404
        self.places[place_id].note_by_author_id.pop(user_id, None)
        return 200

    def delete_account(self, user_id):
        for other_id in self.get_friendship_statuses(user_id):
            self.delete_friendship(user_id, other_id)
        for place_id, place in list(self.places.items()):
            place.note_by_author_id.pop(user_id, None)
            self.delete_place(user_id, place_id)
        self.recommendations = [item for item in self.recommendations if user_id not in item]
        return 204

    def get_readable_places(self, viewer_id):
        return {
            place_id: self._describe_place(viewer_id, place)
            for place_id, place in self.places.items()
            if place.is_readable_by(viewer_id)
        }

    def get_friendship_statuses(self, viewer_id):
        pairs_by_status = {"pending": self.pending_requests, "accepted": self.friend_pairs}
        return {
            other_id: status
            for status, pairs in pairs_by_status.items()
            for pair in pairs
            if viewer_id in pair
            for other_id in set(pair) - {viewer_id}
        }

    def get_inbox(self, viewer_id):
        return [
            (sender_id, place_id if self._can_read(viewer_id, place_id) else None)
            for sender_id, recipient_id, place_id in reversed(self.recommendations)
            if recipient_id == viewer_id
        ]

    def _describe_place(self, viewer_id, place):
        is_owner = place.owner_id == viewer_id
        return {
            "name": place.name,
            "notes": place.notes if is_owner else None,
            "visibility": "friends_selected" if place.shared_with else "private",
            "sharedWith": sorted(place.shared_with) if is_owner else [],
            "likeInCount": len(place.note_by_author_id),
            "likeIns": {
                author_id: note
                for author_id, note in place.note_by_author_id.items()
                if place.is_readable_by(author_id)
                and (author_id == viewer_id or self.are_friends(viewer_id, author_id))
            },
        }

    def _can_read(self, user_id, place_id):
        return place_id in self.places and self.places[place_id].is_readable_by(user_id)

    def _refuse_non_owner(self, user_id, place_id):
        if not self._can_read(user_id, place_id):
            return 404
        return None if self.places[place_id].owner_id == user_id else 403

    def _delete_requests(self, user_id, other_id):
        requests = {(user_id, other_id), (other_id, user_id)}
        self.pending_requests -= requests
        self.declined_requests -= requests
