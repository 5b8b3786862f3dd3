"""Identifies people and rooms in gateway payloads."""

from gumleaf.accounts.models import CentreMembership
from gumleaf.centre_system.payloads import Correspondent, Identity
from gumleaf.centres.models import Room
from gumleaf.families.models import Child, Contact


def identify_row(row: Child | Contact | Room) -> Identity:
    return Identity(id=row.id, external_id=row.external_id or None, name=str(row))


def identify_staff_member(membership: CentreMembership) -> Identity:
    user = membership.user
    return Identity(id=user.id, external_id=membership.external_id or None, name=user.display_name)


def identify_author(membership: CentreMembership) -> Correspondent:
    return Correspondent(**vars(identify_staff_member(membership)), email=membership.user.email)


def identify_contact(contact: Contact) -> Correspondent:
    return Correspondent(**vars(identify_row(contact)), email=contact.email)
