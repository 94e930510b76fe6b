from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import Annotated

from fastapi import APIRouter, Depends, FastAPI, Form, Response, UploadFile
from pydantic import ValidationError

from provento.auth.dependencies import limit_upload_rate
from provento.billing.access import require_subscription
from provento.dependencies import DatabaseSession
from provento.errors import ApiError, InvalidFieldError
from provento.imports.errors import SpreadsheetError
from provento.imports.isolation import build_preview_json, start_fork_server
from provento.imports.schemas import ImportOptions, ImportPreview


@asynccontextmanager
async def _prepare_reader(_app: FastAPI) -> AsyncIterator[None]:
    start_fork_server()
    yield


router = APIRouter(prefix="/imports", tags=["imports"], lifespan=_prepare_reader)


@router.post(
    "/preview",
    response_model=ImportPreview,
    dependencies=[Depends(require_subscription), Depends(limit_upload_rate)],
)
async def preview_import(
    file: UploadFile,
    database: DatabaseSession,
    options: Annotated[str, Form(description="`ImportOptions` as JSON")] = "{}",
) -> Response:
    """Reads a CSV or XLSX file and stores nothing."""
    # Returns the connection that authenticated the caller to the pool, since reading takes seconds.
    await database.commit()
    try:
        preview_json = await build_preview_json(await file.read(), _parse_options(options))
    except SpreadsheetError as error:
        raise ApiError(422, error.code, error.message) from error
    return Response(preview_json, media_type="application/json")


def _parse_options(text: str) -> ImportOptions:
    try:
        return ImportOptions.model_validate_json(text)
    except ValidationError as error:
        detail = error.errors()[0]
        raise InvalidFieldError(["options", *detail["loc"]], detail["type"]) from None
