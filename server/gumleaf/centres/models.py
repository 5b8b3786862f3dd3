import datetime as dt
from zoneinfo import ZoneInfo

from django.core.validators import MinValueValidator
from django.db import models
from django.db.models.functions import Lower

from gumleaf.common.models import BaseModel, SyncedModel

TIMEZONES = [
    f"Australia/{city}"
    for city in (
        "Adelaide",
        "Brisbane",
        "Broken_Hill",
        "Darwin",
        "Eucla",
        "Hobart",
        "Lord_Howe",
        "Melbourne",
        "Perth",
        "Sydney",
    )
]


class State(models.TextChoices):
    NSW = "NSW", "NSW"
    VIC = "VIC", "VIC"
    QLD = "QLD", "QLD"
    WA = "WA", "WA"
    SA = "SA", "SA"
    TAS = "TAS", "TAS"
    ACT = "ACT", "ACT"
    NT = "NT", "NT"


class AgeBand(models.TextChoices):
    """Members are ordered from youngest to oldest."""

    UNDER_2 = "under2", "Under 2"
    FROM_2_TO_3 = "2to3", "2 to 3"
    PRESCHOOL = "over3preschool", "3 to school"
    SCHOOL_AGE = "schoolAge", "School age"


class Centre(BaseModel):
    name = models.CharField(max_length=100, unique=True)
    state = models.CharField(max_length=3, choices=State)
    timezone = models.CharField(max_length=40, choices=[(name, name) for name in TIMEZONES])
    opens_at = models.TimeField(default=dt.time(6, 30))
    closes_at = models.TimeField(default=dt.time(18, 30))
    manager_email = models.EmailField(
        blank=True,
        help_text="Receives e-mailed incident drafts. Leave empty to send them to every manager.",
    )
    sleep_check_interval_minutes = models.PositiveSmallIntegerField(
        default=10, validators=[MinValueValidator(1)]
    )
    nappy_interval_minutes = models.PositiveSmallIntegerField(
        default=120, validators=[MinValueValidator(1)]
    )
    sunscreen_interval_minutes = models.PositiveSmallIntegerField(
        default=120, validators=[MinValueValidator(1)]
    )

    class Meta:
        ordering = ["name"]
        constraints = [
            models.CheckConstraint(
                condition=models.Q(closes_at__gt=models.F("opens_at")),
                name="centre_closes_after_opening",
                violation_error_message="Closing time must be later than opening time.",
            )
        ]

    def __str__(self) -> str:
        return self.name

    @property
    def tzinfo(self) -> ZoneInfo:
        return ZoneInfo(self.timezone)


class Room(SyncedModel):
    name = models.CharField(max_length=60)
    age_band = models.CharField(max_length=20, choices=AgeBand)
    is_active = models.BooleanField(default=True)

    class Meta:
        ordering = ["name"]
        constraints = [
            *SyncedModel.Meta.constraints,
            models.UniqueConstraint(
                "centre",
                Lower("name"),
                name="room_unique_name",
                violation_error_message="This centre already has a room with that name.",
            ),
        ]

    def __str__(self) -> str:
        return self.name
