"""Read the features that the server uses from an OpenStreetMap extract."""

from collections.abc import Iterable, Iterator
from itertools import groupby
from pathlib import Path
from typing import NamedTuple

import osmium
from osmium.osm import Area, Node, NodeRef, Way

from pinfolk.geo.map_tags import MAP_KEYS, MapStyle, get_area_style, get_line_style
from pinfolk.geo.place_tags import PLACE_KEYS, PlaceFields, get_place_fields

MIN_RING_POINT_COUNT = 4


class InvalidExtractError(Exception):
    """The file is unreadable or holds no usable map data."""


class Feature(NamedTuple):
    provider_ref: str
    wkt: str
    name: str | None
    street: str | None
    house_number: str | None
    style: MapStyle | None
    place: PlaceFields | None


def read_features(pbf_path: Path) -> Iterator[Feature]:
    """Yield map shapes, places and addresses. One way can yield both a line and a polygon."""
    key_filter = osmium.filter.KeyFilter(*MAP_KEYS, *PLACE_KEYS, "addr:housenumber")
    try:
        for entity in osmium.FileProcessor(pbf_path).with_areas(key_filter).with_filter(key_filter):
            if isinstance(entity, Node):
                yield from _read_node(entity)
            elif isinstance(entity, Way):
                yield from _read_way(entity)
            elif isinstance(entity, Area) and not entity.from_way():
                yield from _read_multipolygon(entity)
    except (RuntimeError, ValueError) as error:
        message = f"{pbf_path} is not a readable OpenStreetMap extract: {error}"
        raise InvalidExtractError(message) from error


def read_header_bounds(pbf_path: Path) -> tuple[float, float, float, float]:
    """Return the west, south, east and north of the header's optional bounding box."""
    box = osmium.FileProcessor(pbf_path).header.box()
    if not box.valid():
        return -180, -90, 180, 90
    return box.bottom_left.lon, box.bottom_left.lat, box.top_right.lon, box.top_right.lat


def _read_node(node: Node) -> Iterator[Feature]:
    if node.location.valid():
        wkt = f"POINT({node.lon} {node.lat})"
        yield from _create_feature(f"osm:node/{node.id}", wkt, dict(node.tags), style=None)


def _read_way(way: Way) -> Iterator[Feature]:
    provider_ref = f"osm:way/{way.id}"
    tags = dict(way.tags)
    # An extract may omit the nodes of a way that lie outside its bounds.
    points = [_format_point(node) if node.location.valid() else "" for node in way.nodes]
    known_points = [point for point in points if point]

    if line_style := get_line_style(tags):
        for is_known, group in groupby(points, key=bool):
            if is_known and len(run := list(group)) > 1:
                wkt = f"LINESTRING({','.join(run)})"
                yield Feature(provider_ref, wkt, tags.get("name"), None, None, line_style, None)

    if len(known_points) >= MIN_RING_POINT_COUNT and way.is_closed():
        wkt = f"POLYGON(({','.join(known_points)},{known_points[0]}))"
        yield from _create_feature(provider_ref, wkt, tags, get_area_style(tags))
    elif known_points:
        wkt = f"POINT({known_points[len(known_points) // 2]})"
        yield from _create_feature(provider_ref, wkt, tags, style=None)


def _read_multipolygon(area: Area) -> Iterator[Feature]:
    polygons = [
        ",".join(_format_ring(ring) for ring in (outer_ring, *area.inner_rings(outer_ring)))
        for outer_ring in area.outer_rings()
    ]
    if polygons:
        tags = dict(area.tags)
        wkt = f"MULTIPOLYGON(({'),('.join(polygons)}))"
        yield from _create_feature(
            f"osm:relation/{area.orig_id()}", wkt, tags, get_area_style(tags)
        )


def _create_feature(
    provider_ref: str, wkt: str, tags: dict[str, str], style: MapStyle | None
) -> Iterator[Feature]:
    place = get_place_fields(tags)
    street = tags.get("addr:street") or tags.get("addr:place")
    house_number = tags.get("addr:housenumber")
    if style or place or (street and house_number):
        yield Feature(provider_ref, wkt, None, street, house_number, style, place)


def _format_ring(nodes: Iterable[NodeRef]) -> str:
    return f"({','.join(_format_point(node) for node in nodes)})"


def _format_point(node: NodeRef) -> str:
    return f"{node.lon} {node.lat}"
