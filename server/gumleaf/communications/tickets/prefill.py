"""Suggests a ticket's subject and category from its description."""

import re
import textwrap

from gumleaf.communications.models import TicketCategory

SUBJECT_LENGTH = 70

# The first category whose pattern matches applies.
_PATTERNS_BY_CATEGORY = {
    TicketCategory.BILLING: r"a?ccs|subsid\w+|invoic\w+|fees?|payments?|billing|statements?|"
    r"debits?|refunds?|balances?|(over)?charged",
    TicketCategory.ACCOUNT: r"passwords?|logins?|locked out|(can'?t|cannot) (log|sign) ?[io]n|"
    r"authenticator|2fa|two.factor|permissions?|sms codes?",
    TicketCategory.ENROLMENTS: r"enrol\w*|bookings?|wait ?lists?",
    TicketCategory.STAFFING: r"rosters?|shifts?|timesheets?|payroll|leave requests?|certificates?",
    TicketCategory.OTHER: r"suggestions?|feature request|feedback|training",
}


def suggest_subject(description: str) -> str:
    first_sentence = re.split(r"[.!]\s|\n", description, maxsplit=1)[0].rstrip(".")
    return "".join(textwrap.wrap(first_sentence, SUBJECT_LENGTH, max_lines=1, placeholder="…"))


def suggest_category(description: str) -> TicketCategory:
    text = description.casefold().replace("’", "'")
    for category, pattern in _PATTERNS_BY_CATEGORY.items():
        if re.search(rf"\b({pattern})\b", text):
            return category
    return TicketCategory.TECHNICAL
