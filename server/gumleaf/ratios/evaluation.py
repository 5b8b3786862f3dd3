"""Compares the educators who are present with the number required."""

from collections.abc import Mapping

from gumleaf.centres.models import AgeBand, Room
from gumleaf.centres.schemas import RoomReference
from gumleaf.ratios.calculation import calculate_fraction_sum, calculate_required_educators
from gumleaf.ratios.schemas import AgeBandCount, Ratio, RatioStatus, RoomRatio, SpareEducators


def evaluate_ratio(
    child_counts: Mapping[str, int], educator_count: int, children_per_educator: Mapping[str, int]
) -> Ratio:
    age_bands = [
        AgeBandCount(
            age_band=age_band,
            child_count=child_counts[age_band],
            children_per_educator=children_per_educator.get(age_band),
        )
        for age_band in AgeBand
        if child_counts.get(age_band)
    ]
    required_count = find_required_count(child_counts, children_per_educator)
    fraction_sum_count = None
    if required_count is not None and len(age_bands) > 1:
        fraction_sum_count = calculate_fraction_sum(child_counts, children_per_educator)
    surplus = 0 if required_count is None else educator_count - required_count
    return Ratio(
        status=_get_status(educator_count, required_count),
        child_count=sum(child_counts.values()),
        educator_count=educator_count,
        required_count=required_count,
        missing_count=max(-surplus, 0),
        spare_count=max(surplus, 0),
        fraction_sum_count=None if fraction_sum_count == required_count else fraction_sum_count,
        age_bands=age_bands,
    )


def find_required_count(
    child_counts: Mapping[str, int], children_per_educator: Mapping[str, int]
) -> int | None:
    """Return the required educators, or None if a band with children has no rule."""
    if any(count and band not in children_per_educator for band, count in child_counts.items()):
        return None
    return calculate_required_educators(child_counts, children_per_educator)


def rank_rooms(ratios: Mapping[Room, Ratio]) -> list[RoomRatio]:
    """Order rooms by urgency, and offer each spare educator to one room in breach."""
    spare_counts = {room: ratio.spare_count for room, ratio in ratios.items() if ratio.spare_count}
    return [
        RoomRatio(
            room=RoomReference.from_room(room),
            ratio=ratios[room],
            spare_educators=_take_spare_educators(spare_counts, ratios[room].missing_count),
        )
        for room in sorted(ratios, key=lambda room: _get_urgency(ratios[room]), reverse=True)
    ]


def _get_status(educator_count: int, required_count: int | None) -> RatioStatus:
    if required_count is None:
        return RatioStatus.MISSING_RULE
    if required_count == 0:
        return RatioStatus.NO_CHILDREN
    if educator_count < required_count:
        return RatioStatus.BREACH
    return RatioStatus.AT_LIMIT if educator_count == required_count else RatioStatus.OK


def _get_urgency(ratio: Ratio) -> tuple[int, bool, bool]:
    return ratio.missing_count, ratio.status == RatioStatus.MISSING_RULE, ratio.child_count > 0


def _take_spare_educators(
    spare_counts: dict[Room, int], missing_count: int
) -> list[SpareEducators]:
    """Deduct up to missing_count educators from spare_counts, largest surplus first."""
    offers = []
    for room in sorted(spare_counts, key=lambda room: -spare_counts[room]):
        if taken_count := min(spare_counts[room], missing_count):
            spare_counts[room] -= taken_count
            missing_count -= taken_count
            offers.append(SpareEducators(room_name=room.name, educator_count=taken_count))
    return offers
