import asyncio
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from hashlib import sha256
from uuid import uuid4

from sqlalchemy import func, select

from tyresetu.authorization.scopes import build_media_scope
from tyresetu.authorization.tokens import Registrant
from tyresetu.context import ServiceContext
from tyresetu.core.clock import get_day_end, get_day_start
from tyresetu.core.errors import ApiError, ErrorCode, build_retry_error
from tyresetu.core.limits import MAX_UPLOAD_BYTES
from tyresetu.media.attachments import build_uploader_filter
from tyresetu.media.images import decode_photo, encode_jpeg, encode_thumbnail
from tyresetu.media.urls import build_media_url, parse_media_id
from tyresetu.models import Media, MediaKind, MediaVariant, PreviewStatus, User, UserStatus

# Anyone with a phone can obtain an unapproved account, and it needs only a shop photo.
UNAPPROVED_DAILY_FILE_LIMIT = 30
# PDF readers accept the header anywhere in the first 1024 bytes.
PDF_HEADER_SEARCH_BYTES = 1024
# The metadata of a JPEG, PNG or WebP may quote that header.
IMAGE_SIGNATURES = (b"\xff\xd8\xff", b"\x89PNG", b"RIFF")

# Dedicated threads bound the memory of decoded images: the allocator retains it per thread.
image_executor = ThreadPoolExecutor(max_workers=2, thread_name_prefix="image")


@dataclass(frozen=True)
class ProcessedUpload:
    kind: MediaKind
    content_hash: str
    files: dict[MediaVariant, bytes]


@dataclass(frozen=True)
class MediaFile:
    content: bytes
    content_type: str


def is_approved(uploader: User | Registrant) -> bool:
    return isinstance(uploader, User) and uploader.status == UserStatus.ACTIVE


async def check_upload_quota(context: ServiceContext, uploader: User | Registrant) -> None:
    settings = context.settings
    result = await context.session.execute(
        select(func.count(), func.coalesce(func.sum(Media.byte_count), 0)).where(
            build_uploader_filter(uploader), Media.created_at >= get_day_start(context.today)
        )
    )
    file_count, byte_count = result.one()
    file_limit = (
        settings.upload_daily_file_limit if is_approved(uploader) else UNAPPROVED_DAILY_FILE_LIMIT
    )
    if file_count >= file_limit or byte_count >= settings.upload_daily_byte_limit:
        raise build_retry_error(
            ErrorCode.UPLOAD_QUOTA_EXCEEDED, retry_at=get_day_end(context.today), now=context.now
        )


def process_upload(content: bytes) -> ProcessedUpload:
    if b"%PDF-" in content[:PDF_HEADER_SEARCH_BYTES] and not content.startswith(IMAGE_SIGNATURES):
        kind, files = MediaKind.PDF, {MediaVariant.ORIGINAL: content}
    else:
        photo = decode_photo(content)
        kind = MediaKind.PHOTO
        files = {
            MediaVariant.ORIGINAL: encode_jpeg(photo),
            MediaVariant.THUMBNAIL: encode_thumbnail(photo),
        }
    return ProcessedUpload(kind, sha256(files[MediaVariant.ORIGINAL]).hexdigest(), files)


async def store_upload(context: ServiceContext, uploader: User | Registrant, content: bytes) -> str:
    """Store a photo or PDF and return its URL."""
    if len(content) > MAX_UPLOAD_BYTES:
        raise ApiError(ErrorCode.FILE_TOO_LARGE, max_bytes=MAX_UPLOAD_BYTES)
    loop = asyncio.get_running_loop()
    upload = await loop.run_in_executor(image_executor, process_upload, content)
    if upload.kind == MediaKind.PDF and not is_approved(uploader):
        raise ApiError(ErrorCode.PHOTO_REQUIRED, field="file")

    media_id = uuid4()
    for variant, variant_content in upload.files.items():
        await context.adapters.media_storage.write_file(media_id, variant, variant_content)
    context.session.add(
        Media(
            id=media_id,
            uploader_id=uploader.id if isinstance(uploader, User) else None,
            uploader_phone=uploader.phone if isinstance(uploader, Registrant) else None,
            kind=upload.kind,
            content_hash=upload.content_hash,
            byte_count=len(upload.files[MediaVariant.ORIGINAL]),
            preview_status=PreviewStatus.PENDING if upload.kind == MediaKind.PDF else None,
            created_at=context.now,
        )
    )
    return build_media_url(media_id, upload.kind)


async def read_media(
    context: ServiceContext, user: User, url: str, variant: MediaVariant
) -> MediaFile:
    media_id = parse_media_id(url)
    kind = await context.session.scalar(
        select(Media.kind).where(Media.id == media_id, build_media_scope(user))
    )
    if media_id is None or kind is None or url != build_media_url(media_id, kind):
        raise ApiError(ErrorCode.NOT_FOUND)
    if kind == MediaKind.PHOTO and variant == MediaVariant.PREVIEW:
        variant = MediaVariant.ORIGINAL
    content = await context.adapters.media_storage.read_file(media_id, variant)
    if content is None:
        raise ApiError(ErrorCode.NOT_FOUND)
    is_pdf = kind == MediaKind.PDF and variant == MediaVariant.ORIGINAL
    return MediaFile(content, "application/pdf" if is_pdf else "image/jpeg")
