"""Finds the legal transitions between arcs. See `graph.py` for the terms."""

from collections import defaultdict
from collections.abc import Iterator
from dataclasses import dataclass

from pinfolk.routing.network import RoadNetwork, TurnRestriction

ArcSequence = tuple[int, ...]


@dataclass(frozen=True, slots=True)
class Transitions:
    """Adjacency of states in compressed sparse row form."""

    state_arcs: list[int]
    offsets: list[int]
    targets: list[int]


class ArcIndex:
    """The arcs that may be travelled, by the node that they leave and by way."""

    def __init__(self, network: RoadNetwork) -> None:
        self.head_node_ids: list[int] = []
        self.way_ids: list[int] = []
        self.is_open: list[bool] = []
        self.arcs_by_tail_node_id: defaultdict[int, list[int]] = defaultdict(list)
        self.arcs_by_way_id: defaultdict[int, list[int]] = defaultdict(list)
        for edge in network.edges:
            first_node_id, last_node_id = edge.node_ids[0], edge.node_ids[-1]
            self._add_arc(edge.way_id, first_node_id, last_node_id, edge.rules.allows_forward)
            self._add_arc(edge.way_id, last_node_id, first_node_id, edge.rules.allows_backward)

    def get_next_arcs(self, arc: int) -> list[int]:
        return self.arcs_by_tail_node_id[self.head_node_ids[arc]]

    def _add_arc(self, way_id: int, tail_node_id: int, head_node_id: int, is_open: bool) -> None:
        arc = len(self.is_open)
        self.head_node_ids.append(head_node_id)
        self.way_ids.append(way_id)
        self.is_open.append(is_open)
        if is_open:
            self.arcs_by_tail_node_id[tail_node_id].append(arc)
            self.arcs_by_way_id[way_id].append(arc)


def build_transitions(network: RoadNetwork, arcs: ArcIndex) -> Transitions:
    """Build the state graph, in which no path contains a forbidden arc sequence.

    A state is the longest suffix of the path so far that starts a forbidden sequence, or else
    just the last arc. Only restrictions with via ways add states beyond the arcs themselves.
    """
    forbidden_sequences = {
        sequence
        for restriction in network.restrictions
        for sequence in _find_forbidden_sequences(restriction, arcs)
    }
    prefixes = {
        sequence[:length] for sequence in forbidden_sequences for length in range(2, len(sequence))
    }
    states = [(arc,) for arc in range(len(arcs.is_open))] + sorted(prefixes)
    state_indexes = {state: index for index, state in enumerate(states)}

    def get_next_state(state: ArcSequence, next_arc: int) -> int | None:
        suffixes = [(*state[start:], next_arc) for start in range(len(state) + 1)]
        if not forbidden_sequences.isdisjoint(suffixes):
            return None
        return next(state_indexes[suffix] for suffix in suffixes if suffix in state_indexes)

    def get_targets(state: ArcSequence) -> list[int]:
        arc = state[-1]
        if not arcs.is_open[arc]:
            return []
        targets_by_arc = {
            next_arc: target
            for next_arc in arcs.get_next_arcs(arc)
            if (target := get_next_state(state, next_arc)) is not None
        }
        u_turn_target = targets_by_arc.pop(arc ^ 1, None)
        if targets_by_arc and arcs.head_node_ids[arc] not in network.blocked_node_ids:
            return list(targets_by_arc.values())
        # A U-turn is allowed only at a dead end. Elsewhere it would bypass every restriction.
        return [] if u_turn_target is None else [u_turn_target]

    offsets = [0]
    targets: list[int] = []
    for state in states:
        targets.extend(get_targets(state))
        offsets.append(len(targets))
    return Transitions([state[-1] for state in states], offsets, targets)


def _find_forbidden_sequences(restriction: TurnRestriction, arcs: ArcIndex) -> set[ArcSequence]:
    sequences = set(_match_restriction(restriction, arcs))
    # A member way that continues through the junction matches in both directions, and the
    # relation does not say which one is meant.
    way_pairs = {(arcs.way_ids[sequence[0]], arcs.way_ids[sequence[-1]]) for sequence in sequences}
    if len(way_pairs) < len(sequences):
        return set()
    if not restriction.is_mandatory:
        return sequences

    allowed_prefixes = {
        sequence[:length] for sequence in sequences for length in range(2, len(sequence) + 1)
    }
    alternatives = {
        (*prefix[:-1], next_arc)
        for prefix in allowed_prefixes
        for next_arc in arcs.get_next_arcs(prefix[-2])
    }
    return alternatives - allowed_prefixes


def _match_restriction(restriction: TurnRestriction, arcs: ArcIndex) -> Iterator[ArcSequence]:
    """Yield each arc sequence that runs from a `from` way, through the vias, to a `to` way."""
    stack: list[ArcSequence] = [
        (arc,)
        for way_id in restriction.from_way_ids
        for arc in arcs.arcs_by_way_id[way_id]
        if restriction.via_way_ids or arcs.head_node_ids[arc] in restriction.via_node_ids
    ]
    while stack:
        sequence = stack.pop()
        has_passed_vias = {arcs.way_ids[arc] for arc in sequence[1:]} == restriction.via_way_ids
        for next_arc in arcs.get_next_arcs(sequence[-1]):
            way_id = arcs.way_ids[next_arc]
            is_new_edge = next_arc not in sequence and next_arc ^ 1 not in sequence
            if has_passed_vias and way_id in restriction.to_way_ids:
                yield (*sequence, next_arc)
            elif way_id in restriction.via_way_ids and is_new_edge:
                stack.append((*sequence, next_arc))
