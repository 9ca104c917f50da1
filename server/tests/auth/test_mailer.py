import ssl
from contextlib import ExitStack
from datetime import timedelta
from smtplib import SMTPAuthenticationError, SMTPNotSupportedError

import pytest
import trustme
from aiosmtpd.smtp import AuthResult

from app.auth.mailer import create_mailer, create_sign_in_message
from dev.console_mailer import ConsoleMailer
from dev.smtp_server import SMTP_HOST, Inbox, create_tls_context, start_smtp_server


def check_credentials(server, session, envelope, mechanism, credentials):
    return AuthResult(success=credentials == (b"user", b"password"), handled=False)


@pytest.fixture
def authority(monkeypatch):
    """A certificate authority that the default TLS context trusts."""
    authority = trustme.CA()
    with authority.cert_pem.tempfile() as path:
        monkeypatch.setenv("SSL_CERT_FILE", path)
        yield authority


@pytest.fixture
def inbox():
    return Inbox()


@pytest.fixture
def message():
    return create_sign_in_message("ada@example.com", "012345", timedelta(minutes=10))


@pytest.fixture
def connect_mailer(create_settings, inbox):
    """Returns a function that starts a loopback SMTP server and returns a mailer for it."""
    with ExitStack() as stack:

        def connect_mailer(security, tls_context, **setting_overrides):
            tls_option = {"ssl_context" if security == "tls" else "tls_context": tls_context}
            port = stack.enter_context(
                start_smtp_server(inbox, authenticator=check_credentials, **tls_option)
            )
            settings = create_settings(
                smtp_host=SMTP_HOST,
                smtp_port=port,
                smtp_security=security,
                smtp_sender="Quadrille <sign-in@example.com>",
                **setting_overrides,
            )
            return create_mailer(settings)

        yield connect_mailer


@pytest.mark.parametrize("security", ["starttls", "tls"])
def test_message_is_delivered_over_tls(connect_mailer, authority, inbox, message, security):
    mailer = connect_mailer(security, create_tls_context(authority))

    mailer.send_message(message)

    [delivered] = inbox.messages
    assert delivered["From"] == "Quadrille <sign-in@example.com>"
    assert delivered["To"] == "ada@example.com"
    assert delivered["Subject"] == "012345 is your Quadrille sign-in code"
    assert "within 10 minutes" in delivered.get_content()


@pytest.mark.parametrize("security", ["starttls", "tls"])
def test_untrusted_certificate_is_refused(connect_mailer, message, security):
    mailer = connect_mailer(security, create_tls_context(trustme.CA()))

    with pytest.raises(ssl.SSLCertVerificationError):
        mailer.send_message(message)


@pytest.mark.parametrize("security", ["starttls", "tls"])
def test_certificate_of_another_host_is_refused(connect_mailer, authority, message, security):
    mailer = connect_mailer(security, create_tls_context(authority, "mail.example.com"))

    with pytest.raises(ssl.SSLCertVerificationError):
        mailer.send_message(message)


def test_server_without_starttls_is_refused(connect_mailer, message):
    mailer = connect_mailer("starttls", tls_context=None)

    with pytest.raises(SMTPNotSupportedError):
        mailer.send_message(message)


def test_correct_password_is_accepted(connect_mailer, authority, inbox, message):
    credentials = {"smtp_username": "user", "smtp_password": "password"}
    mailer = connect_mailer("starttls", create_tls_context(authority), **credentials)

    mailer.send_message(message)

    assert len(inbox.messages) == 1


def test_wrong_password_raises(connect_mailer, authority, message):
    credentials = {"smtp_username": "user", "smtp_password": "wrong"}
    mailer = connect_mailer("starttls", create_tls_context(authority), **credentials)

    with pytest.raises(SMTPAuthenticationError):
        mailer.send_message(message)


def test_console_mailer_prints_the_code(message, capsys):
    ConsoleMailer().send_message(message)

    assert "To: ada@example.com\nSubject: 012345 is" in capsys.readouterr().out
