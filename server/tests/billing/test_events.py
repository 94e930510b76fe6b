import asyncio

import pytest

from tests.billing.provider import (
    build_event,
    build_signed_request,
    format_relative_time,
    get_subscription,
)
from tests.support.api import get_error, get_field_errors


async def get_status(client):
    return (await get_subscription(client))["status"]


@pytest.mark.parametrize(
    ("event_types", "expected"),
    [
        (["activated"], "active"),
        (["activated", "expired"], "expired"),
        (["activated", "expired", "renewed"], "active"),
        (["activated", "refunded", "expired"], "refunded"),
        (["activated", "refunded", "activated"], "active"),
    ],
)
async def test_events_set_the_status(client, account, provider, event_types, expected):
    for event_type in event_types:
        await provider.send_event(account, event_type)

    assert await get_status(client) == expected


async def test_an_event_leaves_other_users_unchanged(other_client, account, provider):
    await provider.send_event(account, "activated")

    assert await get_status(other_client) == "trial"


async def test_a_users_token_does_not_replace_the_signature(client, account):
    response = await client.post("/billing/events", json=build_event(account, "activated"))

    assert get_error(response) == (403, "invalid_signature")
    assert await get_status(client) == "trial"


@pytest.mark.parametrize(
    ("signing_options", "code"),
    [
        ({"secret": "another secret"}, "invalid_signature"),
        ({"age_seconds": 400}, "stale_signature"),
        ({"age_seconds": -400}, "stale_signature"),
    ],
)
async def test_a_bad_signature_changes_nothing(client, account, provider, signing_options, code):
    response = await provider.post_event(build_event(account, "activated"), **signing_options)

    assert get_error(response) == (403, code)
    assert await get_status(client) == "trial"


async def test_the_signature_covers_the_body(anonymous_client, account):
    request = build_signed_request(build_event(account, "renewed"))
    request["content"] = request["content"].replace("renewed", "activated")

    response = await anonymous_client.post("/billing/events", **request)

    assert get_error(response) == (403, "invalid_signature")


async def test_events_are_refused_without_a_secret(account, provider, settings):
    settings.billing_secret = None

    response = await provider.post_event(build_event(account, "activated"), secret="")

    assert get_error(response) == (503, "billing_unavailable")


async def test_a_replayed_event_changes_nothing(client, account, provider):
    event = build_event(account, "activated")
    await provider.post_event(event)
    await provider.send_event(account, "refunded", occurredAt=event["occurredAt"])

    response = await provider.post_event(event)

    assert response.json() == {"outcome": "duplicate"}
    assert await get_status(client) == "refunded"


async def test_concurrent_deliveries_apply_an_event_once(account, provider):
    event = build_event(account, "activated")

    responses = await asyncio.gather(provider.post_event(event), provider.post_event(event))

    assert {response.json()["outcome"] for response in responses} == {"applied", "duplicate"}


async def test_an_out_of_order_event_changes_nothing(client, account, provider):
    await provider.send_event(account, "renewed")

    outcome = await provider.send_event(
        account, "expired", occurredAt=format_relative_time(days=-1)
    )

    assert outcome == "out_of_order"
    assert await get_status(client) == "active"


async def test_a_future_event_is_refused(account, provider):
    event = build_event(account, "expired", occurredAt=format_relative_time(hours=1))

    assert get_field_errors(await provider.post_event(event)) == [(["occurredAt"], "in_future")]


async def test_an_event_for_a_deleted_account_is_ignored(client, account, provider):
    await provider.send_event(account, "activated")
    await client.delete("/account")

    assert await provider.send_event(account, "renewed") == "unknown_user"
