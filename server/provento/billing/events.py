"""Applies the billing provider's events, which alone can activate a subscription."""

from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from provento.billing import rules
from provento.billing.models import AppliedBillingEvent, Referral, SubscriptionState
from provento.billing.schemas import BillingEvent, ChargeEvent, EventOutcome
from provento.billing.signatures import MAX_CLOCK_SKEW
from provento.errors import InvalidFieldError


async def apply_event(database: AsyncSession, event: BillingEvent) -> EventOutcome:
    # A future event would make every correct one after it out of order.
    if event.occurred_at > datetime.now(UTC) + MAX_CLOCK_SKEW:
        raise InvalidFieldError(["occurredAt"], "in_future")
    # The row lock serializes one user's events.
    state = await database.get(SubscriptionState, event.user_id, with_for_update=True)
    if state is None:
        return "unknown_user"
    if await database.get(AppliedBillingEvent, {"user_id": event.user_id, "id": event.id}):
        return "duplicate"
    if state.last_event_at and event.occurred_at < state.last_event_at:
        return "out_of_order"
    rules.update_state(state, event)
    database.add(AppliedBillingEvent(user_id=event.user_id, id=event.id))
    return "applied"


async def update_referral(database: AsyncSession, event: BillingEvent) -> UUID | None:
    """A charge qualifies the user's referral and a refund revokes it. Returns the referrer's id."""
    is_charge = isinstance(event, ChargeEvent)
    if not is_charge and event.type != "refunded":
        return None
    return await database.scalar(
        update(Referral)
        .where(Referral.referee_id == event.user_id)
        .values(qualified=is_charge)
        .returning(Referral.referrer_id)
    )
