"""Rules that involve several rows or stored values, checked in the staging tables."""

from minoribi.imports.datasets import Column
from minoribi.imports.header import Header
from minoribi.imports.problems import MAX_PROBLEM_COUNT, ImportRefusedError, Problem
from minoribi.imports.staging import Staging, join_names
from minoribi.weather.constants import NORMAL_DAY_COUNT


class StagingChecks:
    """Each method raises ImportRefusedError when its rule is broken."""

    def __init__(self, staging: Staging, header: Header) -> None:
        self._staging = staging
        self._dataset = staging.dataset
        self._header = header

    def remove_repeated_rows(self) -> None:
        """Delete exact repeats from import_row, and refuse different rows with the same key."""
        key_columns, value_columns = self._dataset.key_columns, self._dataset.value_columns
        keys = join_names(key_columns)
        if not self._staging.has_repeated_keys():
            return
        self._staging.execute_statement(f"""
            CREATE TEMPORARY TABLE import_repeat ON COMMIT DROP AS
            SELECT {keys}, min(line_number) AS first_line_number
            FROM import_row GROUP BY {keys} HAVING count(*) > 1
        """)
        self._staging.execute_statement("ANALYZE import_repeat")
        self._refuse_rows(
            key_columns[-1],
            f"""
            SELECT later.line_number, later.{key_columns[-1].name},
                   'repeats line ' || first_line_number || ' with different values'
            FROM import_repeat
            JOIN import_row AS later USING ({keys})
            JOIN import_row AS earlier ON earlier.line_number = first_line_number
            WHERE ({join_names(value_columns, "later")})
                  IS DISTINCT FROM ({join_names(value_columns, "earlier")})
            """,
        )
        self._staging.execute_statement(f"""
            DELETE FROM import_row USING import_repeat
            WHERE ({join_names(key_columns, "import_row")})
                  = ({join_names(key_columns, "import_repeat")})
              AND line_number > first_line_number
        """)

    def check_required_values(self) -> None:
        for column in self._dataset.value_columns:
            if column.is_required:
                is_present = column in self._header.indexes
                cause = "a value is required" if is_present else "a new row requires this column"
                self._refuse_rows(
                    column,
                    f"""
                    SELECT line_number, '', '{cause}'
                    FROM import_change WHERE {column.name} IS NULL
                    """,
                )

    def check_temperature_order(self) -> None:
        """Compare merged values, since the file may hold only one of the two."""
        minimum_column = self._get_column("min_c")
        if minimum_column in self._header.indexes:
            column, cause = minimum_column, "'above the maximum of that day, ' || max_c"
        else:
            column, cause = self._get_column("max_c"), "'below the stored minimum, ' || min_c"
        self._refuse_rows(
            column,
            f"SELECT line_number, {column.name}, {cause} FROM import_change WHERE min_c > max_c",
        )

    def check_prefecture_codes(self) -> None:
        self._refuse_rows(
            self._get_column("prefecture_code"),
            """
            SELECT line_number, import_change.prefecture_code,
                   'region ' || region.id || ' is in prefecture ' || region.prefecture_code
            FROM import_change JOIN region ON region.id = region_id
            WHERE import_change.prefecture_code <> region.prefecture_code
            """,
        )

    def check_single_trial_station(self) -> None:
        self._refuse_rows(
            self._get_column("is_trial"),
            """
            WITH trial AS (
                SELECT id, 0 AS line_number FROM station
                WHERE is_trial AND id NOT IN (SELECT id FROM import_change WHERE NOT is_trial)
                UNION ALL
                SELECT id, line_number FROM import_change WHERE is_trial
            ), first_trial AS (SELECT id FROM trial ORDER BY line_number LIMIT 1)
            SELECT line_number, 'true',
                   'a second trial station; ' || first_trial.id || ' is the trial station'
            FROM trial JOIN first_trial ON trial.id <> first_trial.id
            """,
        )

    def check_complete_normals(self) -> None:
        """Run after the changes are applied. The simulator needs a normal for every day."""
        self._refuse_rows(
            self._get_column("station_id"),
            f"""
            SELECT first_line_number, station_id,
                   'the station lacks normals for ' || count(*) || ' of {NORMAL_DAY_COUNT} days, '
                   || 'the first being ' || min(month_day)
            FROM (
                SELECT station_id, min(line_number) AS first_line_number
                FROM import_row GROUP BY station_id
            ) AS imported
            CROSS JOIN (
                SELECT to_char(date '2001-01-01' + day_index, 'MM-DD') AS month_day
                FROM generate_series(0, {NORMAL_DAY_COUNT - 1}) AS day_index
            ) AS calendar
            LEFT JOIN daily_normal USING (station_id, month_day)
            WHERE mean_c IS NULL GROUP BY first_line_number, station_id
            """,
        )

    def _get_column(self, name: str) -> Column:
        return next(column for column in self._dataset.columns if column.name == name)

    def _refuse_rows(self, column: Column, query: str) -> None:
        """`query` selects the line number, value and message of each problem."""
        rows = self._staging.fetch_rows(f"{query} ORDER BY 1 LIMIT {MAX_PROBLEM_COUNT}")
        label = self._header.get_label(column)
        if rows:
            raise ImportRefusedError(
                [
                    Problem(message, line_number, label, str(value))
                    for line_number, value, message in rows
                ]
            )
