import pytest

from gumleaf.sync.resources.staff import StaffResource
from gumleaf.sync.services import upsert_rows
from tests.factories import UserFactory

pytestmark = pytest.mark.django_db


@pytest.mark.parametrize("login_field", ["username", "email"])
def test_row_joins_the_account_whose_login_differs_only_in_case(centre, login_field):
    user = UserFactory(**{login_field: "Kim.Tran@example.com"})
    row = {"email": "kim.TRAN@example.com", "name": "Kim Tran", "role": "educator"}

    upsert_rows(StaffResource(centre), [row])

    assert user.memberships.filter(centre=centre).exists()
