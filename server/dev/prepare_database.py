"""Creates the database if it is missing and applies the migrations. --recreate drops it first."""

import os
import sys
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

import psycopg
from alembic import command
from alembic.config import Config
from psycopg import sql
from sqlalchemy import make_url

from dev.settings import DevSettings

ALEMBIC_CONFIG_PATH = Path(__file__).parent.parent / "alembic.ini"


def connect_to_maintenance_database(database_url: str) -> psycopg.Connection:
    return psycopg.connect(database_url, dbname="postgres", autocommit=True, connect_timeout=5)


def get_database_name(database_url: str) -> str:
    database_name = make_url(database_url).database
    if not database_name:
        raise SystemExit("DATABASE_URL has no database name. Example: postgresql:///quadrille")
    return database_name


def prepare_database(database_url: str) -> None:
    name = get_database_name(database_url)
    with connect_to_maintenance_database(database_url) as connection:
        if not connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).rowcount:
            connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))
    command.upgrade(Config(ALEMBIC_CONFIG_PATH, attributes={"database_url": database_url}), "head")


def drop_database(database_url: str) -> None:
    name = sql.Identifier(get_database_name(database_url))
    with connect_to_maintenance_database(database_url) as connection:
        connection.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(name))


@contextmanager
def create_temporary_database() -> Iterator[str]:
    """Yield the address of a migrated database on DATABASE_URL's server, and then drop it."""
    url = make_url(DevSettings().database_url).set(database=f"quadrille_temporary_{os.getpid()}")
    database_url = url.render_as_string(hide_password=False)
    prepare_database(database_url)
    try:
        yield database_url
    finally:
        drop_database(database_url)


def main() -> None:
    database_url = DevSettings().database_url
    try:
        if "--recreate" in sys.argv:
            drop_database(database_url)
        prepare_database(database_url)
    except psycopg.Error as error:
        reason = str(error).splitlines()[0]
        sys.exit(
            "Cannot use PostgreSQL. Start it, or set DATABASE_URL=postgresql://user:password@host/"
            f"quadrille for a role that can create databases ({reason})"
        )


if __name__ == "__main__":
    main()
