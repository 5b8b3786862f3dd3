import pytest

from gumleaf.assistant.evaluation.metrics import is_exact_match
from tests.assistant.interpreter.support import list_call_records


def assert_equivalent(text, separate_texts):
    expected = [record for each in separate_texts for record in list_call_records(each)]
    records = list_call_records(text)

    assert len(expected) == len(separate_texts)
    assert is_exact_match(records, expected), records


@pytest.mark.parametrize(
    ("text", "separate_texts"),
    [
        ("Riverside: ratios and who's RP", ["ratios at Riverside", "who's RP at Riverside"]),
        (
            "What are my hours tomorrow, and who else is rostered that day?",
            ["What are my hours tomorrow?", "Who is rostered tomorrow?"],
        ),
        ("forgot yesterday, sunscreen on Ava at 2", ["sunscreen on Ava yesterday at 2"]),
        (
            "Ava wet, Leo dirty, Isla dry, all three nappies at 1",
            ["Ava wet nappy at 1", "Leo dirty nappy at 1", "Isla dry nappy at 1"],
        ),
    ],
)
def test_occasion_is_shared_between_clauses(text, separate_texts):
    assert_equivalent(text, separate_texts)


def test_bare_refusal_takes_the_tool_before_it():
    assert_equivalent("Ava had 90 ml and Leo refused", ["Ava had 90 ml", "Leo refused his bottle"])


def test_trailing_exception_applies_to_both_records():
    assert_equivalent(
        "everyone had a nappy change and sunscreen but not Leo",
        ["nappy change for everyone except Leo", "sunscreen on everyone except Leo"],
    )


def test_leading_exception_has_its_own_record():
    assert_equivalent(
        "Apart from Jack, who had none, the Koalas ate most of their lunch",
        ["Koalas ate most of their lunch except Jack", "Jack ate none of his lunch"],
    )


def test_record_after_an_undo_is_not_undone():
    assert_equivalent(
        "delete the last record for Ava, also Leo's asleep",
        ["delete the last record for Ava", "Leo's asleep"],
    )


def test_day_of_an_unrelated_remark_is_not_shared():
    assert_equivalent(
        "Dad forgot her hat yesterday. Sunscreen on Ava at 2", ["Sunscreen on Ava at 2"]
    )
