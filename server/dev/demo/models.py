from django.db import models


class DemoDay(models.Model):
    """The single row that lets a restarted dev server resume the demo clock."""

    clock_offset = models.DurationField(help_text="Demo time minus real time.")
    closes_at = models.DateTimeField(help_text="In demo time.")

    def __str__(self) -> str:
        return f"Demo day that closes at {self.closes_at}"
