"""Finds the strings of a fixed collection that are within a few edits of a query."""

from bisect import bisect_left, bisect_right
from collections.abc import Iterable

from rapidfuzz import process
from rapidfuzz.distance import OSA


class FuzzySearch:
    def __init__(self, choices: Iterable[str]) -> None:
        self._choices = sorted(sorted(set(choices)), key=len)

    def list_similar(self, query: str, max_edits: int) -> list[tuple[str, int]]:
        """Return each choice within `max_edits` of `query`, with its edit count, nearest first."""
        start = bisect_left(self._choices, len(query) - max_edits, key=len)
        end = bisect_right(self._choices, len(query) + max_edits, key=len)
        matches = process.extract(
            query, self._choices[start:end], scorer=OSA.distance, score_cutoff=max_edits, limit=None
        )
        return [(choice, int(edit_count)) for choice, edit_count, _ in matches]
