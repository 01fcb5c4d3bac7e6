"""Development entry point: `uvicorn dev.main:app`. It needs only PostgreSQL."""

import logging

from dev.app import create_development_app
from dev.database import load_database_settings
from dev.job_queue import InProcessJobQueue
from dev.mailer import ConsoleMailer
from dev.settings import create_development_settings
from dev.store_verifier import create_fake_store_verifiers
from minoribi.api.request_log import configure_logging
from minoribi.clock import get_system_time
from minoribi.database import create_database_engine
from minoribi.jobs.job import JobContext
from minoribi.jobs.registry import ALL_JOBS

configure_logging(logging.WARNING)
settings = create_development_settings(load_database_settings())
job_context = JobContext(
    settings=settings,
    engine=create_database_engine(settings.database),
    mailer=ConsoleMailer(),
    store_verifiers=create_fake_store_verifiers(),
    clock=get_system_time,
)
app = create_development_app(settings, job_context.mailer, InProcessJobQueue(ALL_JOBS, job_context))
