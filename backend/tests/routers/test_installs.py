from uuid import uuid4

import pytest

from harness.api_client import register_install
from tests.support.inspection import get_error

SECRET = "0123456789abcdef0123456789abcdef"


def test_repeated_registration_with_the_same_secret_keeps_tokens_valid(http, install):
    response = http.put(f"/installs/{install.id}", json={"secret": install.secret})

    assert response.status_code == 204
    assert install.list_backups().status_code == 200


def test_rejects_registration_with_another_secret(http, install):
    response = http.put(f"/installs/{install.id}", json={"secret": SECRET})

    assert get_error(response) == (409, "install_id_taken")


def test_rejected_registration_does_not_replace_the_secret(http, install):
    http.put(f"/installs/{install.id}", json={"secret": SECRET})

    response = http.post("/tokens", json={"installId": str(install.id), "secret": install.secret})

    assert response.status_code == 200


def test_stores_the_secret_as_an_argon2_hash(http, database):
    register_install(http, secret=SECRET)

    [(secret_hash,)] = database.execute_sql("SELECT secret_hash FROM installs")

    assert secret_hash.startswith("$argon2id$")
    assert SECRET not in secret_hash


@pytest.mark.parametrize("secret", ["0123456789", SECRET * 9, f"{SECRET}\x00", f"{SECRET}\n"])
def test_rejects_a_malformed_secret_without_echoing_it(http, secret):
    response = http.put(f"/installs/{uuid4()}", json={"secret": secret})

    assert get_error(response) == (422, "invalid_request")
    assert "0123456789" not in response.text


def test_returns_the_token_lifetime(http, install):
    response = http.post("/tokens", json={"installId": str(install.id), "secret": install.secret})

    assert response.json()["expiresInSeconds"] == 900


def test_rejects_a_token_request_with_an_incorrect_secret(http, install):
    response = http.post("/tokens", json={"installId": str(install.id), "secret": SECRET})

    assert get_error(response) == (401, "invalid_credentials")


def test_rejects_a_token_request_for_an_unknown_install(http):
    response = http.post("/tokens", json={"installId": str(uuid4()), "secret": SECRET})

    assert get_error(response) == (401, "invalid_credentials")
