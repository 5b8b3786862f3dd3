from dev.demo.profiles import (
    AlertProfile,
    CentreProfile,
    ChildProfile,
    ChildState,
    RoomProfile,
    StaffProfile,
    StaffState,
)
from gumleaf.accounts.models import LoginKind, Role
from gumleaf.centres.models import AgeBand, State
from gumleaf.families.models import HealthAlertKind

POSSUMS = RoomProfile(
    "Possums",
    AgeBand.UNDER_2,
    [
        ChildProfile(
            "Ava",
            "Thompson",
            13,
            "08:15-16:45",
            "Kate",
            "Ben",
            "Judy Thompson",
            ChildState.NOT_ARRIVED,
        ),
        ChildProfile("Noah", "Williams", 11, "07:40-16:50", "Emma", "Josh", "Carol Hughes"),
        ChildProfile(
            "Leo", "Papadopoulos", 15, "08:05-17:40", "Elena", "Nick", "Voula Papadopoulos"
        ),
        ChildProfile("Mia", "Chen", 14, "09:10-17:00", "Lily", "David", "Hong Wu"),
        ChildProfile(
            "Isla",
            "O'Brien",
            18,
            "07:30-15:20",
            "Niamh",
            "Sean",
            "Maureen O'Brien",
            ChildState.NAPPY_DUE,
        ),
        ChildProfile("Aarav", "Sharma", 20, "07:55-17:10", "Anjali", "Vikram", "Sunita Sharma"),
        ChildProfile(
            "Zoë",
            "Martin",
            8,
            "07:50-16:20",
            "Claire",
            "Luc",
            "Denise Martin",
            ChildState.SLEEP_CHECK_DUE,
        ),
        ChildProfile(
            "Will",
            "Harris",
            21,
            "08:40-16:30",
            "Bec",
            "Matt",
            "Lyn Harris",
            ChildState.MISSING_SIGN_OUT,
        ),
        ChildProfile("Mia", "Rossi", 9, "08:30-16:15", "Gina", "Marco", "Rosa Rossi"),
    ],
    vacant_shift_hours="12:00-18:00",
)

KOALAS = RoomProfile(
    "Koalas",
    AgeBand.FROM_2_TO_3,
    [
        ChildProfile("Hunter", "Brown", 31, "07:45-17:15", "Tegan", "Craig", "Sue Palmer"),
        ChildProfile("May", "Nguyen", 27, "08:10-16:40", "Linh", "Minh", "Hoa Nguyen"),
        ChildProfile("Oliver", "Smith", 33, "08:35-17:00", "Laura", "James", "Pam Smith"),
        ChildProfile("Olivia", "Jones", 29, "08:00-15:45", "Megan", "Rhys", "Gwen Jones"),
        ChildProfile(
            "Siobhan",
            "Kelly",
            30,
            "08:45-16:00",
            "Aoife",
            "Patrick",
            "Brigid Kelly",
            ChildState.ABSENT,
        ),
        ChildProfile("Muhammad", "Khan", 32, "08:40-17:30", "Ayesha", "Imran", "Nasreen Khan"),
        ChildProfile(
            "Charlotte",
            "Wilson",
            26,
            "09:00-15:30",
            "Amy",
            "Scott",
            "Helen Wilson",
            ChildState.NOT_BOOKED,
        ),
        ChildProfile("Jaxon", "Lee", 34, "10:30-17:20", "Michelle", "Andrew", "Soo-jin Lee"),
        ChildProfile(
            "Summer",
            "Davies",
            28,
            "08:50-15:50",
            "Brooke",
            "Owen",
            "Jan Davies",
            ChildState.NOT_BOOKED,
        ),
        ChildProfile("Kai", "Tanaka", 30, "08:20-16:30", "Yuki", "Kenji", "Keiko Tanaka"),
    ],
)

