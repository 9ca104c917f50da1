from typing import Protocol

from app.config import Settings


class Mailer(Protocol):
    pass


def create_mailer(settings: Settings) -> Mailer | None:
    return None
