"""Runs the API on a free loopback port and a temporary database, for the app's sync tests."""

import os
import signal
import socket
import sys

import uvicorn
from sqlalchemy import make_url

from app.main import create_app
from dev.console_mailer import ConsoleMailer
from dev.prepare_database import drop_database, prepare_database
from dev.settings import DevSettings


def main() -> None:
    # The default action of SIGTERM would skip the `finally` block.
    signal.signal(signal.SIGTERM, lambda *_: sys.exit())
    url = make_url(DevSettings().database_url).set(database=f"quadrille_temporary_{os.getpid()}")
    settings = DevSettings(
        database_url=url.render_as_string(hide_password=False),
        sign_in_requests_per_client_per_hour=100_000,
    )
    prepare_database(settings.database_url)
    try:
        app = create_app(settings, provider=None, mailer=ConsoleMailer())
        # asyncio sets TCP_NODELAY only on sockets that name their protocol.
        with socket.socket(proto=socket.IPPROTO_TCP) as listener:
            listener.bind(("127.0.0.1", 0))
            listener.listen()
            print(f"http://127.0.0.1:{listener.getsockname()[1]}", flush=True)
            # Node reuses idle connections, and misses their closing while SQLite blocks its thread.
            config = uvicorn.Config(app, log_level="warning", timeout_keep_alive=3600)
            uvicorn.Server(config).run([listener])
    finally:
        drop_database(settings.database_url)


if __name__ == "__main__":
    main()
