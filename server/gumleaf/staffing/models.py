from django.db import models

from gumleaf.accounts.models import User
from gumleaf.centres.models import Room
from gumleaf.common.constraints import build_interval_constraints
from gumleaf.common.models import CentreOwnedModel, Record, SyncedModel


class StaffShift(SyncedModel):
    user = models.ForeignKey(
        User,
        models.PROTECT,
        null=True,
        blank=True,
        related_name="+",
        help_text="Leave empty for a vacant shift.",
    )
    room = models.ForeignKey(
        Room,
        models.PROTECT,
        null=True,
        blank=True,
        related_name="+",
        help_text="Leave empty for non-contact time.",
    )
    starts_at = models.DateTimeField()
    ends_at = models.DateTimeField()

    class Meta:
        verbose_name = "shift"
        ordering = ["starts_at"]
        indexes = [models.Index(fields=["centre", "starts_at"])]
        constraints = [
            *SyncedModel.Meta.constraints,
            models.CheckConstraint(
                condition=models.Q(ends_at__gt=models.F("starts_at")),
                name="shift_ordered",
                violation_error_message="A shift must end after it starts.",
            ),
        ]

    def __str__(self) -> str:
        return f"Shift of {self.user}" if self.user else "Vacant shift"


class Leave(SyncedModel):
    user = models.ForeignKey(User, models.PROTECT, related_name="+")
    starts_on = models.DateField()
    ends_on = models.DateField(help_text="The last day of leave.")
    type = models.CharField(max_length=60, default="Annual leave")

    class Meta:
        verbose_name_plural = "leave"
        ordering = ["starts_on"]
        constraints = [
            *SyncedModel.Meta.constraints,
            models.CheckConstraint(
                condition=models.Q(ends_on__gte=models.F("starts_on")),
                name="leave_ordered",
                violation_error_message="Leave cannot end before it starts.",
            ),
        ]

    def __str__(self) -> str:
        return f"{self.type} of {self.user}"


class Certificate(SyncedModel):
    user = models.ForeignKey(User, models.PROTECT, related_name="+")
    kind = models.CharField(max_length=100)
    expires_on = models.DateField()

    def __str__(self) -> str:
        return f"{self.kind} of {self.user}"


class StaffEventType(models.TextChoices):
    SIGN_IN = "staffSignIn", "Shift sign-in"
    SIGN_OUT = "staffSignOut", "Shift sign-out"
    BREAK_START = "breakStart", "Break start"
    BREAK_END = "breakEnd", "Break end"
    MOVE = "staffMove", "Room move"
    RESPONSIBLE_PERSON = "responsiblePerson", "Change of Responsible Person"


class StaffEvent(Record):
    """The source of StaffAttendance, StaffInterval and ResponsiblePersonLog, which are derived."""

    user = models.ForeignKey(User, models.PROTECT, related_name="+", db_index=False)
    type = models.CharField(max_length=20, choices=StaffEventType)
    room = models.ForeignKey(
        Room,
        models.PROTECT,
        null=True,
        blank=True,
        related_name="+",
        help_text="The room entered by a sign-in or move. Empty means non-contact time.",
    )

    class Meta:
        ordering = ["occurred_at", "created_at"]
        indexes = [
            models.Index(fields=["centre", "date"]),
            models.Index(fields=["user", "date"]),
        ]
        constraints = SyncedModel.Meta.constraints

    def __str__(self) -> str:
        return f"{self.get_type_display()} of {self.user}"


class StaffAttendance(CentreOwnedModel):
    """One sign-in and its sign-out. A split shift has two."""

    user = models.ForeignKey(User, models.PROTECT, related_name="+")
    date = models.DateField()
    sign_in_at = models.DateTimeField()
    sign_out_at = models.DateTimeField(null=True, blank=True)

    class Meta:
        ordering = ["sign_in_at"]
        indexes = [
            models.Index(fields=["centre", "date"]),
            models.Index(
                fields=["centre", "date"],
                condition=models.Q(sign_out_at=None),
                name="staff_attendance_open",
            ),
        ]
        constraints = [
            models.CheckConstraint(
                condition=models.Q(sign_out_at__gt=models.F("sign_in_at")),
                name="staff_attendance_sign_out_after_sign_in",
            )
        ]

    def __str__(self) -> str:
        return f"{self.user} on {self.date}"


class StaffActivity(models.TextChoices):
    IN_ROOM = "inRoom", "In a room"
    ON_BREAK = "onBreak", "On a break"
    NON_CONTACT = "nonContact", "Non-contact time"


class StaffInterval(CentreOwnedModel):
    attendance = models.ForeignKey(StaffAttendance, models.CASCADE, related_name="intervals")
    user = models.ForeignKey(User, models.PROTECT, related_name="+", db_index=False)
    activity = models.CharField(max_length=20, choices=StaffActivity)
    room = models.ForeignKey(
        Room,
        models.PROTECT,
        null=True,
        blank=True,
        related_name="+",
        help_text="During a break, the room that the staff member returns to.",
    )
    date = models.DateField()
    started_at = models.DateTimeField()
    ended_at = models.DateTimeField(null=True, blank=True)

    class Meta:
        ordering = ["started_at", "ended_at"]
        indexes = [
            models.Index(fields=["centre", "date"]),
            models.Index(fields=["user", "date"]),
        ]
        constraints = build_interval_constraints("staff_interval", "user")

    def __str__(self) -> str:
        return f"{self.user}: {self.get_activity_display()}"


class ResponsiblePersonLog(CentreOwnedModel):
    """A period in the role. It ends at the next handover or at the holder's sign-out."""

    user = models.ForeignKey(User, models.PROTECT, related_name="+")
    date = models.DateField()
    started_at = models.DateTimeField()
    ended_at = models.DateTimeField(null=True, blank=True)

    class Meta:
        ordering = ["started_at", "ended_at"]
        indexes = [models.Index(fields=["centre", "date"])]
        constraints = build_interval_constraints("responsible_person", "centre")

    def __str__(self) -> str:
        return f"{self.user} on {self.date}"
