import hmac
from hashlib import sha256

DIGEST_LENGTH = 32


def compute_digest(text: str) -> str:
    """Return the key under which `text` is cached. It must reach neither a client nor the log."""
    return sha256(text.encode()).hexdigest()[:DIGEST_LENGTH]


def compute_keyed_digest(secret_key: bytes, text: str) -> str:
    """Return a digest that nobody can compute from a guess of `text` without `secret_key`."""
    return hmac.digest(secret_key, text.encode(), "sha256").hex()[:DIGEST_LENGTH]
