from datetime import UTC, datetime
from uuid import UUID

import structlog
from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from provento.billing import rules
from provento.billing.models import Referral, SubscriptionState
from provento.billing.schemas import Subscription
from provento.errors import ApiError

logger = structlog.get_logger()


def start_trial(
    database: AsyncSession, user_id: UUID, signed_up_at: datetime, referrer_id: UUID | None
) -> None:
    trial_ends_at = signed_up_at.astimezone(UTC) + rules.TRIAL_DURATION
    database.add(
        SubscriptionState(
            user_id=user_id, status="trial", trial_ends_at=trial_ends_at, expires_at=trial_ends_at
        )
    )
    if referrer_id:
        database.add(Referral(referrer_id=referrer_id, referee_id=user_id, created_at=signed_up_at))


async def build_subscription(
    database: AsyncSession, user_id: UUID, list_price_cents: int
) -> Subscription:
    state = await database.get_one(SubscriptionState, user_id)
    counts = select(func.count(), func.count().filter(Referral.qualified)).where(
        Referral.referrer_id == user_id
    )
    referral_count, qualified_count = (await database.execute(counts)).one()
    discount_percent = rules.compute_discount_percent(qualified_count)
    return Subscription(
        status=rules.get_status(state, datetime.now(UTC)),
        trial_ends_at=state.trial_ends_at,
        expires_at=state.expires_at,
        renews_at=state.renews_at,
        first_charge_at=state.first_charge_at,
        refund_deadline=rules.get_refund_deadline(state),
        refund_requested_at=state.refund_requested_at,
        list_price_cents=list_price_cents,
        price_cents=rules.apply_discount(list_price_cents, discount_percent),
        discount_percent=discount_percent,
        referral_count=referral_count,
        qualified_referral_count=qualified_count,
    )


async def record_refund_request(database: AsyncSession, user_id: UUID) -> None:
    state = await database.get_one(SubscriptionState, user_id, with_for_update=True)
    if state.refund_requested_at:
        return
    now = datetime.now(UTC)
    if not rules.is_refundable(state, now):
        raise ApiError(409, "refund_unavailable", "refundDeadline is null or has passed.")
    state.refund_requested_at = now
    # Deleting the account deletes the request, and the operator still owes the refund.
    logger.info("refund_requested", user_id=str(user_id))
