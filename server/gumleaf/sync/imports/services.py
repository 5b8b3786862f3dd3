from collections import Counter
from dataclasses import dataclass, field
from typing import Any

from django.db import transaction
from django.utils import timezone
from inflection import underscore

from gumleaf.centres.models import Centre
from gumleaf.common.schemas import FieldError
from gumleaf.sync.imports.columns import ColumnMap
from gumleaf.sync.imports.errors import ImportProblem, UnusableFileError
from gumleaf.sync.imports.tables import MAX_ROW_COUNT, TOO_MANY_ROWS_MESSAGE, Table, read_table
from gumleaf.sync.models import FileImport
from gumleaf.sync.names import normalize_name
from gumleaf.sync.resources.base import Resource
from gumleaf.sync.resources.registry import RESOURCES
from gumleaf.sync.schemas import Row, RowStatus, SyncRowResult
from gumleaf.sync.services import upsert_rows

PREVIEW_ROW_COUNT = 20
TOTAL_LABELS = {"grandtotal", "subtotal", "total", "totals"}
COUNTED_STATUSES = (RowStatus.CREATED, RowStatus.UPDATED, RowStatus.UNCHANGED, RowStatus.REMOVED)


@dataclass(frozen=True)
class PreviewRow:
    row_number: int
    status: RowStatus
    cells: list[str]


@dataclass(frozen=True, kw_only=True)
class ImportReport:
    problems: list[ImportProblem]
    counts: Counter[RowStatus] = field(default_factory=Counter)
    ignored_columns: list[str] = field(default_factory=list)
    preview_columns: list[str] = field(default_factory=list)
    # The first rows that change something.
    preview_rows: list[PreviewRow] = field(default_factory=list)

    @property
    def summary(self) -> str:
        return ", ".join(f"{self.counts[status]} {status}" for status in COUNTED_STATUSES)


def import_file(
    centre: Centre, resource_name: str, content: bytes, *, dry_run: bool = False
) -> ImportReport:
    """Import every row, or none if the report has problems. A dry run is rolled back."""
    try:
        table = read_table(content, resource_name)
        columns = ColumnMap(resource_name, table)
        columns.validate_header()
        rows = _read_rows(table, columns)
    except UnusableFileError as error:
        return ImportReport(problems=[error.problem])

    resource = RESOURCES[resource_name](centre)
    with transaction.atomic():
        outcome = upsert_rows(resource, list(rows.values()), replace_range=True)
        results = dict(zip(rows, outcome.results, strict=True))
        problems = [
            _describe_problem(error, row_number, columns)
            for row_number, result in results.items()
            for error in _list_row_errors(resource, rows[row_number], result)
        ]
        transaction.set_rollback(dry_run or bool(problems))

    counts = Counter(result.status for result in outcome.results)
    counts[RowStatus.REMOVED] = outcome.removed_count
    changed_row_numbers = [
        number for number, result in results.items() if result.status != RowStatus.UNCHANGED
    ]
    return ImportReport(
        problems=problems,
        counts=counts,
        ignored_columns=columns.ignored_columns,
        preview_columns=columns.select_cells(columns.header_cells),
        preview_rows=[
            PreviewRow(number, results[number].status, columns.select_cells(table[number - 1]))
            for number in changed_row_numbers[:PREVIEW_ROW_COUNT]
        ],
    )


@transaction.atomic
def run_upload(upload: FileImport, *, dry_run: bool) -> ImportReport:
    report = import_file(upload.centre, upload.resource, bytes(upload.content), dry_run=dry_run)
    if not dry_run and not report.problems:
        upload.applied_at = timezone.now()
        upload.summary = report.summary
        upload.content = b""
        upload.save()
    return report


def _list_row_errors(resource: Resource[Any], row: Row, result: SyncRowResult) -> list[FieldError]:
    """Add the errors that a failed row's first one hid, so that one edit can fix the file."""
    if not result.field_errors:
        return []
    failed_fields = {error.field for error in result.field_errors}
    return result.field_errors + [
        error for error in resource.find_unknown_references(row) if error.field not in failed_fields
    ]


def _describe_problem(error: FieldError, row_number: int, columns: ColumnMap) -> ImportProblem:
    message = "This cell can't be empty." if error.code in ("null", "required") else error.message
    return ImportProblem(message, row_number, columns.get_header(underscore(error.field)))


def _read_rows(table: Table, columns: ColumnMap) -> dict[int, Row]:
    """Return the rows below the header by row number."""
    rows = {}
    for row_number, cells in enumerate(table, start=1):
        if row_number <= columns.row_number or not _is_data_row(cells, columns):
            continue
        if columns.has_value_without_header(cells):
            raise UnusableFileError(
                "This row has more cells than the header row. Give each column a header, "
                "and put quotation marks around a value that contains a comma.",
                row_number,
            )
        rows[row_number] = columns.build_row(cells)
    if len(rows) > MAX_ROW_COUNT:
        raise UnusableFileError(TOO_MANY_ROWS_MESSAGE)
    if not rows:
        raise UnusableFileError("The file has no rows below its header.")
    return rows


def _is_data_row(cells: list[str], columns: ColumnMap) -> bool:
    first_value = next(filter(None, cells), "")
    is_total = normalize_name(first_value) in TOTAL_LABELS
    return bool(first_value) and not is_total and cells != columns.header_cells
