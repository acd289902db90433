from itertools import combinations
from uuid import UUID, uuid4

from sqlalchemy.orm import Session

from pinfolk.auth.passwords import hash_password
from pinfolk.models.friendships import Friendship
from pinfolk.models.users import User
from pinfolk.settings import Settings

DEMO_PASSWORD = "pinfolk-demo"

# (username, display name, phone)
USERS = [
    ("aino", "Aino Laine", "+358405550101"),
    ("marco", "Marco Ricci", "+358405550102"),
    ("leila", "Leila Karimi", "+358405550103"),
    ("sara", "Sara Berg", None),
    ("tom", "Tom Okafor", "+358405550105"),
    ("jonas", "Jonas Weber", None),
]
# Jonas knows only Marco, so Aino sees his like-ins as a count without a name.
FRIEND_PAIRS = [*combinations(["aino", "marco", "leila", "sara", "tom"], 2), ("jonas", "marco")]


def create_users(session: Session, settings: Settings) -> dict[str, UUID]:
    """Return the new users' ids by username."""
    password_hash = hash_password(DEMO_PASSWORD, settings.password_hash_rounds)
    users = [
        User(
            id=uuid4(),
            email=f"{username}@example.com",
            is_email_confirmed=True,
            password_hash=password_hash,
            display_name=display_name,
            username=username,
            phone=phone,
        )
        for username, display_name, phone in USERS
    ]
    session.add_all(users)
    session.flush()
    return {user.username: user.id for user in users}


def create_friendships(session: Session, user_ids: dict[str, UUID]) -> None:
    session.add_all(
        Friendship(requester_id=user_ids[first], addressee_id=user_ids[second], status="accepted")
        for first, second in FRIEND_PAIRS
    )
    session.add(
        Friendship(requester_id=user_ids["jonas"], addressee_id=user_ids["aino"], status="pending")
    )


def list_friend_usernames(username: str) -> list[str]:
    return [name for pair in FRIEND_PAIRS if username in pair for name in pair if name != username]
