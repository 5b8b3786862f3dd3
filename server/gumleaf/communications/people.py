"""Identifies people in gateway payloads."""

from gumleaf.accounts.models import CentreMembership
from gumleaf.centre_system.payloads import Correspondent, Person
from gumleaf.families.models import Child, Contact


def identify_author(membership: CentreMembership) -> Correspondent:
    user = membership.user
    return Correspondent(
        id=user.id,
        external_id=membership.external_id or None,
        name=user.display_name,
        email=user.email,
    )


def identify_contact(contact: Contact) -> Correspondent:
    return Correspondent(
        id=contact.id,
        external_id=contact.external_id or None,
        name=contact.name,
        email=contact.email,
    )


def identify_child(child: Child) -> Person:
    return Person(id=child.id, external_id=child.external_id or None, name=child.full_name)
