"""A client that calls the API as the app does."""

import base64
import hashlib
import secrets
from collections.abc import Mapping
from dataclasses import dataclass
from uuid import UUID, uuid4

from httpx2 import Client, Limits, Response

from harness.processes import HOST, TIMEOUT_SECONDS


def create_http_client(port: int) -> Client:
    return Client(
        base_url=f"http://{HOST}:{port}",
        timeout=TIMEOUT_SECONDS,
        # Shorter than uvicorn's 5 s, so that no request uses a connection that is being closed.
        limits=Limits(keepalive_expiry=2),
        trust_env=False,
    )


def format_content_digest(body: bytes | memoryview) -> str:
    return f"sha-256=:{base64.b64encode(hashlib.sha256(body).digest()).decode()}:"


def create_chunk_headers(clip: bytes | memoryview, start: int, end: int) -> dict[str, str]:
    return {
        "Content-Range": f"bytes {start}-{end - 1}/{len(clip)}",
        "Content-Digest": format_content_digest(clip[start:end]),
    }


@dataclass(frozen=True)
class InstallClient:
    http: Client
    id: UUID
    secret: str
    access_token: str

    @property
    def authorization_header(self) -> dict[str, str]:
        return {"Authorization": f"Bearer {self.access_token}"}

    def get_backup_path(self, video_id: UUID | str) -> str:
        return f"/backup/{self.id}/{video_id}"

    def send_request(
        self,
        method: str,
        path: str,
        headers: Mapping[str, str] | None = None,
        content: bytes | None = None,
        json: object = None,
    ) -> Response:
        all_headers = {**self.authorization_header, **(headers or {})}
        return self.http.request(method, path, headers=all_headers, content=content, json=json)

    def upload_body(self, video_id: UUID, body: bytes, headers: Mapping[str, str]) -> Response:
        return self.send_request("PUT", self.get_backup_path(video_id), headers, body)

    def upload_clip(self, video_id: UUID, clip: bytes) -> Response:
        return self.upload_body(video_id, clip, {"Content-Digest": format_content_digest(clip)})

    def upload_chunk(self, video_id: UUID, clip: bytes, start: int, end: int) -> Response:
        return self.upload_body(video_id, clip[start:end], create_chunk_headers(clip, start, end))

    def get_status(self, video_id: UUID) -> Response:
        return self.send_request("GET", f"{self.get_backup_path(video_id)}/status")

    def save_metadata(self, video_id: UUID, metadata: object) -> Response:
        return self.send_request("PUT", f"{self.get_backup_path(video_id)}/metadata", json=metadata)

    def list_backups(self, query: str = "") -> Response:
        return self.send_request("GET", f"/backup/{self.id}?{query}")

    def download_clip(self, video_id: UUID, byte_range: str | None = None) -> Response:
        headers = {"Range": byte_range} if byte_range else None
        return self.send_request("GET", self.get_backup_path(video_id), headers)

    def delete_backup(self, video_id: UUID) -> Response:
        return self.send_request("DELETE", self.get_backup_path(video_id))

    def delete_all_data(self) -> Response:
        return self.send_request("DELETE", f"/data/{self.id}")


def register_install(
    http: Client, install_id: UUID | None = None, secret: str | None = None
) -> InstallClient:
    """Register an install, by default a new random one, and request its token."""
    install_id = install_id or uuid4()
    secret = secret or secrets.token_hex(32)
    http.put(f"/installs/{install_id}", json={"secret": secret}).raise_for_status()
    response = http.post("/tokens", json={"installId": str(install_id), "secret": secret})
    access_token = response.raise_for_status().json()["accessToken"]
    return InstallClient(http, install_id, secret, access_token)
