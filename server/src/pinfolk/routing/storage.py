"""Stores road graphs in PostgreSQL, in chunks.

libpq keeps a buffer as large as the largest row for the life of a connection, so one row for a
whole graph would cost each worker tens of megabytes for every pooled connection that read it.
"""

from io import BytesIO

from sqlalchemy import insert, select
from sqlalchemy.orm import Session

from pinfolk.models.routing import RoadGraphChunk
from pinfolk.routing.graph import RoadGraph
from pinfolk.routing.profiles import TravelMode

CHUNK_BYTES = 256 * 1024
CHUNKS_PER_FETCH = 8


def save_graph(session: Session, region_id: int, mode: TravelMode, graph: RoadGraph) -> None:
    buffer = BytesIO()
    graph.write_arrays(buffer)
    content = buffer.getvalue()
    session.execute(
        insert(RoadGraphChunk).values(region_id=region_id, mode=mode),
        [
            {"byte_offset": offset, "content": content[offset : offset + CHUNK_BYTES]}
            for offset in range(0, len(content), CHUNK_BYTES)
        ],
    )


def load_graph(session: Session, region_id: int, mode: TravelMode) -> RoadGraph | None:
    """Return the graph, or None if the region has no roads for `mode`."""
    chunks = session.scalars(
        select(RoadGraphChunk.content)
        .filter_by(region_id=region_id, mode=mode)
        .order_by(RoadGraphChunk.byte_offset)
        .execution_options(yield_per=CHUNKS_PER_FETCH)
    )
    buffer = BytesIO()
    buffer.writelines(chunks)
    if buffer.tell() == 0:
        return None
    buffer.seek(0)
    return RoadGraph.read_arrays(buffer)
