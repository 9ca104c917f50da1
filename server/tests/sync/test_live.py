"""The WebSocket is on `server_process`, while the accounts write through the in-process server."""

import json
from contextlib import ExitStack

import pytest
from sqlalchemy import text, update
from websockets.exceptions import ConnectionClosed
from websockets.sync.client import connect

from app.auth.models import Account
from tests.sync.helpers import build_task

TERMINATE_OTHER_CONNECTIONS = text("""
    SELECT pg_terminate_backend(pid) FROM pg_stat_activity
    WHERE datname = current_database() AND usename = current_user AND pid <> pg_backend_pid()
""")


def receive_frame(websocket):
    return json.loads(websocket.recv(timeout=20))


def receive_close_code(websocket):
    with pytest.raises(ConnectionClosed) as closed:
        receive_frame(websocket)
    return closed.value.rcvd.code


@pytest.fixture
def open_websocket(server_process):
    url = str(server_process.base_url.copy_with(scheme="ws", path="/sync/live"))
    with ExitStack() as stack:

        def open_websocket(first_frame):
            websocket = stack.enter_context(connect(url, proxy=None))
            websocket.send(first_frame)
            return websocket

        yield open_websocket


@pytest.fixture
def websocket(open_websocket, account):
    """The authenticated WebSocket of `account`, after its first frame."""
    websocket = open_websocket(json.dumps({"token": account.token}))
    receive_frame(websocket)
    return websocket


def test_first_frame_is_the_current_revision(open_websocket, account):
    account.push_records(task=[build_task(), build_task()])

    websocket = open_websocket(json.dumps({"token": account.token}))

    assert receive_frame(websocket) == {"revision": 2}


def test_push_to_another_process_is_announced(websocket, account):
    account.push_records(task=[build_task()])

    assert receive_frame(websocket) == {"revision": 1}


def test_push_of_another_account_is_not_announced(websocket, account, other_account):
    other_account.push_records(task=[build_task(), build_task()])
    account.push_records(task=[build_task()])

    assert receive_frame(websocket) == {"revision": 1}


def test_change_made_while_postgresql_was_disconnected_is_announced(websocket, engine):
    with engine.begin() as connection:
        connection.execute(TERMINATE_OTHER_CONNECTIONS)
        connection.execute(update(Account).values(revision=7))

    assert receive_frame(websocket) == {"revision": 7}


def test_push_after_postgresql_reconnects_is_announced(websocket, account, engine):
    with engine.begin() as connection:
        connection.execute(TERMINATE_OTHER_CONNECTIONS)
        connection.execute(update(Account).values(revision=7))
    receive_frame(websocket)

    account.push_records(task=[build_task()])

    assert receive_frame(websocket) == {"revision": 8}


def test_account_deletion_closes_the_websocket_as_unauthorized(websocket, account):
    account.delete_data()

    assert receive_close_code(websocket) == 4401


def test_invalid_token_closes_the_websocket_as_unauthorized(open_websocket):
    assert receive_close_code(open_websocket('{"token": "invalid"}')) == 4401


@pytest.mark.parametrize("frame", ["", "token", "{}", '{"token": "\\ud800"}', b"\xff"])
def test_malformed_first_frame_closes_the_websocket(open_websocket, frame):
    assert receive_close_code(open_websocket(frame)) == 1008


def test_websocket_without_a_first_frame_is_closed(client, monkeypatch):
    monkeypatch.setattr("app.sync.live.AUTHENTICATION_TIMEOUT_SECONDS", 0)

    with client.websocket_connect("/sync/live") as websocket:
        assert websocket.receive()["code"] == 1008
