"""Tells every server process that an account changed, through PostgreSQL LISTEN/NOTIFY."""

import asyncio
import logging
from collections import defaultdict
from collections.abc import AsyncIterator, Iterator
from contextlib import asynccontextmanager, contextmanager, suppress
from uuid import UUID

import psycopg
from sqlalchemy import Executable, func, select

logger = logging.getLogger(__name__)

CHANNEL = "account_changed"
RECONNECT_DELAY_SECONDS = 1
# TCP keepalives detect a PostgreSQL host that disappeared without closing the idle connection.
KEEPALIVE_SECONDS = 10


def build_notification(account_id: UUID) -> Executable:
    """Return the statement that notifies the account's subscribers when its transaction commits."""
    return select(func.pg_notify(CHANNEL, str(account_id)))


class ChangeListener:
    """The single LISTEN connection of a process, shared by all its WebSockets."""

    def __init__(self, database_url: str) -> None:
        self.database_url = database_url
        self.events_by_account: defaultdict[str, set[asyncio.Event]] = defaultdict(set)

    @contextmanager
    def subscribe_to_account(self, account_id: UUID) -> Iterator[asyncio.Event]:
        """Yield an event that is set whenever the account may have changed."""
        event = asyncio.Event()
        events = self.events_by_account[str(account_id)]
        events.add(event)
        try:
            yield event
        finally:
            events.remove(event)
            if not events:
                del self.events_by_account[str(account_id)]

    @asynccontextmanager
    async def listen_in_background(self) -> AsyncIterator[None]:
        task = asyncio.create_task(self.listen_forever())
        try:
            yield
        finally:
            task.cancel()
            with suppress(asyncio.CancelledError):
                await task

    async def listen_forever(self) -> None:
        while True:
            try:
                await self.listen_until_disconnected()
            except psycopg.Error as error:
                logger.warning("LISTEN connection failed with %s", type(error).__name__)
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def listen_until_disconnected(self) -> None:
        async with await psycopg.AsyncConnection.connect(
            self.database_url,
            autocommit=True,
            connect_timeout=KEEPALIVE_SECONDS,
            keepalives_idle=KEEPALIVE_SECONDS,
            keepalives_interval=KEEPALIVE_SECONDS,
        ) as connection:
            await connection.execute(f"LISTEN {CHANNEL}")
            # PostgreSQL does not keep the notifications that were sent while disconnected.
            for account_id in self.events_by_account:
                self.notify_subscribers(account_id)
            async for notification in connection.notifies():
                self.notify_subscribers(notification.payload)

    def notify_subscribers(self, account_id: str) -> None:
        for event in self.events_by_account.get(account_id, ()):
            event.set()
