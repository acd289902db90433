import re
import secrets

CODE_LENGTH = 8
# Without 0, 1, I, L and O, which are easy to mistype.
CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"

_CODE_PATTERN = re.compile(f"[{CODE_ALPHABET}]{{{CODE_LENGTH}}}")
_LINK_PATTERN = re.compile(r"INVITE/(\w+)")


def generate_invite_code() -> str:
    return "".join(secrets.choice(CODE_ALPHABET) for _ in range(CODE_LENGTH))


def build_invite_url(web_url: str, code: str) -> str:
    return f"{web_url}/invite/{code}"


def parse_invite_code(typed_text: str) -> str | None:
    """Accept a code in any case, with spaces or hyphens, or inside an invite link."""
    text = typed_text.upper()
    link = _LINK_PATTERN.search(text)
    code = link[1] if link else re.sub(r"[\s-]", "", text)
    return code if _CODE_PATTERN.fullmatch(code) else None
