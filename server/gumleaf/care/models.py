from django.db import models

from gumleaf.centres.models import Centre
from gumleaf.common.models import Record
from gumleaf.families.models import Child

MAX_BOTTLE_ML = 500


class CareEventType(models.TextChoices):
    NAPPY = "nappy", "Nappy change"
    TOILET = "toilet", "Toilet visit"
    SLEEP_START = "sleepStart", "Sleep"
    SLEEP_END = "sleepEnd", "Wake-up"
    SLEEP_CHECK = "sleepCheck", "Sleep check"
    REST = "rest"
    MEAL = "meal"
    BOTTLE = "bottle"
    SUNSCREEN = "sunscreen"
    HEADCOUNT = "headcount"


class CareDetail(models.TextChoices):
    WET = "wet"
    SOILED = "soiled"
    WET_AND_SOILED = "wet_and_soiled", "Wet and soiled"
    DRY = "dry"
    ACCIDENT = "accident"


class MealPortion(models.TextChoices):
    NONE = "none"
    SOME = "some"
    MOST = "most"
    ALL = "all"


class MealType(models.TextChoices):
    BREAKFAST = "breakfast"
    MORNING_TEA = "morning_tea", "Morning tea"
    LUNCH = "lunch"
    AFTERNOON_TEA = "afternoon_tea", "Afternoon tea"
    LATE_SNACK = "late_snack", "Late snack"


class CareEvent(Record):
    # With its own index, the planner would read a centre's whole history to find one room's day.
    centre = models.ForeignKey(Centre, models.PROTECT, related_name="+", db_index=False)
    child = models.ForeignKey(Child, models.PROTECT, related_name="+", db_index=False)
    type = models.CharField(max_length=20, choices=CareEventType)
    detail = models.CharField(max_length=20, choices=CareDetail, blank=True)
    amount_ml = models.PositiveSmallIntegerField(null=True, blank=True)
    meal_portion = models.CharField(max_length=10, choices=MealPortion, blank=True)
    meal_type = models.CharField(max_length=20, choices=MealType, blank=True)

    class Meta:
        ordering = ["occurred_at", "created_at"]
        indexes = [
            models.Index(fields=["centre", "date"]),
            models.Index(fields=["child", "date"]),
            # Finds a child's recent nappies without scanning their other events.
            models.Index(
                fields=["child", "date"],
                condition=models.Q(type=CareEventType.NAPPY, voided_at=None),
                name="care_event_nappies",
            ),
        ]
        constraints = [
            models.CheckConstraint(
                condition=models.Q(amount_ml__lte=MAX_BOTTLE_ML), name="care_event_amount_in_range"
            )
        ]

    def __str__(self) -> str:
        return f"{self.get_type_display()} of {self.child}"
