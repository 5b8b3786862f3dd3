import pytest

from gumleaf.families.selectors import build_balance_reports
from tests.factories import ChildFactory, FamilyAccountFactory, MembershipFactory


def create_family(centre, balance_cents):
    account = FamilyAccountFactory(centre=centre, balance_cents=balance_cents)
    return ChildFactory(room__centre=centre, family_account=account)


@pytest.fixture
def children(centre):
    return [create_family(centre, cents) for cents in (-6200, 18450, 5000)]


def get_amounts(response):
    [report] = response.json()
    return [account["balanceCents"] for account in report["accounts"]]


def test_largest_amount_owing_comes_first(manager_client, children):
    assert get_amounts(manager_client.get("/balances")) == [18450, 5000, -6200]


def test_credit_does_not_reduce_the_total_owing(manager_client, children):
    assert manager_client.get("/balances").json()[0]["totalOwingCents"] == 23450


def test_child_id_selects_one_account(manager_client, children):
    assert get_amounts(manager_client.get("/balances", {"childId": children[0].id})) == [-6200]


def test_user_without_financial_access_is_refused(educator_client):
    response = educator_client.get("/balances")

    assert response.status_code == 403
    assert response.json()["message"] == "Your account doesn't have access to that"


def test_all_centres_omits_a_centre_without_financial_access(manager, manager_client, other_centre):
    MembershipFactory(user=manager.user, centre=other_centre)

    reports = manager_client.get("/balances").json()

    assert [report["centre"]["name"] for report in reports] == ["Banksia Street"]


def test_child_at_a_centre_without_financial_access_is_refused(
    manager, manager_client, other_centre
):
    MembershipFactory(user=manager.user, centre=other_centre)
    query = {"centreId": manager.centre_id, "childId": create_family(other_centre, 100).id}

    assert manager_client.get("/balances", query).status_code == 403


def test_response_must_not_be_cached(manager_client):
    assert "no-store" in manager_client.get("/balances")["Cache-Control"]


def test_query_count_is_independent_of_size(
    centre, other_centre, children, django_assert_num_queries
):
    create_family(other_centre, 100)

    with django_assert_num_queries(2):
        build_balance_reports([centre, other_centre])
