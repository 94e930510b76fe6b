import asyncio

from sqlalchemy import text

POLL_INTERVAL_SECONDS = 0.05


async def wait_until(condition, timeout_seconds=20):
    """Polls the coroutine function `condition` until its result is truthy."""
    async with asyncio.timeout(timeout_seconds):
        while not await condition():  # noqa: ASYNC110 (the state is in another process)
            await asyncio.sleep(POLL_INTERVAL_SECONDS)


async def wait_for_blocked_statement(resources):
    """Returns once a statement in the test database is waiting for a lock."""
    statement = text(
        "SELECT count(*) FROM pg_stat_activity "
        "WHERE datname = current_database() AND wait_event_type = 'Lock'"
    )

    async def count_blocked_statements():
        async with resources.engine.connect() as connection:
            return await connection.scalar(statement)

    await wait_until(count_blocked_statements)
