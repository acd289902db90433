"""Render the web map's vector tiles. docs/geo-data.md lists the layers."""

import math
from typing import NamedTuple

from sqlalchemy import text
from sqlalchemy.orm import Session

from pinfolk.geo.planning import configure_planner
from pinfolk.geo.reverse import select_city
from pinfolk.geo.spatial import create_point

MAX_ZOOM = 16
REGION_MIN_ZOOM = 10
HIGH_RESOLUTION_MIN_ZOOM = 5
COUNTRY_LABEL_MAX_ZOOM = 7
DISTRICT_MIN_ZOOM = 11
# Country outlines have errors of a kilometre or more. From this zoom they would put streets in the
# sea, so a tile within SHORE_TOLERANCE_METERS of an outline is all land.
STREET_MIN_ZOOM = 12
SHORE_TOLERANCE_METERS = 5000

_WORLD_WIDTH_METERS = 40_075_016.686
_MIN_CITY_POPULATION_BY_ZOOM = {
    2: 5_000_000,
    3: 1_500_000,
    4: 500_000,
    5: 200_000,
    6: 80_000,
    7: 30_000,
    8: 10_000,
    9: 4000,
    10: 1000,
}

_BOUNDS = "ST_TileEnvelope(:z, :x, :y)"
_BUFFERED_BOUNDS = "ST_TileEnvelope(:z, :x, :y, margin => 1 / 64.0)"


def _clip_to_tile(shape: str) -> str:
    return f"ST_AsMVTGeom({shape}, {_BOUNDS}, 4096, 64) AS shape"


def _select_region_features(layer: str, attributes: str = "") -> str:
    return f"SELECT shape {attributes} FROM region_features WHERE layer = '{layer}'"


def _select_outlines(layer: str, attributes: str = "") -> str:
    return f"""
        SELECT {_clip_to_tile("shape")} {attributes}
        FROM country_outlines
        WHERE layer = '{layer}' AND shape && {_BUFFERED_BOUNDS} AND :z < {STREET_MIN_ZOOM}
            AND is_high_resolution = (:z >= {HIGH_RESOLUTION_MIN_ZOOM})
    """


_SELECT_LAND = f"""
    {_select_outlines("land", ", false AS detailed")}
    UNION ALL
    SELECT {_clip_to_tile(_BUFFERED_BOUNDS)}, false
    WHERE :z >= {STREET_MIN_ZOOM} AND EXISTS (
        SELECT FROM country_outlines
        WHERE layer = 'land' AND is_high_resolution
            AND ST_DWithin(shape, {_BOUNDS}, {SHORE_TOLERANCE_METERS})
    )
    UNION ALL
    {_select_region_features("land", ", true")}
"""

_SELECT_COUNTRY_LABELS = f"""
    SELECT {_clip_to_tile("projected")}, name, area_rank AS rank
    FROM countries, ST_Transform(location, 3857) AS projected
    WHERE :z <= {COUNTRY_LABEL_MAX_ZOOM} AND abs(ST_Y(location)) < 85 AND projected && {_BOUNDS}
"""

# A tile without a city or a region gets the surrounding city's name at its centre.
_SELECT_CITY_LABELS = f"""
    WITH tile_cities AS (
        SELECT {_clip_to_tile("ST_Transform(location::geometry, 3857)")}, name, population,
            row_number() OVER (ORDER BY population DESC, id)::int AS rank,
            CASE WHEN is_district THEN 'district' WHEN population >= 100000 THEN 'city'
                ELSE 'town' END AS class
        FROM cities
        WHERE :z >= {min(_MIN_CITY_POPULATION_BY_ZOOM)} AND population >= :min_population
            AND location::geometry && ST_Transform({_BOUNDS}, 4326)
            -- Uses the index. A larger tile differs too much from its geodesic polygon.
            AND (:z < 5 OR location && ST_Transform({_BUFFERED_BOUNDS}, 4326)::geography)
            AND (:z >= {DISTRICT_MIN_ZOOM} OR NOT is_district)
        ORDER BY rank
        LIMIT 40
    )
    SELECT * FROM tile_cities
    UNION ALL
    SELECT {_clip_to_tile(f"ST_Centroid({_BOUNDS})")}, :surrounding_city, 0, 1, 'district'
    WHERE CAST(:surrounding_city AS text) IS NOT NULL
        AND NOT EXISTS (SELECT FROM tile_cities)
        AND NOT EXISTS (SELECT FROM regions WHERE boundary && ST_Transform({_BOUNDS}, 4326))
"""

_QUERY_BY_LAYER = {
    "sea": f"SELECT {_clip_to_tile(_BOUNDS)}",
    "land": _SELECT_LAND,
    "boundary": _select_outlines("boundary"),
    "park": _select_region_features("park", ", feature_class AS class"),
    "water": _select_region_features("water"),
    "waterway": _select_region_features("waterway"),
    "building": _select_region_features("building"),
    "road": _select_region_features("road", ", feature_class AS class, name"),
    "country_label": _SELECT_COUNTRY_LABELS,
    "city_label": _SELECT_CITY_LABELS,
}

# A tile is the concatenation of its layers.
_SELECT_TILE = text(
    f"""
    WITH region_features AS (
        SELECT {_clip_to_tile("ST_Simplify(shape, :tolerance)")}, layer, feature_class, name
        FROM map_features
        WHERE :z >= {REGION_MIN_ZOOM} AND min_zoom <= :z AND shape && {_BUFFERED_BOUNDS}
    )
    SELECT
    """
    + " || ".join(
        f"(SELECT ST_AsMVT(features, '{layer}') FROM ({query}) AS features WHERE shape IS NOT NULL)"
        for layer, query in _QUERY_BY_LAYER.items()
    )
)


class TileAddress(NamedTuple):
    z: int
    x: int
    y: int


def render_tile(session: Session, address: TileAddress) -> bytes:
    configure_planner(session)
    tile_width_meters = _WORLD_WIDTH_METERS / 2**address.z
    parameters = {
        **address._asdict(),
        # Tiles at MAX_ZOOM are magnified by the client, so they keep every vertex.
        "tolerance": tile_width_meters / 2048 if address.z < MAX_ZOOM else 0.0,
        "min_population": _MIN_CITY_POPULATION_BY_ZOOM.get(address.z, 0),
        "surrounding_city": _find_surrounding_city(session, address),
    }
    tile: bytes = session.execute(_SELECT_TILE, parameters).scalar_one()
    return tile


def _find_surrounding_city(session: Session, address: TileAddress) -> str | None:
    if address.z < STREET_MIN_ZOOM:
        return None
    tile_count = 2**address.z
    lng = (address.x + 0.5) / tile_count * 360 - 180
    lat = math.degrees(math.atan(math.sinh(math.pi * (1 - 2 * (address.y + 0.5) / tile_count))))
    city = session.execute(select_city(create_point(lat, lng))).first()
    return city.name if city else None
