import asyncio

from passlib.context import CryptContext

# One Argon2id hash takes 64 MB, so this bounds the memory that a burst of sign-ins can claim.
MAX_CONCURRENT_HASHES = 1


class PasswordHasher:
    """Runs Argon2id off the event loop."""

    def __init__(self) -> None:
        self._context = CryptContext(schemes=["argon2"], argon2__type="ID")
        self._semaphore = asyncio.Semaphore(MAX_CONCURRENT_HASHES)

    async def hash_password(self, password: str) -> str:
        async with self._semaphore:
            return await asyncio.to_thread(self._context.hash, password)

    async def verify_password(self, password: str, password_hash: str | None) -> bool:
        """Without `password_hash`, checks a dummy hash, so that unknown users take as long."""
        async with self._semaphore:
            return await asyncio.to_thread(self._context.verify, password, password_hash)
