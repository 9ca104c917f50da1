from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, DateTime, Text
from sqlalchemy.orm import Mapped, mapped_column

from app.database import Base


class Account(Base):
    __tablename__ = "accounts"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    email: Mapped[str] = mapped_column(Text, unique=True)
    # The revision of the latest record. Writers increment it while they hold this row's lock.
    revision: Mapped[int] = mapped_column(BigInteger, default=0)


class SignInCode(Base):
    """The latest code sent to an email address, and that address's recent failures."""

    __tablename__ = "sign_in_codes"

    email_digest: Mapped[str] = mapped_column(Text, primary_key=True)
    # None once the code has been used.
    code_digest: Mapped[str | None] = mapped_column(Text)
    expires_at: Mapped[datetime] = mapped_column(DateTime(timezone=True))
    attempt_count: Mapped[int]
    failure_count: Mapped[int]
    failures_expire_at: Mapped[datetime] = mapped_column(DateTime(timezone=True))
