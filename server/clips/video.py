"""Checks an uploaded video and writes the files that are served. Nothing here uses the database."""

from pathlib import Path
from typing import IO, Any

import av
from av.audio.stream import AudioStream
from av.bitstream import BitStreamFilterContext
from av.container import InputContainer, OutputContainer
from av.packet import Packet
from av.stream import Disposition, Stream
from av.video.stream import VideoStream

from clips.models import MAX_CLIP_DURATION_SECONDS

# Apple's players reject "hev1", the tag that the muxer would give HEVC.
CODEC_TAGS = {"h264": "avc1", "hevc": "hvc1"}
# The NAL unit types of SEI messages, in which a camera can embed its position.
SEI_UNIT_TYPES = {"h264": [6], "hevc": [39, 40]}
NAL_START_CODE = b"\0\0\1"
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
        if Disposition.attached_pic not in stream.disposition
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


def require_complete(container: InputContainer, stream: Stream) -> None:
    end_offsets = [entry.pos + entry.size for entry in stream.index_entries]
    if not end_offsets or max(end_offsets) > (container.size or 0):
        raise UnusableVideoError(TRUNCATED_MESSAGE)


class CopiedTrack:
    """Writes the packets of source through a bitstream filter, without decoding them."""

    def __init__(self, output: OutputContainer, source: Stream, filter_description: str) -> None:
        self.stream = output.add_stream_from_template(source)
        self.bitstream_filter = BitStreamFilterContext(filter_description, source, self.stream)
        self.last_dts: int | None = None

    def convert(self, packet: Packet[Any]) -> list[Packet[Any]]:
        packets = self.bitstream_filter.filter(packet if packet.size else None)
        for filtered_packet in packets:
            filtered_packet.stream = self.stream
            self.make_dts_increase(filtered_packet)
        return packets

    def make_dts_increase(self, packet: Packet[Any]) -> None:
        """Screen recorders can repeat a timestamp, which the muxer refuses."""
        if self.last_dts is not None and packet.dts is not None and packet.dts <= self.last_dts:
            packet.dts = self.last_dts + 1
            packet.pts = max(packet.pts or 0, packet.dts)
        self.last_dts = packet.dts


class EncodedAudioTrack:
    """Encodes audio as AAC, the only audio codec that every phone plays from an MP4."""

    def __init__(self, output: OutputContainer) -> None:
        self.stream = output.add_stream("aac", rate=48000, options={"aac_coder": "fast"})

    def convert(self, packet: Packet[Any]) -> list[Packet[Any]]:
        packets = [encoded for frame in packet.decode() for encoded in self.stream.encode(frame)]
        return packets if packet.size else [*packets, *self.stream.encode(None)]


def remove_hevc_header_sei(header: bytes) -> bytes:
    """Return header, which filter_units converts to Annex B but does not filter, without SEI."""
    units = header.split(NAL_START_CODE)[1:]
    kept_units = [unit for unit in units if unit[0] >> 1 not in SEI_UNIT_TYPES["hevc"]]
    return b"".join(NAL_START_CODE + unit.rstrip(b"\0") for unit in kept_units)


def add_video_track(output: OutputContainer, source: VideoStream) -> CopiedTrack:
    unit_types = "|".join(map(str, SEI_UNIT_TYPES[source.name]))
    track = CopiedTrack(output, source, f"filter_units=remove_types={unit_types}")
    codec_context = track.stream.cctx
    assert codec_context is not None, "a stream made from a video template has a codec context"
    codec_context.codec_tag = CODEC_TAGS[source.name]
    if source.name == "hevc" and codec_context.extradata:
        codec_context.extradata = remove_hevc_header_sei(codec_context.extradata)
    return track


def add_audio_track(
    output: OutputContainer, source: AudioStream
) -> CopiedTrack | EncodedAudioTrack:
    return (
        CopiedTrack(output, source, "null") if source.name == "aac" else EncodedAudioTrack(output)
    )


def remux_video(original: IO[bytes], video_path: Path) -> int:
    """Write one video and one audio track of original, and return their duration in seconds."""
    # Naming the format keeps FFmpeg from treating the file as a playlist and opening its entries.
    with (
        av.open(original, "r", format="mov") as source,
        av.open(video_path, "w", format="mp4", options={"movflags": "+faststart"}) as output,
    ):
        video_stream = select_video_stream(source)
        require_complete(source, video_stream)
        tracks: dict[Stream, CopiedTrack | EncodedAudioTrack] = {
            video_stream: add_video_track(output, video_stream)
        }
        if (audio_stream := select_audio_stream(source)) is not None:
            tracks[audio_stream] = add_audio_track(output, audio_stream)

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
    except av.FFmpegError as error:
        raise UnusableVideoError(UNREADABLE_MESSAGE) from error
    return duration_seconds
