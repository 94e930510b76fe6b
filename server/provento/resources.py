"""The clients that one API process shares between requests."""

from dataclasses import dataclass

from arq import ArqRedis
from redis.asyncio import ConnectionPool
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession, async_sessionmaker

from provento.auth.passwords import PasswordHasher
from provento.database import create_database_engine
from provento.mailer import Mailer
from provento.rate_limiter import RateLimiter
from provento.settings import Settings
from provento.sync.notifier import ChangeNotifier

REDIS_TIMEOUT_SECONDS = 2


@dataclass(frozen=True)
class Resources:
    settings: Settings
    engine: AsyncEngine
    session_factory: async_sessionmaker[AsyncSession]
    redis: ArqRedis
    rate_limiter: RateLimiter
    change_notifier: ChangeNotifier
    password_hasher: PasswordHasher
    mailer: Mailer


def create_resources(settings: Settings) -> Resources:
    """Every client connects on first use, so the API starts while a service is down."""
    engine = create_database_engine(settings)
    redis_pool = ConnectionPool.from_url(
        settings.redis_url,
        socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
        socket_timeout=REDIS_TIMEOUT_SECONDS,
        socket_keepalive=True,
    )
    redis = ArqRedis(redis_pool, default_queue_name=f"{settings.redis_namespace}:queue")
    return Resources(
        settings=settings,
        engine=engine,
        session_factory=async_sessionmaker(engine, expire_on_commit=False),
        redis=redis,
        rate_limiter=RateLimiter(settings, REDIS_TIMEOUT_SECONDS),
        change_notifier=ChangeNotifier(redis, channel=f"{settings.redis_namespace}:changes"),
        password_hasher=PasswordHasher(),
        mailer=Mailer(settings),
    )


async def close_resources(resources: Resources) -> None:
    await resources.redis.aclose(close_connection_pool=True)
    await resources.engine.dispose()
