import datetime as dt

from gumleaf.care.models import CareEvent
from gumleaf.families.models import Child


def list_child_care_events(child: Child, date: dt.date) -> list[CareEvent]:
    return list(CareEvent.objects.filter(child=child, date=date))
