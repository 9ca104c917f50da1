import os
import socket
import subprocess
import sys

import httpx2
import pytest

from tests.conftest import JWT_SECRET


@pytest.fixture(scope="package")
def server_process(database_url, pytestconfig):
    """An HTTP client for a second server, in its own process, on the same database."""
    with socket.create_server(("127.0.0.1", 0)) as listener:
        command = [sys.executable, "-m", "uvicorn", "--factory", "app.main:create_production_app"]
        process = subprocess.Popen(
            [*command, "--fd", str(listener.fileno()), "--log-level", "warning"],
            cwd=pytestconfig.rootpath,
            env=os.environ | {"DATABASE_URL": database_url, "JWT_SECRET": JWT_SECRET},
            pass_fds=[listener.fileno()],
        )
        base_url = f"http://127.0.0.1:{listener.getsockname()[1]}"
    try:
        with httpx2.Client(base_url=base_url, timeout=60, trust_env=False) as http_client:
            http_client.get("/health").raise_for_status()
            yield http_client
    finally:
        process.terminate()
        process.wait()
