import pytest

from gumleaf.assistant.training.augmentation import join_examples, remove_punctuation
from gumleaf.assistant.training.examples import Heading, load_examples, parse_example

LINE = "[record_nappy wet room] all wet bar {child:excluded}, [start_sleep] {child} is asleep"


def test_each_heading_begins_a_clause():
    assert list(parse_example(LINE).list_clauses()) == [
        ((0, 5), Heading("record_nappy", {"wet", "room"})),
        ((5, 8), Heading("start_sleep", set())),
    ]


def test_entity_is_an_argument_unless_it_has_a_role():
    example = parse_example(LINE)

    assert (example.roles[3], example.roles[5]) == ("excluded", "argument")


@pytest.mark.parametrize(
    ("line", "expected_message"),
    [
        ("{child} is asleep", "does not begin with"),
        ("[start_nap] {child} is asleep", "unknown label or value"),
        ("[record_nappy damp] {child} is damp", "unknown label or value"),
        ("[start_sleep] {baby} is asleep", "'baby' is not a valid"),
        ("[start_sleep] {child} is asleep [small_talk]", "is not followed by a word"),
    ],
)
def test_malformed_line_is_reported_with_its_number(tmp_path, line, expected_message):
    (tmp_path / "start_sleep.txt").write_text(f"{LINE}\n{line}\n")

    with pytest.raises(ValueError, match=f"start_sleep.txt:2: .*{expected_message}"):
        load_examples(tmp_path)


def test_removing_punctuation_keeps_each_heading_on_its_word():
    assert list(remove_punctuation(parse_example(LINE)).headings) == [0, 4]


def test_joined_examples_keep_their_clauses():
    assert list(join_examples(parse_example(LINE), parse_example(LINE)).headings) == [0, 5, 8, 13]
