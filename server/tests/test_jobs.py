from datetime import timedelta
from queue import Queue

import pytest
from celery.contrib.testing.worker import start_worker
from celery.signals import task_postrun
from sqlalchemy import func, insert, select, table, update

from app.auth.models import SignInCode
from app.jobs.cleanup import create_celery_app
from app.media.models import Photo
from app.rate_limits.models import RateLimitWindow
from app.sync.models import PushReceipt, StoredRecord
from tests.sync.helpers import build_step, build_tag, build_task, build_tombstone

PAST = func.now() - timedelta(minutes=1)
FUTURE = func.now() + timedelta(minutes=1)
CODE_COLUMNS = {"email_digest": "a", "attempt_count": 0, "failure_count": 0}


def count_rows(engine, model):
    with engine.connect() as connection:
        return connection.scalar(select(func.count()).select_from(model))


@pytest.fixture
def celery_app(create_settings):
    with create_celery_app(create_settings()) as app:
        yield app


@pytest.fixture
def clean_records_after(celery_app, engine):
    def clean_records_after(days):
        with engine.begin() as connection:
            connection.execute(update(StoredRecord).values(stored_at=PAST - timedelta(days=days)))
        celery_app.tasks["clean_records"]()

    return clean_records_after


def test_every_job_is_scheduled(celery_app):
    job_names = {name for name in celery_app.tasks if not name.startswith("celery.")}

    assert {entry["task"] for entry in celery_app.conf.beat_schedule.values()} == job_names


@pytest.mark.parametrize(("expires_at", "expected_count"), [(PAST, 0), (FUTURE, 1)])
@pytest.mark.parametrize(
    ("job_name", "expiry_column", "columns"),
    [
        ("clean_photos", Photo.expires_at, {"id": "a", "content": b""}),
        ("clean_rate_limits", RateLimitWindow.expires_at, {"key": "a", "request_count": 1}),
        ("clean_sign_in_codes", SignInCode.expires_at, CODE_COLUMNS | {"failures_expire_at": PAST}),
        ("clean_sign_in_codes", SignInCode.failures_expire_at, CODE_COLUMNS | {"expires_at": PAST}),
    ],
)
def test_job_deletes_only_expired_rows(
    celery_app, engine, job_name, expiry_column, columns, expires_at, expected_count
):
    model = expiry_column.class_
    with engine.begin() as connection:
        connection.execute(insert(model).values(columns | {expiry_column.key: expires_at}))

    celery_app.tasks[job_name]()

    assert count_rows(engine, model) == expected_count


@pytest.mark.parametrize(("expires_at", "expected_count"), [(PAST, 0), (FUTURE, 1)])
def test_only_expired_push_receipts_are_deleted(
    celery_app, engine, account, expires_at, expected_count
):
    account.push_records(task=[build_task()])
    with engine.begin() as connection:
        connection.execute(update(PushReceipt).values(expires_at=expires_at))

    celery_app.tasks["clean_push_receipts"]()

    assert count_rows(engine, PushReceipt) == expected_count


def test_task_binned_for_seven_days_becomes_a_tombstone(account, clean_records_after):
    task = build_task(deletedAt=1000)
    account.push_records(task=[task])

    clean_records_after(days=7)

    [tombstone] = account.pull_records(since=1)["task"]
    assert tombstone == build_tombstone(task) | {"purgedAt": tombstone["purgedAt"]}


def test_binned_task_is_kept_for_seven_days_of_server_time(account, clean_records_after):
    task = build_task(deletedAt=1000)
    account.push_records(task=[task])

    clean_records_after(days=6)

    assert account.pull_records() == {"task": [task]}


def test_step_of_a_purged_task_is_purged(account, clean_records_after):
    task = build_task(deletedAt=1000)
    account.push_records(task=[build_tombstone(task)], step=[build_step(task)])

    clean_records_after(days=7)

    assert "text" not in account.pull_records(since=2)["step"][0]


def test_live_records_and_merged_tags_are_not_purged(account, clean_records_after):
    task = build_task()
    records = {"task": [task], "step": [build_step(task)], "tag": [build_tag(deletedAt=1000)]}
    account.push_records(**records)

    clean_records_after(days=30)

    assert account.pull_records() == records


def test_worker_on_the_postgresql_broker_deletes_consumed_messages(celery_app, engine):
    job = celery_app.tasks["clean_broker_messages"]
    states = Queue()
    task_postrun.connect(lambda state, **_: states.put(state), sender=job, weak=False)

    with start_worker(celery_app, perform_ping_check=False):
        job.delay()
        assert states.get(timeout=30) == "SUCCESS"

    assert count_rows(engine, table("kombu_message")) == 0
