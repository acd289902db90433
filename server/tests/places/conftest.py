import pytest

from tests.places.support import create_friendship, create_place


@pytest.fixture
def owner(create_user):
    return create_user("Aino")


@pytest.fixture
def create_friend(create_user, owner, push_sender):
    """Create a friend of `owner`, and clear the recorded pushes."""

    def create_owners_friend(display_name="Bea", **columns):
        friend = create_user(display_name, **columns)
        create_friendship(owner, friend)
        push_sender.sent.clear()
        return friend

    return create_owners_friend


@pytest.fixture
def friend(create_friend):
    return create_friend()


@pytest.fixture
def stranger(create_user):
    return create_user("Sam")


@pytest.fixture
def private_place_id(owner):
    return create_place(owner)


@pytest.fixture
def shared_place_id(owner, friend):
    return create_place(owner, shared_with=[friend])
