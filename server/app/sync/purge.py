"""Removes deleted content that no device has purged, for example because none was opened again."""

import json
import time
from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, Engine, exists, select
from sqlalchemy.orm import Session, aliased

from app.auth.models import Account
from app.sync.models import StoredRecord
from app.sync.notifications import build_notification
from app.sync.records import Tombstone

BIN_RETENTION = timedelta(days=7)


def build_expiry_condition() -> ColumnElement[bool]:
    """Match deleted tasks and steps, and the children of purged tasks, after BIN_RETENTION."""
    task = aliased(StoredRecord)
    has_purged_task = exists().where(
        task.account_id == StoredRecord.account_id,
        task.kind == "task",
        task.id == StoredRecord.task_id,
        task.is_purged,
    )
    # A merged tag keeps its name, which devices need to repoint its late TaskTags.
    is_deleted = StoredRecord.is_deleted & StoredRecord.kind.in_(["task", "step"])
    # `stored_at` is the server's time, so a wrong device clock cannot shorten the retention.
    is_old = StoredRecord.stored_at <= datetime.now(UTC) - BIN_RETENTION
    return ~StoredRecord.is_purged & is_old & (is_deleted | has_purged_task)


def purge_account_records(session: Session, account_id: UUID) -> None:
    account = session.get(Account, account_id, with_for_update=True)
    if account is None:
        return
    purged_at = round(time.time() * 1000)
    query = select(StoredRecord).where(
        StoredRecord.account_id == account_id, build_expiry_condition()
    )
    for record in session.scalars(query).all():
        # `updatedAt` does not advance, so a Restore made offline still replaces the tombstone.
        tombstone = Tombstone.model_validate(json.loads(record.body) | {"purgedAt": purged_at})
        account.revision += 1
        record.revision = account.revision
        record.body = tombstone.model_dump_json()
        record.is_purged = True
    session.execute(build_notification(account_id))


def purge_expired_records(engine: Engine) -> None:
    """Replace expired records with tombstones, in one transaction per account."""
    with engine.connect() as connection:
        query = select(StoredRecord.account_id).where(build_expiry_condition()).distinct()
        account_ids = connection.scalars(query).all()
    for account_id in account_ids:
        with Session(engine) as session, session.begin():
            purge_account_records(session, account_id)
