import pytest

from pinfolk.geo.contacts import parse_provider_phone, parse_provider_website


@pytest.mark.parametrize(
    ("value", "expected_phone"),
    [
        ("040 123 4567", "+358401234567"),
        ("+358 (0)40-123 4567", "+358401234567"),
        ("00358401234567", "+358401234567"),
        ("+358 40 123 4567;+358 40 765 4321", "+358401234567"),
        ("123, +358 40 765 4321", "+358407654321"),
        ("Mo-Fr 9-17", None),
        ("Mo-Fr 09:00-17:00", None),
        ("0900-1700 daily", None),
        ("", None),
    ],
)
def test_parses_provider_phone(value, expected_phone):
    assert parse_provider_phone(value, "FI") == expected_phone


def test_national_phone_without_a_country_is_dropped():
    assert parse_provider_phone("040 123 4567", None) is None


@pytest.mark.parametrize(
    ("value", "expected_website"),
    [
        ("example.com/menu", "https://example.com/menu"),
        ("http://example.com; https://example.org", "http://example.com"),
        ("ftp://example.com;example.org", "https://example.org"),
        ("javascript:alert(1)", None),
        ("ask the staff", None),
        ("", None),
    ],
)
def test_parses_provider_website(value, expected_website):
    assert parse_provider_website(value) == expected_website
