from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from provento.billing.schemas import SubscriptionStatus
from provento.database import Base, OwnerKey, create_enum_type


class SubscriptionState(Base):
    __tablename__ = "subscription_states"

    user_id: Mapped[OwnerKey]
    # As of the latest event. `rules.get_status` also applies the clock.
    status: Mapped[SubscriptionStatus] = mapped_column(
        create_enum_type(SubscriptionStatus, "status")
    )
    trial_ends_at: Mapped[datetime]
    # The account is read-only from this instant.
    expires_at: Mapped[datetime]
    renews_at: Mapped[datetime | None]
    first_charge_at: Mapped[datetime | None]
    refund_requested_at: Mapped[datetime | None]
    last_event_at: Mapped[datetime | None]


class Referral(Base):
    """Outlives the referee's account, so that its deletion does not lower the discount."""

    __tablename__ = "referrals"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    referrer_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE", name="fk_referrals_referrer"), index=True
    )
    referee_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL", name="fk_referrals_referee"), unique=True
    )
    created_at: Mapped[datetime]
    qualified: Mapped[bool] = mapped_column(default=False)


class AppliedBillingEvent(Base):
    __tablename__ = "applied_billing_events"

    user_id: Mapped[OwnerKey]
    id: Mapped[str] = mapped_column(primary_key=True)
