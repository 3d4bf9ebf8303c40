"""Draws short looping videos of an abstract first-person arena, which stand in for gameplay."""

import math
from dataclasses import dataclass
from pathlib import Path

import av
from PIL import Image, ImageDraw, ImageOps

WIDTH, HEIGHT = 640, 360
HORIZON_Y = 170
FRAME_RATE = 15
LOOP_FRAME_COUNT = 45
PILLAR_ROW_COUNT = 9


@dataclass(frozen=True)
class Palette:
    sky: str
    horizon: str
    floor: str
    accent: str


PALETTES = [
    Palette("#3B0D2E", "#F97316", "#2A0F1C", "#FDBA74"),
    Palette("#0B1B4D", "#38BDF8", "#0A1433", "#7DD3FC"),
    Palette("#1E0B4B", "#D946EF", "#170A33", "#F0ABFC"),
    Palette("#04302E", "#34D399", "#052220", "#A7F3D0"),
]


def project_point(x: float, height: float, depth: float) -> tuple[float, float]:
    """Return the pixel of a point that is x to the right of the camera and height above ground."""
    return WIDTH / 2 + 260 * x / depth, HORIZON_Y + 260 * (1 - height) / depth


def draw_backdrop(palette: Palette) -> Image.Image:
    image = Image.new("RGB", (WIDTH, HEIGHT), palette.floor)
    sky = ImageOps.colorize(Image.linear_gradient("L"), palette.sky, palette.horizon)
    image.paste(sky.resize((WIDTH, HORIZON_Y)))
    return image


def draw_arena(draw: ImageDraw.ImageDraw, palette: Palette, phase: float, camera_x: float) -> None:
    for lane in range(-12, 13):
        ends = [project_point(lane - camera_x, 0, depth) for depth in (1, 200)]
        draw.line(ends, f"{palette.accent}40")
    for row in reversed(range(PILLAR_ROW_COUNT)):
        depth = 0.6 + 2 * (row + 1 - phase * 2 % 1)
        draw.line([project_point(x, 0, depth) for x in (-30, 30)], f"{palette.accent}40")
        for inner_x, outer_x in ((-2.4, -3.6), (2.8, 4.2)):
            edge = [project_point(inner_x - camera_x, height, depth) for height in (0, 2.6)]
            side = [project_point(inner_x - camera_x, height, depth + 0.8) for height in (2.6, 0)]
            front = [project_point(outer_x - camera_x, height, depth) for height in (2.6, 0)]
            draw.polygon(edge + side, palette.sky)
            draw.polygon(edge + front, palette.floor)
            draw.line(edge, palette.accent, 2)


def draw_target(draw: ImageDraw.ImageDraw, palette: Palette, phase: float) -> None:
    """Draw a target that drifts into the crosshair and bursts."""
    approach = min(phase / 0.7, 1)
    x, y = WIDTH / 2 + 70 * (1 - approach), HEIGHT / 2 - 30 * (1 - approach)
    if approach < 1:
        draw.circle((x, y), 34, "#FFFFFF30")
        draw.regular_polygon((x, y, 24), 4, 45 + 180 * phase, "#FFFFFF", palette.horizon, 3)
        return
    radius = 20 + 300 * (phase - 0.7)
    for angle in range(0, 360, 24):
        dx, dy = math.cos(math.radians(angle)), math.sin(math.radians(angle))
        draw.circle((x + dx * radius, y + dy * radius), 4, palette.accent)


def draw_overlay(draw: ImageDraw.ImageDraw, palette: Palette) -> None:
    x, y = WIDTH / 2, HEIGHT / 2
    for dx, dy in ((1, 0), (-1, 0), (0, 1), (0, -1)):
        draw.line([x + 6 * dx, y + 6 * dy, x + 16 * dx, y + 16 * dy], "#FFFFFF", 2)
    draw.regular_polygon((40, 326, 16), 6, 30, "#00000080", palette.accent, 2)
    draw.text((64, 326), "100", "#FFFFFF", anchor="lm", font_size=26)
    draw.rounded_rectangle([268, 12, 372, 42], 8, "#00000080")
    draw.text((x, 27), "12 : 11", "#FFFFFF", anchor="mm", font_size=18)


def write_gameplay_video(path: Path, palette: Palette, loop_count: int) -> None:
    """Encode one loop and write it loop_count times, so that length costs no drawing."""
    backdrop = draw_backdrop(palette)
    with av.open(path, "w") as container:
        options = {"preset": "veryfast", "crf": "27", "bf": "0", "sc_threshold": "0"}
        stream = container.add_stream("libx264", FRAME_RATE, options, width=WIDTH, height=HEIGHT)
        packets = []
        for index in range(LOOP_FRAME_COUNT):
            phase = index / LOOP_FRAME_COUNT
            image = backdrop.copy()
            draw = ImageDraw.Draw(image, "RGBA")
            camera_x = math.sin(2 * math.pi * phase + PALETTES.index(palette) * 1.7)
            draw_arena(draw, palette, phase, camera_x)
            draw_target(draw, palette, phase)
            draw_overlay(draw, palette)
            packets += stream.encode(av.VideoFrame.from_image(image))
        packets += stream.encode(None)

        for index, encoded in enumerate(packets * loop_count):
            packet = av.Packet(bytes(encoded))
            packet.stream, packet.time_base = stream, encoded.time_base
            packet.pts = packet.dts = index
            packet.is_keyframe = encoded.is_keyframe
            container.mux(packet)
