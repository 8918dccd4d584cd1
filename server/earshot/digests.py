from hashlib import sha256

DIGEST_LENGTH = 32


def compute_digest(text: str) -> str:
    """Return the key under which `text` is cached. An image's id is the digest of its URL."""
    return sha256(text.encode()).hexdigest()[:DIGEST_LENGTH]
