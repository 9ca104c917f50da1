import pytest

from app.body_limit import MEGABYTE
from dev.fake_provider import FakeProvider
from tests.helpers import get_error

BODY = b'{"title": "Tax filing"}'


@pytest.fixture
def post_body(create_client):
    client = create_client(provider=FakeProvider())

    def post_body(content, **headers):
        headers["Content-Type"] = "application/json"
        return client.post("/ai/plan", content=content, headers=headers)

    return post_body


def test_body_at_the_limit_is_accepted(post_body):
    assert post_body(BODY.ljust(MEGABYTE)).status_code == 200


def test_body_over_the_limit_is_rejected(post_body):
    assert get_error(post_body(BODY.ljust(MEGABYTE + 1))) == (413, "payload_too_large")


def test_chunked_body_over_the_limit_is_rejected(post_body):
    assert get_error(post_body(iter([BODY, b" " * MEGABYTE]))) == (413, "payload_too_large")


def test_declared_length_over_the_limit_is_rejected(post_body):
    response = post_body(BODY, **{"Content-Length": str(MEGABYTE + 1)})

    assert get_error(response) == (413, "payload_too_large")
