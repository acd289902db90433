"""Reads the roads that one travel mode can use from an OpenStreetMap file."""

from collections import Counter
from collections.abc import Iterator
from dataclasses import dataclass, field
from itertools import groupby, islice
from pathlib import Path

import osmium
from osmium.filter import KeyFilter
from osmium.osm import Node, Relation, Way

from pinfolk.geo.extract import read_tags
from pinfolk.routing.profiles import Profile, WayRules


@dataclass(frozen=True, slots=True)
class Edge:
    """A run of consecutive nodes of one way."""

    way_id: int
    rules: WayRules
    node_ids: list[int]


@dataclass(frozen=True, slots=True)
class TurnRestriction:
    """A `no_*` restriction, or an `only_*` one if `is_mandatory`."""

    is_mandatory: bool
    from_way_ids: frozenset[int]
    via_node_ids: frozenset[int]
    via_way_ids: frozenset[int]
    to_way_ids: frozenset[int]


@dataclass(slots=True)
class RoadNetwork:
    """Edges that meet only at their ends. Barriers and signals are at edge ends too."""

    edges: list[Edge] = field(default_factory=list)
    lng_lat_by_node_id: dict[int, tuple[float, float]] = field(default_factory=dict)
    blocked_node_ids: set[int] = field(default_factory=set)
    signal_node_ids: set[int] = field(default_factory=set)
    restrictions: list[TurnRestriction] = field(default_factory=list)


def read_road_network(osm_path: Path, profile: Profile) -> RoadNetwork:
    network = RoadNetwork()
    entities = (
        osmium.FileProcessor(osm_path)
        .with_locations()
        .with_filter(KeyFilter("highway", "railway", "barrier", "type"))
    )
    for entity in entities:
        if isinstance(entity, Node):
            _add_node(network, entity, profile)
        elif isinstance(entity, Way):
            _add_way(network, entity, profile)
        elif isinstance(entity, Relation) and entity.tags.get("type") == "restriction":
            _add_restriction(network, entity, profile)
    network.edges = list(_split_edges_at_junctions(network))
    return network


def _add_node(network: RoadNetwork, node: Node, profile: Profile) -> None:
    tags = read_tags(node)
    if profile.is_node_blocked(tags):
        network.blocked_node_ids.add(node.id)
    if profile.traffic_signal_seconds and tags.get("highway") == "traffic_signals":
        network.signal_node_ids.add(node.id)


def _add_way(network: RoadNetwork, way: Way, profile: Profile) -> None:
    rules = profile.get_way_rules(read_tags(way))
    if rules is None:
        return
    # A way that leaves the extract has nodes without a location. Never bridge such a gap.
    way_nodes = islice(way.nodes, len(way.nodes))
    for has_location, nodes in groupby(way_nodes, key=lambda node: node.location.valid()):
        if not has_location:
            continue
        node_ids: list[int] = []
        for node in nodes:
            if not node_ids or node_ids[-1] != node.ref:
                node_ids.append(node.ref)
                network.lng_lat_by_node_id[node.ref] = (node.lon, node.lat)
        if len(node_ids) > 1:
            network.edges.append(Edge(way.id, rules, node_ids))


def _add_restriction(network: RoadNetwork, relation: Relation, profile: Profile) -> None:
    value = profile.get_turn_restriction(read_tags(relation))
    # no_right_turn_on_red forbids the turn only during the red phase.
    if value is None or not value.startswith(("no_", "only_")) or value.endswith("_on_red"):
        return

    def get_member_ids(role: str, member_type: str) -> frozenset[int]:
        return frozenset(
            member.ref
            for member in relation.members
            if member.role == role and member.type == member_type
        )

    network.restrictions.append(
        TurnRestriction(
            is_mandatory=value.startswith("only_"),
            from_way_ids=get_member_ids("from", "w"),
            via_node_ids=get_member_ids("via", "n"),
            via_way_ids=get_member_ids("via", "w"),
            to_way_ids=get_member_ids("to", "w"),
        )
    )


def _split_edges_at_junctions(network: RoadNetwork) -> Iterator[Edge]:
    use_counts = Counter(node_id for edge in network.edges for node_id in edge.node_ids)
    split_node_ids = {node_id for node_id, use_count in use_counts.items() if use_count > 1}
    split_node_ids |= network.blocked_node_ids | network.signal_node_ids
    for edge in network.edges:
        start_index = 0
        last_index = len(edge.node_ids) - 1
        for index in range(1, last_index + 1):
            if index == last_index or edge.node_ids[index] in split_node_ids:
                yield Edge(edge.way_id, edge.rules, edge.node_ids[start_index : index + 1])
                start_index = index
