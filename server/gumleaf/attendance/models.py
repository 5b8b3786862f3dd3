from django.db import models

from gumleaf.centres.models import Room
from gumleaf.common.constraints import build_interval_constraints
from gumleaf.common.models import CentreOwnedModel, Record, SyncedModel
from gumleaf.families.models import Child


class Booking(SyncedModel):
    child = models.ForeignKey(Child, models.PROTECT, related_name="bookings")
    room = models.ForeignKey(Room, models.PROTECT, related_name="+")
    date = models.DateField()

    class Meta:
        indexes = [models.Index(fields=["centre", "date"])]
        constraints = [
            *SyncedModel.Meta.constraints,
            models.UniqueConstraint(fields=["child", "date"], name="booking_unique_date"),
        ]

    def __str__(self) -> str:
        return f"{self.child} on {self.date}"


class AttendanceEventType(models.TextChoices):
    SIGN_IN = "signIn", "Sign-in"
    SIGN_OUT = "signOut", "Sign-out"
    MOVE = "move", "Room move"
    RETURN = "return"
    ABSENCE = "absence"


class AttendanceEvent(Record):
    """The source of a child's attendance. Attendance and its intervals are derived from these."""

    child = models.ForeignKey(Child, models.PROTECT, related_name="+", db_index=False)
    type = models.CharField(max_length=10, choices=AttendanceEventType)
    room = models.ForeignKey(
        Room,
        models.PROTECT,
        null=True,
        blank=True,
        related_name="+",
        help_text="The room that the child enters.",
    )
    on_behalf_of_parent = models.BooleanField(default=False)
    # A name, not a foreign key: the record must outlive the contact.
    collected_by = models.CharField(max_length=100, blank=True)

    class Meta:
        ordering = ["occurred_at", "created_at"]
        indexes = [
            models.Index(fields=["centre", "date"]),
            models.Index(fields=["child", "date"]),
        ]
        constraints = [
            *SyncedModel.Meta.constraints,
            models.UniqueConstraint(
                fields=["child", "date"],
                condition=models.Q(type=AttendanceEventType.SIGN_IN, voided_at=None),
                name="attendance_event_one_sign_in",
            ),
        ]

    def __str__(self) -> str:
        return f"{self.get_type_display()} of {self.child}"


class Attendance(CentreOwnedModel):
    child = models.ForeignKey(Child, models.PROTECT, related_name="attendances", db_index=False)
    date = models.DateField()
    sign_in_at = models.DateTimeField()
    sign_out_at = models.DateTimeField(null=True, blank=True)
    recorded_by = models.ForeignKey(
        "accounts.User", models.PROTECT, null=True, blank=True, related_name="+", db_index=False
    )
    on_behalf_of_parent = models.BooleanField()

    class Meta:
        indexes = [
            models.Index(fields=["centre", "date"]),
            models.Index(
                fields=["centre", "date"],
                condition=models.Q(sign_out_at=None),
                name="attendance_open",
            ),
        ]
        constraints = [
            models.UniqueConstraint(fields=["child", "date"], name="attendance_unique_date"),
            models.CheckConstraint(
                condition=models.Q(sign_out_at__gt=models.F("sign_in_at")),
                name="attendance_sign_out_after_sign_in",
            ),
        ]

    def __str__(self) -> str:
        return f"{self.child} on {self.date}"


class AttendanceInterval(CentreOwnedModel):
    """A period that a child spends in one room."""

    attendance = models.ForeignKey(Attendance, models.CASCADE, related_name="intervals")
    child = models.ForeignKey(Child, models.PROTECT, related_name="+", db_index=False)
    room = models.ForeignKey(Room, models.PROTECT, related_name="+")
    date = models.DateField()
    started_at = models.DateTimeField()
    ended_at = models.DateTimeField(null=True, blank=True)
    ends_with_sign_out = models.BooleanField(default=False)

    class Meta:
        ordering = ["started_at", "ended_at"]
        indexes = [
            models.Index(fields=["centre", "date"]),
            models.Index(fields=["child", "date"]),
        ]
        constraints = build_interval_constraints("attendance_interval", "child")

    def __str__(self) -> str:
        return f"{self.child} in {self.room}"


class EmergencyRoll(Record):
    """The outcome of a roll call. Entries are snapshots, each with id, name and is_accounted."""

    children = models.JSONField()
    staff = models.JSONField()
    added_names = models.JSONField()

    class Meta:
        indexes = [models.Index(fields=["centre", "date"])]

    def __str__(self) -> str:
        return f"Emergency roll on {self.date}"
