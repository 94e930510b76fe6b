"""Entry point: `python -m provento.worker` reads uploaded schedules, one at a time."""

import asyncio
import signal
from contextlib import suppress

import structlog
from arq import Worker, cron, func
from redis.exceptions import RedisError

from provento.logs import configure_logging
from provento.resources import Resources, close_resources, create_resources
from provento.scans.reader_process import ReaderProcess
from provento.scans.service import READ_SCAN_TASK, SCAN_TIMEOUT
from provento.settings import Settings

POLL_DELAY_SECONDS = 0.1
RECONNECT_DELAY_SECONDS = 2

logger = structlog.get_logger()


def create_worker(resources: Resources, reader: ReaderProcess) -> Worker:
    queue_name = resources.redis.default_queue_name
    return Worker(
        functions=[func("provento.scans.tasks.read_scan", name=READ_SCAN_TASK)],
        # arq keys a cron job by its name alone, whatever the queue.
        cron_jobs=[cron("provento.scans.tasks.purge_scans", name=f"{queue_name}:purge_scans")],
        ctx={"resources": resources, "reader": reader},
        redis_pool=resources.redis,
        queue_name=queue_name,
        # One scan needs about a gigabyte, so throughput comes from more workers.
        max_jobs=1,
        max_tries=1,
        job_timeout=2 * SCAN_TIMEOUT,
        keep_result=0,
        handle_signals=False,
        poll_delay=POLL_DELAY_SECONDS,
    )


async def run_worker(settings: Settings) -> None:
    resources = create_resources(settings)
    reader = ReaderProcess()
    reader.start()
    try:
        await reader.wait_until_ready()
        await _serve_until_signal(create_worker(resources, reader))
    finally:
        await reader.stop()
        await close_resources(resources)


async def _serve_until_signal(worker: Worker) -> None:
    """Polls until SIGINT or SIGTERM, then finishes the scan in progress."""
    stop_requested = asyncio.Event()
    for signal_number in (signal.SIGINT, signal.SIGTERM):
        asyncio.get_running_loop().add_signal_handler(signal_number, stop_requested.set)
    polling = asyncio.create_task(_poll_queue(worker))
    polling.add_done_callback(lambda _: stop_requested.set())
    logger.info("worker_ready")
    await stop_requested.wait()
    # redis-py sends through asyncio.wait_for, which on Python 3.11 can swallow a cancellation.
    while polling.cancel():
        await asyncio.wait([polling], timeout=POLL_DELAY_SECONDS)
    await asyncio.gather(*worker.tasks.values(), return_exceptions=True)
    with suppress(asyncio.CancelledError):
        polling.result()


async def _poll_queue(worker: Worker) -> None:
    while True:
        try:
            await worker.main()
        except RedisError as error:
            logger.warning("redis_unavailable", error_type=type(error).__name__)
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)


if __name__ == "__main__":
    configure_logging()
    asyncio.run(run_worker(Settings()))
