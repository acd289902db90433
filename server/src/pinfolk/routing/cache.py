"""Keeps the recently used road graphs of one worker in memory."""

from collections import OrderedDict
from threading import Lock

from sqlalchemy.orm import Session

from pinfolk.routing.graph import RoadGraph
from pinfolk.routing.profiles import TravelMode
from pinfolk.routing.storage import load_graph

MAX_CACHE_BYTES = 96 * 1024 * 1024

GraphKey = tuple[int, TravelMode]


class RoadGraphCache:
    """Entries never go stale, because a re-imported region gets a new id."""

    def __init__(self, max_bytes: int = MAX_CACHE_BYTES) -> None:
        self._max_bytes = max_bytes
        self._graphs: OrderedDict[GraphKey, RoadGraph] = OrderedDict()
        self._graphs_lock = Lock()
        # Loading one graph at a time bounds peak memory, and delays no request for a cached one.
        self._load_lock = Lock()

    def get_graph(self, session: Session, region_id: int, mode: TravelMode) -> RoadGraph | None:
        """Return the graph, or None if the region has no roads for `mode`."""
        key = (region_id, mode)
        if (graph := self._get_cached(key)) is not None:
            return graph
        with self._load_lock:
            return self._get_cached(key) or self._load(session, key)

    def _get_cached(self, key: GraphKey) -> RoadGraph | None:
        with self._graphs_lock:
            if key in self._graphs:
                self._graphs.move_to_end(key)
            return self._graphs.get(key)

    def _load(self, session: Session, key: GraphKey) -> RoadGraph | None:
        graph = load_graph(session, *key)
        if graph is None:
            return None
        with self._graphs_lock:
            # The new graph stays even if it alone exceeds the limit.
            while self._graphs and self._count_bytes() + graph.byte_count > self._max_bytes:
                self._graphs.popitem(last=False)
            self._graphs[key] = graph
        return graph

    def _count_bytes(self) -> int:
        return sum(graph.byte_count for graph in self._graphs.values())
