"""Cell parsers. Each returns None for a missing value and raises ValueError for an invalid one."""

import re
import unicodedata
from collections.abc import Collection
from datetime import date

from minoribi.weather.constants import PREFECTURE_COUNT

MIN_DATE = date(1900, 1, 1)
LEAP_YEAR = 2000
MAX_CELL_LENGTH = 200
MAX_NAME_LENGTH = 64

MISSING_MARKERS = {"", "///", "×", "na", "n/a", "#n/a", "null"}
NO_PHENOMENON_MARKER = "--"
# Quality marks that follow a number: ")" nearly complete, "]" too incomplete to use.
ACCEPTED_MARK = ")"
REJECTED_MARK = "]"
BOOLEANS = {"true": True, "yes": True, "1": True, "false": False, "no": False, "0": False}
YEARS_BEFORE_ERA = {"明治": 1867, "大正": 1911, "昭和": 1925, "平成": 1988, "令和": 2018}

# NFKC leaves these minus signs as they are.
MINUS_SIGNS = str.maketrans(dict.fromkeys("−ー‐–", "-"))
INVISIBLE_CHARACTERS = str.maketrans(dict.fromkeys("\ufeff\u200b"))

IDENTIFIER = re.compile(r"[A-Za-z0-9][A-Za-z0-9_-]{0,63}")
# Data frame libraries write a column of numeric ids as 46106.0.
WHOLE_NUMBER_WITH_POINT = re.compile(r"(\d+)\.0+", re.ASCII)
PLAIN_NUMBER = re.compile(r"[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?", re.ASCII)
GROUPED_NUMBER = re.compile(r"[+-]?[1-9]\d{0,2}(,\d{3})+(\.\d+)?", re.ASCII)
DECIMAL_COMMA_NUMBER = re.compile(r"[+-]?\d+,\d+", re.ASCII)
WEEKDAY_OR_MIDNIGHT = re.compile(r"( ?\([月火水木金土日]\)|[ T]0?0:00(:00(\.0+)?)?)$")
DATE_PATTERNS = [
    re.compile(pattern, re.ASCII)
    for pattern in (
        r"(?P<year>\d{4})[-/.](?P<month>\d\d?)[-/.](?P<day>\d\d?)",
        r"(?P<year>\d{4})(?P<month>\d\d)(?P<day>\d\d)",
        r"(?P<year>\d{4}) ?年 ?(?P<month>\d\d?) ?月 ?(?P<day>\d\d?) ?日",
        rf"(?P<era>{'|'.join(YEARS_BEFORE_ERA)})(?P<year>\d\d?)年(?P<month>\d\d?)月(?P<day>\d\d?)日",
    )
]
AMBIGUOUS_DATE = re.compile(r"\d\d?[-/.]\d\d?[-/.](\d\d?|\d{4})", re.ASCII)
MONTH_DAY_PATTERNS = [
    re.compile(pattern, re.ASCII)
    for pattern in (r"(\d\d?)[-/](\d\d?)", r"(\d\d)(\d\d)", r"(\d\d?) ?月 ?(\d\d?) ?日")
]


def normalize_cell(cell: str) -> str:
    """Convert full-width forms to their plain ones and remove surrounding space."""
    if len(cell) > MAX_CELL_LENGTH:
        raise ValueError(f"longer than {MAX_CELL_LENGTH} characters")
    return unicodedata.normalize("NFKC", cell).translate(INVISIBLE_CHARACTERS).strip()


def parse_number(
    cell: str,
    *,
    minimum: float,
    maximum: float,
    decimals: int = 3,
    units: Collection[str] = (),
    is_amount: bool = False,
) -> float | None:
    """Round to `decimals`, which removes the float noise of spreadsheets (12.300000000000001).

    One of `units` may follow the number.
    `is_amount` marks precipitation and sunshine, where "--" means that there was none.
    """
    text = normalize_cell(cell).translate(MINUS_SIGNS).casefold()
    if text in MISSING_MARKERS:
        return None
    is_rejected = text.endswith(REJECTED_MARK)
    text = text.removesuffix(REJECTED_MARK if is_rejected else ACCEPTED_MARK).rstrip()
    if unit := max(filter(text.endswith, units), key=len, default=""):
        text = text.removesuffix(unit).rstrip()
    if is_amount and text == NO_PHENOMENON_MARKER:
        text = "0"
    elif GROUPED_NUMBER.fullmatch(text):
        text = text.replace(",", "")
    elif DECIMAL_COMMA_NUMBER.fullmatch(text):
        raise ValueError("decimal comma; use a point, as in 12.3")
    if not PLAIN_NUMBER.fullmatch(text):
        raise ValueError("not a number such as 12.3; leave the cell empty for a missing value")
    if is_rejected:
        return None
    # Adding 0.0 turns -0.0 into 0.0.
    value = round(float(text), decimals) + 0.0
    if not minimum <= value <= maximum:
        raise ValueError(f"outside the range {minimum} to {maximum}")
    return value


