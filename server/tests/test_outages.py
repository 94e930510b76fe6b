"""Each service sits behind a proxy that the test disconnects or suspends."""

import asyncio

import pytest
from sqlalchemy import make_url, select
from sqlalchemy.exc import OperationalError

from tests.support.api import (
    create_email,
    get_error,
    pull_page,
    request_password_reset,
    run_app,
    save_records,
    sign_in,
)
from tests.support.builders import build_source
from tests.support.network import LOOPBACK_HOST, TcpProxy

MAX_OUTAGE_SECONDS = 60
SERVICE_UNAVAILABLE = (503, "service_unavailable")


def create_proxy(url, default_port):
    address = make_url(url)
    return TcpProxy(address.host or LOOPBACK_HOST, address.port or default_port)


def route_through_proxy(url, proxy):
    address = make_url(url).set(host=LOOPBACK_HOST, port=proxy.port)
    return address.render_as_string(hide_password=False)


@pytest.fixture
async def proxied_services(settings):
    async with (
        create_proxy(settings.database_url, 5432) as database_proxy,
        create_proxy(settings.redis_url, 6379) as redis_proxy,
        TcpProxy(LOOPBACK_HOST, settings.smtp_port) as smtp_proxy,
    ):
        yield {"postgresql": database_proxy, "redis": redis_proxy, "smtp": smtp_proxy}


@pytest.fixture
async def app(settings, proxied_services):
    proxied_settings = settings.model_copy(
        update={
            "database_url": route_through_proxy(
                settings.database_url, proxied_services["postgresql"]
            ),
            "redis_url": route_through_proxy(settings.redis_url, proxied_services["redis"]),
            "smtp_port": proxied_services["smtp"].port,
        }
    )
    async with run_app(proxied_settings) as app:
        yield app


@pytest.fixture(params=[TcpProxy.start_outage, TcpProxy.suspend_forwarding])
def start_outage(request, proxied_services):
    def start_service_outage(service_name):
        proxy = proxied_services[service_name]
        request.param(proxy)
        # A request without a timeout then fails its assertion instead of blocking the run.
        asyncio.get_running_loop().call_later(MAX_OUTAGE_SECONDS, proxy.end_outage)

    return start_service_outage


async def test_requests_fail_clearly_without_postgresql_and_then_recover(
    client, proxied_services, start_outage
):
    start_outage("postgresql")
    assert get_error(await client.get("/sync/pull")) == SERVICE_UNAVAILABLE
    assert get_error(await client.get("/ready")) == SERVICE_UNAVAILABLE
    assert (await client.get("/health")).status_code == 200

    proxied_services["postgresql"].end_outage()
    assert (await client.get("/sync/pull")).status_code == 200
    assert (await client.get("/ready")).json() == {"status": "ok"}


async def test_a_transaction_fails_when_postgresql_stops_responding(
    database, proxied_services, monkeypatch
):
    await database.execute(select(1))
    monkeypatch.setattr("provento.database.RESPONSE_TIMEOUT_SECONDS", 0.1)

    proxied_services["postgresql"].suspend_forwarding()

    with pytest.raises(OperationalError):
        await database.execute(select(1))


async def test_sync_works_without_redis_and_smtp(client, start_outage):
    start_outage("redis")
    start_outage("smtp")

    await save_records(client, build_source())

    assert len((await pull_page(client))["sources"]) == 1
    assert (await client.get("/ready")).json() == {"status": "degraded"}


async def test_sign_in_fails_clearly_without_redis_and_then_recovers(
    anonymous_client, account, proxied_services, start_outage
):
    await sign_in(anonymous_client, account.email)

    start_outage("redis")
    assert get_error(await sign_in(anonymous_client, account.email)) == SERVICE_UNAVAILABLE

    proxied_services["redis"].end_outage()
    assert (await sign_in(anonymous_client, account.email)).status_code == 200


async def test_devices_are_told_to_pull_when_redis_returns(account, resources, proxied_services):
    notifier = resources.change_notifier
    proxied_services["redis"].start_outage()
    with notifier.watch_changes(account.id) as change_event:
        await notifier.publish_change(account.id)

        proxied_services["redis"].end_outage()

        assert await asyncio.wait_for(change_event.wait(), 20)


async def test_password_reset_fails_alike_for_any_address_without_smtp_and_then_recovers(
    anonymous_client, account, smtp_sink, proxied_services, start_outage
):
    start_outage("smtp")
    for email in (account.email, create_email()):
        response = await request_password_reset(anonymous_client, email)
        assert get_error(response) == SERVICE_UNAVAILABLE

    proxied_services["smtp"].end_outage()
    await request_password_reset(anonymous_client, account.email)
    assert len(smtp_sink.messages) == 1
