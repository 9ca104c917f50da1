from io import StringIO

from alembic import command
from alembic.config import Config

from dev.prepare_database import ALEMBIC_CONFIG_PATH


def test_migrations_match_the_models(database_url):
    output = StringIO()
    config = Config(ALEMBIC_CONFIG_PATH, stdout=output, attributes={"database_url": database_url})

    command.check(config)

    assert "No new upgrade operations detected" in output.getvalue()
