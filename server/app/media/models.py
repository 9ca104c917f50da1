from datetime import datetime

from sqlalchemy import DateTime, Text
from sqlalchemy.orm import Mapped, mapped_column

from app.database import Base


class Photo(Base):
    """A JPEG that waits for one POST /ai/sort request."""

    __tablename__ = "photos"
    # An unlogged table stays out of the write-ahead log, and so out of replicas and WAL archives.
    __table_args__ = ({"prefixes": ["UNLOGGED"]},)

    id: Mapped[str] = mapped_column(Text, primary_key=True)
    content: Mapped[bytes]
    expires_at: Mapped[datetime] = mapped_column(DateTime(timezone=True))
