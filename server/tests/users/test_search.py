import pytest


@pytest.fixture
def search_users(create_user):
    viewer = create_user("Viewer", username="marcella")

    def search_usernames(query):
        return [user["username"] for user in viewer.get("/users", params={"query": query}).json()]

    return search_usernames


@pytest.mark.parametrize("query", ["mar", "MAR", " @mar "])
def test_username_prefix_matches_other_users(search_users, create_user, query):
    for username in ["marco", "mar", "omar"]:
        create_user(username=username)

    assert search_users(query) == ["mar", "marco"]


@pytest.mark.parametrize("display_name", ["Olli Mäki", "Anna-Liisa O’Neill"])
def test_name_matches_the_username_generated_from_it(search_users, create_user, display_name):
    profile = create_user(None).patch("/me", json={"displayName": display_name}).json()

    assert search_users(display_name) == [profile["username"]]


@pytest.mark.parametrize("query", ["%", "_", "m_r", "(", "'", "@", " "])
def test_special_characters_match_literally(search_users, create_user, query):
    create_user(username="marco")

    assert search_users(query) == []


def test_whole_confirmed_address_matches(search_users, create_user):
    create_user(username="marco", email="rossi@example.com")

    assert search_users("Rossi@Example.com ") == ["marco"]


@pytest.mark.parametrize("query", ["rossi", "rossi@", "rossi@example.co"])
def test_part_of_an_address_does_not_match(search_users, create_user, query):
    create_user(username="marco", email="rossi@example.com")

    assert search_users(query) == []


def test_unconfirmed_address_does_not_match(search_users, create_user):
    create_user(email="rossi@example.com", is_email_confirmed=False)

    assert search_users("rossi@example.com") == []


def test_user_who_has_not_finished_onboarding_is_not_listed(search_users, create_user):
    create_user(None, username="user123")

    assert search_users("user") == []


def test_result_has_no_email_or_phone(create_user):
    create_user("Marco", username="marco", phone="+358401234567")

    [result] = create_user().get("/users", params={"query": "marco"}).json()

    assert set(result) == {"id", "displayName", "username", "avatarUrl"}
