import secrets

CODE_LENGTH = 6
# Omits characters that look alike: 0 and O, 1, I and L.
CODE_ALPHABET = "ABCDEFGHJKMNPQRSTUVWXYZ23456789"


def generate_code() -> str:
    return "".join(secrets.choice(CODE_ALPHABET) for _ in range(CODE_LENGTH))


def normalize_code(typed_code: str) -> str:
    """Remove case, spaces and punctuation: `ab3 k9x` becomes `AB3K9X`."""
    return "".join(character for character in typed_code.upper() if character.isalnum())
