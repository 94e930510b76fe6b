from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AwareDatetime, Field, StringConstraints

from provento.schemas import Schema

SubscriptionStatus = Literal["trial", "active", "expired", "refunded"]
EventOutcome = Literal["applied", "duplicate", "out_of_order", "unknown_user"]


class Subscription(Schema):
    """The account is read-only from `expiresAt`. Prices are monthly."""

    status: SubscriptionStatus
    trial_ends_at: datetime
    expires_at: datetime
    renews_at: datetime | None
    first_charge_at: datetime | None
    refund_deadline: datetime | None
    refund_requested_at: datetime | None
    list_price_cents: int
    price_cents: int
    discount_percent: int
    referral_count: int
    qualified_referral_count: int


class Checkout(Schema):
    url: str


class BaseBillingEvent(Schema):
    id: Annotated[str, StringConstraints(pattern=r"^[!-~]{1,200}$")]
    user_id: UUID
    occurred_at: AwareDatetime


class ChargeEvent(BaseBillingEvent):
    type: Literal["activated", "renewed"]
    first_charge_at: AwareDatetime
    renews_at: AwareDatetime


class TerminationEvent(BaseBillingEvent):
    type: Literal["expired", "refunded"]


class TrialEvent(BaseBillingEvent):
    type: Literal["trial_granted"]
    trial_ends_at: AwareDatetime


BillingEvent = Annotated[ChargeEvent | TerminationEvent | TrialEvent, Field(discriminator="type")]


class BillingEventResult(Schema):
    outcome: EventOutcome
