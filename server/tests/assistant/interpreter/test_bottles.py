import pytest

from gumleaf.assistant.interpreter.arguments.bottles import find_amount_drunk
from tests.assistant.interpreter.support import annotate_text


@pytest.mark.parametrize(
    ("text", "expected_ml"),
    [
        ("offered Ava 150 and she drank 90", 90),
        ("Ava had 60 ml and another 40", 100),
        ("made 210 for Ava and she stopped at 170", 170),
        ("Ava's bottle: 200 made, 50 left, so 150 ml drunk", 150),
        ("of the 6 ounces Ava drank 5", 150),
        ("Ava was given 140 ml and left 10", 130),
        ("Ava drank half of her 200 ml", 100),
        ("Ava drank none of the 180 ml", 0),
        ("made up 150 ml for Ava and she refused it", 0),
        ("Ava refused her bottle but then drank 60", 60),
    ],
)
def test_amount_drunk_is_worked_out(text, expected_ml):
    assert find_amount_drunk(annotate_text(text)).number == expected_ml


@pytest.mark.parametrize(
    "text",
    [
        "poured Ava 200 ml and chucked 80",
        "offered Ava 180, threw out 60",
        "Ava drank a third of her 150 ml",
    ],
)
def test_unclear_amount_is_left_for_the_card_to_ask(text):
    assert find_amount_drunk(annotate_text(text)) is None
