"""Demo data for development."""

from sqlalchemy.orm import Session

from pinfolk.auth.passwords import hash_password
from pinfolk.models.users import User
from pinfolk.services import Services
from pinfolk.settings import Settings

DEMO_PASSWORD = "pinfolk-demo"


def seed_database(session: Session, settings: Settings, services: Services) -> None:
    """Fill a database that has no users. The caller commits."""
    password_hash = hash_password(DEMO_PASSWORD, settings.password_hash_rounds)
    for username, display_name in [("aino", "Aino"), ("marco", "Marco")]:
        session.add(
            User(
                email=f"{username}@example.com",
                is_email_confirmed=True,
                password_hash=password_hash,
                display_name=display_name,
                username=username,
            )
        )
