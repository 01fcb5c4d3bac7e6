from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from fastapi.middleware.gzip import GZipMiddleware
from pydantic.alias_generators import to_camel

from minoribi.accounts.router import router as accounts_router
from minoribi.api.body_limit import BodyLimitMiddleware
from minoribi.api.cache_control import NoStoreMiddleware
from minoribi.api.connection_pools import ConnectionLimiter, ReadPool
from minoribi.api.dependencies import AppContext
from minoribi.api.error_handlers import register_error_handlers
from minoribi.api.health import router as health_router
from minoribi.api.request_log import RequestLogMiddleware
from minoribi.billing.router import router as billing_router
from minoribi.billing.verifiers import StoreVerifiers
from minoribi.clock import Clock
from minoribi.database import create_database_engine
from minoribi.imports.router import router as imports_router
from minoribi.jobs.job import JobQueue
from minoribi.mail.mailer import Mailer
from minoribi.pages.router import router as pages_router
from minoribi.realtime.hub import UpdateHub
from minoribi.realtime.router import router as realtime_router
from minoribi.schemas import ErrorBody
from minoribi.settings import Settings
from minoribi.simulations.router import router as simulations_router
from minoribi.usage.router import router as usage_router
from minoribi.weather.router import router as weather_router

# Routes are matched in order, so the most requested come first.
ROUTERS = (
    weather_router,
    simulations_router,
    billing_router,
    accounts_router,
    usage_router,
    realtime_router,
    health_router,
    imports_router,
    pages_router,
)

# Higher levels cost much more CPU time for a slightly smaller body.
GZIP_LEVEL = 1


def create_app(
    settings: Settings,
    mailer: Mailer,
    job_queue: JobQueue,
    store_verifiers: StoreVerifiers,
    clock: Clock,
) -> FastAPI:
    app = create_routed_app()
    app.state.context = AppContext(
        settings=settings,
        engine=create_database_engine(settings.database),
        mailer=mailer,
        store_verifiers=store_verifiers,
        clock=clock,
        job_queue=job_queue,
        session_limiter=ConnectionLimiter(settings.database.database_pool_size),
        read_pool=ReadPool(settings.database),
        update_hub=UpdateHub(settings.database),
    )
    register_error_handlers(app)
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(NoStoreMiddleware)
    app.add_middleware(GZipMiddleware, compresslevel=GZIP_LEVEL)
    app.add_middleware(RequestLogMiddleware)
    return app


def create_routed_app() -> FastAPI:
    """Create the app with its routes only, which is all that the OpenAPI document needs."""
    app = FastAPI(
        title="Minoribi API",
        version="1.0.0",
        # The interactive page would load scripts from a third-party host.
        docs=None,
        lifespan=manage_resources,
        generate_unique_id_function=lambda route: to_camel(route.name),
        responses={"default": {"model": ErrorBody, "description": "Error"}},
    )
    for router in ROUTERS:
        app.include_router(router)
    return app


@asynccontextmanager
async def manage_resources(app: FastAPI) -> AsyncIterator[None]:
    context: AppContext = app.state.context
    async with context.update_hub.run_listener():
        yield
    await context.read_pool.close_connections()
    context.engine.dispose()
