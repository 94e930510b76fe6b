"""Sockets connect to an API process, and writes go through the test's own, second API."""

import asyncio
from contextlib import asynccontextmanager

import pytest
from websockets.asyncio.client import connect
from websockets.exceptions import ConnectionClosedError

from tests.support.api import save_records
from tests.support.api_process import run_api_process
from tests.support.builders import build_source

POLICY_VIOLATION = 1008


@pytest.fixture
async def api(settings):
    async with run_api_process(settings) as api:
        yield api


@asynccontextmanager
async def open_socket(api, token):
    async with asyncio.timeout(20), connect(api.live_url, proxy=None) as socket:
        await socket.send(token)
        yield socket


async def test_a_write_in_another_process_tells_the_device_to_pull(api, client, user_session):
    async with open_socket(api, user_session.token) as socket:
        assert await socket.recv() == "pull"

        await save_records(client, build_source())
        assert await socket.recv() == "pull"

        await client.put("/account", json={"displayName": "Dra. Ana", "cpf": None})
        assert await socket.recv() == "pull"


async def test_account_deletion_sends_a_last_message_and_closes(api, client, user_session):
    async with open_socket(api, user_session.token) as socket:
        await socket.recv()

        await client.delete("/account")

        assert await socket.recv() == "pull"
        await socket.wait_closed()
        assert socket.close_code == POLICY_VIOLATION


async def test_an_invalid_token_gets_no_message(api):
    async with open_socket(api, "invalid") as socket:
        with pytest.raises(ConnectionClosedError):
            await socket.recv()
        assert socket.close_code == POLICY_VIOLATION
