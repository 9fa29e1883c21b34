import re
from uuid import UUID

from tyresetu.core.inputs import Note
from tyresetu.models import MediaKind

MEDIA_PATH = "/media"
EXTENSION_BY_KIND = {MediaKind.PHOTO: "jpg", MediaKind.PDF: "pdf"}
UUID_PATTERN = "[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}"
MEDIA_URL_PATTERN = re.compile(rf"{MEDIA_PATH}/({UUID_PATTERN})\.(?:jpg|pdf)")

# A request field that names an upload. attach_media checks that it does.
MediaUrl = Note


def build_media_url(media_id: UUID, kind: MediaKind = MediaKind.PHOTO) -> str:
    return f"{MEDIA_PATH}/{media_id}.{EXTENSION_BY_KIND[kind]}"


def parse_media_id(url: str) -> UUID | None:
    match = MEDIA_URL_PATTERN.fullmatch(url)
    return UUID(match[1]) if match else None
