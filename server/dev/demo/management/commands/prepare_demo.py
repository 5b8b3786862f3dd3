from argparse import ArgumentParser
from typing import Any

from django.conf import settings
from django.core.management.base import BaseCommand
from django.utils import timezone

from dev.demo.logins import ADMIN_USERNAME, DEMO_LOGINS, DEMO_PASSWORD
from dev.demo.models import DemoDay
from dev.demo.scenarios import DEMO_TIMEZONE, resume_demo_day, start_demo_day
from gumleaf.centres.models import Centre


class Command(BaseCommand):
    help = "Seed or resume the demo day, and print its logins."
    requires_system_checks = []

    def add_arguments(self, parser: ArgumentParser) -> None:
        parser.add_argument("--reset", action="store_true", help="replace the existing data")

    def handle(self, *args: Any, reset: bool, **options: Any) -> None:
        demo_day = DemoDay.objects.first()
        if reset or not Centre.objects.exists():
            start_demo_day()
        elif demo_day:
            resume_demo_day(demo_day)
        else:
            self.stdout.write(
                "This database holds data other than the demo. To replace it: npm run dev:reset"
            )
            return
        self._print_logins()

    def _print_logins(self) -> None:
        now = timezone.localtime(timezone=DEMO_TIMEZONE)
        lines = [
            f"Demo time      {now:%H:%M on %A %d %B} in Sydney",
            f"API            {settings.PUBLIC_URL}",
            f"Admin site     {settings.PUBLIC_URL}/admin/",
            f"Centre system  {settings.PUBLIC_URL}/dev/centre-system/",
            "",
            f"Logins (password {DEMO_PASSWORD}; SMS codes appear here and in the dev panel)",
            *(f"  {login.username:<13}{login.description}" for login in DEMO_LOGINS),
            f"  {ADMIN_USERNAME:<13}Admin site",
        ]
        self.stdout.write("\n".join(lines))
        self.stdout.flush()
