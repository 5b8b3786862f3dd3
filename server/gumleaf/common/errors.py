"""Errors that the API reports. `code` is stable; `message` is shown to the user."""

from http import HTTPStatus

from inflection import camelize

from gumleaf.common.schemas import ErrorResponse, FieldError


def build_field_error(field: str, code: str, message: str) -> FieldError:
    """Return a FieldError whose snake_case field is spelled as its JSON key."""
    return FieldError(field=field and camelize(field, False), code=code, message=message)


class DomainError(Exception):
    status_code: int = HTTPStatus.BAD_REQUEST

    def __init__(self, code: str, message: str) -> None:
        super().__init__(message)
        self.code = code
        self.message = message

    def to_response(self) -> ErrorResponse:
        return ErrorResponse(code=self.code, message=self.message)


class RuleViolationError(DomainError):
    """A value breaks a business rule. On an action card it becomes an error on `field`."""

    def __init__(self, field: str, code: str, message: str) -> None:
        super().__init__(code, message)
        self.field = field

    def to_field_error(self) -> FieldError:
        return build_field_error(self.field, self.code, self.message)

    def to_response(self) -> ErrorResponse:
        return ErrorResponse(
            code=self.code, message=self.message, field_errors=[self.to_field_error()]
        )


class AccessDeniedError(DomainError):
    status_code = HTTPStatus.FORBIDDEN

    def __init__(self) -> None:
        super().__init__("access_denied", "Your account doesn't have access to that")


class ConflictError(DomainError):
    status_code = HTTPStatus.CONFLICT


class RequestTooLargeError(DomainError):
    status_code = HTTPStatus.REQUEST_ENTITY_TOO_LARGE

    def __init__(self) -> None:
        super().__init__("request_too_large", "That's too large to send.")


class ServiceUnavailableError(DomainError):
    status_code = HTTPStatus.SERVICE_UNAVAILABLE
