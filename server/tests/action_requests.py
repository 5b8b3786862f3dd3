"""Calls the actions API as the app does. Cards are the JSON that the API returns."""


def build_item(tool, child=None, *, item=None, **arguments):
    """Return a record input. `item` holds its fields other than arguments."""
    if child is not None:
        arguments["childId"] = str(child.id)
    return {"arguments": {"tool": tool, **arguments}, **(item or {})}


def build_room_items(tool, children, **arguments):
    return [build_item(tool, child, item={"isWholeRoom": True}, **arguments) for child in children]


def post_records(client, centre, *items):
    body = {"centreId": str(centre.id), "content": {"kind": "records", "items": items}}
    return client.post("/actions", body)


def propose_records(client, centre, *items):
    response = post_records(client, centre, *items)
    assert response.status_code == 201, response.json()
    return response.json()


def patch_records(client, card, *items):
    return client.patch(f"/actions/{card['id']}", {"content": {"kind": "records", "items": items}})


def post_confirm(client, card, selected_items=None):
    body = {"version": card["version"]}
    if selected_items is not None:
        body["selectedItemIds"] = [item["id"] for item in selected_items]
    return client.post(f"/actions/{card['id']}/confirm", body)


def post_cancel(client, card):
    return client.post(f"/actions/{card['id']}/cancel")


def save_records(client, centre, *items):
    card = post_confirm(client, propose_records(client, centre, *items)).json()
    assert card["state"] == "done", card
    return card


def get_items(card):
    return card["content"]["items"]


def get_field_errors(card):
    """Return (field, code) for every field error on the card."""
    return [
        (error["field"], error["code"]) for item in get_items(card) for error in item["fieldErrors"]
    ]


def get_error_message(card):
    [error] = [error for item in get_items(card) for error in item["fieldErrors"]]
    return error["message"]


def get_notes(card):
    return card["content"]["notes"] + [note for item in get_items(card) for note in item["notes"]]


def get_note_codes(card):
    return [note["code"] for note in get_notes(card)]
