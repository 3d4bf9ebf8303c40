"""What a refresh of saved filters does inside its transaction, and when another write overlaps."""

from unittest.mock import patch

import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext

from players.services import update_profile
from recruiting import match_tracking
from recruiting.match_notices import send_new_match_notice
from recruiting.match_tracking import mark_filter_seen, refresh_new_matches
from recruiting.models import NewMatch
from recruiting.saved_filters import delete_saved_filter
from recruiting.serializers import MAX_MATCH_ID
from tests.factories.players import PlayerFactory
from tests.factories.recruiting import create_filter

pytestmark = pytest.mark.django_db


@pytest.fixture
def refresh_with_overlap(recruiter, monkeypatch):
    """Refreshes the recruiter's filters, and calls write between the reads and the transaction."""
    store_evaluation = match_tracking.store_evaluation

    def refresh(write):
        def store_after_write(*arguments):
            monkeypatch.setattr(match_tracking, "store_evaluation", store_evaluation)
            write()
            return store_evaluation(*arguments)

        monkeypatch.setattr(match_tracking, "store_evaluation", store_after_write)
        refresh_new_matches(recruiter.user)

    return refresh


def test_baselines_are_read_outside_the_transaction(recruiter):
    create_filter(recruiter)
    PlayerFactory()

    with CaptureQueriesContext(connection) as queries:
        refresh_new_matches(recruiter.user)

    statements = "\n".join(query["sql"] for query in queries)
    assert statements.rindex("recruiting_filterbaseline") < statements.index("SAVEPOINT")


def test_recruiter_without_new_players_opens_no_transaction_for_a_notice(recruiter):
    create_filter(recruiter)

    with CaptureQueriesContext(connection) as queries:
        send_new_match_notice(recruiter.user)

    assert not any("SAVEPOINT" in query["sql"] for query in queries)


def test_player_seen_during_a_refresh_is_not_new(recruiter, refresh_with_overlap):
    saved_filter = create_filter(recruiter)
    PlayerFactory()

    refresh_with_overlap(lambda: mark_filter_seen(recruiter.user, saved_filter, MAX_MATCH_ID))

    assert not NewMatch.objects.exists()


def test_filter_deleted_during_a_refresh_leaves_the_other_up_to_date(
    recruiter, refresh_with_overlap
):
    deleted_filter, kept_filter = create_filter(recruiter), create_filter(recruiter)
    PlayerFactory()

    refresh_with_overlap(lambda: delete_saved_filter(recruiter.user, deleted_filter.id))

    assert NewMatch.objects.get().saved_filter == kept_filter


def test_earlier_refresh_does_not_overwrite_a_later_one(recruiter, refresh_with_overlap):
    create_filter(recruiter, {"state": "OH"})
    player = PlayerFactory(state="OH")

    def move_player_and_refresh():
        update_profile(player.pk, {"state": "TX"})
        refresh_new_matches(recruiter.user)

    refresh_with_overlap(move_player_and_refresh)

    assert not NewMatch.objects.exists()


def test_overlapping_refreshes_evaluate_once_each(recruiter, refresh_with_overlap):
    create_filter(recruiter)
    PlayerFactory()

    with patch.object(match_tracking, "find_matches", wraps=match_tracking.find_matches) as spy:
        refresh_with_overlap(lambda: refresh_new_matches(recruiter.user))

    assert spy.call_count == 2
    assert NewMatch.objects.count() == 1
