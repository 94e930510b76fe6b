from datetime import UTC, date, datetime
from urllib.parse import urlsplit
from uuid import UUID

import pytest
from redis.exceptions import ConnectionError as RedisConnectionError
from sqlalchemy import func, select, update

from provento.scans import service
from provento.scans.file_format import MAX_FILE_BYTES
from provento.scans.models import Scan
from provento.scans.notation.hours import Hours
from provento.scans.shifts.assignment import Assignment
from tests.scans.uploads import JPEG_SIGNATURE, upload_scan
from tests.support.api import create_client, get_error, get_field_errors, run_app
from tests.support.network import LOOPBACK_HOST, TcpProxy

ROSTER = [
    Assignment("Ana Lima", date(2027, 3, 5), Hours(420, 1140), "UPA Sul"),
    Assignment("Bia Prado", date(2027, 3, 6), Hours(1140, 1860), "UPA Sul", 120_000),
]


@pytest.fixture
async def scan_id(client):
    return UUID((await upload_scan(client)).json()["id"])


async def finish_scan(database, scan_id):
    await service.take_upload(database, scan_id)
    await service.complete_scan(database, scan_id, ROSTER)
    await database.commit()


async def backdate_scan(database, scan_id, age):
    created_at = datetime.now(UTC) - age
    await database.execute(update(Scan).where(Scan.id == scan_id).values(created_at=created_at))
    await database.commit()


async def get_stored_content(database, scan_id):
    return await database.scalar(select(Scan.content).where(Scan.id == scan_id))


async def count_scans(database, account):
    return await database.scalar(select(func.count()).where(Scan.user_id == account.id))


async def test_upload_queues_a_job(client, resources):
    response = await upload_scan(client)

    assert (response.status_code, response.json()["status"]) == (201, "uploading")
    assert await resources.redis.zcard(resources.redis.default_queue_name) == 1


async def test_upload_needs_a_token(anonymous_client):
    assert get_error(await upload_scan(anonymous_client)) == (401, "unauthorized")


@pytest.mark.parametrize("content", [b"", b"date,hours\n", b"<svg></svg>", b"GIF89a"])
async def test_format_comes_from_the_bytes(client, content):
    assert get_error(await upload_scan(client, content)) == (422, "unsupported_file")


@pytest.mark.parametrize(
    ("size", "error"),
    [
        (MAX_FILE_BYTES + 1, (422, "file_too_large")),
        (MAX_FILE_BYTES * 2, (413, "payload_too_large")),
    ],
)
async def test_oversized_file_is_refused(client, size, error):
    assert get_error(await upload_scan(client, JPEG_SIGNATURE.ljust(size))) == error


async def test_invalid_fields_are_named(client):
    response = await upload_scan(client, name=" ", reference_date="1999-01-01")

    assert [path for path, _ in get_field_errors(response)] == [["name"], ["referenceDate"]]


async def test_uploads_are_rate_limited(client, settings):
    settings.rate_limit_upload = "1/hour"
    await upload_scan(client)

    assert get_error(await upload_scan(client)) == (429, "rate_limited")


async def test_redis_outage_refuses_the_upload(settings, user_session):
    redis_url = urlsplit(settings.redis_url)
    async with TcpProxy(redis_url.hostname, redis_url.port or 6379) as proxy:
        proxy.start_outage()
        proxy_url = f"redis://{LOOPBACK_HOST}:{proxy.port}"
        async with run_app(settings.model_copy(update={"redis_url": proxy_url})) as app:
            response = await upload_scan(create_client(app, user_session.token))

    assert get_error(response) == (503, "service_unavailable")


async def test_file_is_not_kept_when_queuing_fails(
    client, resources, database, account, monkeypatch
):
    async def refuse_job(*_arguments, **_options):
        raise RedisConnectionError

    monkeypatch.setattr(resources.redis, "enqueue_job", refuse_job)

    assert get_error(await upload_scan(client)) == (503, "service_unavailable")
    assert await count_scans(database, account) == 0


async def test_absent_name_returns_the_candidates(client, database, scan_id):
    await finish_scan(database, scan_id)

    job = (await client.get(f"/scans/{scan_id}")).json()

    assert (job["status"], job["proposals"]) == ("ready", [])
    assert job["candidateNames"] == ["Ana Lima", "Bia Prado"]


async def test_date_range_covers_the_whole_team(client, database, scan_id):
    await finish_scan(database, scan_id)

    job = (await client.put(f"/scans/{scan_id}/name", json={"name": "Bia Prado"})).json()

    assert job["dateRange"] == {"first": "2027-03-05", "last": "2027-03-06"}


async def test_chosen_name_gets_its_shifts(client, database, scan_id):
    await finish_scan(database, scan_id)

    job = (await client.put(f"/scans/{scan_id}/name", json={"name": "Bia Prado"})).json()

    assert job["proposals"] == [
        {
            "date": "2027-03-06",
            "start": "19:00",
            "end": "07:00",
            "sourceText": "UPA Sul",
            "valueCents": 120_000,
        }
    ]
    assert (await client.get(f"/scans/{scan_id}")).json() == job


async def test_another_user_cannot_reach_the_job(client, other_client, scan_id):
    path = f"/scans/{scan_id}"

    assert get_error(await other_client.get(path)) == (404, "not_found")
    assert get_error(await other_client.put(f"{path}/name", json={"name": "A"})) == (
        404,
        "not_found",
    )
    await other_client.delete(path)
    assert (await client.get(path)).status_code == 200


async def test_cancelling_deletes_the_job_and_its_file(client, database, scan_id):
    assert (await client.delete(f"/scans/{scan_id}")).status_code == 204

    assert get_error(await client.get(f"/scans/{scan_id}")) == (404, "not_found")
    assert await service.take_upload(database, scan_id) is None


async def test_job_of_a_crashed_worker_ends_in_failed(client, database, scan_id):
    await service.take_upload(database, scan_id)
    await backdate_scan(database, scan_id, service.SCAN_TIMEOUT)

    job = (await client.get(f"/scans/{scan_id}")).json()

    assert (job["status"], job["error"]) == ("failed", "scan_timeout")


async def test_late_result_does_not_revive_a_failed_job(client, database, scan_id):
    await backdate_scan(database, scan_id, service.SCAN_TIMEOUT)
    await client.get(f"/scans/{scan_id}")

    await finish_scan(database, scan_id)

    assert (await client.get(f"/scans/{scan_id}")).json()["status"] == "failed"


async def test_purge_deletes_a_file_that_no_worker_took(database, scan_id):
    await backdate_scan(database, scan_id, service.SCAN_TIMEOUT)

    await service.purge_scans(database)

    assert await get_stored_content(database, scan_id) is None


async def test_purge_keeps_a_waiting_file(database, scan_id):
    await service.purge_scans(database)

    assert await get_stored_content(database, scan_id) == JPEG_SIGNATURE


async def test_job_expires(client, database, account, scan_id):
    await backdate_scan(database, scan_id, service.SCAN_LIFETIME)

    assert get_error(await client.get(f"/scans/{scan_id}")) == (404, "not_found")
    await service.purge_scans(database)
    assert await count_scans(database, account) == 0


@pytest.mark.usefixtures("scan_id")
async def test_deleting_the_account_deletes_its_scans(client, database, account):
    await client.delete("/account")

    assert await count_scans(database, account) == 0
