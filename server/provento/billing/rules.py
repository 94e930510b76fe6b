"""The subscription's periods, prices and state transitions, without I/O."""

from datetime import datetime, timedelta
from typing import assert_never

from provento.billing.models import SubscriptionState
from provento.billing.schemas import (
    BillingEvent,
    ChargeEvent,
    SubscriptionStatus,
    TerminationEvent,
    TrialEvent,
)

TRIAL_DURATION = timedelta(days=30)
REFUND_WINDOW = timedelta(days=15)
# Covers a late `renewed` event, and a phone that is offline on the renewal date.
RENEWAL_GRACE_PERIOD = timedelta(days=3)
DISCOUNT_PERCENT_PER_REFERRAL = 10
MAX_DISCOUNT_PERCENT = 50


def get_status(state: SubscriptionState, now: datetime) -> SubscriptionStatus:
    has_lapsed = state.status in ("trial", "active") and now >= state.expires_at
    return "expired" if has_lapsed else state.status


def is_read_only(state: SubscriptionState, now: datetime) -> bool:
    return get_status(state, now) in ("expired", "refunded")


def get_refund_deadline(state: SubscriptionState) -> datetime | None:
    if state.first_charge_at is None or state.status == "refunded":
        return None
    return state.first_charge_at + REFUND_WINDOW


def is_refundable(state: SubscriptionState, now: datetime) -> bool:
    deadline = get_refund_deadline(state)
    return deadline is not None and now < deadline


def compute_discount_percent(qualified_referral_count: int) -> int:
    return min(qualified_referral_count * DISCOUNT_PERCENT_PER_REFERRAL, MAX_DISCOUNT_PERCENT)


def apply_discount(price_cents: int, discount_percent: int) -> int:
    """Rounds down, in the subscriber's favour."""
    return price_cents * (100 - discount_percent) // 100


def update_state(state: SubscriptionState, event: BillingEvent) -> None:
    state.last_event_at = event.occurred_at
    if event.type == "refunded":
        state.refund_requested_at = None
    match event:
        case ChargeEvent():
            state.status = "active"
            state.first_charge_at = event.first_charge_at
            state.renews_at = event.renews_at
            state.expires_at = event.renews_at + RENEWAL_GRACE_PERIOD
        case TerminationEvent():
            # Providers also report the end of a subscription that they have refunded.
            state.status = "refunded" if state.status == "refunded" else event.type
            state.renews_at = None
            state.expires_at = min(state.expires_at, event.occurred_at)
        case TrialEvent():
            if state.status == "refunded":
                # Otherwise the refund window of the refunded charge would reopen.
                state.first_charge_at = None
            state.status = "trial"
            state.renews_at = None
            state.trial_ends_at = state.expires_at = event.trial_ends_at
        case _:
            assert_never(event)
