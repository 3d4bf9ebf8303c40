import pytest

from moderation.reports import file_report, resolve_report
from privacy.deletion import delete_account
from privacy.tasks import purge_deleted_users
from tests.client import create_client
from tests.factories.accounts import OrganizerFactory
from tests.factories.players import PlayerFactory
from tests.privacy.database import dump_database
from tournaments.models import Match

pytestmark = pytest.mark.django_db


def create_report(reporter, target_type, target_id):
    return file_report(reporter.user, target_type=target_type, target_id=target_id, reason="Rude")


def purge_account(account):
    delete_account(account.pk)
    purge_deleted_users()


def get_evidence_title(report):
    return create_client(OrganizerFactory()).get(f"/reports/{report.id}").data["evidence"]["title"]


@pytest.mark.parametrize(
    ("target_type", "expected_title"),
    [("user", "Deleted user"), ("clip", "Deleted user"), ("match", "Match of a deleted user")],
)
def test_purge_erases_the_player_from_a_report(player, recruiter, target_type, expected_title):
    target = {"user": player, "clip": player.clips.get(), "match": Match.objects.get()}[target_type]
    report = create_report(recruiter, target_type, target.pk)
    resolve_report(
        OrganizerFactory(), report.id, removes_content=False, suspends_user=False, note="Zephyrine"
    )

    purge_account(player)

    assert "zephyrine" not in dump_database()
    assert get_evidence_title(report) == expected_title


def test_purge_erases_a_player_who_has_since_left_the_reported_match(player, recruiter):
    report = create_report(recruiter, "match", Match.objects.get().id)
    Match.objects.update(player_a=None)

    purge_account(player)

    assert get_evidence_title(report) == "Match of a deleted user"


def test_purge_keeps_the_report_of_another_match_in_the_tournament(player, recruiter):
    other_match = Match.objects.create(
        tournament=Match.objects.get().tournament,
        round=1,
        slot=1,
        player_a=PlayerFactory(gamer_tag="nova").user,
    )
    report = create_report(recruiter, "match", other_match.id)

    purge_account(player)

    assert get_evidence_title(report) == "nova vs To be decided"


def test_purge_erases_the_recruiter_from_a_profile_report(player, recruiter):
    create_report(player, "user", recruiter.pk)

    purge_account(recruiter)

    assert "rosa bell" not in dump_database()
