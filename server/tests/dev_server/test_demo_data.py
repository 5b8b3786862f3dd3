import pytest
from django.core.management import call_command
from django.utils import timezone
from rest_framework.test import APIClient

from dev.demo.clock import restore_real_clock
from dev.demo.scenarios import DEMO_TIMEZONE
from gumleaf.care.selectors import load_care_day
from gumleaf.centres.models import Centre
from gumleaf.families.models import Child
from gumleaf.ratios.selectors import build_ratio_reports
from tests.clock import TODAY
from tests.factories import CentreFactory


@pytest.fixture(autouse=True)
def restore_clock_on_teardown(db):
    yield
    restore_real_clock()


def load_scenario(name, **values):
    assert APIClient().post("/dev/scenario", {"name": name, **values}).status_code == 200


def get_room_counts():
    return {
        room.room.name: (room.ratio.child_count, room.ratio.educator_count)
        for report in build_ratio_reports(list(Centre.objects.all()))
        for room in report.rooms
    }


def test_demo_has_the_counts_that_the_acceptance_checks_need():
    load_scenario("demo")

    expected = {"Possums": (8, 2), "Koalas": (6, 2), "Joeys": (5, 1)}
    assert expected.items() <= get_room_counts().items()


def test_seeded_care_obeys_the_rules():
    load_scenario("demo", now="18:05")

    assert not any(load_care_day(child, TODAY).replay.conflicts for child in Child.objects.all())


def test_long_content_has_30_children_in_a_room():
    load_scenario("long-content")

    assert get_room_counts()["Possums"] == (30, 2)


def test_loading_a_scenario_again_discards_changes():
    load_scenario("empty")
    added_centre = CentreFactory()

    load_scenario("empty")

    assert not Centre.objects.contains(added_centre)


def test_restart_resumes_the_demo_clock():
    load_scenario("empty", now="14:00")
    restore_real_clock()

    call_command("prepare_demo")

    assert f"{timezone.localtime(timezone=DEMO_TIMEZONE):%F %H}" == "2027-02-09 14"


def test_restart_after_closing_starts_a_new_day_at_ten():
    load_scenario("empty", now="19:00")

    call_command("prepare_demo")

    assert timezone.localtime(timezone=DEMO_TIMEZONE).hour == 10


def test_database_with_other_data_is_left_alone():
    centre = CentreFactory()

    call_command("prepare_demo")

    assert list(Centre.objects.all()) == [centre]
