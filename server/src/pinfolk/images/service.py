"""Keeps image files consistent with the transaction that references them."""

from collections.abc import Iterable

from sqlalchemy.orm import Session

from pinfolk.database import run_after_rollback
from pinfolk.images.processing import ProcessedImage
from pinfolk.services import Services
from pinfolk.tasks.definitions import DeleteImages
from pinfolk.tasks.queue import enqueue_after_commit


def store_image(session: Session, services: Services, image: ProcessedImage) -> str:
    """Write the image's files and return their key. A rollback deletes them."""
    key = services.images.save_image(image)
    run_after_rollback(session, lambda: services.images.delete_image(key))
    return key


def delete_images_after_commit(session: Session, services: Services, keys: Iterable[str]) -> None:
    if key_list := list(keys):
        enqueue_after_commit(session, services.tasks, DeleteImages(keys=key_list))
