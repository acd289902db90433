"""Keeps the recently used road graphs of one worker in memory."""

from threading import Lock

from sqlalchemy.orm import Session

from pinfolk.lru_cache import LruCache
from pinfolk.routing.graph import RoadGraph
from pinfolk.routing.profiles import TravelMode
from pinfolk.routing.storage import load_graph

MAX_CACHE_BYTES = 96 * 1024 * 1024

GraphKey = tuple[int, TravelMode]


class RoadGraphCache:
    """Entries never go stale, because a re-imported region gets a new id."""

    def __init__(self, max_bytes: int = MAX_CACHE_BYTES) -> None:
        self._graphs = LruCache[GraphKey, RoadGraph](max_bytes)
        # Loading one graph at a time bounds peak memory, and delays no request for a cached one.
        self._load_lock = Lock()

    def get_graph(self, session: Session, region_id: int, mode: TravelMode) -> RoadGraph | None:
        """Return the graph, or None if the region has no roads for `mode`."""
        key = (region_id, mode)
        if (graph := self._graphs.get_value(key)) is not None:
            return graph
        with self._load_lock:
            return self._graphs.get_value(key) or self._load_graph(session, key)

    def _load_graph(self, session: Session, key: GraphKey) -> RoadGraph | None:
        graph = load_graph(session, *key)
        if graph is not None:
            self._graphs.add_value(key, graph, graph.byte_count)
        return graph
