from typing import Annotated

from fastapi import APIRouter, Query, WebSocket

from provento.auth.dependencies import CurrentUser
from provento.dependencies import AppResources, DatabaseSession
from provento.schemas import MAX_SAFE_INTEGER
from provento.sync.dependencies import NotifyDevices
from provento.sync.live import serve_live_updates
from provento.sync.pull import read_changes
from provento.sync.push import apply_operations
from provento.sync.schemas import MAX_RECORD_COUNT, PullResponse, PushRequest, PushResponse

router = APIRouter(prefix="/sync", tags=["sync"])


@router.post("/push")
async def push_operations(
    body: PushRequest, user: CurrentUser, database: DatabaseSession, notify_devices: NotifyDevices
) -> PushResponse:
    """Applies all operations, or none: a 402 or 422 names each refused one by its index."""
    response = await apply_operations(database, user.id, body.operations)
    notify_devices(user.id)
    return response


@router.get("/pull")
async def pull_changes(
    user: CurrentUser,
    database: DatabaseSession,
    cursor: Annotated[int, Query(ge=0, le=MAX_SAFE_INTEGER)] = 0,
    limit: Annotated[int, Query(ge=1, le=MAX_RECORD_COUNT)] = MAX_RECORD_COUNT,
) -> PullResponse:
    """Returns the records written and deleted since `cursor`. Repeat while `hasMore`."""
    return await read_changes(database, user, cursor, limit)


@router.websocket("/live")
async def watch_changes(websocket: WebSocket, resources: AppResources) -> None:
    await serve_live_updates(websocket, resources)
