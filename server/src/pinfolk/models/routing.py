from sqlalchemy import ForeignKey, LargeBinary, Text
from sqlalchemy.orm import Mapped, mapped_column

from pinfolk.models.base import Base


class StoredRoadGraph(Base):
    """A serialised `RoadGraph`. Never updated: a re-import creates a new region id."""

    __tablename__ = "road_graphs"

    region_id: Mapped[int] = mapped_column(
        ForeignKey("regions.id", ondelete="CASCADE"), primary_key=True
    )
    mode: Mapped[str] = mapped_column(Text, primary_key=True)
    content: Mapped[bytes] = mapped_column(LargeBinary)
