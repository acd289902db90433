"""A* over the state graph, compiled by Numba so that it runs without the GIL."""

import heapq

import numpy as np
from numba import njit
from numpy.typing import NDArray

from pinfolk.routing.arrays import FloatArray, IndexArray

NO_STATE = -1


@njit(nogil=True, cache=True)
def search_states(
    offsets: IndexArray,
    targets: IndexArray,
    costs: FloatArray,
    potentials: NDArray[np.float32],
    source_states: IndexArray,
    source_costs: FloatArray,
    goal_states: IndexArray,
    goal_discounts: FloatArray,
    goal_potentials: FloatArray,
    cost_limit: float,
) -> list[int]:
    """Return the states of the cheapest path that costs less than `cost_limit`, or [].

    The cost of a state is that of reaching the end of its arc, starting from `source_costs`.
    The goal lies part-way along each of `goal_states`, and `goal_discounts` holds the cost of the
    part beyond it. The goal is tested on entering a state, so a path has at least one transition
    and may end on the arc where it started.
    """

    def estimate_remaining_cost(state: int) -> float:
        estimate = -np.inf
        for column in range(len(goal_potentials)):
            estimate = max(estimate, potentials[state, column] - goal_potentials[column])
        return estimate

    state_costs = np.full(len(potentials), np.inf)
    parents = np.empty(len(potentials), dtype=np.int32)
    is_settled = np.zeros(len(potentials), dtype=np.bool_)
    for index, state in enumerate(source_states):
        state_costs[state] = source_costs[index]
        parents[state] = NO_STATE
    queue = [
        (state_costs[state] + estimate_remaining_cost(state), state) for state in source_states
    ]
    heapq.heapify(queue)

    best_cost, best_state, best_parent = cost_limit, NO_STATE, NO_STATE
    while queue and queue[0][0] < best_cost:
        _, state = heapq.heappop(queue)
        if is_settled[state]:
            continue
        is_settled[state] = True
        for transition in range(offsets[state], offsets[state + 1]):
            target = targets[transition]
            cost = state_costs[state] + costs[transition]
            for index in range(len(goal_states)):
                if goal_states[index] == target and cost - goal_discounts[index] < best_cost:
                    best_cost, best_state, best_parent = cost - goal_discounts[index], target, state
            if cost < state_costs[target] and not is_settled[target]:
                state_costs[target] = cost
                parents[target] = state
                heapq.heappush(queue, (cost + estimate_remaining_cost(target), target))

    path = [best_state]
    while best_parent != NO_STATE:
        path.append(best_parent)
        best_parent = parents[best_parent]
    return [state for state in path[::-1] if state != NO_STATE]


def compile_search() -> None:
    """Compile `search_states`, or load it from Numba's disk cache, by searching an empty graph."""
    indexes, values = np.empty(0, dtype=np.int32), np.empty(0)
    search_states(
        offsets=indexes,
        targets=indexes,
        costs=values,
        potentials=np.empty((0, 0), dtype=np.float32),
        source_states=indexes,
        source_costs=values,
        goal_states=indexes,
        goal_discounts=values,
        goal_potentials=values,
        cost_limit=0.0,
    )
