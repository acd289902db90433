"""Conditional requests for the lists that every pull downloads."""

from collections.abc import Callable
from typing import Annotated, Any
from uuid import UUID

from fastapi import Header, Response
from sqlalchemy.orm import Session

NOT_MODIFIED_RESPONSES: dict[int | str, dict[str, Any]] = {
    304: {"description": "`If-None-Match` is the current `ETag`"}
}

KnownEtag = Annotated[str | None, Header(alias="If-None-Match")]


def build_conditional_response(
    session: Session,
    viewer_id: UUID,
    known_etag: str | None,
    *,
    fetch_etag: Callable[[Session, UUID], str],
    fetch_content: Callable[[Session, UUID], tuple[str, str | bytes]],
) -> Response:
    """Answer 304 if `known_etag` is current, and otherwise the JSON content with its ETag.

    `fetch_content` must read both in one statement, so that they come from one snapshot.
    """
    if known_etag and known_etag == fetch_etag(session, viewer_id):
        return Response(status_code=304, headers={"ETag": known_etag})
    etag, content = fetch_content(session, viewer_id)
    return Response(content, headers={"ETag": etag}, media_type="application/json")
