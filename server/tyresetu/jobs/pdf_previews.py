from anyio import BrokenWorkerProcess, fail_after, to_process
from sqlalchemy import select

from tyresetu.context import ServiceContext
from tyresetu.jobs.pdf_rendering import render_first_page
from tyresetu.models import Media, MediaVariant, PreviewStatus

RENDER_TIMEOUT_SECONDS = 30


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
    images = await render_in_child_process(content) if content else None
    if images:
        preview, thumbnail = images
        await storage.write_file(media.id, MediaVariant.PREVIEW, preview)
        await storage.write_file(media.id, MediaVariant.THUMBNAIL, thumbnail)
    media.preview_status = PreviewStatus.READY if images else PreviewStatus.FAILED
    return True


async def render_in_child_process(content: bytes) -> tuple[bytes, bytes] | None:
    """Isolate PDFium, which is not thread-safe and can hang or crash on a malformed upload."""
    try:
        with fail_after(RENDER_TIMEOUT_SECONDS):
            return await to_process.run_sync(render_first_page, content, cancellable=True)
    except (TimeoutError, BrokenWorkerProcess):
        return None
