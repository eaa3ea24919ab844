from collections.abc import Mapping
from contextlib import closing
from http.client import HTTPConnection
from uuid import UUID

from httpx2 import Response

from harness.api_client import InstallClient
from harness.processes import HOST, TIMEOUT_SECONDS


class PausedUpload:
    """An upload request that has sent `body[:pause_offset]`: by default, all but the last byte."""

    def __init__(
        self,
        install: InstallClient,
        video_id: UUID,
        body: bytes,
        headers: Mapping[str, str] | None = None,
        pause_offset: int = -1,
    ) -> None:
        self._unsent_body = body[pause_offset:]
        self._connection = HTTPConnection(HOST, install.http.base_url.port, timeout=TIMEOUT_SECONDS)
        self._connection.request(
            "PUT",
            install.get_backup_path(video_id),
            body[:pause_offset],
            {**install.authorization_header, **(headers or {}), "Content-Length": str(len(body))},
        )

    def finish_request(self) -> Response:
        self._connection.send(self._unsent_body)
        return self.read_response()

    def read_response(self) -> Response:
        with closing(self._connection):
            response = self._connection.getresponse()
            return Response(response.status, content=response.read())

    def close(self) -> None:
        self._connection.close()
