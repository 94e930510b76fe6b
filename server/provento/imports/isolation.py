"""Reads each file in a child process of its own, with limits on memory and time.

A thread would compete with the event loop for the GIL, and could be neither limited nor stopped:
openpyxl builds parts of a workbook as objects many times their size in XML.
"""

import asyncio
import multiprocessing
import multiprocessing.forkserver
import resource
import sys
from concurrent.futures import ThreadPoolExecutor
from multiprocessing.connection import Connection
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
    """Raise `EOFError` if the child exits without a result, which is not the file's fault."""
    receiver, sender = _process_context.Pipe(duplex=False)
    process = _process_context.Process(
        target=_run_reader, args=(sender, data, options, limits.MAX_READER_MEMORY_BYTES)
    )
    with receiver:
        with sender:
            process.start()
        if not receiver.poll(limits.READER_TIMEOUT_SECONDS):
            process.kill()
            process.join()
            raise SpreadsheetError("spreadsheet_too_complex", "Reading exceeded the time limit.")
        result: str | Exception = receiver.recv()
    process.join()
    if isinstance(result, MemoryError):
        raise SpreadsheetError("spreadsheet_too_complex", "Reading exceeded the memory limit.")
    if isinstance(result, Exception):
        raise result
    return result


def _run_reader(
    sender: Connection, data: bytes, options: ImportOptions, max_memory_bytes: int
) -> None:
    _limit_memory(max_memory_bytes)
    result: str | Exception
    try:
        result = build_preview(data, options).model_dump_json(by_alias=True)
    except MemoryError:
        # A new error has no traceback, whose frames would keep the exhausted memory allocated.
        result = MemoryError()
    except Exception as error:
        result = error
    sender.send(result)


def _limit_memory(max_memory_bytes: int) -> None:
    # Only Linux enforces RLIMIT_AS. The limit is on growth, because imported libraries reserve
    # address space in proportion to the number of cores.
    if sys.platform == "linux":
        page_count = int(Path("/proc/self/statm").read_text().split()[0])
        max_size = page_count * resource.getpagesize() + max_memory_bytes
        resource.setrlimit(resource.RLIMIT_AS, (max_size, max_size))
