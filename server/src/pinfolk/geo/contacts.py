"""Parse the free-text phone and website tags of provider places."""

import re

import phonenumbers
from pydantic import HttpUrl, ValidationError

MAX_WEBSITE_LENGTH = 500

# Letters are excluded: the parser would read them as keypad digits, or skip them.
_PHONE_PATTERN = re.compile(r"[\d\s+()./\-\N{EN DASH}]+")
_SCHEME_PATTERN = re.compile(r"[a-z][a-z+-]*:", re.IGNORECASE)


def parse_provider_phone(value: str, country_code: str | None) -> str | None:
    """Return the first valid number of a list separated by ";" or ",", in E.164 format."""
    for candidate in re.split("[;,]", value):
        if not _PHONE_PATTERN.fullmatch(candidate):
            continue
        try:
            number = phonenumbers.parse(candidate, country_code)
        except phonenumbers.NumberParseException:
            continue
        if phonenumbers.is_valid_number(number):
            return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)
    return None


def parse_provider_website(value: str) -> str | None:
    """Return the first http(s) URL of a list separated by ";". The scheme defaults to https."""
    for candidate in map(str.strip, value.split(";")):
        url = candidate if _SCHEME_PATTERN.match(candidate) else f"https://{candidate}"
        try:
            parsed_url = HttpUrl(url)
        except ValidationError:
            continue
        is_public = "." in (parsed_url.host or "") and parsed_url.username is None
        if is_public and " " not in url and len(url) <= MAX_WEBSITE_LENGTH:
            return url
    return None
