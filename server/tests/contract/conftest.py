import pytest
from sqlalchemy import delete
from sqlalchemy.orm import Session

from pinfolk.geo.bundled import load_world_data
from pinfolk.geo.importer import import_region
from pinfolk.models.geo import Region
from tests.auth.support import get_last_code
from tests.contract.examples import POSITION
from tests.friendships.support import create_friendship, request_friendship
from tests.geo.extracts import create_extract
from tests.places.support import create_category, create_photo, create_place, recommend_place
from tests.support import encode_image, get_json


@pytest.fixture(scope="module")
def region(engine, tmp_path_factory):
    extract = create_extract(origin=(POSITION["lat"], POSITION["lng"]))
    extract.add_cafe("Kahvila")
    extract.add_square({"highway": "residential", "name": "Inner Street"}, radius=300)
    path = extract.write_file(tmp_path_factory.mktemp("region") / "contract.osm.pbf")
    with Session(engine) as session, session.begin():
        load_world_data(session)
        region_id = import_region(session, "contract", path)
    yield
    with engine.begin() as connection:
        connection.execute(delete(Region).where(Region.id == region_id))


@pytest.fixture
def viewer(create_user):
    return create_user("Aino", is_email_confirmed=False)


@pytest.fixture
def records(region, viewer, create_user, mail_sender):
    """One record of each kind, by the name of its placeholder in `examples`."""
    friend, requester, stranger = create_user("Bea"), create_user("Marco"), create_user("Sam")
    friendship_id = create_friendship(viewer, friend)
    place_id = create_place(viewer, shared_with=[friend])
    friend_place_id = create_place(friend)
    profile = get_json(viewer.put("/me/avatar", files={"file": encode_image()}))
    viewer.post("/me/email/code")
    confirmation_code = get_last_code(mail_sender)
    viewer.post("/auth/password-reset/code", json={"email": viewer.email})
    return {
        "user_id": str(viewer.id),
        "email": viewer.email,
        "avatar_key": profile["avatarUrl"].rpartition("/")[2],
        "confirmation_code": confirmation_code,
        "reset_code": get_last_code(mail_sender),
        "friend_id": str(friend.id),
        "stranger_id": str(stranger.id),
        "friendship_id": friendship_id,
        "pending_friendship_id": get_json(request_friendship(requester, viewer))["id"],
        "invite_code": get_json(stranger.post("/invites"))["code"],
        "category_id": get_json(create_category(viewer))["id"],
        "place_id": place_id,
        "friend_place_id": friend_place_id,
        "stranger_place_id": create_place(stranger),
        "photo_id": create_photo(viewer, place_id),
        "recommendation_id": get_json(recommend_place(friend, friend_place_id, viewer))["id"],
    }
