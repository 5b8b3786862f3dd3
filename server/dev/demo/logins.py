from dataclasses import dataclass

from dev.demo.centres.banksia_street import EDUCATOR, MANAGER, PORTAL_EDUCATOR, ROOM_LEADER
from gumleaf.accounts.models import LoginKind

DEMO_PASSWORD = "gumleaf-demo"
ADMIN_USERNAME = "admin"


@dataclass(frozen=True, kw_only=True)
class DemoLogin:
    username: str
    password: str
    display_name: str
    login_kind: LoginKind
    description: str


DEMO_LOGINS = [
    DemoLogin(
        username=profile.username,
        password=DEMO_PASSWORD,
        display_name=profile.name,
        login_kind=profile.login_kind,
        description=description,
    )
    for profile, description in (
        (EDUCATOR, "Educator in Koalas"),
        (ROOM_LEADER, "Room leader in Kangaroos"),
        (MANAGER, "Manager of both centres, with financial access"),
        (PORTAL_EDUCATOR, "Portal staff, educator in Possums"),
    )
]
