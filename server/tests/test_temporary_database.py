import psycopg
import pytest

from dev.database import create_temporary_database


def test_database_is_dropped_despite_an_open_connection():
    with create_temporary_database() as settings:
        connection = psycopg.connect(settings.libpq_url)
    connection.close()

    with pytest.raises(psycopg.OperationalError, match="does not exist"):
        psycopg.connect(settings.libpq_url)
