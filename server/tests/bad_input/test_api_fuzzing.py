"""Sends each operation requests that Schemathesis generates from the OpenAPI schema."""

from zlib import crc32

import pytest
import schemathesis
from django.core.cache import cache
from django.core.handlers.wsgi import WSGIHandler
from django.db import connection
from drf_spectacular.generators import SchemaGenerator
from hypothesis import assume, given
from schemathesis import GenerationMode
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import content_type_conformance, response_schema_conformance

from gumleaf.accounts.challenges import start_challenge
from gumleaf.accounts.sessions import create_session
from gumleaf.care.models import CareEventType
from gumleaf.centre_system.models import CentreConnection
from gumleaf.sync.authentication import issue_sync_key
from tests.action_requests import build_item, get_items, post_confirm, propose_records, save_records
from tests.bad_input.fuzzing import configure_fuzzing
from tests.clock import NOW, TODAY
from tests.factories import PASSWORD, BookingFactory, ContactFactory
from tests.records import add_care_event, sign_in_child, sign_in_staff
from tests.transactions import roll_back_changes

pytestmark = pytest.mark.usefixtures("transcriber")

SCHEMA = schemathesis.openapi.from_dict(SchemaGenerator().get_schema(public=True))
OPERATIONS = [result.ok() for result in SCHEMA.get_all_operations()]
EXAMPLE_COUNTS = {"POST /actions": 40, "PATCH /actions/{id}": 20}
DEFAULT_EXAMPLE_COUNT = 6
CHECKS = [not_a_server_error, content_type_conformance, response_schema_conformance]
PATH_ID_KEYS = {"/children/{id}/status": "childId", "/actions/{id}/undo": "doneId"}


@pytest.fixture
def application(db, monkeypatch):
    # The handler would close the connection, and with it the test's transaction.
    monkeypatch.setattr(connection, "close_if_unusable_or_obsolete", lambda: None)
    return WSGIHandler()


@pytest.fixture
def real_values(manager, manager_client, centre, room, other_room, child):
    """Values that exist at the centre, by JSON key. Random ones would rarely get past a 403."""
    BookingFactory(child=child)
    sign_in_child(child)
    sign_in_staff(manager, room)
    bottle = add_care_event(child, CareEventType.BOTTLE, "09:00", manager.user, amount_ml=120)
    card = propose_records(manager_client, centre, build_item("start_sleep", child))
    keys_by_value = {
        centre.id: ["centreId"],
        other_room.id: ["roomId", "destinationRoomId"],
        child.id: ["childId", "childIds", "candidateIds", "accountedIds"],
        manager.user_id: ["staffId", "unaccountedIds"],
        ContactFactory(child=child).id: ["contactIds", "collectedByContactId"],
        bottle.id: ["recordId"],
        card["id"]: ["proposedId"],
        card["version"]: ["version"],
        save_records(manager_client, centre, build_item("record_rest", child))["id"]: ["doneId"],
        get_items(card)[0]["id"]: ["selectedItemIds"],
        start_challenge(manager.user).id: ["challengeId"],
        manager.user.email: ["username", "email", "staffEmail"],
        PASSWORD: ["password"],
        room.name: ["room"],
        child.full_name: ["childName"],
        manager.user.display_name: ["staffName"],
        "": ["childExternalId", "staffExternalId", "phone", "mobile"],
        "184.50": ["balance"],
        child.date_of_birth: ["dateOfBirth", "childDateOfBirth"],
        TODAY: ["date", "startsOn", "endsOn", "expiresOn", "schoolStartDate"],
        "09:30": ["time", "startTime", "usualArrival"],
        "16:00": ["endTime", "usualDeparture"],
        NOW.isoformat(): ["occurredAt"],
    }
    return {key: str(value) for value, keys in keys_by_value.items() for key in keys}


def insert_real_values(value, real_values, key=None):
    """Replace about five in six of the generated values whose key has a real value."""
    if isinstance(value, dict):
        return {name: insert_real_values(row, real_values, name) for name, row in value.items()}
    if isinstance(value, list):
        return [insert_real_values(member, real_values, key) for member in value]
    if isinstance(value, str | int) and crc32(ascii((key, value)).encode()) % 6:
        return real_values.get(key, value)
    return value


@pytest.fixture
def call_case(application, real_values, manager):
    session_token = create_session(manager.user)
    sync_key = issue_sync_key(CentreConnection(centre=manager.centre))

    def call_and_validate(case):
        path_values = {"id": real_values[PATH_ID_KEYS.get(case.path, "proposedId")]}
        case.path_parameters = insert_real_values(case.path_parameters, path_values)
        case.query = insert_real_values(case.query, real_values)
        case.body = insert_real_values(case.body, real_values)
        token = sync_key if case.path.startswith("/sync/") else session_token
        # Resets the rate limits.
        cache.clear()
        response = case.call(app=application, headers={"Authorization": f"Bearer {token}"})
        case.validate_response(response, checks=CHECKS)
        return response

    return call_and_validate


@pytest.mark.parametrize("mode", GenerationMode, ids=lambda mode: mode.value)
@pytest.mark.parametrize("operation", OPERATIONS, ids=lambda operation: operation.label)
def test_response_conforms_to_the_schema(operation, mode, call_case):
    @configure_fuzzing(EXAMPLE_COUNTS.get(operation.label, DEFAULT_EXAMPLE_COUNT))
    @given(operation.as_strategy(generation_mode=mode))
    def send_request(case):
        with roll_back_changes():
            call_case(case)

    send_request()


@configure_fuzzing(60)
@given(case=SCHEMA["/actions"]["POST"].as_strategy())
def test_confirm_of_any_accepted_proposal_is_answered(call_case, manager_client, case):
    with roll_back_changes():
        response = call_case(case)
        assume(response.status_code == 201)

        assert post_confirm(manager_client, response.json()).status_code in (200, 400)
