import re
import secrets
from collections.abc import Iterator

from sqlalchemy.exc import IntegrityError
from sqlalchemy.orm import Session

from pinfolk.geo.text import normalize_text
from pinfolk.models.users import User
from pinfolk.users.schemas import MAX_USERNAME_LENGTH, MIN_USERNAME_LENGTH

FALLBACK_STEM = "user"
SUFFIX_DIGIT_COUNTS = (2, 2, 4, 4, 6, 8, 8)


def generate_provisional_username() -> str:
    """The username of an account that has no display name yet."""
    return FALLBACK_STEM + _generate_digits(10)


def convert_to_username_prefix(typed_name: str) -> str:
    """Remove accents and word separators, so that "Olli Mäki" matches the generated "ollimaki"."""
    return re.sub(r"[ '-]", "", normalize_text(typed_name))


def assign_generated_username(session: Session, user: User, display_name: str) -> None:
    """Keeps the provisional username if every candidate is taken."""
    for candidate in _generate_candidates(display_name):
        if claim_username(session, user, candidate):
            return


def claim_username(session: Session, user: User, username: str) -> bool:
    """Set the username and return True, unless another user has it."""
    try:
        with session.begin_nested():
            user.username = username
    except IntegrityError:
        return False
    return True


def _generate_candidates(display_name: str) -> Iterator[str]:
    stem = re.sub(r"[^a-z0-9]", "", normalize_text(display_name))
    if len(stem) >= MIN_USERNAME_LENGTH:
        yield stem[:MAX_USERNAME_LENGTH]
    for digit_count in SUFFIX_DIGIT_COUNTS:
        prefix = (stem or FALLBACK_STEM)[: MAX_USERNAME_LENGTH - digit_count]
        yield prefix + _generate_digits(digit_count)


def _generate_digits(digit_count: int) -> str:
    return str(secrets.randbelow(10**digit_count)).zfill(digit_count)
