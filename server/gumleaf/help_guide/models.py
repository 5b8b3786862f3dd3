from django.contrib.postgres.indexes import GinIndex
from django.contrib.postgres.search import SearchVector, SearchVectorField
from django.db import models
from django.urls import reverse

from gumleaf.common.models import BaseModel

SEARCH_CONFIG = "english"


class HelpArticle(BaseModel):
    slug = models.SlugField(max_length=100, unique=True)
    title = models.CharField(max_length=150)
    category = models.CharField(max_length=60, default="General")
    search_phrases = models.TextField(
        max_length=10_000,
        blank=True,
        help_text="Other ways that staff ask for this, one on each line. Never shown.",
    )
    body = models.TextField(
        max_length=100_000,
        help_text="Markdown. An answer shows one section's first paragraph, list and quotes.",
    )
    search_vector = models.GeneratedField(
        expression=SearchVector("title", weight="A", config=SEARCH_CONFIG)
        + SearchVector("search_phrases", weight="B", config=SEARCH_CONFIG)
        + SearchVector("body", weight="D", config=SEARCH_CONFIG),
        output_field=SearchVectorField(),
        db_persist=True,
    )

    class Meta:
        ordering = ["category", "title"]
        indexes = [GinIndex(fields=["search_vector"], name="help_article_search")]

    def __str__(self) -> str:
        return self.title

    def get_absolute_url(self) -> str:
        return reverse("help_article", args=[self.slug])
