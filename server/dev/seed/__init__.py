"""Demo data for development: six users and their places in three cities.

The users, businesses and notes are invented, and the pictures are Pinfolk's own illustrations.
"""

from sqlalchemy.orm import Session

from dev.seed.places import create_places, create_recommendations
from dev.seed.users import create_friendships, create_users
from pinfolk.services import Services
from pinfolk.settings import Settings


def seed_database(session: Session, settings: Settings, services: Services) -> None:
    """Fill a database that has no users. The caller commits."""
    user_ids = create_users(session, settings)
    create_friendships(session, user_ids)
    create_places(session, services, user_ids)
    create_recommendations(session, user_ids)
