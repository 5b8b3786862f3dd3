"""The wording that Gumleaf adds to a parent message. It states no fact of its own."""

import re
from collections.abc import Iterable

from gumleaf.accounts.models import CentreMembership
from gumleaf.communications.messages.mentions import mentions_name
from gumleaf.communications.text import format_sentence
from gumleaf.families.models import Child

DEFAULT_GREETING = "Hi"
SENTENCE_OPENINGS = {
    r"^to (please )?": "please ",
    r"^about ": "a note about ",
    r"^(if|whether) ": r"please let us know \1 ",
}
HONORIFIC_PATTERN = re.compile(r"(mr|mrs|ms|miss|mx|dr)\b", re.IGNORECASE)


def build_default_sign_off(membership: CentreMembership) -> str:
    return f"Kind regards,\n{membership.user.display_name}, {membership.centre.name}"


def format_message_body(request_text: str) -> str:
    """Turn the rest of "Tell Ava's mum ..." into a sentence: "to pack a hat" is a request."""
    text = request_text.strip()
    for pattern, replacement in SENTENCE_OPENINGS.items():
        text = re.sub(pattern, replacement, text)
    return format_sentence(text)


def prefix_child_name(body: str, candidates: Iterable[Child]) -> str:
    """Say which child body is about, since a parent may have two at the centre.

    A pronoun is not replaced: in "tell Ava's mum she left her keys", it means the parent.
    """
    names = {(child.preferred_name or child.first_name, child.first_name) for child in candidates}
    if not body or len(names) != 1:
        return body
    [(preferred_name, first_name)] = names
    is_named = mentions_name(body, preferred_name) or mentions_name(body, first_name)
    return body if is_named else f"About {preferred_name}: {body}"


def compose_message(*, greeting: str, recipient_name: str, body: str, sign_off: str) -> str:
    name = (
        recipient_name
        if HONORIFIC_PATTERN.match(recipient_name)
        else recipient_name.partition(" ")[0]
    )
    salutation = f"{greeting.rstrip(',')} {name}".strip() + "," if greeting else ""
    return "\n\n".join(part for part in (salutation, body, sign_off) if part)
