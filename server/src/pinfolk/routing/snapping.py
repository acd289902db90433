"""Finds where a position joins the road graph."""

from dataclasses import dataclass

import numpy as np

from pinfolk.routing.arrays import (
    FloatArray,
    compute_dot_products,
    compute_lengths,
    concatenate_ranges,
)
from pinfolk.routing.graph import RoadGraph

# Most positions are beside a road, and the small radius examines far fewer segments.
SNAP_RADII_METERS = (100.0, 1000.0)
SAME_POINT_TOLERANCE_METERS = 0.01


@dataclass(frozen=True, slots=True)
class Snap:
    """The nearest usable point of the graph, and the open arcs through it."""

    point: FloatArray
    # How far along each arc the point is, from 0 to 1. A junction lies on several edges.
    fractions_by_arc: dict[int, float]


def snap_point(graph: RoadGraph, point: FloatArray) -> Snap | None:
    """Return the snap of a Cartesian `point`, or None beyond the last of SNAP_RADII_METERS."""
    for radius_meters in SNAP_RADII_METERS:
        if (snap := _snap_within_radius(graph, point, radius_meters)) is not None:
            return snap
    return None


def _snap_within_radius(graph: RoadGraph, point: FloatArray, radius_meters: float) -> Snap | None:
    is_candidate = graph.edge_allows_snapping.copy()
    for axis in range(3):
        is_candidate &= graph.edge_minimums[axis] <= point[axis] + radius_meters
        is_candidate &= graph.edge_maximums[axis] >= point[axis] - radius_meters
    edges = np.flatnonzero(is_candidate)
    if len(edges) == 0:
        return None

    # A segment is identified by the index of its first point.
    segments = concatenate_ranges(graph.edge_offsets[edges], graph.edge_offsets[edges + 1] - 1)
    projections = _project_onto_segments(point, graph.points[segments], graph.points[segments + 1])
    distances = compute_lengths(projections - point)
    if distances.min() > radius_meters:
        return None

    nearest_point = projections[distances.argmin()]
    is_same_point = compute_lengths(projections - nearest_point) <= SAME_POINT_TOLERANCE_METERS
    fractions_by_arc: dict[int, float] = {}
    for segment, projection in zip(
        segments[is_same_point], projections[is_same_point], strict=True
    ):
        edge = int(np.searchsorted(graph.edge_offsets, segment, side="right")) - 1
        polyline = np.vstack((graph.points[graph.edge_offsets[edge] : segment + 1], projection))
        meters = compute_lengths(np.diff(polyline, axis=0)).sum()
        fraction = min(float(meters / graph.edge_meters[edge]), 1.0)
        for arc, arc_fraction in ((2 * edge, fraction), (2 * edge + 1, 1 - fraction)):
            if graph.arc_is_open[arc]:
                fractions_by_arc[arc] = arc_fraction
    return Snap(nearest_point, fractions_by_arc)


def _project_onto_segments(point: FloatArray, starts: FloatArray, ends: FloatArray) -> FloatArray:
    vectors = ends - starts
    # Two OpenStreetMap nodes may share a position, which gives a segment of length zero.
    squared_lengths = np.maximum(compute_dot_products(vectors, vectors), np.finfo(float).eps)
    fractions = np.clip(compute_dot_products(point - starts, vectors) / squared_lengths, 0, 1)
    return starts + fractions[:, np.newaxis] * vectors
