"""A client for the events WebSocket."""

import json
from contextlib import contextmanager

import pytest
from websockets.exceptions import ConnectionClosed
from websockets.sync.client import connect

from harness.processes import HOST, TIMEOUT_SECONDS


def connect_websocket(install):
    return connect(f"ws://{HOST}:{install.http.base_url.port}/events/{install.id}", proxy=None)


def send_token(websocket, access_token):
    websocket.send(json.dumps({"type": "authenticate", "accessToken": access_token}))


def receive_event(websocket):
    return json.loads(websocket.recv(TIMEOUT_SECONDS))


def receive_close_code(websocket):
    with pytest.raises(ConnectionClosed) as error:
        websocket.recv(TIMEOUT_SECONDS)
    return error.value.rcvd.code


@contextmanager
def subscribe_to_events(install):
    """Yield an authenticated WebSocket whose initial usage event has been consumed."""
    with connect_websocket(install) as websocket:
        send_token(websocket, install.access_token)
        receive_event(websocket)
        yield websocket
