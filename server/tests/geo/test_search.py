import pytest

from pinfolk.geo.search import MAX_RESULT_COUNT
from tests.geo.extracts import Extract, create_extract


def test_maps_tags_to_place_fields(extract, import_extract, search_provider):
    tags = {
        "amenity": "restaurant",
        "name": "Trattoria Nova",
        "cuisine": "italian;pizza",
        "addr:street": "Hämeenkatu",
        "addr:housenumber": "5",
        "contact:phone": "040 123 4567",
        "website": "example.com/menu",
    }
    node_id = extract.add_node(tags, north=100)
    import_extract(extract)

    assert search_provider()["results"] == [
        {
            "providerRef": f"osm:node/{node_id}",
            "name": "Trattoria Nova",
            "categoryId": "restaurant",
            "cuisine": "Italian",
            "address": "Hämeenkatu 5",
            "city": "Tampere",
            "countryCode": "FI",
            "lat": pytest.approx(extract.get_position(north=100)["lat"]),
            "lng": pytest.approx(extract.get_position()["lng"]),
            "phone": "+358401234567",
            "website": "https://example.com/menu",
            "distanceMeters": pytest.approx(100, abs=0.1),
        }
    ]


def test_lists_places_inside_the_radius_by_distance(extract, import_extract, search_names):
    for name, east in [("Second", 490), ("Outside", 510), ("First", -50)]:
        extract.add_cafe(name, east)
    import_extract(extract)

    assert search_names() == ["First", "Second"]


def test_keeps_the_nearest_results_past_the_limit(extract, import_extract, search_names):
    for index in reversed(range(MAX_RESULT_COUNT + 5)):
        extract.add_cafe(f"Cafe {index}", east=index)
    import_extract(extract)

    assert search_names() == [f"Cafe {index}" for index in range(MAX_RESULT_COUNT)]


def test_filters_by_category(extract, import_extract, search_names):
    extract.add_cafe("Cafe")
    extract.add_node({"amenity": "pub", "name": "Pub"})
    import_extract(extract)

    assert search_names(categoryId="bar") == ["Pub"]


@pytest.fixture
def sample_places(extract, import_extract):
    extract.add_node({"shop": "bakery", "name": "Bäckerei Süß"})
    extract.add_node({"amenity": "restaurant", "name": "Napoli", "cuisine": "italian;pizza"})
    extract.add_node({"amenity": "pub", "name": "O’Malley's"})
    extract.add_node({"shop": "hairdresser", "name": "Barbara"})
    extract.add_node({"shop": "clothes", "name": "100% Wool"})
    extract.add_node({"shop": "clothes", "name": "1000 Socks"})
    extract.add_node({"shop": "computer", "name": "snake_case (Outlet)"})
    extract.add_node({"amenity": "restaurant", "name": "東京食堂", "name:en": "Tokyo Diner"})
    extract.add_cafe("Ekberg")
    import_extract(extract)


@pytest.mark.usefixtures("sample_places")
@pytest.mark.parametrize(
    "expected_name_by_query",
    [
        pytest.param(
            {"backerei": "Bäckerei Süß", "suss": "Bäckerei Süß", " ÉKBERG ": "Ekberg"},
            id="case and accents",
        ),
        pytest.param({"pizza": "Napoli", "coffee": "Ekberg", "bar": "O’Malley's"}, id="keywords"),
        pytest.param({"ek": "Ekberg", "berg": "Ekberg", "食堂": "東京食堂"}, id="partial words"),
        pytest.param({"wool 100": "100% Wool", "italian restaurant": "Napoli"}, id="every term"),
        pytest.param({"omalleys": "O’Malley's", "o'malley’s": "O’Malley's"}, id="apostrophes"),
        pytest.param({"tokyo": "東京食堂"}, id="English name"),
        pytest.param(
            {"piza": "Napoli", "ekbreg": "Ekberg", "nappoli": "Napoli", "coffie": "Ekberg"},
            id="typos",
        ),
        pytest.param(
            {
                "100%": "100% Wool",
                "_": "snake_case (Outlet)",
                "(": "snake_case (Outlet)",
                "'": "O’Malley's",
            },
            id="literal punctuation",
        ),
    ],
)
def test_query_finds_one_place(search_names, expected_name_by_query):
    for query, expected_name in expected_name_by_query.items():
        assert search_names(query) == [expected_name], query


def test_exact_match_suppresses_typo_matches(extract, import_extract, search_names):
    extract.add_cafe("Nova")
    extract.add_cafe("Nota")
    import_extract(extract)

    assert search_names("nova") == ["Nova"]


def test_region_without_matches_has_coverage(extract, import_extract, search_provider):
    import_extract(extract)

    assert search_provider("sushi") == {"hasCoverage": True, "results": []}


def test_position_outside_every_region_has_no_coverage(extract, import_extract, search_provider):
    extract.add_cafe("Cafe")
    import_extract(extract)

    assert search_provider(lat=48.85, lng=2.35) == {"hasCoverage": False, "results": []}


def test_overlapping_regions_return_the_newest_copy_once(import_extract, search_names):
    for region_name, cafe_name in [("older", "Old name"), ("newer", "New name")]:
        extract = create_extract()
        extract.add_cafe(cafe_name)
        import_extract(extract, region_name)

    assert search_names() == ["New name"]


def test_searches_across_the_antimeridian(import_extract, search_provider):
    extract = Extract(origin=(-16.8, -179.995))
    extract.add_square({"building": "yes", "tourism": "hotel", "name": "Taveuni"})
    import_extract(extract)

    [place] = search_provider(lat=-16.8, lng=179.995, radiusMeters=2000)["results"]

    assert place["distanceMeters"] == pytest.approx(1064, abs=2)


@pytest.mark.parametrize(
    "parameters", [{"lat": 91}, {"lng": "nan"}, {"radiusMeters": 10_001}, {"query": "a\x00"}]
)
def test_rejects_invalid_parameters(viewer, parameters):
    response = viewer.get(
        "/geo/search", params={"lat": 60, "lng": 25, "radiusMeters": 500} | parameters
    )

    assert response.json()["code"] == "invalid_request"


@pytest.mark.parametrize(
    "path", ["search?lat=0&lng=0&radiusMeters=500", "cities?query=a", "reverse?lat=0&lng=0"]
)
def test_requires_a_token(client, path):
    assert client.get(f"/geo/{path}").status_code == 401
