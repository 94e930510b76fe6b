from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Form, UploadFile

from provento.auth.dependencies import CurrentUser, limit_upload_rate
from provento.billing.access import require_subscription
from provento.dependencies import DatabaseSession, RedisClient
from provento.errors import ApiError
from provento.scans import service
from provento.scans.failures import UnreadableFileError
from provento.scans.file_format import detect_format
from provento.scans.schemas import ScanJob, ScanNameUpdate
from provento.schemas import CalendarDate, Name

router = APIRouter(prefix="/scans", tags=["scans"])


@router.post(
    "", status_code=201, dependencies=[Depends(require_subscription), Depends(limit_upload_rate)]
)
async def create_scan(
    file: UploadFile,
    name: Annotated[Name, Form()],
    reference_date: Annotated[CalendarDate, Form(alias="referenceDate")],
    user: CurrentUser,
    database: DatabaseSession,
    redis: RedisClient,
) -> ScanJob:
    """Queues a JPEG, PNG, WebP or PDF schedule. `referenceDate` is the user's today.

    Other bytes get 422 `unsupported_file`, and over 10 MB gets 422 `file_too_large` or 413.
    """
    content = await file.read()
    try:
        detect_format(content)
    except UnreadableFileError as error:
        raise ApiError(422, error.code, "Expected an image or a PDF of at most 10 MB.") from error
    scan = await service.create_scan(database, user.id, content, name, reference_date)
    await service.enqueue_scan(database, redis, scan)
    return service.build_scan_job(scan)


@router.get("/{scan_id}")
async def get_scan(scan_id: UUID, user: CurrentUser, database: DatabaseSession) -> ScanJob:
    """A job is ready or failed within 30 s of its upload, and expires after an hour."""
    return service.build_scan_job(await service.get_scan(database, user.id, scan_id))


@router.put("/{scan_id}/name")
async def update_scan_name(
    scan_id: UUID, body: ScanNameUpdate, user: CurrentUser, database: DatabaseSession
) -> ScanJob:
    """Proposes the shifts of another name, such as one of `candidateNames`, without a new read."""
    scan = await service.get_scan(database, user.id, scan_id)
    scan.name = body.name
    return service.build_scan_job(scan)


@router.delete("/{scan_id}", status_code=204)
async def delete_scan(scan_id: UUID, user: CurrentUser, database: DatabaseSession) -> None:
    """Cancels the job and deletes its file and result. Succeeds if they are already gone."""
    await service.delete_scan(database, user.id, scan_id)
