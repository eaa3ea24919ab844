import pytest

PREVIEW_ORIGIN = "http://localhost:8081"


def send_preflight(http, origin):
    headers = {
        "Origin": origin,
        "Access-Control-Request-Method": "PUT",
        "Access-Control-Request-Headers": (
            "authorization,content-digest,content-range,content-type,range"
        ),
    }
    return http.options("/tokens", headers=headers)


@pytest.fixture
def development_http(start_server):
    return start_server(environment="development", cors_origins=PREVIEW_ORIGIN)


def test_allows_the_request_headers_of_the_preview(development_http):
    response = send_preflight(development_http, PREVIEW_ORIGIN)

    assert response.status_code == 200
    assert response.headers["Access-Control-Allow-Origin"] == PREVIEW_ORIGIN


def test_exposes_response_headers_to_the_preview(development_http):
    response = development_http.get("/health", headers={"Origin": PREVIEW_ORIGIN})

    exposed_headers = response.headers["Access-Control-Expose-Headers"]
    assert exposed_headers == "Accept-Ranges, Content-Range, ETag, Retry-After"


def test_does_not_allow_other_origins(development_http):
    response = send_preflight(development_http, "http://localhost:9999")

    assert "Access-Control-Allow-Origin" not in response.headers


def test_allows_no_origin_in_production(http):
    assert "Access-Control-Allow-Origin" not in send_preflight(http, PREVIEW_ORIGIN).headers


def test_forbids_caching(install):
    assert install.list_backups().headers["Cache-Control"] == "no-store"
