"""The front of a roadside tyre workshop."""

from random import Random

from dev.images.canvas import Canvas, darken_color
from dev.images.scenery import CHASSIS, RUBBER, STEEL, create_roadside_canvas, draw_wheel

SIGN_COLORS = ["#c62828", "#1565c0", "#00796b", "#d9620d", "#5e3fa3"]
WALL_COLORS = ["#fff3dc", "#f5e3d3", "#eef2f5"]


def _draw_tyre_stack(canvas: Canvas, x: int, tyre_count: int) -> None:
    for index in range(tyre_count):
        bottom = 220 - index * 12
        canvas.draw_rectangle((x, bottom - 11.5, x + 40, bottom), RUBBER, 5)
        for groove_x in range(x + 6, x + 36, 6):
            canvas.draw_line([(groove_x, bottom - 3), (groove_x + 3, bottom - 9)], "#566070", 1)


def render_shop(shop_name: str, random: Random) -> bytes:
    """Return a JPEG with `shop_name` on the signboard."""
    canvas = create_roadside_canvas(random)
    sign_color = random.choice(SIGN_COLORS)
    wall_color = random.choice(WALL_COLORS)
    canvas.draw_rectangle((88, 96, 312, 214), wall_color)
    canvas.draw_rectangle((80, 211, 320, 220), darken_color(wall_color), 2)
    canvas.draw_rectangle((102, 120, 236, 211), "#6b7686")
    for shelf_y in (170, 206):
        canvas.draw_rectangle((102, shelf_y, 236, shelf_y + 3), "#f9c22e")
        for x in range(122, 230, 31):
            draw_wheel(canvas, (x, shelf_y - 14), 14)
    canvas.draw_rectangle((248, 120, 298, 211), STEEL)
    for y in range(126, 210, 6):
        canvas.draw_line([(249, y), (297, y)], darken_color(STEEL), 1)
    canvas.draw_rectangle((266, 200, 280, 203), CHASSIS, 1)
    for index, x in enumerate(range(80, 320, 16)):
        stripe_color = "#ffffff" if index % 2 else sign_color
        canvas.draw_rectangle((x, 110, x + 16, 126), stripe_color)
        canvas.draw_circle((x + 8, 126), 8, stripe_color)
    canvas.draw_rectangle((78, 76, 322, 112), darken_color(sign_color), 4)
    canvas.draw_text((200, 94), shop_name.upper(), "#ffffff", 16, anchor="mm", is_bold=True)
    _draw_tyre_stack(canvas, 54, random.randint(3, 5))
    _draw_tyre_stack(canvas, 304, random.randint(2, 4))
    return canvas.encode_file()
