import pytest
from rest_framework.exceptions import ValidationError

from core.errors import convert_to_refusal
from games import views as game_views
from tests.client import create_client
from tests.factories.players import PlayerFactory


def test_nested_field_error_gets_a_dotted_path():
    error = ValidationError({"game_entries": [{}, {"rank_tier": ["Pick a rank."]}]})

    assert convert_to_refusal(error).fields == {"game_entries.1.rank_tier": "Pick a rank."}


def test_object_error_becomes_the_message():
    refusal = convert_to_refusal(ValidationError({"non_field_errors": ["Pick one of the two."]}))

    assert (refusal.message, refusal.fields) == ("Pick one of the two.", {})


def test_unknown_route_gets_a_refusal_body():
    response = create_client().get("/no-such-route")

    assert (response.status_code, response.json()["code"]) == (404, "not_found")


def test_malformed_json_gets_a_refusal_body():
    response = create_client().post("/auth/code/request", "{", content_type="application/json")

    assert (response.status_code, response.json()["code"]) == (400, "parse_error")


@pytest.mark.django_db
def test_server_fault_gets_a_refusal_body_without_details(monkeypatch):
    def raise_fault(*args):
        raise RuntimeError("internal detail")

    monkeypatch.setattr(game_views, "paginate", raise_fault)
    client = create_client(PlayerFactory())
    client.raise_request_exception = False

    response = client.get("/games")

    assert (response.status_code, response.json()["code"]) == (500, "server_error")
    assert "internal detail" not in response.text


@pytest.mark.django_db
def test_refusal_can_quote_a_lone_surrogate():
    body = r'{"token": "abc", "platform": "\ud800"}'

    response = create_client(PlayerFactory()).post(
        "/devices", body, content_type="application/json"
    )

    assert response.json()["fields"] == {"platform": '"?" is not a valid choice.'}
