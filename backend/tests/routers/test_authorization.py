"""The operations come from the OpenAPI document, so a new one is covered automatically."""

from dataclasses import replace

import jwt
import pytest

from harness.api_client import register_install
from splitframe_server.api import SplitframeApi
from tests.support.events import connect_websocket, receive_close_code, send_token
from tests.support.inspection import get_error
from tests.support.samples import VIDEO_ID, create_metadata

PUBLIC_OPERATION_IDS = {"registerInstall", "createToken", "getHealth"}
PROTECTED_OPERATIONS = [
    (method.upper(), path)
    for path, operations in SplitframeApi().openapi()["paths"].items()
    for method, operation in operations.items()
    if operation["operationId"] not in PUBLIC_OPERATION_IDS
]


def call_protected_operations(install, headers):
    errors = {}
    for method, path in PROTECTED_OPERATIONS:
        url = path.format(installId=install.id, videoId=VIDEO_ID)
        body = create_metadata() if method == "PUT" else None
        response = install.http.request(method, url, headers=headers, json=body)
        errors[method, path] = get_error(response)
    return errors


def decode_claims(install):
    return jwt.decode(install.access_token, options={"verify_signature": False})


def create_malformed_token(install, signing_key):
    return "malformed"


def create_expired_token(install, signing_key):
    return jwt.encode(decode_claims(install) | {"exp": 1}, signing_key)


def create_unsigned_token(install, signing_key):
    return jwt.encode(decode_claims(install), None, algorithm="none")


def create_token_with_another_key(install, signing_key):
    return jwt.encode(decode_claims(install), signing_key[::-1])


def create_token_of_another_install(install, signing_key):
    return register_install(install.http).access_token


def create_token_of_deleted_install(install, signing_key):
    install.delete_all_data()
    return install.access_token


def create_token_of_previous_registration(install, signing_key):
    install.delete_all_data()
    register_install(install.http, install.id, install.secret)
    return install.access_token


ERROR_BY_TOKEN_FACTORY = {
    create_malformed_token: (401, "invalid_token"),
    create_expired_token: (401, "invalid_token"),
    create_unsigned_token: (401, "invalid_token"),
    create_token_with_another_key: (401, "invalid_token"),
    create_token_of_another_install: (403, "forbidden"),
    create_token_of_deleted_install: (401, "invalid_token"),
    create_token_of_previous_registration: (401, "invalid_token"),
}


def test_every_protected_operation_rejects_a_missing_token(install):
    errors = call_protected_operations(install, headers={})

    assert list(errors.values()) == [(401, "invalid_token")] * 7


@pytest.mark.parametrize(("create_token", "expected_error"), ERROR_BY_TOKEN_FACTORY.items())
def test_every_protected_operation_rejects_an_invalid_token(
    install, base_settings, create_token, expected_error
):
    install = replace(install, access_token=create_token(install, base_settings["signing_key"]))

    errors = call_protected_operations(install, install.authorization_header)

    assert errors == dict.fromkeys(PROTECTED_OPERATIONS, expected_error)


@pytest.mark.parametrize("create_token", ERROR_BY_TOKEN_FACTORY)
def test_websocket_rejects_an_invalid_token(install, base_settings, create_token):
    with connect_websocket(install) as websocket:
        send_token(websocket, create_token(install, base_settings["signing_key"]))

        assert receive_close_code(websocket) == 4401
