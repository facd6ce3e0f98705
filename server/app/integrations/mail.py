import asyncio
from email.message import EmailMessage
from typing import Protocol

import aiosmtplib

from app.core.settings import Settings

SMTP_TIMEOUT_SECONDS = 20
IMPLICIT_TLS_PORT = 465


class MailDeliveryError(Exception):
    """The message was not accepted. `is_permanent` means that a retry cannot succeed."""

    def __init__(self, reason: str, *, is_permanent: bool = False) -> None:
        super().__init__(reason)
        self.is_permanent = is_permanent


class MailSender(Protocol):
    def send(self, message: EmailMessage) -> None: ...


class SmtpMailSender:
    def __init__(self, settings: Settings) -> None:
        self._settings = settings

    def send(self, message: EmailMessage) -> None:
        # Reasons omit the server's reply, which can quote the recipient's address.
        try:
            asyncio.run(self._send(message))
        except aiosmtplib.SMTPRecipientsRefused as error:
            is_permanent = all(recipient.code >= 500 for recipient in error.recipients)
            raise MailDeliveryError("Recipient refused", is_permanent=is_permanent) from error
        except (aiosmtplib.SMTPException, OSError) as error:
            raise MailDeliveryError(type(error).__name__) from error

    async def _send(self, message: EmailMessage) -> None:
        settings = self._settings
        uses_implicit_tls = settings.smtp_port == IMPLICIT_TLS_PORT
        # Credentials require STARTTLS; without them it is used when the server offers it.
        requires_start_tls = settings.smtp_username is not None and not uses_implicit_tls
        await aiosmtplib.send(
            message,
            hostname=settings.smtp_host,
            port=settings.smtp_port,
            username=settings.smtp_username,
            password=settings.smtp_password.get_secret_value() if settings.smtp_password else None,
            use_tls=uses_implicit_tls,
            start_tls=requires_start_tls or None,
            timeout=SMTP_TIMEOUT_SECONDS,
        )
