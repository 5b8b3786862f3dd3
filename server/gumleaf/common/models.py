import copy
import uuid
from typing import ClassVar, Self, TypeVar

from django.conf import settings
from django.db import models
from django.utils import timezone

ModelT = TypeVar("ModelT", bound=models.Model)


class BaseModel(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    created_at = models.DateTimeField(default=timezone.now, editable=False)

    class Meta:
        abstract = True


class CentreOwnedModel(BaseModel):
    """A row that only members of its centre may read."""

    centre = models.ForeignKey("centres.Centre", models.PROTECT, related_name="+")

    class Meta:
        abstract = True


class SyncedModel(CentreOwnedModel):
    """A row that the centre system may own, identified there by external_id."""

    external_id = models.CharField(max_length=100, blank=True)

    class Meta:
        abstract = True
        constraints: ClassVar[list[models.BaseConstraint]] = [
            models.UniqueConstraint(
                fields=["centre", "external_id"],
                condition=~models.Q(external_id=""),
                name="%(class)s_unique_external_id",
            )
        ]


class RecordSource(models.TextChoices):
    APP = "app"
    CENTRE_SYSTEM = "centreSystem"


class UnvoidedManager(models.Manager[ModelT]):
    def get_queryset(self) -> models.QuerySet[ModelT]:
        return super().get_queryset().filter(voided_at=None)


class Record(CentreOwnedModel):
    """An event with its stated time (occurred_at) and entry time (created_at).

    A record is voided, never deleted. `objects` excludes voided rows.
    """

    date = models.DateField(help_text="The date of occurred_at in the centre's timezone.")
    occurred_at = models.DateTimeField()
    source = models.CharField(max_length=20, choices=RecordSource, default=RecordSource.APP)
    recorded_by = models.ForeignKey(
        settings.AUTH_USER_MODEL,
        models.PROTECT,
        null=True,
        blank=True,
        related_name="+",
        db_index=False,
    )
    voided_at = models.DateTimeField(null=True, blank=True)
    voided_by = models.ForeignKey(
        settings.AUTH_USER_MODEL,
        models.PROTECT,
        null=True,
        blank=True,
        related_name="+",
        db_index=False,
    )
    external_id = models.CharField(max_length=100, blank=True)

    objects: ClassVar[models.Manager[Self]] = UnvoidedManager()
    all_objects: ClassVar[models.Manager[Self]] = models.Manager()

    class Meta:
        abstract = True

    @property
    def author_name(self) -> str:
        return str(self.recorded_by) if self.recorded_by else "the centre system"

    def mark_voided(self, voided_by_id: uuid.UUID | None) -> None:
        self.voided_at = timezone.now()
        self.voided_by_id = voided_by_id
        self.save(update_fields=["voided_at", "voided_by"])

    def copy_for_correction(self, corrected_by_id: uuid.UUID) -> Self:
        """Return an unsaved copy. external_id stays on the original, so a sync cannot revive it."""
        replacement = copy.copy(self)
        replacement._state.adding = True
        replacement.id = uuid.uuid4()
        replacement.created_at = timezone.now()
        replacement.source = RecordSource.APP
        replacement.recorded_by_id = corrected_by_id
        replacement.external_id = ""
        return replacement
