import pytest


@pytest.mark.parametrize("path", ["/sync/pull", "/account/export", "/unknown"])
async def test_a_response_forbids_caching(client, path):
    assert (await client.get(path)).headers["Cache-Control"] == "no-store"
