"""Generates test videos. The browser tests and the clip benchmark call it too."""

import random
from array import array

import av
from av.bitstream import BitStreamFilterContext
from PIL import Image

LOCATION = "+40.1234-083.5678/"
SEI_UUID = "086f3693-b7b3-4f2c-9653-21492feee5b8"
SAMPLE_RATE = 8000
ENCODER_OPTIONS = {
    "libx264": {"preset": "veryfast"},
    "libx265": {"preset": "ultrafast", "x265-params": "log-level=none:pools=none"},
}


def draw_frame():
    """Return a landscape picture whose left half is red and whose right half is blue."""
    image = Image.new("RGB", (128, 72), "blue")
    image.paste("red", (0, 0, 64, 72))
    return av.VideoFrame.from_image(image)


def write_audio(container, stream, duration_s):
    for second in range(duration_s):
        frame = av.AudioFrame(format="s16", layout="mono", samples=SAMPLE_RATE)
        frame.planes[0].update(array("h", [0, 4000] * (SAMPLE_RATE // 2)).tobytes())
        frame.sample_rate, frame.pts = SAMPLE_RATE, second * SAMPLE_RATE
        container.mux(stream.encode(frame))
    container.mux(stream.encode(None))


def write_video(
    path,
    *,
    duration_s=2,
    start_s=0,
    video_codec="libx264",
    audio_codecs=("aac",),
    rotation=0,
    container_format="mp4",
    movflags="0",
):
    """Write a video of 2 frames a second, with LOCATION in its metadata, and return path."""
    with av.open(path, "w", format=container_format, options={"movflags": movflags}) as container:
        container.metadata["location"] = container.metadata["comment"] = LOCATION
        audio_streams = [
            container.add_stream(codec, rate=SAMPLE_RATE, layout="mono") for codec in audio_codecs
        ]
        if video_codec:
            options = ENCODER_OPTIONS.get(video_codec)
            stream = container.add_stream(video_codec, 2, options, width=128, height=72)
            stream.metadata["handler_name"] = LOCATION
            stream.set_display_rotation(rotation)
            for index in range(duration_s * 2):
                frame = draw_frame()
                frame.pts = start_s * 2 + index
                container.mux(stream.encode(frame))
            container.mux(stream.encode(None))
        for audio_stream in audio_streams:
            write_audio(container, audio_stream, duration_s)
    return path


def write_filtered_copy(source_path, path, filter_description):
    with av.open(source_path) as source, av.open(path, "w") as output:
        source_stream = source.streams.video[0]
        stream = output.add_stream_from_template(source_stream)
        bitstream_filter = BitStreamFilterContext(filter_description, source_stream, stream)
        for source_packet in source.demux(source_stream):
            for packet in bitstream_filter.filter(source_packet):
                packet.stream = stream
                output.mux(packet)
    return path


def write_large_video(path, size_bytes):
    """Write about size_bytes of 30 frames a second, by repeating one encoded frame of noise."""
    noise = Image.frombytes("L", (256, 144), random.Random(0).randbytes(256 * 144))
    image = Image.new("RGB", (1920, 1080))
    image.paste(noise)
    with av.open(path, "w") as container:
        options = {"preset": "ultrafast", "qp": "1"}
        stream = container.add_stream("libx264", 30, options, width=1920, height=1080)
        (keyframe,) = [*stream.encode(av.VideoFrame.from_image(image)), *stream.encode(None)]
        content = bytes(keyframe)
        for index in range(int(size_bytes / len(content))):
            packet = av.Packet(content)
            packet.stream, packet.time_base, packet.is_keyframe = stream, keyframe.time_base, True
            packet.pts = packet.dts = index
            container.mux(packet)
    return path
