import json
import logging
import socket

import pytest

from tests.ai.helpers import (
    AI_PATHS,
    CLASSIFICATION,
    ITEM,
    OUTPUT_BY_PATH,
    post_request,
    post_sort,
)
from tests.helpers import get_error

USER_TEXT = "confidential-diagnosis"
QUESTION = {"itemId": "t9", "prompt": "Done?", "options": [{"label": "Yes"}]}

INVALID_RESPONSES = {
    "prose": {"content": "Here are your tasks."},
    "empty content": {"content": ""},
    "null content": {"content": None},
    "truncated JSON": {"content": json.dumps(CLASSIFICATION)[:-2]},
    "token limit": {"content": CLASSIFICATION, "finish_reason": "length"},
    "missing choices": {"raw_body": "{}"},
    "empty choices": {"raw_body": '{"choices": []}'},
    "HTML body": {"raw_body": "<html>Sign in</html>"},
    "json_validate_failed": {"status": 400, "error_code": "json_validate_failed"},
    "other schema": {"content": {"items": [ITEM]}},
    "zone out of range": {"content": {"tasks": [ITEM | {"zone": 5}]}},
    "blank title": {"content": {"tasks": [ITEM | {"title": " "}]}},
    "NUL in title": {"content": {"tasks": [ITEM | {"title": "a\x00b"}]}},
    "lone surrogate in title": {"content": json.dumps({"tasks": [ITEM | {"title": "a\ud83d"}]})},
    "repeated id": {"content": {"tasks": [ITEM], "wins": [ITEM]}},
    "question without item": {"content": {"tasks": [ITEM], "questions": [QUESTION]}},
}


@pytest.mark.parametrize("path", AI_PATHS)
def test_route_reports_a_missing_provider(create_client, path):
    assert get_error(post_request(create_client(), path)) == (503, "ai_not_configured")


@pytest.mark.parametrize(
    "template",
    ["```json\n%s\n```", "Sure! Here it is:\n%s\nAnything else?", "<think>{zone?}</think>\n%s"],
)
def test_wrapped_json_is_accepted(client, provider_mock, template):
    provider_mock.enqueue_response(template % json.dumps(CLASSIFICATION))

    assert post_sort(client).json()["tasks"][0]["title"] == "buy milk"


@pytest.mark.parametrize("path", AI_PATHS)
def test_invalid_output_is_retried(client, provider_mock, path):
    provider_mock.enqueue_response("not JSON")
    provider_mock.enqueue_response(OUTPUT_BY_PATH[path])

    assert post_request(client, path).status_code == 200


@pytest.mark.parametrize("name", INVALID_RESPONSES)
def test_second_invalid_output_fails_the_request(client, provider_mock, name):
    for _ in range(3):
        provider_mock.enqueue_response(**INVALID_RESPONSES[name])

    response = post_sort(client)

    assert get_error(response) == (502, "ai_invalid_output")
    assert len(provider_mock.get_requests()) == 2


@pytest.mark.parametrize(
    ("provider_response", "expected_error"),
    [
        ({"refusal": "I can't help with that."}, (422, "ai_refused")),
        ({"finish_reason": "content_filter"}, (422, "ai_refused")),
        ({"status": 400, "error_code": "content_filter"}, (422, "ai_refused")),
        ({"status": 429}, (429, "rate_limited")),
        ({"status": 401}, (502, "ai_unavailable")),
        ({"status": 500}, (502, "ai_unavailable")),
        ({"status": 503, "raw_body": "<html>Down</html>"}, (502, "ai_unavailable")),
    ],
)
def test_other_failures_are_not_retried(client, provider_mock, provider_response, expected_error):
    provider_mock.enqueue_response(**provider_response)

    response = post_sort(client)

    assert get_error(response) == expected_error
    assert len(provider_mock.get_requests()) == 1


