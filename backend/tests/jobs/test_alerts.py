from functools import partial
from threading import Thread

import pytest

from harness.database import Database
from splitframe_server.jobs.disk_space import report_low_disk_space
from splitframe_server.jobs.scheduler import run_job
from tests.support.fake_smtp_server import FakeSmtpServer


async def raise_error(context):
    raise RuntimeError("expected failure")


@pytest.fixture
def smtp_server():
    with FakeSmtpServer() as server:
        Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}).start()
        yield server
        server.shutdown()


@pytest.fixture
def run_job_with_smtp(run_with_context, smtp_server):
    host, port = smtp_server.server_address
    return partial(
        run_with_context,
        run_job,
        smtp_host=host,
        smtp_port=port,
        smtp_starttls=False,
        alert_sender="server@example.com",
        alert_recipient="operator@example.com",
    )


def test_mails_the_operator_when_a_job_fails(run_job_with_smtp, smtp_server):
    run_job_with_smtp(raise_error)

    [message] = smtp_server.messages
    assert message["To"] == "operator@example.com"
    assert message["Subject"] == "[Splitframe] Job raise_error failed"
    assert message.get_content().strip() == "RuntimeError: expected failure"


def test_mails_the_operator_when_the_database_is_unavailable(
    run_job_with_smtp, smtp_server, database
):
    run_job_with_smtp(raise_error, database_url=Database(f"{database.name}_missing").url)

    [message] = smtp_server.messages
    assert message.get_content().startswith("OperationalError")


@pytest.mark.parametrize(
    ("threshold_bytes", "expected_subjects"), [(2**62, ["[Splitframe] Storage is low"]), (0, [])]
)
def test_mails_the_operator_only_below_the_free_space_threshold(
    run_job_with_smtp, smtp_server, threshold_bytes, expected_subjects
):
    run_job_with_smtp(report_low_disk_space, low_disk_alert_bytes=threshold_bytes)

    assert [message["Subject"] for message in smtp_server.messages] == expected_subjects


def test_sends_a_repeated_alert_once(run_job_with_smtp, smtp_server):
    run_job_with_smtp(raise_error)
    run_job_with_smtp(raise_error)

    assert len(smtp_server.messages) == 1


def test_authenticates_with_the_configured_credentials(run_job_with_smtp, smtp_server):
    run_job_with_smtp(raise_error, smtp_username="username", smtp_password="password")

    assert smtp_server.logins == [("username", "password")]


def test_sends_no_credentials_if_starttls_is_unavailable(run_job_with_smtp, smtp_server, caplog):
    run_job_with_smtp(raise_error, smtp_starttls=True, smtp_username="username")

    assert smtp_server.logins == []
    assert "STARTTLS extension not supported" in caplog.text


def test_logs_a_failure_when_smtp_is_not_configured(run_with_context, caplog):
    run_with_context(run_job, raise_error)

    assert caplog.messages == ["Job raise_error failed"]
