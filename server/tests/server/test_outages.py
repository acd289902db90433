from contextlib import contextmanager

import pytest

from dev.databases import connect_to_server, get_database_name
from dev.fakes import InProcessTaskQueue
from pinfolk.mail.sender import SmtpMailSender
from pinfolk.production import create_production_services
from pinfolk.tasks.runner import TaskRunner
from tests.auth.support import sign_in, sign_up
from tests.friendships.support import create_friendship
from tests.places.support import create_place, recommend_place
from tests.support import get_error


@contextmanager
def refuse_connections(database_url):
    name = get_database_name(database_url)
    with connect_to_server(database_url) as connection:
        connection.execute(f"ALTER DATABASE {name} ALLOW_CONNECTIONS false")
        try:
            connection.execute(
                "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE datname = %s",
                [name],
            )
            yield
        finally:
            connection.execute(f"ALTER DATABASE {name} ALLOW_CONNECTIONS true")


@pytest.fixture
def redis_outage(services, settings, closed_port):
    redis_url = f"redis://127.0.0.1:{closed_port}"
    production = create_production_services(settings.model_copy(update={"redis_url": redis_url}))
    services.tasks, services.rate_limiter = production.tasks, production.rate_limiter


@pytest.fixture
def smtp_outage(services, settings, push_sender, closed_port):
    smtp_settings = settings.model_copy(update={"smtp_host": "127.0.0.1", "smtp_port": closed_port})
    runner = TaskRunner(SmtpMailSender(smtp_settings), push_sender, services.images)
    services.tasks = InProcessTaskQueue(runner)


@pytest.fixture(params=["redis_outage", "smtp_outage"])
def outage(request):
    request.getfixturevalue(request.param)


def test_api_answers_503_without_postgresql(client, create_user, database_url):
    aino = create_user()

    with refuse_connections(database_url):
        responses = [aino.get("/me"), client.get("/health"), sign_in(client, aino.email)]

    assert {get_error(response) for response in responses} == {(503, "service_unavailable")}


def test_api_recovers_when_postgresql_returns(create_user, database_url):
    aino = create_user()

    with refuse_connections(database_url):
        aino.get("/me")

    assert aino.get("/me").status_code == 200


@pytest.mark.usefixtures("outage")
def test_sign_up_works_during_an_outage(client):
    assert sign_up(client).status_code == 201


@pytest.mark.usefixtures("outage")
def test_saving_and_sharing_work_during_an_outage(create_user):
    aino, marco = create_user("Aino"), create_user("Marco")
    create_friendship(aino, marco)

    place_id = create_place(aino)
    recommend_place(aino, place_id, marco).raise_for_status()

    assert [item["placeId"] for item in marco.get("/recommendations").json()] == [place_id]
