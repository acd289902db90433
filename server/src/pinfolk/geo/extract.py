"""Read the features that the server uses from an OpenStreetMap extract."""

from collections.abc import Iterator
from itertools import chain, groupby, islice
from pathlib import Path
from typing import Any, NamedTuple

import osmium
from osmium.osm import Area, Node, OSMObject, Way

from pinfolk.geo.map_tags import MAP_KEYS, MapStyle, get_area_style, get_line_style
from pinfolk.geo.place_tags import PLACE_KEYS, PlaceFields, get_place_fields

MIN_RING_POINT_COUNT = 4

_wkt_factory = osmium.geom.WKTFactory()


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
        yield from _create_feature(f"osm:node/{node.id}", wkt, read_tags(node), style=None)


def _read_way(way: Way) -> Iterator[Feature]:
    provider_ref = f"osm:way/{way.id}"
    tags = read_tags(way)
    runs = _read_point_runs(way)

    if line_style := get_line_style(tags):
        for run in runs:
            if len(run) > 1:
                wkt = f"LINESTRING({','.join(run)})"
                yield Feature(provider_ref, wkt, tags.get("name"), None, None, line_style, None)

    points = list(chain.from_iterable(runs))
    if len(points) >= MIN_RING_POINT_COUNT and way.is_closed():
        wkt = f"POLYGON(({','.join(points)},{points[0]}))"
        yield from _create_feature(provider_ref, wkt, tags, get_area_style(tags))
    elif points:
        wkt = f"POINT({points[len(points) // 2]})"
        yield from _create_feature(provider_ref, wkt, tags, style=None)


def _read_point_runs(way: Way) -> list[list[str]]:
    """Return the way's WKT points, split where the extract omits nodes outside its bounds."""
    try:
        # Several times faster than iterating the nodes in Python.
        wkt = _wkt_factory.create_linestring(way)
    except (osmium.InvalidLocationError, RuntimeError):
        return [
            [f"{node.lon} {node.lat}" for node in nodes]
            for is_valid, nodes in groupby(way.nodes, key=lambda node: node.location.valid())
            if is_valid
        ]
    return [wkt.removeprefix("LINESTRING(").removesuffix(")").split(",")]


def _read_multipolygon(area: Area) -> Iterator[Feature]:
    outer_ring_count, _ = area.num_rings()
    if outer_ring_count > 0:
        tags = read_tags(area)
        wkt = _wkt_factory.create_multipolygon(area)
        yield from _create_feature(
            f"osm:relation/{area.orig_id()}", wkt, tags, get_area_style(tags)
        )


def read_tags(entity: OSMObject[Any]) -> dict[str, str]:
    # Exhausting the iterator raises a C++ exception, which costs more than reading the tags.
    return dict(islice(entity.tags, len(entity.tags)))


def _create_feature(
    provider_ref: str, wkt: str, tags: dict[str, str], style: MapStyle | None
) -> Iterator[Feature]:
    place = get_place_fields(tags)
    street = tags.get("addr:street") or tags.get("addr:place")
    house_number = tags.get("addr:housenumber")
    if style or place or (street and house_number):
        yield Feature(provider_ref, wkt, None, street, house_number, style, place)
