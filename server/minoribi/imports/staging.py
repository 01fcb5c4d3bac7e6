"""Merges rows into a dataset's table through two temporary tables.

import_row holds the incoming rows with their line numbers. import_change holds what would be
stored for each row that differs from the table, and whether it is new. Table and column names
come from datasets.py, never from a file.
"""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from typing import Any

from sqlalchemy import Row
from sqlalchemy.exc import IntegrityError
from sqlmodel import Session

from minoribi.imports.bulk_copy import copy_rows
from minoribi.imports.datasets import Column, Dataset

# Arbitrary, but unique among the server's advisory locks.
WRITE_LOCK_ID = 7_301_001


@dataclass(frozen=True)
class RowCounts:
    added: int
    changed: int
    unchanged: int


def join_names(columns: Iterable[Column], table_alias: str = "") -> str:
    prefix = f"{table_alias}." if table_alias else ""
    return ", ".join(prefix + column.name for column in columns)


class Staging:
    def __init__(self, session: Session, dataset: Dataset) -> None:
        self.dataset = dataset
        self._session = session
        self._keys = join_names(dataset.key_columns)
        self.row_count = 0
        self.execute_statement(f"""
            CREATE TEMPORARY TABLE import_row ON COMMIT DROP AS
            SELECT 0::int4 AS line_number, {join_names(self.dataset.columns)}
            FROM {self.dataset.table_name} WITH NO DATA
        """)

    def load_rows(self, columns: Sequence[Column], rows: Iterable[Sequence[object]]) -> None:
        """Append (line_number, *values of `columns`) rows to import_row."""
        column_types = {"line_number": "int4"} | {
            column.name: column.sql_type for column in columns
        }
        self.row_count += copy_rows(self._session, "import_row", column_types, rows)

    def has_repeated_keys(self) -> bool:
        # Faster than GROUP BY, and the index then spares compute_changes a sort.
        try:
            with self._session.begin_nested():
                self.execute_statement(f"CREATE UNIQUE INDEX ON import_row ({self._keys})")
        except IntegrityError:
            return True
        return False

    def compute_changes(self, overwritten_columns: Sequence[Column]) -> None:
        """Fill import_change. A missing value replaces a stored one only in those columns."""
        # Lets the planner choose index lookups for a day's rows and a hash join for decades.
        self.execute_statement(f"ANALYZE import_row ({self._keys})")
        # One writer at a time, or the changes could be outdated when they are applied.
        self.execute_statement(f"SELECT pg_advisory_xact_lock({WRITE_LOCK_ID})")
        value_columns = self.dataset.value_columns
        values = {
            column.name: f"incoming.{column.name}"
            if column in overwritten_columns
            else f"coalesce(incoming.{column.name}, stored.{column.name})"
            for column in value_columns
        }
        is_new = f"stored.{self.dataset.key_columns[0].name} IS NULL"
        # A new row without any value is dropped, unless a required value makes it a problem.
        keeps_empty_row = any(column.is_required for column in value_columns)
        # Sorted, so that each station's days are stored on neighbouring pages.
        self.execute_statement(f"""
            CREATE TEMPORARY TABLE import_change ON COMMIT DROP AS
            SELECT line_number, {is_new} AS is_new, {self._keys},
                   {", ".join(f"{value} AS {name}" for name, value in values.items())}
            FROM import_row AS incoming
            LEFT JOIN {self.dataset.table_name} AS stored USING ({self._keys})
            WHERE ({", ".join(values.values())}) IS DISTINCT FROM
                  ({join_names(value_columns, "stored")})
               OR ({is_new} AND {keeps_empty_row})
            ORDER BY {self._keys}
        """)
        self.execute_statement(f"ANALYZE import_change (is_new, {self._keys})")

    def apply_changes(self) -> RowCounts:
        table_name = self.dataset.table_name
        key_columns, value_columns = self.dataset.key_columns, self.dataset.value_columns
        is_stored_row = (
            f"NOT change.is_new AND ({join_names(key_columns, 'stored')})"
            f" = ({join_names(key_columns, 'change')})"
        )
        # A day without values has no row, so that it counts as a gap everywhere.
        changed_count = self.execute_statement(f"""
            DELETE FROM {table_name} AS stored USING import_change AS change
            WHERE {is_stored_row} AND ({join_names(value_columns, "change")}) IS NULL
        """)
        changed_count += self.execute_statement(f"""
            UPDATE {table_name} AS stored
            SET ({join_names(value_columns)}) = ({join_names(value_columns, "change")})
            FROM import_change AS change WHERE {is_stored_row}
        """)
        names = join_names(self.dataset.columns)
        added_count = self.execute_statement(
            f"INSERT INTO {table_name} ({names}) SELECT {names} FROM import_change WHERE is_new"
        )
        return RowCounts(added_count, changed_count, self.row_count - added_count - changed_count)

    def execute_statement(self, statement: str) -> int:
        """Return the number of affected rows."""
        return self._session.connection().exec_driver_sql(statement).rowcount

    def fetch_rows(self, query: str) -> Sequence[Row[*tuple[Any, ...]]]:
        return self._session.connection().exec_driver_sql(query).all()
