"""Side views of the six vehicle types, sized to survive both a square and a wide crop."""

from random import Random

from dev.images.canvas import Canvas, darken_color, get_polar_point, lighten_color
from dev.images.scenery import (
    CHASSIS,
    GROUND_Y,
    ROAD,
    RUBBER,
    STEEL,
    create_roadside_canvas,
    draw_wheel,
)
from tyresetu.models import VehicleType

GLASS = "#cfeaf7"
HEADLAMP = "#fff2b8"
TAIL_LAMP = "#ff6b57"
YELLOW = "#f9c22e"
BODY_COLORS = ["#d92d2a", "#1f6fd0", "#12897b", "#ef7d1a", "#2f9448", "#6f4bb8", "#34496b"]


def _draw_axle(canvas: Canvas, x: float, radius: float, arch_color: str = "#15181e") -> None:
    center = (x, GROUND_Y - radius)
    canvas.draw_sector(center, radius + 5, arch_color, (180, 360))
    draw_wheel(canvas, center, radius)


def _draw_two_wheeler(canvas: Canvas, color: str) -> None:
    shade = darken_color(color)
    draw_wheel(canvas, (138, 198), 24)
    _draw_axle(canvas, 270, 24, color)
    canvas.draw_line([(270, 198), (257, 160)], CHASSIS, 6)
    canvas.draw_line([(252, 140), (243, 106)], CHASSIS, 8)
    canvas.draw_line([(240, 102), (233, 86)], CHASSIS, 2)
    canvas.draw_ellipse((226, 79, 238, 88), RUBBER)
    canvas.draw_polygon([(168, 186), (236, 186), (240, 201), (172, 201)], CHASSIS, 5)
    apron = [(238, 116), (256, 114), (277, 166), (248, 172), (238, 200), (214, 194), (240, 162)]
    canvas.draw_polygon(apron, color, 12)
    canvas.draw_polygon([(257, 134), (263, 134), (270, 153), (262, 151)], HEADLAMP, 3)
    canvas.draw_line([(118, 141), (102, 130), (112, 129)], STEEL, 3)
    canvas.draw_polygon([(94, 186), (108, 141), (196, 141), (186, 170), (198, 192)], color, 18)
    canvas.draw_polygon([(106, 176), (120, 158), (176, 158), (166, 178)], shade, 10)
    canvas.draw_polygon([(112, 145), (114, 127), (160, 132), (196, 129), (198, 146)], RUBBER, 8)
    canvas.draw_rectangle((98, 155, 106, 168), TAIL_LAMP, 3)
    canvas.draw_line([(138, 198), (176, 195)], CHASSIS, 8)
    canvas.draw_polygon([(232, 98), (260, 98), (260, 116), (234, 114)], color, 8)
    canvas.draw_ellipse((254, 100, 263, 114), HEADLAMP)
    canvas.draw_line([(238, 106), (218, 109)], RUBBER, 5)


def _draw_three_wheeler(canvas: Canvas, color: str) -> None:
    canvas.draw_polygon([(252, 104), (270, 104), (286, 152), (262, 152)], GLASS, 3)
    canvas.draw_line([(269, 104), (286, 152)], RUBBER, 3)
    canvas.draw_line([(251, 104), (261, 154), (246, 146)], RUBBER, 3)
    canvas.draw_line([(202, 104), (202, 190)], RUBBER, 4)
    for x in (146, 205):
        canvas.draw_rectangle((x, 136, x + 10, 172), "#8a4b35", 4)
        canvas.draw_rectangle((x, 170, x + 26, 192), CHASSIS)
        canvas.draw_rectangle((x, 164, x + 32, 174), "#8a4b35", 4)
    canopy = [(102, 164), (106, 86), (262, 86), (280, 108), (148, 108), (148, 164)]
    canvas.draw_polygon(canopy, YELLOW, 20)
    canvas.draw_rectangle((116, 112, 138, 138), GLASS, 6)
    body = [(100, 150), (152, 150), (174, 188), (246, 188), (258, 150), (290, 150), (294, 180)]
    canvas.draw_polygon([*body, (262, 204), (100, 204)], color, 8)
    canvas.draw_line([(106, 162), (150, 162)], lighten_color(color, 0.6), 3)
    canvas.draw_ellipse((285, 156, 296, 170), HEADLAMP)
    canvas.draw_rectangle((98, 170, 104, 184), TAIL_LAMP, 2)
    _draw_axle(canvas, 138, 20)
    _draw_axle(canvas, 282, 20, YELLOW)


