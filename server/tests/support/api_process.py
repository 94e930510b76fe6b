"""The API as an operating-system process, started as it is in production."""

import asyncio
import json
import os
import sys
from contextlib import asynccontextmanager
from dataclasses import dataclass

from httpx2 import AsyncClient, ConnectError

from tests.support.infrastructure import SERVER_DIRECTORY
from tests.support.network import LOOPBACK_HOST, find_free_port
from tests.support.waiting import wait_until

START_TIMEOUT_SECONDS = 60


@dataclass
class ApiProcess:
    process: asyncio.subprocess.Process
    url: str

    @property
    def live_url(self):
        return f"{self.url.replace('http', 'ws')}/sync/live"

    def create_client(self, token=None):
        headers = {"Authorization": f"Bearer {token}"} if token else {}
        return AsyncClient(base_url=self.url, headers=headers, timeout=30, trust_env=False)

    async def is_listening(self):
        try:
            async with self.create_client() as client:
                return (await client.get("/health")).is_success
        except ConnectError:
            return False


def _create_environment(settings):
    values = settings.model_dump(exclude_none=True) | {
        "session_secret": settings.session_secret.get_secret_value(),
        "billing_secret": settings.billing_secret.get_secret_value(),
        "cors_origins": json.dumps(settings.cors_origins),
    }
    return os.environ | {name.upper(): str(value) for name, value in values.items()}


@asynccontextmanager
async def run_api_process(settings, output=asyncio.subprocess.DEVNULL):
    port = find_free_port()
    process = await asyncio.create_subprocess_exec(
        *(sys.executable, "-m", "uvicorn", "provento.main:create_app_from_environment"),
        *("--factory", "--host", LOOPBACK_HOST, "--port", str(port)),
        cwd=SERVER_DIRECTORY,
        env=_create_environment(settings),
        stdout=output,
        stderr=output,
    )
    try:
        api = ApiProcess(process, f"http://{LOOPBACK_HOST}:{port}")
        await wait_until(api.is_listening, START_TIMEOUT_SECONDS)
        yield api
    finally:
        if process.returncode is None:
            process.kill()
        await process.wait()
