"""The bundled extract against two independent implementations: Routino and SciPy."""

import json
from pathlib import Path

import numpy as np
import pytest
from scipy.sparse import csr_array
from scipy.sparse.csgraph import dijkstra

from pinfolk.routing.arrays import compute_lengths, convert_to_cartesian
from pinfolk.routing.pathfinding import Position, find_path, find_states
from pinfolk.routing.search import compile_search, search_states
from pinfolk.routing.snapping import Snap

REFERENCE_ROUTES = json.loads((Path(__file__).parent / "fixtures/routes-helsinki.json").read_text())


@pytest.fixture(scope="module")
def reference_pairs(helsinki_graphs):
    """Our path and Routino's distance for each reference route, by mode."""
    return {
        mode: [
            (
                find_path(graph, Position(**route["from"]), Position(**route["to"])),
                route["distanceMeters"],
            )
            for route in REFERENCE_ROUTES
            if route["mode"] == mode
        ]
        for mode, graph in helsinki_graphs.items()
    }


@pytest.mark.parametrize(("mode", "min_fraction"), [("drive", 0.85), ("walk", 0.95)])
def test_distances_are_within_20_percent_of_routino(reference_pairs, mode, min_fraction):
    ratios = np.array([path.distance_meters / meters for path, meters in reference_pairs[mode]])

    assert np.mean(abs(ratios - 1) <= 0.2) >= min_fraction


@pytest.mark.parametrize("mode", ["drive", "walk"])
def test_the_distance_is_the_length_of_the_geometry(reference_pairs, mode):
    for path, _ in reference_pairs[mode]:
        length = compute_lengths(np.diff(convert_to_cartesian(path.geometry), axis=0)).sum()

        assert path.distance_meters == pytest.approx(length, abs=0.1)


@pytest.mark.parametrize(("mode", "min_kmh", "max_kmh"), [("drive", 8, 30), ("walk", 4, 5)])
def test_average_speeds_suit_a_city_centre(reference_pairs, mode, min_kmh, max_kmh):
    for path, _ in reference_pairs[mode]:
        assert min_kmh < 3.6 * path.distance_meters / path.duration_seconds < max_kmh


@pytest.mark.parametrize("mode", ["drive", "walk"])
def test_path_costs_equal_those_of_scipy(helsinki_graphs, mode):
    graph = helsinki_graphs[mode]
    state_count = len(graph.state_arcs)
    adjacency = csr_array(
        (graph.transition_costs, graph.transition_targets, graph.transition_offsets),
        shape=(state_count, state_count),
    )
    random = np.random.default_rng(1)

    for _ in range(200):
        source, goal = random.choice(np.flatnonzero(graph.arc_is_open), 2, replace=False)
        expected_cost = dijkstra(adjacency, indices=source)[graph.state_arcs == goal].min()

        states = find_states(graph, Snap(np.zeros(3), {source: 1}), Snap(np.zeros(3), {goal: 1}))

        cost = adjacency[states[:-1], states[1:]].sum() if len(states) else np.inf
        assert cost == pytest.approx(expected_cost, abs=0.01)


@pytest.mark.usefixtures("reference_pairs")
def test_start_up_compiles_the_signature_that_requests_use():
    compile_search()

    assert len(search_states.signatures) == 1
