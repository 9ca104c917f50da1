from app.media.service import delete_expired_photos

__all__ = ["delete_expired_photos"]
