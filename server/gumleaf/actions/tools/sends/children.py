from collections.abc import Collection, Iterable
from uuid import UUID

from gumleaf.centres.clock import get_local_date
from gumleaf.centres.models import Centre
from gumleaf.common.errors import AccessDeniedError
from gumleaf.families.models import Child
from gumleaf.families.schemas import ChildProfile


def get_children(centre: Centre, child_ids: Collection[UUID]) -> list[Child]:
    """Return the children of child_ids. Raises AccessDeniedError unless all are at centre."""
    children = list(Child.objects.filter(centre=centre, id__in=child_ids).select_related("room"))
    if len(children) != len(set(child_ids)):
        raise AccessDeniedError
    return children


def describe_children(centre: Centre, children: Iterable[Child]) -> list[ChildProfile]:
    today = get_local_date(centre)
    return [ChildProfile.from_child(child, today) for child in children]
