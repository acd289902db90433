import pytest
from sqlalchemy import delete
from sqlalchemy.orm import Session

from pinfolk.geo.bundled import load_world_data
from pinfolk.geo.importer import import_region
from pinfolk.models.geo import Region
from tests.geo.extracts import TAMPERE, create_extract


@pytest.fixture(scope="session")
def world_data(engine):
    with Session(engine) as session, session.begin():
        load_world_data(session)


@pytest.fixture
def delete_regions_after_test(engine, world_data):
    yield
    with engine.begin() as connection:
        connection.execute(delete(Region))


@pytest.fixture
def extract():
    return create_extract()


@pytest.fixture
def import_extract(engine, tmp_path, delete_regions_after_test):
    def import_and_commit(extract, name="test"):
        with Session(engine) as session, session.begin():
            return import_region(session, name, extract.write_file(tmp_path / f"{name}.osm.pbf"))

    return import_and_commit


@pytest.fixture
def viewer(create_user, world_data):
    return create_user()


@pytest.fixture
def search_provider(viewer):
    def get_response(query="", **parameters):
        defaults = {"lat": TAMPERE[0], "lng": TAMPERE[1], "radiusMeters": 500, "query": query}
        response = viewer.get("/geo/search", params=defaults | parameters)
        assert response.status_code == 200, response.text
        return response.json()

    return get_response


@pytest.fixture
def search_names(search_provider):
    def get_names(query="", **parameters):
        return [place["name"] for place in search_provider(query, **parameters)["results"]]

    return get_names
