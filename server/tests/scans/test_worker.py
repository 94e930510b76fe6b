"""Uploads go through the API, Redis, the worker process and real OCR."""

import asyncio
import os
import sys

import pytest
from sqlalchemy import select

from provento.scans.models import Scan
from tests.scans.uploads import load_sample, upload_scan, wait_for_result
from tests.support.infrastructure import SERVER_DIRECTORY


@pytest.fixture
async def worker(settings):
    environment = os.environ | {
        "DATABASE_URL": settings.database_url,
        "REDIS_URL": settings.redis_url,
        "REDIS_NAMESPACE": settings.redis_namespace,
        "SESSION_SECRET": settings.session_secret.get_secret_value(),
        "SMTP_HOST": settings.smtp_host,
        "SMTP_SENDER": settings.smtp_sender,
    }
    process = await asyncio.create_subprocess_exec(
        *(sys.executable, "-m", "provento.worker"),
        cwd=SERVER_DIRECTORY,
        env=environment,
        stdout=asyncio.subprocess.PIPE,
    )
    assert b"worker_ready" in await process.stdout.readline()
    yield process
    if process.returncode is None:
        process.terminate()
    await process.communicate()


@pytest.mark.usefixtures("worker")
async def test_photo_becomes_proposals_and_is_deleted(client, database):
    content, expected = load_sample("message.jpg")

    response = await upload_scan(
        client, content, expected["displayName"], expected["referenceDate"]
    )
    job = await wait_for_result(client, response)

    assert (job["status"], job["proposals"]) == ("ready", expected["shifts"])
    assert await database.scalar(select(Scan.content).where(Scan.id == job["id"])) is None


@pytest.mark.usefixtures("worker")
async def test_bad_file_fails_its_job_and_not_the_next(client):
    content, _ = load_sample("week_blocks.pdf")

    truncated = await wait_for_result(client, await upload_scan(client, content[:500]))
    complete = await wait_for_result(client, await upload_scan(client, content))

    assert (truncated["status"], truncated["error"]) == ("failed", "corrupt_file")
    assert complete["status"] == "ready"


async def test_worker_exits_cleanly_on_sigterm(worker):
    worker.terminate()

    assert await worker.wait() == 0
