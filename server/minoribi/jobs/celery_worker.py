from collections.abc import Sequence

from celery import Celery
from kombu import Queue

from minoribi.jobs.job import Job, JobContext


def create_worker_app(jobs: Sequence[Job], context: JobContext) -> Celery:
    """Register each job as a task with its own queue and a schedule entry.

    A worker consumes all queues unless `--queues` names some. The engine in `context` must not
    have connected yet, because the worker forks its child processes after this call.
    """
    celery = Celery("minoribi", broker=context.settings.jobs.get_broker_url())
    celery.conf.update(
        task_queues=[Queue(job.name, routing_key=job.name) for job in jobs],
        task_ignore_result=True,
        # A worker that is busy with a long import must not reserve messages that others can run.
        worker_prefetch_multiplier=1,
        broker_connection_retry_on_startup=True,
        broker_connection_max_retries=None,
        beat_schedule={job.name: _build_schedule_entry(job) for job in jobs},
    )
    for job in jobs:
        _register_task(celery, job, context)
    return celery


def _build_schedule_entry(job: Job) -> dict[str, object]:
    # Messages expire, so that those which pile up while no worker runs are not all executed.
    options = {"queue": job.name, "expires": job.interval.total_seconds()}
    return {"task": job.name, "schedule": job.interval, "options": options}


def _register_task(celery: Celery, job: Job, context: JobContext) -> None:
    @celery.task(name=job.name, shared=False)
    def run_job() -> None:
        job.run(context)
