"""Warns the operator before uploads reach the disk reserve."""

import asyncio
import logging

from splitframe_server.context import AppContext
from splitframe_server.jobs.alerts import send_alert

logger = logging.getLogger(__name__)


async def report_low_disk_space(context: AppContext) -> None:
    settings = context.settings
    free_bytes = await asyncio.to_thread(context.storage.get_free_bytes)
    if free_bytes >= settings.low_disk_alert_bytes:
        return
    text = (
        f"STORAGE_DIRECTORY has {free_bytes} bytes free, below "
        f"LOW_DISK_ALERT_BYTES={settings.low_disk_alert_bytes}. "
        f"Uploads are rejected at DISK_RESERVE_BYTES={settings.disk_reserve_bytes}."
    )
    logger.warning(text)
    await send_alert(context, "Storage is low", text)
