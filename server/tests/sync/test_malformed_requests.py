import json
from uuid import uuid4

import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from tests.helpers import get_error
from tests.sync.helpers import build_step, build_tag, build_task, build_task_tag, build_week

texts = st.text(st.characters() | st.sampled_from("\0\ud800@."), max_size=8)
json_values = st.recursive(
    st.none() | st.booleans() | st.integers() | st.floats() | texts,
    lambda children: st.lists(children) | st.dictionaries(texts | st.just("id"), children),
    max_leaves=5,
)
property_settings = settings(
    max_examples=80,
    derandomize=True,
    deadline=None,
    suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow],
)


def post_content(account, path, content):
    headers = account.headers | {"Content-Type": "application/json"}
    return account.http_client.post(path, content=content, headers=headers)


def push_escaped(account, records):
    """Push with non-ASCII characters escaped, which is how a lone surrogate can be sent."""
    body = {"pushId": str(uuid4()), "since": 0, "records": records}
    return post_content(account, "/sync", json.dumps(body))


@pytest.mark.parametrize(
    ("kind", "record", "expected_location"),
    [
        ("task", build_task(title=""), "task.title"),
        ("task", build_task(title="x" * 201), "task.title"),
        ("task", build_task(title="a\0b"), "task.title"),
        ("task", build_task(note="\ud800"), "task.note"),
        ("task", build_task(zone=5), "task.zone"),
        ("task", build_task(isDone=1), "task.isDone"),
        ("task", build_task(deadline="2027-02-30"), "task.deadline"),
        ("task", build_task(recurrenceRule="weekly:7"), "task.recurrenceRule"),
        ("task", build_task(updatedAt=2**63), "task.updatedAt"),
        ("task", build_task(id="1"), "task.id"),
        ("step", build_step(build_task(), order=0.5), "step.order"),
        ("tag", build_tag(color="blue"), "tag.color"),
        (
            "taskTag",
            build_task_tag(build_task(), build_tag()) | {"tagId": build_tag()["id"]},
            "taskTag",
        ),
        ("week", build_week(zone=0), "week.snapshot.tasks.0.zone"),
        ("usage", build_task(), "usage.feature"),
    ],
)
def test_invalid_record_is_reported_by_id_and_field(account, kind, record, expected_location):
    [rejected] = push_escaped(account, {kind: [record]}).json()["rejected"]

    assert (rejected["kind"], rejected["id"]) == (kind, record["id"])
    assert rejected["message"].startswith(f"{expected_location}: ")


def test_invalid_record_blocks_no_other(account):
    valid_task = build_task()

    account.push_records(task=[build_task(zone=0), valid_task])

    assert account.pull_records() == {"task": [valid_task]}


def test_more_than_500_records_are_refused(account):
    response = account.push_records(task=[build_task()] * 500, tag=[build_tag()])

    assert get_error(response) == (422, "invalid_request")
    assert "record_count=501" in response.json()["message"]


def test_more_than_8_megabytes_are_refused(account):
    response = account.push_records(week=[build_week(task_count=850, note="x" * 10_000)])

    assert get_error(response) == (413, "payload_too_large")


@pytest.mark.parametrize("since", ["-1", "1.5", "yesterday", "9" * 30, "\0"])
def test_invalid_cursor_is_refused(account, since):
    assert get_error(account.pull_page(since)) == (422, "invalid_request")


@pytest.mark.parametrize(
    "records",
    [[], {"note": []}, {"\ud800": []}, {"task": {}}, {"task": [1]}, {"task": [{"id": "\ud800"}]}],
    ids=ascii,
)
def test_invalid_record_groups_are_refused(account, records):
    assert get_error(push_escaped(account, records)) == (422, "invalid_request")


@pytest.mark.parametrize(
    "email", ["", "ada", "ada@example", "ada@example.com\r\nBcc: b@example.com"]
)
def test_invalid_email_is_refused(client, email):
    assert get_error(client.post("/auth/request", json={"email": email})) == (
        422,
        "invalid_request",
    )


@pytest.mark.parametrize("path", ["/sync", "/auth/request", "/auth/verify"])
@pytest.mark.parametrize(
    "content",
    [b"", b"{", b"\xff\xfe\xfd", b"[" * 100_000],
    ids=["empty", "truncated", "binary", "deeply nested"],
)
def test_unparsable_body_gives_a_client_error(account, path, content):
    assert post_content(account, path, content).is_client_error


@property_settings
@given(
    path=st.sampled_from(["/sync", "/auth/request", "/auth/verify"]),
    body=st.fixed_dictionaries(
        dict.fromkeys(["pushId", "since", "records", "email", "code"], json_values)
    ),
)
def test_arbitrary_body_never_gives_a_server_error(account, path, body):
    assert not post_content(account, path, json.dumps(body)).is_server_error


@property_settings
@given(field=st.sampled_from(list(build_task())) | texts, value=json_values)
def test_arbitrary_field_value_never_gives_a_server_error(account, field, value):
    assert not push_escaped(account, {"task": [build_task() | {field: value}]}).is_server_error
