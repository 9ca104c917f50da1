from io import BytesIO

import pytest
from fastapi.testclient import TestClient
from PIL import Image

from app.main import create_app
from dev.fake_provider import SAMPLE_HEADER, FakeProvider, mark_sample_response
from dev.samples import FIRST_PAGE_NAME, LATER_PAGE_NAME, read_sample_json, read_sample_photo
from tests.ai.helpers import (
    STEP,
    create_jpeg,
    encode_image,
    post_request,
    post_sort,
    sort_photos,
)
from tests.helpers import get_error


@pytest.fixture
def client(create_settings):
    app = create_app(create_settings(), FakeProvider(), mailer=None)
    app.middleware("http")(mark_sample_response)
    with TestClient(app) as client:
        yield client


@pytest.mark.parametrize("page_name", [FIRST_PAGE_NAME, LATER_PAGE_NAME])
def test_resized_sample_page_gets_its_own_reading(client, page_name):
    image = Image.open(BytesIO(read_sample_photo(page_name)))
    image.thumbnail((777, 777))

    assert sort_photos(client, encode_image(image)).json() == read_sample_json(page_name)


def test_other_photo_gets_the_first_reading(client):
    assert sort_photos(client, create_jpeg()).json() == read_sample_json(FIRST_PAGE_NAME)


def test_text_is_not_sorted(client):
    assert get_error(post_sort(client)) == (503, "ai_not_configured")


@pytest.mark.parametrize(("title", "keyword"), [("Tax filing", "tax"), ("Fix syntax", "default")])
def test_plan_is_selected_by_keyword(client, title, keyword):
    response = post_request(client, "/ai/plan", title=title)

    assert response.json() == read_sample_json("plans")[keyword]


def test_revision_replaces_the_first_undone_step(client):
    steps = [STEP | {"id": step_id, "isDone": step_id == "a"} for step_id in "abc"]

    response = post_request(client, "/ai/revise", steps=steps)

    assert [step["id"] for step in response.json()["steps"]] == [None, None, "c"]


def test_canned_response_exposes_the_sample_header(client):
    headers = post_request(client, "/ai/plan").headers

    assert headers[SAMPLE_HEADER] == "true"
    assert SAMPLE_HEADER in headers["Access-Control-Expose-Headers"]


def test_error_response_has_no_sample_header(client):
    assert SAMPLE_HEADER not in post_sort(client).headers
