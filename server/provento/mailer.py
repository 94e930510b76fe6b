from email.message import EmailMessage
from email.utils import formatdate, make_msgid, parseaddr

import structlog
from aiosmtplib import SMTP, SMTPException

from provento.errors import ServiceUnavailableError
from provento.settings import Settings

SMTP_TIMEOUT_SECONDS = 5

logger = structlog.get_logger()


class Mailer:
    def __init__(self, settings: Settings) -> None:
        self._settings = settings

    async def check_connection(self) -> None:
        """Raises `ServiceUnavailableError` unless the SMTP server accepts a session."""
        try:
            async with self._create_client() as client:
                await client.noop()
        except (SMTPException, OSError) as error:
            logger.warning("smtp_unavailable", error_type=type(error).__name__)
            raise ServiceUnavailableError("SMTP") from error

    async def send_mail(self, recipient: str, subject: str, body: str) -> None:
        """Meant for a background task: a failure is logged, since no caller is left to tell."""
        _, sender_address = parseaddr(self._settings.smtp_sender)
        message = EmailMessage()
        message["From"] = self._settings.smtp_sender
        message["To"] = recipient
        message["Subject"] = subject
        message["Date"] = formatdate()
        message["Message-ID"] = make_msgid(domain=sender_address.rpartition("@")[2])
        message.set_content(body, cte="quoted-printable")
        try:
            async with self._create_client() as client:
                await client.send_message(message)
        except (SMTPException, OSError):
            logger.exception("mail_not_sent")

    def _create_client(self) -> SMTP:
        settings = self._settings
        # Credentials never travel in clear text. Without them, STARTTLS is used when offered.
        requires_starttls = bool(settings.smtp_username) and not settings.smtp_implicit_tls
        return SMTP(
            hostname=settings.smtp_host,
            port=settings.smtp_port,
            username=settings.smtp_username,
            password=settings.smtp_password.get_secret_value() if settings.smtp_password else None,
            use_tls=settings.smtp_implicit_tls,
            start_tls=True if requires_starttls else None,
            timeout=SMTP_TIMEOUT_SECONDS,
        )
