"""Reads a PDF from standard input and writes its first page to standard output as a JPEG.

Exits with a non-zero status if the PDF needs a password or is corrupt.
"""

import sys

import pypdfium2

from tyresetu.media.images import PHOTO_EDGE_PIXELS, encode_jpeg


def render_first_page(content: bytes) -> bytes:
    with pypdfium2.PdfDocument(content) as document:
        # Without this, the values of a fillable invoice are not drawn.
        document.init_forms()
        page = document[0]
        bitmap = page.render(scale=PHOTO_EDGE_PIXELS / max(page.get_size()))
        return encode_jpeg(bitmap.to_pil().convert("RGB"))


if __name__ == "__main__":
    sys.stdout.buffer.write(render_first_page(sys.stdin.buffer.read()))
