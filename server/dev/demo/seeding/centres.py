import datetime as dt
from collections.abc import Sequence
from functools import cache

from django.contrib.auth.hashers import make_password

from dev.demo.logins import ADMIN_USERNAME, DEMO_PASSWORD
from dev.demo.profiles import PHONE_NUMBERS, CentreProfile
from dev.demo.seeding.attendance import seed_attendance
from dev.demo.seeding.calendar import EARLIER_DAY_COUNT, DemoCalendar
from dev.demo.seeding.care import seed_care
from dev.demo.seeding.families import seed_families
from dev.demo.seeding.staff import seed_staff
from gumleaf.accounts.models import MfaMethod, User
from gumleaf.centres.models import Centre, Room


def seed_centres(
    profiles: Sequence[CentreProfile], now: dt.datetime, earlier_day_count: int = EARLIER_DAY_COUNT
) -> None:
    users = _create_users(profiles)
    for profile in profiles:
        centre = Centre.objects.create(
            name=profile.name,
            state=profile.state,
            timezone=profile.timezone,
            manager_email="manager@example.com",
        )
        rooms = {
            room.name: Room(centre=centre, name=room.name, age_band=room.age_band)
            for room in profile.rooms
        }
        Room.objects.bulk_create(rooms.values())
        calendar = DemoCalendar(centre, now, earlier_day_count)
        seed_staff(calendar, profile, rooms, users)
        children = seed_families(calendar, profile, rooms)
        seed_care(calendar, children, seed_attendance(calendar, children))


@cache
def _get_password_hash() -> str:
    return make_password(DEMO_PASSWORD)


def _create_users(profiles: Sequence[CentreProfile]) -> dict[str, User]:
    """Create the administrator and each staff member. Returns the staff by name."""
    users = {
        member.name: User(
            username=member.username,
            email=f"{member.username}@example.com",
            display_name=member.name,
            password=_get_password_hash(),
            login_kind=member.login_kind,
            mobile=PHONE_NUMBERS[3],
            mfa_method=member.mfa_method,
        )
        for profile in profiles
        for member in profile.staff
    }
    administrator = User(
        username=ADMIN_USERNAME,
        email="admin@example.com",
        display_name="Robin Ashby",
        password=_get_password_hash(),
        mobile=PHONE_NUMBERS[3],
        mfa_method=MfaMethod.SMS,
        is_staff=True,
        is_superuser=True,
    )
    User.objects.bulk_create([administrator, *users.values()])
    return users
