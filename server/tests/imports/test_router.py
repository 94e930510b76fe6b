import json
from unittest.mock import patch

import pytest

CSV = b"Data;Local;Valor\n05/01;UPA;1.200,50\n"


@pytest.fixture
def mocked_start():
    with patch("provento.imports.router.start_fork_server") as mock:
        yield mock


def post_preview(client, content=CSV, **form):
    return client.post("/imports/preview", files={"file": ("planilha.csv", content)}, data=form)


async def test_reads_the_file_with_the_options(client):
    response = await post_preview(client, options=json.dumps({"year": 2026}))

    [row] = response.json()["rows"]
    assert (row["date"], row["grossCents"], row["rowNumber"]) == ("2026-01-05", 120050, 2)


async def test_stores_no_records(client):
    await post_preview(client, options=json.dumps({"year": 2026}))

    page = (await client.get("/sync/pull")).json()
    assert (page["sources"], page["entries"]) == ([], [])


async def test_refusal_names_its_cause(client):
    response = await post_preview(client, b"PK\x03\x04truncated")

    assert (response.status_code, response.json()["code"]) == (422, "spreadsheet_damaged")


async def test_invalid_option_is_a_field_error(client):
    response = await post_preview(client, options=json.dumps({"year": 1999}))

    assert response.json()["errors"][0]["path"] == ["options", "year"]


async def test_refuses_a_body_above_the_limit(client):
    assert (await post_preview(client, bytes(6 * 1024 * 1024))).status_code == 413


async def test_requires_a_session(anonymous_client):
    assert (await post_preview(anonymous_client)).status_code == 401


class TestRateLimit:
    @pytest.fixture
    def settings(self, settings):
        return settings.model_copy(update={"rate_limit_upload": "1/hour"})

    async def test_refuses_uploads_above_the_limit(self, client):
        await post_preview(client)

        assert (await post_preview(client)).status_code == 429


async def test_start_up_starts_the_fork_server(mocked_start, client):
    mocked_start.assert_called_once()
