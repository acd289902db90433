from dataclasses import asdict

import numpy as np

from pinfolk.models.routing import RoadGraphChunk
from pinfolk.routing.cache import RoadGraphCache
from pinfolk.routing.storage import load_graph, save_graph
from tests.routing.maps import RoadMap
from tests.support import count_rows

STREET = RoadMap("a-b", {"ab": {}})


def test_a_graph_of_several_chunks_is_loaded_unchanged(import_map, session, helsinki_graphs):
    region_id = import_map(RoadMap("a-b", {"ab": {"highway": "motorway"}}))
    save_graph(session, region_id, "walk", helsinki_graphs["walk"])

    graph = load_graph(session, region_id, "walk")

    assert count_rows(session, RoadGraphChunk, region_id=region_id, mode="walk") > 1
    np.testing.assert_equal(asdict(graph), asdict(helsinki_graphs["walk"]))


def test_the_cache_loads_a_graph_once(import_map, session):
    region_id = import_map(STREET)
    cache = RoadGraphCache()

    assert cache.get_graph(session, region_id, "walk") is cache.get_graph(
        session, region_id, "walk"
    )


def test_the_cache_evicts_the_least_recently_used_graph(import_map, session):
    first_id, second_id, third_id = (import_map(STREET) for _ in range(3))
    cache = RoadGraphCache(2 * RoadGraphCache().get_graph(session, first_id, "walk").byte_count)
    first_graph = cache.get_graph(session, first_id, "walk")
    second_graph = cache.get_graph(session, second_id, "walk")

    cache.get_graph(session, first_id, "walk")
    cache.get_graph(session, third_id, "walk")

    assert cache.get_graph(session, first_id, "walk") is first_graph
    assert cache.get_graph(session, second_id, "walk") is not second_graph
