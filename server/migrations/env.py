from alembic import context
from sqlalchemy import NullPool, create_engine

import app.auth.models
import app.media.models
import app.rate_limits.models
import app.sync.models  # noqa: F401  (importing a models module registers its tables)
from app.config import DatabaseSettings
from app.database import Base, parse_database_url


def is_application_object(name: str | None, *_: object) -> bool:
    """Exclude the tables that Celery's broker transport creates and owns."""
    return not (name or "").startswith("kombu_")


database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url
engine = create_engine(parse_database_url(database_url), poolclass=NullPool)

with engine.connect() as connection:
    context.configure(
        connection=connection, target_metadata=Base.metadata, include_name=is_application_object
    )
    with context.begin_transaction():
        context.run_migrations()
