import pytest

from pinfolk.geo.cities import search_cities

pytestmark = pytest.mark.usefixtures("world_data")


def test_returns_a_city_with_its_state_and_country(viewer):
    cities = viewer.get("/geo/cities", params={"query": "munich"}).json()

    assert cities[0] == {
        "id": 2867714,
        "name": "Munich",
        "adminName": "Bavaria",
        "countryCode": "DE",
        "countryName": "Germany",
        "lat": pytest.approx(48.137, abs=0.01),
        "lng": pytest.approx(11.575, abs=0.01),
    }


@pytest.mark.parametrize(
    ("query", "expected_name", "expected_country_code"),
    [
        ("München", "Munich", "DE"),
        ("münch", "Munich", "DE"),
        ("Lisboa", "Lisbon", "PT"),
        ("Helsingfors", "Helsinki", "FI"),
        ("Cologne", "Köln", "DE"),
        ("Roma", "Rome", "IT"),
        ("Wien", "Vienna", "AT"),
        ("Москва", "Moscow", "RU"),
        ("東京", "Tokyo", "JP"),
        (" SAO PAULO ", "São Paulo", "BR"),
        ("helsi", "Helsinki", "FI"),
        ("new york", "New York City", "US"),
        ("st. petersburg", "Saint Petersburg", "RU"),
        ("london", "London", "GB"),
        ("London, Ontario", "London", "CA"),
        ("Cambridge, UK", "Cambridge", "GB"),
        ("Paris, USA", "Paris", "US"),
        ("Portland, Maine, United States", "Portland", "US"),
        ("paris texas", "Paris", "US"),
        ("san jose costa rica", "San José", "CR"),
        ("Austin, TX", "Austin", "US"),
        ("austin tx", "Austin", "US"),
        ("san fransisco", "San Francisco", "US"),
        ("Barcleona", "Barcelona", "ES"),
    ],
)
def test_ranks_the_expected_city_first(session, query, expected_name, expected_country_code):
    city = search_cities(session, query)[0]

    assert (city.name, city.country_code) == (expected_name, expected_country_code)


@pytest.mark.parametrize("query", ["Lis", "Pra", "San Fran"])
def test_primary_names_outrank_the_prefix_of_an_alternate_name(session, query):
    names = [city.name for city in search_cities(session, query)[:5]]

    assert all(name.startswith(query) for name in names), names


def test_a_short_prefix_lists_the_largest_cities(session):
    assert search_cities(session, "sh")[0].name == "Shanghai"


def test_a_short_prefix_lists_a_small_city_of_exactly_that_name(session):
    assert "Pau" in [city.name for city in search_cities(session, "pau")]


def test_a_short_prefix_of_few_large_cities_lists_small_ones(session):
    assert "Ylöjärvi" in [city.name for city in search_cities(session, "yl")]


def test_lists_a_city_once_when_several_of_its_names_match(session):
    names = [city.name for city in search_cities(session, "helsin")]

    assert names.count("Helsinki") == 1


@pytest.mark.parametrize("query", ["", "%", "_", ",", "qqqqqqqq"])
def test_finds_nothing_without_a_matching_name(session, query):
    assert search_cities(session, query) == []
