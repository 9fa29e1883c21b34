"""Backgrounds and wheels shared by the illustrations."""

from random import Random
from typing import NamedTuple

from dev.images.canvas import Canvas, Point, darken_color, get_polar_point, lighten_color

RUBBER = "#23272f"
CHASSIS = "#3a414d"
STEEL = "#d5dae1"
ROAD = "#8a93a0"
HORIZON_Y = 186
GROUND_Y = 222


class Palette(NamedTuple):
    sky: str
    sun: str
    skyline: str
    foliage: str
    verge: str


PALETTES = [
    Palette("#d5ebfa", "#fff6d1", "#b3d2e8", "#8cc3a0", "#c5dcb2"),
    Palette("#fdebd0", "#ffd699", "#efcda6", "#aebf85", "#e0d0a0"),
    Palette("#d9f1ec", "#fffbe0", "#b2dad3", "#82bd9c", "#bddbb0"),
    Palette("#fbe2dc", "#fff3e0", "#ebc1be", "#a3bb9a", "#dccbb2"),
    Palette("#e3e6fa", "#fffaf0", "#c4c9ea", "#94bbae", "#c6d6c2"),
]


def _draw_hills(canvas: Canvas, palette: Palette, random: Random) -> None:
    for color, min_y in ((lighten_color(palette.skyline), 55), (palette.skyline, 100)):
        for x in range(random.randint(-60, 20), 480, 150):
            peak = (x, min_y + random.randint(0, 40))
            canvas.draw_polygon([(x - 190, 240), peak, (x + 190, 240)], color, 60)


def _draw_buildings(canvas: Canvas, palette: Palette, random: Random) -> None:
    for x in range(random.randint(-30, 0), 400, 52):
        top = random.randint(88, 148)
        color = lighten_color(palette.skyline, random.choice([0, 0.25]))
        canvas.draw_rectangle((x, top, x + 48, HORIZON_Y), color, 2)
        canvas.draw_rectangle((x + 8, top - 7, x + 20, top + 2), color, 2)
        for window_y in range(top + 9, HORIZON_Y - 16, 16):
            for window_x in (x + 7, x + 20, x + 33):
                box = (window_x, window_y, window_x + 8, window_y + 8)
                canvas.draw_rectangle(box, palette.sky, 1)


def _draw_tree(canvas: Canvas, x: float, color: str) -> None:
    canvas.draw_line([(x, 150), (x, HORIZON_Y)], darken_color(color, 0.35), 4)
    canvas.draw_circle((x + 13, 151), 15, darken_color(color, 0.08))
    canvas.draw_circle((x - 13, 151), 15, color)
    canvas.draw_circle((x, 137), 19, color)


def create_roadside_canvas(random: Random) -> Canvas:
    palette = random.choice(PALETTES)
    canvas = Canvas(palette.sky)
    canvas.draw_circle((random.choice([92, 308]), random.randint(56, 78)), 24, palette.sun)
    cloud_color = lighten_color(palette.sky, 0.75)
    for x in (random.randint(20, 140), random.randint(210, 330)):
        y = random.randint(30, 62)
        canvas.draw_rectangle((x, y, x + 58, y + 13), cloud_color, 6)
        canvas.draw_circle((x + 21, y), 12, cloud_color)
        canvas.draw_circle((x + 37, y + 2), 9, cloud_color)
    random.choice([_draw_hills, _draw_buildings])(canvas, palette, random)
    canvas.draw_rectangle((0, HORIZON_Y - 6, 400, 300), palette.verge)
    for x in (random.randint(18, 46), random.randint(354, 384)):
        _draw_tree(canvas, x, palette.foliage)
    canvas.draw_rectangle((0, 198, 400, 300), ROAD)
    for index, x in enumerate(range(0, 400, 25)):
        canvas.draw_rectangle((x, 194, x + 25, 199), "#f3f4f6" if index % 2 else "#69717d")
    for x in range(-12, 400, 76):
        canvas.draw_rectangle((x, 260, x + 44, 264), "#eef0f3", 2)
    return canvas


def draw_wheel(canvas: Canvas, center: Point, radius: float, rim_color: str = STEEL) -> None:
    canvas.draw_circle(center, radius, RUBBER)
    canvas.draw_circle(center, radius * 0.76, CHASSIS)
    canvas.draw_circle(center, radius * 0.62, rim_color)
    for degrees in range(0, 360, 60):
        hole_center = get_polar_point(center, radius * 0.39, degrees)
        canvas.draw_circle(hole_center, radius * 0.1, darken_color(rim_color, 0.5))
    canvas.draw_circle(center, radius * 0.16, darken_color(rim_color, 0.35))
