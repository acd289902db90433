"""Worldwide city search."""

from collections.abc import Iterator

from sqlalchemy import ColumnElement, Text, any_, case, func, literal, or_, select
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Session

from pinfolk.geo.planning import configure_planner
from pinfolk.geo.schemas import CityResult
from pinfolk.geo.spatial import get_latitude, get_longitude
from pinfolk.geo.text import generate_typo_variants, normalize_city_name, normalize_text
from pinfolk.models.geo import City, CityName, Country

MAX_RESULT_COUNT = 10
# A prefix this short starts thousands of names, too many to rank on every keystroke.
MAX_SHORT_KEY_LENGTH = 3
MIN_LARGE_CITY_POPULATION = 100_000
MIN_TYPO_KEY_LENGTH = 4
MAX_TYPO_KEY_LENGTH = 24
MAX_AREA_WORD_COUNT = 3
# Factors on population, which is the base rank.
EXACT_MATCH_WEIGHT = 50
PRIMARY_NAME_WEIGHT = 30
_COUNTRY_BY_ALIAS = {"uk": "united kingdom", "usa": "united states", "uae": "united arab emirates"}


def search_cities(session: Session, query: str) -> list[CityResult]:
    """Find cities by the start of any of their names.

    A state or country may follow the name, as in "Cambridge, Massachusetts" or "paris france".
    """
    name, _, area = query.partition(",")
    key = normalize_city_name(name)
    if not key:
        return []
    configure_planner(session)
    area = area.split(",")[0]
    if len(key) <= MAX_SHORT_KEY_LENGTH:
        condition = (
            _match_prefix(key) & _match_primary_or_near_complete(key) & _match_exact_or_large(key)
        )
        cities = _find_cities(session, key, area, condition)
        if len(cities) == MAX_RESULT_COUNT:
            return cities
    for interpretation in _generate_interpretations(key, area):
        if cities := _find_cities(session, *interpretation):
            return cities
    return []


def _generate_interpretations(
    key: str, area: str
) -> Iterator[tuple[str, str, ColumnElement[bool]]]:
    """Yield the key, area and name condition of each way to parse a query, the likeliest first."""
    yield key, area, _match_prefix(key)

    splits = [] if area else _split_trailing_words(key)
    for leading_key, trailing_words in splits:
        yield leading_key, trailing_words, _match_prefix(leading_key)
    # An unknown area, such as the state code in "Austin, TX", must not hide the city.
    if area:
        yield key, "", _match_prefix(key)

    if MIN_TYPO_KEY_LENGTH <= len(key) <= MAX_TYPO_KEY_LENGTH:
        variants = literal(generate_typo_variants(key), ARRAY(Text))
        yield key, area, CityName.search_key == any_(variants)
    # "Austin TX". This follows the typos, so that "san fransisco" is not the town of San.
    for leading_key, _ in splits:
        yield leading_key, "", CityName.search_key == leading_key


def _split_trailing_words(key: str) -> list[tuple[str, str]]:
    """Split "a b c" into ("a b", "c") and ("a", "b c")."""
    words = key.split()
    return [
        (" ".join(words[:-word_count]), " ".join(words[-word_count:]))
        for word_count in range(1, min(len(words) - 1, MAX_AREA_WORD_COUNT) + 1)
    ]


def _match_prefix(key: str) -> ColumnElement[bool]:
    return CityName.search_key.startswith(key, autoescape=True)


def _match_primary_or_near_complete(key: str) -> ColumnElement[bool]:
    """Match a primary name, or an alternate name that `key` spells entirely or mostly.

    A large city has hundreds of alternate names, so most short prefixes start one by chance.
    """
    max_name_length = len(key) if len(key) <= MAX_SHORT_KEY_LENGTH else 2 * len(key) - 1
    return CityName.is_primary | (func.length(CityName.search_key) <= max_name_length)


def _match_exact_or_large(key: str) -> ColumnElement[bool]:
    large_city_ids = select(City.id).where(City.population >= MIN_LARGE_CITY_POPULATION)
    exact_city_ids = select(CityName.city_id).where(CityName.search_key == key).correlate(None)
    return CityName.city_id.in_(large_city_ids.union_all(exact_city_ids))


def _find_cities(
    session: Session, key: str, area: str, name_condition: ColumnElement[bool]
) -> list[CityResult]:
    exact_weight = case((CityName.search_key == key, EXACT_MATCH_WEIGHT), else_=1)
    primary_weight = case((CityName.is_primary, PRIMARY_NAME_WEIGHT), else_=1)
    matches = (
        select(
            CityName.city_id,
            func.bool_or(_match_primary_or_near_complete(key)).label("is_close_match"),
            func.max(exact_weight * primary_weight).label("weight"),
        )
        .where(name_condition)
        .group_by(CityName.city_id)
        .subquery()
    )
    statement = (
        select(
            City.id,
            City.name,
            City.admin_name,
            City.country_code,
            Country.name.label("country_name"),
            get_latitude(City.location).label("lat"),
            get_longitude(City.location).label("lng"),
        )
        .join(matches, matches.c.city_id == City.id)
        .join(Country, Country.code == City.country_code)
        .order_by(
            matches.c.is_close_match.desc(),
            (matches.c.weight * (City.population + 1.0)).desc(),
            City.id,
        )
        .limit(MAX_RESULT_COUNT)
    )
    if area_prefix := normalize_text(area).replace(".", ""):
        area_prefix = _COUNTRY_BY_ALIAS.get(area_prefix, area_prefix)
        area_names = (City.admin_name, Country.name, Country.code)
        statement = statement.where(
            or_(
                *(
                    func.unaccent(name).istartswith(area_prefix, autoescape=True)
                    for name in area_names
                )
            )
        )
    return [CityResult(**row._asdict()) for row in session.execute(statement)]
