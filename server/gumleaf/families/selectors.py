from collections.abc import Sequence
from uuid import UUID

from django.db.models import Prefetch

from gumleaf.centres.clock import get_local_date
from gumleaf.centres.models import Centre
from gumleaf.centres.schemas import CentreReference
from gumleaf.common.collections import group_by
from gumleaf.families.matching import match_contacts, matches_search
from gumleaf.families.models import Child, Contact, FamilyAccount, HealthAlert
from gumleaf.families.schemas import (
    BalanceReport,
    ChildProfile,
    ContactSheet,
    ContactsReport,
    ContactSummary,
    FamilyBalance,
    HealthAlertSummary,
)


def get_centre_ids_with_health_data(centres: Sequence[Centre]) -> set[UUID]:
    alerts = HealthAlert.objects.filter(centre__in=centres).order_by()
    return set(alerts.values_list("centre_id", flat=True).distinct())


def build_contacts_reports(
    centres: Sequence[Centre],
    *,
    child_ids: Sequence[UUID] | None = None,
    search: str = "",
    relation: str = "",
) -> list[ContactsReport]:
    """Return the enrolled children, or those of child_ids. Contacts with relation come first."""
    children = Child.objects.filter(centre__in=centres)
    children = (
        children.filter(is_active=True) if child_ids is None else children.filter(id__in=child_ids)
    )
    # prefetch_related would build two querysets for each child, which takes longer than the rest.
    contacts = Contact.objects.filter(centre__in=centres, child__in=children)
    alerts = HealthAlert.objects.filter(centre__in=centres)
    contacts_by_child = group_by(contacts.defer("centre", "created_at"), lambda row: row.child_id)
    alerts_by_child = group_by(alerts, lambda alert: alert.child_id)
    matching_children = [
        child
        for child in children.select_related("room")
        if not search or matches_search(child, contacts_by_child[child.id], search)
    ]
    children_by_centre = group_by(matching_children, lambda child: child.centre_id)
    centre_ids_with_health_data = get_centre_ids_with_health_data(centres)
    return [
        ContactsReport(
            centre=CentreReference.from_centre(centre),
            has_health_data=centre.id in centre_ids_with_health_data,
            sheets=[
                _build_contact_sheet(
                    centre, child, contacts_by_child[child.id], alerts_by_child[child.id], relation
                )
                for child in children_by_centre[centre.id]
            ],
        )
        for centre in centres
    ]


def _build_contact_sheet(
    centre: Centre,
    child: Child,
    contacts: Sequence[Contact],
    alerts: Sequence[HealthAlert],
    relation: str,
) -> ContactSheet:
    requested = match_contacts(contacts, relation)
    others = [contact for contact in contacts if contact not in requested]
    others.sort(key=lambda contact: bool(contact.collection_restriction))
    return ContactSheet(
        child=ChildProfile.from_child(child, get_local_date(centre)),
        health_alerts=[HealthAlertSummary.from_alert(alert) for alert in alerts],
        contacts=[
            ContactSummary.from_contact(contact, is_requested=contact in requested)
            for contact in [*requested, *others]
        ],
    )


def build_balance_reports(
    centres: Sequence[Centre], *, child_ids: Sequence[UUID] | None = None
) -> list[BalanceReport]:
    """Return every account, or those of child_ids, with the largest amount owing first."""
    enrolled_children = Prefetch("children", Child.objects.filter(is_active=True))
    accounts = (
        FamilyAccount.objects.filter(centre__in=centres)
        .prefetch_related(enrolled_children)
        .order_by("-balance_cents", "name")
    )
    if child_ids is not None:
        accounts = accounts.filter(children__in=child_ids).distinct()
    accounts_by_centre = group_by(accounts, lambda account: account.centre_id)
    return [_build_balance_report(centre, accounts_by_centre[centre.id]) for centre in centres]


def _build_balance_report(centre: Centre, accounts: Sequence[FamilyAccount]) -> BalanceReport:
    return BalanceReport(
        centre=CentreReference.from_centre(centre),
        total_owing_cents=sum(max(account.balance_cents, 0) for account in accounts),
        accounts=[
            FamilyBalance(
                id=account.id,
                name=account.name,
                child_names=[child.first_name for child in account.children.all()],
                balance_cents=account.balance_cents,
                updated_at=account.balance_updated_at,
            )
            for account in accounts
        ],
    )
