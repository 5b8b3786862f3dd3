from typing import Any

from gumleaf.sync.models import ResourceName
from gumleaf.sync.resources.base import Resource
from gumleaf.sync.resources.bookings import BookingResource
from gumleaf.sync.resources.children import ChildResource, HealthAlertResource
from gumleaf.sync.resources.families import BalanceResource, ContactResource
from gumleaf.sync.resources.staff import StaffResource
from gumleaf.sync.resources.staffing import CertificateResource, LeaveResource, ShiftResource

RESOURCES: dict[str, type[Resource[Any]]] = {
    ResourceName.CHILDREN: ChildResource,
    ResourceName.CONTACTS: ContactResource,
    ResourceName.HEALTH_ALERTS: HealthAlertResource,
    ResourceName.BOOKINGS: BookingResource,
    ResourceName.STAFF: StaffResource,
    ResourceName.SHIFTS: ShiftResource,
    ResourceName.LEAVE: LeaveResource,
    ResourceName.CERTIFICATES: CertificateResource,
    ResourceName.BALANCES: BalanceResource,
}
