"""Builds small OpenStreetMap extracts. Positions are metres east and north of an origin."""

import math
from itertools import count

import osmium
from osmium.osm.mutable import Node, Relation, Way

METERS_PER_DEGREE = 111_195
TAMPERE = (61.4978, 23.761)


class Extract:
    def __init__(self, origin=TAMPERE):
        self.origin = origin
        self.nodes = []
        self.ways = []
        self.relations = []
        self._ids = count(1)

    def get_position(self, east=0, north=0):
        lat, lng = self.origin
        lng += east / METERS_PER_DEGREE / math.cos(math.radians(lat))
        return {"lat": lat + north / METERS_PER_DEGREE, "lng": lng}

    def add_node(self, tags, east=0, north=0):
        position = self.get_position(east, north)
        node = Node(id=next(self._ids), location=(position["lng"], position["lat"]), tags=tags)
        self.nodes.append(node)
        return node.id

    def add_cafe(self, name, east=0, north=0, **tags):
        return self.add_node({"amenity": "cafe", "name": name, **tags}, east, north)

    def add_way(self, tags, points, is_closed=False):
        """A point that is None refers to a node that the extract lacks."""
        node_ids = [self.add_node({}, *point) if point else next(self._ids) for point in points]
        if is_closed:
            node_ids.append(node_ids[0])
        self.ways.append(Way(id=next(self._ids), nodes=node_ids, tags=tags))
        return self.ways[-1].id

    def add_square(self, tags, east=0, north=0, radius=20):
        corners = [(-1, -1), (1, -1), (1, 1), (-1, 1)]
        points = [(east + x * radius, north + y * radius) for x, y in corners]
        return self.add_way(tags, points, is_closed=True)

    def add_multipolygon(self, tags, outer_way_id):
        members = [("w", outer_way_id, "outer")]
        tags = {"type": "multipolygon", **tags}
        self.relations.append(Relation(id=next(self._ids), members=members, tags=tags))
        return self.relations[-1].id

    def write_file(self, path):
        with osmium.SimpleWriter(path, overwrite=True) as writer:
            for node in self.nodes:
                writer.add_node(node)
            for way in self.ways:
                writer.add_way(way)
            for relation in self.relations:
                writer.add_relation(relation)
        return path


def create_extract(origin=TAMPERE):
    """Return an extract whose ring road makes its region 2 km square."""
    extract = Extract(origin)
    extract.add_square({"highway": "primary", "name": "Ring Road"}, radius=1000)
    return extract
