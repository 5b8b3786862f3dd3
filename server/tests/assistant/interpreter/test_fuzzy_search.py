from gumleaf.assistant.interpreter.text.fuzzy_search import FuzzySearch

SEARCH = FuzzySearch(["nap", "nappy", "nappies", "happy", "bottle"])


def test_choices_within_the_edit_limit_are_listed_nearest_first():
    assert SEARCH.list_similar("nappy", max_edits=2) == [("nappy", 0), ("happy", 1), ("nap", 2)]


def test_swapped_letters_count_as_one_edit():
    assert SEARCH.list_similar("bottel", max_edits=1) == [("bottle", 1)]
