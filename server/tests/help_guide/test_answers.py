import pytest

from gumleaf.help_guide.models import HelpArticle

KIOSK_BODY = """
## Restart the kiosk

Restart the kiosk when it freezes.

1. Hold **Power** for five seconds.
2. Wait for the logo.

> **Warning.** Unsent sign-ins are lost.

## Replace the printer paper

Replace the paper when the printer beeps.

1. Lift the lid.

> Keep a spare roll.
"""


@pytest.fixture
def search_help(educator_client):
    HelpArticle.objects.create(
        slug="kiosk", title="Restarting the kiosk and its printer", body=KIOSK_BODY
    )
    return lambda question: educator_client.get("/help/search", {"question": question}).json()


def test_answer_has_steps_with_their_bold_text(search_help):
    assert search_help("How do I restart the kiosk?")["steps"][0]["spans"] == [
        {"text": "Hold ", "isBold": False},
        {"text": "Power", "isBold": True},
        {"text": " for five seconds.", "isBold": False},
    ]


def test_answer_quotes_the_section_that_matches(search_help):
    answer = search_help("replace the kiosk printer paper")

    assert answer["summary"] == "Replace the paper when the printer beeps."


def test_quote_becomes_a_callout(search_help):
    [note] = search_help("restart the kiosk")["notes"]

    assert (note["tone"], note["text"]) == ("warning", "Unsent sign-ins are lost.")


def test_answer_that_mentions_the_admin_site_gives_its_address(search_help, settings):
    settings.PUBLIC_URL = "https://gumleaf.example.com"
    HelpArticle.objects.create(slug="rooms", title="Adding a room", body="Use the admin site.")

    [note] = search_help("adding a room")["notes"]

    assert note["text"] == "It's at https://gumleaf.example.com/admin/"


def test_source_url_opens_the_article_without_a_session(search_help, client):
    [source] = search_help("restart the kiosk")["sources"]

    assert "<strong>Power</strong>" in client.get(source["url"]).text


def test_misspelt_words_match_by_trigrams(search_help):
    assert search_help("restarrt the kiossk")["sources"][0]["slug"] == "kiosk"


@pytest.mark.parametrize("question", ["Will it rain?", "how do I", "'); -- !(a:* | b) & \\"])
def test_question_without_a_match_has_no_sources(search_help, question):
    assert search_help(question)["sources"] == []


@pytest.mark.parametrize("question", ["", "a" * 2001], ids=["empty", "too_long"])
def test_question_of_invalid_length_is_refused(search_help, question):
    assert search_help(question)["fieldErrors"][0]["field"] == "question"
