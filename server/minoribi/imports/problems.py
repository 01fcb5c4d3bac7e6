from collections.abc import Sequence
from dataclasses import dataclass

# An import stops reading at this many problems, so a wrong file is refused quickly.
MAX_PROBLEM_COUNT = 100
MAX_QUOTED_LENGTH = 60


@dataclass(frozen=True)
class Problem:
    """One reason to refuse a file. `column` is the header as the file spells it."""

    message: str
    line_number: int | None = None
    column: str | None = None
    value: str | None = None

    def format_text(self, file_name: str) -> str:
        location = [file_name]
        if self.line_number is not None:
            location.append(f"line {self.line_number}")
        if self.column is not None:
            location.append(f"column {quote_text(self.column)}")
        if self.value is not None:
            location.append(f"value {quote_text(self.value)}")
        return f"{', '.join(location)}: {self.message}"


class ImportRefusedError(Exception):
    """The caller must roll back the transaction."""

    def __init__(self, problems: Sequence[Problem]) -> None:
        super().__init__(problems[0].message)
        self.problems = list(problems[:MAX_PROBLEM_COUNT])


def quote_text(text: str) -> str:
    """Shorten `text` and escape its control characters, which a terminal would interpret."""
    return repr(text if len(text) <= MAX_QUOTED_LENGTH else f"{text[:MAX_QUOTED_LENGTH]}...")
