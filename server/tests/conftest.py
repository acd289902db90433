from itertools import count
from uuid import uuid4

import pytest
from fastapi.testclient import TestClient
from limits.storage import MemoryStorage
from sqlalchemy import delete, event
from sqlalchemy.orm import Session

from dev.databases import (
    create_database_if_missing,
    drop_database,
    get_database_url,
    replace_database_name,
)
from dev.fakes import FakeMailSender, FakePushSender
from dev.services import create_dev_services
from pinfolk.auth.passwords import hash_password
from pinfolk.auth.sessions import start_session
from pinfolk.database import create_database_engine
from pinfolk.main import create_app
from pinfolk.migrations.runner import upgrade_database
from pinfolk.models.users import User
from pinfolk.rate_limits.limiter import RateLimiter
from pinfolk.settings import DatabaseSettings, Settings
from tests.friendships.support import create_friendship
from tests.places.support import create_place
from tests.support import PASSWORD, Account

PASSWORD_HASH_ROUNDS = 4
PASSWORD_HASH = hash_password(PASSWORD, PASSWORD_HASH_ROUNDS)


@pytest.fixture(scope="session")
def database_url():
    """A database for this pytest process, on the server that DATABASE_URL names."""
    url = replace_database_name(get_database_url(), f"pinfolk_test_{uuid4().hex[:12]}")
    create_database_if_missing(url)
    yield url
    drop_database(url)


@pytest.fixture(scope="session")
def engine(database_url):
    engine = create_database_engine(DatabaseSettings(database_url=database_url))
    upgrade_database(engine)
    yield engine
    engine.dispose()


@pytest.fixture
def delete_users_after_test(engine):
    """Deleting the users cascades to everything they own, and leaves reference data in place."""
    yield
    with engine.begin() as connection:
        connection.execute(delete(User))


@pytest.fixture
def session(engine, delete_users_after_test):
    """The API sees this session's writes once the test commits them."""
    with Session(engine) as session:
        yield session


@pytest.fixture
def settings(database_url, tmp_path):
    return Settings(
        database_url=database_url,
        secret_key="test-secret-key-0123456789abcdefghijklmnop",
        web_url="https://pinfolk.example.com",
        cors_origins=["https://pinfolk.example.com"],
        storage_directory=tmp_path / "storage",
        password_hash_rounds=PASSWORD_HASH_ROUNDS,
        mail_from="hello@example.com",
        feedback_email="makers@example.com",
    )


@pytest.fixture
def mail_sender():
    return FakeMailSender()


@pytest.fixture
def push_sender():
    return FakePushSender()


@pytest.fixture
def services(settings, engine, mail_sender, push_sender, delete_users_after_test):
    return create_dev_services(settings, engine, mail_sender, push_sender)


@pytest.fixture
def enforce_rate_limits(services):
    services.rate_limiter = RateLimiter(MemoryStorage())


@pytest.fixture
def app(settings, services):
    return create_app(settings, services)


@pytest.fixture
def client(app):
    with TestClient(app) as client:
        yield client


@pytest.fixture
def create_user(client, engine, settings):
    """Insert an onboarded user and sign them in. Keyword arguments override `User` columns."""
    numbers = count(1)

    def insert_user(display_name="Aino", **columns):
        username = f"member{next(numbers)}"
        defaults = {
            "username": username,
            "email": f"{username}@example.com",
            "is_email_confirmed": True,
            "password_hash": PASSWORD_HASH,
        }
        with Session(engine) as session, session.begin():
            user = User(display_name=display_name, **(defaults | columns))
            session.add(user)
            session.flush()
            token = start_session(session, settings, user.id)
            return Account(client, user.id, user.email, user.username, token)

    return insert_user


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


@pytest.fixture
def executed_statements(engine):
    """The SQL statements that `engine` has run. Clear the list before the measured request."""
    statements = []

    def record_statement(statement, **_):
        statements.append(statement)

    event.listen(engine, "before_cursor_execute", record_statement, named=True)
    yield statements
    event.remove(engine, "before_cursor_execute", record_statement)
