import datetime as dt

from factory import LazyFunction, SelfAttribute, Sequence, SubFactory
from factory.django import DjangoModelFactory, Password

from gumleaf.accounts.models import CentreMembership, User
from gumleaf.attendance.models import Booking
from gumleaf.centres.models import AgeBand, Centre, Room, State
from gumleaf.families.models import Child, Contact, FamilyAccount, HealthAlert, HealthAlertKind
from gumleaf.ratios.models import RatioRule
from gumleaf.ratios.published_rules import list_published_rules
from gumleaf.staffing.models import Certificate, Leave, StaffShift
from tests.clock import TODAY, to_instant

PASSWORD = "correct-horse-battery"


class CentreFactory(DjangoModelFactory):
    class Meta:
        model = Centre

    name = Sequence(lambda index: f"Centre {index}")
    state = State.NSW
    timezone = "Australia/Sydney"


class RoomFactory(DjangoModelFactory):
    class Meta:
        model = Room

    centre = SubFactory(CentreFactory)
    name = Sequence(lambda index: f"Room {index}")
    age_band = AgeBand.UNDER_2


class UserFactory(DjangoModelFactory):
    class Meta:
        model = User

    username = Sequence(lambda index: f"user{index}")
    email = Sequence(lambda index: f"user{index}@example.com")
    display_name = Sequence(lambda index: f"Staff Member{index}")
    password = Password(PASSWORD)


class MembershipFactory(DjangoModelFactory):
    class Meta:
        model = CentreMembership

    centre = SubFactory(CentreFactory)
    user = SubFactory(UserFactory)


class ChildFactory(DjangoModelFactory):
    class Meta:
        model = Child

    room = SubFactory(RoomFactory)
    centre = SelfAttribute("room.centre")
    first_name = Sequence(lambda index: f"Child{index}")
    last_name = "Example"
    date_of_birth = TODAY - dt.timedelta(days=365)


class ContactFactory(DjangoModelFactory):
    class Meta:
        model = Contact

    child = SubFactory(ChildFactory)
    centre = SelfAttribute("child.centre")
    name = "Kate Thompson"
    relation = "Mother"
    phone = "+61491570156"
    email = Sequence(lambda index: f"parent{index}@example.com")
    is_parent = True
    can_collect = True


class HealthAlertFactory(DjangoModelFactory):
    class Meta:
        model = HealthAlert

    child = SubFactory(ChildFactory)
    centre = SelfAttribute("child.centre")
    kind = HealthAlertKind.ALLERGY
    title = "Cow's milk allergy"
    instructions = "Own formula only."


class FamilyAccountFactory(DjangoModelFactory):
    class Meta:
        model = FamilyAccount

    centre = SubFactory(CentreFactory)
    name = "Thompson family"


class BookingFactory(DjangoModelFactory):
    class Meta:
        model = Booking

    child = SubFactory(ChildFactory)
    centre = SelfAttribute("child.centre")
    room = SelfAttribute("child.room")
    date = TODAY


class ShiftFactory(DjangoModelFactory):
    class Meta:
        model = StaffShift

    room = SubFactory(RoomFactory)
    centre = SelfAttribute("room.centre")
    starts_at = LazyFunction(lambda: to_instant("07:00"))
    ends_at = LazyFunction(lambda: to_instant("15:30"))


class LeaveFactory(DjangoModelFactory):
    class Meta:
        model = Leave

    starts_on = TODAY
    ends_on = TODAY


class CertificateFactory(DjangoModelFactory):
    class Meta:
        model = Certificate

    kind = "First aid"
    expires_on = TODAY + dt.timedelta(days=365)


def restore_published_rules():
    """Insert the rules that the migration seeded, which a transactional test flushes."""
    rules = [RatioRule(**values) for values in list_published_rules()]
    RatioRule.objects.bulk_create(rules, ignore_conflicts=True)
