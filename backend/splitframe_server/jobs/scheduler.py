"""Schedules the jobs on every replica. An advisory lock lets one replica run each at a time."""

import logging
from collections.abc import Awaitable, Callable, Iterator
from contextlib import contextmanager
from datetime import UTC

from apscheduler.schedulers.asyncio import AsyncIOScheduler

from splitframe_server.context import AppContext
from splitframe_server.database import try_acquire_lock
from splitframe_server.jobs.alerts import send_alert
from splitframe_server.jobs.cleanup import clean_up_storage
from splitframe_server.jobs.disk_space import report_low_disk_space

Job = Callable[[AppContext], Awaitable[None]]

# The minutes differ because a running job holds one pooled connection for its lock.
CRON_MINUTES_BY_JOB: dict[Job, str] = {clean_up_storage: "0", report_low_disk_space: "5-55/10"}

logger = logging.getLogger(__name__)


@contextmanager
def run_scheduler(context: AppContext) -> Iterator[AsyncIOScheduler]:
    scheduler = AsyncIOScheduler(timezone=UTC, job_defaults={"misfire_grace_time": None})
    for job, minutes in CRON_MINUTES_BY_JOB.items():
        scheduler.add_job(run_job, "cron", minute=minutes, args=[context, job], id=job.__name__)
    scheduler.start(paused=not context.settings.jobs_enabled)
    try:
        yield scheduler
    finally:
        scheduler.shutdown()


async def run_job(context: AppContext, job: Job) -> None:
    """Run `job` unless another process is running it, and alert the operator if it fails."""
    try:
        async with context.session_factory.begin() as session:
            if await try_acquire_lock(session, f"job:{job.__name__}"):
                await job(context)
    except Exception as error:
        logger.exception("Job %s failed", job.__name__)
        await send_alert(context, f"Job {job.__name__} failed", f"{type(error).__name__}: {error}")
