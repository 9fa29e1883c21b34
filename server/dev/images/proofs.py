"""Proofs of a sale: tyre photos and invoices."""

from dataclasses import dataclass
from datetime import date
from random import Random

from dev.images.canvas import Canvas, FileFormat, darken_color, get_polar_point
from dev.images.scenery import PALETTES, RUBBER, draw_wheel

TEXT_COLOR = "#1f2937"
LABEL_COLOR = "#6b7280"
ACCENT_COLOR = "#1d4f91"
GST_RATE = 0.18


@dataclass(frozen=True)
class Invoice:
    seller_name: str
    customer_name: str
    reg_number: str
    number: str
    issue_date: date
    tyre_size: str
    quantity: int
    amount: int


def render_tyre(serial: str, random: Random) -> bytes:
    """Return a JPEG of a new tyre whose label shows `serial`."""
    palette = random.choice(PALETTES)
    center = (200, 146)
    canvas = Canvas(palette.sky)
    canvas.draw_rectangle((0, 216, 400, 300), palette.skyline)
    canvas.draw_ellipse((96, 252, 304, 274), darken_color(palette.skyline))
    for degrees in range(0, 360, 10):
        canvas.draw_sector(center, 118, RUBBER, (degrees, degrees + 7.5))
    draw_wheel(canvas, center, 112)
    for degrees in range(200, 345, 6):
        mark = [get_polar_point(center, radius, degrees) for radius in (95, 102)]
        canvas.draw_line(mark, "#4b5463", 2)
    canvas.draw_rectangle((158, 220, 242, 251), "#ffffff", 3)
    for x in range(165, 235, 3):
        canvas.draw_rectangle((x, 224, x + random.choice([0.5, 1, 2]), 236), TEXT_COLOR)
    canvas.draw_text((200, 243), serial, TEXT_COLOR, 10, anchor="mm", is_bold=True)
    return canvas.encode_file()


def _draw_invoice_row(canvas: Canvas, y: int, label: str, value: str) -> None:
    canvas.draw_text((30, y), label, LABEL_COLOR, 10)
    canvas.draw_text((270, y), value, TEXT_COLOR, 10, anchor="rm")


def render_invoice(invoice: Invoice, file_format: FileFormat) -> bytes:
    taxable_amount = invoice.amount / (1 + GST_RATE)
    canvas = Canvas("#ffffff" if file_format == "PDF" else "#c9a880", width=300, height=380)
    canvas.draw_rectangle((14, 14, 286, 366), "#ffffff", 3)
    canvas.draw_text((30, 34), "TAX INVOICE", LABEL_COLOR, 9)
    canvas.draw_rectangle((14, 48, 286, 88), ACCENT_COLOR)
    canvas.draw_text((30, 68), invoice.seller_name, "#ffffff", 17, is_bold=True)
    _draw_invoice_row(canvas, 108, "Invoice no.", invoice.number)
    _draw_invoice_row(canvas, 126, "Date", f"{invoice.issue_date:%d %b %Y}")
    _draw_invoice_row(canvas, 144, "Customer", invoice.customer_name)
    _draw_invoice_row(canvas, 162, "Vehicle", invoice.reg_number)
    canvas.draw_rectangle((24, 180, 276, 200), "#e8eff8", 2)
    _draw_invoice_row(canvas, 190, "Item", "Amount (Rs)")
    item = f"{invoice.quantity} x tyre {invoice.tyre_size}"
    _draw_invoice_row(canvas, 216, item, f"{taxable_amount:.2f}")
    _draw_invoice_row(canvas, 236, f"GST {GST_RATE:.0%}", f"{invoice.amount - taxable_amount:.2f}")
    canvas.draw_line([(30, 254), (270, 254)], ACCENT_COLOR, 1)
    canvas.draw_text((30, 272), "Total", TEXT_COLOR, 14, is_bold=True)
    total = f"Rs {invoice.amount:.2f}"
    canvas.draw_text((270, 272), total, TEXT_COLOR, 14, anchor="rm", is_bold=True)
    canvas.draw_rectangle((204, 298, 270, 326), "#1b7a38", 5)
    canvas.draw_rectangle((206, 300, 268, 324), "#ffffff", 3.5)
    canvas.draw_text((237, 312), "PAID", "#1b7a38", 15, anchor="mm", is_bold=True)
    canvas.draw_text((30, 350), "Sample invoice. All details are invented.", LABEL_COLOR, 7)
    return canvas.encode_file(file_format)
