from http import HTTPStatus

from django.db import DatabaseError, connection
from django.http import HttpRequest, HttpResponse, JsonResponse

from gumleaf.common.middleware import Handler


def answer_health_checks(get_response: Handler) -> Handler:
    """Answer probes ahead of the host and HTTPS checks, since they call a machine's own address."""

    def handle_request(request: HttpRequest) -> HttpResponse:
        if request.path == "/health/live":
            return JsonResponse({"status": "ok"})
        if request.path == "/health/ready":
            return _check_readiness()
        return get_response(request)

    return handle_request


def _check_readiness() -> JsonResponse:
    # Redis is not checked: reads and saves work without it, so the machine should stay in service.
    try:
        with connection.cursor() as cursor:
            cursor.execute("SELECT 1")
    except DatabaseError:
        return JsonResponse(
            {"status": "database_unavailable"}, status=HTTPStatus.SERVICE_UNAVAILABLE
        )
    return JsonResponse({"status": "ok"})
