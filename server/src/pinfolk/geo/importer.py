"""Import an OpenStreetMap extract as a named region."""

from collections.abc import Callable
from pathlib import Path

from sqlalchemy import delete, func, select, text
from sqlalchemy.orm import Session

from pinfolk.geo.bulk_copy import copy_into
from pinfolk.geo.extract import InvalidExtractError, read_features, read_header_bounds
from pinfolk.geo.map_tags import MapStyle
from pinfolk.geo.place_importer import insert_places
from pinfolk.geo.place_tags import PlaceFields
from pinfolk.geo.sea import insert_sea
from pinfolk.geo.tiles import REGION_MIN_ZOOM
from pinfolk.models.geo import Region
from pinfolk.routing.importer import import_road_graph

IMPORT_STEP_COUNT = 5
_IMPORT_LOCK_ID = 0x67656F
_PROGRESS_INTERVAL = 5000

ProgressCallback = Callable[[int, str], None]
"""Receives the index of the running step, below IMPORT_STEP_COUNT, and its description."""

_CREATE_STAGING_TABLE = text("""
    CREATE TEMPORARY TABLE staged_features (
        provider_ref text, shape geometry(Geometry, 4326), line_name text,
        street text, house_number text,
        layer text, feature_class text, min_zoom integer,
        name text, category_id text, cuisine text, unparsed_phone text, website text,
        search_text text
    )
""")

# Ways that cross the header's bounds reach far outside the area that the extract covers.
_INSERT_REGION = text("""
    INSERT INTO regions (name, boundary)
    SELECT :name, boundary
    FROM (
        SELECT ST_Intersection(
            ST_ConvexHull(ST_Collect(ST_ConvexHull(shape))),
            ST_MakeEnvelope(:west, greatest(:south, -85), :east, least(:north, 85), 4326)
        ) AS boundary
        FROM staged_features
    ) AS extent
    WHERE ST_Area(boundary) > 0
    RETURNING id
""")

_INSERT_ADDRESSES = text("""
    INSERT INTO street_addresses (region_id, street, house_number, shape)
    SELECT :region_id, street, house_number, shape
    FROM staged_features
    WHERE street IS NOT NULL AND house_number IS NOT NULL
    UNION ALL
    SELECT :region_id, line_name, NULL, shape
    FROM staged_features
    WHERE layer = 'road' AND feature_class <> 'rail' AND line_name IS NOT NULL
""")

# A polygon appears at the first zoom where it is two pixels wide: 156,543 m at zoom 0.
_INSERT_MAP_FEATURES = text("""
    INSERT INTO map_features (region_id, layer, feature_class, name, min_zoom, shape)
    SELECT :region_id, layer, feature_class, line_name,
        greatest(min_zoom, ceil(ln(156543 / sqrt(area)) / ln(2))), projected
    FROM staged_features,
        ST_Transform(shape, 3857) AS projected,
        nullif(ST_Area(projected), 0) AS area
    WHERE layer <> 'coastline'
    UNION ALL
    SELECT id, 'land', NULL, NULL, :min_zoom, ST_Transform(boundary, 3857)
    FROM regions
    WHERE id = :region_id
""")


def import_region(
    session: Session,
    name: str,
    pbf_path: Path,
    report_progress: ProgressCallback = lambda _step_index, _description: None,
) -> int:
    """Replace the region `name` with the content of `pbf_path`, and return the new region id.

    Readers see the previous data until the caller commits. The world data must be loaded first.
    """
    lock_geo_data(session)
    _stage_features(session, pbf_path, report_progress)

    report_progress(1, "Indexing places")
    region_id = _replace_region(session, name, pbf_path)
    insert_places(session, region_id)

    report_progress(2, "Indexing addresses")
    session.execute(_INSERT_ADDRESSES, {"region_id": region_id})

    report_progress(3, "Building the map")
    session.execute(_INSERT_MAP_FEATURES, {"region_id": region_id, "min_zoom": REGION_MIN_ZOOM})
    insert_sea(session, region_id, REGION_MIN_ZOOM)
    session.execute(text("DROP TABLE staged_features"))
    session.execute(text("ANALYZE provider_places, search_words, street_addresses, map_features"))

    report_progress(4, "Building the road graph")
    import_road_graph(session, region_id, pbf_path)
    return region_id


def lock_geo_data(session: Session) -> None:
    """Wait for other imports, and block them until the transaction ends."""
    session.execute(select(func.pg_advisory_xact_lock(_IMPORT_LOCK_ID)))


def _stage_features(session: Session, pbf_path: Path, report_progress: ProgressCallback) -> None:
    null_style = [None] * len(MapStyle._fields)
    null_place = [None] * len(PlaceFields._fields)
    session.execute(_CREATE_STAGING_TABLE)
    with copy_into(session, "staged_features") as copy:
        for index, (*values, style, place) in enumerate(read_features(pbf_path)):
            if index % _PROGRESS_INTERVAL == 0:
                report_progress(0, f"Reading the extract ({index:,} features)")
            copy.write_row([*values, *(style or null_style), *(place or null_place)])


def _replace_region(session: Session, name: str, pbf_path: Path) -> int:
    west, south, east, north = read_header_bounds(pbf_path)
    session.execute(delete(Region).where(Region.name == name))
    region_id: int | None = session.scalar(
        _INSERT_REGION, {"name": name, "west": west, "south": south, "east": east, "north": north}
    )
    if region_id is None:
        raise InvalidExtractError(f"{pbf_path} holds no streets, buildings or places")
    return region_id
