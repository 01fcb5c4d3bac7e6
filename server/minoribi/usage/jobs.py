from datetime import timedelta

from minoribi.database import open_session
from minoribi.jobs.job import Job, JobContext
from minoribi.usage.service import delete_events_before


def delete_expired_events(context: JobContext) -> None:
    retention = timedelta(days=context.settings.usage.usage_retention_days)
    with open_session(context.engine) as session:
        delete_events_before(session, context.clock() - retention)


USAGE_JOBS = [Job("delete_expired_events", delete_expired_events, timedelta(hours=1))]
