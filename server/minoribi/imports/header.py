"""Finds the header row and the delimiter, and assigns the file's columns to the dataset's."""

import csv
import re
import unicodedata
from collections.abc import Iterator, Sequence
from contextlib import suppress
from dataclasses import dataclass

from minoribi.imports.datasets import Column, Dataset
from minoribi.imports.problems import ImportRefusedError, Problem

DELIMITERS = (",", "\t", ";")
HEADER_SEARCH_LINE_COUNT = 100
IGNORED_CHARACTERS = re.compile(r"[\s_\-\ufeff\u200b]")
NAME_AND_UNIT = re.compile(r"([^(\[]*)[(\[]([^)\]]*)[)\]]")


@dataclass(frozen=True)
class Header:
    line_number: int
    delimiter: str
    cells: list[str]
    # The dataset's columns that the file has, with their cell indexes.
    indexes: dict[Column, int]

    def get_label(self, column: Column) -> str:
        """Return the file's spelling of `column`, or the documented one if the file lacks it."""
        index = self.indexes.get(column)
        return column.headers[0] if index is None else self.cells[index].strip()

    def list_ignored_labels(self) -> list[str]:
        used_indexes = set(self.indexes.values())
        return [
            cell.strip()
            for index, cell in enumerate(self.cells)
            if index not in used_indexes and cell.strip()
        ]


def find_header(lines: Sequence[str], dataset: Dataset) -> Header:
    """Return the first row that names a key and a value column; rows above it are titles."""
    columns_by_name = {
        _split_label(label)[0]: column for column in dataset.columns for label in column.headers
    }
    candidates = []
    for delimiter in DELIMITERS:
        for line_number, cells in _read_records(lines, delimiter):
            columns = (columns_by_name.get(_split_label(cell)[0]) for cell in cells)
            if indexes := {column: index for index, column in enumerate(columns) if column}:
                candidates.append(Header(line_number, delimiter, cells, indexes))
    if not candidates:
        expected_labels = ", ".join(column.headers[0] for column in dataset.columns)
        message = (
            f"no header in the first {HEADER_SEARCH_LINE_COUNT} lines; expected {expected_labels}, "
            "separated by commas, tabs or semicolons"
        )
        raise ImportRefusedError([Problem(message)])

    def rank_header(header: Header) -> tuple[bool, int]:
        has_key = dataset.key_columns[-1] in header.indexes
        has_value = any(column in header.indexes for column in dataset.value_columns)
        # An incomplete header is only chosen so that its missing columns can be reported.
        return (
            (False, header.line_number) if has_key and has_value else (True, -len(header.indexes))
        )

    header = min(candidates, key=rank_header)
    if problems := list(dict.fromkeys(_check_labels(header, columns_by_name))):
        raise ImportRefusedError(problems)
    return header


def _read_records(lines: Sequence[str], delimiter: str) -> Iterator[tuple[int, list[str]]]:
    reader = csv.reader(lines, delimiter=delimiter, skipinitialspace=True)
    # With the wrong delimiter, the rest of the lines can be one oversized field.
    with suppress(csv.Error):
        for cells in reader:
            yield reader.line_num, cells


def _split_label(label: str) -> tuple[str, str]:
    """Return the normalized name and unit: ("平均気温", "°c") for " 平均気温（℃）"."""
    text = IGNORED_CHARACTERS.sub("", unicodedata.normalize("NFKC", label).casefold())
    match = NAME_AND_UNIT.fullmatch(text)
    return (match[1], match[2]) if match else (text, "")


def _check_labels(header: Header, columns_by_name: dict[str, Column]) -> Iterator[Problem]:
    for index, label in enumerate(header.cells):
        name, unit = _split_label(label)
        column = columns_by_name.get(name)
        if column is None:
            continue
        if header.indexes[column] != index:
            message = f"repeated column; keep only one column for {column.headers[0]}"
            yield Problem(message, header.line_number, label)
        elif unit and column.units and unit not in column.units:
            message = f"unsupported unit; expected {column.units[0].replace('°c', '°C')}"
            yield Problem(message, header.line_number, label)
