from contextlib import ExitStack

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import create_engine

from app.config import Settings
from app.database import Base, parse_database_url
from app.main import create_app
from dev.prepare_database import create_temporary_database
from tests.helpers import RecordingMailer
from tests.sync.helpers import SyncClient

JWT_SECRET = "test-only-secret-0123456789abcdefghij"


class IsolatedSettings(Settings):
    """Ignores the environment, so no test reaches a developer's real provider or SMTP server."""

    @classmethod
    def settings_customise_sources(cls, settings_cls, init_settings, **other_sources):
        return (init_settings,)


@pytest.fixture(scope="session")
def database_url():
    """The address of a migrated database that exists only for this test run."""
    with create_temporary_database() as database_url:
        yield database_url


@pytest.fixture
def engine(database_url):
    """A synchronous engine on empty tables, for arranging and inspecting rows."""
    engine = create_engine(parse_database_url(database_url), pool_pre_ping=True)
    with engine.begin() as connection:
        for table in reversed(Base.metadata.sorted_tables):
            connection.execute(table.delete())
    yield engine
    engine.dispose()


@pytest.fixture
def create_settings(database_url, engine):
    def create_settings(**overrides):
        defaults = {"database_url": database_url, "jwt_secret": JWT_SECRET}
        return IsolatedSettings(**defaults | overrides)

    return create_settings


@pytest.fixture
def create_client(create_settings):
    with ExitStack() as stack:

        def create_client(provider=None, mailer=None, **setting_overrides):
            app = create_app(create_settings(**setting_overrides), provider, mailer)
            return stack.enter_context(TestClient(app))

        yield create_client


@pytest.fixture
def mailer():
    return RecordingMailer()


@pytest.fixture
def client(create_client, mailer):
    return create_client(mailer=mailer)


@pytest.fixture
def sign_in(client, mailer):
    """Returns a function that signs an email address in and returns its bearer token."""

    def sign_in(email):
        client.post("/auth/request", json={"email": email})
        response = client.post("/auth/verify", json={"email": email, "code": mailer.get_code()})
        return response.json()["token"]

    return sign_in


@pytest.fixture
def account(client, sign_in):
    return SyncClient(client, sign_in("ada@example.com"))


@pytest.fixture
def other_account(client, sign_in):
    return SyncClient(client, sign_in("grace@example.com"))
