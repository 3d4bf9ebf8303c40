import os
from dataclasses import dataclass
from datetime import datetime
from pathlib import Path
from tempfile import TemporaryDirectory
from uuid import UUID

from django.conf import settings
from django.core.files.storage import default_storage

from clips.files import CLIPS_DIRECTORY, build_file_name
from clips.models import Clip, ClipSource, ClipStatus
from clips.services import update_ready_clip_count
from clips.video import convert_video
from demo.gameplay import PALETTES, write_gameplay_video
from demo.world import World
from players.ledger import POINTS_BY_REASON, append_event
from players.models import PlayerProfile, ScoreEvent, ScoreReason

LOOP_COUNTS = [14, 25, 9, 6]
CLIP_COUNTS = [0, 0, 0, 0, 1, 1, 2, 2, 3, 5]
TITLES = [
    "1v4 retake in overtime",
    "Opening duels",
    "Match point at the state final",
    "Comeback from three down",
    "Season highlights",
    "Shot-calling under pressure",
    "Last-second save",
    "Reading the rotation",
]


@dataclass(frozen=True)
class Recording:
    video_path: Path
    thumbnail_path: Path
    duration_s: int


def create_recording(directory: Path, index: int) -> Recording:
    original_path = directory / f"{index}-original.mp4"
    video_path, thumbnail_path = directory / f"{index}.mp4", directory / f"{index}.jpg"
    write_gameplay_video(original_path, PALETTES[index], LOOP_COUNTS[index])
    with original_path.open("rb") as original:
        duration_s = convert_video(original, video_path, thumbnail_path)
    return Recording(video_path, thumbnail_path, duration_s)


def link_file(clip_id: UUID, path: Path) -> str:
    """Give the clip its own name for path. A hard link takes no space."""
    file_name = build_file_name(CLIPS_DIRECTORY, clip_id, path.suffix)
    os.link(path, default_storage.path(file_name))
    return file_name


def grant_bonus(player: PlayerProfile, earned_at: datetime) -> None:
    reason = ScoreReason.PROFILE_COMPLETE
    append_event(
        ScoreEvent(
            player=player, reason=reason, delta=POINTS_BY_REASON[reason], created_at=earned_at
        )
    )


def create_clips(
    world: World, player: PlayerProfile, titles: list[str], recordings: list[Recording]
) -> None:
    game = player.game_entries.order_by("-rank_tier", "game__name")[0].game
    account_age = world.now - player.user.created_at
    for index, title in enumerate(titles):
        clip_id, recording = world.generate_id(), recordings[index % len(recordings)]
        clip = Clip.objects.create(
            id=clip_id,
            player=player,
            game=game,
            title=title,
            source=ClipSource.UPLOAD,
            status=ClipStatus.READY,
            duration_s=recording.duration_s,
            video_name=link_file(clip_id, recording.video_path),
            thumbnail_name=link_file(clip_id, recording.thumbnail_path),
            created_at=world.now - account_age * 0.95 * (index + 1) / len(titles),
        )
    update_ready_clip_count(player.pk)
    if player.gpa is not None:
        grant_bonus(player, clip.created_at)


def load_clips(world: World) -> None:
    os.makedirs(default_storage.path(CLIPS_DIRECTORY), exist_ok=True)
    with TemporaryDirectory(dir=settings.MEDIA_ROOT) as directory:
        recordings = [create_recording(Path(directory), index) for index in range(len(PALETTES))]
        create_clips(world, world.player, TITLES[:3], recordings)
        for player in world.players[1:]:
            if titles := world.random.sample(TITLES, world.random.choice(CLIP_COUNTS)):
                shuffled_recordings = world.random.sample(recordings, len(recordings))
                create_clips(world, player, titles, shuffled_recordings)
