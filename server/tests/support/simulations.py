from uuid import uuid4


def build_simulation(**overrides):
    return {
        "id": str(uuid4()),
        "name": "Plot A",
        "stationId": "yokohama",
        "pattern": 2,
        "startDate": "2026-04-01",
        "endDate": None,
        "targetCD": 1000,
        "baseC": None,
        "referenceToday": "2026-08-25",
        "resultStart": "2026-04-01",
        "resultEnd": "2026-05-28",
        "resultTotal": 1012.3,
        "status": "reached",
    } | overrides
