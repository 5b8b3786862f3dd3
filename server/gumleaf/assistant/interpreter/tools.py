"""The names of the tools that the interpreter can call."""

from enum import StrEnum, auto


class Tool(StrEnum):
    SIGN_IN_CHILD = auto()
    SIGN_OUT_CHILD = auto()
    MOVE_CHILD = auto()
    MARK_CHILD_ABSENT = auto()
    RECORD_CHILD_RETURN = auto()
    RECORD_NAPPY = auto()
    RECORD_TOILET = auto()
    START_SLEEP = auto()
    END_SLEEP = auto()
    RECORD_REST = auto()
    RECORD_SLEEP_CHECK = auto()
    RECORD_MEAL = auto()
    RECORD_BOTTLE = auto()
    RECORD_SUNSCREEN = auto()
    RECORD_HEADCOUNT = auto()
    VOID_RECORD = auto()
    UPDATE_RECORD = auto()
    SIGN_IN_STAFF = auto()
    SIGN_OUT_STAFF = auto()
    START_BREAK = auto()
    END_BREAK = auto()
    MOVE_STAFF = auto()
    SET_RESPONSIBLE_PERSON = auto()
    CREATE_MESSAGE_DRAFT = auto()
    CREATE_INCIDENT_DRAFT = auto()
    CREATE_TICKET = auto()

    GET_RATIOS = auto()
    CHECK_BREAK_COVERAGE = auto()
    GET_RESPONSIBLE_PERSON = auto()
    GET_BRIEFING = auto()
    GET_ROOM_SUMMARY = auto()
    GET_ATTENDANCE = auto()
    GET_DUE_CARE_TASKS = auto()
    GET_CHILD_STATUS = auto()
    GET_HEALTH_ALERTS = auto()
    GET_ROSTER = auto()
    GET_TEAM = auto()
    GET_CONTACTS = auto()
    GET_BALANCE = auto()
    SEARCH_HELP = auto()
    LIST_CAPABILITIES = auto()
    SWITCH_CENTRE = auto()


CARE_TOOLS = frozenset(
    {
        Tool.RECORD_NAPPY,
        Tool.RECORD_TOILET,
        Tool.START_SLEEP,
        Tool.END_SLEEP,
        Tool.RECORD_REST,
        Tool.RECORD_SLEEP_CHECK,
        Tool.RECORD_MEAL,
        Tool.RECORD_BOTTLE,
        Tool.RECORD_SUNSCREEN,
    }
)
ATTENDANCE_TOOLS = frozenset(
    {
        Tool.SIGN_IN_CHILD,
        Tool.SIGN_OUT_CHILD,
        Tool.MOVE_CHILD,
        Tool.MARK_CHILD_ABSENT,
        Tool.RECORD_CHILD_RETURN,
    }
)
STAFF_TOOLS = frozenset(
    {
        Tool.SIGN_IN_STAFF,
        Tool.SIGN_OUT_STAFF,
        Tool.START_BREAK,
        Tool.END_BREAK,
        Tool.MOVE_STAFF,
        Tool.SET_RESPONSIBLE_PERSON,
    }
)
DRAFT_TOOLS = frozenset({Tool.CREATE_MESSAGE_DRAFT, Tool.CREATE_INCIDENT_DRAFT, Tool.CREATE_TICKET})
RECORD_EDIT_TOOLS = frozenset({Tool.VOID_RECORD, Tool.UPDATE_RECORD})
CHILD_RECORD_TOOLS = CARE_TOOLS | ATTENDANCE_TOOLS
FREE_TEXT_TOOLS = DRAFT_TOOLS | {Tool.SEARCH_HELP}
RECORD_TOOLS = CHILD_RECORD_TOOLS | STAFF_TOOLS | {Tool.RECORD_HEADCOUNT}
WRITE_TOOLS = RECORD_TOOLS | DRAFT_TOOLS | RECORD_EDIT_TOOLS
READ_TOOLS = frozenset(Tool) - WRITE_TOOLS
