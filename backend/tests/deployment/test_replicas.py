"""Two server processes on one database and one storage directory."""

from concurrent.futures import ThreadPoolExecutor
from dataclasses import replace
from uuid import uuid4

import pytest

from harness.api_client import register_install
from harness.paused_upload import PausedUpload
from tests.support.events import receive_event, subscribe_to_events
from tests.support.inspection import get_error, list_files
from tests.support.samples import CLIP, VIDEO_ID


@pytest.fixture(scope="module")
def replica_clients(start_process):
    return [start_process(quota_bytes=3500, max_registrations_per_hour=1)[1] for _ in range(2)]


@pytest.fixture
def first_replica(replica_clients, delete_stored_data):
    return register_install(replica_clients[0])


@pytest.fixture
def second_replica(replica_clients, first_replica):
    """The same install and token as `first_replica`, connected to the other process."""
    return replace(first_replica, http=replica_clients[1])


def test_chunks_can_alternate_between_replicas(first_replica, second_replica):
    first_replica.upload_chunk(VIDEO_ID, CLIP, 0, 400)
    second_replica.upload_chunk(VIDEO_ID, CLIP, 400, 800)
    first_replica.upload_chunk(VIDEO_ID, CLIP, 800, 1000)

    assert second_replica.download_clip(VIDEO_ID).content == CLIP


def test_events_reach_subscribers_of_the_other_replica(first_replica, second_replica):
    with subscribe_to_events(second_replica) as websocket:
        first_replica.upload_clip(VIDEO_ID, CLIP)

        assert [receive_event(websocket)["type"] for _ in range(2)] == ["usage", "backupStored"]


def test_replicas_share_the_quota(first_replica, second_replica):
    replicas = [first_replica, second_replica] * 10
    uploads = [PausedUpload(replica, uuid4(), CLIP) for replica in replicas]

    with ThreadPoolExecutor(max_workers=20) as executor:
        responses = list(executor.map(PausedUpload.finish_request, uploads))

    assert sorted(response.status_code for response in responses) == [200] * 3 + [413] * 17


def test_replicas_share_the_rate_limits(second_replica):
    response = second_replica.http.put(f"/installs/{uuid4()}", json={"secret": uuid4().hex})

    assert get_error(response) == (429, "rate_limited")


def test_deletion_rejects_an_upload_in_flight_on_the_other_replica(
    first_replica, second_replica, storage_directory
):
    upload = PausedUpload(second_replica, VIDEO_ID, CLIP)

    first_replica.delete_all_data()

    assert get_error(upload.finish_request()) == (401, "invalid_token")
    assert list_files(storage_directory) == []
