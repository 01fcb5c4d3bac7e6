"""One well-formed request per route. The property tests corrupt parts of them."""

from tests.support.accounts import EMAIL, OPERATOR_TOKEN, PASSWORD
from tests.support.simulations import build_simulation
from tests.support.usage import build_event

SAVED_ID = "00000000-0000-4000-8000-000000000001"

CREDENTIALS = {"email": EMAIL, "password": PASSWORD}
SERIES_QUERY = {"stationId": "yokohama", "from": "2026-01-01", "to": "2026-01-31"}
LINK_QUERY = {"token": "link-token", "lang": "en"}
OPERATOR_HEADERS = {"Authorization": f"Bearer {OPERATOR_TOKEN}"}
SIMULATION = build_simulation(
    id="00000000-0000-4000-8000-000000000002",
    createdAt="2026-08-01T00:00:00Z",
    isReferenceDateFixed=True,
    baseMethod="subtract",
    upperCutoffC=30,
    fieldOffsetC=1,
    forecastOffsetC=1,
    secondTargetCD=1100,
    presetId="rice",
    reminderDaysBefore=3,
)
EVENT = build_event(id=SAVED_ID, props={"pattern": 1})

SAMPLE_REQUESTS = {
    "GET /health": {},
    "GET /openapi.json": {},
    "GET /stations": {},
    "GET /observations": {"query": SERIES_QUERY},
    "GET /observations/means": {"query": SERIES_QUERY},
    "GET /normals": {"query": {"stationId": "yokohama"}},
    "GET /simulations": {},
    "POST /simulations": {"json": SIMULATION},
    "PATCH /simulations/{id}": {"path": {"id": SAVED_ID}, "json": SIMULATION},
    "DELETE /simulations/{id}": {"path": {"id": SAVED_ID}},
    "POST /events": {"json": {"events": [EVENT]}},
    "POST /auth/signup": {"json": CREDENTIALS | {"language": "en"}},
    "POST /auth/signin": {"json": CREDENTIALS},
    "POST /auth/signout": {},
    "POST /auth/confirmation-mail": {},
    "POST /auth/password-reset": {"json": {"email": EMAIL, "language": "en"}},
    "GET /account": {},
    "PATCH /account": {"json": {"lastStationId": "tokyo", "language": "en"}},
    "DELETE /account": {},
    "GET /entitlement": {},
    "POST /purchases/verify": {"json": {"store": "apple", "receipt": "receipt"}},
    "POST /purchases/apple-notifications": {"json": {"signedPayload": "payload"}},
    "GET /prefecture-choice": {},
    "PUT /prefecture-choice": {"json": {"prefectureCode": 13}},
    "POST /imports": {
        "headers": OPERATOR_HEADERS,
        "query": {
            "kind": "observations",
            "stationId": "tokyo",
            "clearMissing": "true",
            "dryRun": "true",
        },
        "upload": {"name": "file", "filename": "observations.csv"},
    },
    "GET /imports/{job_id}": {"headers": OPERATOR_HEADERS, "path": {"job_id": SAVED_ID}},
    "GET /imports/{job_id}/errors": {"headers": OPERATOR_HEADERS, "path": {"job_id": SAVED_ID}},
    "GET /auth/confirm-email": {"query": LINK_QUERY},
    "POST /auth/confirm-email": {"query": LINK_QUERY},
    "GET /auth/forgot-password": {"query": {"lang": "en"}},
    "POST /auth/forgot-password": {"form": {"email": EMAIL}},
    "GET /auth/reset-password": {"query": LINK_QUERY},
    "POST /auth/reset-password": {
        "query": LINK_QUERY,
        "form": {"password": PASSWORD, "password_confirmation": PASSWORD},
    },
    "GET /legal/delete-account": {"query": {"lang": "en"}},
    "POST /legal/delete-account": {"form": CREDENTIALS},
    "GET /legal/privacy": {"query": {"lang": "en"}},
    "GET /legal/terms": {"query": {"lang": "en"}},
}
