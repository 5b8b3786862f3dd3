import pytest
from rest_framework.test import APIClient

pytestmark = pytest.mark.django_db


def post_body(body, content_type="application/json"):
    """Post to a route that needs no session, since anyone can reach its parser."""
    response = APIClient().generic("POST", "/auth/login", body, content_type)
    return response.status_code, response.json()["code"]


@pytest.mark.parametrize("depth", [100, 600, 100_000])
def test_deeply_nested_body_is_refused(depth):
    assert post_body("[" * depth + "]" * depth) == (400, "parse_error")


@pytest.mark.parametrize("body", [b"{", b"\xff\xfe", b'{"a": NaN}', b"9" * 5000])
def test_malformed_body_is_refused(body):
    assert post_body(body) == (400, "parse_error")


@pytest.mark.parametrize("body", ["null", "[]", '"text"', "1"])
def test_body_that_is_not_an_object_is_refused(body):
    assert post_body(body) == (400, "invalid_request")


def test_charset_that_is_not_a_text_encoding_is_refused():
    status_code, _ = post_body("{}", "application/json; charset=zlib")

    assert status_code == 400
