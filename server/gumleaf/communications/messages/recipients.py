"""Decides who may receive a message."""

from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from gumleaf.centre_system.gateway import get_gateway
from gumleaf.centres.models import Centre
from gumleaf.families.matching import match_contacts
from gumleaf.families.models import Child, Contact


@dataclass(frozen=True)
class Audience:
    """The parents of some children, and their contacts with the requested relation."""

    reachable: list[Contact]
    restricted: list[Contact]
    without_email: list[Contact]


def get_family_id(child: Child) -> UUID:
    return child.family_account_id or child.id


def get_person_key(contact: Contact) -> tuple[UUID, str]:
    """Identify a person across siblings, each of whom has their own Contact row for that person."""
    return get_family_id(contact.child), contact.name.casefold()


def find_audience(centre: Centre, child_ids: Sequence[UUID], relation: str) -> Audience:
    """Return each person once. A restriction on one sibling's contact applies to the person."""
    centre_contacts = Contact.objects.filter(centre=centre).select_related("child")
    restricted_keys = set(map(get_person_key, centre_contacts.exclude(collection_restriction="")))
    contacts = centre_contacts.filter(child__in=child_ids).order_by(
        "child__first_name", "child_id", "-is_parent", "name"
    )
    requested = set(match_contacts(contacts, relation))
    contacts_by_person: dict[tuple[UUID, str], Contact] = {}
    for contact in contacts:
        if contact.is_parent or contact in requested:
            contacts_by_person.setdefault(get_person_key(contact), contact)

    requires_email = get_gateway().requires_recipient_email
    audience = Audience(reachable=[], restricted=[], without_email=[])
    for person_key, contact in contacts_by_person.items():
        if person_key in restricted_keys:
            audience.restricted.append(contact)
        elif requires_email and not contact.email:
            audience.without_email.append(contact)
        else:
            audience.reachable.append(contact)
    return audience
