import logging
from collections.abc import Sequence
from threading import Event, Thread

from minoribi.jobs.job import Job, JobContext

logger = logging.getLogger(__name__)


class InProcessJobQueue:
    """Replaces Celery and Redis with one daemon thread per job."""

    def __init__(self, jobs: Sequence[Job], context: JobContext) -> None:
        self._context = context
        self._run_requests = {job.name: Event() for job in jobs}
        for job in jobs:
            Thread(target=self._run_repeatedly, args=(job,), name=job.name, daemon=True).start()

    def enqueue_job(self, job: Job) -> None:
        self._run_requests[job.name].set()

    def _run_repeatedly(self, job: Job) -> None:
        run_request = self._run_requests[job.name]
        while True:
            run_request.wait(timeout=job.interval.total_seconds())
            run_request.clear()
            try:
                job.run(self._context)
            except Exception:
                logger.exception("Job %s failed", job.name)
