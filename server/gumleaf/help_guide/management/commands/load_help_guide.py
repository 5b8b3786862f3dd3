from pathlib import Path
from typing import Any

from django.core.management.base import BaseCommand, CommandError, CommandParser

from gumleaf.common.text import format_count
from gumleaf.help_guide.services import BUNDLED_GUIDE_DIRECTORY, InvalidGuideError, load_guide


class Command(BaseCommand):
    help = "Create or update help articles from a directory of Markdown files."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument(
            "directory",
            nargs="?",
            type=Path,
            default=BUNDLED_GUIDE_DIRECTORY,
            help="Defaults to the bundled guide. Each file name becomes an article's slug.",
        )
        parser.add_argument(
            "--replace", action="store_true", help="Delete the articles that are not in directory."
        )

    def handle(self, *args: Any, directory: Path, replace: bool, **options: Any) -> None:
        try:
            article_count = load_guide(directory, replace=replace)
        except InvalidGuideError as error:
            raise CommandError(str(error)) from error
        if options["verbosity"] > 0:
            self.stdout.write(f"Loaded {format_count(article_count, 'help article')}.")
