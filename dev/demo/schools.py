"""Fictional colleges and their recruiters."""

import json
from pathlib import Path
from typing import Any

from accounts.models import Role
from demo.world import ACCOUNT_EMAILS, World
from schools.models import RecruiterProfile, RecruiterStatus, School

SCHOOLS_PATH = Path(__file__).with_name("schools.json")


def create_recruiter(
    world: World, school: School, account: str | None = None, **fields: Any
) -> RecruiterProfile:
    is_pending = fields.get("status") == RecruiterStatus.PENDING
    applied_at = world.pick_past_time(0.1, 3) if is_pending else world.pick_past_time(120, 300)
    surname = fields["display_name"].split()[-1].lower()
    email = ACCOUNT_EMAILS[account] if account else f"coach.{surname}@firstpick.example"
    return RecruiterProfile.objects.create(
        user=world.create_user(email, Role.RECRUITER, applied_at),
        school=school,
        applied_at=applied_at,
        **{"status": RecruiterStatus.VERIFIED, **fields},
    )


def load_schools(world: World) -> None:
    for fields in json.loads(SCHOOLS_PATH.read_text(encoding="utf-8")):
        game_names = fields.pop("games", [])
        recruiter_rows = fields.pop("recruiters")
        school = School.objects.create(id=world.generate_id(), **{"verified": True, **fields})
        school.games.set(world.games[name] for name in game_names)
        recruiters = [create_recruiter(world, school, **row) for row in recruiter_rows]
        if game_names:
            world.schools.append(school)
            world.recruiters += [
                recruiter
                for recruiter in recruiters
                if recruiter.status == RecruiterStatus.VERIFIED
            ]
    world.recruiter = RecruiterProfile.objects.get(user__email=ACCOUNT_EMAILS["recruiter"])
