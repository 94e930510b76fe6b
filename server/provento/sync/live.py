"""The WebSocket that tells a device when to pull. It carries no ledger data."""

import asyncio
from uuid import UUID

from fastapi import WebSocket, WebSocketDisconnect, status

from provento.auth.sessions import authenticate_token
from provento.error_handlers import DATABASE_OUTAGE_ERRORS
from provento.errors import UnauthorizedError
from provento.resources import Resources

PULL_MESSAGE = "pull"
TOKEN_TIMEOUT_SECONDS = 10


async def serve_live_updates(websocket: WebSocket, resources: Resources) -> None:
    await websocket.accept()
    try:
        # The token is the first message, because a URL would end up in proxy logs.
        message = await asyncio.wait_for(websocket.receive(), TOKEN_TIMEOUT_SECONDS)
        if message["type"] == "websocket.receive":
            async with asyncio.TaskGroup() as tasks:
                tasks.create_task(_send_updates(websocket, resources, message.get("text") or ""))
                tasks.create_task(_wait_for_disconnect(websocket))
    except* WebSocketDisconnect:
        pass
    except* (TimeoutError, UnauthorizedError):
        await websocket.close(status.WS_1008_POLICY_VIOLATION)
    except* DATABASE_OUTAGE_ERRORS:
        await websocket.close(status.WS_1013_TRY_AGAIN_LATER)


async def _send_updates(websocket: WebSocket, resources: Resources, token: str) -> None:
    user_id = await _authenticate_user(resources, token)
    with resources.change_notifier.watch_changes(user_id) as change_event:
        # This first message covers the changes made before the subscription began.
        await websocket.send_text(PULL_MESSAGE)
        while True:
            await change_event.wait()
            change_event.clear()
            # A revoked device gets one last message, so that its pull tells it why.
            await websocket.send_text(PULL_MESSAGE)
            await _authenticate_user(resources, token)


async def _authenticate_user(resources: Resources, token: str) -> UUID:
    async with resources.session_factory() as database:
        caller = await authenticate_token(database, resources.settings.session_secret, token)
        return caller.user.id


async def _wait_for_disconnect(websocket: WebSocket) -> None:
    while (await websocket.receive())["type"] != "websocket.disconnect":
        pass
    raise WebSocketDisconnect
