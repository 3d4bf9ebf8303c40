import json
from collections import defaultdict

import pytest

from core import events
from core.rate_limits import get_shared_limiter, process_limiter


@pytest.fixture(autouse=True)
def _reset_rate_limits():
    get_shared_limiter.cache_clear()
    process_limiter.storage.reset()


@pytest.fixture(autouse=True)
def _isolate_media(settings, tmp_path):
    settings.MEDIA_ROOT = str(tmp_path / "media")


@pytest.fixture
def published_frames(monkeypatch):
    """Maps each channel layer group to the frames that were published to it."""
    frames_by_group = defaultdict(list)

    async def record_message(group, message):
        frames_by_group[group].append(json.loads(message["text"]) if "text" in message else message)

    monkeypatch.setattr(events, "send_to_group", record_message)
    return frames_by_group
