from dataclasses import dataclass

from gumleaf.common.schemas import Note


@dataclass(frozen=True, kw_only=True)
class HelpSource:
    slug: str
    title: str
    category: str
    url: str


@dataclass(frozen=True, kw_only=True)
class TextSpan:
    text: str
    is_bold: bool


@dataclass(frozen=True, kw_only=True)
class HelpStep:
    spans: list[TextSpan]


@dataclass(frozen=True, kw_only=True)
class HelpAnswer:
    question: str
    summary: str
    steps: list[HelpStep]
    notes: list[Note]
    # The answer's article, then related ones. Empty when no article matches the question.
    sources: list[HelpSource]