def _draw_car(canvas: Canvas, color: str) -> None:
    shade = darken_color(color)
    body = [(72, 204), (72, 160), (102, 112), (220, 112), (262, 150), (328, 160), (330, 204)]
    canvas.draw_polygon(body, color, 20)
    canvas.draw_polygon([(94, 151), (113, 120), (215, 120), (250, 153)], GLASS, 9)
    canvas.draw_polygon([(196, 120), (206, 120), (192, 152), (182, 152)], lighten_color(GLASS, 0.6))
    canvas.draw_line([(172, 118), (172, 154)], color, 6)
    canvas.draw_line([(126, 118), (118, 154)], color, 6)
    canvas.draw_line([(172, 156), (172, 194)], shade, 1.2)
    canvas.draw_line([(242, 157), (240, 194)], shade, 1.2)
    for x in (130, 182):
        canvas.draw_line([(x, 163), (x + 11, 163)], lighten_color(color, 0.65), 3)
    canvas.draw_rectangle((232, 144, 246, 154), shade, 4)
    canvas.draw_rectangle((69, 192, 333, 205), CHASSIS, 6)
    canvas.draw_polygon([(300, 162), (323, 165), (329, 177), (308, 174)], HEADLAMP, 5)
    canvas.draw_polygon([(75, 157), (90, 158), (86, 170), (71, 171)], TAIL_LAMP, 3)
    _draw_axle(canvas, 122, 24)
    _draw_axle(canvas, 276, 24)


def _draw_lcv(canvas: Canvas, color: str) -> None:
    for left, top, right in ((92, 118, 138), (141, 102, 184), (187, 124, 222)):
        middle = (left + right) / 2
        canvas.draw_rectangle((left, top, right, 154), "#d9a566", 2)
        canvas.draw_rectangle((middle - 4, top, middle + 4, top + 15), "#f3dcb4")
    canvas.draw_rectangle((86, 186, 300, 202), CHASSIS, 3)
    canvas.draw_rectangle((80, 148, 230, 189), color, 4)
    for x in (87, 134, 181):
        canvas.draw_rectangle((x, 156, x + 42, 180), darken_color(color, 0.15), 3)
    canvas.draw_polygon([(234, 203), (234, 102), (294, 102), (320, 154), (320, 203)], color, 12)
    canvas.draw_polygon([(246, 112), (289, 112), (309, 152), (246, 148)], GLASS, 6)
    canvas.draw_line([(248, 160), (259, 160)], lighten_color(color, 0.65), 3)
    canvas.draw_rectangle((310, 164, 321, 179), HEADLAMP, 3)
    canvas.draw_rectangle((296, 190, 325, 204), CHASSIS, 4)
    canvas.draw_rectangle((80, 190, 88, 198), TAIL_LAMP, 2)
    _draw_axle(canvas, 130, 20)
    _draw_axle(canvas, 272, 20)


