"""Builds small OpenStreetMap files from ASCII drawings.

Letters are nodes and digits are positions that belong to no way. A row is 100 m and a column is
50 m, so the neighbours in "a b" are 100 m apart. Other characters are decoration.
"""

import math
from dataclasses import dataclass, field

import osmium
from osmium.osm import mutable

from pinfolk.routing.arrays import EARTH_RADIUS_METERS
from pinfolk.routing.pathfinding import Position

DEGREES_PER_METER = math.degrees(1 / EARTH_RADIUS_METERS)
DEFAULT_CORNER = Position(lat=10.0, lng=20.0)


@dataclass
class Restriction:
    """`via` is a node or space-separated ways. `from_ways` is space-separated too."""

    from_ways: str
    via: str
    to_way: str
    tags: dict


@dataclass
class RoadMap:
    """Each key of `ways` lists a way's nodes. Ways are residential unless their tags differ."""

    drawing: str
    ways: dict
    node_tags: dict = field(default_factory=dict)
    restrictions: list = field(default_factory=list)
    corner: Position = DEFAULT_CORNER

    @property
    def positions(self):
        lng_scale = DEGREES_PER_METER / math.cos(math.radians(self.corner.lat))
        return {
            name: Position(
                lat=self.corner.lat - row * 100 * DEGREES_PER_METER,
                lng=(self.corner.lng + column * 50 * lng_scale + 180) % 360 - 180,
            )
            for row, line in enumerate(self.drawing.strip("\n").splitlines())
            for column, name in enumerate(line)
            if name.isalnum()
        }

    def describe_geometry(self, geometry):
        """Name each point of `geometry`, with "?" for one that is not in the drawing."""
        points = [(name, (position.lng, position.lat)) for name, position in self.positions.items()]
        return "".join(
            next((name for name, named in points if math.dist(point, named) < 1e-5), "?")
            for point in geometry
        )

    def write_file(self, path):
        way_ids = {name: index + 1 for index, name in enumerate(self.ways)}
        with osmium.SimpleWriter(path, overwrite=True) as writer:
            for name, position in sorted(self.positions.items()):
                location, tags = (position.lng, position.lat), self.node_tags.get(name, {})
                writer.add_node(mutable.Node(id=ord(name), location=location, tags=tags))
            for name, tags in self.ways.items():
                node_ids, tags = [ord(node) for node in name], {"highway": "residential", **tags}
                writer.add_way(mutable.Way(id=way_ids[name], nodes=node_ids, tags=tags))
            for index, restriction in enumerate(self.restrictions):
                members = _build_members(restriction, way_ids)
                tags = {"type": "restriction", **restriction.tags}
                writer.add_relation(mutable.Relation(id=index + 1, members=members, tags=tags))
        return path


def _build_members(restriction, way_ids):
    missing_way_id = len(way_ids) + 1
    names_by_role = {
        "from": restriction.from_ways,
        "via": restriction.via,
        "to": restriction.to_way,
    }
    return [
        ("n", ord(name), role) if len(name) == 1 else ("w", way_ids.get(name, missing_way_id), role)
        for role, names in names_by_role.items()
        for name in names.split()
    ]
