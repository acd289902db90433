"""Image files on disk, under random keys that are never reused."""

import os
from collections.abc import Iterator
from datetime import datetime
from pathlib import Path
from typing import Literal, get_args
from uuid import uuid4

from pinfolk.images.processing import ProcessedImage

ImageSize = Literal["thumbnail", "full"]


class ImageStorage:
    def __init__(self, directory: Path) -> None:
        self._directory = directory

    def get_path(self, key: str, size: ImageSize) -> Path:
        return self._directory / key[:2] / f"{key}.{size}.jpg"

    def save_image(self, image: ProcessedImage) -> str:
        key = uuid4().hex
        _write_file(self.get_path(key, "full"), image.full)
        _write_file(self.get_path(key, "thumbnail"), image.thumbnail)
        return key

    def delete_image(self, key: str) -> None:
        for size in get_args(ImageSize):
            self.get_path(key, size).unlink(missing_ok=True)

    def list_keys(self, saved_before: datetime) -> Iterator[str]:
        for path in self._directory.glob("*/*.full.jpg"):
            try:
                modified_time = path.stat().st_mtime
            except FileNotFoundError:
                # The worker deleted the image after its directory was listed.
                continue
            if modified_time < saved_before.timestamp():
                yield path.name.removesuffix(".full.jpg")


def _write_file(path: Path, content: bytes) -> None:
    path.parent.mkdir(parents=True, exist_ok=True)
    with path.open("wb") as file:
        file.write(content)
        # The file must be durable before the row that references it commits.
        file.flush()
        os.fsync(file.fileno())
