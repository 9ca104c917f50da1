from datetime import timedelta

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import select, update

from app.main import create_app
from app.rate_limits.models import RateLimitWindow
from dev.fake_provider import FakeProvider
from tests.ai.helpers import create_jpeg, post_photo, post_request
from tests.helpers import get_error


@pytest.fixture
def create_limited_client(create_client):
    return lambda **limits: create_client(provider=FakeProvider(), **limits)


def get_plan_statuses(client, request_count):
    return [post_request(client, "/ai/plan").status_code for _ in range(request_count)]


def test_client_gets_60_requests_a_minute(create_limited_client):
    assert get_plan_statuses(create_limited_client(), 61) == [200] * 60 + [429]


def test_rejection_says_when_to_retry(create_limited_client):
    response = post_request(create_limited_client(ai_requests_per_minute=0), "/ai/plan")

    assert (get_error(response), response.headers["Retry-After"]) == ((429, "rate_limited"), "60")


def test_routes_and_server_processes_share_the_client_limit(create_limited_client):
    post_request(create_limited_client(ai_requests_per_minute=1), "/ai/revise")

    assert get_plan_statuses(create_limited_client(ai_requests_per_minute=1), 1) == [429]


def test_client_limit_resets_after_its_window(create_limited_client, engine):
    client = create_limited_client(ai_requests_per_minute=1)
    get_plan_statuses(client, 2)

    with engine.begin() as connection:
        expires_at = RateLimitWindow.expires_at - timedelta(minutes=1)
        connection.execute(update(RateLimitWindow).values(expires_at=expires_at))

    assert get_plan_statuses(client, 2) == [200, 429]


@pytest.mark.parametrize(
    ("requests_per_day", "expected_status"),
    [
        pytest.param(1, 429, id="accepted requests count for all clients"),
        pytest.param(2, 200, id="rejected requests do not count"),
    ],
)
@pytest.mark.parametrize(
    "client_limit_name", ["ai_requests_per_minute", "ai_requests_per_client_per_day"]
)
def test_global_limit(
    create_limited_client, create_settings, client_limit_name, requests_per_day, expected_status
):
    limits = {client_limit_name: 1, "ai_requests_per_day": requests_per_day}
    get_plan_statuses(create_limited_client(**limits), 3)
    app = create_app(create_settings(**limits), FakeProvider(), mailer=None)

    with TestClient(app, client=("other-client", 50000)) as other_client:
        assert get_plan_statuses(other_client, 1) == [expected_status]


def test_client_has_a_daily_limit(create_limited_client):
    client = create_limited_client(ai_requests_per_client_per_day=2)

    assert get_plan_statuses(client, 3) == [200, 200, 429]


def test_uploads_are_limited_per_client(create_limited_client):
    client = create_limited_client(ai_requests_per_minute=1)

    assert [post_photo(client, create_jpeg()).status_code for _ in range(2)] == [200, 429]


def test_global_upload_limit_is_five_per_daily_request(create_limited_client):
    client = create_limited_client(ai_requests_per_day=1)

    assert [post_photo(client, create_jpeg()).status_code for _ in range(6)] == [200] * 5 + [429]


def test_client_address_is_not_stored(create_limited_client, engine):
    post_photo(create_limited_client(), create_jpeg())

    with engine.connect() as connection:
        keys = connection.scalars(select(RateLimitWindow.key)).all()
    assert len(keys) == 3
    assert "testclient" not in "".join(keys)
