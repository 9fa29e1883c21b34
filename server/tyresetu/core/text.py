import re
import unicodedata

from tyresetu.core.errors import ApiError, ErrorCode

# PostgreSQL's text type cannot hold NUL, and UTF-8 cannot encode an unpaired surrogate.
UNSTORABLE_CHARACTER = re.compile(r"[\x00\ud800-\udfff]")
VARIATION_SELECTOR = re.compile(r"[\ufe00-\ufe0f]")
# Whitespace, dots, parentheses and dashes: what people put between the parts of a number.
SEPARATOR = re.compile(r"[\s.()\-\u2010-\u2015\u2212]")


def check_storable_text(text: str) -> str:
    if UNSTORABLE_CHARACTER.search(text):
        raise ApiError(ErrorCode.INVALID_TEXT)
    return text


def remove_invisible_characters(text: str) -> str:
    visible = "".join(character for character in text if unicodedata.category(character) != "Cf")
    return VARIATION_SELECTOR.sub("", visible)


def convert_digits(text: str) -> str:
    """Replace the decimal digits of any script with Latin digits."""
    return re.sub(r"[^\D0-9]", lambda match: str(int(match[0])), text)


def compact_text(text: str) -> str:
    """Return `text` in NFKC with Latin digits, without separators or invisible characters."""
    normalized = unicodedata.normalize("NFKC", remove_invisible_characters(text))
    return SEPARATOR.sub("", convert_digits(normalized))
