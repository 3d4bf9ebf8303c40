"""The tracks of a served MP4. Each converts a source packet into the packets to write."""

from typing import Any

from av.container import OutputContainer
from av.packet import Packet
from av.stream import Stream
from av.video.stream import VideoStream

from clips.sei import get_length_size, list_units_without_sei, remove_hevc_configuration_sei

# Apple's players reject "hev1", the tag that the muxer would give HEVC.
CODEC_TAGS = {"h264": "avc1", "hevc": "hvc1"}


class CopiedTrack:
    def __init__(self, output: OutputContainer, source: Stream) -> None:
        self.stream = output.add_stream_from_template(source)
        self.last_dts: int | None = None

    def convert(self, packet: Packet[Any]) -> list[Packet[Any]]:
        if packet.size == 0 or packet.dts is None:
            return []
        # Screen recorders can repeat a timestamp, which the muxer refuses.
        if self.last_dts is not None and packet.dts <= self.last_dts:
            packet.dts = self.last_dts + 1
            packet.pts = max(packet.pts or 0, packet.dts)
        self.last_dts = packet.dts
        packet.stream = self.stream
        return [packet]


class VideoTrack(CopiedTrack):
    """Copies the pictures unchanged, and drops the SEI messages between them."""

    def __init__(self, output: OutputContainer, source: VideoStream) -> None:
        super().__init__(output, source)
        configuration = source.cctx.extradata or b""
        self.codec_name = source.name
        self.length_size = get_length_size(source.name, configuration)

        codec_context = self.stream.cctx
        assert codec_context is not None, "a stream made from a video template has a codec context"
        codec_context.codec_tag = CODEC_TAGS[source.name]
        if source.name == "hevc":
            codec_context.extradata = remove_hevc_configuration_sei(configuration)

    def convert(self, packet: Packet[Any]) -> list[Packet[Any]]:
        if packet.size == 0:
            return []
        units = list_units_without_sei(self.codec_name, self.length_size, memoryview(packet))
        if sum(map(len, units)) == packet.size:
            return super().convert(packet)

        clean_packet: Packet[Any] = Packet(b"".join(units))
        clean_packet.time_base, clean_packet.duration = packet.time_base, packet.duration
        clean_packet.pts, clean_packet.dts = packet.pts, packet.dts
        clean_packet.is_keyframe = packet.is_keyframe
        # A video whose encoder settings change midway announces the new ones as side data.
        if packet.has_sidedata("new_extradata"):
            clean_packet.set_sidedata(packet.get_sidedata("new_extradata"))
        return super().convert(clean_packet)


class EncodedAudioTrack:
    """Encodes audio as AAC, the only audio codec that every phone plays from an MP4."""

    def __init__(self, output: OutputContainer) -> None:
        self.stream = output.add_stream("aac", rate=48000, options={"aac_coder": "fast"})

    def convert(self, packet: Packet[Any]) -> list[Packet[Any]]:
        packets = [encoded for frame in packet.decode() for encoded in self.stream.encode(frame)]
        return packets if packet.size else [*packets, *self.stream.encode(None)]
