import io

import av
import pytest
from PIL import Image

from clips import video
from clips.sei import remove_hevc_configuration_sei
from clips.video import UnusableVideoError, convert_video
from tests.clips.videos import LOCATION, SEI_UUID, write_filtered_copy, write_video


@pytest.fixture
def source_path(tmp_path):
    return tmp_path / "source.mp4"


@pytest.fixture
def video_path(tmp_path):
    return tmp_path / "video.mp4"


@pytest.fixture
def thumbnail_path(tmp_path):
    return tmp_path / "thumbnail.jpg"


@pytest.fixture
def convert(source_path, video_path, thumbnail_path):
    def convert_content(content=None, **video_options):
        if content is None:
            content = write_video(source_path, **video_options).read_bytes()
        return convert_video(io.BytesIO(content), video_path, thumbnail_path)

    return convert_content


def list_codecs(path):
    with av.open(path) as container:
        return [stream.name for stream in container.streams]


@pytest.mark.parametrize("container_format", ["mp4", "mov"])
def test_location_in_metadata_is_dropped(convert, source_path, video_path, container_format):
    convert(container_format=container_format)

    assert LOCATION.encode() in source_path.read_bytes()
    assert LOCATION.encode() not in video_path.read_bytes()
    assert b"loci" not in video_path.read_bytes()


def test_location_inside_the_video_stream_is_dropped(convert, source_path, video_path, tmp_path):
    sei_filter = f"h264_metadata=sei_user_data={SEI_UUID}+{LOCATION}"
    tagged_path = write_filtered_copy(write_video(source_path), tmp_path / "sei.mp4", sei_filter)

    convert(tagged_path.read_bytes())

    assert LOCATION.encode() in tagged_path.read_bytes()
    assert LOCATION.encode() not in video_path.read_bytes()


def test_hevc_user_data_is_dropped(convert, source_path, video_path):
    convert(video_codec="libx265")

    assert b"x265" in source_path.read_bytes()
    assert b"x265" not in video_path.read_bytes()


@pytest.mark.parametrize("video_codec", ["libx264", "libx265"])
def test_every_frame_still_decodes(convert, video_path, video_codec):
    convert(duration_s=5, video_codec=video_codec)

    with av.open(video_path) as container:
        assert len(list(container.decode(video=0))) == 10


def test_one_video_and_one_audio_track_are_kept(convert, video_path):
    convert(audio_codecs=["aac", "aac"])

    assert list_codecs(video_path) == ["h264", "aac"]


def test_silent_video_is_accepted(convert, video_path):
    convert(audio_codecs=[])

    assert list_codecs(video_path) == ["h264"]


def test_pcm_audio_becomes_aac(convert, video_path):
    convert(audio_codecs=["pcm_s16le"], container_format="mov")

    with av.open(video_path) as container:
        stream = container.streams.audio[0]
        assert (stream.name, round(stream.duration * stream.time_base)) == ("aac", 2)


def test_index_is_moved_to_the_front(convert, video_path):
    convert()

    content = video_path.read_bytes()
    assert content.index(b"moov") < content.index(b"mdat")


def test_hevc_is_tagged_for_apple_players(convert, video_path):
    convert(video_codec="libx265")

    with av.open(video_path) as container:
        assert container.streams.video[0].cctx.codec_tag == "hvc1"


def test_rotation_is_kept(convert, video_path):
    convert(rotation=-90)

    with av.open(video_path) as container:
        assert next(container.decode(video=0)).rotation == -90


def test_thumbnail_of_a_rotated_video_is_upright(convert, thumbnail_path):
    convert(rotation=-90)

    with Image.open(thumbnail_path) as thumbnail:
        red, _, blue = thumbnail.getpixel((36, 10))
        assert thumbnail.size == (72, 128)
        assert red > blue


@pytest.mark.parametrize(
    "video_options",
    [{}, {"movflags": "frag_keyframe+empty_moov"}, {"start_s": 1000}],
    ids=["plain", "fragmented", "late start"],
)
def test_duration_is_measured_from_the_content(convert, video_options):
    assert convert(duration_s=7, audio_codecs=[], **video_options) == 7


def test_frames_trimmed_by_an_edit_list_do_not_count(convert):
    assert convert(duration_s=10, start_s=-3, audio_codecs=[]) == 7


def test_three_minutes_are_accepted(convert):
    assert convert(duration_s=180, audio_codecs=[]) == 180


@pytest.mark.parametrize(
    ("video_options", "expected_message"),
    [
        ({"duration_s": 181, "audio_codecs": []}, video.TOO_LONG_MESSAGE),
        ({"video_codec": None}, video.NO_VIDEO_MESSAGE),
        ({"video_codec": "mpeg4"}, video.CODEC_MESSAGE),
    ],
)
def test_unusable_video_is_refused_with_its_cause(convert, video_options, expected_message):
    with pytest.raises(UnusableVideoError, match=expected_message):
        convert(**video_options)


def test_oversized_frame_is_refused(convert, monkeypatch):
    monkeypatch.setattr(video, "MAX_FRAME_PIXELS", 100)

    with pytest.raises(UnusableVideoError, match=video.RESOLUTION_MESSAGE):
        convert()


@pytest.mark.parametrize("content", [b"Not a video. " * 500, b"\0" * 5000, b"x"])
def test_non_video_is_refused(convert, content):
    with pytest.raises(UnusableVideoError, match=video.UNREADABLE_MESSAGE):
        convert(content)


@pytest.mark.parametrize("movflags", ["0", "+faststart"])
@pytest.mark.parametrize("kept_percent", [5, 20, 50, 80])
def test_truncated_video_is_refused(convert, source_path, movflags, kept_percent):
    content = write_video(source_path, duration_s=10, movflags=movflags).read_bytes()

    with pytest.raises(UnusableVideoError):
        convert(content[: len(content) * kept_percent // 100])


def test_repeated_timestamp_is_accepted(convert, source_path, video_path):
    content = bytearray(write_video(source_path, audio_codecs=[]).read_bytes())
    # The first entry of the "stts" box holds the duration of every frame.
    duration_offset = content.index(b"stts") + 16
    content[duration_offset : duration_offset + 4] = bytes(4)

    convert(bytes(content))

    assert list_codecs(video_path) == ["h264"]


def test_sample_with_a_wrong_unit_length_is_refused(convert, source_path):
    content = bytearray(write_video(source_path, audio_codecs=[]).read_bytes())
    content[content.index(b"mdat") + 4] = 0x7F

    with pytest.raises(UnusableVideoError, match=video.UNREADABLE_MESSAGE):
        convert(bytes(content))


def test_video_track_without_frames_is_refused(convert, source_path):
    content = bytearray(write_video(source_path).read_bytes())
    # The video track comes last, and its "stsz" box holds the number of frames.
    count_offset = content.rindex(b"stsz") + 12
    content[count_offset : count_offset + 4] = bytes(4)

    with pytest.raises(UnusableVideoError, match=video.NO_VIDEO_MESSAGE):
        convert(bytes(content))


def test_truncated_codec_configuration_is_refused():
    with pytest.raises(ValueError, match="exceed the data length"):
        remove_hevc_configuration_sei(bytes(10))


def test_write_failure_is_not_blamed_on_the_video(source_path, video_path, tmp_path):
    original = io.BytesIO(write_video(source_path).read_bytes())

    with pytest.raises(FileNotFoundError):
        convert_video(original, video_path, tmp_path / "missing" / "thumbnail.jpg")
