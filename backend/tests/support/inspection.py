"""Extracts the values that assertions compare."""


def get_error(response):
    return response.status_code, response.json().get("code")


def list_remote_keys(install):
    return [item["remoteKey"] for item in install.list_backups().json()["items"]]


def get_used_bytes(install):
    return install.list_backups().json()["usedBytes"]


def get_offset(install, video_id):
    return install.get_status(video_id).json()["offset"]


def list_files(directory, pattern="*"):
    return sorted(path for path in directory.rglob(pattern) if path.is_file())
