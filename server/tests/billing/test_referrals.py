import pytest
from sqlalchemy import select

from provento.billing.models import Referral
from tests.billing.provider import get_subscription
from tests.support.api import create_client, create_user_session


async def get_discount_percent(client):
    return (await get_subscription(client))["discountPercent"]


@pytest.fixture
async def referee(resources, account):
    return await create_user_session(resources, account.referral_code)


@pytest.mark.usefixtures("referee")
async def test_a_referee_on_trial_earns_no_discount(client):
    expected = {"referralCount": 1, "qualifiedReferralCount": 0, "discountPercent": 0}

    assert (await get_subscription(client)).items() >= expected.items()


@pytest.mark.parametrize(
    ("referee_count", "discount_percent", "price_cents"),
    [(1, 10, 2691), (4, 40, 1794), (5, 50, 1495), (6, 50, 1495)],
)
async def test_each_subscriber_earns_10_percent_up_to_50(
    client, account, resources, provider, referee_count, discount_percent, price_cents
):
    for _ in range(referee_count):
        referee = await create_user_session(resources, account.referral_code)
        await provider.send_event(referee.account, "activated")

    subscription = await get_subscription(client)

    assert subscription["qualifiedReferralCount"] == referee_count
    assert subscription["discountPercent"] == discount_percent
    assert subscription["priceCents"] == price_cents


@pytest.mark.parametrize(
    ("event_types", "expected"),
    [
        (["activated", "renewed"], 10),
        (["activated", "expired"], 10),
        (["activated", "expired", "activated"], 10),
        (["activated", "refunded"], 0),
        (["activated", "refunded", "activated"], 10),
    ],
)
async def test_a_referral_counts_once_until_a_refund_revokes_it(
    client, provider, referee, event_types, expected
):
    for event_type in event_types:
        await provider.send_event(referee.account, event_type)

    assert await get_discount_percent(client) == expected


async def test_the_referees_deletion_keeps_the_discount_but_not_their_id(
    app, client, account, database, provider, referee
):
    await provider.send_event(referee.account, "activated")

    await create_client(app, referee.token).delete("/account")

    referral = await database.scalar(select(Referral).where(Referral.referrer_id == account.id))
    assert referral.referee_id is None
    assert await get_discount_percent(client) == 10
