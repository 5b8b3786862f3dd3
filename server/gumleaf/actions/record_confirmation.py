from collections.abc import Sequence
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from gumleaf.accounts.models import CentreMembership
from gumleaf.actions.content import build_payload, revise_content
from gumleaf.actions.evaluation import apply_records
from gumleaf.actions.models import ActionState, PendingAction
from gumleaf.actions.outbox import build_outbox_record
from gumleaf.actions.schemas.records import RecordInput, RecordsContent
from gumleaf.centre_system.outbox import enqueue_records
from gumleaf.centres.events import publish_centre_change
from gumleaf.common.errors import RuleViolationError
from gumleaf.common.models import Record
from gumleaf.common.schemas import NoteTone


def confirm_records(
    action: PendingAction,
    membership: CentreMembership,
    shown: RecordsContent,
    selected_item_ids: list[UUID] | None,
) -> None:
    """Save all the selected items, or revise the card if an error or warning has appeared."""
    inputs = _select_inputs(shown, selected_item_ids)
    with transaction.atomic():
        result = apply_records(membership, inputs)
        has_errors = any(item.is_selected and item.field_errors for item in result.content.items)
        needs_review = has_errors or _has_new_warning(shown, result.content)
        transaction.set_rollback(needs_review)
    if needs_review:
        revise_content(action, result.content)
        return

    action.state = ActionState.DONE
    action.confirmed_at = timezone.now()
    action.payload = build_payload(result.content)
    action.record_ids = [record.id for record in result.records if not record.voided_at]
    action.save()
    _mark_corrected_actions([record for record in result.records if record.voided_at])
    enqueue_records(action.centre, (build_outbox_record(record) for record in result.records))
    publish_centre_change(action.centre_id, is_care_only=result.content.is_care_only)


def _select_inputs(shown: RecordsContent, selected_ids: list[UUID] | None) -> list[RecordInput]:
    if selected_ids is None:
        selected_ids = [item.id for item in shown.items if item.is_selected]
    if not selected_ids:
        raise RuleViolationError("selected_item_ids", "required", "Tick at least one record.")
    if not set(selected_ids) <= {item.id for item in shown.items}:
        raise RuleViolationError(
            "selected_item_ids", "unknown_item", "A ticked record is not on this card."
        )
    return [
        RecordInput(
            id=item.id,
            arguments=item.arguments,
            is_selected=item.id in selected_ids,
            is_whole_room=item.is_whole_room,
            candidate_ids=item.candidate_ids,
        )
        for item in shown.items
    ]


def _has_new_warning(shown: RecordsContent, current: RecordsContent) -> bool:
    note_pairs = [(shown.notes, current.notes)] + [
        (shown_item.notes, item.notes)
        for shown_item, item in zip(shown.items, current.items, strict=True)
        if item.is_selected
    ]
    return any(
        note.tone != NoteTone.INFO and note not in shown_notes
        for shown_notes, notes in note_pairs
        for note in notes
    )


def _mark_corrected_actions(voided_records: Sequence[Record]) -> None:
    if voided_records:
        PendingAction.objects.filter(
            centre=voided_records[0].centre_id,
            confirmed_at__gte=min(record.created_at for record in voided_records),
            record_ids__overlap=[record.id for record in voided_records],
        ).update(is_corrected=True)
