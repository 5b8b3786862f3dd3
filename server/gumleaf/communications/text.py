from django.utils.text import capfirst


def format_sentence(text: str) -> str:
    """Capitalise text, unless it starts with a word such as "iPad", and add a full stop."""
    text = text.strip(" \n,:;-")
    if text.partition(" ")[0].islower():
        text = capfirst(text)
    return f"{text}." if text[-1:].isalnum() else text
