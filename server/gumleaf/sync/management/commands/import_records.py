from pathlib import Path
from typing import Any

from django.core.management.base import BaseCommand, CommandError, CommandParser

from gumleaf.centres.models import Centre
from gumleaf.common.text import format_count, join_names
from gumleaf.sync.imports.services import import_file
from gumleaf.sync.imports.tables import MAX_FILE_BYTES
from gumleaf.sync.models import ResourceName


class Command(BaseCommand):
    help = "Import a CSV or XLSX file into a centre. A file with any error imports nothing."
    requires_system_checks = []

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("resource", choices=ResourceName.values)
        parser.add_argument("file", type=Path)
        parser.add_argument("--centre", required=True, metavar="NAME")
        parser.add_argument("--dry-run", action="store_true", help="Report without saving.")

    def handle(
        self, *args: Any, resource: str, file: Path, centre: str, dry_run: bool, **options: Any
    ) -> None:
        report = import_file(_get_centre(centre), resource, _read_file(file), dry_run=dry_run)
        if report.ignored_columns:
            self.stdout.write(f"Ignored columns: {', '.join(report.ignored_columns)}")
        for problem in report.problems:
            self.stderr.write(str(problem))
        if report.problems:
            raise CommandError(
                f"Nothing was imported: {format_count(len(report.problems), 'error')}."
            )
        outcome = "Dry run, nothing saved" if dry_run else f"Imported {resource}"
        self.stdout.write(f"{outcome}: {report.summary}.")


def _get_centre(name: str) -> Centre:
    if centre := Centre.objects.filter(name__iexact=name.strip()).first():
        return centre
    names = join_names(Centre.objects.values_list("name", flat=True))
    advice = f"The centres are {names}." if names else "Add it in the admin site first."
    raise CommandError(f'No centre is named "{name}". {advice}')


def _read_file(path: Path) -> bytes:
    try:
        with path.open("rb") as file:
            return file.read(MAX_FILE_BYTES + 1)
    except OSError as error:
        raise CommandError(f"Cannot read {path}: {error.strerror}.") from error
