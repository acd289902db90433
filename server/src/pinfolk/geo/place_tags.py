"""Map OpenStreetMap tags to the fields of a provider place."""

import re
from collections.abc import Mapping
from typing import NamedTuple

from pinfolk.geo.contacts import parse_provider_website
from pinfolk.geo.text import normalize_text, split_words

MAX_NAME_LENGTH = 80

# The first matching rule decides the category. Any other `shop` value is a shop.
_CATEGORY_RULES = [
    ("restaurant", "amenity", "restaurant fast_food food_court canteen"),
    ("cafe", "amenity", "cafe ice_cream"),
    ("bar", "amenity", "bar pub biergarten nightclub hookah_lounge"),
    ("hotel", "tourism", "hotel hostel guest_house motel apartment chalet camp_site alpine_hut"),
    ("sight", "tourism", "attraction museum gallery viewpoint artwork zoo aquarium theme_park"),
    ("sight", "amenity", "place_of_worship theatre arts_centre planetarium fountain townhall"),
    ("sight", "historic", "monument castle fort ruins archaeological_site city_gate church"),
    ("sight", "leisure", "park garden nature_reserve"),
    ("sight", "natural", "beach"),
    ("shop", "amenity", "marketplace pharmacy"),
    ("other", "amenity", "cinema library events_venue music_venue community_centre casino"),
    ("other", "amenity", "public_bath coworking_space bank post_office fuel car_rental"),
    ("other", "amenity", "doctors dentist clinic hospital veterinary university"),
    ("other", "leisure", "fitness_centre sports_centre swimming_pool water_park sauna stadium"),
    ("other", "leisure", "dance escape_game bowling_alley ice_rink golf_course miniature_golf"),
    ("other", "leisure", "playground marina"),
    ("other", "craft", "brewery winery distillery tailor shoemaker"),
]
_CATEGORY_BY_TAG = {
    (key, value): category_id
    for category_id, key, values in _CATEGORY_RULES
    for value in values.split()
}

PLACE_KEYS = (*dict.fromkeys(key for key, _ in _CATEGORY_BY_TAG), "shop")

# Search words that a category, place type or cuisine implies.
_SYNONYMS = {
    "restaurant": "food lunch dinner",
    "cafe": "coffee",
    "coffee_shop": "coffee cafe",
    "bar": "drinks",
    "pub": "beer",
    "biergarten": "beer garden",
    "brewery": "beer",
    "sight": "sightseeing attraction",
    "shop": "store shopping",
    "pizza": "pizzeria",
    "burger": "hamburger",
    "ice_cream": "gelato",
    "bakery": "bread",
    "supermarket": "grocery groceries",
    "convenience": "grocery groceries",
    "books": "bookshop bookstore",
    "alcohol": "liquor",
    "hairdresser": "barber haircut",
    "fitness_centre": "gym",
    "gallery": "art",
    "artwork": "art",
    "theatre": "theater",
    "cinema": "movies",
    "christian": "church",
    "muslim": "mosque",
    "jewish": "synagogue",
}

_NAME_KEYS = ("name", "name:en", "alt_name", "short_name", "brand")
_DIETS = ("vegan", "vegetarian", "halal", "kosher", "gluten_free")
_NON_KEYWORDS = {"yes", "no", "other"}


class PlaceFields(NamedTuple):
    name: str
    category_id: str
    cuisine: str | None
    unparsed_phone: str
    website: str | None
    search_text: str


def get_place_fields(tags: Mapping[str, str]) -> PlaceFields | None:
    """Return None unless `tags` describe a named place that people visit."""
    name = " ".join(tags.get("name", "").split())
    category_id = _get_category_id(tags) if name else None
    if category_id is None or tags.get("access") == "private":
        return None

    cuisines = [value.strip() for value in re.split("[;,]", tags.get("cuisine", ""))]
    names = " ".join(tags[key] for key in _NAME_KEYS if key in tags)
    keywords = " ".join(_get_keywords(tags, category_id, cuisines))
    words = dict.fromkeys(split_words(f"{names} {keywords}"))
    return PlaceFields(
        name=name[:MAX_NAME_LENGTH].rstrip(),
        category_id=category_id,
        cuisine=cuisines[0].replace("_", " ").capitalize() or None,
        unparsed_phone=_join_values(tags, "phone", "contact:phone", "contact:mobile"),
        website=parse_provider_website(_join_values(tags, "website", "contact:website", "url")),
        # The name keeps its punctuation for literal matches. Spaces enclose every word.
        search_text=f" {normalize_text(name)} {' '.join(words)} ",
    )


def _get_category_id(tags: Mapping[str, str]) -> str | None:
    for key in PLACE_KEYS:
        if category_id := _CATEGORY_BY_TAG.get((key, tags.get(key, ""))):
            return category_id
    return None if tags.get("shop", "no") in {"no", "vacant"} else "shop"


def _get_keywords(tags: Mapping[str, str], category_id: str, cuisines: list[str]) -> list[str]:
    values = [category_id, *cuisines, *(tags[key] for key in PLACE_KEYS if key in tags)]
    values += [diet for diet in _DIETS if tags.get(f"diet:{diet}") in {"yes", "only"}]
    if tags.get("amenity") == "place_of_worship":
        values.append(tags.get("religion", ""))
    return [
        _SYNONYMS.get(value, "") + " " + value for value in values if value not in _NON_KEYWORDS
    ]


def _join_values(tags: Mapping[str, str], *keys: str) -> str:
    return ";".join(tags[key] for key in keys if key in tags)
