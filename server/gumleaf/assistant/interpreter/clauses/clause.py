"""A run of tokens with its label."""

from dataclasses import dataclass

from gumleaf.assistant.interpreter.annotation.exclusions import has_room_target
from gumleaf.assistant.interpreter.calls import DialogueAct
from gumleaf.assistant.interpreter.classification.labels import ACTS_BY_LABEL, TOOLS_BY_LABEL
from gumleaf.assistant.interpreter.tokens import Kind, Mood, Token, Tokens, get_token
from gumleaf.assistant.interpreter.tools import READ_TOOLS, Tool
from gumleaf.assistant.interpreter.vocabulary import has_word, is_word, skip_words


@dataclass(frozen=True)
class Clause:
    tokens: Tokens
    label: str
    confidence: float
    """The probability that the label and the roles of the entities are right."""
    is_elliptical: bool = False
    """The clause borrows its tool from the one before: "and Kai at 12:25"."""

    @property
    def tool(self) -> Tool | None:
        return TOOLS_BY_LABEL.get(self.label)

    @property
    def act(self) -> DialogueAct | None:
        return ACTS_BY_LABEL.get(self.label)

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
