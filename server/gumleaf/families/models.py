import calendar
import datetime as dt

from django.db import models
from django.utils import timezone

from gumleaf.centres.models import Room
from gumleaf.common.models import SyncedModel


class FamilyAccount(SyncedModel):
    name = models.CharField(max_length=100)
    balance_cents = models.IntegerField(
        default=0, help_text="Positive when the family owes money, negative when in credit."
    )
    balance_updated_at = models.DateTimeField(default=timezone.now)

    def __str__(self) -> str:
        return self.name


class Child(SyncedModel):
    room = models.ForeignKey(Room, models.PROTECT, related_name="children")
    family_account = models.ForeignKey(
        FamilyAccount, models.SET_NULL, null=True, blank=True, related_name="children"
    )
    first_name = models.CharField(max_length=60)
    last_name = models.CharField(max_length=60)
    preferred_name = models.CharField(max_length=60, blank=True)
    date_of_birth = models.DateField()
    school_start_date = models.DateField(null=True, blank=True)
    enrolled_arrive = models.TimeField("arrival time at enrolment", null=True, blank=True)
    enrolled_leave = models.TimeField("departure time at enrolment", null=True, blank=True)
    # Medians of recent attendance.
    usual_arrive = models.TimeField(null=True, blank=True, editable=False)
    usual_leave = models.TimeField(null=True, blank=True, editable=False)
    is_active = models.BooleanField(default=True)

    class Meta(SyncedModel.Meta):
        ordering = ["first_name", "last_name"]
        verbose_name_plural = "children"

    def __str__(self) -> str:
        return self.full_name

    @property
    def full_name(self) -> str:
        return f"{self.first_name} {self.last_name}"

    def get_age_months(self, date: dt.date) -> int:
        birth = self.date_of_birth
        month_count = (date.year - birth.year) * 12 + date.month - birth.month
        _, month_length = calendar.monthrange(date.year, date.month)
        is_month_complete = date.day >= min(birth.day, month_length)
        return max(month_count if is_month_complete else month_count - 1, 0)

    def get_expected_times(self, opens_at: dt.time, closes_at: dt.time) -> tuple[dt.time, dt.time]:
        """Return arrival and departure: usual, else as enrolled, else the opening hours."""
        return (
            self.usual_arrive or self.enrolled_arrive or opens_at,
            self.usual_leave or self.enrolled_leave or closes_at,
        )


class Contact(SyncedModel):
    child = models.ForeignKey(Child, models.PROTECT, related_name="contacts")
    name = models.CharField(max_length=100)
    relation = models.CharField(max_length=40)
    phone = models.CharField(max_length=20, blank=True)
    email = models.EmailField(blank=True)
    is_parent = models.BooleanField("parent or guardian", default=False)
    is_emergency = models.BooleanField("emergency contact", default=False)
    can_collect = models.BooleanField("authorised to collect", default=False)
    collection_restriction = models.CharField(
        max_length=300,
        blank=True,
        help_text="For example a court order. It overrides the authority to collect.",
    )

    class Meta(SyncedModel.Meta):
        ordering = ["-is_parent", "name"]

    def __str__(self) -> str:
        return self.name

    @property
    def is_authorised_collector(self) -> bool:
        return self.can_collect and not self.collection_restriction


class HealthAlertKind(models.TextChoices):
    ALLERGY = "allergy"
    DIETARY = "dietary", "Dietary need"
    MEDICAL = "medical", "Medical plan"


class HealthAlert(SyncedModel):
    child = models.ForeignKey(Child, models.PROTECT, related_name="health_alerts")
    kind = models.CharField(max_length=10, choices=HealthAlertKind)
    title = models.CharField(max_length=200)
    instructions = models.TextField(max_length=2000, blank=True)

    class Meta(SyncedModel.Meta):
        ordering = ["kind", "title"]

    def __str__(self) -> str:
        return self.title
