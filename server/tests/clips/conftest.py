from decimal import Decimal
from pathlib import Path

import pytest
from django.core.files.uploadedfile import SimpleUploadedFile

from clips import tasks
from tests.client import create_client
from tests.clips.videos import write_video
from tests.factories.games import GameFactory
from tests.factories.players import GameEntryFactory, PlayerFactory


@pytest.fixture(scope="session")
def video_content(tmp_path_factory):
    return write_video(tmp_path_factory.mktemp("videos") / "clip.mp4").read_bytes()


@pytest.fixture
def game():
    return GameFactory()


@pytest.fixture
def player(game):
    """A player who lacks only a clip for the profile bonus."""
    return GameEntryFactory(player=PlayerFactory(gpa=Decimal("3.6")), game=game).player


@pytest.fixture
def client(player):
    return create_client(player)


@pytest.fixture
def upload_clip(client, game, video_content):
    def upload(content=video_content, **fields):
        file = SimpleUploadedFile("clip.mp4", content)
        data = {"title": "Ace", "game_id": game.id, "file": file, **fields}
        return client.post("/clips", data, format="multipart")

    return upload


@pytest.fixture
def add_link(client, game):
    def add(**fields):
        data = {"title": "Ace", "game_id": game.id, "url": "https://vimeo.com/123", **fields}
        return client.post("/clips", data)

    return add


@pytest.fixture
def lose_tasks(monkeypatch):
    """Drops queued processing tasks, as a killed worker does, until `monkeypatch.undo()`."""
    monkeypatch.setattr(tasks.process_clip, "apply_async", lambda *args, **options: None)


@pytest.fixture
def list_stored_files(settings):
    root = Path(settings.MEDIA_ROOT)
    return lambda: sorted(str(path.relative_to(root)) for path in root.glob("*/*"))
