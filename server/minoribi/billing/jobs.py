from datetime import timedelta

from minoribi.billing.subscriptions import recheck_due_subscriptions
from minoribi.jobs.job import Job

BILLING_JOBS = [Job("recheck_subscriptions", recheck_due_subscriptions, timedelta(minutes=15))]
