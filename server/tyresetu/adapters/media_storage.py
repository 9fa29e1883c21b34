import os
from pathlib import Path
from typing import Protocol
from uuid import UUID, uuid4

from anyio import to_thread

from tyresetu.models import MediaVariant


class MediaStorage(Protocol):
    async def write_file(self, media_id: UUID, variant: MediaVariant, content: bytes) -> None: ...

    async def read_file(self, media_id: UUID, variant: MediaVariant) -> bytes | None:
        """Return None if the variant is not stored."""

    async def delete_files(self, media_id: UUID) -> None:
        """Delete every stored variant."""


def write_atomically(path: Path, content: bytes) -> None:
    path.parent.mkdir(parents=True, exist_ok=True)
    temporary_path = path.with_name(f"{uuid4()}.tmp")
    try:
        with temporary_path.open("wb") as file:
            file.write(content)
            file.flush()
            # The phone deletes its copy once the record is confirmed.
            os.fsync(file.fileno())
        temporary_path.replace(path)
    finally:
        temporary_path.unlink(missing_ok=True)


class DirectoryMediaStorage:
    """Stores files in a directory that all API processes and workers share."""

    def __init__(self, directory: Path) -> None:
        self.directory = directory

    def get_path(self, media_id: UUID, variant: MediaVariant) -> Path:
        return self.directory / media_id.hex[:3] / f"{media_id}.{variant}"

    async def write_file(self, media_id: UUID, variant: MediaVariant, content: bytes) -> None:
        await to_thread.run_sync(write_atomically, self.get_path(media_id, variant), content)

    async def read_file(self, media_id: UUID, variant: MediaVariant) -> bytes | None:
        try:
            return await to_thread.run_sync(self.get_path(media_id, variant).read_bytes)
        except FileNotFoundError:
            return None

    async def delete_files(self, media_id: UUID) -> None:
        def unlink_variants() -> None:
            for variant in MediaVariant:
                self.get_path(media_id, variant).unlink(missing_ok=True)

        await to_thread.run_sync(unlink_variants)
