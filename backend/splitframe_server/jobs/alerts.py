"""Mail to the operator."""

import asyncio
import logging
import smtplib
import ssl
from datetime import timedelta
from email.message import EmailMessage
from email.utils import formatdate

from sqlalchemy.exc import SQLAlchemyError

from splitframe_server.context import AppContext
from splitframe_server.services.rate_limits import increment_counter
from splitframe_server.settings import Settings

ALERT_INTERVAL = timedelta(hours=6)
SMTP_TIMEOUT_SECONDS = 30

logger = logging.getLogger(__name__)


async def send_alert(context: AppContext, subject: str, text: str) -> None:
    """Mail the operator, at most once per `subject` and `ALERT_INTERVAL` across all replicas."""
    settings = context.settings
    if settings.smtp_host is None or await _is_repeated_alert(context, subject):
        return
    message = EmailMessage()
    message["From"] = settings.alert_sender
    message["To"] = settings.alert_recipient
    message["Date"] = formatdate()
    message["Subject"] = f"[Splitframe] {subject}"
    message.set_content(text)
    try:
        await asyncio.to_thread(_send_mail, settings.smtp_host, settings, message)
    except OSError as error:
        logger.error("Sending the alert %r failed: %s", subject, error)


async def _is_repeated_alert(context: AppContext, subject: str) -> bool:
    try:
        async with context.session_factory.begin() as session:
            counter = await increment_counter(session, f"alert:{subject}", ALERT_INTERVAL)
    except SQLAlchemyError:
        # The alert can be about the database itself.
        return False
    return counter.hit_count > 1


def _send_mail(host: str, settings: Settings, message: EmailMessage) -> None:
    with smtplib.SMTP(host, settings.smtp_port, timeout=SMTP_TIMEOUT_SECONDS) as smtp:
        if settings.smtp_starttls:
            smtp.starttls(context=ssl.create_default_context())
        if settings.smtp_username:
            smtp.login(settings.smtp_username, settings.smtp_password.get_secret_value())
        smtp.send_message(message)
