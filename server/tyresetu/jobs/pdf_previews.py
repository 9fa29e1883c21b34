import logging
import sys
from subprocess import CalledProcessError

from anyio import fail_after, run_process
from sqlalchemy import select

from tyresetu.context import ServiceContext
from tyresetu.media.images import decode_photo, encode_thumbnail
from tyresetu.models import Media, MediaVariant, PreviewStatus

RENDER_TIMEOUT_SECONDS = 30

logger = logging.getLogger(__name__)


async def render_pdf_previews(context: ServiceContext) -> bool:
    """Render the first page of one invoice.

    An unattached upload is left for later, so that its sale never waits for this row lock.
    """
    storage = context.adapters.media_storage
    media = await context.session.scalar(
        select(Media)
        .where(Media.preview_status == PreviewStatus.PENDING, Media.attached_at.is_not(None))
        .order_by(Media.created_at)
        .limit(1)
        .with_for_update(key_share=True, skip_locked=True)
    )
    if media is None:
        return False
    content = await storage.read_file(media.id, MediaVariant.ORIGINAL)
    preview = await render_in_child_process(content) if content else None
    if preview:
        thumbnail = encode_thumbnail(decode_photo(preview))
        await storage.write_file(media.id, MediaVariant.PREVIEW, preview)
        await storage.write_file(media.id, MediaVariant.THUMBNAIL, thumbnail)
        media.preview_status = PreviewStatus.READY
    else:
        logger.warning("Cannot render the PDF of media_id=%s", media.id)
        media.preview_status = PreviewStatus.FAILED
    return True


async def render_in_child_process(content: bytes) -> bytes | None:
    """Isolate PDFium, which is not thread-safe and can hang or crash on a malformed upload."""
    command = [sys.executable, "-m", "tyresetu.jobs.pdf_rendering"]
    try:
        with fail_after(RENDER_TIMEOUT_SECONDS):
            return (await run_process(command, input=content)).stdout
    except (TimeoutError, CalledProcessError):
        return None
