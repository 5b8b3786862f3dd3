"""Column headers by resource and field. The first is the template's, and the rest are aliases.

Matching ignores case, spaces and punctuation, and a field's own name always matches.
"""

from gumleaf.sync.models import ResourceName

Headers = dict[str, tuple[str, ...]]

# Two columns that may stand in for a full name.
NAME_PARTS = {
    "name": ("name_first", "name_last"),
    "child_name": ("child_first_name", "child_last_name"),
    "staff_name": ("staff_first_name", "staff_last_name"),
}

_FIRST_NAME = ("First name", "Given name", "Given names")
_LAST_NAME = ("Last name", "Surname", "Family name")
_CHILD_FIRST_NAME = ("Child first name", "Child's first name", "Child given name")
_CHILD_LAST_NAME = ("Child last name", "Child's last name", "Child surname", "Child's surname")
_BIRTH_DATE = ("Date of birth", "DOB", "Birthday", "Birth date", "Child DOB", "Child date of birth")
_ROOM = ("Room", "Room name", "Class", "Classroom", "Group")
_EMAIL = ("Email", "Email address")
_PHONE = ("Phone", "Phone number", "Mobile", "Mobile number", "Mobile phone", "Contact number")
_STAFF_ID = ("Staff ID", "Employee ID", "Educator ID")
_STAFF_NAME = (
    "Staff name",
    "Staff",
    "Staff member",
    "Name",
    "Full name",
    "Educator",
    "Educator name",
    "Employee",
    "Employee name",
)

_CHILD_REFERENCE: Headers = {
    "child_external_id": ("Child ID",),
    "child_name": ("Child name", "Child", "Child's name", "Child full name"),
    "child_first_name": _CHILD_FIRST_NAME,
    "child_last_name": _CHILD_LAST_NAME,
    "child_date_of_birth": ("Child date of birth", "Child DOB"),
}
# For files in which the only person is the child, so that a bare "First name" is the child's.
_BARE_CHILD_REFERENCE: Headers = _CHILD_REFERENCE | {
    "child_name": (*_CHILD_REFERENCE["child_name"], "Name", "Full name"),
    "child_first_name": (*_CHILD_FIRST_NAME, *_FIRST_NAME),
    "child_last_name": (*_CHILD_LAST_NAME, *_LAST_NAME),
    "child_date_of_birth": ("Child date of birth", *_BIRTH_DATE),
}
_STAFF_REFERENCE: Headers = {
    "staff_external_id": _STAFF_ID,
    "staff_email": ("Staff email", *_EMAIL),
    "staff_name": _STAFF_NAME,
    "staff_first_name": _FIRST_NAME,
    "staff_last_name": _LAST_NAME,
}

HEADERS: dict[str, Headers] = {
    ResourceName.CHILDREN: {
        "external_id": ("ID", "Child ID"),
        "first_name": (*_FIRST_NAME, *_CHILD_FIRST_NAME),
        "last_name": (*_LAST_NAME, *_CHILD_LAST_NAME),
        "date_of_birth": _BIRTH_DATE,
        "room": _ROOM,
        "preferred_name": ("Preferred name", "Nickname", "Known as"),
        "school_start_date": ("School start date",),
        "usual_arrival": ("Usual arrival", "Usual arrive", "Arrival", "Arrival time", "Drop off"),
        "usual_departure": (
            "Usual departure",
            "Usual leave",
            "Departure",
            "Departure time",
            "Pick up",
        ),
        "allergies": ("Allergies", "Allergy", "Known allergies"),
        "medical_conditions": (
            "Medical conditions",
            "Medical condition",
            "Medical",
            "Medical notes",
            "Medical plan",
        ),
        "dietary_needs": (
            "Dietary needs",
            "Dietary",
            "Dietary requirements",
            "Dietary restrictions",
            "Diet",
        ),
        "is_active": ("Active",),
    },
    ResourceName.CONTACTS: {
        "external_id": ("ID", "Contact ID"),
        **_CHILD_REFERENCE,
        "name": ("Contact name", "Contact", "Full name"),
        "name_first": ("Contact first name", *_FIRST_NAME),
        "name_last": ("Contact last name", "Contact surname", *_LAST_NAME),
        "relation": ("Relation", "Relationship", "Relationship to child"),
        "phone": _PHONE,
        "email": _EMAIL,
        "is_parent": ("Parent or guardian", "Parent", "Parent/guardian"),
        "is_emergency": ("Emergency contact", "Emergency"),
        "can_collect": (
            "Can collect",
            "Authorised to collect",
            "Authorized to collect",
            "Collection authority",
            "Authorised pickup",
            "Can pick up",
        ),
        "collection_restriction": (
            "Collection restriction",
            "Collection restrictions",
            "Restriction",
            "Restrictions",
            "Court order",
            "Court orders",
        ),
    },
    ResourceName.HEALTH_ALERTS: {
        "external_id": ("ID", "Alert ID"),
        **_BARE_CHILD_REFERENCE,
        "kind": ("Kind", "Type", "Alert type", "Category"),
        "title": ("Title", "Alert", "Health alert", "Condition", "Description"),
        "instructions": ("Instructions", "Details", "Notes", "Action", "Action plan"),
    },
    ResourceName.BOOKINGS: {
        "external_id": ("ID", "Booking ID"),
        **_BARE_CHILD_REFERENCE,
        "date": ("Date", "Booking date", "Session date"),
        "room": _ROOM,
    },
    ResourceName.STAFF: {
        "external_id": ("ID", *_STAFF_ID),
        "name": ("Name", "Display name", *_STAFF_NAME),
        "name_first": _FIRST_NAME,
        "name_last": _LAST_NAME,
        "email": (*_EMAIL, "Staff email", "Work email"),
        "mobile": ("Mobile", *_PHONE),
        "role": ("Role", "Position", "Job title"),
        "financial_access": ("Financial access",),
        "room": (*_ROOM, "Default room"),
        "login_kind": ("Login kind", "Login type"),
        "is_active": ("Active",),
    },
    ResourceName.SHIFTS: {
        "external_id": ("ID", "Shift ID"),
        **_STAFF_REFERENCE,
        "date": ("Date", "Shift date"),
        "start_time": ("Start", "Shift start", "From"),
        "end_time": ("End", "Shift end", "Finish", "Finish time", "To"),
        "room": _ROOM,
    },
    ResourceName.LEAVE: {
        "external_id": ("ID", "Leave ID"),
        **_STAFF_REFERENCE,
        "starts_on": ("From", "From date", "Start", "Start date", "First day"),
        "ends_on": ("To", "To date", "End", "End date", "Last day"),
        "type": ("Type", "Leave type"),
    },
    ResourceName.CERTIFICATES: {
        "external_id": ("ID", "Certificate ID"),
        **_STAFF_REFERENCE,
        "kind": ("Certificate", "Certificate type", "Type", "Qualification"),
        "expires_on": ("Expiry date", "Expiry", "Expires", "Valid until"),
    },
    ResourceName.BALANCES: {
        "external_id": ("ID", "Account ID", "Family ID"),
        "name": ("Account name", "Account", "Family", "Family name"),
        "balance": ("Balance", "Account balance", "Amount owing", "Owing"),
        **_CHILD_REFERENCE,
    },
}
