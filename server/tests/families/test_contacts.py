import pytest

from gumleaf.families.matching import match_contacts
from gumleaf.families.selectors import build_contacts_reports
from tests.factories import ChildFactory, ContactFactory, HealthAlertFactory


@pytest.fixture
def contacts(child):
    return [
        ContactFactory(child=child, name="Ben Thompson", relation="Father"),
        ContactFactory(child=child, name="Kate Thompson", relation="Mum"),
        ContactFactory(
            child=child, name="Jo Hill", relation="Aunt", is_parent=False, is_emergency=True
        ),
    ]


def get_sheets(client, **query):
    [report] = client.get("/contacts", query).json()
    return report["sheets"]


def get_contacts(client, **query):
    [sheet] = get_sheets(client, **query)
    return sheet["contacts"]


def test_parents_come_before_emergency_contacts(educator_client, contacts):
    names = [contact["name"] for contact in get_contacts(educator_client)]

    assert names == ["Ben Thompson", "Kate Thompson", "Jo Hill"]


def test_requested_relation_comes_first(educator_client, contacts):
    first = get_contacts(educator_client, relation="mother")[0]

    assert (first["name"], first["isRequested"]) == ("Kate Thompson", True)


@pytest.mark.parametrize(
    ("description", "expected"),
    [
        ("dad", ["Ben Thompson"]),
        ("Aunty Jo", ["Jo Hill"]),
        ("Aunty Sue", []),
        ("parent", ["Ben Thompson", "Kate Thompson"]),
        ("emergency", ["Jo Hill"]),
        ("grandmother", []),
        ("", []),
    ],
)
def test_description_matches_contacts(contacts, description, expected):
    assert [contact.name for contact in match_contacts(contacts, description)] == expected


@pytest.mark.parametrize(
    ("phone", "expected"),
    [("+61491570156", "0491 570 156"), ("+6421234567", "0011 64 21 234 567"), ("", "")],
)
def test_phone_is_shown_as_dialled_from_australia(educator_client, child, phone, expected):
    ContactFactory(child=child, phone=phone)

    assert get_contacts(educator_client)[0]["phone"] == expected


def test_restricted_contact_is_marked_and_cannot_collect(educator_client, child):
    ContactFactory(child=child, can_collect=True, collection_restriction="Court order")

    [contact] = get_contacts(educator_client)

    assert (contact["collectionRestriction"], contact["canCollect"]) == ("Court order", False)


def test_sheet_lists_health_alerts(educator_client, child):
    HealthAlertFactory(child=child)

    assert get_sheets(educator_client)[0]["healthAlerts"][0]["title"] == "Cow's milk allergy"


def test_centre_without_alerts_reports_no_health_data(educator_client, child):
    HealthAlertFactory()

    assert educator_client.get("/contacts").json()[0]["hasHealthData"] is False


@pytest.mark.parametrize("search", ["zoe", "obri", "ZOË O’B", "nora"])
def test_search_ignores_case_accents_and_apostrophes(educator_client, child, room, search):
    zoe = ChildFactory(room=room, first_name="Zoë", last_name="O'Brien")
    ContactFactory(child=zoe, name="Nora Quinn")

    sheets = get_sheets(educator_client, search=search)

    assert [sheet["child"]["name"] for sheet in sheets] == ["Zoë O'Brien"]


def test_list_omits_former_children_and_other_centres(educator_client, room):
    ChildFactory(room=room, is_active=False)
    ChildFactory()

    assert get_sheets(educator_client) == []


def test_child_of_another_centre_is_refused(educator_client):
    assert educator_client.get("/contacts", {"childId": ChildFactory().id}).status_code == 403


@pytest.mark.parametrize("query", [{"childId": "ava"}, {"search": "a" * 101}, {"search": "\x00"}])
def test_invalid_parameter_is_a_bad_request(educator_client, query):
    assert educator_client.get("/contacts", query).status_code == 400


def test_query_count_is_independent_of_size(centre, other_centre, django_assert_num_queries):
    for each_centre in (centre, other_centre):
        ContactFactory.create_batch(5, child__room__centre=each_centre)

    with django_assert_num_queries(4):
        build_contacts_reports([centre, other_centre], search="child", relation="mother")
