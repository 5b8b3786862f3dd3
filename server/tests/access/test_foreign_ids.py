"""A card at one centre takes no id of another, even from a user who manages both."""

from dataclasses import is_dataclass
from typing import get_args, get_type_hints
from uuid import UUID

import pytest

from gumleaf.accounts.models import Role
from gumleaf.actions.schemas.action import ActionInput
from gumleaf.actions.schemas.arguments import (
    AttendanceArguments,
    CareArguments,
    CorrectionArguments,
    RollArguments,
    StaffArguments,
)
from gumleaf.actions.schemas.records import RecordInput
from gumleaf.actions.schemas.sends import AmbiguousChild, IncidentInput, MessageInput, TicketInput
from gumleaf.communications.models import Screenshot
from tests.action_requests import build_item, post_confirm
from tests.factories import ContactFactory, MembershipFactory
from tests.records import sign_in_child

FOREIGN_NAME = "Zebedee"


def build_record(tool, **arguments):
    return {"kind": "records", "items": [build_item(tool, **{"childId": "own_child", **arguments})]}


def build_roll(**ids):
    empty_lists = {"accountedIds": [], "unaccountedIds": [], "addedNames": []}
    return build_record("record_emergency_roll", **empty_lists | ids)


def build_send(kind, **values):
    texts = {"subject": "Text", "description": "Text", "body": "Text"}
    return {"kind": kind, "childIds": ["own_child"], **texts, **values}


# One content for each id field. A key of row_ids stands for that row's id.
CONTENTS = {
    (AttendanceArguments, "child_id"): build_record("sign_out_child", childId="child"),
    (AttendanceArguments, "destination_room_id"): build_record(
        "move_child", destinationRoomId="room"
    ),
    (AttendanceArguments, "collected_by_contact_id"): build_record(
        "sign_out_child", collectedByContactId="contact"
    ),
    (CareArguments, "child_id"): build_record("start_sleep", childId="child"),
    (StaffArguments, "staff_id"): build_record("sign_in_staff", staffId="user", isNonContact=True),
    (StaffArguments, "destination_room_id"): build_record(
        "sign_in_staff", destinationRoomId="room"
    ),
    (RollArguments, "accounted_ids"): build_roll(accountedIds=["child"]),
    (RollArguments, "unaccounted_ids"): build_roll(unaccountedIds=["user"]),
    (CorrectionArguments, "record_id"): build_record("void_record", recordId="record"),
    (RecordInput, "candidate_ids"): build_record("start_sleep", item={"candidateIds": ["child"]}),
    (MessageInput, "child_ids"): build_send("message", childIds=["child"]),
    (MessageInput, "contact_ids"): build_send("message", contactIds=["contact"]),
    (AmbiguousChild, "candidate_ids"): build_send(
        "message", ambiguousChildren=[{"candidateIds": ["child"]}]
    ),
    (IncidentInput, "child_id"): build_send("incident", childId="child"),
    (IncidentInput, "candidate_ids"): build_send("incident", candidateIds=["child"]),
    (TicketInput, "screenshot_id"): build_send("ticket", screenshotId="screenshot"),
}


@pytest.fixture
def row_ids(data, other_centre):
    MembershipFactory(centre=other_centre, user=data.user, role=Role.MANAGER)
    contact = ContactFactory(
        name=FOREIGN_NAME,
        child__first_name=FOREIGN_NAME,
        child__room__name=FOREIGN_NAME,
        child__room__centre=other_centre,
    )
    return {
        "own_child": data.child.id,
        "child": contact.child_id,
        "contact": contact.id,
        "room": contact.child.room_id,
        "record": sign_in_child(contact.child).id,
        "user": MembershipFactory(centre=other_centre, user__display_name=FOREIGN_NAME).user_id,
        "screenshot": Screenshot.objects.create(centre=other_centre, uploaded_by=data.user).id,
    }


def list_id_fields(annotation):
    """Yield (schema, field name) for each field under annotation that holds UUIDs."""
    for argument in get_args(annotation):
        yield from list_id_fields(argument)
    if is_dataclass(annotation):
        for name, hint in get_type_hints(annotation).items():
            if UUID.__name__ in str(hint):
                yield annotation, name
            yield from list_id_fields(hint)


def insert_ids(value, row_ids):
    if isinstance(value, dict):
        return {key: insert_ids(member, row_ids) for key, member in value.items()}
    if isinstance(value, list):
        return [insert_ids(member, row_ids) for member in value]
    return row_ids.get(value, value)


def test_every_id_field_has_a_case():
    # An item's own id is chosen by the app and refers to no row.
    assert set(list_id_fields(ActionInput)) == {*CONTENTS, (RecordInput, "id")}


@pytest.mark.parametrize("field", CONTENTS, ids=lambda field: f"{field[0].__name__}.{field[1]}")
def test_foreign_id_is_neither_shown_nor_saved(field, manager_client, centre, row_ids):
    content = insert_ids(CONTENTS[field], row_ids)

    response = manager_client.post("/actions", {"centreId": centre.id, "content": content})

    assert FOREIGN_NAME not in response.text
    assert response.status_code == 403 or (
        post_confirm(manager_client, response.json()).json()["state"] == "proposed"
    )
