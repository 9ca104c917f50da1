"""An SMTP server on loopback that keeps what it receives, for tests and benchmarks."""

import email.policy
import ssl
from collections.abc import Iterator
from contextlib import contextmanager
from email.message import EmailMessage
from typing import Any

import trustme
from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session

from dev.processes import find_free_port

SMTP_HOST = "127.0.0.1"


class Inbox:
    def __init__(self) -> None:
        self.messages: list[EmailMessage] = []

    async def handle_DATA(self, server: SMTP, session: Session, envelope: Envelope) -> str:  # noqa: N802 (aiosmtpd's hook name)
        content = envelope.original_content or b""
        self.messages.append(email.message_from_bytes(content, policy=email.policy.SMTP))
        return "250 OK"


def create_tls_context(authority: trustme.CA, host: str = SMTP_HOST) -> ssl.SSLContext:
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    authority.issue_cert(host).configure_cert(context)
    return context


@contextmanager
def start_smtp_server(inbox: Inbox, **controller_options: Any) -> Iterator[int]:  # noqa: ANN401
    """Yield the port of a server that delivers to `inbox`."""
    port = find_free_port()
    controller = Controller(inbox, SMTP_HOST, port, server_hostname=SMTP_HOST, **controller_options)
    controller.start()
    try:
        yield port
    finally:
        controller.stop()
