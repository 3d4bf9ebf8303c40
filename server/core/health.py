from functools import cache
from typing import Any

import redis
from django.conf import settings
from django.db import DatabaseError, connection
from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView


class HealthSerializer(serializers.Serializer[Any]):
    database = serializers.BooleanField()
    redis = serializers.BooleanField()


@cache
def get_redis_client() -> redis.Redis:
    return redis.Redis.from_url(settings.REDIS_URL, socket_timeout=1, socket_connect_timeout=1)


def is_redis_available() -> bool:
    try:
        return bool(get_redis_client().ping())
    except redis.RedisError:
        return False


def is_database_available() -> bool:
    try:
        with connection.cursor() as cursor:
            cursor.execute("SELECT 1 FROM django_migrations LIMIT 1")
    except DatabaseError:
        return False
    return True


class HealthView(APIView):
    authentication_classes = []
    permission_classes = []

    @extend_schema(responses={200: HealthSerializer, 503: HealthSerializer})
    def get(self, request: Request) -> Response:
        """Reply 200 when the database and Redis both answer, and 503 otherwise."""
        checks = {"database": is_database_available(), "redis": is_redis_available()}
        return Response(checks, status=200 if all(checks.values()) else 503)
