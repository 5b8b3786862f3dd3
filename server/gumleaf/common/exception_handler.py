"""Renders every error as an ErrorResponse."""

import logging
from collections.abc import Iterator
from http import HTTPStatus
from typing import Any

from django.db import InterfaceError, OperationalError
from django.http import HttpRequest, JsonResponse
from djangorestframework_camel_case.util import camelize
from rest_framework import exceptions
from rest_framework.response import Response
from rest_framework.views import exception_handler

from gumleaf.common.database import replace_broken_connections
from gumleaf.common.errors import (
    AccessDeniedError,
    DomainError,
    ServiceUnavailableError,
    build_field_error,
)
from gumleaf.common.schemas import ErrorResponse, FieldError
from gumleaf.common.serializers import serialize_schema

logger = logging.getLogger(__name__)


def handle_exception(exception: Exception, context: dict[str, Any]) -> Response | None:
    if isinstance(exception, exceptions.PermissionDenied):
        exception = AccessDeniedError()
    if isinstance(exception, InterfaceError | OperationalError):
        logger.error("A database operation failed.", exc_info=exception)
        replace_broken_connections()
        exception = ServiceUnavailableError(
            "database_unavailable", "Gumleaf is unavailable for a moment. Try again."
        )
    if isinstance(exception, DomainError):
        return Response(serialize_schema(exception.to_response()), status=exception.status_code)

    response = exception_handler(exception, context)
    if response is not None:
        response.data = serialize_schema(_describe_api_exception(exception, response))
    return response


def flatten_field_errors(detail: Any, path: tuple[str, ...] = ()) -> Iterator[FieldError]:
    """Yield a FieldError with a dotted path for each message in a ValidationError's detail."""
    if isinstance(detail, dict):
        for key, value in detail.items():
            yield from flatten_field_errors(value, (*path, str(key)))
    elif isinstance(detail, list):
        for index, value in enumerate(detail):
            is_message = isinstance(value, str)
            yield from flatten_field_errors(value, path if is_message else (*path, str(index)))
    else:
        yield build_field_error(".".join(path), detail.code, str(detail))


def _describe_api_exception(exception: Exception, response: Response) -> ErrorResponse:
    if isinstance(exception, exceptions.ValidationError):
        field_errors = list(flatten_field_errors(exception.detail))
        first = field_errors[0]
        return ErrorResponse(
            code="invalid_request",
            message=f"{first.field}: {first.message}" if first.field else first.message,
            field_errors=field_errors,
        )
    if isinstance(exception, exceptions.Throttled):
        return ErrorResponse(
            code="throttled",
            message="Too many requests. Wait a moment, then try again.",
            retry_after_seconds=int(response.get("Retry-After", "0")),
        )
    detail = response.data["detail"]
    return ErrorResponse(code=detail.code, message=str(detail))


def render_bad_request(request: HttpRequest, exception: Exception) -> JsonResponse:
    return render_error(
        HTTPStatus.BAD_REQUEST, "bad_request", "The request is malformed or too large."
    )


def render_not_found(request: HttpRequest, exception: Exception) -> JsonResponse:
    return render_error(HTTPStatus.NOT_FOUND, "not_found", "Not found.")


def render_server_error(request: HttpRequest) -> JsonResponse:
    return render_error(
        HTTPStatus.INTERNAL_SERVER_ERROR, "server_error", "Something went wrong. Try again."
    )


def render_error(status: int, code: str, message: str) -> JsonResponse:
    data = serialize_schema(ErrorResponse(code=code, message=message))
    return JsonResponse(camelize(data), status=status)
