"""Openings, follows, commitments, profile views and the main recruiter's pipeline and searches."""

from datetime import timedelta
from decimal import Decimal

from demo.people import get_senior_grad_year
from demo.world import World
from players.models import GameEntry, PlayerProfile, SchoolFollow
from players.services import mark_player_changed, save_game_entry
from recruiting.match_notices import send_new_match_notice
from recruiting.match_tracking import refresh_new_matches
from recruiting.models import Opening, ProfileView, SavedPlayer, Stage
from recruiting.saved_filters import create_saved_filter

STAGES_AND_NOTES = [
    (Stage.EVALUATING, "Reads the map well and never tilts. Ask about a campus visit in spring."),
    (Stage.PROSPECT, ""),
    (Stage.OFFERED, "Offered $6,000 a year. Family decides after the state final."),
    (Stage.PROSPECT, "Watch the next tournament run."),
    (Stage.CONTACTED, "Interested in computer science."),
    (Stage.EVALUATING, "Strong mechanics, quiet on comms."),
    (Stage.PROSPECT, ""),
    (Stage.PASSED, "Wants to stay on the West Coast."),
    (Stage.COMMITTED, "Signed. Roommate request is in."),
]
NEW_MATCH_COUNT = 4
NEW_MATCH_TIER = 8


def create_openings(world: World) -> None:
    senior_year = get_senior_grad_year(world)
    main_school, second_school, *other_schools = world.schools
    valorant = {"game": world.games["Valorant"], "min_rank_tier": 7, "min_gpa": Decimal(3)}
    main_school.openings.create(role="Controller", grad_years=[senior_year + 1], **valorant)
    main_school.openings.create(
        game=world.games["Rocket League"], grad_years=[senior_year], min_rank_tier=7
    )
    second_school.openings.create(grad_years=[senior_year, senior_year + 1], **valorant)
    for school in other_schools[:-2]:
        games = list(school.games.order_by("name"))
        Opening.objects.bulk_create(
            Opening(
                school=school,
                game=game,
                role=world.random.choice([*game.roles, ""]),
                grad_years=[senior_year, senior_year + 1][: world.random.randint(1, 2)],
                min_rank_tier=world.random.randint(5, 9),
                min_gpa=world.random.choice([None, Decimal("2.5"), Decimal("3.25")]),
            )
            for game in games[-2:]
        )


def create_pipeline(world: World, players: list[PlayerProfile]) -> None:
    for index, (player, (stage, note)) in enumerate(zip(players, STAGES_AND_NOTES, strict=False)):
        SavedPlayer.objects.create(
            recruiter=world.recruiter,
            player=player,
            stage=stage,
            note=note,
            created_at=world.now - timedelta(days=2 * index + 1),
        )
        if stage == Stage.COMMITTED:
            mark_player_changed(player.pk, committed_school=world.recruiter.school)


def create_interest(world: World) -> None:
    follows = [(world.player, school) for school in world.schools[:2]] + [
        (player, world.random.choice(world.schools)) for player in world.players[1:90]
    ]
    SchoolFollow.objects.bulk_create(
        SchoolFollow(player=player, school=school, created_at=world.pick_past_time(1, 60))
        for player, school in follows
    )
    for school_index, age_hours in [(0, 2), (1, 27), (3, 80), (0, 130), (9, 260)]:
        viewed_at = world.now - timedelta(hours=age_hours)
        ProfileView.objects.create(
            player=world.player,
            school=world.schools[school_index],
            day=viewed_at.date(),
            viewed_at=viewed_at,
        )


def create_saved_searches(world: World) -> None:
    """Save three searches, then rank up a few players into the last one."""
    # Otherwise the whole world would count as recent changes, which Home leaves to the worker.
    PlayerProfile.objects.update(changed_at=world.now - timedelta(days=1))
    user = world.recruiter.user
    valorant = world.games["Valorant"]
    searches = {
        "Ohio honor roll": {"state": "OH", "min_gpa": 3.5},
        "Rocket League seniors": {
            "game_id": world.games["Rocket League"].id,
            "min_rank_tier": 7,
            "grad_year": [get_senior_grad_year(world)],
        },
        "Valorant Immortal+": {"game_id": valorant.id, "min_rank_tier": NEW_MATCH_TIER},
    }
    for name, criteria in searches.items():
        create_saved_filter(user, name=name, criteria=criteria, notify="game_id" in criteria)

    entries = GameEntry.objects.filter(game=valorant, rank_tier=NEW_MATCH_TIER - 1).order_by("id")
    for entry in entries[:NEW_MATCH_COUNT]:
        save_game_entry(
            entry.player_id,
            valorant,
            rank_tier=NEW_MATCH_TIER,
            rank_label=valorant.get_tier_name(NEW_MATCH_TIER),
        )
    refresh_new_matches(user)
    send_new_match_notice(user)


def load_recruiting(world: World) -> None:
    create_openings(world)
    create_interest(world)
    rivals = (
        PlayerProfile.objects.filter(game_entries__game=world.games["Valorant"])
        .exclude(pk__in=[player.pk for player in world.players[:2]])
        .order_by("-varsity_score", "pk")
    )
    main_player, long_name_player = world.players[:2]
    create_pipeline(world, [main_player, *rivals[:2], long_name_player, *rivals[2:7]])
    create_saved_searches(world)
