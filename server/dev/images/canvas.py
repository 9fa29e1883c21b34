"""Antialiased drawing primitives on top of Pillow."""

import io
import math
from collections.abc import Sequence
from typing import Literal

from PIL import Image, ImageColor, ImageDraw

Point = tuple[float, float]
Box = tuple[float, float, float, float]
FileFormat = Literal["JPEG", "PDF"]

PIXELS_PER_UNIT = 4
SUPERSAMPLING_FACTOR = 2
CORNER_SEGMENT_COUNT = 10


def blend_colors(base: str, overlay: str, overlay_ratio: float) -> str:
    channels = zip(ImageColor.getrgb(base), ImageColor.getrgb(overlay), strict=True)
    return "#" + "".join(f"{round(a + (b - a) * overlay_ratio):02x}" for a, b in channels)


def darken_color(color: str, ratio: float = 0.2) -> str:
    return blend_colors(color, "#101828", ratio)


def lighten_color(color: str, ratio: float = 0.3) -> str:
    return blend_colors(color, "#ffffff", ratio)


def get_polar_point(center: Point, radius: float, degrees: float) -> Point:
    angle = math.radians(degrees)
    return center[0] + radius * math.cos(angle), center[1] + radius * math.sin(angle)


def _interpolate_point(start: Point, end: Point, ratio: float) -> Point:
    return start[0] + (end[0] - start[0]) * ratio, start[1] + (end[1] - start[1]) * ratio


def _round_corners(vertices: Sequence[Point], radius: float) -> list[Point]:
    """Replace each vertex with a quadratic Bezier curve that starts `radius` before it."""
    points = []
    for index, vertex in enumerate(vertices):
        start, end = (
            _interpolate_point(vertex, neighbor, min(0.5, radius / math.dist(vertex, neighbor)))
            for neighbor in (vertices[index - 1], vertices[(index + 1) % len(vertices)])
        )
        for step in range(CORNER_SEGMENT_COUNT + 1):
            ratio = step / CORNER_SEGMENT_COUNT
            first = _interpolate_point(start, vertex, ratio)
            second = _interpolate_point(vertex, end, ratio)
            points.append(_interpolate_point(first, second, ratio))
    return points


def _scale_point(point: Point) -> Point:
    return point[0] * PIXELS_PER_UNIT, point[1] * PIXELS_PER_UNIT


class Canvas:
    """An image addressed in units of `PIXELS_PER_UNIT` pixels, downsampled when encoded."""

    def __init__(self, background: str, width: int = 400, height: int = 300) -> None:
        size = (width * PIXELS_PER_UNIT, height * PIXELS_PER_UNIT)
        self._image = Image.new("RGB", size, background)
        self._draw = ImageDraw.Draw(self._image)

    def draw_rectangle(self, box: Box, color: str, radius: float = 0) -> None:
        corners = [_scale_point(box[:2]), _scale_point(box[2:])]
        self._draw.rounded_rectangle(corners, radius * PIXELS_PER_UNIT, fill=color)

    def draw_ellipse(self, box: Box, color: str) -> None:
        self._draw.ellipse([_scale_point(box[:2]), _scale_point(box[2:])], fill=color)

    def draw_circle(self, center: Point, radius: float, color: str) -> None:
        self._draw.circle(_scale_point(center), radius * PIXELS_PER_UNIT, fill=color)

    def draw_sector(self, center: Point, radius: float, color: str, degrees: Point) -> None:
        x, y = center
        corners = [_scale_point((x - radius, y - radius)), _scale_point((x + radius, y + radius))]
        self._draw.pieslice(corners, *degrees, fill=color)

    def draw_polygon(self, vertices: Sequence[Point], color: str, radius: float = 0) -> None:
        points = _round_corners(vertices, radius) if radius else vertices
        self._draw.polygon([_scale_point(point) for point in points], fill=color)

    def draw_line(self, points: Sequence[Point], color: str, width: float) -> None:
        scaled_points = [_scale_point(point) for point in points]
        self._draw.line(scaled_points, fill=color, width=round(width * PIXELS_PER_UNIT))
        for point in points:
            self.draw_circle(point, width / 2 - 0.1, color)

    def draw_text(
        self,
        position: Point,
        text: str,
        color: str,
        size: float,
        *,
        anchor: str = "lm",
        is_bold: bool = False,
    ) -> None:
        font_size = size * PIXELS_PER_UNIT
        self._draw.text(
            _scale_point(position),
            text,
            fill=color,
            font_size=font_size,
            anchor=anchor,
            stroke_width=font_size / 36 if is_bold else 0,
        )

    def encode_file(self, file_format: FileFormat = "JPEG") -> bytes:
        buffer = io.BytesIO()
        self._image.reduce(SUPERSAMPLING_FACTOR).save(buffer, file_format, quality=92)
        return buffer.getvalue()
