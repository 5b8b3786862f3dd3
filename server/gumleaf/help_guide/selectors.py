from django.conf import settings
from django.urls import reverse

from gumleaf.common.schemas import Note, NoteTone
from gumleaf.help_guide.markdown import Section, split_sections
from gumleaf.help_guide.models import HelpArticle
from gumleaf.help_guide.schemas import HelpAnswer, HelpSource
from gumleaf.help_guide.search import extract_lexemes, rank_articles, select_section

MAX_SOURCE_COUNT = 3
# An article is listed as related when it has this fraction of the best article's score.
MIN_RELATED_SCORE_RATIO = 0.7
NO_MATCH_SUMMARY = "I couldn't find that in the help guide."


def answer_question(question: str) -> HelpAnswer:
    lexemes = extract_lexemes(question)
    articles = _find_articles(lexemes)
    if not articles:
        return HelpAnswer(
            question=question, summary=NO_MATCH_SUMMARY, steps=[], notes=[], sources=[]
        )

    sections = split_sections(articles[0].body) or [Section(heading="")]
    section = select_section(sections, lexemes)
    return HelpAnswer(
        question=question,
        summary=next(iter(section.paragraphs), section.heading or articles[0].title),
        steps=section.steps,
        notes=[*section.notes, *_build_admin_site_notes(section)],
        sources=[_describe_source(article) for article in articles],
    )


def list_sources() -> list[HelpSource]:
    articles = HelpArticle.objects.only("slug", "title", "category")
    return [_describe_source(article) for article in articles]


def _find_articles(lexemes: list[str]) -> list[HelpArticle]:
    matches = rank_articles(lexemes)[:MAX_SOURCE_COUNT]
    article_ids = [
        match.article_id
        for match in matches
        if match.score >= matches[0].score * MIN_RELATED_SCORE_RATIO
    ]
    articles = HelpArticle.objects.filter(pk__in=article_ids).defer("search_vector")
    return sorted(articles, key=lambda article: article_ids.index(article.id))


def _build_admin_site_notes(section: Section) -> list[Note]:
    if "admin site" not in section.text:
        return []
    note = Note(
        code="admin_site",
        tone=NoteTone.INFO,
        title="The admin site needs an administrator's account.",
        text=f"It's at {settings.PUBLIC_URL}{reverse('admin:index')}",
    )
    return [note]


def _describe_source(article: HelpArticle) -> HelpSource:
    return HelpSource(
        slug=article.slug,
        title=article.title,
        category=article.category,
        url=settings.PUBLIC_URL + article.get_absolute_url(),
    )
