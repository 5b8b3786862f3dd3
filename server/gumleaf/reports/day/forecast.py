"""The hourly ratio forecast, from bookings, usual times and the roster."""

import datetime as dt
from collections import Counter, defaultdict
from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from uuid import UUID

from gumleaf.attendance.models import Booking
from gumleaf.attendance.selectors import get_absent_child_ids
from gumleaf.centres.models import Centre, Room
from gumleaf.centres.schemas import RoomReference
from gumleaf.centres.selectors import build_day_filter, get_rooms_by_centre
from gumleaf.ratios.evaluation import find_required_count
from gumleaf.ratios.rules import build_age_band_expression, load_rule_table
from gumleaf.reports.day.schemas import ForecastHour, RoomForecast
from gumleaf.staffing.schemas import RosterDay

# The last hour covers 18:00 to 19:00.
FORECAST_HOURS = range(6, 19)
EXPECTED_TIME_FIELDS = ("usual_arrive", "usual_leave", "enrolled_arrive", "enrolled_leave")


@dataclass(frozen=True, kw_only=True)
class BookedChild:
    age_band: str
    arrives_at: dt.time
    leaves_at: dt.time
    is_absent: bool


def build_room_forecasts(
    centres: Sequence[Centre], days: Mapping[UUID, RosterDay], date: dt.date | None
) -> dict[UUID, list[RoomForecast]]:
    """Map centre id to the forecast of each room. days holds each centre's roster on date."""
    rooms_by_centre = get_rooms_by_centre(centres, include_inactive=True)
    rule_table = load_rule_table(centres)
    children_by_room = _get_booked_children(centres, date)

    forecasts = {}
    for centre in centres:
        day = days[centre.id]
        rules = rule_table.get_children_per_educator(centre, day.date)
        rostered_counts = {hour: _count_rostered(centre, day, hour) for hour in FORECAST_HOURS}
        forecasts[centre.id] = [
            _forecast_room(room, children_by_room[room.id], rostered_counts, rules)
            for room in rooms_by_centre[centre.id]
            if room.is_active or children_by_room[room.id]
        ]
    return forecasts


def sum_forecasts(forecasts: Sequence[RoomForecast]) -> list[ForecastHour]:
    """Add up the rooms hour by hour. The result is empty when there is no room."""
    hours_by_room = [forecast.hours for forecast in forecasts]
    return [_sum_hours(room_hours) for room_hours in zip(*hours_by_room, strict=True)]


def _sum_hours(room_hours: Sequence[ForecastHour]) -> ForecastHour:
    has_rules = all(entry.required_count is not None for entry in room_hours)
    required_count = sum(entry.required_count or 0 for entry in room_hours)
    return ForecastHour(
        hour=room_hours[0].hour,
        child_count=sum(entry.child_count for entry in room_hours),
        rostered_count=sum(entry.rostered_count for entry in room_hours),
        required_count=required_count if has_rules else None,
        missing_count=sum(entry.missing_count for entry in room_hours),
    )


def _get_booked_children(
    centres: Sequence[Centre], date: dt.date | None
) -> defaultdict[UUID, list[BookedChild]]:
    centres_by_id = {centre.id: centre for centre in centres}
    bookings = (
        Booking.objects.filter(build_day_filter(centres, date), child__is_active=True)
        .select_related("child")
        .only("centre_id", "room_id", *(f"child__{name}" for name in EXPECTED_TIME_FIELDS))
        .annotate(age_band=build_age_band_expression())
    )
    children_by_room: defaultdict[UUID, list[BookedChild]] = defaultdict(list)
    absent_ids = get_absent_child_ids(centres, date)
    for booking in bookings:
        centre = centres_by_id[booking.centre_id]
        arrives_at, leaves_at = booking.child.get_expected_times(centre.opens_at, centre.closes_at)
        children_by_room[booking.room_id].append(
            BookedChild(
                age_band=booking.age_band,
                arrives_at=arrives_at,
                leaves_at=leaves_at,
                is_absent=booking.child_id in absent_ids,
            )
        )
    return children_by_room


def _count_rostered(centre: Centre, day: RosterDay, hour: int) -> Counter[UUID | None]:
    """Count educators by room id. Where one person's shifts overlap, the later one applies."""
    instant = dt.datetime.combine(day.date, dt.time(hour), centre.tzinfo).astimezone(dt.UTC)
    room_id_by_staff = {
        shift.staff_id: shift.room_id
        for shift in day.filled_shifts
        if shift.starts_at <= instant < shift.ends_at
    }
    return Counter(room_id_by_staff.values())


def _forecast_room(
    room: Room,
    children: Sequence[BookedChild],
    rostered_counts: Mapping[int, Counter[UUID | None]],
    children_per_educator: Mapping[str, int],
) -> RoomForecast:
    expected = [child for child in children if not child.is_absent]
    return RoomForecast(
        room=RoomReference.from_room(room),
        booked_count=len(expected),
        absent_count=len(children) - len(expected),
        hours=[
            _forecast_hour(hour, expected, rostered_counts[hour][room.id], children_per_educator)
            for hour in FORECAST_HOURS
        ],
    )


def _forecast_hour(
    hour: int,
    children: Sequence[BookedChild],
    rostered_count: int,
    children_per_educator: Mapping[str, int],
) -> ForecastHour:
    time = dt.time(hour)
    child_counts = Counter(
        child.age_band for child in children if child.arrives_at <= time < child.leaves_at
    )
    required_count = find_required_count(child_counts, children_per_educator)
    return ForecastHour(
        hour=hour,
        child_count=child_counts.total(),
        rostered_count=rostered_count,
        required_count=required_count,
        missing_count=max((required_count or 0) - rostered_count, 0),
    )
