"""Builds the input of each send from a request's free text and resolved names."""

import datetime as dt
import re
from collections.abc import Collection, Sequence
from uuid import UUID

from gumleaf.accounts.models import CentreMembership
from gumleaf.actions.schemas.sends import (
    MAX_DETAIL_LENGTH,
    MAX_LINE_LENGTH,
    AmbiguousChild,
    IncidentInput,
    MessageInput,
    TicketInput,
)
from gumleaf.centres.models import Centre, Room
from gumleaf.communications.incidents.extraction import CentreNames, extract_incident_fields
from gumleaf.communications.messages.template import format_message_body, prefix_child_name
from gumleaf.communications.text import format_sentence
from gumleaf.communications.tickets.prefill import suggest_category, suggest_subject
from gumleaf.families.models import Child

FIRST_PERSON_PATTERN = re.compile(r"\b(i|me|myself)\b", re.IGNORECASE)


def build_message_input(
    *,
    text: str,
    children: Sequence[Sequence[UUID]] = (),
    room_id: UUID | None = None,
    excluded_child_ids: Collection[UUID] = (),
    relation: str = "",
) -> MessageInput:
    """children holds the candidate ids of each spoken name. room_id adds its enrolled children."""
    child_ids = [candidate_ids[0] for candidate_ids in children if len(candidate_ids) == 1]
    body = format_message_body(text)
    if len(children) == 1 and not room_id:
        body = prefix_child_name(body, Child.objects.filter(id__in=children[0]))
    if room_id:
        room_children = Child.objects.filter(room_id=room_id, is_active=True)
        child_ids += room_children.exclude(id__in=excluded_child_ids).values_list("id", flat=True)
    return MessageInput(
        child_ids=child_ids,
        ambiguous_children=[
            AmbiguousChild(candidate_ids=list(candidate_ids))
            for candidate_ids in children
            if len(candidate_ids) > 1
        ],
        relation=relation,
        body=body,
    )


def build_incident_input(
    membership: CentreMembership,
    *,
    text: str,
    candidate_ids: Sequence[UUID] = (),
    date: dt.date | None = None,
    time: dt.time | None = None,
) -> IncidentInput:
    fields = extract_incident_fields(text, _load_centre_names(membership.centre))
    witnesses = FIRST_PERSON_PATTERN.sub(lambda _: membership.user.display_name, fields.witnesses)
    is_resolved = len(candidate_ids) == 1
    # Truncating an excerpt loses nothing, since the description keeps the whole text.
    return IncidentInput(
        description=format_sentence(text),
        child_id=candidate_ids[0] if is_resolved else None,
        candidate_ids=[] if is_resolved else list(candidate_ids),
        date=date,
        time=time,
        location=fields.location[:MAX_LINE_LENGTH],
        injury=fields.injury[:MAX_DETAIL_LENGTH],
        first_aid=fields.first_aid[:MAX_DETAIL_LENGTH],
        witnesses=witnesses[:MAX_DETAIL_LENGTH],
    )


def build_ticket_input(text: str) -> TicketInput:
    description = format_sentence(text)
    return TicketInput(
        subject=suggest_subject(description),
        description=description,
        category=suggest_category(description),
    )


def _load_centre_names(centre: Centre) -> CentreNames:
    memberships = CentreMembership.objects.filter(centre=centre, is_active=True)
    return CentreNames(
        children=[child.full_name for child in Child.objects.filter(centre=centre, is_active=True)],
        staff=list(memberships.values_list("user__display_name", flat=True)),
        rooms=list(Room.objects.filter(centre=centre).values_list("name", flat=True)),
    )
