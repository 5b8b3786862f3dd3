import datetime as dt

from gumleaf.assistant.interpreter import Reference, Tool, ToolCall
from gumleaf.assistant.interpreter.arguments.linking import ClauseCalls
from gumleaf.assistant.interpreter.arguments.repetitions import merge_repetitions
from gumleaf.assistant.interpreter.clauses.clause import Clause
from tests.assistant.interpreter.support import annotate_text


def build_entry(text, spoken_name="Leo", **arguments):
    call = ToolCall(Tool.RECORD_NAPPY, (Reference(spoken_name, ("Leo",)),), **arguments)
    return ClauseCalls(Clause(annotate_text(text), Tool.RECORD_NAPPY, 1.0), [call])


def test_two_descriptions_of_one_event_are_one_call():
    entries = [
        build_entry("Leo did a poo", detail="soiled"),
        build_entry("changed at 2", time=dt.time(14)),
    ]

    assert [(call.detail, call.time) for call in merge_repetitions(entries)] == [
        ("soiled", dt.time(14))
    ]


def test_two_names_for_one_child_are_one_call():
    entries = [build_entry("changed Leo"), build_entry("good boy Papadopoulos", "Papadopoulos")]

    assert len(merge_repetitions(entries)) == 1


def test_different_values_stay_separate_calls():
    entries = [build_entry("Leo wet", detail="wet"), build_entry("and dirty", detail="soiled")]

    assert len(merge_repetitions(entries)) == 2


def test_event_now_is_not_the_timed_event_before_it():
    entries = [
        build_entry("Leo changed at 1", time=dt.time(13)),
        build_entry("and changed just now"),
    ]

    assert len(merge_repetitions(entries)) == 2


def test_value_that_is_stated_again_at_another_time_is_a_further_call():
    entries = [
        build_entry("Leo wet at 1", detail="wet", time=dt.time(13)),
        build_entry("and wet at lunch", detail="wet"),
    ]

    assert len(merge_repetitions(entries)) == 2
