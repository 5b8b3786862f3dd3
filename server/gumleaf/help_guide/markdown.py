"""Renders an article's Markdown, and splits it into the sections that answers quote."""

from dataclasses import dataclass, field

from django.utils.safestring import SafeString
from markdown_it import MarkdownIt
from markdown_it.tree import SyntaxTreeNode

from gumleaf.common.schemas import Note, NoteTone
from gumleaf.help_guide.schemas import HelpStep, TextSpan

# The js-default preset escapes raw HTML and rejects script URLs.
_parser = MarkdownIt("js-default")

_TONES_BY_TITLE = {"Warning": NoteTone.WARNING, "Important": NoteTone.DANGER}


@dataclass(kw_only=True)
class Section:
    heading: str
    paragraphs: list[str] = field(default_factory=list)
    steps: list[HelpStep] = field(default_factory=list)
    notes: list[Note] = field(default_factory=list)

    @property
    def text(self) -> str:
        step_texts = [_join_spans(step.spans) for step in self.steps]
        return " ".join([*self.paragraphs, *step_texts, *(note.text for note in self.notes)])


def render_html(markdown: str) -> SafeString:
    return SafeString(_parser.render(markdown))


def split_sections(markdown: str) -> list[Section]:
    """Return the non-empty sections. Text above the first heading has the heading ""."""
    sections = [Section(heading="")]
    for node in SyntaxTreeNode(_parser.parse(markdown)).children:
        match node.type:
            case "heading":
                sections.append(Section(heading=_join_spans(_list_spans(node))))
            case "paragraph":
                sections[-1].paragraphs.append(_join_spans(_list_spans(node)))
            case "ordered_list" | "bullet_list":
                sections[-1].steps += [HelpStep(spans=_list_spans(item)) for item in node.children]
            case "blockquote":
                sections[-1].notes.append(_build_note(_list_spans(node)))
    return [section for section in sections if section.text]


def _list_spans(node: SyntaxTreeNode, is_bold: bool = False) -> list[TextSpan]:
    separator = TextSpan(text=" ", is_bold=False)
    if node.type in ("text", "code_inline"):
        return [TextSpan(text=node.content, is_bold=is_bold)] if node.content else []
    if node.type in ("softbreak", "hardbreak"):
        return [separator]

    spans: list[TextSpan] = []
    for child in node.children:
        if spans and child.block:
            spans.append(separator)
        spans += _list_spans(child, is_bold or node.type == "strong")
    return spans


def _join_spans(spans: list[TextSpan]) -> str:
    return "".join(span.text for span in spans).strip()


def _build_note(spans: list[TextSpan]) -> Note:
    """Build a note whose title is the quote's leading bold text, or "Note"."""
    has_title = bool(spans) and spans[0].is_bold
    title = spans[0].text.rstrip(".:") if has_title else "Note"
    return Note(
        code="help_note",
        tone=_TONES_BY_TITLE.get(title, NoteTone.INFO),
        title=f"{title}.",
        text=_join_spans(spans[1:] if has_title else spans),
    )
