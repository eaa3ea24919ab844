"""Server processes on the loopback interface."""

import os
import socket
import subprocess
import sys
import time
from collections.abc import Callable, Iterator, Mapping
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path

from harness.database import BACKEND_DIRECTORY

HOST = "127.0.0.1"
TIMEOUT_SECONDS = 60
POLL_INTERVAL_SECONDS = 0.01


@dataclass(frozen=True)
class ServerProcess:
    process: subprocess.Popen[bytes]
    port: int
    log_path: Path

    def kill(self) -> None:
        self.process.kill()
        self.process.wait()


def wait_until(condition: Callable[[], object]) -> None:
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not condition():
        if time.monotonic() > deadline:
            raise TimeoutError(f"The condition was still false after {TIMEOUT_SECONDS} s")
        time.sleep(POLL_INTERVAL_SECONDS)


def find_free_port() -> int:
    with socket.create_server((HOST, 0)) as listener:
        return int(listener.getsockname()[1])


@contextmanager
def run_server_process(
    command: list[str], port: int, log_directory: Path, environment: Mapping[str, str]
) -> Iterator[ServerProcess]:
    """Run `command`, wait until it accepts connections on `port`, and terminate it afterwards."""
    log_path = log_directory / f"server-{port}.log"
    with log_path.open("wb") as log:
        process = subprocess.Popen(
            command,
            cwd=BACKEND_DIRECTORY,
            env={**os.environ, **environment},
            stdout=log,
            stderr=log,
        )

    def is_listening() -> bool:
        if process.poll() is not None:
            raise RuntimeError(f"{command[0]} exited during startup:\n{log_path.read_text()}")
        with socket.socket() as probe:
            return probe.connect_ex((HOST, port)) == 0

    try:
        wait_until(is_listening)
        yield ServerProcess(process, port, log_path)
    finally:
        process.terminate()
        process.wait()


@contextmanager
def run_api_process(settings: Mapping[str, object], log_directory: Path) -> Iterator[ServerProcess]:
    """Run the API under uvicorn, with `settings` as its environment variables."""
    port = find_free_port()
    command = [sys.executable, "-m", "uvicorn", "splitframe_server.main:create_app", "--factory"]
    command += ["--host", HOST, "--port", str(port), "--timeout-graceful-shutdown", "5"]
    environment = {name.upper(): str(value) for name, value in settings.items()}
    with run_server_process(command, port, log_directory, environment) as server:
        yield server
