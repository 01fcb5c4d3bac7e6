from minoribi.jobs.job import Job
from minoribi.jobs.settings import JobSettings


class CeleryJobQueue:
    def __init__(self, settings: JobSettings) -> None:
        self._settings = settings

    def enqueue_job(self, job: Job) -> None:
        raise NotImplementedError
