"""Turns every failure into an `ErrorResponse`."""

from http import HTTPStatus

import redis.exceptions
import sqlalchemy.exc
import structlog
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException

from provento.errors import (
    ApiError,
    ErrorResponse,
    FieldError,
    ServiceUnavailableError,
    ValidationFailedError,
)

DATABASE_OUTAGE_ERRORS = (
    sqlalchemy.exc.OperationalError,
    sqlalchemy.exc.InterfaceError,
    sqlalchemy.exc.TimeoutError,
)

logger = structlog.get_logger()


def create_error_response(error: ApiError) -> JSONResponse:
    body = ErrorResponse(code=error.code, message=error.message, errors=error.errors)
    return JSONResponse(body.model_dump(), error.status_code, error.headers)


def add_error_handlers(app: FastAPI) -> None:
    app.exception_handler(ApiError)(_handle_api_error)
    app.exception_handler(HTTPException)(_handle_http_exception)
    app.exception_handler(RequestValidationError)(_handle_validation_error)
    app.exception_handler(redis.exceptions.RedisError)(_handle_redis_outage)
    for error_type in DATABASE_OUTAGE_ERRORS:
        app.exception_handler(error_type)(_handle_database_outage)


async def _handle_api_error(_request: Request, error: ApiError) -> JSONResponse:
    return create_error_response(error)


async def _handle_http_exception(_request: Request, error: HTTPException) -> JSONResponse:
    status = HTTPStatus(error.status_code)
    return create_error_response(
        ApiError(status.value, status.name.lower(), status.phrase, headers=error.headers)
    )


async def _handle_validation_error(
    _request: Request, error: RequestValidationError
) -> JSONResponse:
    # FastAPI's own body echoes the input, which can be a password. The first element of `loc` is
    # "body" or "query".
    errors = [FieldError(path=item["loc"][1:], code=item["type"]) for item in error.errors()]
    return create_error_response(ValidationFailedError(errors))


async def _handle_redis_outage(_request: Request, error: Exception) -> JSONResponse:
    logger.warning("redis_unavailable", error_type=type(error).__name__)
    return create_error_response(ServiceUnavailableError("Redis"))


async def _handle_database_outage(_request: Request, error: Exception) -> JSONResponse:
    logger.warning("database_unavailable", error_type=type(error).__name__)
    return create_error_response(ServiceUnavailableError("PostgreSQL"))
