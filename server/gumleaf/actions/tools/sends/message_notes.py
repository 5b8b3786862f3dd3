from collections.abc import Sequence

from gumleaf.actions.schemas.sends import MessageInput
from gumleaf.centres.models import Centre
from gumleaf.common.schemas import Note, NoteTone
from gumleaf.common.text import join_names
from gumleaf.communications.messages.mentions import find_other_family_names
from gumleaf.communications.messages.recipients import Audience, get_family_id
from gumleaf.families.models import Child, Contact


def build_message_notes(
    centre: Centre,
    message: MessageInput,
    children: Sequence[Child],
    audience: Audience,
    selected: Sequence[Contact],
) -> list[Note]:
    other_family_names = find_other_family_names(
        message.body,
        Child.objects.filter(centre=centre, is_active=True),
        {get_family_id(child) for child in children},
    )
    reached_family_ids = {get_family_id(contact.child) for contact in selected}
    unreached = [child for child in children if get_family_id(child) not in reached_family_ids]
    notes = [
        _build_warning(
            other_family_names,
            code="names_other_child",
            title="This names {names} to another family.",
            text="Take the name out unless their family has agreed.",
        ),
        _build_warning(
            [contact.name for contact in audience.restricted],
            code="restricted_contact",
            title="{names} won't get this.",
            text="A contact with a collection restriction is never messaged.",
        ),
        _build_warning(
            [contact.name for contact in audience.without_email],
            code="missing_email",
            title="{names} won't get this.",
            text="There's no e-mail address on file.",
        ),
        _build_warning(
            # With nobody selected, a field error already says so.
            [child.full_name for child in unreached] if selected else [],
            code="family_not_reached",
            title="Nobody gets this for {names}.",
            text="Tell them another way.",
        ),
    ]
    return [note for note in notes if note]


def _build_warning(names: Sequence[str], *, code: str, title: str, text: str) -> Note | None:
    if not names:
        return None
    return Note(
        code=code, tone=NoteTone.WARNING, title=title.format(names=join_names(names)), text=text
    )
