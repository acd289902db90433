"""Turns a road network into the arrays of a `RoadGraph`."""

import numpy as np
from scipy.sparse import csr_array
from scipy.sparse.csgraph import connected_components

from pinfolk.routing.arrays import (
    FloatArray,
    IndexArray,
    compute_dot_products,
    compute_lengths,
    convert_to_cartesian,
)
from pinfolk.routing.graph import RoadGraph
from pinfolk.routing.landmarks import compute_potentials
from pinfolk.routing.network import RoadNetwork
from pinfolk.routing.profiles import Profile
from pinfolk.routing.turns import ArcIndex, build_transitions

# Added to the cost, not the duration, of entering a destination-only area. It keeps through
# traffic out, while a route that ends inside pays it whichever way it goes.
DESTINATION_ENTRY_PENALTY_SECONDS = 3600.0
# Likewise for a U-turn, so that a route does not use a dead end to avoid a banned turn unless
# the alternative is much slower.
U_TURN_PENALTY_SECONDS = 180.0
LARGE_COMPONENT_STATE_COUNT = 1000
KMH_PER_METER_PER_SECOND = 3.6


def build_road_graph(network: RoadNetwork, profile: Profile) -> RoadGraph:
    """Build the graph of `network`, which must have at least one edge."""
    edges = network.edges
    lng_lat = [network.lng_lat_by_node_id[node_id] for edge in edges for node_id in edge.node_ids]
    points = convert_to_cartesian(np.array(lng_lat))
    edge_offsets = np.cumsum([0, *(len(edge.node_ids) for edge in edges)], dtype=np.int32)
    first_indexes, last_indexes = edge_offsets[:-1], edge_offsets[1:] - 1

    segment_meters = np.append(compute_lengths(np.diff(points, axis=0)), 0.0)
    segment_meters[last_indexes] = 0.0
    edge_meters = np.add.reduceat(segment_meters, first_indexes)
    speeds_kmh = np.array([edge.rules.speed_kmh for edge in edges])
    edge_seconds = edge_meters / speeds_kmh * KMH_PER_METER_PER_SECOND

    arcs = ArcIndex(network)
    transitions = build_transitions(network, arcs)
    state_arcs = np.array(transitions.state_arcs, dtype=np.int32)
    offsets = np.array(transitions.offsets, dtype=np.int32)
    targets = np.array(transitions.targets, dtype=np.int32)
    from_arcs, to_arcs = np.repeat(state_arcs, np.diff(offsets)), state_arcs[targets]

    arc_end_indexes = _interleave_directions(last_indexes, first_indexes)
    arc_end_directions = (
        points[arc_end_indexes]
        - points[_interleave_directions(last_indexes - 1, first_indexes + 1)]
    )
    # An arc starts in the opposite direction to the one in which its reverse ends.
    turn_angles = _compute_angles(arc_end_directions[from_arcs], -arc_end_directions[to_arcs ^ 1])
    ends_at_signal = np.isin(arcs.head_node_ids, list(network.signal_node_ids))
    delay_seconds = (
        profile.right_angle_turn_seconds * (turn_angles / (np.pi / 2)) ** 2
        + profile.traffic_signal_seconds * ends_at_signal[from_arcs]
    )

    penalty_seconds = _compute_penalty_seconds(network, from_arcs, to_arcs)
    costs = delay_seconds + edge_seconds[to_arcs // 2] + penalty_seconds

    adjacency = csr_array((costs, targets, offsets), shape=(len(state_arcs), len(state_arcs)))
    connected_states = _find_states_of_large_components(adjacency)
    connected_arcs = state_arcs[connected_states]
    is_connected = np.isin(np.arange(len(edges)), connected_arcs // 2)
    allows_snapping = np.array([edge.rules.allows_snapping for edge in edges])

    return RoadGraph(
        points=points,
        edge_offsets=edge_offsets,
        edge_meters=edge_meters,
        edge_seconds=edge_seconds,
        edge_minimums=np.ascontiguousarray(np.minimum.reduceat(points, first_indexes).T),
        edge_maximums=np.ascontiguousarray(np.maximum.reduceat(points, first_indexes).T),
        edge_allows_snapping=allows_snapping & is_connected & (edge_meters > 0),
        arc_is_open=np.array(arcs.is_open),
        state_arcs=state_arcs,
        state_potentials=compute_potentials(
            adjacency, connected_states, points[arc_end_indexes[connected_arcs]]
        ),
        transition_offsets=offsets,
        transition_targets=targets,
        transition_delay_seconds=delay_seconds,
        transition_costs=costs,
    )


def _interleave_directions(forward_values: IndexArray, backward_values: IndexArray) -> IndexArray:
    """Combine two arrays indexed by edge into one indexed by arc."""
    return np.column_stack((forward_values, backward_values)).ravel()


def _compute_angles(left: FloatArray, right: FloatArray) -> FloatArray:
    return np.arctan2(compute_lengths(np.cross(left, right)), compute_dot_products(left, right))


def _compute_penalty_seconds(
    network: RoadNetwork, from_arcs: IndexArray, to_arcs: IndexArray
) -> FloatArray:
    is_destination_only = np.array([edge.rules.is_destination_only for edge in network.edges])
    enters_destination = is_destination_only[to_arcs // 2] & ~is_destination_only[from_arcs // 2]
    entry_penalties = np.where(enters_destination, DESTINATION_ENTRY_PENALTY_SECONDS, 0.0)
    return entry_penalties + np.where(to_arcs == from_arcs ^ 1, U_TURN_PENALTY_SECONDS, 0.0)


def _find_states_of_large_components(adjacency: csr_array) -> IndexArray:
    """Return the states in large strongly connected components.

    The others are fragments, such as a gated yard or a one-way street that the extract cuts off.
    In a small extract, "large" is at least half the size of the largest component.
    """
    _, labels = connected_components(adjacency, connection="strong")
    sizes = np.bincount(labels)
    is_large = sizes >= min(LARGE_COMPONENT_STATE_COUNT, sizes.max() / 2)
    return np.flatnonzero(is_large[labels]).astype(np.int32)
