"""Answers "Can I go on my break?" from the live ratios."""

from collections.abc import Sequence

from gumleaf.accounts.models import CentreMembership
from gumleaf.common.collections import group_by
from gumleaf.common.schemas import Note, NoteTone
from gumleaf.common.text import format_count, join_names
from gumleaf.ratios.schemas import BreakCoverageReport, CoverOption, RatioReport, RoomRatio
from gumleaf.ratios.selectors import build_ratio_reports
from gumleaf.staffing.models import StaffActivity, StaffInterval
from gumleaf.staffing.selectors import list_open_staff_intervals

MAX_NAMED_OPTION_COUNT = 3
OFF_FLOOR_CODE = "break_off_floor"

_OFF_FLOOR_TITLES: dict[str | None, str] = {
    None: "You're not signed in.",
    StaffActivity.ON_BREAK: "You're already on a break.",
    StaffActivity.NON_CONTACT: "Yes, you're on non-contact time.",
}
_UNKNOWN_ANSWER = Note(
    code="break_unknown",
    tone=NoteTone.DANGER,
    title="Check with your Responsible Person before a break.",
    text="A ratio rule is missing, so Gumleaf can't tell if you're covered.",
)


def build_break_coverage_reports(
    memberships: Sequence[CentreMembership],
) -> list[BreakCoverageReport]:
    """Return one report for each membership, in the order of memberships."""
    centres = [membership.centre for membership in memberships]
    intervals = group_by(list_open_staff_intervals(centres), lambda interval: interval.centre_id)
    return [
        evaluate_break_coverage(membership, ratios, intervals[membership.centre_id])
        for membership, ratios in zip(memberships, build_ratio_reports(centres), strict=True)
    ]


def evaluate_break_coverage(
    membership: CentreMembership, ratios: RatioReport, open_intervals: Sequence[StaffInterval]
) -> BreakCoverageReport:
    """open_intervals holds one interval for each staff member on site at the centre."""
    own = next((row for row in open_intervals if row.user_id == membership.user_id), None)
    if own is None or own.activity != StaffActivity.IN_ROOM:
        return _build_report(ratios, _build_off_floor_answer(own))
    if ratios.service.required_count is None:
        return _build_report(ratios, _UNKNOWN_ANSWER)

    own_room = next(entry for entry in ratios.rooms if entry.room.id == own.room_id)
    if own_room.ratio.spare_count and ratios.service.spare_count:
        return _build_report(ratios, _build_covered_answer(ratios, own_room))
    options = _list_cover_options(ratios, [row for row in open_intervals if row != own])
    return _build_report(ratios, _build_uncovered_answer(ratios, own_room, options), options)


def _build_report(
    ratios: RatioReport, answer: Note, cover_options: Sequence[CoverOption] = ()
) -> BreakCoverageReport:
    return BreakCoverageReport(
        centre=ratios.centre,
        generated_at=ratios.generated_at,
        is_covered=answer.tone == NoteTone.INFO,
        answer=answer,
        cover_options=list(cover_options),
    )


def _list_cover_options(
    ratios: RatioReport, colleagues: Sequence[StaffInterval]
) -> list[CoverOption]:
    """Return spare educators, then staff on non-contact time, then staff on a break."""
    room_names = {entry.room.id: entry.room.name for entry in ratios.rooms}
    # A move between rooms adds nobody to the service total.
    spare_room_ids = {
        entry.room.id
        for entry in ratios.rooms
        if entry.ratio.spare_count and ratios.service.spare_count
    }
    return [
        CoverOption(
            id=interval.user_id,
            name=interval.user.display_name,
            activity=activity,
            room_name=room_names.get(interval.room_id) if interval.room_id else None,
            since=interval.started_at,
        )
        for activity in (StaffActivity.IN_ROOM, StaffActivity.NON_CONTACT, StaffActivity.ON_BREAK)
        for interval in colleagues
        if interval.activity == activity
        and (activity != StaffActivity.IN_ROOM or interval.room_id in spare_room_ids)
    ]


def _build_off_floor_answer(own: StaffInterval | None) -> Note:
    return Note(
        code=OFF_FLOOR_CODE,
        tone=NoteTone.INFO,
        title=_OFF_FLOOR_TITLES[own.activity if own else None],
        text="You aren't counted in a room's ratio right now.",
    )


def _build_covered_answer(ratios: RatioReport, own_room: RoomRatio) -> Note:
    text = f"{own_room.room.name} stays within ratio without you."
    if short_names := [entry.room.name for entry in ratios.rooms if entry.ratio.missing_count]:
        text += f" {join_names(short_names)} could use your help first."
    return Note(code="break_covered", tone=NoteTone.INFO, title="You can take a break.", text=text)


def _build_uncovered_answer(
    ratios: RatioReport, own_room: RoomRatio, options: Sequence[CoverOption]
) -> Note:
    if own_room.ratio.spare_count:
        scope_name, ratio = "the whole service", ratios.service
    else:
        scope_name, ratio = own_room.room.name, own_room.ratio
    shortfall = format_count(ratio.missing_count + 1, "educator")
    names = [option.name for option in options if option.activity != StaffActivity.ON_BREAK]
    return Note(
        code="break_uncovered",
        tone=NoteTone.WARNING,
        title=f"A break now leaves {scope_name} {shortfall} short.",
        text=f"{join_names(names[:MAX_NAMED_OPTION_COUNT], 'or')} could cover."
        if names
        else "Nobody is free to cover right now.",
    )
