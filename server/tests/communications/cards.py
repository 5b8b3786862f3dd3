"""Reads the JSON of a send's card."""


def get_errors(card):
    return [(error["field"], error["code"]) for error in card["content"]["fieldErrors"]]


def find_note(card, code):
    return next((note for note in card["content"]["notes"] if note["code"] == code), None)


def get_recipient_names(card):
    return [person["name"] for person in card["content"]["recipients"] if person["isSelected"]]
