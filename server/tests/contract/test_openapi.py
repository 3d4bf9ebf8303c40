"""Schemathesis over openapi.yaml, as each role: no 5xx, and no reply outside the schema.

Each operation's row in the permission table supplies real ids and a valid body. For a longer run,
which adds every boundary value, set FUZZ_EXAMPLES and optionally FUZZ_SEED.
"""

import json
import os
import re

import pytest
import schemathesis
from django.conf import settings
from django.core.signals import request_finished, request_started
from django.core.wsgi import get_wsgi_application
from django.db import close_old_connections, transaction
from django.test import TestCase
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from core import health
from core.encoding import encode_json
from core.rate_limits import get_shared_limiter
from tests.client import create_token
from tests.permissions.table import World, load_rows

ROLES = [
    "signed_out",
    "not_onboarded",
    "player",
    "pending_recruiter",
    "verified_recruiter",
    "organizer",
]
CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]
WSGI_ENVIRON = {"REMOTE_ADDR": "127.0.0.1"}
PATH_PARAMETER_PATTERN = re.compile(r"<[^>]+>|\{[^}]+\}")

config = schemathesis.Config.from_dict(
    {
        "seed": int(os.environ.get("FUZZ_SEED", 1)),
        "generation": {"max-examples": int(os.environ.get("FUZZ_EXAMPLES", 4)), "database": "none"},
        "phases": {
            "coverage": {"enabled": "FUZZ_EXAMPLES" in os.environ, "unexpected-methods": []}
        },
        "suppress-health-check": ["all"],
    }
)
schema = schemathesis.openapi.from_path(settings.BASE_DIR / "openapi.yaml", config=config)


def get_operation_key(method, path):
    return method.upper(), PATH_PARAMETER_PATTERN.sub("*", path)


class OperationFuzzer:
    """Sends generated cases of one operation, each against the same rows."""

    def __init__(self, operation):
        key = get_operation_key(operation.method, operation.path)
        row = next(row for row in load_rows() if get_operation_key(row.method, row.route) == key)
        world = World()
        call = row.build_call(world)
        self.allowed_roles = [role for role in ROLES if role in row.allow]
        self.tokens = {role: create_token(getattr(world, role)) for role in ROLES[1:]}
        segments = zip(operation.path.split("/"), (call.path or row.route).split("/"), strict=True)
        self.path_parameters = {name[1:-1]: value for name, value in segments if "{" in name}
        self.valid_data = json.loads(encode_json(call.data or {})) if call.format == "json" else {}
        self.sent_changes = []
        self.has_run = False
        self.application = get_wsgi_application()

    def send(self, case, role):
        headers = {"Authorization": f"Bearer {self.tokens[role]}"} if role in self.tokens else {}
        get_shared_limiter.cache_clear()
        with transaction.atomic():
            with TestCase.captureOnCommitCallbacks(execute=True):
                response = case.call(
                    app=self.application, headers=headers, environ_base=WSGI_ENVIRON
                )
            transaction.set_rollback(True)
        case.validate_response(response, checks=CHECKS)

    def list_variants(self, case):
        """Return the valid request, and the same with each one of the generated fields of case.

        A wholly generated request seldom passes validation, so it would not reach the service.
        """
        if case.method == "GET":
            location, generated = "query", case.query
        elif case.media_type == "application/json":
            location, generated = "body", case.body
        else:
            return []
        fields = generated if isinstance(generated, dict) else {}
        changes = [{}, *({name: value} for name, value in fields.items())]
        changes = [change for change in changes if change not in self.sent_changes]
        self.sent_changes += changes
        return [
            case.operation.Case(
                path_parameters=self.path_parameters,
                media_type=case.media_type,
                **{location: self.valid_data | change},
            )
            for change in changes
        ]

    def run(self, case):
        case.path_parameters = self.path_parameters
        # Schemathesis generates this header from the security scheme.
        case.headers.pop("Authorization", None)
        # A refused role gets the same reply whatever it sends, so one case is enough for it.
        for role in self.allowed_roles if self.has_run else ROLES:
            self.send(case, role)
        self.has_run = True
        for variant in self.list_variants(case):
            for role in self.allowed_roles:
                self.send(variant, role)


@pytest.fixture
def get_fuzzer(db, settings, monkeypatch):
    settings.ALLOWED_HOSTS = ["localhost"]
    monkeypatch.setattr(health, "is_redis_available", lambda: True)
    fuzzers = {}

    def get_or_create_fuzzer(operation):
        if operation.label not in fuzzers:
            fuzzers[operation.label] = OperationFuzzer(operation)
        return fuzzers[operation.label]

    # As in Django's test client: closing the connection would end the test's transaction.
    for signal in (request_started, request_finished):
        signal.disconnect(close_old_connections)
    yield get_or_create_fuzzer
    for signal in (request_started, request_finished):
        signal.connect(close_old_connections)


@schema.parametrize()
def test_replies_match_the_schema(case, get_fuzzer):
    get_fuzzer(case.operation).run(case)
