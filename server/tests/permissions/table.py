"""The vocabulary of the permission table. Its rows are in rows/, one module per domain."""

import importlib
import pkgutil
from collections.abc import Callable
from dataclasses import dataclass
from functools import cached_property

from accounts.models import UserStatus
from schools.models import RecruiterStatus
from tests.factories.accounts import OrganizerFactory, UserFactory
from tests.factories.players import PlayerFactory
from tests.factories.schools import RecruiterFactory, SchoolFactory
from tests.permissions import rows

PLAYERS = ["player", "other_player"]
UNVERIFIED_RECRUITERS = ["pending_recruiter", "rejected_recruiter"]
RECRUITERS = [*UNVERIFIED_RECRUITERS, "verified_recruiter"]
ONBOARDED = [*PLAYERS, *RECRUITERS, "organizer"]
SIGNED_IN = ["not_onboarded", *ONBOARDED]
WITHOUT_SESSION = ["signed_out", "suspended"]
EVERYONE = [*WITHOUT_SESSION, *SIGNED_IN]


class World:
    """One account for each kind of viewer, created on first use. The recruiters share school."""

    signed_out = None

    @cached_property
    def school(self):
        return SchoolFactory()

    @cached_property
    def not_onboarded(self):
        return UserFactory()

    @cached_property
    def player(self):
        return PlayerFactory()

    @cached_property
    def other_player(self):
        return PlayerFactory()

    @cached_property
    def pending_recruiter(self):
        return RecruiterFactory(school=self.school, status=RecruiterStatus.PENDING)

    @cached_property
    def rejected_recruiter(self):
        return RecruiterFactory(school=self.school, status=RecruiterStatus.REJECTED)

    @cached_property
    def verified_recruiter(self):
        return RecruiterFactory(school=self.school)

    @cached_property
    def organizer(self):
        return OrganizerFactory()

    @cached_property
    def suspended(self):
        return PlayerFactory(user__status=UserStatus.SUSPENDED, is_active=False)


@dataclass
class Call:
    """A valid request. path defaults to the row's route."""

    path: str | None = None
    data: dict | None = None
    format: str = "json"


@dataclass
class Row:
    method: str
    route: str
    allow: list[str]
    not_found: list[str]
    build_call: Callable[[World], Call]

    def get_expected_statuses(self, viewer):
        if viewer in self.allow:
            return range(200, 300)
        if viewer in WITHOUT_SESSION:
            return [401]
        return [404] if viewer in self.not_found else [403]


ROWS = []


def add_row(method, route, *, allow, not_found=(), build_call=lambda world: Call()):
    """Add the row for route, a Django URL pattern with a leading slash.

    Viewers in allow get 2xx, those in not_found 404, those without a session 401, the rest 403.
    """
    ROWS.append(Row(method, route, allow, not_found, build_call))


def load_rows():
    for module in pkgutil.iter_modules(rows.__path__):
        importlib.import_module(f"{rows.__name__}.{module.name}")
    return ROWS
