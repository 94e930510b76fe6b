import time
from uuid import uuid4

import structlog
from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from provento.error_handlers import create_error_response
from provento.errors import ApiError

REQUEST_ID_HEADER = "X-Request-ID"

logger = structlog.get_logger()


class RequestLogMiddleware:
    """Gives each request an id, logs its outcome and answers an unhandled exception with 500."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self._app(scope, receive, send)
            return

        request_id = uuid4().hex
        start_time = time.perf_counter()
        has_response_started = False

        async def send_with_request_id(message: Message) -> None:
            nonlocal has_response_started
            if message["type"] == "http.response.start":
                has_response_started = True
                MutableHeaders(scope=message).append(REQUEST_ID_HEADER, request_id)
                logger.info(
                    "request",
                    method=scope["method"],
                    path=scope["path"],
                    status=message["status"],
                    duration_ms=round((time.perf_counter() - start_time) * 1000, 1),
                )
            await send(message)

        with structlog.contextvars.bound_contextvars(request_id=request_id):
            try:
                await self._app(scope, receive, send_with_request_id)
            except Exception:
                logger.exception("request_failed")
                if not has_response_started:
                    error = ApiError(500, "internal_error", f"Request {request_id} failed.")
                    await create_error_response(error)(scope, receive, send_with_request_id)


class NoStoreMiddleware:
    """Keeps responses out of HTTP caches. A phone's cache is on disk and outlives a sign-out."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def send_with_no_store(message: Message) -> None:
            if message["type"] == "http.response.start":
                MutableHeaders(scope=message)["Cache-Control"] = "no-store"
            await send(message)

        await self._app(scope, receive, send_with_no_store)


class BodyLimitErrorMiddleware:
    """Replaces Starlette's plain-text 413, which bypasses exception handlers, with JSON."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_replaced = False

        async def send_with_json_error(message: Message) -> None:
            nonlocal is_replaced
            if message["type"] == "http.response.start" and message["status"] == 413:
                is_replaced = True
                error = ApiError(413, "payload_too_large", "The request body exceeds its limit.")
                await create_error_response(error)(scope, receive, send)
            elif not is_replaced:
                await send(message)

        await self._app(scope, receive, send_with_json_error)
