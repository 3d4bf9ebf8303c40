import pytest
from django.db import OperationalError, connection

from tests.client import create_client

pytestmark = pytest.mark.django_db


def test_unreachable_redis_gives_503():
    response = create_client().get("/health")

    assert (response.status_code, response.json()) == (503, {"database": True, "redis": False})


def test_failing_database_is_reported():
    def fail_query(*args):
        raise OperationalError("disk I/O error")

    with connection.execute_wrapper(fail_query):
        response = create_client().get("/health")

    assert response.json()["database"] is False
