from unittest.mock import ANY

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from app.ai.revisions import sanitize_revision
from app.ai.schemas import IdentifiedStep, Revision
from tests.ai.helpers import STEP, get_sent_data, post_request
from tests.helpers import get_error

DONE_STEP = {"id": "done", "text": "Book the room", "minutes": 5, "isDone": True}
UNDONE_STEP = {"id": "undone", "text": "Send the agenda", "minutes": None, "isDone": False}


def post_revise(client):
    return post_request(client, "/ai/revise", steps=[DONE_STEP, UNDONE_STEP])


def test_plan_returns_the_steps_to_add(client, provider_mock):
    provider_mock.enqueue_response({"steps": [STEP]})

    assert post_request(client, "/ai/plan", steps=[DONE_STEP]).json() == {"steps": [STEP]}


def test_plan_never_exceeds_100_steps_per_task(client, provider_mock):
    provider_mock.enqueue_response({"steps": [STEP] * 5})

    response = post_request(client, "/ai/plan", steps=[DONE_STEP] * 98)

    assert response.json() == {"steps": [STEP] * 2}


@pytest.mark.parametrize(
    "steps",
    [[], [STEP | {"minutes": -5}], [STEP | {"minutes": 1441}], [STEP | {"text": "a" * 201}]],
)
def test_unusable_plan_is_invalid_output(client, provider_mock, steps):
    provider_mock.enqueue_response({"steps": steps})
    provider_mock.enqueue_response({"steps": steps})

    assert get_error(post_request(client, "/ai/plan")) == (502, "ai_invalid_output")


@pytest.mark.parametrize(
    ("path", "overrides"),
    [
        ("/ai/plan", {"title": " "}),
        ("/ai/plan", {"title": "a" * 201}),
        ("/ai/plan", {"deadline": "Friday"}),
        ("/ai/plan", {"steps": [DONE_STEP] * 100}),
        ("/ai/revise", {"change": ""}),
    ],
)
def test_invalid_request_is_rejected(client, path, overrides):
    assert get_error(post_request(client, path, **overrides)) == (422, "invalid_request")


def test_provider_receives_all_steps_and_the_change(client, provider_mock):
    post_revise(client)

    assert get_sent_data(provider_mock) == {
        "title": "Tax filing",
        "deadline": None,
        "steps": [DONE_STEP, UNDONE_STEP],
        "change": "date moved",
        "today": ANY,
    }


@pytest.mark.parametrize(
    ("provider_ids", "expected_ids"),
    [
        pytest.param([None, "undone"], [None, "undone"], id="kept step keeps its id"),
        pytest.param(["done", "undone"], ["undone"], id="done step is omitted"),
        pytest.param(["invented"], [None], id="unknown id is a new step"),
        pytest.param(["undone", "undone"], ["undone", None], id="repeated id is a new step"),
        pytest.param([], [], id="all undone steps are removed"),
    ],
)
def test_revision_ids(client, provider_mock, provider_ids, expected_ids):
    provider_mock.enqueue_response({"steps": [STEP | {"id": step_id} for step_id in provider_ids]})

    response = post_revise(client)

    assert response.json() == {"steps": [STEP | {"id": step_id} for step_id in expected_ids]}


@settings(derandomize=True, deadline=None)
@given(
    is_done_by_id=st.dictionaries(st.sampled_from("abcde"), st.booleans()),
    provider_ids=st.lists(st.none() | st.sampled_from("abcdefg")),
)
def test_revision_refers_only_to_undone_steps_and_to_each_once(is_done_by_id, provider_ids):
    steps = [IdentifiedStep(id=key, is_done=value, **STEP) for key, value in is_done_by_id.items()]
    revision = Revision(steps=[STEP | {"id": step_id} for step_id in provider_ids])

    kept_ids = [step.id for step in sanitize_revision(revision, steps).steps if step.id]

    undone_ids = {step.id for step in steps if not step.is_done}
    assert sorted(kept_ids) == sorted(undone_ids & set(provider_ids))
