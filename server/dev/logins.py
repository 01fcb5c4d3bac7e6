from datetime import datetime

from sqlalchemy import Engine


def seed_test_logins(engine: Engine, now: datetime) -> None:
    pass
