from gumleaf.accounts.models import CentreMembership
from gumleaf.centre_system.gateway import get_gateway
from gumleaf.centre_system.payloads import IncidentPayload
from gumleaf.communications.identities import identify_author, identify_row
from gumleaf.communications.models import IncidentDraft, IncidentStatus


def submit_incident_draft(membership: CentreMembership, draft: IncidentDraft) -> None:
    if draft.status == IncidentStatus.HANDED_OVER:
        return
    payload = IncidentPayload(
        idempotency_key=draft.id,
        author=identify_author(membership),
        child=identify_row(draft.child),
        date=draft.date,
        occurred_at=draft.occurred_at,
        location=draft.location,
        description=draft.description,
        injury=draft.injury,
        first_aid=draft.first_aid,
        witnesses=draft.witnesses,
    )
    get_gateway().save_incident_draft(membership.centre, payload)
    draft.status = IncidentStatus.HANDED_OVER
    draft.save(update_fields=["status"])
