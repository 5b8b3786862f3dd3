"""The query parameters of reports."""

import datetime as dt
from dataclasses import dataclass
from uuid import UUID

import django_filters
from django.core.validators import MaxValueValidator, MinValueValidator
from django_filters.utils import translate_validation
from drf_spectacular.utils import OpenApiParameter
from rest_framework.request import Request

from gumleaf.centres.models import Centre

MIN_DATE = dt.date(2000, 1, 1)
MAX_DATE = dt.date(2099, 12, 31)

DATE_PARAMETER = OpenApiParameter(
    "date", dt.date, description="Defaults to each centre's current date."
)
ROOM_ID_PARAMETER = OpenApiParameter("room_id", UUID, description="Omit it to get every room.")


class ReportFilter(django_filters.FilterSet):
    date = django_filters.DateFilter(
        input_formats=["%Y-%m-%d"],
        validators=[MinValueValidator(MIN_DATE), MaxValueValidator(MAX_DATE)],
    )
    room_id = django_filters.UUIDFilter()


@dataclass(frozen=True)
class ReportQuery:
    date: dt.date | None
    room_id: UUID | None


def parse_report_query(request: Request) -> ReportQuery:
    # A report spans several tables, so the filter only validates: the selectors apply the values.
    report_filter = ReportFilter(request.query_params, Centre.objects.none())
    if not report_filter.is_valid():
        raise translate_validation(report_filter.errors)
    return ReportQuery(**report_filter.form.cleaned_data)
