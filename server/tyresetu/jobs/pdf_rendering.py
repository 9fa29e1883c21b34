"""Runs in a child process, so it imports nothing that needs the database."""

import pypdfium2

from tyresetu.media.images import PHOTO_EDGE_PIXELS, encode_jpeg, encode_thumbnail


def render_first_page(content: bytes) -> tuple[bytes, bytes] | None:
    """Return the page as JPEG preview and thumbnail, or None for an encrypted or corrupt PDF."""
    try:
        with pypdfium2.PdfDocument(content) as document:
            document.init_forms()
            page = document[0]
            scale = PHOTO_EDGE_PIXELS / max(page.get_size())
            image = page.render(scale=scale).to_pil().convert("RGB")
    except (pypdfium2.PdfiumError, ValueError):
        return None
    return encode_jpeg(image), encode_thumbnail(image)
