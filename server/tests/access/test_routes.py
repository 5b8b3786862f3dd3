import re

import pytest
from django.contrib.auth.models import AnonymousUser
from django.core.files.uploadedfile import SimpleUploadedFile
from django.urls import URLResolver

from gumleaf.config.urls import urlpatterns
from tests.access.callers import Caller, map_callers
from tests.access.matrix import (
    MEMBERS,
    PUBLIC_ADMIN_ROUTES,
    ROUTES,
    classify_response,
    get_expected_outcomes,
)
from tests.action_requests import build_item

# The routes that list one report for each centre.
REPORT_ROUTES = [
    route
    for route, callers in ROUTES.items()
    if re.fullmatch("GET /[a-z-]+", route) and callers <= MEMBERS and route != "GET /capabilities"
]


def list_views(patterns, prefix="/"):
    """Yield (path, view) for each route."""
    for entry in patterns:
        if isinstance(entry, URLResolver):
            yield from list_views(entry.url_patterns, f"{prefix}{entry.pattern}")
        else:
            yield f"{prefix}{entry.pattern}", entry.callback


def list_methods(view):
    """Return the methods of an API view. A page is listed under GET alone."""
    methods = view.cls().allowed_methods if hasattr(view, "cls") else ["GET"]
    return [method for method in methods if method != "OPTIONS"]


def call_route(client, route, data):
    """Call the route with the ids of data.centre. A view ignores unknown values."""
    method, pattern = route.split()
    row_id = data.card["id"] if pattern.startswith("/actions") else data.child.id
    path = re.sub("<.*?>", str(row_id), pattern)
    scope = {"centreId": str(data.centre.id)}
    if method == "GET":
        return client.get(path, scope)
    if path == "/screenshots":
        return client.post(path, scope | {"image": SimpleUploadedFile("a.png", b"")}, "multipart")
    content = {"kind": "records", "items": [build_item("record_rest", data.child)]}
    body = scope | {"content": content, "text": "Show the ratios", "version": 1}
    return getattr(client, method.lower())(path, body)


def test_every_route_is_in_the_matrix():
    routes = {
        f"{method} {path}"
        for path, view in list_views(urlpatterns)
        for method in list_methods(view)
        if not path.startswith("/admin/")
    }

    assert routes == set(ROUTES)


@pytest.mark.parametrize("route", ROUTES)
def test_route_admits_only_its_callers(route, data):
    outcomes = map_callers(data, lambda client: classify_response(call_route(client, route, data)))

    assert outcomes == get_expected_outcomes(ROUTES[route])


@pytest.mark.parametrize(
    ("path", "row_name"),
    [
        ("/contacts", "child"),
        ("/balances", "child"),
        ("/summary", "room"),
        ("/room-status", "room"),
    ],
)
def test_row_id_without_a_centre_id_admits_the_same_callers(path, row_name, data):
    query = {f"{row_name}Id": getattr(data, row_name).id}

    outcomes = map_callers(data, lambda client: classify_response(client.get(path, query)))

    assert outcomes == get_expected_outcomes(ROUTES[f"GET {path}"])


@pytest.mark.parametrize("route", REPORT_ROUTES)
def test_all_my_centres_includes_the_centre_only_for_its_callers(route, data):
    _, path = route.split()

    is_included = map_callers(data, lambda client: str(data.centre.id) in client.get(path).text)

    assert is_included == {caller: caller in ROUTES[route] for caller in Caller}


def test_no_route_may_be_cached(manager_client, data):
    # Last, since it ends the client's session.
    routes = sorted(ROUTES, key=lambda route: route == "POST /auth/logout")

    headers = {route: call_route(manager_client, route, data)["Cache-Control"] for route in routes}

    assert [route for route, header in headers.items() if "no-store" not in header] == []


@pytest.mark.parametrize("is_signed_in", [False, True])
def test_admin_pages_redirect_anyone_but_an_administrator(rf, manager, is_signed_in):
    request = rf.get("/admin/")
    request.user = manager.user if is_signed_in else AnonymousUser()

    locations = {
        view(request).get("Location")
        for path, view in list_views(urlpatterns)
        if path.startswith("/admin/") and path not in PUBLIC_ADMIN_ROUTES
    }

    assert locations == {"/admin/login/?next=/admin/"}
