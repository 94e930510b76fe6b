"""The life of a scan job: uploading, reading, then ready or failed, and finally deleted."""

from datetime import UTC, date, datetime, timedelta
from typing import NamedTuple
from uuid import UUID

from arq import ArqRedis
from pydantic import TypeAdapter
from redis.exceptions import RedisError
from sqlalchemy import delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import undefer

from provento.errors import NotFoundError
from provento.scans.failures import ScanErrorCode
from provento.scans.models import Scan
from provento.scans.schemas import DateRange, ScanJob
from provento.scans.shifts.assignment import Assignment
from provento.scans.shifts.proposals import list_candidate_names, propose_shifts

READ_SCAN_TASK = "read_scan"
SCAN_TIMEOUT = timedelta(seconds=30)
SCAN_LIFETIME = timedelta(hours=1)

_PENDING_STATUSES = ("uploading", "reading")
_ASSIGNMENTS = TypeAdapter(list[Assignment])


class Upload(NamedTuple):
    content: bytes
    reference_date: date
    deadline: datetime


async def create_scan(
    database: AsyncSession, user_id: UUID, content: bytes, name: str, reference_date: date
) -> Scan:
    scan = Scan(
        user_id=user_id,
        status="uploading",
        name=name,
        reference_date=reference_date,
        content=content,
        created_at=datetime.now(UTC),
    )
    database.add(scan)
    await database.flush()
    return scan


async def enqueue_scan(database: AsyncSession, redis: ArqRedis, scan: Scan) -> None:
    # The worker may start before this request ends, and must find the row.
    await database.commit()
    try:
        await redis.enqueue_job(
            READ_SCAN_TASK,
            scan.id,
            _job_id=f"{redis.default_queue_name}:{scan.id}",
            _expires=SCAN_TIMEOUT,
        )
    except RedisError:
        await database.delete(scan)
        await database.commit()
        raise


async def get_scan(database: AsyncSession, user_id: UUID, scan_id: UUID) -> Scan:
    """Returns the caller's scan, failing it first if no worker finished it in time."""
    scan = await database.scalar(
        select(Scan).where(
            Scan.id == scan_id,
            Scan.user_id == user_id,
            Scan.created_at > datetime.now(UTC) - SCAN_LIFETIME,
        )
    )
    if scan is None:
        raise NotFoundError(f"Scan {scan_id} does not exist or has expired.")
    if scan.status in _PENDING_STATUSES and scan.created_at + SCAN_TIMEOUT < datetime.now(UTC):
        await fail_scan(database, scan.id, ScanErrorCode.TIMEOUT)
    return scan


async def delete_scan(database: AsyncSession, user_id: UUID, scan_id: UUID) -> None:
    await database.execute(delete(Scan).where(Scan.id == scan_id, Scan.user_id == user_id))


def build_scan_job(scan: Scan) -> ScanJob:
    assignments = _ASSIGNMENTS.validate_python(scan.assignments)
    dates = [assignment.date for assignment in assignments]
    return ScanJob(
        id=scan.id,
        status=scan.status,
        proposals=propose_shifts(assignments, scan.name),
        candidate_names=list_candidate_names(assignments),
        date_range=DateRange(first=min(dates), last=max(dates)) if dates else None,
        error=ScanErrorCode(scan.error) if scan.error else None,
    )


async def take_upload(database: AsyncSession, scan_id: UUID) -> Upload | None:
    """Marks a waiting scan as reading and deletes its file, so no crash can leave the file."""
    scan = await database.get(Scan, scan_id, options=[undefer(Scan.content)], with_for_update=True)
    if scan is None or scan.content is None:
        return None
    upload = Upload(scan.content, scan.reference_date, scan.created_at + SCAN_TIMEOUT)
    scan.status, scan.content = "reading", None
    return upload


async def complete_scan(
    database: AsyncSession, scan_id: UUID, assignments: list[Assignment]
) -> None:
    await database.execute(
        update(Scan)
        .where(Scan.id == scan_id, Scan.status == "reading")
        .values(status="ready", assignments=_ASSIGNMENTS.dump_python(assignments, mode="json"))
    )


async def fail_scan(database: AsyncSession, scan_id: UUID, code: ScanErrorCode) -> None:
    await database.execute(
        update(Scan)
        .where(Scan.id == scan_id, Scan.status.in_(_PENDING_STATUSES))
        .values(status="failed", error=code, content=None)
    )


async def purge_scans(database: AsyncSession) -> None:
    """Deletes expired scans, and the files of those that no worker took in time."""
    now = datetime.now(UTC)
    await database.execute(delete(Scan).where(Scan.created_at <= now - SCAN_LIFETIME))
    await database.execute(
        update(Scan)
        .where(Scan.status.in_(_PENDING_STATUSES), Scan.created_at < now - SCAN_TIMEOUT)
        .values(status="failed", error=ScanErrorCode.TIMEOUT, content=None)
    )
