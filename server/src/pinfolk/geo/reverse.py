"""Reverse geocoding."""

from sqlalchemy import Select, case, func, select
from sqlalchemy.orm import Session

from pinfolk.geo.schemas import GeocodedLocation
from pinfolk.geo.spatial import Expression, cast_to_geometry, create_point, get_distance, is_within
from pinfolk.models.geo import City, CountryOutline, StreetAddress

MAX_CITY_DISTANCE_METERS = 30_000
MAX_ADDRESS_DISTANCE_METERS = 75
# GeoNames reports 0 for an unknown population, and lists other places from 500 inhabitants.
MIN_POPULATION = 500
# A numbered address wins over a bare street name unless the street is this much closer.
HOUSE_NUMBER_PREFERENCE_METERS = 30
MAX_MERCATOR_LATITUDE = 85

_NUMBER_FIRST_COUNTRIES = "AU CA DZ FR GB HK IE IL IN LK LU MA MC MY NZ PH PK SA SG TH TN US VN ZA"


def reverse_geocode(session: Session, lat: float, lng: float) -> GeocodedLocation:
    point = create_point(lat, lng)
    city = session.execute(select_city(point)).first()
    country_code = city.country_code if city else _find_country_code(session, lat, lng)
    address = session.execute(_select_address(point)).first()
    return GeocodedLocation(
        city=city.name if city else None,
        country_code=country_code,
        address=format_address(address.street, address.house_number, country_code)
        if address
        else None,
    )


def select_city(point: Expression) -> Select[str, str]:
    """Select the name and country code of the city that the geography `point` belongs to.

    A city's radius grows with the square root of its population, so the lowest ratio of distance
    to that root wins. The nearest city is often a suburb of the expected one.
    """
    distance = get_distance(City.location, point)
    return (
        select(City.name, City.country_code)
        .where(is_within(City.location, point, MAX_CITY_DISTANCE_METERS), ~City.is_district)
        .order_by(distance / func.sqrt(func.greatest(City.population, MIN_POPULATION)), City.id)
        .limit(1)
    )


def format_address(
    street: str | None, house_number: str | None, country_code: str | None
) -> str | None:
    if street is None or house_number is None:
        return street
    if country_code in _NUMBER_FIRST_COUNTRIES.split():
        return f"{house_number} {street}"
    return f"{street} {house_number}"


def _find_country_code(session: Session, lat: float, lng: float) -> str | None:
    mercator_lat = max(-MAX_MERCATOR_LATITUDE, min(MAX_MERCATOR_LATITUDE, lat))
    point = func.ST_Transform(cast_to_geometry(create_point(mercator_lat, lng)), 3857)
    return session.scalar(
        select(CountryOutline.country_code).where(
            CountryOutline.is_high_resolution,
            CountryOutline.layer == "land",
            func.ST_Intersects(CountryOutline.shape, point),
        )
    )


def _select_address(point: Expression) -> Select[str, str | None]:
    penalty = case((StreetAddress.house_number.is_(None), HOUSE_NUMBER_PREFERENCE_METERS), else_=0)
    return (
        select(StreetAddress.street, StreetAddress.house_number)
        .where(is_within(StreetAddress.shape, point, MAX_ADDRESS_DISTANCE_METERS))
        .order_by(get_distance(StreetAddress.shape, point) + penalty, StreetAddress.id.desc())
        .limit(1)
    )
