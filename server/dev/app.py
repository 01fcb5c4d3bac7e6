from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from dev.store_verifier import create_fake_store_verifiers
from minoribi.app import create_app
from minoribi.clock import get_system_time
from minoribi.jobs.job import JobQueue
from minoribi.mail.mailer import Mailer
from minoribi.settings import Settings


def create_development_app(settings: Settings, mailer: Mailer, job_queue: JobQueue) -> FastAPI:
    """Create the API with the fake store and with CORS for the browser preview."""
    app = create_app(settings, mailer, job_queue, create_fake_store_verifiers(), get_system_time)
    app.add_middleware(
        CORSMiddleware,
        allow_origins=["*"],
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["ETag", "Retry-After"],
    )
    return app
