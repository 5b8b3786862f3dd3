from django.utils import timezone
from drf_spectacular.utils import extend_schema, inline_serializer
from inflection import camelize
from rest_framework import serializers, status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.throttling import SimpleRateThrottle
from rest_framework.views import APIView

from gumleaf.common.serializers import get_serializer, serialize_schema
from gumleaf.sync.authentication import HasSyncKey, SyncKeyAuthentication, get_request_connection
from gumleaf.sync.batches import get_row_serializer, remove_batch, upsert_batch
from gumleaf.sync.schemas import Row, SyncBatchResult

MAX_BATCH_SIZE = 1000


class UpsertSerializer(serializers.Serializer[Row]):
    """Checks only the envelope, so that one invalid row does not fail its batch."""

    rows = serializers.ListField(max_length=MAX_BATCH_SIZE)


class SyncRemovalSerializer(serializers.Serializer[Row]):
    external_ids = serializers.ListField(
        child=serializers.CharField(max_length=100), max_length=MAX_BATCH_SIZE
    )


class SyncThrottle(SimpleRateThrottle):
    rate = "600/minute"

    def get_cache_key(self, request: Request, view: APIView) -> str:
        return f"throttle_sync_{get_request_connection(request).id}"


class SyncView(APIView):
    authentication_classes = [SyncKeyAuthentication]
    permission_classes = [HasSyncKey]
    throttle_classes = [SyncThrottle]


class HeartbeatView(SyncView):
    @extend_schema(request=None, responses={204: None})
    def post(self, request: Request) -> Response:
        """Report that the centre system has sent everything up to now."""
        connection = get_request_connection(request)
        connection.last_heartbeat_at = timezone.now()
        connection.save(update_fields=["last_heartbeat_at"])
        return Response(status=status.HTTP_204_NO_CONTENT)


class RemovalView(SyncView):
    resource_name = ""

    @extend_schema(request=SyncRemovalSerializer, responses=get_serializer(SyncBatchResult))
    def post(self, request: Request) -> Response:
        """Remove rows by external id. Children and staff are deactivated, and events voided."""
        centre = get_request_connection(request).centre
        external_ids = SyncRemovalSerializer().run_validation(request.data)["external_ids"]
        results = remove_batch(centre, self.resource_name, external_ids)
        return Response(serialize_schema(SyncBatchResult(results=results)))


def create_upsert_view(resource_name: str) -> type[SyncView]:
    """Return a class for each resource, so that the OpenAPI file documents its own rows."""
    documented_request = inline_serializer(
        f"Sync{camelize(resource_name)}Batch",
        {
            "rows": serializers.ListField(
                child=get_row_serializer(resource_name), max_length=MAX_BATCH_SIZE
            )
        },
    )

    class UpsertView(SyncView):
        @extend_schema(request=documented_request, responses=get_serializer(SyncBatchResult))
        def post(self, request: Request) -> Response:
            """Create or update rows. Valid rows are saved even when others fail."""
            centre = get_request_connection(request).centre
            rows = UpsertSerializer().run_validation(request.data)["rows"]
            results = upsert_batch(centre, resource_name, rows)
            return Response(serialize_schema(SyncBatchResult(results=results)))

    return UpsertView
