"""Callouts shown with the ratios."""

import datetime as dt
from collections.abc import Iterable

from gumleaf.centres.clock import format_local_time, get_local_date
from gumleaf.centres.models import AgeBand, Centre
from gumleaf.common.schemas import Note, NoteTone
from gumleaf.common.text import join_names

NO_RESPONSIBLE_PERSON_NOTE = Note(
    code="no_responsible_person",
    tone=NoteTone.DANGER,
    title="No Responsible Person.",
    text="Someone must hold the role while children are here.",
)


def build_missing_rule_note(centre: Centre, age_bands: Iterable[AgeBand]) -> Note:
    labels = join_names((f"“{age_band.label}”" for age_band in age_bands), "or")
    return Note(
        code="missing_ratio_rule",
        tone=NoteTone.DANGER,
        title="Ratios can't be checked.",
        text=f"There is no {centre.state} rule for {labels}. Ask your administrator to add it.",
    )


def build_stale_heartbeat_note(centre: Centre, last_heartbeat_at: dt.datetime) -> Note:
    date = get_local_date(centre, last_heartbeat_at)
    day = "" if date == get_local_date(centre) else f" on {date.day} {date:%B}"
    return Note(
        code="stale_heartbeat",
        tone=NoteTone.WARNING,
        title="These counts may be out of date.",
        text=f"Your centre system last connected at {format_local_time(centre, last_heartbeat_at)}"
        f"{day}. Sign-ins made there since then are missing.",
    )
