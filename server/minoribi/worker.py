"""Production entry point of `celery -A minoribi.worker worker` and `... beat`."""

from minoribi.billing.verifiers import create_store_verifiers
from minoribi.clock import get_system_time
from minoribi.database import create_database_engine
from minoribi.jobs.celery_worker import create_worker_app
from minoribi.jobs.job import JobContext
from minoribi.jobs.registry import ALL_JOBS
from minoribi.mail.mailer import SmtpMailer
from minoribi.settings import Settings

settings = Settings()
app = create_worker_app(
    ALL_JOBS,
    JobContext(
        settings=settings,
        engine=create_database_engine(settings.database),
        mailer=SmtpMailer(settings.mail),
        store_verifiers=create_store_verifiers(settings.billing),
        clock=get_system_time,
    ),
)
