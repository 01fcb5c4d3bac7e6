"""Streams the text lines of a file in bounded memory."""

import io
import math
from collections.abc import Callable, Iterator
from itertools import chain
from typing import BinaryIO

import charset_normalizer

from minoribi.imports.problems import ImportRefusedError, Problem

# In order of preference.
ENCODINGS = ["utf_8", "utf_16", "cp932"]
BLOCK_SIZE = 128 * 1024
MAX_LINE_LENGTH = 64 * 1024

ProgressCallback = Callable[[int], None]
"""Receives the number of bytes read so far."""


def read_lines(file: BinaryIO, report_progress: ProgressCallback) -> Iterator[str]:
    if not file.seekable():
        raise ImportRefusedError([Problem("not a regular file; save the pipe's output first")])
    # The default threshold rejects tables of numbers and symbols, which do not look like prose.
    matches = charset_normalizer.from_bytes(
        _read_sample(file), cp_isolation=ENCODINGS, threshold=math.inf, enable_fallback=False
    )
    if not matches:
        raise ImportRefusedError([Problem("not a text file in UTF-8, UTF-16 or CP932")])
    # Not matches.best(): it can rank the CP932 reading of a short UTF-8 name above the right one.
    encoding = min((match.encoding for match in matches), key=ENCODINGS.index)
    file.seek(0)
    codec = "utf_8_sig" if encoding == "utf_8" else encoding
    return chain.from_iterable(_read_blocks(file, codec, report_progress))


def _read_sample(file: BinaryIO) -> bytes:
    """Return the first block that is not plain ASCII, since ASCII fits UTF-8 and CP932 alike."""
    while block := file.read(BLOCK_SIZE):
        if not block.isascii():
            # A comma or a control character ends a character in each of the encodings.
            while block[-1] > ord(",") and len(block) < 2 * BLOCK_SIZE and (pair := file.read(2)):
                block += pair
            return block
    return b""


def _read_blocks(
    file: BinaryIO, encoding: str, report_progress: ProgressCallback
) -> Iterator[io.StringIO]:
    # An undecodable byte becomes U+FFFD, which its cell's parser refuses with line and column.
    stream = io.TextIOWrapper(file, encoding, errors="replace", newline="")
    with stream:
        while block := stream.read(BLOCK_SIZE):
            line_end = stream.readline(MAX_LINE_LENGTH)
            if len(line_end) == MAX_LINE_LENGTH:
                message = f"a line is longer than {MAX_LINE_LENGTH} characters"
                raise ImportRefusedError([Problem(message)])
            report_progress(file.tell())
            yield io.StringIO(block + line_end, newline="")
