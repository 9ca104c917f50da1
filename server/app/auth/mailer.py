"""The sign-in message and its delivery by SMTP."""

import smtplib
import ssl
from datetime import timedelta
from email.message import EmailMessage
from email.utils import formatdate, make_msgid
from typing import Protocol

from app.config import Settings

SMTP_TIMEOUT_SECONDS = 10

SIGN_IN_MESSAGE_BODY = """\
Your Quadrille sign-in code is:

    {code}

Enter it in the app within {minutes} minutes. It works once.

If you didn't ask for a code, you can ignore this email. Nobody can sign
in without it, and we will never ask you to share it.
"""


class Mailer(Protocol):
    def send_message(self, message: EmailMessage) -> None:
        """Deliver `message`, or raise OSError (the base class of SMTP and TLS errors)."""


def create_sign_in_message(email: str, code: str, lifetime: timedelta) -> EmailMessage:
    message = EmailMessage()
    message["To"] = email
    message["Subject"] = f"{code} is your Quadrille sign-in code"
    message.set_content(
        SIGN_IN_MESSAGE_BODY.format(code=code, minutes=lifetime // timedelta(minutes=1))
    )
    return message


class SmtpMailer:
    def __init__(self, host: str, sender: str, settings: Settings) -> None:
        self.host = host
        self.sender = sender
        self.settings = settings
        # smtplib's own default context verifies neither the certificate nor the host name.
        self.tls_context = ssl.create_default_context()

    def send_message(self, message: EmailMessage) -> None:
        message["From"] = self.sender
        message["Date"] = formatdate()
        message["Message-ID"] = make_msgid(domain=message["From"].addresses[0].domain)
        message["Auto-Submitted"] = "auto-generated"

        settings = self.settings
        with self.open_connection() as smtp:
            if settings.smtp_security == "starttls":
                smtp.starttls(context=self.tls_context)
            if settings.smtp_username and settings.smtp_password:
                smtp.login(settings.smtp_username, settings.smtp_password.get_secret_value())
            smtp.send_message(message)

    def open_connection(self) -> smtplib.SMTP:
        port = self.settings.smtp_port
        if self.settings.smtp_security == "tls":
            return smtplib.SMTP_SSL(
                self.host, port, timeout=SMTP_TIMEOUT_SECONDS, context=self.tls_context
            )
        return smtplib.SMTP(self.host, port, timeout=SMTP_TIMEOUT_SECONDS)


def create_mailer(settings: Settings) -> Mailer | None:
    if settings.smtp_host is None or settings.smtp_sender is None:
        return None
    return SmtpMailer(settings.smtp_host, settings.smtp_sender, settings)
