import socket
from threading import Thread

import httpx2
import pytest

from app.ai.provider import create_provider
from dev.provider_mock import create_mock_server
from dev.provider_mock_client import ProviderMockClient


@pytest.fixture(scope="session")
def provider_mock_http_client():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        port = listener.getsockname()[1]
        server = create_mock_server(port)
        thread = Thread(target=server.run, args=([listener],))
        thread.start()
        with httpx2.Client(base_url=f"http://127.0.0.1:{port}", trust_env=False) as http_client:
            yield http_client
        server.should_exit = True
        thread.join()


@pytest.fixture
def provider_mock(provider_mock_http_client):
    mock = ProviderMockClient(provider_mock_http_client)
    mock.reset_mock()
    return mock


@pytest.fixture
def create_ai_client(create_client, create_settings, provider_mock):
    """Creates a client of a server whose real provider code calls the provider mock."""

    def create_ai_client(**setting_overrides):
        values = {"ai_base_url": provider_mock.ai_base_url, "ai_model": "mock"} | setting_overrides
        return create_client(provider=create_provider(create_settings(**values)), **values)

    return create_ai_client


@pytest.fixture
def client(create_ai_client):
    return create_ai_client()
