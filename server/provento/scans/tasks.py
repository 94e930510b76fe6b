"""The worker's jobs. arq passes each one the context that `provento.worker` builds."""

from datetime import UTC, datetime
from typing import Any
from uuid import UUID

import structlog

from provento.resources import Resources
from provento.scans import service
from provento.scans.failures import ScanErrorCode, UnreadableFileError
from provento.scans.reader_process import ReaderProcess
from provento.scans.shifts.assignment import Assignment

logger = structlog.get_logger()


async def read_scan(context: dict[Any, Any], scan_id: UUID) -> None:
    resources: Resources = context["resources"]
    async with resources.session_factory.begin() as database:
        upload = await service.take_upload(database, scan_id)
    if upload is None:
        return
    outcome = await _read_upload(context["reader"], upload)
    async with resources.session_factory.begin() as database:
        if isinstance(outcome, ScanErrorCode):
            await service.fail_scan(database, scan_id, outcome)
            logger.info("scan_failed", scan_id=str(scan_id), code=outcome.value)
        else:
            await service.complete_scan(database, scan_id, outcome)
            logger.info("scan_ready", scan_id=str(scan_id), assignment_count=len(outcome))


async def purge_scans(context: dict[Any, Any]) -> None:
    resources: Resources = context["resources"]
    async with resources.session_factory.begin() as database:
        await service.purge_scans(database)


async def _read_upload(
    reader: ReaderProcess, upload: service.Upload
) -> list[Assignment] | ScanErrorCode:
    remaining_seconds = (upload.deadline - datetime.now(UTC)).total_seconds()
    if remaining_seconds <= 0:
        return ScanErrorCode.TIMEOUT
    try:
        return await reader.read_schedule(upload.content, upload.reference_date, remaining_seconds)
    except UnreadableFileError as error:
        return error.code
    except TimeoutError:
        return ScanErrorCode.TIMEOUT
    except Exception:
        logger.exception("scan_reader_failed")
        return ScanErrorCode.FAILED
