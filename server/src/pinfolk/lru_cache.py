from collections import OrderedDict
from collections.abc import Hashable
from threading import Lock
from typing import Generic, TypeVar

K = TypeVar("K", bound=Hashable)
V = TypeVar("V")


class LruCache(Generic[K, V]):
    """A thread-safe cache that evicts its least recently used entries past `max_bytes`."""

    def __init__(self, max_bytes: int) -> None:
        self._entries: OrderedDict[K, tuple[V, int]] = OrderedDict()
        self._free_bytes = max_bytes
        self._lock = Lock()

    def get_value(self, key: K) -> V | None:
        with self._lock:
            if key not in self._entries:
                return None
            self._entries.move_to_end(key)
            value, _ = self._entries[key]
            return value

    def add_value(self, key: K, value: V, byte_count: int) -> None:
        """Store `value` unless `key` is present. It stays even if it alone exceeds the limit."""
        with self._lock:
            if key in self._entries:
                return
            while self._entries and byte_count > self._free_bytes:
                _, (_, evicted_byte_count) = self._entries.popitem(last=False)
                self._free_bytes += evicted_byte_count
            self._entries[key] = (value, byte_count)
            self._free_bytes -= byte_count
