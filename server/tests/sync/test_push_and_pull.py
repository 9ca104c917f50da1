from uuid import uuid4

import pytest

from tests.helpers import get_error
from tests.sync.helpers import (
    build_step,
    build_tag,
    build_task,
    build_task_tag,
    build_tombstone,
    build_usage,
    build_week,
)


def test_all_six_kinds_are_pulled_as_pushed(account):
    task, tag = build_task(), build_tag()
    records = {
        "week": [build_week()],
        "task": [task],
        "step": [build_step(task)],
        "tag": [tag],
        "taskTag": [build_task_tag(task, tag)],
        "usage": [build_usage()],
    }

    account.push_records(**records)

    assert account.pull_records() == records


@pytest.mark.parametrize(
    "title", ["'); DROP TABLE records; --", '"}]\\u0000 %s :id', "税 🧾\n\u2028"]
)
def test_text_is_stored_unchanged(account, title):
    task = build_task(title=title)

    account.push_records(task=[task])

    assert account.pull_records() == {"task": [task]}


def test_pull_returns_only_changes_after_the_cursor(account):
    cursor = account.push_records(task=[build_task()]).json()["cursor"]
    later_task = build_task()

    account.push_records(cursor, task=[later_task])

    assert account.pull_records(cursor) == {"task": [later_task]}


def test_push_keeps_the_cursor_of_a_client_with_records_to_pull(account):
    account.push_records(task=[build_task()])

    response = account.push_records(since=0, task=[build_task()])

    assert response.json()["cursor"] == 0


def test_page_holds_at_most_500_records(account):
    tasks = [build_task() for _ in range(501)]
    account.push_records(task=tasks[:500])
    account.push_records(task=tasks[500:])

    pages = [account.pull_page(since).json() for since in (0, 500)]

    assert pages == [
        {"records": {"task": tasks[:500]}, "cursor": 500, "hasMore": True},
        {"records": {"task": tasks[500:]}, "cursor": 501, "hasMore": False},
    ]


def test_page_ends_after_a_record_larger_than_the_page_size(account):
    large_week = build_week(task_count=300, note="x" * 10_000)
    account.push_records(week=[large_week, build_week()])

    page = account.pull_page().json()

    assert page == {"records": {"week": [large_week]}, "cursor": 1, "hasMore": True}


def test_repeated_push_succeeds_and_changes_nothing(account):
    task, push_id = build_task(), uuid4()
    account.push_records(push_id=push_id, task=[task])
    account.push_records(since=1, task=[task | {"updatedAt": 2000}])

    response = account.push_records(push_id=push_id, task=[task])

    assert response.json() == {"cursor": 0, "rejected": []}
    assert account.pull_records(since=2) == {}


def test_repetition_of_a_conflicting_push_conflicts_again(account):
    task, push_id = build_task(), uuid4()
    account.push_records(task=[task])
    account.push_records(push_id=push_id, task=[task])

    response = account.push_records(push_id=push_id, task=[task])

    assert get_error(response) == (409, "sync_conflict")


@pytest.mark.parametrize(
    ("updated_at", "expected_title"), [(999, "Stored"), (1000, "Stored"), (1001, "Pushed")]
)
def test_only_a_newer_record_replaces_the_stored_one(account, updated_at, expected_title):
    task = build_task(title="Stored", updatedAt=1000)
    account.push_records(task=[task])

    account.push_records(since=1, task=[task | {"title": "Pushed", "updatedAt": updated_at}])

    assert account.pull_records()["task"][0]["title"] == expected_title


def test_newest_version_of_a_repeated_id_is_stored(account):
    task = build_task()
    versions = [task | {"updatedAt": updated_at} for updated_at in (1, 3, 2)]

    account.push_records(task=versions)

    assert account.pull_records() == {"task": [versions[1]]}


def test_push_of_a_record_changed_after_the_cursor_stores_nothing(account):
    task = build_task()
    account.push_records(task=[task])

    response = account.push_records(since=0, task=[build_task(), task | {"updatedAt": 2000}])

    assert get_error(response) == (409, "sync_conflict")
    assert account.pull_records() == {"task": [task]}


def test_tombstone_wins_a_tie(account):
    task = build_task(deletedAt=1000)
    account.push_records(task=[task])

    account.push_records(since=1, task=[build_tombstone(task)])
    account.push_records(since=2, task=[task])

    assert account.pull_records() == {"task": [build_tombstone(task)]}


def test_content_sent_with_a_tombstone_is_discarded(account):
    task = build_task(deletedAt=1000)

    account.push_records(task=[task | build_tombstone(task)])

    assert account.pull_records() == {"task": [build_tombstone(task)]}


def test_newer_record_replaces_a_tombstone(account):
    task = build_task()
    account.push_records(task=[build_tombstone(task)])
    restored_task = task | {"updatedAt": 1001}

    account.push_records(since=1, task=[restored_task])

    assert account.pull_records() == {"task": [restored_task]}


def test_unknown_field_is_ignored(account):
    task = build_task()

    account.push_records(task=[task | {"rolloverCount": 3}])

    assert account.pull_records() == {"task": [task]}
