import asyncio

import pytest

from app.ai.openai_provider import OpenAiProvider
from app.ai.schemas import Classification
from dev.check_provider import run_checks
from dev.compare_classifications import compare_classifications
from dev.samples import FIRST_PAGE_NAME, LATER_PAGE_NAME, read_sample_json
from tests.ai.helpers import STEP

ITEM = {"id": "t1", "title": "send invoice", "zone": 1, "deadlineText": "Fri 3pm"}


def run_checks_against_mock(provider_mock):
    provider = OpenAiProvider(provider_mock.ai_base_url, "mock", api_key=None)
    return asyncio.run(run_checks(provider, timeout_seconds=28))


@pytest.mark.parametrize(
    ("actual", "expected_differences"),
    [
        ({"tasks": [ITEM | {"title": "Send invoice by Friday"}]}, [[]]),
        ({"tasks": [ITEM | {"deadlineText": "by Friday at 3 pm"}]}, [[]]),
        ({"tasks": [ITEM | {"deadlineText": "Fri"}]}, [["deadline='fri', expected 'fri 3 pm'"]]),
        ({"tasks": [ITEM | {"zone": 3}]}, [["zone=3, expected 1"]]),
        ({"tasks": [], "wins": [ITEM]}, [["isWin=True, expected False"]]),
        ({"tasks": [ITEM | {"title": "walk dog"}]}, [["missing"], ["unexpected"]]),
    ],
)
def test_comparison_names_each_difference(actual, expected_differences):
    results = compare_classifications(Classification(tasks=[ITEM]), Classification(**actual))

    assert [result.differences for result in results] == expected_differences


def test_provider_with_the_expected_output_matches_everything(provider_mock, capsys):
    for sample in read_sample_json("texts"):
        provider_mock.enqueue_response(sample["expected"])
    for page_name in (FIRST_PAGE_NAME, LATER_PAGE_NAME):
        provider_mock.enqueue_response(read_sample_json(page_name))
    provider_mock.enqueue_response(read_sample_json("plans")["tax"])
    provider_mock.enqueue_response({"steps": [STEP | {"id": "agenda"}]})

    failure_count = run_checks_against_mock(provider_mock)

    assert failure_count == 0
    assert "41 of their 41 results matched" in capsys.readouterr().out


def test_failed_request_does_not_stop_the_other_checks(provider_mock, capsys):
    failure_count = run_checks_against_mock(provider_mock)

    assert failure_count == 8
    assert "Revision: FAILED with rate_limited" in capsys.readouterr().out
