"""API for the end-to-end tests: the fake store, but the real job queue and mailer.

Run `celery -A minoribi.worker worker --beat` beside it, with the same environment.
"""

import logging

from dev.app import create_development_app
from minoribi.api.request_log import configure_logging
from minoribi.jobs.celery_queue import CeleryJobQueue
from minoribi.mail.mailer import SmtpMailer
from minoribi.settings import Settings

configure_logging(logging.WARNING)
settings = Settings()
app = create_development_app(settings, SmtpMailer(settings.mail), CeleryJobQueue(settings.jobs))
