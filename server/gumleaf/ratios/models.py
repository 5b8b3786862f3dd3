from django.core.validators import MinValueValidator
from django.db import models

from gumleaf.centres.models import AgeBand, State
from gumleaf.common.models import BaseModel


class RatioRule(BaseModel):
    state = models.CharField(max_length=3, choices=State)
    age_band = models.CharField(max_length=20, choices=AgeBand)
    children_per_educator = models.PositiveSmallIntegerField(validators=[MinValueValidator(1)])
    effective_from = models.DateField(
        help_text="The rule applies until a later one for the same state and age band takes effect."
    )

    class Meta:
        ordering = ["state", "age_band", "effective_from"]
        constraints = [
            models.UniqueConstraint(
                fields=["state", "age_band", "effective_from"], name="ratio_rule_unique_start"
            ),
            models.CheckConstraint(
                condition=models.Q(children_per_educator__gte=1), name="ratio_rule_positive"
            ),
        ]

    def __str__(self) -> str:
        return f"{self.state}, {self.get_age_band_display()}: 1:{self.children_per_educator}"
