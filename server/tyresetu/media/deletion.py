from sqlalchemy import ColumnElement, delete

from tyresetu.context import ServiceContext
from tyresetu.models import Media


async def delete_media(context: ServiceContext, media_filter: ColumnElement[bool]) -> int:
    """Delete the matching rows and their files, and return the row count.

    Call it last in a transaction, because a rollback does not restore files. Deleting them after
    the commit instead could leave files that no row refers to, which nothing would ever erase.
    """
    result = await context.session.scalars(delete(Media).where(media_filter).returning(Media.id))
    media_ids = result.all()
    for media_id in media_ids:
        await context.adapters.media_storage.delete_files(media_id)
    return len(media_ids)
