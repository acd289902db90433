"""Provider place search."""

from collections.abc import Sequence
from typing import Any

from sqlalchemy import ColumnElement, Row, exists, func, or_, select
from sqlalchemy.orm import Session, aliased

from pinfolk.geo.reverse import format_address
from pinfolk.geo.schemas import ProviderPlaceResult, ProviderSearchQuery, ProviderSearchResponse
from pinfolk.geo.spatial import (
    as_geometry,
    create_point,
    get_distance,
    get_latitude,
    get_longitude,
    is_within,
)
from pinfolk.geo.text import generate_typo_variants, normalize_text
from pinfolk.models.geo import ProviderPlace, Region

MAX_RESULT_COUNT = 50
MAX_TERM_COUNT = 8
# A shorter term is part of too many words, and one typo away from too many others.
MIN_LOOSE_TERM_LENGTH = 4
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
    terms = _split_terms(search.query)
    rows = _find_nearest(session, search, [_match_term(term) for term in terms])
    if not rows and any(_can_have_typo(term) for term in terms):
        rows = _find_nearest(session, search, [_match_term_or_typo(term) for term in terms])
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


def _match_term(term: str) -> ColumnElement[bool]:
    if term in _WHOLE_WORD_TERMS:
        substring = f" {term} "
    elif len(term) < MIN_LOOSE_TERM_LENGTH and term.isascii() and term.isalpha():
        substring = f" {term}"
    else:
        substring = term
    return ProviderPlace.search_text.contains(substring, autoescape=True)


def _can_have_typo(term: str) -> bool:
    is_word = term.replace("'", "").isalpha()
    return is_word and MIN_LOOSE_TERM_LENGTH <= len(term) <= MAX_TYPO_TERM_LENGTH


def _match_term_or_typo(term: str) -> ColumnElement[bool]:
    if not _can_have_typo(term):
        return _match_term(term)
    return or_(_match_term(term), ProviderPlace.search_words.overlap(generate_typo_variants(term)))


def _find_nearest(
    session: Session, search: ProviderSearchQuery, conditions: list[ColumnElement[bool]]
) -> Sequence[Row[*tuple[Any, ...]]]:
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
    ).where(
        is_within(ProviderPlace.location, center, search.radius_meters),
        _IS_NEWEST_COPY,
        *conditions,
    )
    if search.category_id is not None:
        statement = statement.where(ProviderPlace.category_id == search.category_id)
    return session.execute(statement.order_by(distance).limit(MAX_RESULT_COUNT)).all()


def _has_coverage(session: Session, search: ProviderSearchQuery) -> bool:
    center = create_point(search.lat, search.lng)
    is_in_region = exists().where(func.ST_Intersects(Region.boundary, as_geometry(center)))
    has_places = exists().where(is_within(ProviderPlace.location, center, search.radius_meters))
    return session.execute(select(or_(is_in_region, has_places))).scalar_one()
