from decimal import Decimal

import pytest
from django.core.files.base import ContentFile
from django.core.files.storage import default_storage

from accounts.sign_in_codes import send_sign_in_code
from audit.services import record_organizer_action
from notifications.models import NotificationKind
from notifications.services import NotificationDraft, send_notifications
from tests.factories.accounts import OrganizerFactory
from tests.factories.clips import ClipFactory
from tests.factories.messaging import ConversationFactory, create_message
from tests.factories.players import GameEntryFactory, PlayerFactory
from tests.factories.recruiting import SavedPlayerFactory
from tests.factories.schools import RecruiterFactory
from tests.factories.tournaments import RegistrationFactory, TournamentFactory
from tournaments.models import Dispute, Match


@pytest.fixture
def recruiter():
    return RecruiterFactory(display_name="Rosa Bell", user__email="bell@example.edu")


@pytest.fixture
def player(recruiter):
    """A player with data in every domain. Each piece of personal text contains "zephyrine"."""
    player = PlayerFactory(
        display_name="Zephyrine Q",
        gamer_tag="zephyrine7",
        bio="Zephyrine's bio",
        gpa=Decimal("3.87"),
        user__email="zephyrine@example.com",
        user__apple_subject="apple-zephyrine",
    )
    user = player.user
    send_sign_in_code(user.email, ip_address="127.0.0.1")
    GameEntryFactory(player=player, rank_label="Zephyrine's rank")
    ClipFactory(
        player=player,
        title="Zephyrine's clip",
        source="upload",
        url="",
        video_name=default_storage.save("clips/video.mp4", ContentFile(b"video")),
        thumbnail_name=default_storage.save("clips/thumbnail.jpg", ContentFile(b"image")),
    )
    SavedPlayerFactory(recruiter=recruiter, player=player, note="Private note on Zephyrine")

    conversation = ConversationFactory(player=user, recruiter=recruiter.user)
    create_message(conversation, body="Come to our tryout")
    create_message(conversation, user, body="I would love to")

    tournament = TournamentFactory(state="complete", round_count=1)
    RegistrationFactory(tournament=tournament, player=user, seed=1)
    match = Match.objects.create(
        tournament=tournament, round=1, slot=0, player_a=user, lobby_details="Add zephyrine7"
    )
    Dispute.objects.create(match=match, player=user, reason="Zephyrine's reason")

    record_organizer_action(
        OrganizerFactory(),
        "player.verify_gpa",
        user.id,
        "Verified a GPA",
        note="Saw Zephyrine's transcript",
        subject_user_id=user.id,
    )
    record_organizer_action(
        OrganizerFactory(), "match.correct", match.id, "Corrected match 1", note="Zephyrine won"
    )
    kind = NotificationKind.SAVED_SEARCH
    send_notifications(
        [NotificationDraft(recruiter.pk, kind, "zephyrine7 matches", named_user_ids=[user.id])]
    )
    return player