def _draw_truck(canvas: Canvas, color: str) -> None:
    canvas.draw_polygon([(70, 112), (80, 78), (240, 78), (250, 112)], "#55708f", 18)
    for x in range(96, 240, 32):
        canvas.draw_line([(x, 79), (x - 6, 102)], STEEL, 1)
    canvas.draw_rectangle((70, 178, 320, 198), CHASSIS, 3)
    canvas.draw_rectangle((66, 100, 254, 180), color, 3)
    canvas.draw_rectangle((66, 150, 254, 168), YELLOW)
    for x in range(73, 246, 36):
        canvas.draw_rectangle((x, 108, x + 30, 143), darken_color(color, 0.15), 2)
    for x in range(79, 250, 18):
        canvas.draw_polygon([(x - 6, 159), (x, 153), (x + 6, 159), (x, 165)], "#c62828")
    canvas.draw_polygon([(258, 200), (258, 104), (324, 104), (334, 152), (334, 200)], YELLOW, 7)
    canvas.draw_polygon([(256, 109), (256, 88), (320, 82), (332, 109)], color, 5)
    for x in range(268, 320, 12):
        canvas.draw_circle((x, 98), 3, "#ffffff")
    canvas.draw_polygon([(272, 116), (320, 116), (327, 148), (272, 148)], GLASS, 5)
    canvas.draw_rectangle((258, 156, 334, 163), color)
    canvas.draw_rectangle((326, 169, 335, 181), "#ffffff", 3)
    canvas.draw_rectangle((316, 188, 339, 202), CHASSIS, 3)
    canvas.draw_rectangle((198, 184, 244, 205), STEEL, 6)
    for x in (108, 158, 290):
        _draw_axle(canvas, x, 22)


def _draw_tractor(canvas: Canvas, color: str) -> None:
    rear_center = (142, 176)
    canvas.draw_line([(268, 136), (268, 94), (262, 87)], CHASSIS, 4)
    canvas.draw_line([(268, 128), (268, 108)], STEEL, 8)
    canvas.draw_line([(112, 134), (116, 84)], CHASSIS, 3)
    canvas.draw_line([(208, 136), (200, 84)], CHASSIS, 3)
    canvas.draw_polygon([(100, 88), (110, 76), (204, 76), (218, 88)], color, 5)
    canvas.draw_line([(132, 106), (138, 126), (162, 126)], RUBBER, 8)
    canvas.draw_line([(204, 140), (187, 116)], CHASSIS, 3)
    canvas.draw_line([(177, 121), (196, 109)], RUBBER, 4)
    canvas.draw_rectangle((150, 160, 304, 194), CHASSIS, 6)
    canvas.draw_polygon([(198, 172), (198, 130), (306, 136), (310, 172)], color, 10)
    canvas.draw_line([(208, 143), (284, 146)], lighten_color(color, 0.75), 3)
    for x in range(250, 290, 8):
        canvas.draw_line([(x, 154), (x, 165)], darken_color(color, 0.35), 3)
    canvas.draw_rectangle((301, 144, 311, 157), HEADLAMP, 4)
    canvas.draw_rectangle((206, 176, 244, 188), STEEL, 3)
    canvas.draw_sector(rear_center, 54, color, (190, 360))
    canvas.draw_sector(rear_center, 47, "#15181e", (190, 360))
    for degrees in range(0, 360, 18):
        canvas.draw_circle(get_polar_point(rear_center, 42, degrees), 4.5, RUBBER)
    draw_wheel(canvas, rear_center, 43, YELLOW)
    draw_wheel(canvas, (280, 197), 25, YELLOW)


DRAW_FUNCTIONS = {
    VehicleType.TWO_WHEELER: _draw_two_wheeler,
    VehicleType.THREE_WHEELER: _draw_three_wheeler,
    VehicleType.CAR: _draw_car,
    VehicleType.LCV: _draw_lcv,
    VehicleType.TRUCK: _draw_truck,
    VehicleType.TRACTOR: _draw_tractor,
}


def render_vehicle(vehicle_type: VehicleType, random: Random) -> bytes:
    """Return a JPEG; `random` selects the body color and the background."""
    canvas = create_roadside_canvas(random)
    canvas.draw_ellipse((76, GROUND_Y - 7, 328, GROUND_Y + 6), darken_color(ROAD))
    DRAW_FUNCTIONS[vehicle_type](canvas, random.choice(BODY_COLORS))
    return canvas.encode_file()