def test_refused_connection_is_reported_as_unavailable(create_ai_client):
    with socket.socket() as non_listening_socket:
        non_listening_socket.bind(("127.0.0.1", 0))
        port = non_listening_socket.getsockname()[1]

        response = post_sort(create_ai_client(ai_base_url=f"http://127.0.0.1:{port}/v1"))

    assert get_error(response) == (502, "ai_unavailable")


@pytest.mark.parametrize("path", AI_PATHS)
def test_stalled_provider_times_out(create_ai_client, provider_mock, path):
    provider_mock.enqueue_response(OUTPUT_BY_PATH[path], delay_seconds=60)

    response = post_request(create_ai_client(ai_timeout_seconds=0.5), path)

    assert get_error(response) == (504, "ai_timeout")


def test_one_timeout_covers_both_attempts(create_ai_client, provider_mock):
    provider_mock.enqueue_response("not JSON", delay_seconds=0.6)
    provider_mock.enqueue_response(CLASSIFICATION, delay_seconds=0.6)

    response = post_sort(create_ai_client(ai_timeout_seconds=1.1))

    assert get_error(response) == (504, "ai_timeout")


def test_provider_receives_the_configured_model_and_key(create_ai_client, provider_mock):
    post_sort(create_ai_client(ai_model="vision-large", ai_api_key="operator-key"))

    (request,) = provider_mock.get_requests()
    assert request["body"]["model"] == "vision-large"
    assert request["headers"]["authorization"] == "Bearer operator-key"


def test_sdk_environment_variables_are_ignored(create_ai_client, provider_mock, monkeypatch):
    monkeypatch.setenv("OPENAI_BASE_URL", f"{provider_mock.ai_base_url}/ambient")
    monkeypatch.setenv("OPENAI_CUSTOM_HEADERS", "X-Gateway-Key: ambient")
    for name in ("OPENAI_API_KEY", "OPENAI_ADMIN_KEY", "OPENAI_ORG_ID", "OPENAI_PROJECT_ID"):
        monkeypatch.setenv(name, "ambient")

    post_sort(create_ai_client())

    (request,) = provider_mock.get_requests()
    assert "ambient" not in json.dumps(request["headers"])


def test_bearer_token_is_neither_checked_nor_forwarded(client, provider_mock):
    provider_mock.enqueue_response(CLASSIFICATION)
    client.headers["Authorization"] = "Bearer expired-token"

    response = post_sort(client)

    assert response.status_code == 200
    assert "expired-token" not in json.dumps(provider_mock.get_requests())


@pytest.mark.parametrize(
    "provider_response",
    [
        {"content": USER_TEXT},
        {"content": {"tasks": [ITEM | {"zone": USER_TEXT, USER_TEXT: 1}]}},
        {"refusal": USER_TEXT},
        {"content": USER_TEXT, "status": 400},
    ],
)
def test_failure_is_logged_without_user_text(client, provider_mock, caplog, provider_response):
    provider_mock.enqueue_response(**provider_response)
    provider_mock.enqueue_response(**provider_response)
    caplog.set_level(logging.DEBUG)

    post_sort(client, text=USER_TEXT)

    assert "Provider call failed" in caplog.text
    assert USER_TEXT not in caplog.text


@pytest.mark.parametrize("text", ["a\x00b", "a\ud83d"], ids=["NUL", "lone surrogate"])
@pytest.mark.parametrize(
    ("path", "create_overrides"),
    [
        ("/ai/sort", lambda text: {"text": text}),
        ("/ai/sort", lambda text: {"mediaIds": [text]}),
        ("/ai/sort", lambda text: {"tagNames": [text]}),
        ("/ai/plan", lambda text: {"title": text}),
        ("/ai/plan", lambda text: {"deadline": text}),
        ("/ai/plan", lambda text: {"steps": [{"text": text, "isDone": False}]}),
        ("/ai/revise", lambda text: {"change": text}),
        ("/ai/revise", lambda text: {"steps": [{"id": text, "text": "a", "isDone": False}]}),
    ],
)
def test_unencodable_text_is_rejected(client, path, create_overrides, text):
    response = post_request(client, path, **create_overrides(text))

    assert get_error(response) == (422, "invalid_request")
