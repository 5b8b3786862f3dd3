import pytest

from gumleaf.ratios.break_coverage import build_break_coverage_reports
from gumleaf.ratios.models import RatioRule
from gumleaf.staffing.models import StaffEventType
from tests.records import (
    add_staff_event,
    create_present_children,
    create_present_educators,
    sign_in_staff,
)


@pytest.fixture
def sole_educator(educator, room):
    """The only educator in Possums, which has four children and so needs one."""
    create_present_children(room, 4)
    sign_in_staff(educator, room)
    return educator


def build_report(membership):
    return build_break_coverage_reports([membership])[0]


def test_break_is_covered_when_the_room_has_a_spare_educator(sole_educator, room):
    create_present_educators(room, 1)

    assert build_report(sole_educator).is_covered


def test_break_is_not_covered_at_the_limit(sole_educator):
    report = build_report(sole_educator)

    assert not report.is_covered
    assert report.answer.title == "A break now leaves Possums 1 educator short."


def test_shortfall_includes_an_existing_breach(sole_educator, room):
    create_present_children(room, 1)

    assert "2 educators short" in build_report(sole_educator).answer.title


def test_colleague_on_non_contact_time_could_cover(sole_educator, manager):
    sign_in_staff(manager, None)

    assert build_report(sole_educator).answer.text == "Priya Nair could cover."


def test_spare_educator_of_another_room_could_cover(sole_educator, room_leader, other_room):
    sign_in_staff(room_leader, other_room)

    assert build_report(sole_educator).answer.text == "Sarah Doyle could cover."


def test_educator_who_is_needed_elsewhere_is_not_offered(sole_educator, room_leader, other_room):
    sign_in_staff(room_leader, other_room)
    create_present_children(other_room, 1)

    assert build_report(sole_educator).cover_options == []


def test_colleague_on_a_break_is_listed_but_not_named_as_free(sole_educator, room_leader, room):
    sign_in_staff(room_leader, room)
    add_staff_event(room_leader, StaffEventType.BREAK_START, "09:50")

    report = build_report(sole_educator)

    assert [option.name for option in report.cover_options] == ["Sarah Doyle"]
    assert report.answer.text == "Nobody is free to cover right now."


def test_spare_educator_is_not_covered_while_the_service_needs_them(educator, room, other_room):
    sign_in_staff(educator, room)
    create_present_children(other_room, 1)

    assert "the whole service 1 educator short" in build_report(educator).answer.title


def test_missing_rule_is_never_reported_as_covered(sole_educator, room):
    create_present_educators(room, 3)
    RatioRule.objects.all().delete()

    assert not build_report(sole_educator).is_covered


def test_user_who_is_not_signed_in_is_told_so(educator):
    assert build_report(educator).answer.title == "You're not signed in."
