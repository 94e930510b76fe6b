"""An SMTP server that delivers nothing: it prints each message and appends it to a file.

Usage: python smtp_sink.py PORT MAIL_FILE. The file holds one JSON object per line.
"""

import asyncio
import email
import email.policy
import json
import sys
from contextlib import suppress
from pathlib import Path

from aiosmtpd.smtp import SMTP, Envelope, Session


class MailRecorder:
    def __init__(self, mail_file: Path) -> None:
        self.mail_file = mail_file

    async def handle_DATA(self, server: SMTP, session: Session, envelope: Envelope) -> str:  # noqa: N802
        message = email.message_from_bytes(
            envelope.original_content or b"", policy=email.policy.default
        )
        body = message.get_body(("plain",))
        mail = {
            "to": envelope.rcpt_tos[0],
            "subject": message["Subject"],
            "text": body.get_content() if body else "",
        }
        print("To: {to}\nSubject: {subject}\n\n{text}".format(**mail), flush=True)
        with self.mail_file.open("a") as file:
            file.write(json.dumps(mail) + "\n")
        return "250 OK"


async def serve_smtp(port: int, mail_file: Path) -> None:
    server = await asyncio.get_running_loop().create_server(
        lambda: SMTP(MailRecorder(mail_file), hostname="localhost"), "127.0.0.1", port
    )
    await server.serve_forever()


if __name__ == "__main__":
    with suppress(KeyboardInterrupt):
        asyncio.run(serve_smtp(int(sys.argv[1]), Path(sys.argv[2])))
