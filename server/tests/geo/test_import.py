import pytest
from sqlalchemy import select
from typer.testing import CliRunner

from pinfolk.cli import app as cli_app
from pinfolk.geo.bundled import load_bundled_data
from pinfolk.models.geo import Region
from tests.geo.extracts import Extract, create_extract

pytestmark = pytest.mark.usefixtures("delete_regions_after_test")


@pytest.fixture
def run_command(database_url):
    def invoke_cli(*arguments):
        environment = {"DATABASE_URL": database_url}
        return CliRunner().invoke(cli_app, ["geo", *map(str, arguments)], env=environment)

    return invoke_cli


def test_command_names_the_region_after_the_file(extract, run_command, tmp_path):
    extract.add_cafe("Cafe")

    result = run_command("import", extract.write_file(tmp_path / "tampere.osm.pbf"))

    assert result.stdout == "Imported region tampere with 1 place.\n"


def test_list_shows_each_region_with_its_place_count(extract, import_extract, run_command):
    extract.add_cafe("Cafe")
    import_extract(extract, "tampere")

    assert run_command("list").stdout.startswith("tampere\t1 place\t")


def test_reimport_replaces_places_and_keeps_provider_refs(extract, import_extract, search_provider):
    extract.add_cafe("Kept")
    extract.add_cafe("Closed", east=50)
    import_extract(extract)
    kept_place, _ = search_provider()["results"]

    extract.nodes.pop()
    import_extract(extract)

    assert search_provider()["results"] == [kept_place]


def test_imports_places_mapped_as_ways_and_relations(extract, import_extract, search_provider):
    way_id = extract.add_square({"tourism": "museum", "name": "Museum"})
    outer_way_id = extract.add_square({}, east=200)
    relation_id = extract.add_multipolygon({"leisure": "park", "name": "Park"}, outer_way_id)
    import_extract(extract)

    provider_refs = [place["providerRef"] for place in search_provider()["results"]]

    assert provider_refs == [f"osm:way/{way_id}", f"osm:relation/{relation_id}"]


@pytest.mark.parametrize(
    "points",
    [
        pytest.param([(0, 0), (50, 0), None, (50, 50), (0, 50)], id="missing node"),
        pytest.param([(0, 0), (50, 50), (50, 0), (0, 50)], id="self-intersecting"),
        pytest.param([(0, 0), (0, 0), (0, 0)], id="collapsed"),
    ],
)
def test_imports_a_place_with_a_broken_outline(extract, import_extract, search_names, points):
    extract.add_way({"leisure": "park", "name": "Park"}, points, is_closed=True)
    import_extract(extract)

    assert search_names() == ["Park"]


@pytest.mark.parametrize(
    "corrupt",
    [
        pytest.param(lambda content: content[:-20], id="truncated"),
        pytest.param(lambda content: b"<html>Not found</html>", id="not an extract"),
        pytest.param(lambda content: b"", id="zero bytes"),
    ],
)
def test_broken_file_reports_an_error_and_keeps_the_region(
    extract, import_extract, run_command, search_names, tmp_path, corrupt
):
    extract.add_cafe("Cafe")
    import_extract(extract, "tampere")
    path = extract.write_file(tmp_path / "broken.osm.pbf")
    path.write_bytes(corrupt(path.read_bytes()))

    result = run_command("import", path, "--name", "tampere")

    assert result.exit_code == 1
    assert "broken.osm.pbf is not a readable OpenStreetMap extract" in result.stderr
    assert search_names() == ["Cafe"]


def test_extract_without_features_keeps_the_region(
    extract, import_extract, run_command, search_names, tmp_path
):
    extract.add_cafe("Cafe")
    import_extract(extract, "tampere")

    result = run_command("import", Extract().write_file(tmp_path / "tampere.osm.pbf"))

    assert "holds no streets, buildings or places" in result.stderr
    assert search_names() == ["Cafe"]


def test_remove_deletes_only_the_named_region(import_extract, run_command, session):
    import_extract(create_extract(), "kept")
    import_extract(create_extract(), "removed")

    run_command("remove", "removed")

    assert session.scalars(select(Region.name)).all() == ["kept"]


def test_remove_rejects_an_unknown_name(run_command):
    result = run_command("remove", "atlantis")

    assert result.exit_code == 1
    assert "No region is named 'atlantis'" in result.stderr


def test_bundled_helsinki_is_loaded_once(session, search_names):
    load_bundled_data(session)
    region_id = session.scalar(select(Region.id))

    load_bundled_data(session)
    session.commit()

    assert session.scalars(select(Region.id)).all() == [region_id]
    assert "Stockmann" in search_names("stockmann", lat=60.168, lng=24.942)
