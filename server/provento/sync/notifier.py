"""Tells a user's connected devices to pull, whichever API process they are connected to."""

import asyncio
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

import structlog
from redis.asyncio import Redis
from redis.exceptions import RedisError

POLL_TIMEOUT_SECONDS = 30
RECONNECT_DELAY_SECONDS = 1

logger = structlog.get_logger()


class ChangeNotifier:
    def __init__(self, redis: Redis, channel: str) -> None:
        self._redis = redis
        self._channel = channel
        self._events_by_user: dict[bytes, set[asyncio.Event]] = {}

    async def publish_change(self, user_id: UUID) -> None:
        """Best effort: the change is committed, and devices also pull without being told."""
        try:
            await self._redis.publish(self._channel, user_id.bytes)
        except RedisError as error:
            logger.warning("change_not_published", error_type=type(error).__name__)

    @contextmanager
    def watch_changes(self, user_id: UUID) -> Iterator[asyncio.Event]:
        """Yields an event that is set on each change, so a burst of changes wakes a reader once."""
        event = asyncio.Event()
        events = self._events_by_user.setdefault(user_id.bytes, set())
        events.add(event)
        try:
            yield event
        finally:
            events.remove(event)
            if not events:
                del self._events_by_user[user_id.bytes]

    async def relay_changes(self) -> None:
        """Passes Redis messages to this process's watchers, reconnecting until it is cancelled."""
        while True:
            try:
                await self._relay_until_disconnected()
            except RedisError as error:
                logger.warning("change_relay_disconnected", error_type=type(error).__name__)
                await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _relay_until_disconnected(self) -> None:
        async with self._redis.pubsub() as subscription:
            await subscription.subscribe(self._channel)
            while True:
                message = await subscription.get_message(timeout=POLL_TIMEOUT_SECONDS)
                if message is None:
                    await subscription.ping()
                elif message["type"] == "message":
                    self._wake_watchers(message["data"])
                elif message["type"] == "subscribe":
                    # Any user may have changed while there was no subscription.
                    for user_key in self._events_by_user:
                        self._wake_watchers(user_key)

    def _wake_watchers(self, user_key: bytes) -> None:
        for event in self._events_by_user.get(user_key, ()):
            event.set()
