"""Text normalisation shared by the search indexes and their queries."""

import re
import string
import unicodedata

# Unicode decomposition leaves these characters unchanged.
_REPLACEMENTS = str.maketrans(
    {
        "æ": "ae",
        "œ": "oe",
        "ø": "o",
        "ł": "l",
        "đ": "d",
        "ð": "d",
        "ħ": "h",
        "þ": "th",
        "\N{LATIN SMALL LETTER DOTLESS I}": "i",
        "\N{LEFT SINGLE QUOTATION MARK}": "'",
        "\N{RIGHT SINGLE QUOTATION MARK}": "'",
        "\N{GRAVE ACCENT}": "'",
    }
)
_WORD_PATTERN = re.compile(r"[^\W_]+")


def normalize_text(text: str) -> str:
    """Remove case, diacritics and repeated whitespace. Punctuation is kept."""
    decomposed = unicodedata.normalize("NFKD", text.replace("\N{ACUTE ACCENT}", "'")).casefold()
    base_text = "".join(char for char in decomposed if not unicodedata.combining(char))
    return " ".join(base_text.translate(_REPLACEMENTS).split())


def split_words(text: str) -> list[str]:
    """Return the normalised words of `text`. An apostrophe does not end a word."""
    return _WORD_PATTERN.findall(normalize_text(text).replace("'", ""))


def normalize_city_name(name: str) -> str:
    """Return the key under which `name` is indexed: "St. John's" and "Saint Johns" share one."""
    words = split_words(name)
    if len(words) > 1 and words[0] == "st":
        words[0] = "saint"
    return " ".join(words)


def generate_typo_variants(word: str) -> list[str]:
    """Return the strings within one deletion, transposition, substitution or insertion."""
    variants = set()
    for index in range(len(word) + 1):
        head, tail = word[:index], word[index:]
        variants.add(head + tail[1:])
        variants.add(head + tail[1:2] + tail[:1] + tail[2:])
        for letter in string.ascii_lowercase:
            variants.add(head + letter + tail[1:])
            variants.add(head + letter + tail)
    return sorted(variants)
