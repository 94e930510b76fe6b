from datetime import UTC, datetime

import pytest

from provento.clock import get_timestamp
from tests.support.api import get_error, pull_entries, push_operations, save_records
from tests.support.builders import build_entry, build_source, build_upsert

SOURCE = build_source()
HOUR_MILLISECONDS = 3_600_000


@pytest.fixture
async def expiry_timestamp(client, account, provider):
    """Ends the trial an hour ago."""
    await save_records(client, SOURCE)
    timestamp = get_timestamp() - HOUR_MILLISECONDS
    trial_ends_at = datetime.fromtimestamp(timestamp / 1000, UTC).isoformat()
    await provider.send_event(account, "trial_granted", trialEndsAt=trial_ends_at)
    return timestamp


async def test_an_entry_queued_offline_before_expiry_is_accepted(client, expiry_timestamp):
    await push_operations(client, build_upsert(build_entry(SOURCE), timestamp=expiry_timestamp - 1))

    assert len(await pull_entries(client)) == 1


async def test_a_402_names_each_operation_from_expiry_on(client, expiry_timestamp):
    operations = [
        build_upsert(build_entry(SOURCE), timestamp=expiry_timestamp + offset)
        for offset in (-1, 0, 1)
    ]

    response = await push_operations(client, *operations)

    assert get_error(response) == (402, "subscription_required")
    paths = [error["path"] for error in response.json()["errors"]]
    assert paths == [["operations", 1], ["operations", 2]]
    assert await pull_entries(client) == []


@pytest.mark.usefixtures("expiry_timestamp")
async def test_a_refused_operation_is_accepted_after_renewal(client, account, provider):
    operation = build_upsert(build_entry(SOURCE))
    await push_operations(client, operation)
    await provider.send_event(account, "activated")

    await push_operations(client, operation)

    assert len(await pull_entries(client)) == 1


async def test_an_applied_operation_can_be_resent_after_expiry(client, account, provider):
    operation = build_upsert(SOURCE, timestamp=get_timestamp() + HOUR_MILLISECONDS)
    await push_operations(client, operation)
    await provider.send_event(account, "expired")

    assert (await push_operations(client, operation)).status_code == 200


@pytest.mark.parametrize("event_type", ["expired", "refunded"])
@pytest.mark.parametrize("path", ["/scans", "/imports/preview"])
async def test_uploads_are_refused_when_read_only(client, account, provider, event_type, path):
    await provider.send_event(account, event_type)

    response = await client.post(path, files={"file": b"content"})

    assert get_error(response) == (402, "subscription_required")


@pytest.mark.usefixtures("expiry_timestamp")
@pytest.mark.parametrize(
    "route", ["GET /sync/pull", "GET /account/export", "POST /auth/sign-out", "DELETE /account"]
)
async def test_reading_and_leaving_work_when_read_only(client, route):
    assert (await client.request(*route.split())).is_success
