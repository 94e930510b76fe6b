from datetime import UTC, datetime, timedelta

import pytest

from provento.billing.models import SubscriptionState
from provento.billing.rules import apply_discount, get_status, is_refundable

START = datetime(2027, 1, 1, 15, tzinfo=UTC)
MILLISECOND = timedelta(milliseconds=1)


@pytest.mark.parametrize(
    ("offset", "expected"), [(-MILLISECOND, "trial"), (timedelta(), "expired")]
)
def test_a_trial_expires_at_its_last_instant(offset, expected):
    state = SubscriptionState(status="trial", expires_at=START)

    assert get_status(state, START + offset) == expected


@pytest.mark.parametrize(("offset", "expected"), [(-MILLISECOND, True), (timedelta(), False)])
def test_the_refund_window_closes_exactly_15_days_after_the_first_charge(offset, expected):
    state = SubscriptionState(status="active", first_charge_at=START)

    assert is_refundable(state, START + timedelta(days=15) + offset) is expected


def test_a_discounted_price_is_rounded_down():
    assert apply_discount(1999, 10) == 1799
