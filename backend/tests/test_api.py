import json
import re

from splitframe_server.errors import STATUS_BY_ERROR_CODE, ErrorCode
from splitframe_server.export_openapi import OPENAPI_PATH, render_openapi_document
from tests.support.inspection import get_error


def test_committed_openapi_document_is_current():
    """To fix a failure, run `python -m splitframe_server.export_openapi`."""
    assert OPENAPI_PATH.read_text(encoding="utf-8") == render_openapi_document()


def test_openapi_document_defines_the_websocket_messages_and_every_referenced_schema():
    document = render_openapi_document()

    referenced_names = set(re.findall(r"#/components/schemas/([\w-]+)", document))

    defined_names = json.loads(document)["components"]["schemas"].keys()
    assert defined_names == referenced_names | {"AuthenticateMessage", "ServerEvent"}


def test_every_declared_error_response_has_the_same_schema():
    paths = json.loads(render_openapi_document())["paths"]

    references = {
        response["content"]["application/json"]["schema"]["$ref"]
        for operations in paths.values()
        for operation in operations.values()
        for status, response in operation["responses"].items()
        if int(status) >= 400
    }

    assert references == {"#/components/schemas/ErrorResponse"}


def test_every_error_code_has_a_status():
    assert STATUS_BY_ERROR_CODE.keys() == set(ErrorCode)


def test_unknown_path_returns_an_error_response(http):
    assert get_error(http.get("/unknown")) == (404, "not_found")


def test_unsupported_method_returns_an_error_response(http):
    assert get_error(http.get("/tokens")) == (405, "method_not_allowed")
