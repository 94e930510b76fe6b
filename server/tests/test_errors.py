import pytest

from tests.support.api import get_error

MEGABYTE = 1024 * 1024
JSON_HEADERS = {"Content-Type": "application/json"}


async def stream_megabytes(count):
    for _ in range(count):
        yield b" " * MEGABYTE


async def test_an_unknown_route_has_a_code(client):
    assert get_error(await client.get("/unknown")) == (404, "not_found")


@pytest.mark.parametrize("body", [b"{", b"\xff", b"[" * 100_000])
async def test_malformed_json_is_a_client_error(client, body):
    response = await client.post("/sync/push", content=body, headers=JSON_HEADERS)

    assert get_error(response) in [(400, "bad_request"), (422, "validation_failed")]


async def test_refuses_a_json_body_above_4_megabytes(client):
    response = await client.post("/sync/push", content=b" " * (4 * MEGABYTE + 1))

    assert get_error(response) == (413, "payload_too_large")


async def test_refuses_a_chunked_body_above_the_limit(client):
    response = await client.post("/sync/push", content=stream_megabytes(5))

    assert get_error(response) == (413, "payload_too_large")
