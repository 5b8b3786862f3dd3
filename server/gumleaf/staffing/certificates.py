import datetime as dt
from collections.abc import Sequence

from django.db.models import Exists, OuterRef

from gumleaf.centres.models import Centre
from gumleaf.staffing.members import build_active_member_condition
from gumleaf.staffing.models import Certificate

EXPIRY_WARNING_PERIOD = dt.timedelta(days=30)


def list_unrenewed_certificates(
    centres: Sequence[Centre], expires_by: dt.date
) -> list[Certificate]:
    """Return current staff's certificates that expire by expires_by, earliest first.

    A certificate is renewed when its holder has one of the same kind that expires later.
    """
    renewals = Certificate.objects.filter(
        centre=OuterRef("centre"),
        user=OuterRef("user"),
        kind__iexact=OuterRef("kind"),
        expires_on__gt=OuterRef("expires_on"),
    )
    certificates = Certificate.objects.filter(
        build_active_member_condition(centres),
        ~Exists(renewals),
        centre__in=centres,
        expires_on__lte=expires_by,
    )
    return list(certificates.select_related("user").order_by("expires_on", "user__display_name"))
