"""Reads each file in a child process of its own, with limits on memory and time.

A thread would compete with the event loop for the GIL, and could be neither limited nor stopped:
openpyxl builds parts of a workbook as objects many times their size in XML.
"""

import asyncio
import multiprocessing
import multiprocessing.forkserver
import resource
import signal
import sys
from concurrent.futures import ProcessPoolExecutor, ThreadPoolExecutor
from concurrent.futures.process import BrokenProcessPool
from pathlib import Path

from provento.imports import limits
from provento.imports.errors import SpreadsheetError
from provento.imports.preview import build_preview
from provento.imports.schemas import ImportOptions

# The fork server imports the reader once, which saves each child about a second.
_process_context = multiprocessing.get_context("forkserver")
_process_context.set_forkserver_preload([__name__])
_supervisor_threads = ThreadPoolExecutor(limits.MAX_CONCURRENT_READERS)


def start_fork_server() -> None:
    """Start the fork server without waiting for its imports, so that no request waits for them."""
    multiprocessing.forkserver.ensure_running()


async def build_preview_json(data: bytes, options: ImportOptions) -> str:
    """Return the `ImportPreview` of `data`, serialized in the child process."""
    loop = asyncio.get_running_loop()
    return await loop.run_in_executor(_supervisor_threads, _supervise_reader, data, options)


def _supervise_reader(data: bytes, options: ImportOptions) -> str:
    with ProcessPoolExecutor(
        max_workers=1,
        mp_context=_process_context,
        initializer=_limit_resources,
        initargs=(limits.READER_TIMEOUT_SECONDS, limits.MAX_READER_MEMORY_BYTES),
    ) as executor:
        try:
            return executor.submit(_run_reader, data, options).result()
        except (BrokenProcessPool, MemoryError):
            raise SpreadsheetError(
                "spreadsheet_too_complex", "Reading the file exceeded the time or memory limit."
            ) from None


def _limit_resources(timeout_seconds: int, max_memory_bytes: int) -> None:
    # SIGALRM has no handler, so it terminates the process whatever code is running.
    signal.alarm(timeout_seconds)
    # Only Linux enforces RLIMIT_AS. The limit is on growth, because imported libraries reserve
    # address space in proportion to the number of cores.
    if sys.platform == "linux":
        page_count = int(Path("/proc/self/statm").read_text().split()[0])
        max_size = page_count * resource.getpagesize() + max_memory_bytes
        resource.setrlimit(resource.RLIMIT_AS, (max_size, max_size))


def _run_reader(data: bytes, options: ImportOptions) -> str:
    return build_preview(data, options).model_dump_json(by_alias=True)
