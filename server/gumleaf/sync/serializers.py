"""One serializer for each resource's rows, shared by the sync API and file imports."""

from django.core.validators import validate_email
from rest_framework import serializers

from gumleaf.accounts.models import LoginKind, Role
from gumleaf.families.models import HealthAlertKind
from gumleaf.sync.fields import (
    DayFirstDateField,
    DollarsField,
    LabelledChoiceField,
    LocalTimeField,
    OptionalTextField,
    PhoneField,
    YesNoField,
)
from gumleaf.sync.schemas import Row

ROLE_SYNONYMS = {
    "Assistant": Role.EDUCATOR,
    "Assistant educator": Role.EDUCATOR,
    "Casual": Role.EDUCATOR,
    "Early childhood teacher": Role.EDUCATOR,
    "ECT": Role.EDUCATOR,
    "Teacher": Role.EDUCATOR,
    "Trainee": Role.EDUCATOR,
    "Centre director": Role.MANAGER,
    "Centre manager": Role.MANAGER,
    "Director": Role.MANAGER,
    "Lead educator": Role.ROOM_LEADER,
}
ALERT_KIND_SYNONYMS = {
    "Allergies": HealthAlertKind.ALLERGY,
    "Anaphylaxis": HealthAlertKind.ALLERGY,
    "Dietary requirement": HealthAlertKind.DIETARY,
    "Medical condition": HealthAlertKind.MEDICAL,
}


class RowSerializer(serializers.Serializer[Row]):
    external_id = OptionalTextField(help_text="The row's id in the centre system.")


class ChildReferenceMixin(serializers.Serializer[Row]):
    child_external_id = OptionalTextField()
    child_name = OptionalTextField(121, help_text="The full name, used without childExternalId.")
    child_date_of_birth = DayFirstDateField(required=False, allow_null=True)


class StaffReferenceMixin(serializers.Serializer[Row]):
    staff_external_id = OptionalTextField()
    staff_email = OptionalTextField(254)
    staff_name = OptionalTextField()


class SyncChildSerializer(RowSerializer):
    first_name = serializers.CharField(max_length=60)
    last_name = serializers.CharField(max_length=60)
    date_of_birth = DayFirstDateField()
    room = serializers.CharField(max_length=100, help_text="The room's external id or name.")
    preferred_name = OptionalTextField(60)
    school_start_date = DayFirstDateField(required=False, allow_null=True)
    usual_arrival = LocalTimeField(source="enrolled_arrive", required=False, allow_null=True)
    usual_departure = LocalTimeField(source="enrolled_leave", required=False, allow_null=True)
    allergies = OptionalTextField(200)
    medical_conditions = OptionalTextField(200)
    dietary_needs = OptionalTextField(200)
    is_active = YesNoField()


class SyncContactSerializer(RowSerializer, ChildReferenceMixin):
    name = serializers.CharField(max_length=100)
    relation = serializers.CharField(max_length=40)
    phone = PhoneField()
    email = OptionalTextField(254, validators=[validate_email])
    is_parent = YesNoField(help_text="Defaults to whether relation is a parent or guardian.")
    is_emergency = YesNoField()
    can_collect = YesNoField(help_text="Left out of a new contact, it follows isParent.")
    collection_restriction = OptionalTextField(300)


class SyncHealthAlertSerializer(RowSerializer, ChildReferenceMixin):
    kind = LabelledChoiceField(HealthAlertKind, ALERT_KIND_SYNONYMS)
    title = serializers.CharField(max_length=200)
    instructions = OptionalTextField(2000)


class SyncBookingSerializer(RowSerializer, ChildReferenceMixin):
    date = DayFirstDateField()
    room = OptionalTextField(help_text="Defaults to the child's room.")


class SyncBalanceSerializer(RowSerializer, ChildReferenceMixin):
    name = serializers.CharField(max_length=100)
    balance = DollarsField(source="balance_cents", help_text="Dollars owing. A credit is negative.")


class SyncStaffMemberSerializer(RowSerializer):
    name = serializers.CharField(source="display_name", max_length=100)
    email = serializers.EmailField(max_length=254)
    mobile = PhoneField()
    role = LabelledChoiceField(Role, ROLE_SYNONYMS, required=False, allow_null=True)
    financial_access = YesNoField()
    room = OptionalTextField()
    login_kind = LabelledChoiceField(LoginKind, required=False, allow_null=True)
    is_active = YesNoField()


class SyncShiftSerializer(RowSerializer, StaffReferenceMixin):
    date = DayFirstDateField()
    start_time = LocalTimeField()
    end_time = LocalTimeField()
    room = serializers.CharField(
        max_length=100, allow_null=True, help_text="Null for non-contact time."
    )


class SyncLeaveSerializer(RowSerializer, StaffReferenceMixin):
    starts_on = DayFirstDateField()
    ends_on = DayFirstDateField()
    type = OptionalTextField(60)


class SyncCertificateSerializer(RowSerializer, StaffReferenceMixin):
    kind = serializers.CharField(max_length=100)
    expires_on = DayFirstDateField()
