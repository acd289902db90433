"""Precomputes the lower bounds that guide the search (A*, landmarks and triangle inequality)."""

import numpy as np
from numpy.typing import NDArray
from scipy.sparse import csr_array
from scipy.sparse.csgraph import dijkstra

from pinfolk.routing.arrays import FloatArray, IndexArray, compute_lengths

LANDMARK_COUNT = 8


def compute_potentials(
    adjacency: csr_array, candidate_states: IndexArray, candidate_points: FloatArray
) -> NDArray[np.float32]:
    """Return a matrix with a row for each state and two columns for each landmark.

    In every column, `potentials[a] - potentials[b]` is at most the cost from state a to state b.
    """
    landmarks = candidate_states[_select_distant_points(candidate_points)]
    costs_from = _cap_costs(dijkstra(adjacency, indices=landmarks))
    costs_to = _cap_costs(dijkstra(adjacency.T, indices=landmarks))
    return np.ascontiguousarray(np.vstack((-costs_from, costs_to)).T, dtype=np.float32)


def _select_distant_points(points: FloatArray) -> list[int]:
    """Return the indexes of LANDMARK_COUNT points, each the farthest from those before it."""
    indexes = []
    distances = compute_lengths(points - points.mean(axis=0))
    for _ in range(LANDMARK_COUNT):
        indexes.append(int(distances.argmax()))
        distances = np.minimum(distances, compute_lengths(points - points[indexes[-1]]))
    return indexes


def _cap_costs(costs: FloatArray) -> FloatArray:
    """Replace the infinite cost of unreachable states. A cap preserves the inequality."""
    is_finite = np.isfinite(costs)
    return np.where(is_finite, costs, costs[is_finite].max())
