"""Map OpenStreetMap tags to vector tile layers."""

from collections.abc import Mapping
from typing import NamedTuple


class MapStyle(NamedTuple):
    layer: str
    feature_class: str | None
    min_zoom: int


# Coastlines are not drawn: the import derives sea polygons from them.
COASTLINE = MapStyle("coastline", None, 10)

_StyleRules = list[tuple[str, set[str], MapStyle]]

_LINE_RULES: _StyleRules = [
    ("natural", {"coastline"}, COASTLINE),
    ("highway", {"motorway", "motorway_link"}, MapStyle("road", "motorway", 10)),
    (
        "highway",
        {"trunk", "trunk_link", "primary", "primary_link"},
        MapStyle("road", "primary", 10),
    ),
    (
        "highway",
        {"secondary", "secondary_link", "tertiary", "tertiary_link"},
        MapStyle("road", "secondary", 11),
    ),
    ("highway", {"residential", "unclassified", "living_street"}, MapStyle("road", "street", 13)),
    ("highway", {"pedestrian"}, MapStyle("road", "pedestrian", 13)),
    ("highway", {"service", "track"}, MapStyle("road", "service", 15)),
    ("highway", {"footway", "path", "cycleway", "steps"}, MapStyle("road", "path", 15)),
    ("railway", {"rail", "light_rail", "subway", "narrow_gauge"}, MapStyle("road", "rail", 11)),
    ("waterway", {"river", "canal", "stream"}, MapStyle("waterway", None, 12)),
]

_AREA_RULES: _StyleRules = [
    ("natural", {"water"}, MapStyle("water", None, 10)),
    ("waterway", {"riverbank", "dock"}, MapStyle("water", None, 10)),
    ("landuse", {"reservoir", "basin"}, MapStyle("water", None, 10)),
    ("leisure", {"park", "garden", "golf_course"}, MapStyle("park", "park", 10)),
    ("natural", {"wood"}, MapStyle("park", "forest", 10)),
    ("landuse", {"forest"}, MapStyle("park", "forest", 10)),
    ("landuse", {"cemetery"}, MapStyle("park", "cemetery", 12)),
    (
        "landuse",
        {"grass", "meadow", "allotments", "recreation_ground", "village_green"},
        MapStyle("park", "grass", 13),
    ),
    ("leisure", {"pitch", "playground"}, MapStyle("park", "pitch", 14)),
]

_BUILDING = MapStyle("building", None, 14)

MAP_KEYS = {"building"} | {key for key, _, _ in _LINE_RULES + _AREA_RULES}


def get_line_style(tags: Mapping[str, str]) -> MapStyle | None:
    style = _match_rules(_LINE_RULES, tags)
    if style is None or style == COASTLINE:
        return style
    is_underground = tags.get("tunnel") in {"yes", "culvert"} or tags.get("indoor") == "yes"
    is_road_detail = tags.get("footway") in {"sidewalk", "crossing"} or tags.get("area") == "yes"
    is_rail_siding = style.feature_class == "rail" and "service" in tags
    # Major roads stay visible in tunnels, so that the network has no gaps at low zooms.
    is_major_road = style.feature_class in {"motorway", "primary", "secondary"}
    if (is_underground and not is_major_road) or is_road_detail or is_rail_siding:
        return None
    return style


def get_area_style(tags: Mapping[str, str]) -> MapStyle | None:
    if tags.get("location") == "underground":
        return None
    if tags.get("building", "no") != "no":
        return _BUILDING
    return _match_rules(_AREA_RULES, tags)


def _match_rules(rules: _StyleRules, tags: Mapping[str, str]) -> MapStyle | None:
    return next((style for key, values, style in rules if tags.get(key) in values), None)
