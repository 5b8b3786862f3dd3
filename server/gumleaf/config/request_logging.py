"""Log lines carry a request id, and never a request's text, query string or personal data."""

import datetime as dt
import json
import logging
import time
import traceback
import uuid
from contextvars import ContextVar

from django.http import HttpRequest, HttpResponse

from gumleaf.common.middleware import Handler

logger = logging.getLogger("gumleaf.request")
current_request_id: ContextVar[str | None] = ContextVar("request_id", default=None)


def log_requests(get_response: Handler) -> Handler:
    def handle_request(request: HttpRequest) -> HttpResponse:
        request_id = uuid.uuid4().hex
        context_token = current_request_id.set(request_id)
        started_at = time.perf_counter()
        response = get_response(request)
        response["X-Request-Id"] = request_id
        # The route stands in for the path, which can hold a child's id or a password reset token.
        logger.info(
            "%s /%s %d %.0f ms",
            request.method,
            request.resolver_match.route if request.resolver_match else "<unmatched>",
            response.status_code,
            (time.perf_counter() - started_at) * 1000,
        )
        current_request_id.reset(context_token)
        return response

    return handle_request


class JsonFormatter(logging.Formatter):
    def format(self, record: logging.LogRecord) -> str:
        entry = {
            "time": dt.datetime.fromtimestamp(record.created, dt.UTC).isoformat(),
            "level": record.levelname,
            "logger": record.name,
            "request_id": current_request_id.get(),
            "message": record.getMessage(),
        }
        if record.exc_info and (error := record.exc_info[1]):
            # The exception's message is left out: a database error quotes the row's values.
            entry["exception"] = f"{type(error).__module__}.{type(error).__qualname__}"
            entry["traceback"] = "".join(traceback.format_tb(error.__traceback__))
        return json.dumps(entry)
