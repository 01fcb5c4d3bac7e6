"""Production entry point: `uvicorn minoribi.main:app`."""

import gc
import logging

from minoribi.api.request_log import configure_logging
from minoribi.app import create_app
from minoribi.billing.verifiers import create_store_verifiers
from minoribi.clock import get_system_time
from minoribi.jobs.celery_queue import CeleryJobQueue
from minoribi.mail.mailer import SmtpMailer
from minoribi.settings import Settings

configure_logging(logging.INFO)
settings = Settings()
app = create_app(
    settings=settings,
    mailer=SmtpMailer(settings.mail),
    job_queue=CeleryJobQueue(settings.jobs),
    store_verifiers=create_store_verifiers(settings.billing),
    clock=get_system_time,
)

# Exempts the loaded modules from garbage collection, which runs often under many connections.
gc.freeze()
