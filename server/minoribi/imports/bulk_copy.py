from collections.abc import Iterable, Mapping, Sequence
from itertools import chain, islice
from typing import cast

import psycopg
from psycopg import sql
from sqlmodel import Session

# libpq buffers without limit when PostgreSQL reads more slowly than the client writes.
# Ending the COPY after each batch waits for the server, which bounds that buffer.
BATCH_ROW_COUNT = 100_000


def get_driver_connection(session: Session) -> psycopg.Connection:
    """Return the psycopg connection that carries the session's transaction."""
    return cast(psycopg.Connection, session.connection().connection.driver_connection)


def copy_rows(
    session: Session,
    table_name: str,
    column_types: Mapping[str, str],
    rows: Iterable[Sequence[object]],
) -> int:
    """Stream `rows` and return their count. `column_types` maps columns to PostgreSQL types."""
    statement = sql.SQL("COPY {} ({}) FROM STDIN (FORMAT binary)").format(
        sql.Identifier(table_name), sql.SQL(", ").join(map(sql.Identifier, column_types))
    )
    row_count = 0
    remaining_rows = iter(rows)
    with get_driver_connection(session).cursor() as cursor:
        for first_row in remaining_rows:
            with cursor.copy(statement) as copy:
                copy.set_types(list(column_types.values()))
                for row in chain([first_row], islice(remaining_rows, BATCH_ROW_COUNT - 1)):
                    copy.write_row(row)
            row_count += cursor.rowcount
    return row_count
