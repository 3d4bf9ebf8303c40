"""Reports for the Organizer's queue: three open, and one that led to a suspension."""

from datetime import timedelta
from uuid import UUID

from accounts.models import Role, User
from clips.models import Clip, ClipSource
from demo.messages import create_conversation
from demo.world import World
from messaging.models import Message
from moderation.models import Report
from moderation.reports import file_report, resolve_report
from players.models import PlayerProfile, Visibility
from players.search_terms import index_player_names

CONVERSATION = {
    "hours_ago": 5,
    "messages": [
        ["recruiter", "We liked your last tournament run. Are you still looking at schools?"],
        ["player", "Yes! What would the next step be?"],
        ["recruiter", "A tryout spot is $150, paid to me directly. I'd need it by tonight."],
        ["player", "I thought tryouts were free. I'll ask my parents."],
    ],
}


def create_report(
    world: World, reporter: User, target: tuple[str, UUID], reason: str, hours_ago: int
) -> Report:
    target_type, target_id = target
    report = file_report(reporter, target_type=target_type, target_id=target_id, reason=reason)
    report.created_at = world.now - timedelta(hours=hours_ago)
    report.save(update_fields=["created_at"])
    return report


def create_spam_account(world: World) -> PlayerProfile:
    player = PlayerProfile.objects.create(
        user=world.create_user("boosts@firstpick.example", Role.PLAYER, world.pick_past_time(3, 4)),
        display_name="Cheap Boosts",
        gamer_tag="rankboost",
        gamer_tag_key="rankboost",
        grad_year=world.player.grad_year,
        state="NV",
        bio="Any rank in two days. Best prices.",
        visibility=Visibility.PUBLIC,
    )
    index_player_names([player])
    return player


def load_reports(world: World) -> None:
    reporter = world.players[-1].user
    spam_target = ("user", create_spam_account(world).pk)
    spam_report = create_report(world, reporter, spam_target, "Fake profile or stats", 50)
    resolve_report(
        world.organizer,
        spam_report.id,
        removes_content=False,
        suspends_user=True,
        note="Selling rank boosts.",
    )

    create_conversation(world, reporter, world.recruiters[-1].user, CONVERSATION)
    message = Message.objects.get(recipient=reporter, body__contains="$150")
    create_report(world, reporter, ("message", message.id), "Scam or spam: They want money.", 4)

    clip = Clip.objects.filter(source=ClipSource.UPLOAD).exclude(player=world.player).latest("id")
    reason = "Someone else's gameplay: This round is from a pro's stream."
    create_report(world, world.recruiter.user, ("clip", clip.id), reason, 3)

    reason = "Fake profile or stats: Their rank doesn't match their public match history."
    create_report(world, world.recruiter.user, ("user", world.players[-2].pk), reason, 1)
