"""Password hashing. `bcrypt_sha256` is used because plain bcrypt reads only 72 bytes."""

from passlib.context import CryptContext


def hash_password(password: str, rounds: int) -> str:
    return _create_context(rounds).hash(password)


def verify_password(password: str, password_hash: str | None, rounds: int) -> bool:
    if password_hash is None:
        # Take as long as a real check, so that timing does not reveal unregistered addresses.
        hash_password(password, rounds)
        return False
    return _create_context(rounds).verify(password, password_hash)


def _create_context(rounds: int) -> CryptContext:
    return CryptContext(schemes=["bcrypt_sha256"], bcrypt_sha256__rounds=rounds)
