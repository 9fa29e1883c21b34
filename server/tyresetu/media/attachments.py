from collections.abc import Collection, Mapping
from uuid import UUID

from sqlalchemy import ColumnElement, and_, bindparam, exists, func, update

from tyresetu.authorization.tokens import Registrant
from tyresetu.context import ServiceContext
from tyresetu.core.errors import ApiError, ErrorCode
from tyresetu.media.urls import build_media_url, parse_media_id
from tyresetu.models import Lead, Media, MediaKind, SaleMedia, Shop, User

MARK_ATTACHED = (
    update(Media)
    .where(
        Media.id.in_(bindparam("media_ids")),
        (Media.uploader_id == bindparam("owner_id")) | Media.id.in_(bindparam("reusable_ids")),
    )
    .values(attached_at=func.coalesce(Media.attached_at, bindparam("now")))
    .returning(Media.id, Media.kind)
    .execution_options(dml_strategy="core_only")
)


def build_uploader_filter(uploader: User | Registrant) -> ColumnElement[bool]:
    if isinstance(uploader, Registrant):
        return and_(Media.uploader_phone == uploader.phone, Media.uploader_id.is_(None))
    return Media.uploader_id == uploader.id


async def attach_media(
    context: ServiceContext,
    uploader: User,
    urls_by_field: Mapping[str, str],
    *,
    pdf_fields: Collection[str] = (),
    reusable_ids: Collection[UUID] = (),
) -> dict[str, UUID]:
    """Mark uploads as used by a record and return their ids by field path.

    Each URL must name an upload of `uploader` or one of `reusable_ids`, and must be a photo unless
    its field is in `pdf_fields`. The update's row locks keep the clean-up job from deleting them.
    """
    media_ids = [parse_media_id(url) for url in urls_by_field.values()]
    rows = await context.session.execute(
        MARK_ATTACHED,
        {
            "media_ids": media_ids,
            "owner_id": uploader.id,
            "reusable_ids": list(reusable_ids),
            "now": context.now,
        },
    )
    media_by_url = {build_media_url(row.id, row.kind): row for row in rows}
    for field, url in urls_by_field.items():
        if url not in media_by_url:
            raise ApiError(ErrorCode.MEDIA_NOT_FOUND, field=field)
        if media_by_url[url].kind == MediaKind.PDF and field not in pdf_fields:
            raise ApiError(ErrorCode.PHOTO_REQUIRED, field=field)
    return {field: media_by_url[url].id for field, url in urls_by_field.items()}


async def attach_photo(context: ServiceContext, uploader: User, url: str, *, field: str) -> UUID:
    media_ids = await attach_media(context, uploader, {field: url})
    return media_ids[field]


async def detach_unused_media(context: ServiceContext, media_id: UUID) -> None:
    """Leave a replaced upload to the clean-up job, unless another record uses it."""
    await context.session.execute(
        update(Media)
        .where(
            Media.id == media_id,
            ~exists().where(Lead.vehicle_photo_id == media_id),
            ~exists().where(SaleMedia.media_id == media_id),
            ~exists().where(Shop.photo_id == media_id),
        )
        .values(attached_at=None)
    )
