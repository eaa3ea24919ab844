"""The API under uvicorn in a thread: real sockets without the cost of a process."""

from contextlib import contextmanager
from threading import Thread

import uvicorn

from harness.api_client import create_http_client
from harness.processes import HOST, find_free_port, wait_until
from splitframe_server.main import create_app


@contextmanager
def run_server_thread(settings):
    """Yield an HTTP client for a server that runs with `settings`."""
    port = find_free_port()
    config = uvicorn.Config(
        create_app(settings), host=HOST, port=port, log_config=None, timeout_graceful_shutdown=1
    )
    server = uvicorn.Server(config)
    thread = Thread(target=server.run)
    thread.start()
    try:
        wait_until(lambda: server.started or not thread.is_alive())
        with create_http_client(port) as http:
            yield http
    finally:
        server.should_exit = True
        thread.join()
