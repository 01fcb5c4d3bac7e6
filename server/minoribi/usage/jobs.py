from minoribi.jobs.job import Job

USAGE_JOBS: list[Job] = []
