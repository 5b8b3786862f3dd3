from dataclasses import dataclass, field
from uuid import UUID

from rest_framework.fields import EmailField, RegexField

from gumleaf.accounts.models import LoginKind, MfaMethod, Role
from gumleaf.accounts.permissions import Permission
from gumleaf.centres.schemas import CentreReference, RoomReference
from gumleaf.common.schemas import limit_length

CODE_PATTERN = r"^[0-9]{6}$"


@dataclass(frozen=True, kw_only=True)
class Membership:
    centre: CentreReference
    role: Role
    financial_access: bool
    permissions: list[Permission]
    rooms: list[RoomReference]


@dataclass(frozen=True, kw_only=True)
class CurrentUser:
    id: UUID
    display_name: str
    username: str
    email: str
    login_kind: LoginKind
    mfa_enabled: bool
    tour_done: bool
    memberships: list[Membership]


@dataclass(frozen=True, kw_only=True)
class CurrentUserUpdate:
    tour_done: bool


@dataclass(frozen=True, kw_only=True)
class LoginInput:
    # A username or an e-mail address, in any letter case.
    username: str = field(metadata=limit_length(254))
    password: str = field(
        repr=False, metadata={"serializer_kwargs": {"max_length": 1024, "trim_whitespace": False}}
    )
    login_kind: LoginKind


@dataclass(frozen=True, kw_only=True)
class AuthenticatorEnrolment:
    secret: str
    # The otpauth:// URI, for the QR code and for opening an authenticator on the same device.
    uri: str


@dataclass(frozen=True, kw_only=True)
class LoginChallenge:
    challenge_id: UUID
    method: MfaMethod
    # The last digits of the number that received the code. None for an authenticator.
    mobile_suffix: str | None
    resend_after_seconds: int | None
    enrolment: AuthenticatorEnrolment | None


@dataclass(frozen=True, kw_only=True)
class ResendInput:
    challenge_id: UUID


@dataclass(frozen=True, kw_only=True)
class VerifyInput:
    challenge_id: UUID
    code: str = field(metadata={"serializer_field": RegexField(CODE_PATTERN)})


@dataclass(frozen=True, kw_only=True)
class SessionGrant:
    token: str
    user: CurrentUser


@dataclass(frozen=True, kw_only=True)
class PasswordResetInput:
    email: str = field(metadata={"serializer_field": EmailField(max_length=254)})
