"""Calls that many tests make."""

from contextlib import asynccontextmanager
from functools import cache
from uuid import uuid4

from httpx2 import ASGITransport, AsyncClient
from passlib.hash import argon2

from provento.accounts.service import create_user
from provento.app import create_app
from provento.auth.sessions import create_session
from provento.sync.schemas import MAX_RECORD_COUNT
from tests.support.builders import build_upsert

PASSWORD = "correct horse battery"


@asynccontextmanager
async def run_app(settings):
    app = create_app(settings)
    async with app.router.lifespan_context(app):
        yield app


def create_client(app, token=None):
    headers = {"Authorization": f"Bearer {token}"} if token else {}
    return AsyncClient(transport=ASGITransport(app), base_url="http://api.test", headers=headers)


def create_email():
    return f"{uuid4().hex}@example.com"


@cache
def _get_password_hash():
    return argon2.using(memory_cost=8, rounds=1, parallelism=1).hash(PASSWORD)


async def create_user_session(resources, referrer_code=None):
    """Signs up a user whose password is `PASSWORD`, without the cost of a full-strength hash."""
    async with resources.session_factory.begin() as database:
        user = await create_user(
            database,
            email=create_email(),
            password_hash=_get_password_hash(),
            language="en",
            referrer_code=referrer_code,
        )
        return await create_session(database, resources.settings.session_secret, user)


async def sign_in(client, email, password=PASSWORD):
    return await client.post("/auth/sign-in", json={"email": email, "password": password})


async def push_operations(client, *operations):
    return await client.post("/sync/push", json={"operations": operations})


async def save_records(client, *records):
    await push_in_pages(client, [build_upsert(record) for record in records])


async def push_in_pages(client, operations):
    for start in range(0, len(operations), MAX_RECORD_COUNT):
        response = await push_operations(client, *operations[start : start + MAX_RECORD_COUNT])
        assert response.status_code == 200, response.text


async def pull_page(client, **parameters):
    response = await client.get("/sync/pull", params=parameters)
    assert response.status_code == 200, response.text
    return response.json()


async def pull_pages(client, cursor=0, limit=MAX_RECORD_COUNT):
    pages = [await pull_page(client, cursor=cursor, limit=limit)]
    while pages[-1]["hasMore"]:
        pages.append(await pull_page(client, cursor=pages[-1]["cursor"], limit=limit))
    return pages


async def pull_entries(client):
    return [entry for page in await pull_pages(client) for entry in page["entries"]]


async def request_password_reset(client, email, **fields):
    return await client.post("/auth/password-reset", json={"email": email} | fields)


def get_error(response):
    return response.status_code, response.json()["code"]


def get_field_errors(response):
    assert response.status_code == 422, response.text
    return [(error["path"], error["code"]) for error in response.json()["errors"]]
