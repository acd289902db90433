"""Reference data: imported OpenStreetMap regions, and the world's cities and countries."""

from datetime import datetime

from geoalchemy2 import Geography, Geometry, WKBElement
from sqlalchemy import BigInteger, ForeignKey, Identity, Index, Text, func
from sqlalchemy.orm import Mapped, mapped_column

from pinfolk.models.base import Base


class Region(Base):
    """One imported extract. A re-import replaces the row, so an id never gets new content."""

    __tablename__ = "regions"

    id: Mapped[int] = mapped_column(Identity(), primary_key=True)
    name: Mapped[str] = mapped_column(unique=True)
    boundary: Mapped[WKBElement] = mapped_column(Geometry("POLYGON", 4326, nullable=False))
    imported_at: Mapped[datetime] = mapped_column(server_default=func.now())


class ProviderPlace(Base):
    """A named point of interest. Overlapping regions each hold a row for one `provider_ref`."""

    __tablename__ = "provider_places"
    __table_args__ = (
        Index(
            "ix_provider_places_search_text",
            "search_text",
            postgresql_using="gin",
            postgresql_ops={"search_text": "gin_trgm_ops"},
            postgresql_with={"fastupdate": "off"},
        ),
    )

    provider_ref: Mapped[str] = mapped_column(primary_key=True)
    region_id: Mapped[int] = mapped_column(
        ForeignKey("regions.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    name: Mapped[str]
    category_id: Mapped[str]
    cuisine: Mapped[str | None]
    street: Mapped[str | None]
    house_number: Mapped[str | None]
    city: Mapped[str | None]
    country_code: Mapped[str | None]
    phone: Mapped[str | None]
    website: Mapped[str | None]
    search_text: Mapped[str]
    location: Mapped[WKBElement] = mapped_column(Geography("POINT", 4326, nullable=False))


class SearchWord(Base):
    """A word of a region's `search_text` values, against which typos are corrected."""

    __tablename__ = "search_words"

    word: Mapped[str] = mapped_column(primary_key=True)
    region_id: Mapped[int] = mapped_column(
        ForeignKey("regions.id", ondelete="CASCADE"), primary_key=True
    )


class StreetAddress(Base):
    """A numbered building or entrance, or a named street when `house_number` is null."""

    __tablename__ = "street_addresses"

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    region_id: Mapped[int] = mapped_column(ForeignKey("regions.id", ondelete="CASCADE"), index=True)
    street: Mapped[str]
    house_number: Mapped[str | None]
    shape: Mapped[WKBElement] = mapped_column(Geography("GEOMETRY", 4326, nullable=False))


class MapFeature(Base):
    """A shape that a region contributes to one vector tile layer, from `min_zoom` upwards."""

    __tablename__ = "map_features"

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    region_id: Mapped[int] = mapped_column(ForeignKey("regions.id", ondelete="CASCADE"), index=True)
    layer: Mapped[str]
    feature_class: Mapped[str | None]
    name: Mapped[str | None]
    min_zoom: Mapped[int]
    shape: Mapped[WKBElement] = mapped_column(Geometry("GEOMETRY", 3857, nullable=False))


class Country(Base):
    __tablename__ = "countries"

    code: Mapped[str] = mapped_column(primary_key=True)
    name: Mapped[str]
    area_rank: Mapped[int]
    location: Mapped[WKBElement] = mapped_column(
        Geometry("POINT", 4326, nullable=False, spatial_index=False)
    )


class CountryOutline(Base):
    """A small part of a country's land or border, at one of two resolutions."""

    __tablename__ = "country_outlines"

    id: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    layer: Mapped[str]
    country_code: Mapped[str | None]
    is_high_resolution: Mapped[bool]
    shape: Mapped[WKBElement] = mapped_column(Geometry("GEOMETRY", 3857, nullable=False))


class City(Base):
    """A GeoNames populated place.

    The world tables are loaded together and never edited. They have no foreign keys, because
    checking them row by row would dominate the load time.
    """

    __tablename__ = "cities"

    id: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    name: Mapped[str]
    admin_name: Mapped[str | None]
    country_code: Mapped[str]
    population: Mapped[int] = mapped_column(index=True)
    is_district: Mapped[bool]
    location: Mapped[WKBElement] = mapped_column(Geography("POINT", 4326, nullable=False))


class CityName(Base):
    """A normalised name of a city. The "C" collation lets the primary key serve prefix searches."""

    __tablename__ = "city_names"

    search_key: Mapped[str] = mapped_column(Text(collation="C"), primary_key=True)
    city_id: Mapped[int] = mapped_column(primary_key=True)
    is_primary: Mapped[bool]
