import secrets

from pwdlib import PasswordHash
from pwdlib.hashers.argon2 import Argon2Hasher

# OWASP's Argon2id parameters. Each concurrent sign-in holds memory_cost KiB.
_hasher = PasswordHash([Argon2Hasher(time_cost=2, memory_cost=19_456, parallelism=1)])
_DUMMY_HASH = _hasher.hash(secrets.token_urlsafe())


def hash_password(password: str) -> str:
    return _hasher.hash(password)


def verify_password(password: str, password_hash: str | None) -> bool:
    """Takes as long without a `password_hash`, so timing does not reveal an unknown e-mail."""
    return _hasher.verify(password, password_hash or _DUMMY_HASH)
