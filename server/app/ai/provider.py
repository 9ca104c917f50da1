from typing import Protocol

from app.config import Settings


class Provider(Protocol):
    pass


def create_provider(settings: Settings) -> Provider | None:
    return None
