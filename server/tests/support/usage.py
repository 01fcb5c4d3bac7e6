from uuid import uuid4


def build_event(**overrides):
    event = {"id": str(uuid4()), "name": "simulation_run", "at": "2026-08-25T02:00:00Z"}
    return event | overrides