KANGAROOS = RoomProfile(
    "Kangaroos",
    AgeBand.PRESCHOOL,
    [
        ChildProfile("Jack", "Thompson", 50, "08:15-16:45", "Kate", "Ben", "Judy Thompson"),
        ChildProfile("Jack", "Murphy", 44, "07:10-17:20", "Erin", "Liam", "Colleen Murphy"),
        ChildProfile("Hope", "Adeyemi", 47, "06:50-15:40", "Funmi", "Tunde", "Bisi Adeyemi"),
        ChildProfile("Mary-Jane", "Walker", 55, "08:30-16:00", "Tess", "Greg", "Robyn Walker"),
        ChildProfile("Lachlan", "McDonald", 52, "07:35-17:30", "Fiona", "Angus", "Morag McDonald"),
        ChildProfile("Anh Thu", "Pham", 41, "08:05-17:00", "Thuy", "Duc", "Lan Pham"),
        ChildProfile("Ruby", "White", 49, "08:45-15:30", "Jodie", "Chris", "Diane White"),
        ChildProfile("Theodore", "Evans", 39, "08:20-16:30", "Alice", "Huw", "Margaret Evans"),
        ChildProfile("Fatima", "Ali", 53, "08:55-15:15", "Samira", "Yusuf", "Amina Ali"),
        ChildProfile("Jarrah", "Simpson", 46, "07:50-16:10", "Kirra", "Dean", "Lorraine Simpson"),
        ChildProfile("Chloe", "Baker", 57, "08:35-16:50", "Steph", "Luke", "Wendy Baker"),
        ChildProfile("Henry", "Cook", 43, "08:10-17:45", "Georgia", "Tim", "Barbara Cook"),
    ],
)

KOOKABURRAS = RoomProfile(
    "Kookaburras",
    AgeBand.SCHOOL_AGE,
    [
        ChildProfile("Grace", "Young", 78, "15:15-17:30", "Nicole", "Peter", "Joan Young"),
        ChildProfile("Ethan", "Park", 92, "15:15-17:50", "Hana", "Daniel", "Mi-sook Park"),
        ChildProfile("Matilda", "Green", 85, "15:20-17:15", "Sally", "Adam", "Ruth Green"),
        ChildProfile("Xavier", "De Silva", 104, "15:20-17:45", "Nadia", "Ravi", "Mala De Silva"),
    ],
)

EDUCATOR = StaffProfile(
    "Jess Carter", "Koalas", "07:30-16:00", certificates=(("First aid", 10), ("CPR", 190))
)
ROOM_LEADER = StaffProfile(
    "Sarah Doyle",
    "Kangaroos",
    "06:30-15:00",
    Role.ROOM_LEADER,
    is_responsible_person=True,
    certificates=(("First aid", -20), ("First aid", 1060), ("CPR", 330)),
)
MANAGER = StaffProfile("Priya Nair", "Possums", "07:00-15:30", Role.MANAGER, leave_days=(3, 3))
PORTAL_EDUCATOR = StaffProfile("Alex Reid", "Possums", "07:30-12:00", login_kind=LoginKind.PORTAL)

BANKSIA_STREET = CentreProfile(
    name="Banksia Street",
    state=State.NSW,
    timezone="Australia/Sydney",
    rooms=[POSSUMS, KOALAS, KANGAROOS, KOOKABURRAS],
    staff=[
        EDUCATOR,
        ROOM_LEADER,
        MANAGER,
        PORTAL_EDUCATOR,
        StaffProfile("Dan Petrovic", "Possums", "09:45-18:00", state=StaffState.LATE),
        StaffProfile("Mei Lin", "Possums", "12:00-18:00", leave_days=(0, 1)),
        StaffProfile("Bronwyn Tran", "Possums", "14:00-18:30"),
        StaffProfile("Ana Costa", "Koalas", "08:30-17:00"),
        StaffProfile("Rohan Mehta", "Koalas", "07:00-15:00", state=StaffState.ON_BREAK),
        StaffProfile("Gemma Fraser", "Koalas", "13:00-18:30"),
        StaffProfile(
            "Tom Okafor", "Kangaroos", "08:00-16:30", certificates=(("First aid", 420), ("CPR", -3))
        ),
        StaffProfile("Nina Kovac", "Kangaroos", "09:30-18:00", mfa_method=""),
        StaffProfile(
            "Patrice Whitlock",
            "Kookaburras",
            "14:30-18:30",
            Role.ROOM_LEADER,
            is_responsible_person=True,
        ),
    ],
    alerts={
        "Noah Williams": AlertProfile(
            HealthAlertKind.ALLERGY, "Cow's milk allergy", "Own formula only."
        ),
        "Muhammad Khan": AlertProfile(HealthAlertKind.DIETARY, "Halal", "No pork or gelatine."),
        "Ruby White": AlertProfile(
            HealthAlertKind.ALLERGY, "Peanut anaphylaxis", "EpiPen in the Kangaroos first aid kit."
        ),
        "Lachlan McDonald": AlertProfile(
            HealthAlertKind.MEDICAL, "Asthma", "Puffer and spacer in his bag. Follow his plan."
        ),
    },
    father_restrictions={"Hunter Brown": "Court order: must not collect. Call Tegan Brown."},
    balances_cents={
        "Williams": 18450,
        "Thompson": -6200,
        "Brown": 42780,
        "Chen": 9625,
        "Murphy": 123450,
    },
)
