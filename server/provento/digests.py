import hmac

from pydantic import SecretStr


def compute_digest(secret: SecretStr, purpose: str, value: str) -> str:
    """Hashes a guessable `value` with a key, so that a leaked digest cannot be brute-forced."""
    message = f"{purpose}:{value}".encode()
    return hmac.new(secret.get_secret_value().encode(), message, "sha256").hexdigest()
