from collections.abc import Iterable, Mapping, Sequence
from itertools import chain, islice
from typing import cast

import psycopg
from psycopg import sql
from sqlalchemy.exc import OperationalError
from sqlmodel import Session

# libpq buffers without limit when PostgreSQL reads more slowly than the client writes.
# Ending the COPY after each batch waits for the server, which bounds that buffer.
BATCH_ROW_COUNT = 100_000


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
    # SQLAlchemy has no COPY, so this uses the driver's connection, in the same transaction.
    connection = cast(psycopg.Connection, session.connection().connection.driver_connection)
    row_count = 0
    remaining_rows = iter(rows)
    try:
        for first_row in remaining_rows:
            with connection.cursor() as cursor:
                with cursor.copy(statement) as copy:
                    copy.set_types(list(column_types.values()))
                    for row in chain([first_row], islice(remaining_rows, BATCH_ROW_COUNT - 1)):
                        copy.write_row(row)
                row_count += cursor.rowcount
    except psycopg.OperationalError as error:
        session.invalidate()
        raise OperationalError(statement.as_string(), None, error) from error
    return row_count
