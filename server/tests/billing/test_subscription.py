from datetime import datetime, timedelta
from urllib.parse import parse_qs, urlsplit

import pytest

from tests.billing.provider import format_relative_time, get_subscription, sign_message
from tests.support.api import get_error


async def test_sign_up_starts_a_30_day_trial(client, account):
    subscription = await get_subscription(client)

    assert subscription["status"] == "trial"
    trial_ends_at = datetime.fromisoformat(subscription["trialEndsAt"])
    assert trial_ends_at - account.created_at == timedelta(days=30)
    assert subscription["expiresAt"] == subscription["trialEndsAt"]


@pytest.mark.parametrize(("hours", "expected"), [(-71, "active"), (-73, "expired")])
async def test_a_missed_renewal_expires_after_3_days(client, account, provider, hours, expected):
    await provider.send_event(account, "activated", renewsAt=format_relative_time(hours=hours))

    assert (await get_subscription(client))["status"] == expected


async def test_the_price_is_a_setting(client, settings):
    settings.subscription_price_cents = 4500

    assert (await get_subscription(client))["priceCents"] == 4500


async def test_the_export_holds_the_subscription(client):
    export = (await client.get("/account/export")).json()

    assert export["subscription"] == await get_subscription(client)


async def test_checkout_signs_the_user_and_the_price(client, account):
    url = (await client.post("/billing/checkout")).json()["url"]

    query = parse_qs(urlsplit(url).query)
    assert url.startswith(f"https://pay.example.com/checkout?reference={account.id}.0.2990.")
    assert query["signature"] == [sign_message(f"billing-checkout:{query['reference'][0]}")]


async def test_checkout_changes_nothing(client):
    before = await get_subscription(client)

    await client.post("/billing/checkout", json={"status": "active", "discountPercent": 50})

    assert await get_subscription(client) == before


async def test_checkout_is_unavailable_without_a_provider(client, settings):
    settings.billing_checkout_url = None

    assert get_error(await client.post("/billing/checkout")) == (503, "billing_unavailable")


async def test_checkout_refuses_a_second_subscription(client, account, provider):
    await provider.send_event(account, "activated")

    assert get_error(await client.post("/billing/checkout")) == (409, "already_subscribed")


async def test_a_refund_request_on_day_15_stays_pending(client, account, provider):
    first_charge_at = format_relative_time(days=-15, minutes=10)
    await provider.send_event(account, "activated", firstChargeAt=first_charge_at)

    await client.post("/billing/refund-request")

    subscription = await get_subscription(client)
    assert subscription["status"] == "active"
    assert subscription["refundRequestedAt"] is not None


async def test_a_refund_request_after_day_15_is_refused(client, account, provider):
    await provider.send_event(account, "activated", firstChargeAt=format_relative_time(days=-15))

    assert get_error(await client.post("/billing/refund-request")) == (409, "refund_unavailable")
    assert (await get_subscription(client))["refundRequestedAt"] is None


async def test_a_refund_request_needs_a_charge(client):
    assert get_error(await client.post("/billing/refund-request")) == (409, "refund_unavailable")


async def test_a_repeated_refund_request_keeps_the_first(client, account, provider):
    await provider.send_event(account, "activated")
    first_response = await client.post("/billing/refund-request")

    second_response = await client.post("/billing/refund-request")

    assert second_response.json() == first_response.json()


async def test_a_confirmed_refund_closes_the_request_and_the_window(client, account, provider):
    await provider.send_event(account, "activated")
    await client.post("/billing/refund-request")

    await provider.send_event(account, "refunded")

    expected = {"status": "refunded", "refundRequestedAt": None, "refundDeadline": None}
    assert (await get_subscription(client)).items() >= expected.items()


@pytest.mark.parametrize("event_type", ["activated", "renewed", "expired"])
async def test_a_refund_request_stays_open_until_the_refund(client, account, provider, event_type):
    await provider.send_event(account, "activated")
    await client.post("/billing/refund-request")

    await provider.send_event(account, event_type)

    assert (await get_subscription(client))["refundRequestedAt"] is not None


async def test_a_trial_after_a_refund_offers_no_second_refund(client, account, provider):
    await provider.send_event(account, "activated")
    await provider.send_event(account, "refunded")

    await provider.send_event(account, "trial_granted", trialEndsAt=format_relative_time(days=7))

    assert get_error(await client.post("/billing/refund-request")) == (409, "refund_unavailable")
