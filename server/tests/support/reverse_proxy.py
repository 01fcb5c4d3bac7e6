from fastapi.testclient import TestClient
from uvicorn.middleware.proxy_headers import ProxyHeadersMiddleware

PROXY_ADDRESS = "192.0.2.1"


def create_proxied_client(app):
    """Return a client that connects from the address of a proxy which Uvicorn trusts."""
    proxied_app = ProxyHeadersMiddleware(app, trusted_hosts=PROXY_ADDRESS)
    return TestClient(proxied_app, client=(PROXY_ADDRESS, 1234))


def build_proxy_headers(*addresses):
    return {"X-Forwarded-For": ", ".join(addresses)}
