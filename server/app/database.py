"""The SQLAlchemy engine and the declarative base of all models."""

from sqlalchemy import URL, make_url
from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine
from sqlalchemy.orm import DeclarativeBase


class Base(DeclarativeBase):
    pass


def parse_database_url(database_url: str) -> URL:
    """Return the `postgresql://` address `database_url` with the psycopg driver selected."""
    return make_url(database_url).set(drivername="postgresql+psycopg")


def create_database_engine(database_url: str) -> AsyncEngine:
    # hide_parameters keeps user text out of exception messages and logs.
    return create_async_engine(
        parse_database_url(database_url), hide_parameters=True, pool_pre_ping=True
    )
