from minoribi.jobs.job import Job

ACCOUNT_JOBS: list[Job] = []
