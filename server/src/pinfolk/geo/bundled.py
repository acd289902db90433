"""Load the data that ships with the server. scripts/build_geo_data.py generates it."""

import lzma
from pathlib import Path

from sqlalchemy import exists, select, text
from sqlalchemy.orm import Session

from pinfolk.geo.bulk_copy import copy_into
from pinfolk.geo.importer import import_region, lock_geo_data
from pinfolk.models.geo import City, CityName, Country, CountryOutline, Region

DATA_DIRECTORY = Path(__file__).parent / "data"
HELSINKI_EXTRACT_PATH = DATA_DIRECTORY / "helsinki.osm.pbf"
HELSINKI_REGION_NAME = "central-helsinki"
_CHUNK_SIZE = 1 << 18


def load_bundled_data(session: Session) -> None:
    """Load the world data and central Helsinki, each unless it is present. The caller commits."""
    load_world_data(session)
    if not session.scalar(select(exists().where(Region.name == HELSINKI_REGION_NAME))):
        import_region(session, HELSINKI_REGION_NAME, HELSINKI_EXTRACT_PATH)


def load_world_data(session: Session) -> None:
    """Load cities, countries and their outlines unless they are present. The caller commits."""
    lock_geo_data(session)
    if session.scalar(select(exists(Country.__table__.select()))):
        return
    for model in (Country, CountryOutline, City, CityName):
        table_name = model.__tablename__
        path = DATA_DIRECTORY / f"{table_name}.tsv.xz"
        with lzma.open(path) as source, copy_into(session, table_name) as copy:
            while chunk := source.read(_CHUNK_SIZE):
                copy.write(chunk)
        session.execute(text(f"ANALYZE {table_name}"))
