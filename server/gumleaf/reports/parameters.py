"""The query parameters of reports."""

import datetime as dt
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from django.core.validators import MaxValueValidator, MinValueValidator
from drf_spectacular.utils import OpenApiParameter
from rest_framework import serializers
from rest_framework.request import Request

MIN_DATE = dt.date(2000, 1, 1)
MAX_DATE = dt.date(2099, 12, 31)

DATE_PARAMETER = OpenApiParameter(
    "date", dt.date, description="Defaults to each centre's current date."
)
ROOM_ID_PARAMETER = OpenApiParameter("room_id", UUID, description="Omit it to get every room.")


class ReportQuerySerializer(serializers.Serializer[Any]):
    date = serializers.DateField(
        default=None,
        input_formats=["%Y-%m-%d"],
        validators=[MinValueValidator(MIN_DATE), MaxValueValidator(MAX_DATE)],
    )
    room_id = serializers.UUIDField(default=None)


@dataclass(frozen=True)
class ReportQuery:
    date: dt.date | None
    room_id: UUID | None


def parse_report_query(request: Request) -> ReportQuery:
    return ReportQuery(**ReportQuerySerializer().run_validation(request.query_params))
