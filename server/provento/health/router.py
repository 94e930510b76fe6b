from typing import Literal

from fastapi import APIRouter
from redis.exceptions import RedisError
from sqlalchemy import select

from provento.dependencies import DatabaseSession, RedisClient
from provento.schemas import Schema

router = APIRouter(tags=["health"])


class HealthStatus(Schema):
    status: Literal["ok", "degraded"]


@router.get("/health")
async def get_health() -> HealthStatus:
    """Reports that the process is running."""
    return HealthStatus(status="ok")


@router.get("/ready")
async def get_readiness(database: DatabaseSession, redis: RedisClient) -> HealthStatus:
    """Answers 503 without PostgreSQL. Without Redis sync still works, which is `degraded`."""
    await database.execute(select(1))
    try:
        await redis.ping()
    except RedisError:
        return HealthStatus(status="degraded")
    return HealthStatus(status="ok")
