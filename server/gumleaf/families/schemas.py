import datetime as dt
from dataclasses import dataclass
from functools import lru_cache
from typing import Self
from uuid import UUID

import phonenumbers

from gumleaf.centres.schemas import CentreReference
from gumleaf.families.models import Child, Contact, HealthAlert, HealthAlertKind


@dataclass(frozen=True, kw_only=True)
class HealthAlertSummary:
    kind: HealthAlertKind
    title: str
    instructions: str

    @classmethod
    def from_alert(cls, alert: HealthAlert) -> Self:
        return cls(
            kind=HealthAlertKind(alert.kind), title=alert.title, instructions=alert.instructions
        )


@dataclass(frozen=True, kw_only=True)
class ChildProfile:
    id: UUID
    name: str
    first_name: str
    room_name: str
    age_months: int

    @classmethod
    def from_child(cls, child: Child, today: dt.date) -> Self:
        return cls(
            id=child.id,
            name=child.full_name,
            first_name=child.preferred_name or child.first_name,
            room_name=child.room.name,
            age_months=child.get_age_months(today),
        )


@dataclass(frozen=True, kw_only=True)
class ContactSummary:
    id: UUID
    name: str
    relation: str
    # As dialled from Australia, such as "0491 570 156". Empty when the contact has none.
    phone: str
    is_parent: bool
    is_emergency: bool
    can_collect: bool
    collection_restriction: str
    # The contact has the relation that the request named.
    is_requested: bool

    @classmethod
    def from_contact(cls, contact: Contact, is_requested: bool = False) -> Self:
        return cls(
            id=contact.id,
            name=contact.name,
            relation=contact.relation,
            phone=_format_phone(contact.phone),
            is_parent=contact.is_parent,
            is_emergency=contact.is_emergency,
            can_collect=contact.is_authorised_collector,
            collection_restriction=contact.collection_restriction,
            is_requested=is_requested,
        )


@dataclass(frozen=True, kw_only=True)
class ContactSheet:
    child: ChildProfile
    health_alerts: list[HealthAlertSummary]
    contacts: list[ContactSummary]


@dataclass(frozen=True, kw_only=True)
class ContactsReport:
    centre: CentreReference
    # False when no health alert was ever loaded, so that an empty list proves nothing.
    has_health_data: bool
    sheets: list[ContactSheet]


@dataclass(frozen=True, kw_only=True)
class FamilyBalance:
    id: UUID
    name: str
    child_names: list[str]
    # Positive when owing, negative when in credit.
    balance_cents: int
    updated_at: dt.datetime


@dataclass(frozen=True, kw_only=True)
class BalanceReport:
    centre: CentreReference
    total_owing_cents: int
    accounts: list[FamilyBalance]


# Parsing is slow, and each phone refetches its centre's few hundred numbers with the roll.
@lru_cache(maxsize=100_000)
def _format_phone(phone: str) -> str:
    try:
        number = phonenumbers.parse(phone, "AU")
    except phonenumbers.NumberParseException:
        return phone
    return phonenumbers.format_out_of_country_calling_number(number, "AU")
