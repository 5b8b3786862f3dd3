"""Applies a spoken correction to an open card or to saved records.

`before` and `after` are the items of the request without and with the correction. Only their
difference is applied, so that whatever the user has since changed on the card is kept.
"""

from collections.abc import Sequence
from dataclasses import asdict, fields, replace
from typing import Any
from uuid import UUID

from gumleaf.actions.schemas.action import ActionContent
from gumleaf.actions.schemas.arguments import AttendanceArguments, CorrectionArguments
from gumleaf.actions.schemas.records import RecordInput, RecordItem, RecordsContent
from gumleaf.actions.schemas.sends import SendInput
from gumleaf.actions.tools.correction import CARE_VALUE_NAMES
from gumleaf.assistant.writes.items import get_subject_id, select_field_values
from gumleaf.assistant.writes.saved_records import get_record_subject_id, get_record_tool
from gumleaf.centres.models import Centre
from gumleaf.reports.floor.timeline import TimelineRecord

# amount_oz only accompanies amount_ml and is not saved.
UPDATABLE_NAMES = {"time", "amount_oz", *CARE_VALUE_NAMES}


def merge_into_open_card(
    card_items: Sequence[RecordItem], before: Sequence[RecordInput], after: Sequence[RecordInput]
) -> list[RecordInput]:
    """Return the items of the card that replaces the open one."""
    card_items_by_id = {item.id: item for item in card_items}
    merged = []
    for old, new in _pair_items(before, after):
        if old and new and old.id in card_items_by_id:
            merged.append(_merge_item(card_items_by_id[old.id], old, new))
        elif new:
            merged.append(new)
    return merged


def merge_into_saved_records(
    centre: Centre,
    records: Sequence[TimelineRecord],
    before: Sequence[RecordInput],
    after: Sequence[RecordInput],
) -> list[RecordInput]:
    """Return the items that void, update and add records until they agree with after."""
    records_by_item = _match_records(before, records)
    voids: list[RecordInput] = []
    others: list[RecordInput] = []
    for old, new in _pair_items(before, after):
        record = records_by_item.get(old.id) if old else None
        is_requested = new is not None and new.is_selected is not False
        if old == new:
            continue
        if old is None or record is None:
            others += [new] if new and is_requested else []
        elif new is None or not is_requested:
            voids.append(_build_correction(record, {"tool": "void_record"}))
        elif (changes := _get_changed_values(old, new)).keys() <= UPDATABLE_NAMES:
            others.append(_build_correction(record, {**changes, "tool": "update_record"}))
        else:
            voids.append(_build_correction(record, {"tool": "void_record"}))
            time = new.arguments.time or record.occurred_at.astimezone(centre.tzinfo).time()
            others.append(replace(new, arguments=replace(new.arguments, time=time)))
    # A later record may depend on an earlier one, as a wake-up does on a sleep.
    return [*reversed(voids), *others]


def keep_edited_text(content: ActionContent, before: SendInput, after: SendInput) -> SendInput:
    """Return after with each text on the card that the correction did not change."""
    if isinstance(content, RecordsContent) or not content.kind == before.kind == after.kind:
        return after
    texts: dict[str, Any] = {
        name: value
        for name, value in asdict(content.arguments).items()
        if isinstance(value, str) and getattr(before, name) == getattr(after, name)
    }
    return replace(after, **texts)


def _pair_items(
    before: Sequence[RecordInput], after: Sequence[RecordInput]
) -> list[tuple[RecordInput | None, RecordInput | None]]:
    """Pair items by id, then the remaining named items in order, as in "no, Leo"."""
    before_by_id = {item.id: item for item in before}
    after_ids = {item.id for item in after}
    removed = [item for item in before if item.id not in after_ids]
    pairs: list[tuple[RecordInput | None, RecordInput | None]] = []
    for new in after:
        old = before_by_id.get(new.id)
        if old is None and removed and not (new.is_whole_room or removed[0].is_whole_room):
            old = removed.pop(0)
        pairs.append((old, new))
    return [*pairs, *((old, None) for old in removed)]


def _get_changed_values(old: RecordInput, new: RecordInput) -> dict[str, Any]:
    old_values = asdict(old.arguments)
    return {
        name: value
        for name, value in asdict(new.arguments).items()
        if value != old_values.get(name)
    }


def _merge_item(card_item: RecordItem, old: RecordInput, new: RecordInput) -> RecordInput:
    changes = _get_changed_values(old, new)
    if changes.keys() == {"time"} and _is_arrival_time(card_item, new):
        changes = {"arrival_time": changes["time"]}
    card_values: dict[str, Any] = {
        field.name: getattr(card_item.arguments, field.name, field.default)
        for field in fields(new.arguments)
    }
    # The server decides again about an item that it had unticked itself.
    card_selection = None if card_item.skip_reason and changes else card_item.is_selected
    return replace(
        new,
        arguments=replace(new.arguments, **card_values | changes),
        is_selected=card_selection if new.is_selected == old.is_selected else new.is_selected,
    )


def _is_arrival_time(card_item: RecordItem, new: RecordInput) -> bool:
    """Whether new's time answers a sign-out card's "What time did Ava arrive?"."""
    sign_out_time, stated_time = card_item.arguments.time, new.arguments.time
    return (
        isinstance(card_item.arguments, AttendanceArguments)
        and any(error.field == "arrivalTime" for error in card_item.field_errors)
        and not any(error.field == "time" for error in card_item.field_errors)
        and sign_out_time is not None
        and stated_time is not None
        and stated_time < sign_out_time
    )


def _match_records(
    items: Sequence[RecordInput], records: Sequence[TimelineRecord]
) -> dict[UUID, TimelineRecord]:
    """Map item id to the record that the item saved. An unticked item has none."""
    unmatched = list(records)
    records_by_item = {}
    # Items whose subject was chosen on the card take the records that are left.
    for item in sorted(items, key=lambda item: get_subject_id(item.arguments) is None):
        for record in unmatched:
            is_same_subject = get_subject_id(item.arguments) in (
                None,
                get_record_subject_id(record),
            )
            if is_same_subject and get_record_tool(record).name == item.arguments.tool:
                records_by_item[item.id] = record
                unmatched.remove(record)
                break
    return records_by_item


def _build_correction(record: TimelineRecord, values: dict[str, Any]) -> RecordInput:
    values = select_field_values(CorrectionArguments, values)
    return RecordInput(arguments=CorrectionArguments(record_id=record.id, **values))
