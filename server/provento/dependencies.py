"""FastAPI dependencies for the process's resources. `auth.dependencies` has the caller."""

from collections.abc import AsyncIterator
from typing import Annotated

from arq import ArqRedis
from fastapi import Depends
from fastapi.requests import HTTPConnection
from sqlalchemy.ext.asyncio import AsyncSession

from provento.resources import Resources


async def get_resources(connection: HTTPConnection) -> Resources:
    resources: Resources = connection.app.state.resources
    return resources


AppResources = Annotated[Resources, Depends(get_resources)]


async def get_database_session(resources: AppResources) -> AsyncIterator[AsyncSession]:
    """Commits before the response starts, or rolls back if the handler raises."""
    async with resources.session_factory() as database:
        yield database
        await database.commit()


async def get_redis(resources: AppResources) -> ArqRedis:
    return resources.redis


DatabaseSession = Annotated[AsyncSession, Depends(get_database_session, scope="function")]
RedisClient = Annotated[ArqRedis, Depends(get_redis)]
