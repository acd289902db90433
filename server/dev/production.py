"""What tests and benchmarks need to run the production entry on loopback."""

import secrets
import socket
from contextlib import ExitStack
from pathlib import Path

PRODUCTION_FACTORY = "pinfolk.production:create_production_app"


def build_required_variables(database_url: str, storage_directory: Path | str) -> dict[str, str]:
    """Return the environment variables that have no default."""
    return {
        "DATABASE_URL": database_url,
        "SECRET_KEY": secrets.token_hex(32),
        "WEB_URL": "https://pinfolk.example.com",
        "STORAGE_DIRECTORY": str(storage_directory),
        "MAIL_FROM": "hello@example.com",
        "FEEDBACK_EMAIL": "makers@example.com",
    }


def find_free_ports(port_count: int) -> list[int]:
    with ExitStack() as stack:
        listeners = [
            stack.enter_context(socket.create_server(("127.0.0.1", 0))) for _ in range(port_count)
        ]
        return [listener.getsockname()[1] for listener in listeners]
