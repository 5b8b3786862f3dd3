"""Loads a guide from Markdown files with optional YAML front matter."""

import re
from collections import Counter
from pathlib import Path

import yaml
from django.core.exceptions import ValidationError
from django.db import transaction
from django.utils.text import slugify

from gumleaf.help_guide.models import HelpArticle

BUNDLED_GUIDE_DIRECTORY = Path(__file__).parent / "articles"

_FRONT_MATTER_PATTERN = re.compile(r"---\n(.*?)\n---\n", re.DOTALL)
_TITLE_PATTERN = re.compile(r"\s*# (.+)\n")


class InvalidGuideError(Exception):
    """The directory has no articles, or one of its files is not a valid article."""


@transaction.atomic
def load_guide(directory: Path, *, replace: bool = False) -> int:
    """Create or update an article for each .md file under directory, and return their count.

    With replace, every other article is deleted.
    """
    articles = [_read_article(path) for path in sorted(directory.rglob("*.md"))]
    if not articles:
        raise InvalidGuideError(f"{directory} contains no .md file.")
    slug_counts = Counter(article.slug for article in articles)
    if duplicates := [slug for slug, count in slug_counts.items() if count > 1]:
        raise InvalidGuideError(f"Several files have the slug {', '.join(duplicates)}.")

    if replace:
        HelpArticle.objects.exclude(slug__in=slug_counts).delete()
    HelpArticle.objects.bulk_create(
        articles,
        update_conflicts=True,
        unique_fields=["slug"],
        update_fields=["title", "category", "search_phrases", "body"],
    )
    return len(articles)


def _read_article(path: Path) -> HelpArticle:
    try:
        article = _parse_article(slugify(path.stem), path.read_text(encoding="utf-8-sig"))
        article.clean_fields()
    except (ValueError, ValidationError, yaml.YAMLError) as error:
        raise InvalidGuideError(f"{path}: {error}") from error
    return article


def _parse_article(slug: str, text: str) -> HelpArticle:
    metadata = {}
    if front_matter := _FRONT_MATTER_PATTERN.match(text):
        metadata = yaml.safe_load(front_matter[1])
        text = text[front_matter.end() :]
    if not isinstance(metadata, dict):
        raise ValueError("The front matter must be a YAML mapping.")
    if heading := _TITLE_PATTERN.match(text):
        metadata.setdefault("title", heading[1])
        text = text[heading.end() :]

    values = {
        name: str(metadata[name]).strip()
        for name in ("title", "category", "search_phrases")
        if metadata.get(name)
    }
    return HelpArticle(slug=slug, body=text.strip(), **values)
