from django.db.models import Exists, OuterRef

from gumleaf.accounts.models import CentreMembership


def build_active_member_condition() -> Exists:
    """Match rows whose `user` still works at the row's `centre`."""
    return Exists(
        CentreMembership.objects.filter(
            centre=OuterRef("centre"), user=OuterRef("user"), is_active=True, user__is_active=True
        )
    )
