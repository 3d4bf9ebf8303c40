import json
from datetime import datetime, timedelta
from pathlib import Path
from random import Random
from uuid import UUID

from django.utils import timezone

from accounts.models import Role, User
from games.models import Game
from players.models import PlayerProfile
from schools.models import RecruiterProfile, School

RANDOM_SEED = 2028
ACCOUNT_EMAILS: dict[str, str] = {
    name: account["email"]
    for name, account in json.loads(Path(__file__).with_name("accounts.json").read_text()).items()
}


class World:
    """What the loaders have created so far, with the random generator and clock they share."""

    organizer: User
    # The accounts "player" and "recruiter", which have something on every screen.
    player: PlayerProfile
    recruiter: RecruiterProfile

    def __init__(self) -> None:
        self.random = Random(RANDOM_SEED)
        self.now = timezone.now()
        self.games = {game.name: game for game in Game.objects.order_by("name")}
        # Verified schools and recruiters, and players. None holds a "new" account or its school,
        # so those accounts show the empty states.
        self.schools: list[School] = []
        self.recruiters: list[RecruiterProfile] = []
        self.players: list[PlayerProfile] = []

    def generate_id(self) -> UUID:
        return UUID(int=self.random.getrandbits(128), version=4)

    def pick_past_time(self, min_days: float, max_days: float) -> datetime:
        return self.now - timedelta(days=self.random.uniform(min_days, max_days))

    def create_user(self, email: str, role: Role, created_at: datetime) -> User:
        return User.objects.create(
            id=self.generate_id(),
            email=email,
            role=role,
            created_at=created_at,
            terms_accepted_at=created_at,
        )
