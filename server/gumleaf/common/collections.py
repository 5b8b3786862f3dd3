from collections import defaultdict
from collections.abc import Callable, Hashable, Iterable
from typing import TypeVar

KeyT = TypeVar("KeyT", bound=Hashable)
ValueT = TypeVar("ValueT")


def group_by(
    values: Iterable[ValueT], get_key: Callable[[ValueT], KeyT]
) -> defaultdict[KeyT, list[ValueT]]:
    """Group values by key, keeping their order. A missing key gives an empty list."""
    groups: defaultdict[KeyT, list[ValueT]] = defaultdict(list)
    for value in values:
        groups[get_key(value)].append(value)
    return groups
