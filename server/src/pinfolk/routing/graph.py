"""The searchable road graph of one region and travel mode.

- An *edge* is a polyline between two junctions.
- An *arc* is an edge in one direction: `2 * edge` forwards and `2 * edge + 1` backwards.
- A *state* is a vertex of the search. State `n` is arc `n`; later states are copies of arcs that
  were entered part-way through a turn restriction.
- A *transition* is a legal move from one state to the next.
"""

from dataclasses import dataclass, fields
from typing import BinaryIO, Self

import numpy as np
from numpy.typing import NDArray

from pinfolk.routing.arrays import BoolArray, FloatArray, IndexArray


@dataclass(frozen=True, slots=True)
class RoadGraph:
    # Cartesian polylines. Edge e is points[edge_offsets[e]:edge_offsets[e + 1]].
    points: FloatArray
    edge_offsets: IndexArray
    edge_meters: FloatArray
    edge_seconds: FloatArray
    # Bounding boxes, with shape (3, edge count).
    edge_minimums: FloatArray
    edge_maximums: FloatArray
    edge_allows_snapping: BoolArray
    arc_is_open: BoolArray
    state_arcs: IndexArray
    # Lower bounds on the cost between states. See `landmarks.py`.
    state_potentials: NDArray[np.float32]
    # State s owns the transitions in range(transition_offsets[s], transition_offsets[s + 1]).
    transition_offsets: IndexArray
    transition_targets: IndexArray
    # Time spent at the junction.
    transition_delay_seconds: FloatArray
    # What the search minimises: the delay, the whole target arc and any penalty, in seconds.
    transition_costs: FloatArray

    @property
    def byte_count(self) -> int:
        return sum(getattr(self, field.name).nbytes for field in fields(self))

    def write_arrays(self, file: BinaryIO) -> None:
        arrays = {field.name: getattr(self, field.name) for field in fields(self)}
        np.savez_compressed(file, **arrays)

    @classmethod
    def read_arrays(cls, file: BinaryIO) -> Self:
        with np.load(file) as arrays:
            return cls(**arrays)
