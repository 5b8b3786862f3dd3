"""The demo centres with too much content, and with none."""

from dataclasses import replace

from dev.demo.centres.banksia_street import BANKSIA_STREET, POSSUMS
from dev.demo.centres.riverside import RIVERSIDE
from dev.demo.profiles import CentreProfile, ChildProfile, RoomProfile, StaffProfile
from gumleaf.centres.models import AgeBand

EXTRA_FIRST_NAMES = ("Beatrix", "Cormac", "Delphine", "Ezekiel", "Florence", "Gideon", "Quentin")
EXTRA_LAST_NAMES = ("Abernathy", "Vandenberg", "Wickramasinghe")
EXTRA_ROOM_NAMES = (
    "Bilbies",
    "Cockatoos",
    "Dingoes",
    "Echidnas",
    "Numbats",
    "Quokkas",
    "Wallabies",
    "Yellow-tailed Black Cockatoos Preschool",
)
LONG_NAMED_CHILD = ChildProfile(
    "Wilhelmina-Josephine",
    "Featherstone-Harlow",
    17,
    "08:00-17:00",
    "Alexandria-Catherine",
    "Maximilian",
    "Bernadette Featherstone-Montgomery",
)


def build_long_content_centres() -> list[CentreProfile]:
    extra_children = [
        ChildProfile(
            first_name, last_name, 16, "08:20-16:40", "Joanna", "Martin", f"Edith {last_name}"
        )
        for first_name in EXTRA_FIRST_NAMES
        for last_name in EXTRA_LAST_NAMES
    ]
    possums = replace(POSSUMS, children=[*POSSUMS.children, LONG_NAMED_CHILD, *extra_children])
    extra_rooms = [RoomProfile(name, AgeBand.PRESCHOOL) for name in EXTRA_ROOM_NAMES]
    extra_staff = StaffProfile(
        "Anastasia Konstantinopoulos-Fitzwilliams", EXTRA_ROOM_NAMES[-1], "08:00-16:30"
    )
    return [
        replace(
            BANKSIA_STREET,
            rooms=[possums, *BANKSIA_STREET.rooms[1:], *extra_rooms],
            staff=[*BANKSIA_STREET.staff, extra_staff],
        ),
        replace(RIVERSIDE, name="Riverside Community Early Learning and Kindergarten"),
    ]


def build_empty_centres() -> list[CentreProfile]:
    return [
        replace(
            centre,
            rooms=[RoomProfile(room.name, room.age_band) for room in centre.rooms],
            staff=[
                replace(member, hours="", leave_days=None, certificates=())
                for member in centre.staff
            ],
        )
        for centre in (BANKSIA_STREET, RIVERSIDE)
    ]
