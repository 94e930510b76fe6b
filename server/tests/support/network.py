"""Loopback servers that tests start and stop."""

import asyncio
import socket
from contextlib import asynccontextmanager, suppress
from email import message_from_bytes, policy

from aiosmtpd.smtp import SMTP

LOOPBACK_HOST = "127.0.0.1"


def find_free_port():
    with socket.create_server((LOOPBACK_HOST, 0)) as listener:
        return listener.getsockname()[1]


class SmtpSink:
    def __init__(self):
        self.messages = []
        self.port = None

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802 (aiosmtpd's hook name)
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"


@asynccontextmanager
async def run_smtp_sink():
    sink = SmtpSink()
    server = await asyncio.get_running_loop().create_server(
        lambda: SMTP(sink, hostname="localhost"), LOOPBACK_HOST, 0
    )
    sink.port = server.sockets[0].getsockname()[1]
    try:
        yield sink
    finally:
        server.close()


class TcpProxy:
    """Forwards to a service, so that a test can cause an outage without stopping the service."""

    def __init__(self, target_host, target_port):
        self.port = 0
        self._is_accepting = True
        self._forwarding_event = asyncio.Event()
        self._forwarding_event.set()
        self._target = (target_host, target_port)
        self._writers = set()

    async def __aenter__(self):
        self._server = await asyncio.start_server(self._forward_connection, LOOPBACK_HOST, 0)
        self.port = self._server.sockets[0].getsockname()[1]
        return self

    async def __aexit__(self, *_exception):
        self.start_outage()
        self._forwarding_event.set()
        self._server.close()

    def start_outage(self):
        """Acts as a stopped service: open and new connections are closed."""
        self._is_accepting = False
        while self._writers:
            self._writers.pop().close()

    def suspend_forwarding(self):
        """Acts as an unresponsive service: connections stay open and receive nothing."""
        self._forwarding_event.clear()

    def end_outage(self):
        self._is_accepting = True
        self._forwarding_event.set()

    async def _forward_connection(self, client_reader, client_writer):
        if not self._is_accepting:
            client_writer.close()
            return
        target_reader, target_writer = await asyncio.open_connection(*self._target)
        self._writers |= {client_writer, target_writer}
        await asyncio.gather(
            self._copy_stream(client_reader, target_writer),
            self._copy_stream(target_reader, client_writer),
        )

    async def _copy_stream(self, reader, writer):
        with suppress(ConnectionError):
            while data := await reader.read(65536):
                await self._forwarding_event.wait()
                writer.write(data)
        writer.close()
