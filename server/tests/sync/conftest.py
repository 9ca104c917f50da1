import pytest

from dev.processes import start_production_server
from tests.conftest import JWT_SECRET


@pytest.fixture(scope="package")
def server_process(database_url):
    """An HTTP client for a second server, in its own process, on the same database."""
    environment = {"DATABASE_URL": database_url, "JWT_SECRET": JWT_SECRET}
    with start_production_server(environment) as server:
        yield server.client
