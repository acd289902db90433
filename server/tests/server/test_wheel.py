from pathlib import Path
from zipfile import ZipFile

from poetry.core.masonry.api import build_wheel

SERVER_DIRECTORY = Path(__file__).parents[2]
SOURCE_DIRECTORY = SERVER_DIRECTORY / "src"


def test_wheel_holds_exactly_the_package_with_its_migrations_templates_and_data(
    monkeypatch, tmp_path
):
    monkeypatch.chdir(SERVER_DIRECTORY)
    expected_names = {
        path.relative_to(SOURCE_DIRECTORY).as_posix()
        for path in (SOURCE_DIRECTORY / "pinfolk").rglob("*")
        if path.is_file() and "__pycache__" not in path.parts
    }

    with ZipFile(tmp_path / build_wheel(str(tmp_path))) as wheel:
        names = {name for name in wheel.namelist() if ".dist-info/" not in name}

    assert names == expected_names
    assert names >= {
        "pinfolk/migrations/versions/0001_accounts.py",
        "pinfolk/mail/templates/confirm_email.html",
        "pinfolk/geo/data/helsinki.osm.pbf",
    }
