"""Warnings for a change that worsens ratios. They never block recording what happened."""

from collections.abc import Iterator
from dataclasses import replace

from gumleaf.centres.models import Centre
from gumleaf.common.schemas import Note, NoteTone
from gumleaf.common.text import format_count
from gumleaf.ratios.notes import NO_RESPONSIBLE_PERSON_NOTE
from gumleaf.ratios.schemas import Ratio, RatioReport
from gumleaf.ratios.selectors import build_ratio_reports


def get_ratio_report(centre: Centre) -> RatioReport:
    return build_ratio_reports([centre])[0]


def build_ratio_warnings(before: RatioReport, after: RatioReport) -> Iterator[Note]:
    missing_counts = {room.room.id: room.ratio.missing_count for room in before.rooms}
    worsened_rooms = [
        room
        for room in after.rooms
        if room.ratio.missing_count > missing_counts.get(room.room.id, 0)
    ]
    for room in worsened_rooms:
        yield _build_breach_note(room.room.name, room.ratio)
    if not worsened_rooms and after.service.missing_count > before.service.missing_count:
        yield _build_breach_note("The service", after.service)

    if _lacks_responsible_person(after) and not _lacks_responsible_person(before):
        yield replace(NO_RESPONSIBLE_PERSON_NOTE, title="There would be no Responsible Person.")


def _lacks_responsible_person(report: RatioReport) -> bool:
    return report.responsible_person is None and report.service.child_count > 0


def _build_breach_note(name: str, ratio: Ratio) -> Note:
    return Note(
        code="ratio_breach",
        tone=NoteTone.WARNING,
        title=f"{name} would be {format_count(ratio.missing_count, 'educator')} short.",
        text=f"{format_count(ratio.child_count, 'child', 'children')} with "
        f"{format_count(ratio.educator_count, 'educator')}; {ratio.required_count} required.",
    )
