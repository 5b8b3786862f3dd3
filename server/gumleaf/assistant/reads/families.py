from gumleaf.assistant.cards import BalanceCard, ContactsCard, LinkCard
from gumleaf.assistant.reads.definition import ReadRequest
from gumleaf.assistant.reply import Reply
from gumleaf.assistant.topics import Topic
from gumleaf.assistant.wording import format_names, format_subject
from gumleaf.centres.schemas import CentreReference
from gumleaf.families.models import FamilyAccount
from gumleaf.families.schemas import ContactSheet
from gumleaf.families.selectors import build_contacts_reports


def answer_contacts(request: ReadRequest) -> Reply:
    if not request.children:
        return Reply(
            lines=["Whose contacts? Ask again with the child's name."],
            cards=[LinkCard(screen="families")],
        )
    reports = build_contacts_reports(
        request.centres,
        child_ids=[child.id for child in request.children],
        relation=request.call.relation or "",
    )
    return Reply(
        lines=[_describe_sheet(request, sheet) for report in reports for sheet in report.sheets],
        cards=[ContactsCard(report=report) for report in reports],
    )


def answer_balance(request: ReadRequest) -> Reply:
    """The reply is stored, so it states no amount, nor whether a family owes."""
    if not request.children:
        # With no account, the card says so itself.
        has_accounts = FamilyAccount.objects.filter(centre__in=request.centres).exists()
        return Reply(
            lines=["Here are the family balances, highest amount first."] if has_accounts else [],
            cards=[
                BalanceCard(centre=CentreReference.from_centre(centre), child_id=None)
                for centre in request.centres
            ],
        )
    names = format_names([child.full_name for child in request.children if child.family_account_id])
    # Siblings share an account.
    children = {child.family_account_id or child.id: child for child in request.children}.values()
    return Reply(
        lines=[f"Here's the family balance for {names}."] if names else [],
        cards=[
            BalanceCard(centre=CentreReference.from_centre(child.centre), child_id=child.id)
            for child in children
        ],
    )


def _describe_sheet(request: ReadRequest, sheet: ContactSheet) -> str:
    name = sheet.child.first_name if len(request.children) == 1 else sheet.child.name
    if not sheet.contacts:
        return f"{name} has no contacts on record."
    if Topic.COLLECTION in request.topics:
        return _describe_collectors(name, sheet)

    contact = sheet.contacts[0]
    is_emergency = request.call.relation == "emergency"
    if request.call.relation and not contact.is_requested:
        relation = "emergency contact" if is_emergency else request.call.relation
        return f"{name} has no {relation} on record. These are the other contacts."
    relation = "emergency contact" if is_emergency else contact.relation.lower()
    restriction = ", who has a collection restriction" if contact.collection_restriction else ""
    return f"{name}'s {relation} is {contact.name}{restriction}."


def _describe_collectors(name: str, sheet: ContactSheet) -> str:
    collectors = [contact.name for contact in sheet.contacts if contact.can_collect]
    sentence = f"{format_subject(collectors)} authorised to collect {name}."
    if restricted := [row.name for row in sheet.contacts if row.collection_restriction]:
        return f"{sentence} {format_subject(restricted, 'has', 'have')} a collection restriction."
    return sentence
