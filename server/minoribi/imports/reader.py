"""Turns the records of a file into validated rows."""

import csv
from collections.abc import Iterator
from functools import lru_cache
from itertools import chain, islice
from operator import call, itemgetter

from minoribi.imports.datasets import CellParser, Column, Dataset
from minoribi.imports.header import HEADER_SEARCH_LINE_COUNT, find_header
from minoribi.imports.problems import MAX_PROBLEM_COUNT, ImportRefusedError, Problem

# Cells repeat, so each distinct text is parsed once. A key column holds up to 130 years of dates.
KEY_CACHE_SIZE = 50_000
VALUE_CACHE_SIZE = 5_000


class RowReader:
    """Iterates over (line_number, *values), with the values in the order of `columns`.

    Raises ImportRefusedError for a wrong header at once, and for wrong rows after the last row.
    """

    def __init__(self, lines: Iterator[str], dataset: Dataset, station_id: str | None) -> None:
        first_lines = list(islice(lines, HEADER_SEARCH_LINE_COUNT))
        self.header = find_header(first_lines, dataset)
        self._lines = chain(first_lines[self.header.line_number :], lines)
        self._dataset = dataset
        self._parsers = {column: column.parse for column in self.header.indexes}
        if station_id is not None:
            self._set_constant_station(dataset.key_columns[0], station_id)
        self.columns = list(self._parsers)

    def __iter__(self) -> Iterator[tuple[object, ...]]:
        problems = self._check_columns()
        if problems:
            raise ImportRefusedError(problems)
        records = csv.reader(
            self._lines, delimiter=self.header.delimiter, skipinitialspace=True, strict=True
        )
        select_cells = itemgetter(*map(self._get_index, self.columns))
        parsers = [self._cache_parser(column) for column in self.columns]
        line_offset = self.header.line_number
        cell_count = len(self.header.cells)
        try:
            for cells in records:
                line_number = line_offset + records.line_num
                try:
                    if len(cells) != cell_count:
                        self._check_cell_count(cells)
                    row = (line_number, *map(call, parsers, select_cells(cells)))
                except ValueError:
                    problems += self._find_problems(line_number, cells)
                    if len(problems) >= MAX_PROBLEM_COUNT:
                        break
                else:
                    yield row
        except csv.Error as error:
            problems.append(Problem(f"malformed CSV: {error}", line_offset + records.line_num))
        if problems:
            raise ImportRefusedError(problems)

    def _set_constant_station(self, station_column: Column, station_id: str) -> None:
        def parse_matching_station(cell: str) -> str:
            if station_column in self.header.indexes and station_column.parse(cell) != station_id:
                raise ValueError(f"differs from the given station {station_id}")
            return station_id

        self._parsers[station_column] = parse_matching_station

    def _get_index(self, column: Column) -> int:
        # A given station that the file has no column for ignores its cell, so any index serves.
        return self.header.indexes.get(column, 0)

    def _cache_parser(self, column: Column) -> CellParser:
        is_key = column in self._dataset.key_columns
        return lru_cache(KEY_CACHE_SIZE if is_key else VALUE_CACHE_SIZE)(self._parsers[column])

    def _check_columns(self) -> list[Problem]:
        messages = [
            f"no {column.headers[0]} column"
            + ("; add one, or give --station ID" if column.name == "station_id" else "")
            for column in self._dataset.key_columns
            if column not in self.columns
        ]
        if not any(column in self.columns for column in self._dataset.value_columns):
            labels = ", ".join(column.headers[0] for column in self._dataset.value_columns)
            messages.append(f"no value column; expected at least one of {labels}")
        return [Problem(message, self.header.line_number) for message in messages]

    def _check_cell_count(self, cells: list[str]) -> None:
        """Allow only trailing empty cells to differ; anything else means shifted or cut values."""
        common_count = min(len(cells), len(self.header.cells))
        surplus_cells = cells[common_count:] + self.header.cells[common_count:]
        if any(map(str.strip, surplus_cells)):
            raise ValueError(f"{len(cells)} cells, but the header has {len(self.header.cells)}")

    def _find_problems(self, line_number: int, cells: list[str]) -> list[Problem]:
        is_empty = not any(map(str.strip, cells))
        # Concatenated files repeat their header, with its byte order mark.
        is_header = [cell.lstrip("\ufeff") for cell in cells] == self.header.cells
        if is_empty or is_header:
            return []
        try:
            self._check_cell_count(cells)
        except ValueError as error:
            return [Problem(str(error), line_number, value=self.header.delimiter.join(cells))]
        problems = []
        for column, parse in self._parsers.items():
            cell = cells[self._get_index(column)]
            try:
                parse(cell)
            except ValueError as error:
                problems.append(
                    Problem(str(error), line_number, self.header.get_label(column), cell)
                )
        return problems
