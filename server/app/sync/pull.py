"""Reads an account's records in revision order."""

import json
from collections import defaultdict
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncEngine

from app.auth.accounts import get_account_revision
from app.body_limit import MEGABYTE
from app.sync.models import REVISION_INDEX_CONDITION, StoredRecord
from app.sync.schemas import MAX_RECORDS_PER_REQUEST

# A page ends with the record that reaches this size, so even a larger week is delivered.
TARGET_PAGE_BYTES = 2 * MEGABYTE


async def read_page(engine: AsyncEngine, account_id: UUID, since: int) -> str:
    """Return the serialized PullResponse with the first records after revision `since`."""
    byte_count = func.octet_length(StoredRecord.body)
    byte_offset = func.sum(byte_count).over(order_by=StoredRecord.revision) - byte_count
    candidates = (
        select(StoredRecord, byte_offset.label("byte_offset"))
        .where(StoredRecord.account_id == account_id, StoredRecord.revision > since)
        .where(REVISION_INDEX_CONDITION)
        .order_by(StoredRecord.revision)
        .limit(MAX_RECORDS_PER_REQUEST)
        .subquery()
    )
    query = (
        select(candidates.c.kind, candidates.c.body, candidates.c.revision)
        .where(candidates.c.byte_offset < TARGET_PAGE_BYTES)
        .order_by(candidates.c.revision)
    )
    async with engine.connect() as connection:
        latest_revision = await get_account_revision(connection, account_id)
        rows = (await connection.execute(query)).all()

    bodies_by_kind = defaultdict(list)
    for kind, body, _ in rows:
        bodies_by_kind[kind].append(body)
    records = ",".join(f'"{kind}":[{",".join(bodies)}]' for kind, bodies in bodies_by_kind.items())
    cursor = rows[-1].revision if rows else since
    has_more = json.dumps(cursor < latest_revision)
    return f'{{"records":{{{records}}},"cursor":{cursor},"hasMore":{has_more}}}'
