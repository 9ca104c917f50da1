"""The WebSocket that sends `{"revision": n}` whenever an account's revision changes."""

import asyncio
from contextlib import suppress
from uuid import UUID

import sqlalchemy.exc
from fastapi import WebSocket, WebSocketDisconnect, status
from pydantic import ValidationError
from sqlalchemy.ext.asyncio import AsyncEngine

from app.auth.accounts import get_account_revision
from app.auth.errors import UnauthorizedError
from app.auth.tokens import decode_token
from app.config import Settings
from app.sync.notifications import ChangeListener
from app.sync.schemas import AuthenticationFrame

AUTHENTICATION_TIMEOUT_SECONDS = 10
UNAUTHORIZED_CLOSE_CODE = 4401


async def receive_account_id(websocket: WebSocket, settings: Settings) -> UUID:
    # The token is in a frame because servers and proxies log query strings.
    async with asyncio.timeout(AUTHENTICATION_TIMEOUT_SECONDS):
        message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect(message["code"])
    frame = AuthenticationFrame.model_validate_json(message.get("text") or "")
    return decode_token(settings, frame.token)


async def send_revisions(
    websocket: WebSocket, engine: AsyncEngine, listener: ChangeListener, account_id: UUID
) -> None:
    sent_revision = None
    with listener.subscribe_to_account(account_id) as changed:
        while True:
            changed.clear()
            async with engine.connect() as connection:
                revision = await get_account_revision(connection, account_id)
            if revision != sent_revision:
                await websocket.send_json({"revision": revision})
                sent_revision = revision
            await changed.wait()


async def raise_on_disconnect(websocket: WebSocket) -> None:
    while (await websocket.receive())["type"] != "websocket.disconnect":
        pass
    raise WebSocketDisconnect


async def serve_revisions(
    websocket: WebSocket, settings: Settings, engine: AsyncEngine, listener: ChangeListener
) -> None:
    await websocket.accept()
    close_code = None
    try:
        account_id = await receive_account_id(websocket, settings)
        async with asyncio.TaskGroup() as tasks:
            tasks.create_task(send_revisions(websocket, engine, listener, account_id))
            tasks.create_task(raise_on_disconnect(websocket))
    except* UnauthorizedError:
        close_code = UNAUTHORIZED_CLOSE_CODE
    except* (TimeoutError, ValidationError):
        close_code = status.WS_1008_POLICY_VIOLATION
    except* (sqlalchemy.exc.OperationalError, sqlalchemy.exc.TimeoutError):
        close_code = status.WS_1013_TRY_AGAIN_LATER
    except* WebSocketDisconnect:
        close_code = None

    if close_code is not None:
        with suppress(WebSocketDisconnect):
            await websocket.close(close_code)
