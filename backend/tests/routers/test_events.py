import time
from dataclasses import replace

import pytest

from harness.api_client import register_install
from splitframe_server.routers import events
from splitframe_server.services.tokens import verify_access_token
from tests.support.events import (
    connect_websocket,
    receive_close_code,
    receive_event,
    send_token,
    subscribe_to_events,
)
from tests.support.samples import CLIP, VIDEO_ID

QUOTA = {"quotaBytes": 50_000_000_000}


def terminate_listener_connections(database):
    database.execute_sql(
        "SELECT pg_terminate_backend(pid) FROM pg_stat_activity "
        "WHERE datname = current_database() AND starts_with(query, 'LISTEN')"
    )


def test_sends_the_usage_after_authentication(install):
    install.upload_clip(VIDEO_ID, CLIP)

    with connect_websocket(install) as websocket:
        send_token(websocket, install.access_token)

        assert receive_event(websocket) == {"type": "usage", "usedBytes": 1000, **QUOTA}


def test_sends_events_when_an_upload_starts_and_is_stored(install):
    with subscribe_to_events(install) as websocket:
        install.upload_clip(VIDEO_ID, CLIP)

        assert [receive_event(websocket), receive_event(websocket)] == [
            {"type": "usage", "usedBytes": 1000, **QUOTA},
            {"type": "backupStored", "remoteKey": str(VIDEO_ID), "usedBytes": 1000, **QUOTA},
        ]


def test_sends_an_event_when_a_backup_is_deleted(install):
    install.upload_clip(VIDEO_ID, CLIP)

    with subscribe_to_events(install) as websocket:
        install.delete_backup(VIDEO_ID)
        event = receive_event(websocket)

    assert event == {"type": "backupDeleted", "remoteKey": str(VIDEO_ID), "usedBytes": 0, **QUOTA}


def test_does_not_send_the_events_of_other_installs(http, install):
    with subscribe_to_events(install) as websocket:
        register_install(http).upload_clip(VIDEO_ID, CLIP)
        install.upload_clip(VIDEO_ID, CLIP[:7])

        assert receive_event(websocket)["usedBytes"] == 7


def test_ignores_an_unrecognized_notification(install, database):
    with subscribe_to_events(install) as websocket:
        database.execute_sql("NOTIFY splitframe_events, '{}'")
        install.upload_clip(VIDEO_ID, CLIP)

        assert receive_event(websocket)["usedBytes"] == 1000


@pytest.mark.parametrize("message", ["", "{}", '{"type": "authenticate"}', b"\x00"])
def test_closes_if_the_first_message_has_no_token(install, message):
    with connect_websocket(install) as websocket:
        websocket.send(message)

        assert receive_close_code(websocket) == 4401


def test_closes_after_the_authentication_timeout(install, monkeypatch):
    monkeypatch.setattr(events, "AUTHENTICATION_TIMEOUT_SECONDS", 0)

    with connect_websocket(install) as websocket:
        assert receive_close_code(websocket) == 4401


def test_closes_when_the_token_expires_after_authentication(install, monkeypatch):
    def verify_expiring_token(*arguments):
        return replace(verify_access_token(*arguments), expires_at=time.time())

    monkeypatch.setattr(events, "verify_access_token", verify_expiring_token)

    with subscribe_to_events(install) as websocket:
        assert receive_close_code(websocket) == 4401


def test_closes_when_the_account_is_deleted(install):
    with subscribe_to_events(install) as websocket:
        install.delete_all_data()

        assert receive_close_code(websocket) == 4401


def test_asks_the_client_to_reconnect_when_the_listener_connection_is_lost(install, database):
    with subscribe_to_events(install) as websocket:
        terminate_listener_connections(database)

        assert receive_close_code(websocket) == 1013


def test_delivers_events_to_a_client_that_reconnects(install, database):
    with subscribe_to_events(install) as websocket:
        terminate_listener_connections(database)
        receive_close_code(websocket)

    with subscribe_to_events(install) as websocket:
        install.upload_clip(VIDEO_ID, CLIP)

        assert receive_event(websocket)["usedBytes"] == 1000
