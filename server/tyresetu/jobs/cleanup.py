from datetime import timedelta

from sqlalchemy import select, text

from tyresetu.auth import otp
from tyresetu.context import ServiceContext
from tyresetu.media.deletion import delete_media
from tyresetu.models import Media

UNATTACHED_UPLOAD_LIFETIME = timedelta(days=90)
UPLOAD_BATCH_SIZE = 100


async def delete_expired_otps(context: ServiceContext) -> None:
    await otp.delete_expired_otps(context.session, context.now)


async def delete_consumed_broker_messages(context: ServiceContext) -> None:
    """Celery's PostgreSQL transport hides a consumed message but never deletes it."""
    # The table is absent when CELERY_BROKER_URL names another broker.
    if await context.session.scalar(text("SELECT to_regclass('kombu_message')")):
        await context.session.execute(text("DELETE FROM kombu_message WHERE NOT visible"))


async def delete_unattached_uploads(context: ServiceContext) -> bool:
    cutoff = context.now - UNATTACHED_UPLOAD_LIFETIME
    expired_ids = await context.session.scalars(
        select(Media.id)
        .where(Media.attached_at.is_(None), Media.created_at <= cutoff)
        .limit(UPLOAD_BATCH_SIZE)
        .with_for_update(skip_locked=True)
    )
    return await delete_media(context, Media.id.in_(expired_ids.all())) == UPLOAD_BATCH_SIZE
