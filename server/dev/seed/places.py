import tomllib
from datetime import UTC, datetime, timedelta
from functools import cache
from pathlib import Path
from random import Random
from typing import Any
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from dev.seed.users import list_friend_usernames
from pinfolk.images.processing import ProcessedImage, process_image
from pinfolk.images.service import store_image
from pinfolk.models.places import LikeIn, Photo, Place, PlaceShare, Recommendation
from pinfolk.services import Services

SEED_DIRECTORY = Path(__file__).parent
PLACE_COLUMNS = {
    "name",
    "category_id",
    "lat",
    "lng",
    "address",
    "phone",
    "website",
    "notes",
    "tags",
}

# (sender, place name, message, age in hours, read). Aino receives all of them.
RECOMMENDATIONS = [
    ("marco", "Trattoria Nova", "This is the one I told you about. Friday?", 2, False),
    ("leila", "The Lamp Room", "For after the concert. You will love it.", 27, False),
    ("sara", "Nata & Canela", "First stop when you land in Lisbon!", 150, True),
]


def create_places(session: Session, services: Services, user_ids: dict[str, UUID]) -> None:
    """Create the places of `cities/*.toml`, each shared with its owner's friends unless private."""
    random = Random(1)
    for path in sorted(SEED_DIRECTORY.glob("cities/*.toml")):
        city = tomllib.loads(path.read_text(encoding="utf-8"))
        for entry in city["places"]:
            created_at = datetime.now(UTC) - timedelta(days=random.uniform(8, 120))
            place = Place(
                owner_id=user_ids[entry["owner"]],
                city=city["city"],
                country_code=city["country_code"],
                created_at=created_at,
                updated_at=created_at,
                **{key: value for key, value in entry.items() if key in PLACE_COLUMNS},
            )
            session.add(place)
            session.flush()
            if not entry.get("is_private"):
                session.add_all(
                    PlaceShare(place_id=place.id, friend_id=user_ids[username])
                    for username in list_friend_usernames(entry["owner"])
                )
            _add_like_ins(session, place, entry, user_ids, random)
            _add_photos(session, services, place, entry.get("pictures", []))


def create_recommendations(session: Session, user_ids: dict[str, UUID]) -> None:
    for sender, place_name, message, age_hours, is_read in RECOMMENDATIONS:
        session.add(
            Recommendation(
                place_id=session.scalars(select(Place.id).where(Place.name == place_name)).one(),
                from_id=user_ids[sender],
                to_id=user_ids["aino"],
                message=message,
                read=is_read,
                created_at=datetime.now(UTC) - timedelta(hours=age_hours),
            )
        )


def _add_like_ins(
    session: Session, place: Place, entry: dict[str, Any], user_ids: dict[str, UUID], random: Random
) -> None:
    place_age = datetime.now(UTC) - place.created_at
    for username, note in entry["like_ins"].items():
        delay = timedelta() if username == entry["owner"] else place_age * random.random()
        session.add(
            LikeIn(
                place_id=place.id,
                user_id=user_ids[username],
                note=note or None,
                created_at=place.created_at + delay,
                updated_at=place.created_at + delay,
            )
        )


def _add_photos(session: Session, services: Services, place: Place, names: list[str]) -> None:
    for index, name in enumerate(names):
        image = _load_picture(name)
        session.add(
            Photo(
                place_id=place.id,
                sort_order=index,
                storage_key=store_image(session, services, image),
                width=image.width,
                height=image.height,
            )
        )


@cache
def _load_picture(name: str) -> ProcessedImage:
    return process_image((SEED_DIRECTORY / "pictures" / f"{name}.webp").read_bytes())
