from django.contrib.postgres.constraints import ExclusionConstraint
from django.contrib.postgres.fields import DateTimeRangeField, RangeOperators
from django.db import models


def build_interval_constraints(name: str, subject_field: str) -> list[models.BaseConstraint]:
    """Constrain (started_at, ended_at) to be ordered and disjoint for each subject and date.

    The date is part of the key so that an interval left open does not block the next day.
    """
    time_range = models.Func(
        "started_at", "ended_at", function="TSTZRANGE", output_field=DateTimeRangeField()
    )
    return [
        models.CheckConstraint(
            condition=models.Q(ended_at__gte=models.F("started_at")), name=f"{name}_ordered"
        ),
        ExclusionConstraint(
            name=f"{name}_no_overlap",
            expressions=[
                (subject_field, RangeOperators.EQUAL),
                ("date", RangeOperators.EQUAL),
                (time_range, RangeOperators.OVERLAPS),
            ],
        ),
    ]
