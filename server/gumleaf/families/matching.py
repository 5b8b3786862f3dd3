"""Matches the user's words to children and contacts."""

import re
import unicodedata
from collections.abc import Iterable

from gumleaf.families.models import Child, Contact

_WORDS_BY_RELATION = {
    "mother": "mother mum mummy mom mommy mama",
    "father": "father dad daddy",
    "grandmother": "grandmother grandma granny gran nan nana nanna nonna oma yiayia",
    "grandfather": "grandfather grandpa grandad granddad pop poppy nonno opa pappou",
    "aunt": "aunt aunty auntie",
    "uncle": "uncle",
    "sibling": "sibling brother sister",
    "carer": "carer guardian nanny babysitter",
    "parent": "parent parents",
    "emergency": "emergency",
}
_RELATION_BY_WORD = {
    word: relation for relation, words in _WORDS_BY_RELATION.items() for word in words.split()
}


def strip_accents(text: str) -> str:
    if text.isascii():
        return text
    characters = unicodedata.normalize("NFKD", text.replace("’", "'"))
    return "".join(character for character in characters if not unicodedata.combining(character))


def split_words(text: str) -> list[str]:
    """Return the lowercase words of text, without accents or apostrophes."""
    return re.findall(r"\w+", strip_accents(text).casefold().replace("'", ""))


def matches_search(child: Child, contacts: Iterable[Contact], search: str) -> bool:
    """Return whether each word of search starts a word of a child, room or contact name."""
    contact_names = [contact.name for contact in contacts]
    words = split_words(
        " ".join([child.full_name, child.preferred_name, child.room.name, *contact_names])
    )
    return all(any(word.startswith(prefix) for word in words) for prefix in split_words(search))


def match_contacts(contacts: Iterable[Contact], description: str) -> list[Contact]:
    """Return the contacts that fit every word of description: "mother", "dad", "Aunty Jo"."""
    words = set(split_words(description)) - {"his", "her", "their", "the", "contact"}
    return [
        contact
        for contact in contacts
        if words and all(_describes_contact(word, contact) for word in words)
    ]


def _describes_contact(word: str, contact: Contact) -> bool:
    relations = {_RELATION_BY_WORD.get(label, label) for label in split_words(contact.relation)}
    if contact.is_parent:
        relations.add("parent")
    if contact.is_emergency:
        relations.add("emergency")
    return _RELATION_BY_WORD.get(word, word) in relations or word in split_words(contact.name)
