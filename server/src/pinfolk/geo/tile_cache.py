"""An in-process cache of the low-zoom tiles, which are the slow ones to render."""

from collections import OrderedDict
from threading import Lock

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from pinfolk.geo.tiles import TileAddress, render_tile
from pinfolk.models.geo import Country, Region

MAX_CACHED_ZOOM = 13
MAX_CACHE_BYTES = 32 * 1024 * 1024
_ENTRY_OVERHEAD_BYTES = 500

# Region ids only increase, so every import and removal changes this row.
_SELECT_DATA_VERSION = select(
    func.max(Region.id),
    func.count(Region.id),
    select(func.count()).select_from(Country).scalar_subquery(),
)


class TileCache:
    """Evicts the least recently used tile. Keys include the version of the map data."""

    def __init__(self, max_bytes: int = MAX_CACHE_BYTES) -> None:
        self._tiles: OrderedDict[tuple[object, ...], bytes] = OrderedDict()
        self._free_bytes = max_bytes
        self._lock = Lock()

    def get_tile(self, session: Session, address: TileAddress) -> bytes:
        if address.z > MAX_CACHED_ZOOM:
            return render_tile(session, address)
        key = (*address, *session.execute(_SELECT_DATA_VERSION).one())
        with self._lock:
            if key in self._tiles:
                self._tiles.move_to_end(key)
                return self._tiles[key]
        tile = render_tile(session, address)
        self._store_tile(key, tile)
        return tile

    def _store_tile(self, key: tuple[object, ...], tile: bytes) -> None:
        with self._lock:
            if key in self._tiles:
                return
            self._tiles[key] = tile
            self._free_bytes -= len(tile) + _ENTRY_OVERHEAD_BYTES
            while self._free_bytes < 0:
                _, evicted_tile = self._tiles.popitem(last=False)
                self._free_bytes += len(evicted_tile) + _ENTRY_OVERHEAD_BYTES
