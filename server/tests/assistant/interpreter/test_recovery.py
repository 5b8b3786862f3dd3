import pytest

from tests.assistant.interpreter.support import list_call_records


@pytest.mark.parametrize(
    ("dictated_text", "intended_text"),
    [
        ("sunscreen on pack", "sunscreen on Jack"),
        ("start my bread please", "start my break please"),
        ("Ava's nappy was dey", "Ava's nappy was dry"),
        ("sign me in to pose ems", "sign me in to Possums"),
    ],
)
def test_misheard_word_is_recovered(dictated_text, intended_text):
    assert list_call_records(dictated_text) == list_call_records(intended_text)


def test_missing_value_is_not_invented_from_a_similar_word():
    assert list_call_records("Did the nappy round") == [{"tool": "record_nappy", "room": "Possums"}]


@pytest.mark.parametrize(
    "text",
    [
        "tell me a joke",
        "Ava is sweeping",
        "Leo brushed his teeth after lunch",
        "any good takeaway near here",
        "Ava's mum is ten minutes away",
    ],
)
def test_remark_is_not_turned_into_a_request(text):
    assert list_call_records(text) == []
