"""Clip files on the shared volume.

    <STORAGE_DIRECTORY>/installs/<install ID>/<video ID>/
        clip                                  the stored clip
        <registration ID>-<clip size>.partial the verified prefix of a clip being uploaded
        <random>.staging                      a large request body that is not verified yet

Paths are built from `UUID` objects and integers only, so no client input can name a file
elsewhere. Callers hold the install's lock while they create or rename a file, or delete a
directory. Functions that access the disk block, so call them in a worker thread.
"""

import os
import shutil
import sys
from contextlib import suppress
from pathlib import Path
from uuid import UUID, uuid4

STAGING_SUFFIX = ".staging"


class BackupDirectory:
    def __init__(self, path: Path) -> None:
        self.path = path
        self.clip_path = path / "clip"

    def delete_tree(self) -> None:
        _delete_tree(self.path)

    def get_last_write_time(self) -> float:
        """Return the latest modification time of any file as a POSIX timestamp, or 0."""
        write_times = [0.0]
        for path in self.path.glob("*"):
            with suppress(FileNotFoundError):
                write_times.append(path.stat().st_mtime)
        return max(write_times)

    def create_staging_file(self) -> Path:
        """Create an empty staging file and delete the others, which aborts their requests."""
        self.delete_staging_files()
        path = self.path / f"{uuid4()}{STAGING_SUFFIX}"
        path.touch()
        return path

    def delete_staging_files(self) -> None:
        for path in self.path.glob(f"*{STAGING_SUFFIX}"):
            path.unlink(missing_ok=True)


class PartialFile:
    """The verified prefix of a clip.

    The file is created when `clip_size` bytes of quota are reserved for `registration_id`, and is
    deleted with the backup or the account. Its existence therefore authorizes further writes.
    """

    def __init__(self, directory: BackupDirectory, registration_id: UUID, clip_size: int) -> None:
        self.directory = directory
        self._path = directory.path / f"{registration_id}-{clip_size}.partial"

    def create_file(self) -> None:
        """Replace the directory's content with an empty partial file."""
        self.directory.delete_tree()
        self.directory.path.mkdir(parents=True)
        self._path.touch()

    def get_received_bytes(self) -> int | None:
        """Return the file's length, also after `commit_clip` renamed it, or None if absent."""
        for path in (self._path, self.directory.clip_path):
            # Opening the file makes NFS revalidate its cached size, which stat() does not.
            with suppress(FileNotFoundError), path.open("rb") as file:
                return file.seek(0, os.SEEK_END)
        return None

    def try_append_chunk(self, offset: int, blocks: list[bytes]) -> bool:
        """Write `blocks` only if the file exists and is exactly `offset` bytes long."""
        with suppress(FileNotFoundError), self._path.open("r+b") as file:
            if file.seek(0, os.SEEK_END) == offset:
                file.writelines(blocks)
                start_writeback(file.fileno())
                return True
        return False

    def write_chunk(self, offset: int, blocks: list[bytes]) -> None:
        with self._path.open("r+b") as file:
            file.seek(offset)
            file.writelines(blocks)

    def merge_staging_file(self, offset: int, staging_path: Path) -> None:
        if offset == 0:
            staging_path.replace(self._path)
            return
        with staging_path.open("rb") as source, self._path.open("r+b") as destination:
            destination.seek(offset)
            shutil.copyfileobj(source, destination)

    def commit_clip(self) -> None:
        """Make the complete file durable and rename it. Safe to repeat after a crash."""
        clip_path = self.directory.clip_path
        if self._path.exists():
            sync_path(self._path)
            self._path.replace(clip_path)
        self.directory.delete_staging_files()
        # The video, install and root directories can each hold an entry that is not yet durable.
        for parent in clip_path.parents[:3]:
            sync_path(parent)


class ClipStorage:
    def __init__(self, storage_directory: Path) -> None:
        self._root = storage_directory / "installs"

    def create_root_directory(self) -> None:
        self._root.mkdir(mode=0o700, parents=True, exist_ok=True)

    def get_backup_directory(self, install_id: UUID, video_id: UUID) -> BackupDirectory:
        return BackupDirectory(self._root / str(install_id) / str(video_id))

    def get_free_bytes(self) -> int:
        return shutil.disk_usage(self._root).free

    def list_install_ids(self) -> list[UUID]:
        return _list_uuid_directories(self._root)

    def list_video_ids(self, install_id: UUID) -> list[UUID]:
        return _list_uuid_directories(self._root / str(install_id))

    def delete_install_directory(self, install_id: UUID) -> None:
        _delete_tree(self._root / str(install_id))


def start_writeback(descriptor: int) -> None:
    """Make Linux start writing the file's dirty pages, so that the final fsync is short."""
    if sys.platform == "linux":
        os.posix_fadvise(descriptor, 0, 0, os.POSIX_FADV_DONTNEED)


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
