import datetime as dt

from dateutil.relativedelta import relativedelta
from django.utils.text import slugify

from dev.demo.profiles import PHONE_NUMBERS, CentreProfile, ChildProfile, parse_hours
from dev.demo.seeding.calendar import DemoCalendar
from gumleaf.centres.models import Room
from gumleaf.families.models import Child, Contact, FamilyAccount, HealthAlert


def seed_families(
    calendar: DemoCalendar, profile: CentreProfile, rooms: dict[str, Room]
) -> dict[Child, ChildProfile]:
    children = {
        _build_child(calendar, child, rooms[room.name]): child
        for room in profile.rooms
        for child in room.children
    }
    accounts = {
        child.last_name: FamilyAccount(
            centre=calendar.centre,
            name=f"{child.last_name} family",
            balance_cents=profile.balances_cents.get(child.last_name, 0),
            balance_updated_at=min(calendar.now, calendar.get_instant(calendar.today, dt.time(6))),
        )
        for child in children
    }
    for child in children:
        child.family_account = accounts[child.last_name]
    FamilyAccount.objects.bulk_create(accounts.values())
    Child.objects.bulk_create(children)
    Contact.objects.bulk_create(
        contact
        for child, child_profile in children.items()
        for contact in _build_contacts(
            child, child_profile, profile.father_restrictions.get(child.full_name, "")
        )
    )
    HealthAlert.objects.bulk_create(
        HealthAlert(
            centre=calendar.centre,
            child=child,
            kind=alert.kind,
            title=alert.title,
            instructions=alert.instructions,
        )
        for child in children
        if (alert := profile.alerts.get(child.full_name))
    )
    return children


def _build_child(calendar: DemoCalendar, profile: ChildProfile, room: Room) -> Child:
    arrival, departure = parse_hours(profile.hours)
    return Child(
        centre=calendar.centre,
        room=room,
        external_id=slugify(f"{profile.first_name} {profile.last_name}"),
        first_name=profile.first_name,
        last_name=profile.last_name,
        # The name's length only spreads the birthdays over the month.
        date_of_birth=calendar.today
        - relativedelta(months=profile.age_months, days=len(profile.last_name)),
        usual_arrive=arrival,
        usual_leave=departure,
    )


def _build_contacts(child: Child, profile: ChildProfile, father_restriction: str) -> list[Contact]:
    mother = _build_parent(child, profile.mother_first_name, "Mother", PHONE_NUMBERS[0])
    father = _build_parent(child, profile.father_first_name, "Father", PHONE_NUMBERS[1])
    father.collection_restriction = father_restriction
    father.can_collect = not father_restriction
    grandmother = Contact(
        centre=child.centre,
        child=child,
        name=profile.grandmother_name,
        relation="Grandmother",
        phone=PHONE_NUMBERS[2],
        is_emergency=True,
        can_collect=True,
    )
    return [mother, father, grandmother]


def _build_parent(child: Child, first_name: str, relation: str, phone: str) -> Contact:
    name = f"{first_name} {child.last_name}"
    return Contact(
        centre=child.centre,
        child=child,
        name=name,
        relation=relation,
        phone=phone,
        email=f"{slugify(name)}@example.com",
        is_parent=True,
        can_collect=True,
    )
