import ssl
from datetime import UTC, datetime, timedelta
from ipaddress import ip_address

import pytest
from aiosmtpd.smtp import AuthResult
from cryptography import x509
from cryptography.hazmat.primitives import hashes, serialization
from cryptography.hazmat.primitives.asymmetric import ec

from minoribi.mail.mailer import MailDeliveryError, MailMessage, SmtpMailer
from minoribi.mail.settings import MailSettings


@pytest.fixture
def certificate_path(tmp_path):
    """A PEM file with a self-signed certificate for 127.0.0.1 and its key."""
    key = ec.generate_private_key(ec.SECP256R1())
    name = x509.Name.from_rfc4514_string("CN=SMTP sink")
    now = datetime.now(UTC)
    certificate = (
        x509.CertificateBuilder(name, name, key.public_key(), 1, now, now + timedelta(days=1))
        .add_extension(
            x509.SubjectAlternativeName([x509.IPAddress(ip_address("127.0.0.1"))]), critical=False
        )
        .sign(key, hashes.SHA256())
    )
    encoding = serialization.Encoding.PEM
    key_bytes = key.private_bytes(
        encoding, serialization.PrivateFormat.PKCS8, serialization.NoEncryption()
    )
    path = tmp_path / "sink.pem"
    path.write_bytes(certificate.public_bytes(encoding) + key_bytes)
    return path


@pytest.fixture
def logins(smtp_sink, certificate_path):
    """Restarts the sink so that it requires STARTTLS and a login, and records the logins."""
    logins = []

    def record_login(_server, _session, _envelope, _mechanism, credentials):
        logins.append((credentials.login, credentials.password))
        return AuthResult(success=True)

    tls_context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    tls_context.load_cert_chain(certificate_path)
    smtp_sink.stop_server()
    smtp_sink.start_server(
        tls_context=tls_context,
        require_starttls=True,
        auth_required=True,
        authenticator=record_login,
    )
    return logins


def send_with_login(smtp_sink):
    smtp_url = f"smtp+starttls://mailer:a%2Fb@127.0.0.1:{smtp_sink.port}"
    mailer = SmtpMailer(MailSettings(smtp_url=smtp_url, mail_from="mail@example.com"))
    mailer.send_message(MailMessage("grower@example.com", "Subject", "Text", "<p>HTML</p>"))


def test_mail_is_sent_over_starttls_with_a_login(smtp_sink, logins, certificate_path, monkeypatch):
    monkeypatch.setenv("SSL_CERT_FILE", str(certificate_path))

    send_with_login(smtp_sink)

    assert logins == [(b"mailer", b"a/b")]
    assert len(smtp_sink.messages) == 1


def test_server_with_an_untrusted_certificate_gets_no_login(smtp_sink, logins):
    with pytest.raises(MailDeliveryError, match="certificate"):
        send_with_login(smtp_sink)

    assert logins == []
