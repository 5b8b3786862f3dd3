from collections.abc import Sequence

from gumleaf.accounts.models import CentreMembership
from gumleaf.assistant.cards import Suggestion
from gumleaf.assistant.interpreter import Tool
from gumleaf.assistant.reply import Reply
from gumleaf.common.errors import AccessDeniedError


def ask_for_centre(text: str, memberships: Sequence[CentreMembership]) -> Reply:
    """Each suggestion selects a centre and sends text again, so that nothing is retyped."""
    if not memberships:
        return Reply(lines=[AccessDeniedError().message])
    question = (
        "Which centre is this for?"
        if len(memberships) > 1
        else f"That's for {memberships[0].centre.name}. Tap to switch there and carry on."
    )
    return Reply(
        lines=[question],
        suggestions=[
            Suggestion(
                label=membership.centre.name,
                text=text,
                tool=Tool.SWITCH_CENTRE,
                centre_id=membership.centre_id,
            )
            for membership in memberships
        ],
    )
