from collections.abc import Callable

from django.http import HttpRequest, HttpResponse
from django.utils import timezone

Handler = Callable[[HttpRequest], HttpResponse]


def disable_caching(get_response: Handler) -> Handler:
    """Keep responses out of the phone's HTTP cache, which would outlive a sign-out."""

    def handle_request(request: HttpRequest) -> HttpResponse:
        response = get_response(request)
        response.setdefault("Cache-Control", "no-store")
        return response

    return handle_request


def add_server_time_header(get_response: Handler) -> Handler:
    """Set X-Server-Time, from which the app corrects the device's clock skew."""

    def handle_request(request: HttpRequest) -> HttpResponse:
        response = get_response(request)
        response["X-Server-Time"] = timezone.now().isoformat(timespec="milliseconds")
        return response

    return handle_request
