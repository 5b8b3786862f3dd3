def test_unknown_path_gives_a_json_error(educator_client, settings):
    settings.DEBUG = False

    assert educator_client.get("/no-such-path").json()["code"] == "not_found"


def test_malformed_json_gives_a_parse_error(educator_client):
    response = educator_client.post("/actions", "{", content_type="application/json")

    assert (response.status_code, response.json()["code"]) == (400, "parse_error")


def test_invalid_value_names_its_json_key(educator_client):
    response = educator_client.post("/actions", {"centreId": "not-a-uuid"})

    assert response.json()["message"] == "centreId: Must be a valid UUID."


def test_response_carries_the_server_time(educator_client):
    assert educator_client.get("/centres")["X-Server-Time"] == "2027-02-08T23:00:00.000+00:00"
