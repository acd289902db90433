"""Parse the free-text phone and website tags of provider places."""

import re
from contextlib import suppress

from pydantic import TypeAdapter, ValidationError

from pinfolk.places.fields import Website
from pinfolk.schemas import normalize_phone_number

# Letters are excluded: the parser would read them as keypad digits, or skip them.
_PHONE_PATTERN = re.compile(r"[\d\s+()./\-\N{EN DASH}]+")
_WEBSITE_ADAPTER: TypeAdapter[str | None] = TypeAdapter(Website)


def parse_provider_phone(value: str, country_code: str | None) -> str | None:
    """Return the first valid number of a list separated by ";" or ",", in E.164 format."""
    for candidate in re.split("[;,]", value):
        if _PHONE_PATTERN.fullmatch(candidate):
            with suppress(ValueError):
                return normalize_phone_number(candidate, country_code=country_code)
    return None


def parse_provider_website(value: str) -> str | None:
    """Return the first URL of a list separated by ";" that a saved place would accept."""
    for candidate in value.split(";"):
        with suppress(ValidationError):
            if website := _WEBSITE_ADAPTER.validate_python(candidate):
                return website
    return None
