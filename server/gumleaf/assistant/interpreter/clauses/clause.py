"""A run of tokens with its label."""

from dataclasses import dataclass, replace

from gumleaf.assistant.interpreter.annotation.exclusions import has_room_target
from gumleaf.assistant.interpreter.annotation.moods import mark_moods
from gumleaf.assistant.interpreter.calls import DialogueAct
from gumleaf.assistant.interpreter.classification.classifier import classify_clause
from gumleaf.assistant.interpreter.tokens import Kind, Mood, Token, Tokens, get_token, has_concept
from gumleaf.assistant.interpreter.tools import READ_TOOLS, Tool
from gumleaf.assistant.interpreter.vocabulary import has_word, is_word, skip_words

LEAD_LENGTH = 6
MIN_SCORE = -0.6
MIN_READ_SCORE = -1.0
CONFIDENT_SCORE = -0.4
CLEAR_SCORE = 0.3
UNSUPPORTED = "unsupported"
FOLLOW_UP = "follow_up"
TOOLS_BY_LABEL = {tool.value: tool for tool in Tool}
ACTS_BY_LABEL = {act.value: act for act in DialogueAct}


@dataclass(frozen=True)
class Clause:
    tokens: Tokens
    label: str
    score: float
    is_elliptical: bool = False
    """The clause borrows its tool from the one before: "and Kai at 12:25"."""
    unsupported_fragments: tuple[Tokens, ...] = ()
    remark_tokens: frozenset[Token] = frozenset()
    """The tokens of small talk inside the clause: "silly me", "bless him"."""

    @property
    def core_tokens(self) -> list[Token]:
        return [token for token in self.tokens if token not in self.remark_tokens]

    @property
    def tool(self) -> Tool | None:
        return TOOLS_BY_LABEL.get(self.label)

    @property
    def act(self) -> DialogueAct | None:
        return ACTS_BY_LABEL.get(self.label)

    @property
    def is_confident_tool(self) -> bool:
        return self.tool is not None and self.score >= CONFIDENT_SCORE

    @property
    def children(self) -> list[Token]:
        return [t for t in self.tokens if t.kind is Kind.CHILD and not t.is_excluded]

    @property
    def openers(self) -> Tokens:
        """The punctuation, conjunctions and fillers before the first content word."""
        return self.tokens[: skip_words(self.tokens, 0, "opener")]

    @property
    def first_word(self) -> Token:
        return get_token(self.tokens, len(self.openers))

    @property
    def is_clear_tool(self) -> bool:
        return self.tool is not None and self.score > CLEAR_SCORE

    @property
    def has_target(self) -> bool:
        return bool(self.children) or has_room_target(self.tokens)

    @property
    def is_addition(self) -> bool:
        return has_word(self.openers, "addition")

    @property
    def is_question(self) -> bool:
        return any(token.mood is Mood.QUESTION for token in self.tokens)

    @property
    def is_instruction(self) -> bool:
        """The clause addresses the assistant rather than narrating."""
        if self.tool in READ_TOOLS and is_word(self.first_word, "question_word"):
            return True
        return is_word(self.first_word, "command") or "polite" in self.first_word.concepts


def label_tokens(marked_tokens: Tokens) -> Clause:
    label, score = classify_clause(marked_tokens)
    min_score = MIN_READ_SCORE if label in READ_TOOLS else MIN_SCORE
    return Clause(marked_tokens, label if score >= min_score else UNSUPPORTED, score)


def build_clause(tokens: Tokens) -> Clause:
    """Label `tokens`. The opening words alone decide a message, whose body may say anything."""
    marked_tokens = mark_moods(tokens)
    lead_tokens = marked_tokens[: skip_words(tokens, 0, "opener") + LEAD_LENGTH]
    if len(lead_tokens) < len(tokens) and has_concept(lead_tokens, "message", "tell", "ticket"):
        lead = label_tokens(lead_tokens)
        if lead.tool in (Tool.CREATE_MESSAGE_DRAFT, Tool.CREATE_TICKET) and lead.score > 0:
            return replace(lead, tokens=marked_tokens)
    return label_tokens(marked_tokens)
