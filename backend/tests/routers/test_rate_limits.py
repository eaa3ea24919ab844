from uuid import uuid4

import pytest

from harness.api_client import register_install
from splitframe_server.services.rate_limits import get_client_network
from tests.support.inspection import get_error


def send_registration(http, forwarded_for="192.0.2.1"):
    """The test connects from loopback, which uvicorn trusts as a proxy by default."""
    headers = {"X-Forwarded-For": forwarded_for}
    return http.put(f"/installs/{uuid4()}", json={"secret": uuid4().hex}, headers=headers)


@pytest.fixture
def exhausted_http(start_server):
    """A server on which the address 192.0.2.1 has used its only registration."""
    http = start_server(max_registrations_per_hour=1)
    send_registration(http).raise_for_status()
    return http


def test_rejects_registrations_above_the_limit(exhausted_http):
    response = send_registration(exhausted_http)

    assert get_error(response) == (429, "rate_limited")
    assert 0 < response.json()["retryAfterSeconds"] == int(response.headers["Retry-After"]) <= 3600


def test_accepts_registrations_after_the_window_expires(exhausted_http, database):
    database.execute_sql("UPDATE rate_limit_counters SET expires_at = now()")

    assert send_registration(exhausted_http).status_code == 204


def test_counts_each_client_behind_a_proxy_separately(exhausted_http):
    assert send_registration(exhausted_http, "192.0.2.2").status_code == 204


def test_ignores_an_address_that_the_client_added_to_x_forwarded_for(exhausted_http):
    assert send_registration(exhausted_http, "192.0.2.2, 192.0.2.1").status_code == 429


def test_rejects_token_requests_above_the_limit(start_server):
    http = start_server(max_token_requests_per_hour=1)
    install = register_install(http)

    response = http.post("/tokens", json={"installId": str(install.id), "secret": install.secret})

    assert get_error(response) == (429, "rate_limited")


def test_does_not_store_client_addresses(http, database):
    send_registration(http)

    [(key,)] = database.execute_sql("SELECT key FROM rate_limit_counters")

    assert "192.0.2.1" not in key


@pytest.mark.parametrize(
    ("address", "expected_network"),
    [
        ("192.0.2.1", "192.0.2.1"),
        ("::ffff:192.0.2.1", "192.0.2.1"),
        ("2001:db8:1:2:3:4:5:6", "2001:db8:1:2::/64"),
    ],
)
def test_groups_addresses_by_subscriber(address, expected_network):
    assert get_client_network(address) == expected_network
