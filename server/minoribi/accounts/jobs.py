from datetime import timedelta

from sqlmodel import col, delete

from minoribi.accounts.models import LinkToken, RateLimitCounter, SignInExemption, UserSession
from minoribi.database import open_session
from minoribi.jobs.job import Job, JobContext


def delete_expired_records(context: JobContext) -> None:
    for model in (LinkToken, RateLimitCounter, SignInExemption, UserSession):
        with open_session(context.engine) as session:
            session.exec(delete(model).where(col(model.expires_at) <= context.clock()))


ACCOUNT_JOBS = [Job("delete_expired_account_records", delete_expired_records, timedelta(hours=1))]
