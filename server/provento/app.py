import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import APIRouter, FastAPI
from fastapi.middleware.cors import CORSMiddleware

from provento.accounts.router import router as accounts_router
from provento.auth.router import router as auth_router
from provento.billing.router import router as billing_router
from provento.error_handlers import add_error_handlers
from provento.errors import ErrorResponse
from provento.health.router import router as health_router
from provento.imports.router import router as imports_router
from provento.middleware import (
    REQUEST_ID_HEADER,
    BodyLimitErrorMiddleware,
    NoStoreMiddleware,
    RequestLogMiddleware,
)
from provento.resources import Resources, close_resources, create_resources
from provento.scans.router import router as scans_router
from provento.settings import Settings
from provento.sync.router import router as sync_router

CANCEL_RETRY_SECONDS = 0.1
MEGABYTE = 1024 * 1024
MULTIPART_OVERHEAD_BYTES = 64 * 1024


def create_app(settings: Settings) -> FastAPI:
    app = create_api()
    app.state.resources = create_resources(settings)
    add_error_handlers(app)
    app.add_middleware(BodyLimitErrorMiddleware)
    app.add_middleware(RequestLogMiddleware)
    app.add_middleware(NoStoreMiddleware)
    app.add_middleware(
        CORSMiddleware,
        allow_origins=settings.cors_origins,
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=[REQUEST_ID_HEADER, "Retry-After"],
    )
    return app


def create_api() -> FastAPI:
    """Declares the routes, which is all that the OpenAPI document depends on."""
    app = FastAPI(
        title="Provento",
        version="1.0.0",
        lifespan=_manage_resources,
        docs=None,
        separate_input_output_schemas=False,
        generate_unique_id_function=lambda route: route.name,
        responses={"default": {"model": ErrorResponse, "description": "The request failed."}},
    )
    router = APIRouter()
    router.include_router(health_router)
    router.include_router(auth_router)
    router.include_router(accounts_router)
    router.include_router(billing_router)
    router.include_router(sync_router)
    router.include_router(scans_router, max_body_size=10 * MEGABYTE + MULTIPART_OVERHEAD_BYTES)
    router.include_router(imports_router, max_body_size=5 * MEGABYTE + MULTIPART_OVERHEAD_BYTES)
    app.include_router(router, max_body_size=4 * MEGABYTE)
    return app


@asynccontextmanager
async def _manage_resources(app: FastAPI) -> AsyncIterator[None]:
    resources: Resources = app.state.resources
    relay_task = asyncio.create_task(resources.change_notifier.relay_changes())
    try:
        yield
    finally:
        # redis-py sends through asyncio.wait_for, which on Python 3.11 can swallow a cancellation.
        while relay_task.cancel():
            await asyncio.wait([relay_task], timeout=CANCEL_RETRY_SECONDS)
        await close_resources(resources)
