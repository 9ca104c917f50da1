"""The account row: its creation, its revision counter and its deletion."""

from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncEngine

from app.auth.errors import UnauthorizedError
from app.auth.models import Account
from app.sync.notifications import build_notification


async def get_or_create_account_id(connection: AsyncConnection, email: str) -> UUID:
    statement = (
        insert(Account)
        .values(email=email)
        .on_conflict_do_update(index_elements=[Account.email], set_={"email": email})
        .returning(Account.id)
    )
    return (await connection.execute(statement)).scalar_one()


async def get_account_revision(
    connection: AsyncConnection, account_id: UUID, *, lock: bool = False
) -> int:
    """Return the account's revision, or raise UnauthorizedError if the account was deleted."""
    query = select(Account.revision).where(Account.id == account_id)
    revision = await connection.scalar(query.with_for_update() if lock else query)
    if revision is None:
        raise UnauthorizedError("The account of this bearer token does not exist")
    return revision


async def delete_account(engine: AsyncEngine, account_id: UUID) -> None:
    """Delete the account and, by cascade, its records."""
    async with engine.begin() as connection:
        await get_account_revision(connection, account_id, lock=True)
        await connection.execute(delete(Account).where(Account.id == account_id))
        await connection.execute(build_notification(account_id))
