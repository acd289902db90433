"""An in-process cache of the low-zoom tiles, which are the slow ones to render."""

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from pinfolk.geo.tiles import TileAddress, render_tile
from pinfolk.lru_cache import LruCache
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
    """Keys include the version of the map data, so entries never go stale."""

    def __init__(self, max_bytes: int = MAX_CACHE_BYTES) -> None:
        self._tiles = LruCache[tuple[object, ...], bytes](max_bytes)

    def get_tile(self, session: Session, address: TileAddress) -> bytes:
        if address.z > MAX_CACHED_ZOOM:
            return render_tile(session, address)
        key = (*address, *session.execute(_SELECT_DATA_VERSION).one())
        tile = self._tiles.get_value(key)
        if tile is None:
            tile = render_tile(session, address)
            self._tiles.add_value(key, tile, len(tile) + _ENTRY_OVERHEAD_BYTES)
        return tile
