from minoribi.jobs.job import Job

IMPORT_JOBS: list[Job] = []
