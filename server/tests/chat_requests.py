"""Calls the chat API as the app does. A reply is the JSON that it returns."""

from tests.action_requests import get_items, post_confirm

REFUSAL = "Your account doesn't have access to that"


def post_chat(client, text, centre=None, **body):
    return client.post("/chat", {"text": text, "centreId": centre and str(centre.id), **body})


def send_request(client, text, centre=None, **body):
    response = post_chat(client, text, centre, **body)
    assert response.status_code == 200, response.json()
    return response.json()


def list_history(client, **query):
    return client.get("/chat/messages", query).json()["messages"]


def get_action(reply):
    actions = [card["action"] for card in reply["cards"] if card["type"] == "action"]
    assert len(actions) == 1, reply
    return actions[0]


def get_item(reply):
    [item] = get_items(get_action(reply))
    return item


def get_ticks(reply):
    """Map the name of each item's subject to whether it is ticked."""
    return {item["subject"]["name"]: item["isSelected"] for item in get_items(get_action(reply))}


def list_item_values(reply, name):
    """Return (first name, the value of argument `name`) for each item."""
    return [
        (item["subject"]["name"].split()[0], item["arguments"].get(name))
        for item in get_items(get_action(reply))
    ]


def confirm_reply(client, reply):
    card = post_confirm(client, get_action(reply)).json()
    assert card["state"] == "done", card
    return card
