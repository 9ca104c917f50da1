from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, DateTime, ForeignKey, Index, Text, func, text
from sqlalchemy.orm import Mapped, mapped_column

from app.auth.models import Account
from app.database import Base

# True for every row. Only a query that repeats it can use the revision index, which PostgreSQL
# would otherwise scan for lookups by id in an account that its statistics do not know yet.
REVISION_INDEX_CONDITION = text("revision > 0")


class StoredRecord(Base):
    """The latest version of one synced record."""

    __tablename__ = "records"
    __table_args__ = (
        Index(
            "ix_records_revision",
            "account_id",
            "revision",
            postgresql_where=REVISION_INDEX_CONDITION,
        ),
    )

    account_id: Mapped[UUID] = mapped_column(
        ForeignKey(Account.id, ondelete="CASCADE", onupdate="CASCADE"), primary_key=True
    )
    # The "C" collation compares bytes, which makes index inserts and lookups faster.
    kind: Mapped[str] = mapped_column(Text(collation="C"), primary_key=True)
    id: Mapped[str] = mapped_column(Text(collation="C"), primary_key=True)
    revision: Mapped[int] = mapped_column(BigInteger)
    # The validated record as JSON text, which a pull returns without parsing it.
    body: Mapped[str] = mapped_column(Text)
    stored_at: Mapped[datetime] = mapped_column(DateTime(timezone=True), server_default=func.now())

    # Copied from `body` for conflict checks and the purge job.
    updated_at: Mapped[int] = mapped_column(BigInteger)
    is_deleted: Mapped[bool]
    is_purged: Mapped[bool]
    task_id: Mapped[str | None] = mapped_column(Text)


class PushReceipt(Base):
    """Marks a push as stored, so that its repetition succeeds and changes nothing."""

    __tablename__ = "push_receipts"

    account_id: Mapped[UUID] = mapped_column(
        ForeignKey(Account.id, ondelete="CASCADE", onupdate="CASCADE"), primary_key=True
    )
    push_id: Mapped[UUID] = mapped_column(primary_key=True)
    expires_at: Mapped[datetime] = mapped_column(DateTime(timezone=True))
