"""Ranks articles by BM25 over PostgreSQL's full-text index.

PostgreSQL's own rank ignores how many articles contain a term, so "child" would count as much as
"allergy". It supplies each term's weighted frequency here, and the rarity is applied in Python.
"""

import math
from collections import defaultdict
from dataclasses import dataclass
from itertools import pairwise
from uuid import UUID

from django.contrib.postgres.search import SearchQuery, SearchRank
from django.db import connection
from django.db.models import F

from gumleaf.help_guide.markdown import Section
from gumleaf.help_guide.models import SEARCH_CONFIG, HelpArticle

MAX_LEXEME_COUNT = 30
MIN_TRIGRAM_SIMILARITY = 0.45
# The value of one occurrence at weights D (body), C (unused), B (search phrases) and A (title).
OCCURRENCE_WEIGHTS = [0.04, 0.04, 0.4, 0.8]
FREQUENCY_SATURATION = 0.6
PAIR_WEIGHT = 0.5
MIN_SCORE = 0.3
# Applies when half or more of the lexemes are in no article, which suggests another subject.
MIN_UNFAMILIAR_QUESTION_SCORE = 0.65
# Conversational words and parts of contractions that PostgreSQL's stop word list lacks.
FILLER_WORDS = """
    also anyone anything aren ask cant could d didn doesn don dont get go got hasn haven hey
    hi im isn keep know like ll m need one please re step still thanks thing us ve want wasn way
    would yet
"""

# Replaces each lexeme that no article contains with the most similar one that an article does.
_CORRECTED_LEXEMES_SQL = """
    WITH vocabulary AS (
        SELECT DISTINCT unnest(tsvector_to_array(search_vector)) AS word
        FROM help_guide_helparticle
    )
    SELECT COALESCE(
        (SELECT word FROM vocabulary WHERE word = lexeme),
        (
            SELECT word FROM vocabulary WHERE similarity(word, lexeme) >= %(min_similarity)s
            ORDER BY similarity(word, lexeme) DESC, word LIMIT 1
        ),
        lexeme
    )
    FROM unnest(to_tsvector(%(config)s::regconfig, %(text)s))
    WHERE lexeme <> ALL (tsvector_to_array(to_tsvector(%(config)s::regconfig, %(filler)s)))
    ORDER BY positions[1]
    LIMIT %(limit)s
"""

_LEXEME_SETS_SQL = """
    SELECT tsvector_to_array(to_tsvector(%(config)s::regconfig, text))
    FROM unnest(%(texts)s::text[]) AS text
"""


@dataclass(frozen=True, kw_only=True)
class ArticleMatch:
    article_id: UUID
    score: float


def extract_lexemes(question: str) -> list[str]:
    """Return the question's distinct stemmed words in order, with spelling corrected."""
    parameters: dict[str, str | float] = {
        "config": SEARCH_CONFIG,
        "text": question,
        "filler": FILLER_WORDS,
        "min_similarity": MIN_TRIGRAM_SIMILARITY,
        "limit": MAX_LEXEME_COUNT,
    }
    with connection.cursor() as cursor:
        cursor.execute(_CORRECTED_LEXEMES_SQL, parameters)
        return list(dict.fromkeys(lexeme for (lexeme,) in cursor.fetchall()))


def rank_articles(lexemes: list[str]) -> list[ArticleMatch]:
    """Return the articles that match lexemes well enough to be an answer, best first."""
    if not lexemes:
        return []
    # The cover density of a pair is high where its two lexemes are close together.
    term_weights = dict.fromkeys(lexemes, 1.0) | {
        f"{first} {second}": PAIR_WEIGHT for first, second in pairwise(lexemes)
    }
    frequencies_by_term = _get_term_frequencies(list(term_weights))
    article_count = HelpArticle.objects.count()

    scores: defaultdict[UUID, float] = defaultdict(float)
    for term, frequencies in frequencies_by_term.items():
        for article_id, frequency in frequencies.items():
            rarity = _calculate_rarity(len(frequencies), article_count)
            saturated_frequency = frequency / (frequency + FREQUENCY_SATURATION)
            scores[article_id] += term_weights[term] * rarity * saturated_frequency

    unknown_count = sum(not frequencies_by_term[lexeme] for lexeme in lexemes)
    min_score = MIN_UNFAMILIAR_QUESTION_SCORE if unknown_count >= len(lexemes) / 2 else MIN_SCORE
    return [
        ArticleMatch(article_id=article_id, score=score)
        for article_id, score in sorted(scores.items(), key=lambda item: -item[1])
        if score >= min_score
    ]


def select_section(sections: list[Section], lexemes: list[str]) -> Section:
    """Return the section that contains most of lexemes, counting its heading again."""
    heading_counts = _count_matching_lexemes([section.heading for section in sections], lexemes)
    text_counts = _count_matching_lexemes([section.text for section in sections], lexemes)
    totals = [sum(counts) for counts in zip(heading_counts, text_counts, strict=True)]
    return sections[totals.index(max(totals))]


def _get_term_frequencies(terms: list[str]) -> dict[str, dict[UUID, float]]:
    """Map each term to its weighted frequency in each article that contains it."""
    # The "simple" configuration does not stem the lexemes a second time.
    queries = [SearchQuery(term, config="simple") for term in terms]
    any_term = SearchQuery(" or ".join(terms), config="simple", search_type="websearch")
    ranks = [
        SearchRank(F("search_vector"), query, weights=OCCURRENCE_WEIGHTS, cover_density=True)
        for query in queries
    ]
    rows = list(HelpArticle.objects.filter(search_vector=any_term).values_list("id", *ranks))
    return {
        term: {row[0]: row[column] for row in rows if row[column] > 0}
        for column, term in enumerate(terms, start=1)
    }


def _calculate_rarity(match_count: int, article_count: int) -> float:
    """Return BM25's inverse document frequency, scaled to 1 for a term in a single article."""
    return math.log((article_count + 1) / (match_count + 0.5), (article_count + 1) / 1.5)


def _count_matching_lexemes(texts: list[str], lexemes: list[str]) -> list[int]:
    with connection.cursor() as cursor:
        cursor.execute(_LEXEME_SETS_SQL, {"config": SEARCH_CONFIG, "texts": texts})
        return [len(set(text_lexemes) & set(lexemes)) for (text_lexemes,) in cursor.fetchall()]
