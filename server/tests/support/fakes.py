from datetime import UTC, datetime

from minoribi.clock import to_japan_date

# 12:00 on 25 August 2026 in Japan.
START_TIME = datetime(2026, 8, 25, 3, tzinfo=UTC)
TODAY = to_japan_date(START_TIME)


class FakeClock:
    def __init__(self):
        self.now = START_TIME

    def __call__(self):
        return self.now

    def advance_time(self, duration):
        self.now += duration


class RecordingMailer:
    def __init__(self):
        self.messages = []

    def send_message(self, message):
        self.messages.append(message)


class RecordingJobQueue:
    def __init__(self):
        self.jobs = []

    def enqueue_job(self, job):
        self.jobs.append(job)

    def run_enqueued_jobs(self, job_context):
        while self.jobs:
            self.jobs.pop(0).run(job_context)
