from dataclasses import astuple

import pytest
from hypothesis import given, settings, strategies

from gumleaf.communications.incidents.extraction import CentreNames, extract_incident_fields

NAMES = CentreNames(
    children=["Hunter Brown", "Oliver Smith", "Zoë Martin", "Anh Thu Pham"],
    staff=["Jess Carter", "Tom Okafor", "Mei Lin"],
    rooms=["Koalas"],
)

# Each description, then its location, injury, first aid and witnesses.
CASES = [
    (
        "Hunter tripped in the sandpit at 3:10 and grazed his knee, ice pack, Jess saw it",
        ("Sandpit", "Grazed his knee", "Ice pack", "Jess"),
    ),
    ("Hunter fell over", ("", "", "", "")),
    (
        "zoe fell in koalas at ten past nine bump on her forehead cold pack tom and jess saw",
        ("Koalas", "Bump on her forehead", "Cold pack", "Tom and jess"),
    ),
    (
        "Anh Thu was stung near the worm farm. Iced by Tom. Witnessed by Mei Lin.",
        ("Near the worm farm", "Stung", "Iced", "Mei Lin"),
    ),
    ("oliver jamed his fingr in the gate", ("", "Jamed his fingr in the gate", "", "")),
    (
        "Oliver vomited twice, resting in the office, nobody saw",
        ("", "Vomited twice", "Resting", ""),
    ),
    (
        "Location: sandpit. Injury: scratch to neck. First aid: cleaned. Witness: Tom",
        ("Sandpit", "Scratch to neck", "Cleaned", "Tom"),
    ),
]
WORDS = sorted({word for description, _ in CASES for word in description.split()})


@pytest.mark.parametrize(("description", "expected"), CASES)
def test_only_stated_fields_are_extracted(description, expected):
    assert astuple(extract_incident_fields(description, NAMES)) == expected


@settings(deadline=None)
@given(strategies.lists(strategies.sampled_from(WORDS) | strategies.text(max_size=3)).map(" ".join))
def test_fields_contain_only_the_users_words(description):
    for value in astuple(extract_incident_fields(description, NAMES)):
        # The first character is capitalised.
        assert all(excerpt in description for excerpt in value[1:].split(", "))
