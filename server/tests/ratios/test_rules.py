import datetime as dt

import pytest

from gumleaf.centres.models import AgeBand, State
from gumleaf.ratios.models import RatioRule
from gumleaf.ratios.selectors import build_ratio_reports
from tests.clock import TODAY
from tests.factories import RoomFactory, restore_published_rules
from tests.records import create_present_children

TOMORROW = TODAY + dt.timedelta(days=1)


def get_only_band(centre):
    [report] = build_ratio_reports([centre])
    [band] = report.service.age_bands
    return band


def add_infant_rule(effective_from):
    RatioRule.objects.create(
        state=State.NSW,
        age_band=AgeBand.UNDER_2,
        children_per_educator=3,
        effective_from=effective_from,
    )


def test_published_rules_cover_every_state_and_age_band(db):
    RatioRule.objects.filter(state=State.NSW).delete()

    restore_published_rules()

    assert sorted(RatioRule.objects.values_list("state", "age_band")) == sorted(
        (state, age_band) for state in State.values for age_band in AgeBand.values
    )


@pytest.mark.parametrize(
    ("date_of_birth", "expected_band"),
    [
        pytest.param("2025-02-09", AgeBand.UNDER_2, id="second birthday"),
        pytest.param("2025-02-08", AgeBand.FROM_2_TO_3, id="day after second birthday"),
        pytest.param("2024-02-10", AgeBand.FROM_2_TO_3, id="day before third birthday"),
        pytest.param("2024-02-09", AgeBand.PRESCHOOL, id="third birthday"),
        pytest.param("2020-01-01", AgeBand.PRESCHOOL, id="aged seven and not at school"),
    ],
)
def test_age_band_follows_the_age_and_not_the_room(room, date_of_birth, expected_band):
    create_present_children(room, 1, date_of_birth=dt.date.fromisoformat(date_of_birth))

    assert get_only_band(room.centre).age_band == expected_band


@pytest.mark.parametrize(
    ("room_band", "school_start_date", "expected_band"),
    [
        (AgeBand.PRESCHOOL, TODAY, AgeBand.SCHOOL_AGE),
        (AgeBand.SCHOOL_AGE, TOMORROW, AgeBand.PRESCHOOL),
        (AgeBand.SCHOOL_AGE, None, AgeBand.SCHOOL_AGE),
    ],
)
def test_school_age_follows_school_enrolment(centre, room_band, school_start_date, expected_band):
    room = RoomFactory(centre=centre, age_band=room_band)
    create_present_children(
        room, 1, date_of_birth=dt.date(2022, 1, 1), school_start_date=school_start_date
    )

    assert get_only_band(centre).age_band == expected_band


def test_new_rule_applies_from_its_effective_date(room):
    create_present_children(room, 1)
    add_infant_rule(TODAY)

    assert get_only_band(room.centre).children_per_educator == 3


def test_future_rule_does_not_apply_yet(room):
    create_present_children(room, 1)
    add_infant_rule(TOMORROW)

    assert get_only_band(room.centre).children_per_educator == 4
