import os
import signal
from concurrent.futures.process import BrokenProcessPool
from datetime import date

import pytest

from provento.scans.reader_process import ReaderProcess
from tests.scans.uploads import load_sample

REFERENCE_DATE = date(2027, 8, 24)
CONTENT, _ = load_sample("week_blocks.pdf")


@pytest.fixture
async def reader():
    reader = ReaderProcess()
    reader.start()
    await reader.wait_until_ready()
    yield reader
    await reader.stop()


async def test_timeout_replaces_the_child(reader):
    with pytest.raises(TimeoutError):
        await reader.read_schedule(CONTENT, REFERENCE_DATE, timeout_seconds=0)

    assert await reader.read_schedule(CONTENT, REFERENCE_DATE, timeout_seconds=120)


async def test_crash_replaces_the_child(reader):
    os.kill(await reader.wait_until_ready(), signal.SIGKILL)

    with pytest.raises(BrokenProcessPool):
        await reader.read_schedule(CONTENT, REFERENCE_DATE, timeout_seconds=120)

    assert await reader.read_schedule(CONTENT, REFERENCE_DATE, timeout_seconds=120)
