import pytest

from gumleaf.actions.models import ActionState, PendingAction
from tests.clock import NOW


@pytest.fixture
def correct_incident(ask, noah, leo):
    def list_note_codes(**action_values):
        ask("Noah tripped in the sandpit and grazed a knee, ice pack applied")
        PendingAction.objects.update(**action_values)
        reply = ask("sorry, it was Leo")
        assert PendingAction.objects.count() == 2
        return [note["code"] for note in reply["notes"]]

    return list_note_codes


def test_correcting_an_unconfirmed_send_has_no_warning(correct_incident):
    assert correct_incident(state=ActionState.PROPOSED) == []


def test_correcting_a_done_send_warns_of_a_second_copy(correct_incident):
    assert correct_incident(state=ActionState.DONE, confirmed_at=NOW) == ["already_sent"]


@pytest.mark.parametrize("state", [ActionState.SAVING, ActionState.FAILED])
def test_correcting_an_unfinished_send_warns_that_it_may_have_gone(correct_incident, state):
    assert correct_incident(state=state, confirmed_at=NOW) == ["possibly_sent"]
