"""Runs the API on a free loopback port and a temporary database, for the app's sync tests."""

import signal
import socket
import sys

import uvicorn

from app.main import create_app
from dev.console_mailer import ConsoleMailer
from dev.prepare_database import create_temporary_database
from dev.settings import DevSettings


def main() -> None:
    # The default action of SIGTERM would leave the database behind.
    signal.signal(signal.SIGTERM, lambda *_: sys.exit())
    with create_temporary_database() as database_url:
        settings = DevSettings(
            database_url=database_url, sign_in_requests_per_client_per_hour=100_000
        )
        app = create_app(settings, provider=None, mailer=ConsoleMailer())
        # asyncio sets TCP_NODELAY only on sockets that name their protocol.
        with socket.socket(proto=socket.IPPROTO_TCP) as listener:
            listener.bind(("127.0.0.1", 0))
            listener.listen()
            print(f"http://127.0.0.1:{listener.getsockname()[1]}", flush=True)
            # Node reuses idle connections, and misses their closing while SQLite blocks its thread.
            config = uvicorn.Config(app, log_level="warning", timeout_keep_alive=3600)
            uvicorn.Server(config).run([listener])


if __name__ == "__main__":
    main()
