from typing import Annotated

from fastapi import APIRouter, Depends, Header, Request

from provento.auth.dependencies import CurrentUser
from provento.billing import events, service, signatures
from provento.billing.schemas import BillingEvent, BillingEventResult, Checkout, Subscription
from provento.dependencies import AppResources, DatabaseSession
from provento.errors import ApiError
from provento.sync.dependencies import NotifyDevices

router = APIRouter(prefix="/billing", tags=["billing"])


class BillingUnavailableError(ApiError):
    def __init__(self, setting_name: str) -> None:
        super().__init__(503, "billing_unavailable", f"{setting_name} is not set.")


@router.get("/subscription")
async def get_subscription(
    user: CurrentUser, database: DatabaseSession, resources: AppResources
) -> Subscription:
    list_price_cents = resources.settings.subscription_price_cents
    return await service.build_subscription(database, user.id, list_price_cents)


@router.post("/checkout")
async def create_checkout(
    user: CurrentUser, database: DatabaseSession, resources: AppResources
) -> Checkout:
    """Returns the provider's checkout address for this user and price. It changes nothing."""
    secret, base_url = resources.settings.billing_secret, resources.settings.billing_checkout_url
    if secret is None or base_url is None:
        raise BillingUnavailableError("BILLING_SECRET or BILLING_CHECKOUT_URL")
    subscription = await get_subscription(user, database, resources)
    if subscription.status == "active":
        raise ApiError(409, "already_subscribed", "The subscription's status is already active.")
    return Checkout(url=signatures.build_checkout_url(secret, base_url, user.id, subscription))


@router.post("/refund-request")
async def request_refund(
    user: CurrentUser,
    database: DatabaseSession,
    resources: AppResources,
    notify_devices: NotifyDevices,
) -> Subscription:
    """Files a request, once. The status changes when the provider sends `refunded`."""
    await service.record_refund_request(database, user.id)
    notify_devices(user.id)
    return await get_subscription(user, database, resources)


async def require_event_signature(
    request: Request,
    resources: AppResources,
    x_billing_timestamp: Annotated[int, Header()] = 0,
    x_billing_signature: Annotated[str, Header()] = "",
) -> None:
    secret = resources.settings.billing_secret
    if secret is None:
        raise BillingUnavailableError("BILLING_SECRET")
    body = await request.body()
    signatures.verify_event_signature(secret, body, x_billing_timestamp, x_billing_signature)


@router.post("/events", dependencies=[Depends(require_event_signature)])
async def receive_billing_event(
    event: BillingEvent, database: DatabaseSession, notify_devices: NotifyDevices
) -> BillingEventResult:
    """The provider's webhook. An ignored event also gets 200, so that it is not sent again."""
    outcome = await events.apply_event(database, event)
    if outcome == "applied":
        notify_devices(event.user_id)
        if referrer_id := await events.update_referral(database, event):
            notify_devices(referrer_id)
    return BillingEventResult(outcome=outcome)
