from dev.demo.profiles import (
    AlertProfile,
    CentreProfile,
    ChildProfile,
    RoomProfile,
    StaffProfile,
    StaffState,
)
from gumleaf.accounts.models import Role
from gumleaf.centres.models import AgeBand, State
from gumleaf.families.models import HealthAlertKind

JOEYS = RoomProfile(
    "Joeys",
    AgeBand.UNDER_2,
    [
        ChildProfile("Archie", "Bennett", 10, "07:20-16:30", "Holly", "Sam", "Trish Bennett"),
        ChildProfile("Harper", "Singh", 16, "07:45-17:00", "Simran", "Raj", "Manjit Singh"),
        ChildProfile("Luca", "Ferraro", 19, "08:05-16:15", "Carla", "Tony", "Lucia Ferraro"),
        ChildProfile("Evie", "Morgan", 12, "08:15-15:45", "Beth", "Dylan", "Sandra Morgan"),
        ChildProfile("Tane", "Parata", 14, "08:25-16:50", "Aroha", "Wiremu", "Hine Parata"),
    ],
)

WOMBATS = RoomProfile(
    "Wombats",
    AgeBand.FROM_2_TO_3,
    [
        ChildProfile("Frankie", "Dawson", 28, "08:05-16:00", "Kim", "Joel", "Gail Dawson"),
        ChildProfile("Hugo", "Laurent", 32, "08:10-16:20", "Camille", "Remy", "Odile Laurent"),
        ChildProfile("Sienna", "Marsh", 26, "08:30-15:30", "Paige", "Corey", "Debbie Marsh"),
        ChildProfile("Yusuf", "Demir", 34, "08:40-16:10", "Elif", "Emre", "Ayla Demir"),
    ],
)

EMUS = RoomProfile(
    "Emus",
    AgeBand.PRESCHOOL,
    [
        ChildProfile("Billie", "Hart", 45, "07:00-16:00", "Renee", "Shane", "Marg Hart"),
        ChildProfile("Cooper", "Reilly", 52, "07:30-17:15", "Jade", "Mick", "Noeline Reilly"),
        ChildProfile("Indira", "Rao", 48, "08:00-16:45", "Divya", "Arjun", "Lakshmi Rao"),
        ChildProfile("Felix", "Zhang", 55, "08:20-17:30", "Wen", "Jun", "Ping Zhang"),
        ChildProfile("Poppy", "Sutton", 40, "08:35-15:20", "Lauren", "Brad", "Cheryl Sutton"),
        ChildProfile("Sione", "Fifita", 50, "08:45-16:30", "Mele", "Tevita", "Losa Fifita"),
    ],
)

RIVERSIDE = CentreProfile(
    name="Riverside",
    state=State.QLD,
    timezone="Australia/Brisbane",
    rooms=[JOEYS, WOMBATS, EMUS],
    staff=[
        StaffProfile("Priya Nair", role=Role.MANAGER),
        StaffProfile("Kylie Bishop", "Joeys", "07:00-16:30"),
        # Her lateness leaves Joeys in breach.
        StaffProfile("Tahlia Moss", "Joeys", "08:00-17:30", state=StaffState.LATE),
        StaffProfile("Marcus Webb", "Wombats", "08:00-16:30"),
        StaffProfile(
            "Deb Lawson", "Emus", "06:30-15:00", Role.ROOM_LEADER, is_responsible_person=True
        ),
        StaffProfile(
            "Imogen Shaw", "Emus", "08:30-18:00", Role.ROOM_LEADER, is_responsible_person=True
        ),
    ],
    alerts={
        "Harper Singh": AlertProfile(HealthAlertKind.ALLERGY, "Egg allergy", "No egg in any form.")
    },
    balances_cents={"Bennett": 21000, "Reilly": -4550},
)
