"""Each run gets a database of its own, and each test its own users and Redis namespace."""

import pytest

from tests.support.api import create_client, create_user_session, run_app
from tests.support.infrastructure import create_isolated_settings, create_migrated_database
from tests.support.network import run_smtp_sink


@pytest.fixture(scope="session")
def database_url():
    with create_migrated_database() as url:
        yield url


@pytest.fixture
async def smtp_sink():
    async with run_smtp_sink() as sink:
        yield sink


@pytest.fixture
def settings(database_url, smtp_sink):
    with create_isolated_settings(database_url, smtp_port=smtp_sink.port) as settings:
        yield settings


@pytest.fixture
async def app(settings):
    async with run_app(settings) as app:
        yield app


@pytest.fixture
def resources(app):
    return app.state.resources


@pytest.fixture
async def database(resources):
    async with resources.session_factory() as session:
        yield session


@pytest.fixture
async def user_session(resources):
    return await create_user_session(resources)


@pytest.fixture
def account(user_session):
    return user_session.account


@pytest.fixture
def anonymous_client(app):
    return create_client(app)


@pytest.fixture
def client(app, user_session):
    """Signed in as `account`."""
    return create_client(app, user_session.token)


@pytest.fixture
async def other_client(app, resources):
    """Signed in as another user."""
    return create_client(app, (await create_user_session(resources)).token)