def parse_prefecture_code(cell: str) -> int | None:
    value = parse_number(cell, minimum=1, maximum=PREFECTURE_COUNT)
    if value is None:
        return None
    if not value.is_integer():
        raise ValueError("not a whole number")
    return int(value)


def parse_boolean(cell: str) -> bool | None:
    text = normalize_cell(cell).casefold()
    if text in MISSING_MARKERS:
        return None
    if text not in BOOLEANS:
        raise ValueError("not true or false")
    return BOOLEANS[text]


def parse_name(cell: str) -> str | None:
    name = " ".join(normalize_cell(cell).split())
    if name.casefold() in MISSING_MARKERS:
        return None
    if "\ufffd" in name or not name.isprintable():
        raise ValueError("contains a control character or an undecodable byte")
    if len(name) > MAX_NAME_LENGTH:
        raise ValueError(f"longer than {MAX_NAME_LENGTH} characters")
    return name


def parse_identifier(cell: str) -> str:
    text = _normalize_identifier(cell)
    if text.casefold() in MISSING_MARKERS or not IDENTIFIER.fullmatch(text):
        raise ValueError("not an id of 1 to 64 letters, digits, '-' or '_'")
    return text


def parse_region_id(cell: str, *, region_ids: Collection[str]) -> str | None:
    text = normalize_cell(cell).casefold()
    if text in MISSING_MARKERS:
        return None
    if text not in region_ids:
        raise ValueError("unknown region; GET /stations lists the region ids")
    return text


def parse_station_id(cell: str, *, station_ids: Collection[str]) -> str:
    text = _normalize_identifier(cell)
    if text not in station_ids:
        raise ValueError("unknown station; load it with import-stations first")
    return text


def parse_past_date(cell: str, *, today: date) -> date:
    text = WEEKDAY_OR_MIDNIGHT.sub("", normalize_cell(cell).translate(MINUS_SIGNS))
    parts = _match_any_pattern(DATE_PATTERNS, text.replace("元年", "1年"))
    if parts is None:
        raise ValueError(_describe_unreadable_date(text))
    year = int(parts["year"]) + YEARS_BEFORE_ERA.get(parts.groupdict().get("era", ""), 0)
    day = _build_date(year, int(parts["month"]), int(parts["day"]))
    if day >= today:
        raise ValueError(f"future or unfinished day; today is {today} in Japan")
    if day < MIN_DATE:
        raise ValueError(f"before {MIN_DATE}")
    return day


def parse_month_day(cell: str) -> str:
    """Return "MM-DD"."""
    parts = _match_any_pattern(MONTH_DAY_PATTERNS, normalize_cell(cell).translate(MINUS_SIGNS))
    if parts is None:
        raise ValueError("not a month and day such as 07-01, 7/1 or 7月1日")
    return f"{_build_date(LEAP_YEAR, int(parts[1]), int(parts[2])):%m-%d}"


def _normalize_identifier(cell: str) -> str:
    text = normalize_cell(cell)
    match = WHOLE_NUMBER_WITH_POINT.fullmatch(text)
    return match[1] if match else text


def _match_any_pattern(patterns: list[re.Pattern[str]], text: str) -> re.Match[str] | None:
    return next(filter(None, (pattern.fullmatch(text) for pattern in patterns)), None)


def _build_date(year: int, month: int, day: int) -> date:
    try:
        return date(year, month, day)
    except ValueError:
        raise ValueError("no such day in the calendar") from None


def _describe_unreadable_date(text: str) -> str:
    if AMBIGUOUS_DATE.fullmatch(text):
        cause = "ambiguous order of year, month and day"
    elif text.isdecimal() and len(text) <= 2:
        cause = "day number without a year and month"
    else:
        cause = "not a date"
    return f"{cause}; write the four-digit year first, as in 2026-07-01"
