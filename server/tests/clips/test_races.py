import uuid
from functools import partial

import pytest

from clips.models import Clip
from clips.processing import process_clip
from tests.client import create_client
from tests.concurrency import run_concurrently
from tests.factories.clips import ClipFactory

pytestmark = pytest.mark.django_db(transaction=True)


def add_links_concurrently(player, game, client_ids):
    data = {"title": "Ace", "game_id": game.id, "url": "https://vimeo.com/123"}
    replies = run_concurrently(
        [
            partial(create_client(player).post, "/clips", {**data, "client_id": client_id})
            for client_id in client_ids
        ]
    )
    return sorted(reply.status_code for reply in replies)


def test_parallel_clips_respect_the_limit(player, game):
    ClipFactory.create_batch(28, player=player, game=game)

    statuses = add_links_concurrently(player, game, [uuid.uuid4() for _ in range(6)])

    assert statuses == [201, 201, 409, 409, 409, 409]


def test_parallel_retries_add_one_clip(player, game):
    statuses = add_links_concurrently(player, game, [uuid.uuid4()] * 4)

    assert (statuses, Clip.objects.count()) == ([201] * 4, 1)


def test_clips_that_finish_together_grant_one_bonus(player, upload_clip, lose_tasks):
    clip_ids = [upload_clip().data["id"] for _ in range(4)]

    run_concurrently([partial(process_clip, clip_id) for clip_id in clip_ids])

    player.refresh_from_db()
    assert (player.varsity_score, player.ready_clip_count) == (1050, 4)
