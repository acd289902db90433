import pytest

from tests.friendships.support import create_friendship, remove_friend
from tests.places.support import create_place, get_place, like_place, share_place
from tests.support import get_json


def get_notes(viewer, place_id):
    return [item["note"] for item in get_place(viewer, place_id)["likeIns"]]


def test_a_like_in_counts_once(friend, shared_place_id):
    like_place(friend, shared_place_id)

    assert like_place(friend, shared_place_id)["likeInCount"] == 2


def test_a_like_in_needs_no_body(friend, shared_place_id):
    assert get_json(friend.put(f"/places/{shared_place_id}/like-in"))["likeInCount"] == 2


@pytest.mark.parametrize(
    ("body", "expected"),
    [({}, "First"), ({"note": "Second"}, "Second"), ({"note": None}, None), ({"note": " "}, None)],
)
def test_a_repeated_like_in_updates_the_note(owner, body, expected):
    place_id = create_place(owner, likeInNote="First")

    like_place(owner, place_id, **body)

    assert get_notes(owner, place_id) == [expected]


def test_the_most_recently_written_note_comes_first(owner, friend, shared_place_id):
    like_place(friend, shared_place_id, note="Older")
    like_place(owner, shared_place_id, note="Newer")

    assert get_notes(friend, shared_place_id) == ["Newer", "Older"]


def test_removing_a_like_in_is_repeatable(friend, shared_place_id):
    like_place(friend, shared_place_id)
    friend.delete(f"/places/{shared_place_id}/like-in")

    assert get_json(friend.delete(f"/places/{shared_place_id}/like-in"))["likeInCount"] == 1


def test_the_owner_can_remove_their_own_like_in(owner, private_place_id):
    place = get_json(owner.delete(f"/places/{private_place_id}/like-in"))

    assert (place["likeInCount"], place["likeIns"]) == (0, [])


class TestVisibility:
    @pytest.fixture
    def author(self, owner, create_friend, shared_place_id):
        author = create_friend("Cai")
        share_place(owner, shared_place_id, author)
        like_place(author, shared_place_id, note="Sit outside")
        return author

    def test_a_new_friendship_reveals_the_note(self, friend, author, shared_place_id):
        assert "Sit outside" not in get_notes(friend, shared_place_id)

        create_friendship(friend, author)

        assert "Sit outside" in get_notes(friend, shared_place_id)

    def test_a_pending_request_reveals_nothing(self, friend, author, shared_place_id):
        friend.post("/friendships", json={"addresseeId": str(author.id)})

        assert "Sit outside" not in get_notes(friend, shared_place_id)

    def test_an_author_who_lost_access_is_only_counted(self, owner, author, shared_place_id):
        place = get_json(owner.delete(f"/places/{shared_place_id}/shares/{author.id}"))

        assert (place["likeInCount"], len(place["likeIns"])) == (2, 1)

    def test_a_former_friend_is_only_counted(self, owner, author, shared_place_id):
        remove_friend(owner, author)

        place = get_place(owner, shared_place_id)
        assert (place["likeInCount"], len(place["likeIns"])) == (2, 1)

    def test_a_deleted_account_is_not_counted(self, owner, author, shared_place_id):
        author.delete("/me")

        assert get_place(owner, shared_place_id)["likeInCount"] == 1


def test_the_owner_gets_one_push_for_a_like_in(owner, friend, shared_place_id, push_sender):
    like_place(friend, shared_place_id)
    like_place(friend, shared_place_id, note="Added later")

    assert [(push.user_id, push.title, push.data) for push in push_sender.sent] == [
        (owner.id, "Bea likes Trattoria Nova", {"type": "like_in", "placeId": shared_place_id})
    ]


def test_an_owners_like_in_sends_no_push(owner, private_place_id, push_sender):
    owner.delete(f"/places/{private_place_id}/like-in")

    like_place(owner, private_place_id)

    assert push_sender.sent == []


def test_like_in_pushes_can_be_turned_off(owner, friend, shared_place_id, push_sender):
    get_json(owner.patch("/me", json={"notificationSettings": {"likeIns": False}}))

    like_place(friend, shared_place_id)

    assert push_sender.sent == []
