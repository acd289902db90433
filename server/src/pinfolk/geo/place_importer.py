"""Turn the staged features of an import into provider places."""

from functools import cache

from sqlalchemy import text
from sqlalchemy.orm import Session

from pinfolk.geo.bulk_copy import copy_into
from pinfolk.geo.contacts import parse_provider_phone
from pinfolk.geo.reverse import select_city
from pinfolk.geo.spatial import create_point

BATCH_SIZE = 5000
# Places in one grid cell of about 400 m share a city lookup.
CELLS_PER_DEGREE = 250

_SELECT_STAGED_PLACES = text("""
    SELECT provider_ref, name, category_id, cuisine, street, house_number, website,
        search_text, unparsed_phone, ST_Y(location) AS lat, ST_X(location) AS lng
    FROM staged_features, ST_PointOnSurface(shape) AS location
    WHERE category_id IS NOT NULL
""").execution_options(yield_per=BATCH_SIZE)

_INSERT_SEARCH_WORDS = text("""
    INSERT INTO search_words (word, region_id)
    SELECT DISTINCT word, :region_id
    FROM staged_features, string_to_table(trim(search_text), ' ') AS word
""")

_COLUMN_NAMES = (
    *("provider_ref", "name", "category_id", "cuisine", "street", "house_number", "website"),
    *("search_text", "region_id", "city", "country_code", "phone", "location"),
)


def insert_places(session: Session, region_id: int) -> None:
    """Insert the places with their city, whose country also decides how a phone is parsed."""

    @cache
    def find_city(lat_index: int, lng_index: int) -> tuple[str | None, str | None]:
        point = create_point(lat_index / CELLS_PER_DEGREE, lng_index / CELLS_PER_DEGREE)
        city = session.execute(select_city(point)).first()
        return (city.name, city.country_code) if city else (None, None)

    for batch in session.execute(_SELECT_STAGED_PLACES).partitions():
        rows = []
        for *copied_values, unparsed_phone, lat, lng in batch:
            city, country = find_city(round(lat * CELLS_PER_DEGREE), round(lng * CELLS_PER_DEGREE))
            phone = parse_provider_phone(unparsed_phone, country)
            rows.append([*copied_values, region_id, city, country, phone, f"POINT({lng} {lat})"])
        with copy_into(session, "provider_places", _COLUMN_NAMES) as copy:
            for row in rows:
                copy.write_row(row)
    session.execute(_INSERT_SEARCH_WORDS, {"region_id": region_id})
