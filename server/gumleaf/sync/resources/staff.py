from collections.abc import Hashable, Sequence
from functools import cached_property
from typing import Any
from uuid import UUID

from django.db.models import QuerySet
from django.db.models.expressions import RawSQL
from django.db.models.functions import Upper

from gumleaf.accounts.models import CentreMembership, User
from gumleaf.accounts.services import invite_users
from gumleaf.centres.models import Centre
from gumleaf.common.errors import RuleViolationError
from gumleaf.sync.resources.base import Resource, RowChange
from gumleaf.sync.resources.values import (
    apply_values,
    list_differing_fields,
    pick_filled_values,
    pick_flags,
)
from gumleaf.sync.schemas import Row
from gumleaf.sync.serializers import SyncStaffMemberSerializer

ACCOUNT_FIELDS = ("display_name", "email", "mobile", "login_kind")


class StaffResource(Resource[CentreMembership]):
    """A row is a membership and its account. One e-mail address is one account at every centre."""

    model = CentreMembership
    serializer_class = SyncStaffMemberSerializer
    is_match_key_unique = True

    def __init__(self, centre: Centre) -> None:
        super().__init__(centre)
        self._account_values_by_user: dict[User, dict[str, Any]] = {}
        self._users_by_login: dict[str, User] = {}

    def preload_references(self, rows: Sequence[Row]) -> None:
        self._users_by_login = {
            login.lower(): user
            for user in _list_users_with_logins([row["email"].lower() for row in rows])
            for login in (user.username, user.email)
        }

    def resolve_values(self, row: Row) -> dict[str, Any]:
        user = self._resolve_user(row)
        self._validate_same_account_values(user, row)
        values = {
            "user_id": user.id,
            **pick_filled_values(row, "role", "is_active"),
            **pick_flags(row, "financial_access"),
        }
        if "room" in row:
            room = self.directory.find_room(row)
            values["default_room_id"] = room.id if room else None
        return values

    def get_match_key(self, instance: CentreMembership) -> Hashable:
        return instance.user_id

    def save_changes(self, changes: Sequence[RowChange[CentreMembership]]) -> None:
        changed_users = set()
        for change in changes:
            user = self._resolve_user(change.row)
            values = pick_filled_values(change.row, *ACCOUNT_FIELDS)
            if self._can_edit_account(user) and list_differing_fields(user, values):
                apply_values(user, values)
                changed_users.add(user)
                change.mark_updated()
        new_users = {user for user in changed_users if user._state.adding}
        User.objects.bulk_update(changed_users - new_users, ACCOUNT_FIELDS, batch_size=200)
        User.objects.bulk_create(new_users, batch_size=1000)
        super().save_changes(changes)
        invite_users(new_users & self._get_active_users(changes))

    def remove_instances(self, instances: QuerySet[CentreMembership]) -> None:
        instances.update(is_active=False)

    def _get_active_users(self, changes: Sequence[RowChange[CentreMembership]]) -> set[User]:
        return {self._resolve_user(change.row) for change in changes if change.instance.is_active}

    def _resolve_user(self, row: Row) -> User:
        """Return the row's account, which is unsaved if it is new."""
        email = row["email"].lower()
        membership = self.directory.memberships.by_external_id.get(row.get("external_id", ""))
        if email not in self._users_by_login:
            self._users_by_login[email] = membership.user if membership else _build_user(email)
        user = self._users_by_login[email]
        if membership and membership.user_id != user.id:
            raise RuleViolationError(
                "email", "email_taken", "This email belongs to someone with another ID."
            )
        return user

    def _validate_same_account_values(self, user: User, row: Row) -> None:
        values = pick_filled_values(row, *ACCOUNT_FIELDS)
        if self._account_values_by_user.setdefault(user, values) != values:
            raise RuleViolationError(
                "email",
                "duplicate",
                "An earlier row has the same email or ID with different details. "
                "Give each person their own.",
            )

    def _can_edit_account(self, user: User) -> bool:
        # Whoever sets the e-mail and mobile can take the account over, so one centre's key or file
        # may not edit an administrator, or anyone who also works at another centre.
        return not user.is_staff and user.id not in self._other_centres_user_ids

    @cached_property
    def _other_centres_user_ids(self) -> set[UUID]:
        user_ids = [user.id for user in self._users_by_login.values()]
        memberships = CentreMembership.objects.filter(user__in=user_ids).exclude(centre=self.centre)
        return set(memberships.values_list("user_id", flat=True))


def _list_users_with_logins(logins: list[str]) -> list[User]:
    """Return the users at any centre whose username or e-mail is in logins, ignoring case."""
    # The unique indexes use PostgreSQL's upper(), which differs from Python's outside ASCII.
    upper_logins = RawSQL("SELECT upper(unnest(%s::text[]))", [logins])
    users = User.objects.alias(upper_username=Upper("username"), upper_email=Upper("email"))
    return [
        *users.filter(upper_username__in=upper_logins),
        *users.filter(upper_email__in=upper_logins).exclude(email=""),
    ]


def _build_user(email: str) -> User:
    user = User(username=email)
    user.set_unusable_password()
    return user
