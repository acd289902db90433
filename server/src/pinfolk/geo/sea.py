"""Derive sea polygons from a region's coastlines."""

from sqlalchemy import text
from sqlalchemy.orm import Session

# The coastlines cut the region's boundary into faces. OpenStreetMap draws a coastline with the
# water on its right, so each segment gives a sample to the face on either side. A gap in the
# coastline leaves a face with mixed samples, and that face stays land.
_INSERT_SEA = text("""
    WITH region AS (
        SELECT ST_Transform(boundary, 3857) AS shape FROM regions WHERE id = :region_id
    ),
    coastlines AS (
        SELECT ST_Transform(shape, 3857) AS shape FROM staged_features WHERE layer = 'coastline'
    ),
    endpoints AS (
        SELECT (ST_Dump(ST_Boundary(ST_Collect(shape)))).geom AS shape FROM coastlines
    ),
    edges AS (
        SELECT shape FROM coastlines
        UNION ALL
        SELECT ST_ExteriorRing(shape) FROM region
        UNION ALL
        -- A clipped coastline stops at its last node inside the boundary, so extend it across.
        SELECT ST_ShortestLine(endpoints.shape, ST_ExteriorRing(ST_Buffer(region.shape, 1)))
        FROM endpoints JOIN region ON ST_Intersects(region.shape, endpoints.shape)
    ),
    faces AS MATERIALIZED (
        SELECT face.path[1] AS id, face.geom AS shape
        FROM region, ST_Dump((SELECT ST_Polygonize(ARRAY[ST_Union(shape)]) FROM edges)) AS face
        WHERE ST_Intersects(region.shape, ST_PointOnSurface(face.geom))
    ),
    samples AS MATERIALIZED (
        SELECT side.is_water, ST_Translate(
            ST_Centroid(segment.geom), side.distance * cos(azimuth), -side.distance * sin(azimuth)
        ) AS shape
        FROM coastlines,
            ST_DumpSegments(coastlines.shape) AS segment,
            ST_Azimuth(ST_StartPoint(segment.geom), ST_EndPoint(segment.geom)) AS azimuth,
            (VALUES (true, 0.1), (false, -0.1)) AS side (is_water, distance)
    )
    INSERT INTO map_features (region_id, layer, min_zoom, shape)
    SELECT :region_id, 'water', :min_zoom, ST_Subdivide(faces.shape, 512)
    FROM faces
    WHERE (
        SELECT avg(is_water::int) FROM samples WHERE ST_Intersects(faces.shape, samples.shape)
    ) >= 0.95
""")


def insert_sea(session: Session, region_id: int, min_zoom: int) -> None:
    """Add the sea to the region's water layer. Reads the import's `staged_features` table."""
    session.execute(_INSERT_SEA, {"region_id": region_id, "min_zoom": min_zoom})
