from collections.abc import Collection

from django.db.models import Exists, OuterRef

from gumleaf.accounts.models import CentreMembership
from gumleaf.centres.models import Centre


def build_active_member_condition(centres: Collection[Centre]) -> Exists:
    """Match rows whose `user` still works at the row's `centre`."""
    # Without centre__in, PostgreSQL may hash the members of every centre.
    members = CentreMembership.objects.filter(
        centre__in=centres, is_active=True, user__is_active=True
    )
    return Exists(members.filter(centre=OuterRef("centre"), user=OuterRef("user")))
