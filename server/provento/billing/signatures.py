"""The HMAC signatures that the server and the billing provider exchange."""

import hmac
import time
from datetime import timedelta
from urllib.parse import urlencode
from uuid import UUID

from pydantic import HttpUrl, SecretStr

from provento.billing.schemas import Subscription
from provento.digests import compute_digest
from provento.errors import ApiError

MAX_CLOCK_SKEW = timedelta(minutes=5)
CHECKOUT_LIFETIME_SECONDS = 3600


def verify_event_signature(secret: SecretStr, body: bytes, timestamp: int, signature: str) -> None:
    """`timestamp` is the time of delivery, in seconds since the Unix epoch."""
    message = f"{timestamp}.{body.decode(errors='replace')}"
    expected_signature = compute_digest(secret, "billing-event", message)
    if not hmac.compare_digest(signature.encode(), expected_signature.encode()):
        raise ApiError(403, "invalid_signature", "X-Billing-Signature is missing or wrong.")
    if abs(time.time() - timestamp) > MAX_CLOCK_SKEW.total_seconds():
        message = f"X-Billing-Timestamp differs from the server's time by over {MAX_CLOCK_SKEW}."
        raise ApiError(403, "stale_signature", message)


def build_checkout_url(
    secret: SecretStr, base_url: HttpUrl, user_id: UUID, subscription: Subscription
) -> str:
    expires_at = int(time.time()) + CHECKOUT_LIFETIME_SECONDS
    reference = f"{user_id}.{subscription.discount_percent}.{subscription.price_cents}.{expires_at}"
    signature = compute_digest(secret, "billing-checkout", reference)
    separator = "&" if base_url.query else "?"
    return f"{base_url}{separator}{urlencode({'reference': reference, 'signature': signature})}"
