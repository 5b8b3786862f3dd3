"""Separates an excepted child's own record from the whole-room record around it."""

from dataclasses import replace

from gumleaf.assistant.interpreter.annotation.concepts import collect_concepts, get_concept_group
from gumleaf.assistant.interpreter.annotation.exclusions import has_room_target
from gumleaf.assistant.interpreter.annotation.name_lists import find_name_lists
from gumleaf.assistant.interpreter.clauses.clause import Clause
from gumleaf.assistant.interpreter.tokens import Kind, Mood, Tokens, has_kind
from gumleaf.assistant.interpreter.tools import Tool
from gumleaf.assistant.interpreter.vocabulary import skip_words

ATTRIBUTES_BY_TOOL = {
    Tool.RECORD_NAPPY: "detail",
    Tool.RECORD_TOILET: "detail",
    Tool.RECORD_MEAL: "meal_portion",
}


def states_value(tokens: Tokens, tool: Tool) -> bool:
    if tool is Tool.RECORD_BOTTLE:
        return has_kind(tokens, Kind.AMOUNT, Kind.NUMBER)
    cues = get_concept_group(ATTRIBUTES_BY_TOOL.get(tool, "")) & get_concept_group("value")
    return not cues.isdisjoint(collect_concepts(tokens, Mood.ASSERTED))


def split_exception(clause: Clause) -> list[Clause]:
    """Cut "all wet except Leo was dry" after the name, since each part states a value."""
    tokens, tool = clause.tokens, clause.tool
    excluded_lists = [each for each in find_name_lists(tokens) if tokens[each[0]].is_excluded]
    if tool is None or len(excluded_lists) != 1:
        return [clause]
    index = skip_words(tokens, excluded_lists[0][-1] + 1, "name_suffix")
    room_part, own_part = tokens[:index], tokens[index:]
    is_own_record = states_value(own_part, tool) and not has_room_target(own_part)
    if not (is_own_record and has_room_target(room_part) and states_value(room_part, tool)):
        return [clause]
    return [replace(clause, tokens=room_part), replace(clause, tokens=own_part, is_elliptical=True)]
