import json
import time
from http import HTTPStatus

from django.conf import settings
from django.core.cache import cache
from django.db.models import TextChoices
from django.http import HttpRequest, HttpResponse, HttpResponseBadRequest, JsonResponse
from django.shortcuts import redirect, render
from django.views.decorators.csrf import csrf_exempt
from django.views.decorators.http import require_POST

from dev.centre_system.models import ReceivedPayload

MODE_CACHE_KEY = "fake_centre_system_mode"
MAX_LISTED_COUNT = 200


class Mode(TextChoices):
    NORMAL = "normal", "Accept"
    ERROR = "error", "Answer 500"
    SLOW = "slow", "Answer too late"
    HTML = "html", "Answer 200 with HTML"
    REJECT = "reject", "Reject"


@csrf_exempt
@require_POST
def receive_payload(request: HttpRequest, resource: str) -> HttpResponse:
    if request.headers.get("Authorization") != f"Bearer {settings.CENTRE_SYSTEM_KEY}":
        return JsonResponse({"message": "Unknown key."}, status=HTTPStatus.UNAUTHORIZED)
    mode = cache.get(MODE_CACHE_KEY)
    if mode == Mode.ERROR:
        return HttpResponse(status=HTTPStatus.INTERNAL_SERVER_ERROR)
    if mode == Mode.HTML:
        return HttpResponse("<h1>Sign in to the guest network</h1>")
    if mode == Mode.REJECT:
        return JsonResponse(
            {"message": "The enrolment has ended."}, status=HTTPStatus.UNPROCESSABLE_ENTITY
        )

    payload, _ = ReceivedPayload.objects.get_or_create(
        idempotency_key=request.headers["Idempotency-Key"],
        defaults={"resource": resource, "body": json.loads(request.body)},
    )
    # The payload is stored first, so that a retry after the timeout has to be deduplicated.
    if mode == Mode.SLOW:
        time.sleep(settings.CENTRE_SYSTEM_TIMEOUT_SECONDS * 1.5)
    reply = {"ticketNumber": payload.ticket_number} if resource == "tickets" else {}
    return JsonResponse({"status": "accepted", **reply})


@csrf_exempt
@require_POST
def set_mode(request: HttpRequest) -> HttpResponse:
    mode = request.POST.get("mode")
    if mode not in Mode.values:
        return HttpResponseBadRequest(f"mode must be one of: {', '.join(Mode.values)}.")
    cache.set(MODE_CACHE_KEY, mode, timeout=None)
    return redirect(show_payloads)


def list_payloads(request: HttpRequest) -> JsonResponse:
    payloads = ReceivedPayload.objects.values("resource", "body")[:MAX_LISTED_COUNT]
    return JsonResponse(list(payloads), safe=False)


def show_payloads(request: HttpRequest) -> HttpResponse:
    payloads = ReceivedPayload.objects.all()[:MAX_LISTED_COUNT]
    context = {
        "rows": [(payload, _format_body(payload)) for payload in payloads],
        "modes": Mode.choices,
        "current_mode": cache.get(MODE_CACHE_KEY, Mode.NORMAL),
    }
    return render(request, "fake_centre_system/payloads.html", context)


def _format_body(payload: ReceivedPayload) -> str:
    fields = {key: value for key, value in payload.body.items() if key != "screenshotJpeg"}
    return json.dumps(fields, indent=2, ensure_ascii=False)
