"""Reads a CSV or XLSX file into rows of text, with empty rows kept so that row numbers match."""

import csv
import datetime as dt
import io
import re
import unicodedata
import zipfile
from itertools import islice

import tablib

from gumleaf.sync.imports.columns import HEADER_SEARCH_ROW_COUNT, ColumnMap
from gumleaf.sync.imports.errors import UnusableFileError

Table = list[list[str]]

MAX_FILE_BYTES = 10 * 1024 * 1024
MAX_ROW_COUNT = 50_000
MAX_TABLE_ROW_COUNT = MAX_ROW_COUNT + HEADER_SEARCH_ROW_COUNT
MAX_UNCOMPRESSED_BYTES = 8 * MAX_FILE_BYTES
MAX_CELL_COUNT = 40 * MAX_TABLE_ROW_COUNT
TOO_MANY_ROWS_MESSAGE = (
    f"The file has more than {MAX_ROW_COUNT:,} rows. Split it into smaller files."
)
TOO_LARGE_MESSAGE = "The file is over 10 MB. Split it into smaller files."
DELIMITERS = (",", ";", "\t", "|")
ZIP_SIGNATURE = b"PK\x03\x04"

# Terminal colour codes, control characters other than whitespace, and zero-width marks.
_INVISIBLE_CHARACTERS = re.compile(
    r"\x1b\[[\d;]*m|[\x01-\x08\x0e-\x1b\x7f\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]"
)


def read_table(content: bytes, resource_name: str) -> Table:
    if len(content) > MAX_FILE_BYTES:
        raise UnusableFileError(TOO_LARGE_MESSAGE)
    table = (
        _read_xlsx(content)
        if content.startswith(ZIP_SIGNATURE)
        else _read_csv(content, resource_name)
    )
    if len(table) > MAX_TABLE_ROW_COUNT:
        raise UnusableFileError(TOO_MANY_ROWS_MESSAGE)
    if not any(map(any, table)):
        raise UnusableFileError("The file is empty.")
    return table


def _read_csv(content: bytes, resource_name: str) -> Table:
    try:
        text = content.decode("utf-8-sig")
    except UnicodeDecodeError as error:
        raise UnusableFileError(
            'The file isn\'t UTF-8 text. Save it as "CSV UTF-8" or as an .xlsx workbook.'
        ) from error

    def count_known_headers(delimiter: str) -> int:
        lines = islice(io.StringIO(text, newline=None), HEADER_SEARCH_ROW_COUNT)
        return len(
            ColumnMap(resource_name, [line.split(delimiter) for line in lines]).fields_by_index
        )

    # tablib's CSV loader drops empty lines, and refuses a title narrower than the header.
    reader = csv.reader(
        io.StringIO(text, newline=""),
        delimiter=max(DELIMITERS, key=count_known_headers),
        skipinitialspace=True,
        strict=True,
    )
    table: Table = []
    try:
        for cells in islice(reader, MAX_TABLE_ROW_COUNT + 1):
            table.append([_format_cell(cell) for cell in cells])
    except csv.Error as error:
        raise UnusableFileError(
            f"This isn't valid CSV ({error}). Check its quotation marks.", len(table) + 1
        ) from error
    return table


def _read_xlsx(content: bytes) -> Table:
    try:
        _validate_workbook_size(content)
        dataset = tablib.Dataset().load(content, "xlsx", headers=False, read_only=False)
    except UnusableFileError:
        raise
    # openpyxl has no exception type for a corrupt workbook: any of a dozen built-in ones escapes.
    except Exception as error:
        raise UnusableFileError(
            'The file isn\'t a readable .xlsx workbook. Save it again, or as "CSV UTF-8".'
        ) from error
    return [[_format_cell(cell) for cell in cells] for cells in dataset]


def _validate_workbook_size(content: bytes) -> None:
    """Check the declared sizes, so that an oversized workbook is refused without being loaded."""
    # openpyxl takes 8 MB, and most processes never read a workbook.
    import openpyxl

    too_large_error = UnusableFileError(
        "The workbook is too large. Remove the unused sheets and columns."
    )
    with zipfile.ZipFile(io.BytesIO(content)) as archive:
        if sum(entry.file_size for entry in archive.infolist()) > MAX_UNCOMPRESSED_BYTES:
            raise too_large_error
    sheet = openpyxl.load_workbook(io.BytesIO(content), read_only=True).active
    row_count, column_count = sheet.max_row or 0, sheet.max_column or 0
    if row_count > MAX_TABLE_ROW_COUNT:
        raise UnusableFileError(TOO_MANY_ROWS_MESSAGE)
    if row_count * column_count > MAX_CELL_COUNT:
        raise too_large_error


def _format_cell(value: object) -> str:
    if value is None:
        return ""
    if isinstance(value, float):
        # 15 significant digits, as a spreadsheet shows, which hides binary rounding and ".0".
        return f"{value:.15g}"
    if isinstance(value, dt.timedelta):
        return str(value).zfill(len("HH:MM:SS"))
    text = _INVISIBLE_CHARACTERS.sub("", unicodedata.normalize("NFC", str(value)))
    return " ".join(text.split())
