"""Server processes on loopback, for tests and benchmarks."""

import os
import socket
import subprocess
import sys
import time
from collections.abc import Callable, Iterator, Mapping
from contextlib import AbstractContextManager, contextmanager
from dataclasses import dataclass
from pathlib import Path

import httpx2

SERVER_DIRECTORY = Path(__file__).parent.parent


@dataclass
class Server:
    process_id: int
    client: httpx2.Client


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return int(listener.getsockname()[1])


def wait_until(condition: Callable[[], bool], timeout_seconds: float = 60) -> None:
    deadline = time.monotonic() + timeout_seconds
    while not condition():
        if time.monotonic() > deadline:
            raise TimeoutError(f"condition is false after timeout_seconds={timeout_seconds}")
        time.sleep(0.1)


def is_healthy(client: httpx2.Client) -> bool:
    try:
        return client.get("/health").is_success
    except httpx2.ConnectError:
        return False


@contextmanager
def start_server(arguments: list[str], environment: Mapping[str, str]) -> Iterator[Server]:
    """Run `python -m *arguments --port N` on a free loopback port."""
    port = find_free_port()
    command = [sys.executable, "-m", *arguments, "--port", str(port)]
    with (
        subprocess.Popen(
            command, cwd=SERVER_DIRECTORY, env={**os.environ, **environment}
        ) as process,
        httpx2.Client(base_url=f"http://127.0.0.1:{port}", timeout=60, trust_env=False) as client,
    ):
        try:
            wait_until(lambda: is_healthy(client))
            yield Server(process.pid, client)
        finally:
            process.terminate()


def start_production_server(environment: Mapping[str, str]) -> AbstractContextManager[Server]:
    arguments = ["uvicorn", "--factory", "app.main:create_production_app", "--log-level", "warning"]
    return start_server(arguments, environment)
