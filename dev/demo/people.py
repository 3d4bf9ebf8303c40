"""The organizer and the players. Every player starts at the ledger's starting score."""

from decimal import Decimal
from typing import Any

from accounts.models import Role
from demo import vocabulary
from demo.world import ACCOUNT_EMAILS, World
from games.models import TIER_COUNT, Game
from players.entry_copies import build_entry_copies
from players.gamer_tags import build_gamer_tag_key
from players.models import GameEntry, PlayerProfile, Visibility
from players.search_terms import index_player_names

GENERATED_PLAYER_COUNT = 300
# The school year that ends in year N + 1 starts in this month of year N.
SCHOOL_YEAR_START_MONTH = 7


def get_senior_grad_year(world: World) -> int:
    return world.now.year + (world.now.month >= SCHOOL_YEAR_START_MONTH)


def create_player(
    world: World, gamer_tag: str, email: str | None = None, **fields: Any
) -> PlayerProfile:
    created_at = world.pick_past_time(100, 400)
    email = email or f"{gamer_tag.lower()}@firstpick.example"
    player = PlayerProfile.objects.create(
        user=world.create_user(email, Role.PLAYER, created_at),
        gamer_tag=gamer_tag,
        gamer_tag_key=build_gamer_tag_key(gamer_tag),
        age_checked_at=created_at,
        changed_at=created_at,
        score_reached_at=created_at,
        **{"visibility": Visibility.PUBLIC, **fields},
    )
    index_player_names([player])
    return player


def generate_stats(world: World, game: Game, rank_tier: int) -> dict[str, float]:
    stats = {}
    for name in game.suggested_stats:
        if name in vocabulary.STAT_RANGES:
            lowest, highest = vocabulary.STAT_RANGES[name]
            skill = (rank_tier - world.random.random()) / TIER_COUNT
            value = lowest + (highest - lowest) * skill
            stats[name] = round(value) if isinstance(lowest, int) else round(value, 2)
    return stats


def create_game_entry(
    world: World, player: PlayerProfile, game: Game, rank_tier: int, **fields: Any
) -> None:
    generated_fields = {
        "rank_label": game.get_tier_name(rank_tier),
        "role": world.random.choice(game.roles or [""]),
        "stats": generate_stats(world, game, rank_tier),
        "updated_at": world.pick_past_time(1, 30),
    }
    # Matches may have changed the score since player was loaded.
    player.refresh_from_db()
    GameEntry.objects.create(
        id=world.generate_id(),
        player=player,
        game=game,
        rank_tier=rank_tier,
        **build_entry_copies(player),
        **(generated_fields | fields),
    )


def create_generated_player(world: World, gamer_tag: str) -> PlayerProfile:
    random = world.random
    first_name = random.choice(vocabulary.FIRST_NAMES.split())
    has_gpa = random.random() < 0.9
    state_weights = vocabulary.STATE_WEIGHTS
    player = create_player(
        world,
        gamer_tag,
        display_name=f"{first_name} {random.choice(vocabulary.LAST_INITIALS)}.",
        grad_year=get_senior_grad_year(world) + random.choice([0, 0, 1, 1, 1, 2, 2, 3]),
        state=random.choices(list(state_weights), list(state_weights.values()))[0],
        gpa=Decimal(f"{random.triangular(2.2, 4, 3.6):.2f}") if has_gpa else None,
        gpa_verified=has_gpa and random.random() < 0.25,
        bio=random.choice(vocabulary.BIOS),
        visibility=Visibility.PUBLIC if random.random() < 0.85 else Visibility.RECRUITERS,
    )
    game_weights = [vocabulary.GAME_WEIGHTS.get(name, 1) for name in world.games]
    game_names = random.choices(list(world.games), game_weights, k=random.randint(1, 3))
    for name in dict.fromkeys(game_names):
        rank_tier = round(random.triangular(2, TIER_COUNT + 0.49, 7))
        create_game_entry(world, player, world.games[name], rank_tier)
    return player


def create_main_player(world: World) -> PlayerProfile:
    player = create_player(
        world,
        "mayflick",
        ACCOUNT_EMAILS["player"],
        display_name="Maya O.",
        grad_year=get_senior_grad_year(world) + 1,
        state="OH",
        gpa=Decimal("3.60"),
        bio="Entry Duelist and team captain. I want to study data science and keep competing.",
    )
    valorant = world.games["Valorant"]
    create_game_entry(world, player, valorant, 8, rank_label="Immortal 2", role="Duelist")
    create_game_entry(world, player, world.games["Rocket League"], 6, rank_label="Champion II")
    return player


def create_long_name_player(world: World) -> PlayerProfile:
    """Create a player whose name and gamer tag have the maximum lengths, for checking layouts."""
    player = create_player(
        world,
        "TheUnstoppableMoonwalker",
        display_name="Maximiliano Wolfeschlegel-Montemayor III",
        grad_year=get_senior_grad_year(world),
        state="DC",
        gpa=Decimal("4.00"),
        gpa_verified=True,
    )
    for name in ["Valorant", "Rocket League", "Super Smash Bros. Ultimate"]:
        create_game_entry(world, player, world.games[name], TIER_COUNT)
    return player


def create_new_player(world: World) -> None:
    player = create_player(
        world,
        "theorycraft",
        ACCOUNT_EMAILS["newPlayer"],
        display_name="Theo R.",
        grad_year=get_senior_grad_year(world) + 3,
        state="VT",
        visibility=Visibility.RECRUITERS,
    )
    create_game_entry(world, player, world.games["Rocket League"], 4, stats={})


def load_people(world: World) -> None:
    world.organizer = world.create_user(
        ACCOUNT_EMAILS["organizer"], Role.ORGANIZER, world.pick_past_time(400, 500)
    )
    world.player = create_main_player(world)
    create_new_player(world)
    gamer_tags = [
        prefix + suffix
        for prefix in vocabulary.TAG_PREFIXES.split()
        for suffix in vocabulary.TAG_SUFFIXES.split()
    ]
    world.players = [world.player, create_long_name_player(world)] + [
        create_generated_player(world, gamer_tag)
        for gamer_tag in world.random.sample(gamer_tags, GENERATED_PLAYER_COUNT)
    ]
