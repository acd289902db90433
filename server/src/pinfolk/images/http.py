"""Image uploads and downloads."""

from typing import Annotated, Any

from fastapi import Depends, UploadFile
from fastapi.responses import FileResponse

from pinfolk.auth.dependencies import VerifiedClaims
from pinfolk.concurrency import run_cpu_bound
from pinfolk.error_docs import describe_errors
from pinfolk.errors import ApiError
from pinfolk.images.processing import ProcessedImage, process_image
from pinfolk.images.storage import ImageSize, ImageStorage

IMAGE_RESPONSES: dict[int | str, dict[str, Any]] = {
    200: {"content": {"image/jpeg": {"schema": {"type": "string", "format": "binary"}}}}
}
UPLOAD_ERRORS = describe_errors(
    {413: ["image_too_large"], 422: ["invalid_request", "invalid_image"]}
)


async def process_upload(file: UploadFile) -> ProcessedImage:
    return await run_cpu_bound(process_image, await file.read())


async def read_uploaded_image(_: VerifiedClaims, file: UploadFile) -> ProcessedImage:
    return await process_upload(file)


UploadedImage = Annotated[ProcessedImage, Depends(read_uploaded_image)]
"""The multipart part `file`. Declare it before any parameter that opens the database session, so
that no connection is held while the image is decoded."""


def build_image_response(storage: ImageStorage, key: str, size: ImageSize) -> FileResponse:
    path = storage.get_path(key, size)
    try:
        stat_result = path.stat()
    except FileNotFoundError:
        raise ApiError(404, "not_found", "The image does not exist") from None
    # The app keeps its own cache and clears it at sign-out; an HTTP cache would outlive access.
    headers = {"Cache-Control": "private, no-store"}
    return FileResponse(path, headers=headers, media_type="image/jpeg", stat_result=stat_result)
