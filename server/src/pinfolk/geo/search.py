"""Provider place search."""

from collections.abc import Sequence
from typing import Any

from sqlalchemy import ColumnElement, Row, Select, Text, any_, exists, func, literal, or_, select
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Session, aliased

from pinfolk.geo.planning import configure_planner
from pinfolk.geo.reverse import format_address
from pinfolk.geo.schemas import ProviderPlaceResult, ProviderSearchQuery, ProviderSearchResponse
from pinfolk.geo.spatial import (
    cast_to_geometry,
    create_point,
    get_distance,
    get_latitude,
    get_longitude,
    is_within,
)
from pinfolk.geo.text import generate_typo_variants, normalize_text
from pinfolk.models.geo import ProviderPlace, Region, SearchWord

MAX_RESULT_COUNT = 50
RADIUS_STEPS_METERS = (500, 1500)
MAX_TERM_COUNT = 8
# A shorter term is part of too many words, and one typo away from too many others.
MIN_FUZZY_TERM_LENGTH = 4
MAX_TYPO_TERM_LENGTH = 24
# These name a kind of place, so "bar" does not find a barber.
_WHOLE_WORD_TERMS = {"bar", "pub", "tea", "spa", "gym", "art"}

_newer_place = aliased(ProviderPlace)
_IS_NEWEST_COPY = ~exists().where(
    _newer_place.provider_ref == ProviderPlace.provider_ref,
    _newer_place.region_id > ProviderPlace.region_id,
)


def search_places(session: Session, search: ProviderSearchQuery) -> ProviderSearchResponse:
    """Return the nearest places that match every term, allowing typos only if none does."""
    configure_planner(session)
    terms = _split_terms(search.query)
    rows = _find_nearest(session, search, [_match_term(term) for term in terms])
    if not rows:
        corrections = {term: _find_corrections(session, term) for term in terms}
        if any(corrections.values()):
            conditions = [
                or_(_match_term(term), *(_match_substring(f" {word} ") for word in words))
                for term, words in corrections.items()
            ]
            rows = _find_nearest(session, search, conditions)
    return ProviderSearchResponse(
        has_coverage=bool(rows) or _has_coverage(session, search),
        results=[
            ProviderPlaceResult(
                **row._asdict(),
                address=format_address(row.street, row.house_number, row.country_code),
            )
            for row in rows
        ],
    )


def _split_terms(query: str) -> list[str]:
    terms = [term.strip(".,") or term for term in normalize_text(query).split()]
    return terms[:MAX_TERM_COUNT]


def _match_substring(substring: str) -> ColumnElement[bool]:
    return ProviderPlace.search_text.contains(substring, autoescape=True)


def _match_term(term: str) -> ColumnElement[bool]:
    if term in _WHOLE_WORD_TERMS:
        return _match_substring(f" {term} ")
    if len(term) < MIN_FUZZY_TERM_LENGTH and term.isascii() and term.isalpha():
        return _match_substring(f" {term}")
    return _match_substring(term)


def _find_corrections(session: Session, term: str) -> Sequence[str]:
    """Return the indexed words that are one typo away from `term`."""
    is_word = term.replace("'", "").isalpha()
    if not is_word or not MIN_FUZZY_TERM_LENGTH <= len(term) <= MAX_TYPO_TERM_LENGTH:
        return []
    variants = literal(generate_typo_variants(term), ARRAY(Text))
    statement = select(SearchWord.word).where(SearchWord.word == any_(variants)).distinct()
    return session.scalars(statement).all()


def _find_nearest(
    session: Session, search: ProviderSearchQuery, conditions: list[ColumnElement[bool]]
) -> Sequence[Row[*tuple[Any, ...]]]:
    """Widen the radius in steps: a city centre fills the result within a few hundred metres."""
    smaller_radii = [radius for radius in RADIUS_STEPS_METERS if radius < search.radius_meters]
    for radius in (*smaller_radii, search.radius_meters):
        rows = session.execute(_select_places(search, radius).where(*conditions)).all()
        if len(rows) == MAX_RESULT_COUNT:
            break
    return rows


def _select_places(search: ProviderSearchQuery, radius: float) -> Select[*tuple[Any, ...]]:
    center = create_point(search.lat, search.lng)
    distance = get_distance(ProviderPlace.location, center).label("distance_meters")
    statement = select(
        ProviderPlace.provider_ref,
        ProviderPlace.name,
        ProviderPlace.category_id,
        ProviderPlace.cuisine,
        ProviderPlace.street,
        ProviderPlace.house_number,
        ProviderPlace.city,
        ProviderPlace.country_code,
        ProviderPlace.phone,
        ProviderPlace.website,
        get_latitude(ProviderPlace.location).label("lat"),
        get_longitude(ProviderPlace.location).label("lng"),
        distance,
    ).where(is_within(ProviderPlace.location, center, radius), _IS_NEWEST_COPY)
    if search.category_id is not None:
        statement = statement.where(ProviderPlace.category_id == search.category_id)
    return statement.order_by(distance, ProviderPlace.provider_ref).limit(MAX_RESULT_COUNT)


def _has_coverage(session: Session, search: ProviderSearchQuery) -> bool:
    center = create_point(search.lat, search.lng)
    is_in_region = exists().where(func.ST_Intersects(Region.boundary, cast_to_geometry(center)))
    has_places = exists().where(is_within(ProviderPlace.location, center, search.radius_meters))
    return session.execute(select(or_(is_in_region, has_places))).scalar_one()
