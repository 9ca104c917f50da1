"""Single-use storage for photos between their upload and their sort request."""

import secrets
from collections.abc import Sequence
from datetime import timedelta

from sqlalchemy import Connection, delete, func, insert
from sqlalchemy.ext.asyncio import AsyncEngine

from app.media.errors import MediaNotFoundError
from app.media.models import Photo

PHOTO_LIFETIME = timedelta(minutes=10)


async def store_photo(engine: AsyncEngine, content: bytes) -> str:
    """Store `content` and return its media id, which is also the only credential for it."""
    media_id = secrets.token_urlsafe()
    statement = insert(Photo).values(
        id=media_id, content=content, expires_at=func.now() + PHOTO_LIFETIME
    )
    async with engine.begin() as connection:
        await connection.execute(statement)
    return media_id


async def consume_photos(engine: AsyncEngine, media_ids: Sequence[str]) -> list[bytes]:
    """Delete and return the photos in the order of `media_ids`.

    If one is missing, the others are still deleted.
    """
    if not media_ids:
        return []
    statement = (
        delete(Photo)
        .where(Photo.id.in_(media_ids))
        .returning(Photo.id, Photo.content, Photo.expires_at <= func.now())
    )
    async with engine.begin() as connection:
        rows = (await connection.execute(statement)).all()

    content_by_id = {media_id: content for media_id, content, is_expired in rows if not is_expired}
    for index, media_id in enumerate(media_ids):
        if media_id not in content_by_id:
            raise MediaNotFoundError(f"mediaIds[{index}] is unknown, expired or already used")
    return [content_by_id[media_id] for media_id in media_ids]


def delete_expired_photos(connection: Connection) -> None:
    connection.execute(delete(Photo).where(Photo.expires_at <= func.now()))
