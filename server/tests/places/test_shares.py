from uuid import uuid4

from tests.friendships.support import create_friendship, remove_friend, request_friendship
from tests.places.support import create_place, get_place, get_versions, share_place
from tests.support import get_error, get_json


def test_a_share_makes_the_place_readable(owner, friend, private_place_id):
    place = share_place(owner, private_place_id, friend)

    assert place["visibility"] == "friends_selected"
    assert list(get_versions(friend)) == [private_place_id]


def test_a_share_sends_no_recommendation_or_push(owner, friend, private_place_id, push_sender):
    share_place(owner, private_place_id, friend)

    assert (get_json(friend.get("/recommendations")), push_sender.sent) == ([], [])


def test_sharing_twice_changes_nothing(owner, friend, shared_place_id):
    before = get_place(owner, shared_place_id)

    assert share_place(owner, shared_place_id, friend) == before


def test_only_accepted_friends_can_be_shared_with(owner, stranger, private_place_id):
    request_friendship(owner, stranger)

    for user_id in (stranger.id, owner.id, uuid4()):
        single = owner.put(f"/places/{private_place_id}/shares/{user_id}")
        bulk = owner.post(f"/friends/{user_id}/shares", json={"placeIds": [private_place_id]})
        assert get_error(single) == get_error(bulk) == (409, "not_friends")


def test_unsharing_keeps_the_other_shares(owner, friend, create_friend):
    other = create_friend("Cai")
    place_id = create_place(owner, shared_with=[friend, other])

    place = get_json(owner.delete(f"/places/{place_id}/shares/{friend.id}"))

    assert place["sharedWith"] == [str(other.id)]
    assert get_versions(friend) == {}


def test_unsharing_an_absent_share_succeeds(owner, private_place_id):
    response = owner.delete(f"/places/{private_place_id}/shares/{uuid4()}")

    assert get_json(response)["visibility"] == "private"


def test_making_a_place_private_deletes_every_share(owner, friend, create_friend):
    place_id = create_place(owner, shared_with=[friend, create_friend("Cai")])

    place = get_json(owner.delete(f"/places/{place_id}/shares"))

    assert (place["visibility"], place["sharedWith"]) == ("private", [])


def test_bulk_share_skips_ids_that_the_caller_does_not_own(owner, friend, create_friend):
    other = create_friend("Cai")
    own_ids = {create_place(owner), create_place(owner, shared_with=[friend])}
    skipped_ids = [create_place(other, shared_with=[owner]), str(uuid4())]

    response = owner.post(
        f"/friends/{friend.id}/shares", json={"placeIds": [*own_ids, *skipped_ids]}
    )

    assert {place["id"] for place in get_json(response)} == own_ids == set(get_versions(friend))


def test_unfriending_keeps_the_shares_of_other_friends(owner, friend, create_friend):
    other = create_friend("Cai")
    create_friendship(friend, other)
    own_place_id = create_place(owner, shared_with=[friend, other])
    other_place_id = create_place(other, shared_with=[owner, friend])

    remove_friend(owner, friend)

    assert get_place(owner, own_place_id)["sharedWith"] == [str(other.id)]
    assert len(get_place(other, other_place_id)["sharedWith"]) == 2


def test_a_renewed_friendship_does_not_restore_shares(owner, friend, shared_place_id):
    remove_friend(owner, friend)

    create_friendship(owner, friend)

    assert get_error(friend.get(f"/places/{shared_place_id}")) == (404, "place_not_found")
