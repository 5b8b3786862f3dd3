from gumleaf.assistant.cards import CapabilitiesCard, HelpCard, Suggestion
from gumleaf.assistant.examples import load_example_context
from gumleaf.assistant.interpreter import Tool
from gumleaf.assistant.reads.definition import ReadRequest
from gumleaf.assistant.reply import Reply
from gumleaf.assistant.schemas import CentreSelection
from gumleaf.assistant.starters import list_starters
from gumleaf.help_guide.selectors import answer_question

CAPABILITIES_TEXT = (
    "I can record attendance and care, check ratios and rosters, find contacts, "
    "draft incident reports and answer how-to questions."
)


def answer_help(request: ReadRequest) -> Reply:
    answer = answer_question(request.call.text or request.text)
    return Reply(lines=[answer.summary], cards=[HelpCard(answer=answer)])


def answer_capabilities(request: ReadRequest) -> Reply:
    examples = list_starters(load_example_context(request.scope), request.scope)
    return Reply(lines=[CAPABILITIES_TEXT], cards=[CapabilitiesCard(examples=examples)])


def answer_centre_switch(request: ReadRequest) -> Reply:
    """The selected centre is the app's state, so the reply only tells the app to change it."""
    all_centres = [membership.centre for membership in request.scope.all_memberships]
    if len(all_centres) == 1:
        return Reply(lines=[f"{all_centres[0].name} is the only centre on your account."])
    if request.call.all_centres:
        return Reply(
            lines=["Switched to all your centres."],
            centre_selection=CentreSelection(centre_id=None),
        )
    if request.call.centre and request.call.centre.id:
        centre = request.centres[0]
        verb = "You're already at" if centre == request.scope.selected_centre else "Switched to"
        return Reply(
            lines=[f"{verb} {centre.name}."], centre_selection=CentreSelection(centre_id=centre.id)
        )
    return Reply(
        lines=["Which centre?"],
        suggestions=[
            Suggestion(label=centre.name, text=f"Switch to {centre.name}", tool=Tool.SWITCH_CENTRE)
            for centre in all_centres
        ],
    )
