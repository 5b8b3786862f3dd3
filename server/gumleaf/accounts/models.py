from typing import ClassVar, Self

from django.contrib.auth.models import AbstractBaseUser, PermissionsMixin, UserManager
from django.db import models
from django.db.models.functions import Upper
from django.utils import timezone
from django.utils.crypto import constant_time_compare

from gumleaf.centres.models import Room
from gumleaf.common.models import BaseModel, SyncedModel


class LoginKind(models.TextChoices):
    STAFF = "staff"
    PORTAL = "portal"


class MfaMethod(models.TextChoices):
    AUTHENTICATOR = "authenticator"
    SMS = "sms", "SMS"


class Role(models.TextChoices):
    EDUCATOR = "educator"
    ROOM_LEADER = "roomLeader", "Room leader"
    MANAGER = "manager"


class User(BaseModel, AbstractBaseUser, PermissionsMixin):
    username = models.CharField(max_length=254, unique=True)
    email = models.EmailField(blank=True)
    display_name = models.CharField(max_length=100)
    login_kind = models.CharField(max_length=10, choices=LoginKind, default=LoginKind.STAFF)
    mobile = models.CharField(max_length=20, blank=True)
    mfa_method = models.CharField("second factor", max_length=20, choices=MfaMethod, blank=True)
    tour_done = models.BooleanField(default=False)
    is_invitation_pending = models.BooleanField("invitation waiting to be sent", default=False)
    is_active = models.BooleanField(default=True)
    is_staff = models.BooleanField("can use the admin site", default=False)

    objects: ClassVar[UserManager[Self]] = UserManager()

    USERNAME_FIELD = "username"
    EMAIL_FIELD = "email"
    REQUIRED_FIELDS = ["email", "display_name"]

    class Meta:
        ordering = ["display_name"]
        constraints = [
            models.UniqueConstraint(
                Upper("username"),
                name="user_unique_username",
                violation_error_message="Another user already has that username.",
            ),
            models.UniqueConstraint(
                Upper("email"),
                condition=~models.Q(email=""),
                name="user_unique_email",
                violation_error_message="Another user already has that email.",
            ),
        ]

    def __str__(self) -> str:
        return self.display_name

    @property
    def first_name(self) -> str:
        return self.display_name.partition(" ")[0]

    @property
    def mfa_enabled(self) -> bool:
        return bool(self.mfa_method)


class CentreMembership(SyncedModel):
    user = models.ForeignKey(User, models.PROTECT, related_name="memberships")
    role = models.CharField(max_length=20, choices=Role, default=Role.EDUCATOR)
    financial_access = models.BooleanField(default=False)
    default_room = models.ForeignKey(
        Room,
        models.PROTECT,
        null=True,
        blank=True,
        related_name="+",
        help_text="Used when the staff member is neither signed in nor rostered.",
    )
    is_active = models.BooleanField(default=True)

    class Meta:
        constraints = [
            *SyncedModel.Meta.constraints,
            models.UniqueConstraint(fields=["user", "centre"], name="membership_unique_user"),
        ]

    def __str__(self) -> str:
        return f"{self.user} at {self.centre}"


class PasswordBoundModel(BaseModel):
    """A credential that is valid only while the user's password is unchanged."""

    # User.get_session_auth_hash() at creation, as in Django's own sessions.
    auth_hash = models.CharField(max_length=64, default="")

    class Meta:
        abstract = True

    def matches_password_of(self, user: User) -> bool:
        return constant_time_compare(self.auth_hash, user.get_session_auth_hash())


class Session(PasswordBoundModel):
    user = models.ForeignKey(User, models.CASCADE, related_name="sessions")
    token_hash = models.CharField(max_length=64, unique=True)
    last_active_at = models.DateTimeField(default=timezone.now)

    def __str__(self) -> str:
        return f"Session of {self.user}"


class MfaState(BaseModel):
    """A user's authenticator secret and lockout. Code checks lock this row."""

    user = models.OneToOneField(User, models.CASCADE, related_name="mfa_state")
    encrypted_secret = models.TextField(blank=True)
    # The TOTP time step of the last accepted code. Codes up to this step are replays.
    last_used_step = models.BigIntegerField(default=0)
    failed_attempt_count = models.PositiveSmallIntegerField(default=0)
    locked_until = models.DateTimeField(null=True, blank=True)

    def __str__(self) -> str:
        return f"Second factor of {self.user}"


class MfaChallenge(PasswordBoundModel):
    """A sign-in whose password was accepted and whose code is outstanding."""

    user = models.ForeignKey(User, models.CASCADE, related_name="mfa_challenges")
    method = models.CharField(max_length=20, choices=MfaMethod)
    expires_at = models.DateTimeField()
    sms_code_hash = models.CharField(max_length=64, blank=True)
    sms_sent_at = models.DateTimeField(null=True, blank=True)
    # Set when the user has no second factor. It moves to MfaState once a code is accepted.
    encrypted_enrolment_secret = models.TextField(blank=True)

    def __str__(self) -> str:
        return f"Challenge for {self.user}"


class ThrottleCounter(models.Model):
    key = models.CharField(max_length=64, primary_key=True)
    count = models.PositiveIntegerField(default=0)
    expires_at = models.DateTimeField()

    def __str__(self) -> str:
        return self.key
