import pytest

from gumleaf.assistant.interpreter.text.language_model import LanguageModel
from gumleaf.assistant.interpreter.text.normalization import normalize_text
from gumleaf.assistant.interpreter.text.numbers import parse_numbers
from gumleaf.assistant.interpreter.text.spelling import correct_spelling

PAIR_COUNTS = {
    (".", "wet"): 90_000,
    ("wet", "nappy"): 90_000,
    ("nappy", "."): 90_000,
    ("nappyy", "."): 10,
    ("walrus", "."): 1,
}


def join_words(tokens):
    return " ".join(token.text for token in tokens)


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("She didn’t EAT", "she did not eat"),
        ("Zoë's arvo tea", "zoe 's afternoon tea"),
        ("120ml@1", "120 ml at 1"),
        ("nappy 💩 🎉", "nappy poo"),
        ("wet comma dry", "wet , dry"),
    ],
)
def test_text_is_normalised(text, expected):
    assert join_words(normalize_text(text)) == expected


def test_tokens_keep_their_offsets_in_the_request():
    assert [(token.start, token.end) for token in normalize_text("I'm  up")] == [
        (0, 3),
        (0, 3),
        (5, 7),
    ]


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("strat my braek", "start my break"),
        ("the responsible per son", "the responsible person"),
        ("she eight all her lunch", "she ate all her lunch"),
        ("fellasleep", "fell asleep"),
    ],
)
def test_spelling_is_corrected(text, expected):
    assert join_words(correct_spelling(normalize_text(text))) == expected


@pytest.mark.parametrize("text", ["a cricket match", "got yeeted", "woke at eight"])
def test_correct_words_are_kept(text):
    assert join_words(correct_spelling(normalize_text(text))) == text


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("ninety", 90),
        ("a hundred and twenty five", 125),
        ("one fifty", 150),
        ("one two zero", 120),
        ("four and a half", 4.5),
        ("2.5", 2.5),
    ],
)
def test_number_is_read(text, expected):
    assert [token.number for token in parse_numbers(normalize_text(text))] == [expected]


def test_rare_example_word_is_not_vocabulary():
    assert "walrus" not in LanguageModel(PAIR_COUNTS, {}, ()).vocabulary


def test_recurring_typo_in_the_examples_is_not_vocabulary():
    assert "nappyy" not in LanguageModel(PAIR_COUNTS, {}, ()).vocabulary


def test_fit_does_not_depend_on_the_number_of_examples():
    tokens = normalize_text("wet nappy")
    tripled_counts = {pair: 3 * count for pair, count in PAIR_COUNTS.items()}

    fit = LanguageModel(PAIR_COUNTS, {}, ()).score_fit("nappy", tokens, 1, 2)
    tripled_fit = LanguageModel(tripled_counts, {}, ()).score_fit("nappy", tokens, 1, 2)

    assert tripled_fit == pytest.approx(fit)


def test_lengthened_vowel_is_shortened():
    assert join_words(normalize_text("nooo not meee")) == "no not me"
