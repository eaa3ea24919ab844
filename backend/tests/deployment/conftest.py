from contextlib import ExitStack

import pytest

from harness.api_client import create_http_client
from harness.processes import run_api_process


@pytest.fixture(scope="module")
def start_process(base_settings, tmp_path_factory):
    """Starts a server process that lasts for the module, and returns it with its HTTP client."""
    log_directory = tmp_path_factory.mktemp("logs")
    with ExitStack() as stack:

        def start_process(**overrides):
            server = stack.enter_context(run_api_process(base_settings | overrides, log_directory))
            return server, stack.enter_context(create_http_client(server.port))

        yield start_process
