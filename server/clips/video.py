"""Checks an uploaded video and writes the files that are served. Nothing here uses the database."""

from pathlib import Path
from typing import IO

import av
from av.audio.stream import AudioStream
from av.container import InputContainer
from av.stream import Disposition, Stream
from av.video.stream import VideoStream

from clips.models import MAX_CLIP_DURATION_SECONDS
from clips.tracks import CODEC_TAGS, CopiedTrack, EncodedAudioTrack, VideoTrack

MAX_FRAME_PIXELS = 8192 * 4320
THUMBNAIL_SIZE = (640, 640)

UNREADABLE_MESSAGE = "That file is damaged or isn't a video. Pick an MP4 or MOV that plays."
TRUNCATED_MESSAGE = "That video is incomplete. Save or export it again, then upload the new copy."
NO_VIDEO_MESSAGE = "That file has no video in it. Pick a clip with a picture."
CODEC_MESSAGE = "Phones can't play that video format. Export it as H.264 or HEVC and try again."
RESOLUTION_MESSAGE = "That video is larger than 8K. Export it at 1080p and try again."
TOO_LONG_MESSAGE = "That clip is longer than 3 minutes. Trim it and try again."


class UnusableVideoError(Exception):
    """The argument tells the player what is wrong with the file and what to do."""


def select_video_stream(container: InputContainer) -> VideoStream:
    # An audio file's cover art is a video stream too.
    streams = [
        stream
        for stream in container.streams.video
        if Disposition.attached_pic not in stream.disposition and len(stream.index_entries) > 0
    ]
    if not streams:
        raise UnusableVideoError(NO_VIDEO_MESSAGE)
    stream = streams[0]
    if stream.name not in CODEC_TAGS:
        raise UnusableVideoError(CODEC_MESSAGE)
    if stream.cctx.width * stream.cctx.height > MAX_FRAME_PIXELS:
        raise UnusableVideoError(RESOLUTION_MESSAGE)
    return stream


def select_audio_stream(container: InputContainer) -> AudioStream | None:
    """Return the first audio stream that has a decoder. iPhone spatial audio has none."""
    return next((stream for stream in container.streams.audio if stream.cctx is not None), None)


def require_complete(container: InputContainer) -> None:
    end_offsets = [
        entry.pos + entry.size for stream in container.streams for entry in stream.index_entries
    ]
    if max(end_offsets) > (container.size or 0):
        raise UnusableVideoError(TRUNCATED_MESSAGE)


def remux_video(original: IO[bytes], video_path: Path) -> int:
    """Write one video and one audio track of original, and return their duration in seconds."""
    # Naming the format keeps FFmpeg from treating the file as a playlist and opening its entries.
    with (
        av.open(original, "r", format="mov") as source,
        av.open(video_path, "w", format="mp4", options={"movflags": "+faststart"}) as output,
    ):
        video_stream = select_video_stream(source)
        require_complete(source)
        tracks: dict[Stream, CopiedTrack | EncodedAudioTrack] = {
            video_stream: VideoTrack(output, video_stream)
        }
        if (audio_stream := select_audio_stream(source)) is not None:
            is_aac = audio_stream.name == "aac"
            tracks[audio_stream] = (
                CopiedTrack(output, audio_stream) if is_aac else EncodedAudioTrack(output)
            )

        # A header can claim any duration, so the packets' own timestamps are measured.
        start_seconds = min((stream.start_time or 0) * float(stream.time_base) for stream in tracks)
        duration_seconds = 0.0
        for packet in source.demux(tuple(tracks)):
            assert packet.stream is not None, "a demuxed packet has a stream"
            if packet.pts is not None and packet.dts is not None:
                time_base = float(packet.time_base)
                packet.pts -= round(start_seconds / time_base)
                packet.dts -= round(start_seconds / time_base)
                end_seconds = (packet.pts + (packet.duration or 0)) * time_base
                if not packet.is_discard:
                    duration_seconds = max(duration_seconds, end_seconds)
            if round(duration_seconds) > MAX_CLIP_DURATION_SECONDS:
                raise UnusableVideoError(TOO_LONG_MESSAGE)
            output.mux(tracks[packet.stream].convert(packet))
    return max(1, round(duration_seconds))


def write_thumbnail(video_path: Path, thumbnail_path: Path) -> None:
    """Write the last keyframe of the first third, since a clip often opens on a black frame."""
    with av.open(video_path) as container:
        container.seek((container.duration or 0) // 3)
        frame = next(container.decode(video=0), None)
    if frame is None:
        raise UnusableVideoError(UNREADABLE_MESSAGE)
    image = frame.to_image()
    image.thumbnail(THUMBNAIL_SIZE)
    image.rotate(frame.rotation, expand=True).save(thumbnail_path, "JPEG", quality=80)


def convert_video(original: IO[bytes], video_path: Path, thumbnail_path: Path) -> int:
    """Write an MP4 without metadata and its thumbnail, and return the duration in seconds."""
    try:
        duration_seconds = remux_video(original, video_path)
        write_thumbnail(video_path, thumbnail_path)
    except OSError:
        # A full disk or an unreachable storage is no fault of the file, so it is tried again.
        raise
    except (av.FFmpegError, ValueError) as error:
        raise UnusableVideoError(UNREADABLE_MESSAGE) from error
    return duration_seconds
