"""Validates pushed records and stores those that are newer than the stored ones."""

from collections.abc import Sequence
from datetime import timedelta
from http import HTTPStatus
from typing import NamedTuple
from uuid import UUID

from pydantic import ValidationError
from pydantic_core import to_json
from sqlalchemy import func, text, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncEngine

from app.auth.accounts import get_account_revision
from app.auth.models import Account
from app.errors import ApiError
from app.sync.models import PushReceipt
from app.sync.notifications import build_notification
from app.sync.records import RECORD_SCHEMAS, RecordKind, Tombstone
from app.sync.schemas import PushRequest, PushResponse, RejectedRecord, UnvalidatedRecord

RECEIPT_LIFETIME = timedelta(days=30)

# Each statement takes the whole batch as one JSON parameter; a parameter per value is far slower.
SELECT_STORED_ROWS = text("""
    SELECT stored.* FROM json_to_recordset(:keys) AS pushed (kind text, id text), LATERAL (
        SELECT kind, id, revision, updated_at, is_purged FROM records
        WHERE (account_id, kind, id) = (:account_id, pushed.kind, pushed.id)
        LIMIT 1 -- Keeps this one index lookup per key; a join may read the whole account.
    ) AS stored
""")

UPSERT_ROWS = text("""
    INSERT INTO records
        (account_id, kind, id, revision, body, updated_at, is_deleted, is_purged, task_id)
    SELECT :account_id, * FROM json_to_recordset(:rows) AS pushed (
        kind text, id text, revision bigint, body text,
        updated_at bigint, is_deleted boolean, is_purged boolean, task_id text
    )
    ON CONFLICT (account_id, kind, id) DO UPDATE SET
        revision = excluded.revision, body = excluded.body, stored_at = excluded.stored_at,
        updated_at = excluded.updated_at, is_deleted = excluded.is_deleted,
        is_purged = excluded.is_purged, task_id = excluded.task_id
""")


class SyncConflictError(ApiError):
    status = HTTPStatus.CONFLICT
    code = "sync_conflict"


class PushedRow(NamedTuple):
    kind: RecordKind
    id: str
    body: str
    updated_at: int
    is_deleted: bool
    is_purged: bool
    task_id: str | None

    def is_newer_than(self, updated_at: int, is_purged: bool) -> bool:
        """On equal `updated_at`, only a tombstone replaces a record with content."""
        return (self.updated_at, self.is_purged) > (updated_at, is_purged)


def parse_record(kind: RecordKind, fields: UnvalidatedRecord) -> PushedRow:
    is_purged = fields.get("purgedAt") is not None
    schema = Tombstone if is_purged else RECORD_SCHEMAS[kind]
    record = schema.model_validate(fields, by_name=False)
    return PushedRow(
        kind=kind,
        id=record.id,
        body=record.model_dump_json(),
        updated_at=record.updated_at,
        is_deleted=record.deleted_at is not None,
        is_purged=is_purged,
        task_id=vars(record).get("task_id"),
    )


def parse_records(request: PushRequest) -> tuple[list[PushedRow], list[RejectedRecord]]:
    """Return the valid records, with only the newest version of each, and the invalid ones."""
    rows: dict[tuple[RecordKind, str], PushedRow] = {}
    rejected = []
    for kind, records in request.records.items():
        for record in records:
            try:
                row = parse_record(kind, record)
            except ValidationError as error:
                detail = error.errors()[0]
                message = f"{'.'.join(map(str, (kind, *detail['loc'])))}: {detail['msg']}"
                rejected.append(RejectedRecord(kind=kind, id=record["id"], message=message))
                continue
            previous = rows.get((kind, row.id))
            if previous is None or row.is_newer_than(previous.updated_at, previous.is_purged):
                rows[kind, row.id] = row
    return list(rows.values()), rejected


async def insert_receipt(connection: AsyncConnection, account_id: UUID, push_id: UUID) -> bool:
    """Return False if `push_id` already has a receipt."""
    statement = (
        insert(PushReceipt)
        .values(account_id=account_id, push_id=push_id, expires_at=func.now() + RECEIPT_LIFETIME)
        .on_conflict_do_nothing()
        .returning(PushReceipt.push_id)
    )
    return await connection.scalar(statement) is not None


async def select_newer_rows(
    connection: AsyncConnection, account_id: UUID, since: int, rows: Sequence[PushedRow]
) -> list[PushedRow]:
    """Return the `rows` to store. Raise SyncConflictError if one changed after `since`."""
    keys = to_json([{"kind": row.kind, "id": row.id} for row in rows]).decode()
    result = await connection.execute(SELECT_STORED_ROWS, {"account_id": account_id, "keys": keys})
    stored_rows = {(stored.kind, stored.id): stored for stored in result}

    newer_rows = []
    for row in rows:
        stored = stored_rows.get((row.kind, row.id))
        if stored and stored.revision > since:
            raise SyncConflictError(
                f"{row.kind} id={row.id} changed at revision={stored.revision}, after since={since}"
            )
        if stored is None or row.is_newer_than(stored.updated_at, stored.is_purged):
            newer_rows.append(row)
    return newer_rows


async def write_rows(
    connection: AsyncConnection, account_id: UUID, revision: int, rows: Sequence[PushedRow]
) -> None:
    """Store `rows` under the revisions that follow `revision`."""
    numbered_rows = [
        row._asdict() | {"revision": row_revision}
        for row_revision, row in enumerate(rows, start=revision + 1)
    ]
    await connection.execute(
        UPSERT_ROWS, {"account_id": account_id, "rows": to_json(numbered_rows).decode()}
    )
    await connection.execute(
        update(Account).where(Account.id == account_id).values(revision=revision + len(rows))
    )
    await connection.execute(build_notification(account_id))


async def store_records(
    engine: AsyncEngine, account_id: UUID, request: PushRequest
) -> PushResponse:
    rows, rejected = parse_records(request)
    async with engine.begin() as connection:
        # The lock makes revisions commit in order, so a reader's cursor never skips a row.
        revision = await get_account_revision(connection, account_id, lock=True)
        if not await insert_receipt(connection, account_id, request.push_id):
            return PushResponse(cursor=request.since, rejected=rejected)
        newer_rows = await select_newer_rows(connection, account_id, request.since, rows)
        if newer_rows:
            await write_rows(connection, account_id, revision, newer_rows)

    has_pulled_everything = request.since == revision
    cursor = revision + len(newer_rows) if has_pulled_everything else request.since
    return PushResponse(cursor=cursor, rejected=rejected)
