import pytest

from minoribi.mail.settings import MailSettings
from tests.support.smtp import SmtpSink


@pytest.fixture
def smtp_sink():
    sink = SmtpSink()
    sink.start_server()
    yield sink
    sink.stop_server()


@pytest.fixture
def mail_settings(smtp_sink):
    return MailSettings(smtp_url=smtp_sink.url, mail_from="みのりび <no-reply@example.com>")
