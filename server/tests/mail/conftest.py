import pytest

from minoribi.mail.settings import MailSettings
from tests.support.smtp import SmtpSink
from tests.support.worker_fixtures import (  # noqa: F401
    redis_port,
    redis_url,
    start_process,
    start_redis,
)


@pytest.fixture
def smtp_sink():
    sink = SmtpSink()
    sink.start_server()
    yield sink
    sink.stop_server()


@pytest.fixture
def mail_settings(smtp_sink):
    return MailSettings(smtp_url=smtp_sink.url, mail_from="みのりび <no-reply@example.com>")
