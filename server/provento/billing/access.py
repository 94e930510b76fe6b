"""Refuses the writes of a read-only account with 402."""

from collections.abc import Mapping, Sequence
from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from provento.auth.dependencies import CurrentUser
from provento.billing import rules
from provento.billing.models import SubscriptionState
from provento.dependencies import DatabaseSession
from provento.errors import ApiError, FieldError

ERROR_CODE = "subscription_required"


class SubscriptionRequiredError(ApiError):
    def __init__(self, errors: Sequence[FieldError] = ()) -> None:
        super().__init__(402, ERROR_CODE, "The subscription is expired or refunded.", errors)


async def require_subscription(user: CurrentUser, database: DatabaseSession) -> None:
    state = await database.get_one(SubscriptionState, user.id)
    if rules.is_read_only(state, datetime.now(UTC)):
        raise SubscriptionRequiredError


async def refuse_operations_after_expiry(
    database: AsyncSession, user_id: UUID, timestamps_by_index: Mapping[int, int]
) -> None:
    """Accepts an operation that was queued offline before expiry, however late it arrives."""
    state = await database.get_one(SubscriptionState, user_id)
    if not rules.is_read_only(state, datetime.now(UTC)):
        return
    expiry_timestamp = round(state.expires_at.timestamp() * 1000)
    errors = [
        FieldError(path=["operations", index], code=ERROR_CODE)
        for index, timestamp in timestamps_by_index.items()
        if timestamp >= expiry_timestamp
    ]
    if errors:
        raise SubscriptionRequiredError(errors)
