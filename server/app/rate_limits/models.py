from datetime import datetime

from sqlalchemy import DateTime, Text
from sqlalchemy.orm import Mapped, mapped_column

from app.database import Base


class RateLimitWindow(Base):
    """The number of requests counted for `key` in the window that ends at `expires_at`."""

    __tablename__ = "rate_limit_windows"

    key: Mapped[str] = mapped_column(Text, primary_key=True)
    request_count: Mapped[int]
    expires_at: Mapped[datetime] = mapped_column(DateTime(timezone=True))
