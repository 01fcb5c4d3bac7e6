from minoribi.jobs.job import Job

MAIL_JOBS: list[Job] = []
