import datetime as dt
from collections.abc import Iterator
from dataclasses import replace
from uuid import UUID

from gumleaf.accounts.models import CentreMembership
from gumleaf.actions.schemas.sends import IncidentContent, IncidentInput
from gumleaf.actions.tools.child_notes import build_health_notes
from gumleaf.actions.tools.sends.children import describe_children, get_children
from gumleaf.centres.clock import combine_local_time, get_local_date, validate_not_future
from gumleaf.centres.models import Centre
from gumleaf.common.errors import RuleViolationError, build_field_error
from gumleaf.common.schemas import FieldError, Note, NoteTone
from gumleaf.common.text import join_names
from gumleaf.communications.incidents.services import submit_incident_draft
from gumleaf.communications.incidents.severity import find_serious_signs
from gumleaf.communications.models import IncidentDraft
from gumleaf.families.models import HealthAlert
from gumleaf.families.schemas import ChildProfile
from gumleaf.staffing.selectors import list_current_responsible_persons

MAX_INCIDENT_AGE = dt.timedelta(days=365)


def evaluate_incident(membership: CentreMembership, incident: IncidentInput) -> IncidentContent:
    centre = membership.centre
    incident = replace(incident, date=incident.date or get_local_date(centre))
    child_ids = [incident.child_id] if incident.child_id else incident.candidate_ids
    profiles = describe_children(centre, get_children(centre, child_ids))
    child = profiles[0] if incident.child_id else None
    return IncidentContent(
        arguments=incident,
        child=child,
        candidates=[] if child else profiles,
        field_errors=list(_find_field_errors(centre, incident)),
        notes=list(_build_notes(membership, incident, child)),
    )


def deliver_incident(
    action_id: UUID, membership: CentreMembership, content: IncidentContent
) -> IncidentContent:
    incident = content.arguments
    if incident.child_id is None or incident.date is None:
        raise ValueError("content.arguments must have child_id and date.")
    draft, _ = IncidentDraft.objects.get_or_create(
        id=action_id,
        defaults={
            "centre": membership.centre,
            "author": membership.user,
            "child_id": incident.child_id,
            "date": incident.date,
            "occurred_at": _resolve_occurred_at(membership.centre, incident),
            "location": incident.location,
            "description": incident.description,
            "injury": incident.injury,
            "first_aid": incident.first_aid,
            "witnesses": incident.witnesses,
        },
    )
    submit_incident_draft(membership, draft)
    return content


def _resolve_occurred_at(centre: Centre, incident: IncidentInput) -> dt.datetime | None:
    if incident.date is None or incident.time is None:
        return None
    return combine_local_time(centre, incident.date, incident.time)


def _validate_date_and_time(centre: Centre, incident: IncidentInput) -> None:
    today = get_local_date(centre)
    if incident.date and not today - MAX_INCIDENT_AGE <= incident.date <= today:
        raise RuleViolationError("date", "date_out_of_range", "Choose a day in the past year.")
    if occurred_at := _resolve_occurred_at(centre, incident):
        validate_not_future(centre, occurred_at)


def _find_field_errors(centre: Centre, incident: IncidentInput) -> Iterator[FieldError]:
    if incident.child_id is None:
        yield build_field_error("child_id", "required", "Choose the child.")
    if not incident.description:
        yield build_field_error("description", "required", "Say what happened.")
    try:
        _validate_date_and_time(centre, incident)
    except RuleViolationError as error:
        yield error.to_field_error()


def _build_notes(
    membership: CentreMembership, incident: IncidentInput, child: ChildProfile | None
) -> Iterator[Note]:
    text = f"{incident.description}\n{incident.injury}\n{incident.first_aid}"
    if signs := find_serious_signs(text):
        yield Note(
            code="serious_incident",
            tone=NoteTone.DANGER,
            title=_format_escalation(membership),
            text=f"This mentions {join_names(signs)}, so it may be a serious incident. "
            "The regulator may have to be notified within 24 hours.",
        )
    if child:
        yield from build_health_notes(list(HealthAlert.objects.filter(child_id=child.id)))
    family = f"{child.first_name}'s family" if child else "the family"
    yield Note(
        code="incident_draft",
        tone=NoteTone.INFO,
        title="This saves a draft and notifies nobody.",
        text=f"Finish it in your centre system, and tell {family} as soon as you can, "
        "within 24 hours.",
    )


def _format_escalation(membership: CentreMembership) -> str:
    periods = list_current_responsible_persons([membership.centre])
    if not periods:
        return "Tell the Responsible Person now."
    if periods[0].user_id == membership.user_id:
        return "You're the Responsible Person, so act on this now."
    return f"Tell the Responsible Person, {periods[0].user.display_name}, now."
