"""Validates and normalises what users type into a place's fields."""

import re
from typing import Annotated
from unicodedata import normalize

from pydantic import AfterValidator, BeforeValidator, Field, HttpUrl

from pinfolk.schemas import PhoneNumber, SafeText

MAX_TAG_COUNT = 10
MAX_TAG_LENGTH = 24
MAX_WEBSITE_LENGTH = 2000

# A colon followed by a port number does not end a scheme: "example.com:8080/menu".
URL_SCHEME_PATTERN = re.compile(r"[a-z][a-z0-9+.-]*:(?!\d+(?:[/?#]|$))", re.IGNORECASE)


def convert_blank_to_none(value: object) -> object:
    return None if isinstance(value, str) and not value.strip() else value


def wrap_longitude(longitude: float) -> float:
    """Web maps repeat the world horizontally, and report longitudes beyond 180 degrees."""
    if -180 <= longitude <= 180:
        return longitude
    return round((longitude + 180) % 360 - 180, 9)


def normalize_website(value: str) -> str:
    website = value if URL_SCHEME_PATTERN.match(value) else f"https://{value}"
    scheme, separator, remainder = website.partition("://")
    if not separator or scheme.lower() not in ("http", "https") or re.search(r"\s", website):
        raise ValueError("must be an http or https URL without whitespace")
    url = HttpUrl(website)
    if "." not in (url.host or ""):
        raise ValueError("must have a domain name")
    # In an email address, or in "example.com@example.org", the text before "@" is not the host.
    if url.username or url.password:
        raise ValueError("must not have a username or password")
    return f"{scheme.lower()}://{remainder}"


def normalize_tags(typed_tags: list[str]) -> list[str]:
    """Lower the case, and remove leading '#', empty tags and repeats."""
    normalized = (" ".join(normalize("NFC", tag).lstrip("#").lower().split()) for tag in typed_tags)
    tags = list(dict.fromkeys(filter(None, normalized)))
    if len(tags) > MAX_TAG_COUNT:
        raise ValueError(f"must have at most {MAX_TAG_COUNT} distinct tags")
    if any(len(tag) > MAX_TAG_LENGTH for tag in tags):
        raise ValueError(f"each tag must have at most {MAX_TAG_LENGTH} characters")
    return tags


BLANK_AS_NONE = BeforeValidator(convert_blank_to_none)

PlaceName = Annotated[SafeText, Field(min_length=1, max_length=80)]
CategoryId = Annotated[SafeText, Field(min_length=1, max_length=36)]
WrappedLongitude = Annotated[float, Field(allow_inf_nan=False), AfterValidator(wrap_longitude)]
Tags = Annotated[
    list[SafeText],
    Field(description=f"At most {MAX_TAG_COUNT} tags of {MAX_TAG_LENGTH} characters"),
    AfterValidator(normalize_tags),
]

Address = Annotated[Annotated[SafeText, Field(max_length=200)] | None, BLANK_AS_NONE]
City = Annotated[Annotated[SafeText, Field(max_length=100)] | None, BLANK_AS_NONE]
CountryCode = Annotated[
    Annotated[str, Field(pattern=r"^[A-Za-z]{2}$"), AfterValidator(str.upper)] | None, BLANK_AS_NONE
]
Phone = Annotated[PhoneNumber | None, BLANK_AS_NONE]
Website = Annotated[
    Annotated[SafeText, Field(max_length=MAX_WEBSITE_LENGTH), AfterValidator(normalize_website)]
    | None,
    BLANK_AS_NONE,
]
PrivateNotes = Annotated[Annotated[SafeText, Field(max_length=1000)] | None, BLANK_AS_NONE]
ProviderRef = Annotated[Annotated[SafeText, Field(max_length=100)] | None, BLANK_AS_NONE]
ShortNote = Annotated[Annotated[SafeText, Field(max_length=280)] | None, BLANK_AS_NONE]
"""A like-in's note or a recommendation's message."""
