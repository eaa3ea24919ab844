from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Header, Query, Request
from fastapi.responses import FileResponse

from splitframe_server.errors import ErrorCode
from splitframe_server.http.body_limit import BodyLimitRoute
from splitframe_server.http.dependencies import Claims, Context, VideoId
from splitframe_server.http.error_responses import TOKEN_ERROR_CODES, describe_errors
from splitframe_server.http.headers import (
    check_download_range,
    parse_chunk_range,
    parse_content_digest,
)
from splitframe_server.schemas.backups import BackupPage, BackupStatus, UploadProgress
from splitframe_server.schemas.metadata import BackupMetadata
from splitframe_server.services import backups, uploads
from splitframe_server.services.chunks import Chunk

CLIP_MEDIA_TYPE = "application/octet-stream"
CLIP_CONTENT = {CLIP_MEDIA_TYPE: {"schema": {"type": "string", "format": "binary"}}}

ContentRangeHeader = Annotated[
    str | None,
    Header(
        alias="Content-Range",
        description="`bytes <first>-<last>/<size>`. Without it, the body is the whole clip.",
    ),
]
ContentDigestHeader = Annotated[
    str | None,
    Header(alias="Content-Digest", description="`sha-256=:<base64>:` of this request's body."),
]
RangeHeader = Annotated[
    str | None, Header(alias="Range", description="One range, such as `bytes=0-1048575`.")
]

router = APIRouter(
    prefix="/backup/{installId}",
    tags=["backups"],
    route_class=BodyLimitRoute,
    responses=describe_errors(*TOKEN_ERROR_CODES, ErrorCode.INVALID_REQUEST),
)


@router.get("")
async def list_backups(
    context: Context,
    claims: Claims,
    cursor: Annotated[UUID | None, Query(description="The previous page's `nextCursor`.")] = None,
    limit: Annotated[int, Query(ge=1, le=100)] = 50,
) -> BackupPage:
    """Returns the usage and one page of stored backups, ordered by `remoteKey`."""
    return await backups.list_backups(context, claims, cursor, limit)


@router.put(
    "/{videoId}",
    openapi_extra={"requestBody": {"required": True, "content": CLIP_CONTENT}},
    responses=describe_errors(
        ErrorCode.DIGEST_MISMATCH,
        ErrorCode.LENGTH_MISMATCH,
        ErrorCode.OFFSET_MISMATCH,
        ErrorCode.SIZE_MISMATCH,
        ErrorCode.UPLOAD_ABORTED,
        ErrorCode.LENGTH_REQUIRED,
        ErrorCode.CLIP_TOO_LARGE,
        ErrorCode.QUOTA_EXCEEDED,
        ErrorCode.INSUFFICIENT_STORAGE,
    ),
)
async def upload_backup(
    request: Request,
    context: Context,
    claims: Claims,
    video_id: VideoId,
    content_range: ContentRangeHeader = None,
    content_digest: ContentDigestHeader = None,
) -> UploadProgress:
    """Uploads the whole clip or one chunk. Continue from `offset` until `remoteKey` is set.

    Repeating a chunk or an upload changes nothing. A chunk that would leave a gap is rejected with
    `offset_mismatch` and `expectedOffset`.
    """
    chunk = Chunk(
        range=parse_chunk_range(content_range, request.headers.get("Content-Length")),
        expected_sha256=parse_content_digest(content_digest),
        body=request.stream(),
    )
    return await uploads.ChunkUpload(context, claims, video_id, chunk).store_chunk()


@router.get("/{videoId}/status")
async def get_backup_status(context: Context, claims: Claims, video_id: VideoId) -> BackupStatus:
    """Returns the offset to resume from, which is 0 for an unknown video."""
    return await uploads.get_backup_status(context, claims, video_id)


@router.put(
    "/{videoId}/metadata",
    status_code=204,
    responses=describe_errors(ErrorCode.BODY_TOO_LARGE, ErrorCode.QUOTA_EXCEEDED),
)
async def save_backup_metadata(
    context: Context, claims: Claims, video_id: VideoId, metadata: BackupMetadata
) -> None:
    """Replaces the metadata. Accepted before, during and after the clip's upload."""
    await backups.save_metadata(context, claims, video_id, metadata)


@router.get(
    "/{videoId}",
    response_class=FileResponse,
    responses={
        200: {"description": "The whole clip", "content": CLIP_CONTENT},
        206: {"description": "The requested range", "content": CLIP_CONTENT},
        **describe_errors(ErrorCode.NOT_FOUND, ErrorCode.RANGE_NOT_SATISFIABLE),
    },
)
async def download_backup(
    context: Context, claims: Claims, video_id: VideoId, range_header: RangeHeader = None
) -> FileResponse:
    """Returns a stored clip, or one range of it."""
    clip_path, clip_stat = await backups.locate_stored_clip(context, claims, video_id)
    if range_header is not None:
        check_download_range(range_header, clip_stat.st_size)
    return FileResponse(clip_path, media_type=CLIP_MEDIA_TYPE, stat_result=clip_stat)


@router.delete("/{videoId}", status_code=204)
async def delete_backup(context: Context, claims: Claims, video_id: VideoId) -> None:
    """Deletes a stored or partial clip and its metadata. Idempotent."""
    await backups.delete_backup(context, claims, video_id)
