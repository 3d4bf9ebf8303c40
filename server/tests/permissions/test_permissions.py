import pytest
from django.urls import URLResolver, get_resolver

from core import health
from tests.client import create_client
from tests.permissions.table import EVERYONE, World, load_rows

ROWS = load_rows()


def list_routes(patterns, prefix="/"):
    for pattern in patterns:
        route = f"{prefix}{pattern.pattern}"
        if isinstance(pattern, URLResolver):
            yield from list_routes(pattern.url_patterns, route)
            continue
        for method in ["get", "post", "put", "patch", "delete"]:
            if hasattr(pattern.callback.view_class, method):
                yield method.upper(), route


def test_every_route_has_a_row():
    routes = set(list_routes(get_resolver().url_patterns))

    assert {(row.method, row.route) for row in ROWS} == routes


@pytest.mark.django_db
@pytest.mark.parametrize("viewer", EVERYONE)
@pytest.mark.parametrize("row", ROWS, ids=lambda row: f"{row.method} {row.route}")
def test_route_answers_viewer_as_the_table_says(row, viewer, monkeypatch):
    monkeypatch.setattr(health, "is_redis_available", lambda: True)
    world = World()
    call = row.build_call(world)
    send_request = getattr(create_client(getattr(world, viewer)), row.method.lower())

    response = send_request(call.path or row.route, call.data, format=call.format)

    assert response.status_code in row.get_expected_statuses(viewer), getattr(response, "data", "")
