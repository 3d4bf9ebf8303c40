"""Removes SEI messages from H.264 and HEVC as MP4 stores them (ISO/IEC 14496-15).

A camera can embed its position in an SEI message, and no decoder needs one. FFmpeg's filter_units
is not used because it rewrites every byte, which takes seconds, and skips the codec configuration.
"""

H264_SEI_TYPE = 6
HEVC_SEI_TYPES = (39, 40)
# The offset, in the codec configuration, of the byte that holds the size of each length prefix.
LENGTH_SIZE_OFFSETS = {"h264": 4, "hevc": 21}
HEVC_ARRAY_COUNT_OFFSET = 22


def read_integer(data: bytes | memoryview, offset: int, size: int) -> int:
    if offset + size > len(data):
        raise ValueError(f"{size} bytes at offset {offset} exceed the data length {len(data)}")
    return int.from_bytes(data[offset : offset + size])


def get_length_size(codec_name: str, configuration: bytes) -> int:
    return (read_integer(configuration, LENGTH_SIZE_OFFSETS[codec_name], 1) & 0b11) + 1


def is_sei(codec_name: str, unit_header: int) -> bool:
    if codec_name == "h264":
        return unit_header & 0b11111 == H264_SEI_TYPE
    return unit_header >> 1 in HEVC_SEI_TYPES


def list_units_without_sei(
    codec_name: str, length_size: int, sample: memoryview
) -> list[memoryview]:
    """Return the NAL units of sample other than SEI, each with its length prefix."""
    kept_units = []
    offset = 0
    while offset + length_size < len(sample):
        end = offset + length_size + read_integer(sample, offset, length_size)
        if end > len(sample):
            raise ValueError(f"NAL unit end {end} exceeds the sample length {len(sample)}")
        if not is_sei(codec_name, sample[offset + length_size]):
            kept_units.append(sample[offset:end])
        offset = end
    return kept_units


def remove_hevc_configuration_sei(configuration: bytes) -> bytes:
    """Return the hvcC record without its SEI arrays. H.264's avcC record holds no SEI."""
    kept_arrays = []
    offset = HEVC_ARRAY_COUNT_OFFSET + 1
    for _ in range(read_integer(configuration, HEVC_ARRAY_COUNT_OFFSET, 1)):
        start = offset
        offset += 3
        for _ in range(read_integer(configuration, start + 1, 2)):
            offset += 2 + read_integer(configuration, offset, 2)
        if configuration[start] & 0b111111 not in HEVC_SEI_TYPES:
            kept_arrays.append(configuration[start:offset])
    header = configuration[:HEVC_ARRAY_COUNT_OFFSET] + bytes([len(kept_arrays)])
    return header + b"".join(kept_arrays)
