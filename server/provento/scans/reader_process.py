"""Runs the reader in a child process, which a timeout can stop and a bad file can crash."""

import asyncio
import multiprocessing
import os
import resource
import signal
import threading
from concurrent.futures import ProcessPoolExecutor
from concurrent.futures.process import BrokenProcessPool
from contextlib import suppress
from datetime import date
from functools import cache
from multiprocessing.connection import wait
from typing import TYPE_CHECKING

from provento.scans.shifts.assignment import Assignment

if TYPE_CHECKING:
    from provento.scans.reader import ScheduleReader

# Well above what OCR needs. It stops a PDF whose streams or images decompress without bound.
MAX_DATA_BYTES = 2560 * 1024 * 1024


class ReaderProcess:
    _executor: ProcessPoolExecutor
    _process_id: "asyncio.Future[int]"

    def start(self) -> None:
        """Starts the child, which loads the models while the caller continues."""
        self._executor = ProcessPoolExecutor(1, multiprocessing.get_context("spawn"))
        self._process_id = asyncio.wrap_future(self._executor.submit(_initialize_process))

    async def wait_until_ready(self) -> int:
        """Returns the child's process id once its models are loaded."""
        return await asyncio.shield(self._process_id)

    async def stop(self) -> None:
        with suppress(BrokenProcessPool):
            process_id = await self.wait_until_ready()
            # The id of a child that has died may belong to another process by now.
            for child in multiprocessing.active_children():
                if child.pid == process_id:
                    child.kill()
        self._executor.shutdown(wait=False, cancel_futures=True)

    async def read_schedule(
        self, content: bytes, reference_date: date, timeout_seconds: float
    ) -> list[Assignment]:
        """Raises TimeoutError or BrokenProcessPool after replacing a child that hung or died."""
        try:
            async with asyncio.timeout(timeout_seconds):
                future = self._executor.submit(_read_schedule, content, reference_date)
                return await asyncio.wrap_future(future)
        except (TimeoutError, BrokenProcessPool):
            await self.stop()
            self.start()
            raise


def _initialize_process() -> int:
    # Ctrl-C reaches the whole process group, and the parent decides when the child stops.
    signal.signal(signal.SIGINT, signal.SIG_IGN)
    threading.Thread(target=_exit_with_parent, daemon=True).start()
    # OpenBLAS reserves memory for each core of the host, which would count against the limit.
    os.environ["OPENBLAS_NUM_THREADS"] = "1"
    # macOS refuses this limit.
    with suppress(ValueError):
        resource.setrlimit(resource.RLIMIT_DATA, (MAX_DATA_BYTES, MAX_DATA_BYTES))
    _load_reader()
    return os.getpid()


def _exit_with_parent() -> None:
    """Keeps a killed worker from leaving an orphan that holds the models in memory."""
    if parent := multiprocessing.parent_process():
        wait([parent.sentinel])
        os._exit(1)


@cache
def _load_reader() -> "ScheduleReader":
    # Imported here so that only the child pays for the OCR libraries.
    from provento.scans.reader import ScheduleReader

    return ScheduleReader()


def _read_schedule(content: bytes, reference_date: date) -> list[Assignment]:
    return _load_reader().read_schedule(content, reference_date)
