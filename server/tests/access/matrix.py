"""Who may use each route, socket and tool. A new one fails the tests until it is listed here.

The sets are written out, not read from the permission table, so that they check that table.
"""

from gumleaf.sync.urls import urlpatterns as sync_urlpatterns
from tests.access.callers import Caller

ALLOWED, FORBIDDEN, UNAUTHENTICATED = "allowed", "forbidden", "unauthenticated"

EVERYONE = frozenset(Caller)
CENTRE_SYSTEM = {Caller.SYNC_KEY}
FINANCIAL = {Caller.FINANCIAL_EDUCATOR, Caller.FINANCIAL_MANAGER, Caller.OTHER_USER}
MANAGERS = {
    Caller.MANAGER,
    Caller.FINANCIAL_MANAGER,
    Caller.MANAGER_HERE_EDUCATOR_ELSEWHERE,
    Caller.OTHER_USER,
}
LEADERS = MANAGERS | {Caller.ROOM_LEADER}
MEMBERS = LEADERS | {
    Caller.EDUCATOR,
    Caller.FINANCIAL_EDUCATOR,
    Caller.EDUCATOR_HERE_MANAGER_ELSEWHERE,
}
OWNER = MEMBERS - {Caller.OTHER_USER}
SIGNED_IN = MEMBERS | {Caller.FORMER_MEMBER, Caller.OTHER_CENTRE_MANAGER}

ROUTES = {
    "GET /": EVERYONE,
    "POST /auth/login": EVERYONE,
    "POST /auth/verify": EVERYONE,
    "POST /auth/resend": EVERYONE,
    "POST /auth/password-reset": EVERYONE,
    "GET /password/reset": EVERYONE,
    "GET /password/sent": EVERYONE,
    "GET /password/choose/<uidb64>/<token>": EVERYONE,
    "GET /password/saved": EVERYONE,
    "GET /guide": EVERYONE,
    "GET /guide/<slug:slug>": EVERYONE,
    "POST /auth/logout": SIGNED_IN,
    "GET /me": SIGNED_IN,
    "PATCH /me": SIGNED_IN,
    "GET /centres": SIGNED_IN,
    "GET /chat/messages": SIGNED_IN,
    "POST /transcriptions": SIGNED_IN,
    "GET /help/search": SIGNED_IN,
    "GET /help/articles": SIGNED_IN,
    "POST /chat": MEMBERS,
    "GET /capabilities": MEMBERS,
    "POST /actions": MEMBERS,
    "POST /screenshots": MEMBERS,
    "GET /ratios": MEMBERS,
    "GET /roster": MEMBERS,
    "GET /briefing": MEMBERS,
    "GET /room-status": MEMBERS,
    "GET /children/<uuid:pk>/status": MEMBERS,
    "GET /contacts": MEMBERS,
    "GET /emergency-roll": MEMBERS,
    "GET /summary": LEADERS,
    "GET /team": MANAGERS,
    "GET /balances": FINANCIAL,
    "GET /actions/<uuid:pk>": OWNER,
    "PATCH /actions/<uuid:pk>": OWNER,
    "POST /actions/<uuid:pk>/confirm": OWNER,
    "POST /actions/<uuid:pk>/cancel": OWNER,
    "POST /actions/<uuid:pk>/undo": OWNER,
    **{f"POST /{route.pattern}": CENTRE_SYSTEM for route in sync_urlpatterns},
}

# Every other page of the admin site needs an administrator.
PUBLIC_ADMIN_ROUTES = {"/admin/login/", "/admin/login/code/"}

# Who receives the centre's events.
SOCKETS = {"/events": MEMBERS}

TOOLS = {
    "sign_in_child": MEMBERS,
    "sign_out_child": MEMBERS,
    "move_child": MEMBERS,
    "mark_child_absent": MEMBERS,
    "record_child_return": MEMBERS,
    "record_nappy": MEMBERS,
    "record_toilet": MEMBERS,
    "start_sleep": MEMBERS,
    "end_sleep": MEMBERS,
    "record_rest": MEMBERS,
    "record_sleep_check": MEMBERS,
    "record_meal": MEMBERS,
    "record_bottle": MEMBERS,
    "record_sunscreen": MEMBERS,
    "record_headcount": MEMBERS,
    "record_emergency_roll": MEMBERS,
    "void_record": MEMBERS,
    "update_record": MEMBERS,
    "sign_in_staff": MEMBERS,
    "sign_out_staff": MEMBERS,
    "start_break": MEMBERS,
    "end_break": MEMBERS,
    "move_staff": MEMBERS,
    "set_responsible_person": MEMBERS,
    "create_incident_draft": MEMBERS,
    "create_ticket": MEMBERS,
    "create_message_draft": LEADERS,
    "get_ratios": MEMBERS,
    "check_break_coverage": MEMBERS,
    "get_responsible_person": MEMBERS,
    "get_briefing": MEMBERS,
    "get_attendance": MEMBERS,
    "get_due_care_tasks": MEMBERS,
    "get_child_status": MEMBERS,
    "get_health_alerts": MEMBERS,
    "get_roster": MEMBERS,
    "get_contacts": MEMBERS,
    "search_help": MEMBERS,
    "list_capabilities": MEMBERS,
    "switch_centre": MEMBERS,
    "get_room_summary": LEADERS,
    "get_team": MANAGERS,
    "get_balance": FINANCIAL,
}

# A manager's briefing covers every room and colleague, so it needs more than the tool does.
STORED_REPLIES = TOOLS | {"get_briefing": MANAGERS}


def get_expected_outcomes(permitted_callers):
    authenticated_callers = CENTRE_SYSTEM if permitted_callers == CENTRE_SYSTEM else SIGNED_IN
    return (
        dict.fromkeys(Caller, UNAUTHENTICATED)
        | dict.fromkeys(authenticated_callers, FORBIDDEN)
        | dict.fromkeys(permitted_callers, ALLOWED)
    )


def classify_response(response):
    assert response.status_code not in (404, 405, 500), response.content
    return {401: UNAUTHENTICATED, 403: FORBIDDEN}.get(response.status_code, ALLOWED)
