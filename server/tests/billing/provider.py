"""The provider's side of docs/billing.md, which shares no code with the server's."""

import hmac
import json
import time
from datetime import UTC, datetime, timedelta

from tests.support.builders import create_id
from tests.support.infrastructure import BILLING_SECRET


def format_relative_time(**offset):
    return (datetime.now(UTC) + timedelta(**offset)).isoformat()


def sign_message(message, secret=BILLING_SECRET):
    return hmac.new(secret.encode(), message.encode(), "sha256").hexdigest()


def build_event(account, event_type, **fields):
    now = format_relative_time()
    event = {"id": create_id(), "type": event_type, "userId": str(account.id), "occurredAt": now}
    if event_type in ("activated", "renewed"):
        event |= {"firstChargeAt": now, "renewsAt": format_relative_time(days=30)}
    return event | fields


def build_signed_request(event, secret=BILLING_SECRET, age_seconds=0):
    body = json.dumps(event)
    timestamp = int(time.time()) - age_seconds
    headers = {
        "Content-Type": "application/json",
        "X-Billing-Timestamp": str(timestamp),
        "X-Billing-Signature": sign_message(f"billing-event:{timestamp}.{body}", secret),
    }
    return {"content": body, "headers": headers}


async def get_subscription(client):
    response = await client.get("/billing/subscription")
    assert response.status_code == 200, response.text
    return response.json()


class Provider:
    def __init__(self, client):
        self._client = client

    async def post_event(self, event, **signing_options):
        request = build_signed_request(event, **signing_options)
        return await self._client.post("/billing/events", **request)

    async def send_event(self, account, event_type, **fields):
        """Returns the event's outcome."""
        response = await self.post_event(build_event(account, event_type, **fields))
        assert response.status_code == 200, response.text
        return response.json()["outcome"]
