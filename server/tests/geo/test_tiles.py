from unittest.mock import patch

import pytest

from pinfolk.geo.tile_cache import TileCache
from pinfolk.geo.tiles import MAX_ZOOM, TileAddress
from tests.geo.extracts import TAMPERE
from tests.geo.vector_tiles import decode_layers, get_tile_path

pytestmark = pytest.mark.usefixtures("world_data")


@pytest.fixture
def get_layers(client):
    def fetch_layers(zoom, lat=TAMPERE[0], lng=TAMPERE[1]):
        response = client.get(get_tile_path(zoom, lat, lng))
        assert response.status_code == 200
        return decode_layers(response.content)

    return fetch_layers


def test_world_tile_has_countries_and_their_names(get_layers):
    layers = get_layers(0)

    assert {"sea", "land", "boundary"} <= layers.keys()
    assert "Finland" in layers["country_label"]


def test_city_outside_regions_has_land_and_a_name_at_every_zoom(get_layers):
    for zoom in range(2, MAX_ZOOM + 1):
        layers = get_layers(zoom, lat=38.7076, lng=-9.1365)

        assert {"land", "city_label"} <= layers.keys(), zoom


def test_ocean_tile_has_only_sea(get_layers):
    assert get_layers(14, lat=30, lng=-40).keys() == {"sea"}


def test_region_has_streets_water_parks_and_buildings(extract, import_extract, get_layers):
    extract.add_way({"highway": "residential", "name": "Hämeenkatu"}, [(-50, 0), (50, 0)])
    for tags in ({"natural": "water"}, {"leisure": "park"}, {"building": "yes"}):
        extract.add_square(tags)
    import_extract(extract)

    layers = get_layers(16)

    assert layers["road"] == {"street", "Hämeenkatu"}
    assert {"water", "park", "building"} <= layers.keys()


def test_low_zoom_omits_buildings_and_minor_streets(extract, import_extract, get_layers):
    extract.add_way({"highway": "residential", "name": "Hämeenkatu"}, [(-500, 0), (500, 0)])
    extract.add_square({"building": "yes"}, radius=200)
    import_extract(extract)

    layers = get_layers(11)

    assert layers["road"] == {"primary", "Ring Road"}
    assert "building" not in layers


def test_sea_lies_right_of_a_clipped_coastline(extract, import_extract, get_layers):
    extract.add_way({"natural": "coastline"}, [None, (-950, 0), (0, 10), (950, 0), None])
    import_extract(extract)

    assert "water" in get_layers(16, **extract.get_position(north=-600))
    assert "water" not in get_layers(16, **extract.get_position(north=600))


def test_contradictory_coastlines_draw_no_sea(extract, import_extract, get_layers):
    extract.add_way({"natural": "coastline"}, [(-950, 0), (950, 0)])
    extract.add_way({"natural": "coastline"}, [(-950, -900), (950, -900)])
    import_extract(extract)

    assert "water" not in get_layers(16, **extract.get_position(north=-450))


def test_cached_tile_is_fresh_after_a_reimport(extract, import_extract, get_layers):
    import_extract(extract)
    assert "New Road" not in get_layers(11)["road"]

    extract.add_way({"highway": "primary", "name": "New Road"}, [(-500, 0), (500, 0)])
    import_extract(extract)

    assert "New Road" in get_layers(11)["road"]


def test_cache_renders_a_tile_again_only_after_evicting_it(session):
    cache = TileCache(max_bytes=25_000)
    first, second, third = (TileAddress(5, x, 0) for x in range(3))

    with patch("pinfolk.geo.tile_cache.render_tile", return_value=bytes(10_000)) as render_tile:
        for address in (first, second, first, third, first, second):
            cache.get_tile(session, address)

    assert [call.args[1] for call in render_tile.call_args_list] == [first, second, third, second]


@pytest.mark.parametrize(
    ("path", "expected_code"),
    [("2/4/0", "not_found"), ("17/0/0", "invalid_request"), ("2/0/-1", "invalid_request")],
)
def test_rejects_an_address_outside_the_grid(client, path, expected_code):
    assert client.get(f"/geo/tiles/{path}.mvt").json()["code"] == expected_code
