import sys

from pydantic import ValidationError
from sqlalchemy.exc import OperationalError

from minoribi.cli import cli
from minoribi.database import DatabaseSettings

try:
    cli(prog_name="python -m minoribi")
except OperationalError as error:
    sys.exit(f"Database error: {error.orig}")
except ValidationError as error:
    if error.title != DatabaseSettings.__name__:
        raise
    problems = (f"{str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors())
    sys.exit(f"Invalid setting {'; '.join(problems)}")
