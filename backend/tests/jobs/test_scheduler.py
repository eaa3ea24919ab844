from datetime import UTC, datetime

from splitframe_server.jobs.scheduler import run_job, run_scheduler


def test_schedules_every_job(run_with_context):
    async def get_next_run_times(context):
        now = datetime(2026, 5, 1, 10, 1, tzinfo=UTC)
        with run_scheduler(context) as scheduler:
            jobs = scheduler.get_jobs()
        return {job.id: f"{job.trigger.get_next_fire_time(None, now):%H:%M}" for job in jobs}

    run_times = run_with_context(get_next_run_times)

    assert run_times == {"clean_up_storage": "11:00", "report_low_disk_space": "10:05"}


def test_skips_a_job_while_another_connection_runs_it(run_with_context):
    runs = []

    async def start_second_run(context):
        runs.append(context)
        if len(runs) == 1:
            await run_job(context, start_second_run)

    run_with_context(run_job, start_second_run)

    assert len(runs) == 1


def test_releases_the_lock_after_a_run(run_with_context):
    runs = []

    async def record_run(context):
        runs.append(context)

    async def run_job_twice(context):
        await run_job(context, record_run)
        await run_job(context, record_run)

    run_with_context(run_job_twice)

    assert len(runs) == 2
