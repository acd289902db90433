import os
import secrets
from pathlib import Path

from pydantic import SecretStr

from dev.databases import get_database_name
from pinfolk.settings import Settings

DATA_DIRECTORY = Path(__file__).parent.parent / ".data"
DEFAULT_WEB_URL = "http://localhost:8081"


def get_data_directory(database_url: str) -> Path:
    return DATA_DIRECTORY / get_database_name(database_url)


def create_dev_settings(database_url: str) -> Settings:
    data_directory = get_data_directory(database_url)
    return Settings(
        database_url=database_url,
        secret_key=load_secret_key(data_directory / "secret-key"),
        web_url=os.environ.get("WEB_URL") or DEFAULT_WEB_URL,
        storage_directory=data_directory / "images",
        cors_origins=["*"],
        password_hash_rounds=4,
        mail_from="hello@example.com",
        feedback_email="makers@example.com",
    )


def load_secret_key(path: Path) -> SecretStr:
    """Generate the key once, so that sessions survive a restart."""
    if not path.exists():
        path.parent.mkdir(parents=True, exist_ok=True)
        path.write_text(secrets.token_hex(32))
    return SecretStr(path.read_text())
