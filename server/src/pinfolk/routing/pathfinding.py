"""Finds the quickest route between two positions of one graph."""

from dataclasses import dataclass

import numpy as np

from pinfolk.routing.arrays import (
    FloatArray,
    IndexArray,
    compute_lengths,
    concatenate_ranges,
    convert_to_cartesian,
    convert_to_lng_lat,
)
from pinfolk.routing.graph import RoadGraph
from pinfolk.routing.search import search_states
from pinfolk.routing.snapping import SAME_POINT_TOLERANCE_METERS, Snap, snap_point


@dataclass(frozen=True, slots=True)
class Position:
    lat: float
    lng: float


@dataclass(frozen=True, slots=True)
class RoadPath:
    distance_meters: float
    duration_seconds: float
    # At least two [lng, lat] rows, from the snapped origin to the snapped destination.
    geometry: FloatArray


def find_path(graph: RoadGraph, origin: Position, destination: Position) -> RoadPath | None:
    """Return the quickest path, or None if an end is far from any road or they are unconnected."""
    start = snap_point(graph, convert_to_cartesian(np.array([origin.lng, origin.lat])))
    end = snap_point(graph, convert_to_cartesian(np.array([destination.lng, destination.lat])))
    if start is None or end is None:
        return None
    states = find_states(graph, start, end)
    if len(states) == 0:
        return None
    return _build_path(graph, states, start, end)


def find_states(graph: RoadGraph, start: Snap, end: Snap) -> IndexArray:
    """Return the states from `start` to `end`, or an empty array if there is no path."""
    direct_options = [
        ((end.fractions_by_arc[arc] - fraction) * graph.edge_seconds[arc // 2], arc)
        for arc, fraction in start.fractions_by_arc.items()
        if arc in end.fractions_by_arc and end.fractions_by_arc[arc] >= fraction
    ]
    direct_cost, direct_arc = min(direct_options, default=(np.inf, None))
    source_states = np.array(list(start.fractions_by_arc), dtype=np.int32)
    goal_states = _get_states_of_arcs(graph, list(end.fractions_by_arc))
    goal_discounts = _get_remaining_seconds(graph, end, goal_states)
    states = search_states(
        offsets=graph.transition_offsets,
        targets=graph.transition_targets,
        costs=graph.transition_costs,
        potentials=graph.state_potentials,
        source_states=source_states,
        source_costs=_get_remaining_seconds(graph, start, source_states),
        goal_states=goal_states,
        goal_discounts=goal_discounts,
        goal_potentials=(graph.state_potentials[goal_states].T + goal_discounts).max(axis=1),
        cost_limit=direct_cost,
    )
    if not states and direct_arc is not None:
        states = [direct_arc]
    return np.array(states, dtype=np.int32)


def _get_remaining_seconds(graph: RoadGraph, snap: Snap, states: IndexArray) -> FloatArray:
    """Return the time from the snapped point to the end of each state's arc."""
    arcs = graph.state_arcs[states]
    fractions = np.array([snap.fractions_by_arc[arc] for arc in arcs])
    seconds: FloatArray = (1 - fractions) * graph.edge_seconds[arcs // 2]
    return seconds


def _get_states_of_arcs(graph: RoadGraph, arcs: list[int]) -> IndexArray:
    """Return the arcs' own states and their copies inside turn restrictions."""
    arc_count = len(graph.arc_is_open)
    copies = [arc_count + np.flatnonzero(graph.state_arcs[arc_count:] == arc) for arc in arcs]
    return np.concatenate((arcs, *copies), dtype=np.int32)


def _build_path(graph: RoadGraph, states: IndexArray, start: Snap, end: Snap) -> RoadPath:
    arcs = graph.state_arcs[states]
    edges = arcs // 2
    start_fraction = start.fractions_by_arc[int(arcs[0])]
    travelled_fractions = np.ones(len(arcs))
    travelled_fractions[0] -= start_fraction
    travelled_fractions[-1] -= 1 - end.fractions_by_arc[int(arcs[-1])]
    distance_meters = float((travelled_fractions * graph.edge_meters[edges]).sum())
    moving_seconds = float((travelled_fractions * graph.edge_seconds[edges]).sum())

    points = _get_arc_points(graph, arcs)
    segment_meters = compute_lengths(np.diff(points, axis=0))
    # Each point but the first is placed by its distance from the snapped origin.
    point_meters = np.cumsum(segment_meters) - start_fraction * graph.edge_meters[edges[0]]
    is_inner_point = (
        (segment_meters > 0)
        & (point_meters > SAME_POINT_TOLERANCE_METERS)
        & (point_meters < distance_meters - SAME_POINT_TOLERANCE_METERS)
    )
    return RoadPath(
        distance_meters=distance_meters,
        duration_seconds=moving_seconds + _sum_delay_seconds(graph, states),
        geometry=convert_to_lng_lat(
            np.vstack((start.point, points[1:][is_inner_point], end.point))
        ),
    )


def _get_arc_points(graph: RoadGraph, arcs: IndexArray) -> FloatArray:
    """Return the points of `arcs` in travel order. Each junction appears twice."""
    starts, stops = graph.edge_offsets[arcs // 2], graph.edge_offsets[arcs // 2 + 1]
    indexes = concatenate_ranges(starts, stops)
    reversed_indexes = np.repeat(starts + stops - 1, stops - starts) - indexes
    is_backward = np.repeat(arcs % 2 == 1, stops - starts)
    return graph.points[np.where(is_backward, reversed_indexes, indexes)]


def _sum_delay_seconds(graph: RoadGraph, states: IndexArray) -> float:
    starts, stops = graph.transition_offsets[states[:-1]], graph.transition_offsets[states[:-1] + 1]
    transitions = concatenate_ranges(starts, stops)
    is_taken = graph.transition_targets[transitions] == np.repeat(states[1:], stops - starts)
    return float(graph.transition_delay_seconds[transitions[is_taken]].sum())
