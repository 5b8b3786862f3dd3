from pathlib import Path
from statistics import mean

import yaml

from gumleaf.help_guide.markdown import split_sections
from gumleaf.help_guide.models import HelpArticle
from gumleaf.help_guide.selectors import answer_question

QUESTIONS_BY_SLUG = yaml.safe_load(Path(__file__).with_name("questions.yaml").read_text())
UNANSWERABLE_QUESTIONS = QUESTIONS_BY_SLUG.pop("unanswerable")


def get_first_slug(question):
    sources = answer_question(question).sources
    return sources[0].slug if sources else None


def test_expected_article_is_first_for_95_percent_of_questions(bundled_guide):
    results = [
        get_first_slug(question) == slug
        for slug, questions in QUESTIONS_BY_SLUG.items()
        for question in questions
    ]

    assert mean(results) >= 0.95


def test_most_off_topic_questions_get_no_article(bundled_guide):
    assert mean(get_first_slug(question) is None for question in UNANSWERABLE_QUESTIONS) >= 0.8


def test_every_listed_link_opens(bundled_guide, educator_client, client):
    sources = educator_client.get("/help/articles").json()

    assert {client.get(source["url"]).status_code for source in sources} == {200}


def test_every_section_has_a_summary_and_steps(bundled_guide):
    incomplete_sections = [
        (article.slug, section.heading)
        for article in HelpArticle.objects.all()
        for section in split_sections(article.body)
        if not (section.paragraphs and section.steps)
    ]

    assert incomplete_sections == []
