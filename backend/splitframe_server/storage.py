"""Clip files on the shared volume.

    <STORAGE_DIRECTORY>/installs/<install ID>/<video ID>/
        clip                the stored clip
        partial             the verified prefix of a clip that is being uploaded
        <random>.staging    a large request body that is not verified yet

Paths are built from `UUID` objects only, so no client input can name a file elsewhere. Callers
hold the install's lock while they create, rename or delete anything in its directory.
"""

import os
import shutil
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from pathlib import Path
from typing import BinaryIO
from uuid import UUID, uuid4

STAGING_SUFFIX = ".staging"


class BackupFiles:
    """The directory of one backup. Methods block, so call them in a worker thread."""

    def __init__(self, directory: Path) -> None:
        self.directory = directory
        self.clip_path = directory / "clip"
        self.partial_path = directory / "partial"

    def create_empty_directory(self) -> None:
        self.delete_directory()
        self.directory.mkdir(parents=True)

    def delete_directory(self) -> None:
        _delete_tree(self.directory)

    def get_received_bytes(self) -> int:
        """Return the length of the verified prefix, which survives a killed process."""
        for path in (self.partial_path, self.clip_path):
            # Opening the file makes NFS revalidate its cached size, which stat() does not.
            with suppress(FileNotFoundError), path.open("rb", buffering=0) as file:
                return file.seek(0, os.SEEK_END)
        return 0

    def get_last_write_time(self) -> float:
        """Return the latest modification time of any file as a POSIX timestamp, or 0."""
        write_times = [0.0]
        for path in self.directory.glob("*"):
            with suppress(FileNotFoundError):
                write_times.append(path.stat().st_mtime)
        return max(write_times)

    def write_chunk(self, offset: int, blocks: list[bytes]) -> None:
        with self._open_partial_file(offset) as file:
            file.writelines(blocks)

    def create_staging_file(self) -> Path:
        """Create an empty staging file and delete the others, which aborts their requests."""
        self.delete_staging_files()
        path = self.directory / f"{uuid4()}{STAGING_SUFFIX}"
        path.touch()
        return path

    def merge_staging_file(self, offset: int, staging_path: Path) -> None:
        if offset == 0:
            staging_path.replace(self.partial_path)
            return
        with staging_path.open("rb") as source, self._open_partial_file(offset) as destination:
            shutil.copyfileobj(source, destination)

    def delete_staging_files(self) -> None:
        for path in self.directory.glob(f"*{STAGING_SUFFIX}"):
            path.unlink(missing_ok=True)

    def commit_clip(self) -> None:
        """Make the complete partial file durable and rename it. Safe to repeat after a crash."""
        if self.partial_path.exists():
            sync_path(self.partial_path)
            self.partial_path.replace(self.clip_path)
        self.delete_staging_files()
        # The video, install and root directories can each hold an entry that is not yet durable.
        for directory in self.clip_path.parents[:3]:
            sync_path(directory)

    @contextmanager
    def _open_partial_file(self, offset: int) -> Iterator[BinaryIO]:
        descriptor = os.open(self.partial_path, os.O_WRONLY | os.O_CREAT, 0o666)
        with os.fdopen(descriptor, "wb") as file:
            file.seek(offset)
            yield file


class ClipStorage:
    """The storage directory. Methods that access the disk block."""

    def __init__(self, storage_directory: Path) -> None:
        self._root = storage_directory / "installs"

    def create_root_directory(self) -> None:
        self._root.mkdir(mode=0o700, parents=True, exist_ok=True)

    def get_backup_files(self, install_id: UUID, video_id: UUID) -> BackupFiles:
        return BackupFiles(self._root / str(install_id) / str(video_id))

    def get_free_bytes(self) -> int:
        return shutil.disk_usage(self._root).free

    def list_install_ids(self) -> list[UUID]:
        return _list_uuid_directories(self._root)

    def list_video_ids(self, install_id: UUID) -> list[UUID]:
        return _list_uuid_directories(self._root / str(install_id))

    def delete_install_directory(self, install_id: UUID) -> None:
        _delete_tree(self._root / str(install_id))


def sync_path(path: Path) -> None:
    """Flush a file's content, or a directory's entries, to the disk."""
    descriptor = os.open(path, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)


def _delete_tree(directory: Path) -> None:
    if not directory.exists():
        return
    # A failed request removes its staging file without the lock, which can interrupt rmtree.
    while directory.exists():
        with suppress(FileNotFoundError):
            shutil.rmtree(directory)
    sync_path(directory.parent)


def _list_uuid_directories(parent: Path) -> list[UUID]:
    ids = []
    for path in parent.glob("*/"):
        with suppress(ValueError):
            ids.append(UUID(path.name))
    return ids
