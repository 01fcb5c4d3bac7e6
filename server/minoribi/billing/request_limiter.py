from collections.abc import Iterator
from contextlib import contextmanager
from threading import BoundedSemaphore

from minoribi.billing.errors import StoreUnavailableError

# Per store. An API process has 40 worker threads, and each request to a store blocks one.
MAX_CONCURRENT_REQUEST_COUNT = 10


class StoreRequestLimiter:
    """Keeps an unresponsive store from blocking the threads that all other routes need."""

    def __init__(self) -> None:
        self._semaphore = BoundedSemaphore(MAX_CONCURRENT_REQUEST_COUNT)

    @contextmanager
    def reserve_request(self) -> Iterator[None]:
        if not self._semaphore.acquire(blocking=False):
            raise StoreUnavailableError(
                f"{MAX_CONCURRENT_REQUEST_COUNT} requests to the store are already in progress"
            )
        try:
            yield
        finally:
            self._semaphore.release()
