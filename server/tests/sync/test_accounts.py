import jwt
import pytest
from sqlalchemy import select

from app.auth.models import Account
from app.sync.models import StoredRecord
from tests.conftest import JWT_SECRET
from tests.helpers import get_error
from tests.sync.helpers import SyncClient, build_task, build_tombstone

KEY = jwt.Key.load(JWT_SECRET, "HS256")
OTHER_KEY = jwt.Key.load(f"other-{JWT_SECRET}", "HS256")

parametrize_requests = pytest.mark.parametrize(
    "send_request", [SyncClient.pull_page, SyncClient.push_records, SyncClient.delete_data]
)


def test_account_cannot_read_records_of_another(account, other_account):
    account.push_records(task=[build_task()])

    assert other_account.pull_page().json() == {"records": {}, "cursor": 0, "hasMore": False}


def test_account_cannot_change_records_of_another(account, other_account):
    task = build_task()
    account.push_records(task=[task])

    other_account.push_records(task=[build_tombstone(task)]).raise_for_status()

    assert account.pull_records() == {"task": [task]}


def test_deletion_removes_only_the_rows_of_that_account(account, other_account, engine):
    other_task = build_task()
    other_account.push_records(task=[other_task])
    account.push_records(task=[build_task()])

    account.delete_data()

    with engine.connect() as connection:
        assert connection.scalars(select(Account.email)).all() == ["grace@example.com"]
        assert connection.scalars(select(StoredRecord.id)).all() == [other_task["id"]]


@parametrize_requests
def test_token_of_a_deleted_account_is_refused_after_a_new_sign_in(account, sign_in, send_request):
    account.delete_data()
    sign_in("ada@example.com")

    assert get_error(send_request(account)) == (401, "unauthorized")


@parametrize_requests
def test_request_without_a_token_is_refused(account, send_request):
    account.headers = {}

    assert get_error(send_request(account)) == (401, "unauthorized")


@pytest.mark.parametrize(
    ("claim_overrides", "key", "algorithm"),
    [({"exp": 1}, KEY, "HS256"), ({}, OTHER_KEY, "HS256"), ({}, None, "none")],
    ids=["expired", "other key", "unsigned"],
)
def test_invalid_token_is_refused(client, account, claim_overrides, key, algorithm):
    claims = jwt.decode(account.token, KEY, ["HS256"])
    token = jwt.encode(claims | claim_overrides, key, algorithm)

    assert get_error(SyncClient(client, token).pull_page()) == (401, "unauthorized")
