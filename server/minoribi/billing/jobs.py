from minoribi.jobs.job import Job

BILLING_JOBS: list[Job] = []
