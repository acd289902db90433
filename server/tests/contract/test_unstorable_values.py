"""Values that JSON parsers accept, but PostgreSQL or a JSON response cannot hold."""

from dataclasses import replace

from tests.contract.examples import EXAMPLES
from tests.contract.support import get_operation, get_operation_id, send_example

NUL = "\x00"
LONE_SURROGATE = "\ud800"
NON_FINITE_NUMBERS = [float("nan"), float("inf"), float("-inf"), "NaN", "1e999"]
# A bad invite code never blocks sign-up.
LENIENT_FIELDS = {"inviteCode"}


def list_unstorable_values(valid_value, characters):
    if isinstance(valid_value, list):
        return [[item] for item in list_unstorable_values(valid_value[0], characters)]
    if isinstance(valid_value, int | float):
        return NON_FINITE_NUMBERS
    return [f"{valid_value or 'Text'}{character}" for character in characters]


def send_variants(viewer, records, example, locations, characters):
    """Change one input at a time, and return the status code by input name and value."""
    status_codes = {}
    for location in locations:
        for name, valid_value in getattr(
            example.substitute_placeholders(records), location
        ).items():
            for value in list_unstorable_values(valid_value, characters):
                valid = example.substitute_placeholders(records)
                variant = replace(valid, **{location: getattr(valid, location) | {name: value}})
                status_codes[name, ascii(value)] = send_example(viewer, variant).status_code
    return status_codes


def list_input_names(operation):
    definition = operation.definition.raw
    names = {item["name"] for item in definition.get("parameters", []) if item["in"] != "header"}
    for media_type in definition.get("requestBody", {}).get("content", {}).values():
        schema = media_type["schema"]
        for variant in schema.get("oneOf") or schema.get("anyOf") or [schema]:
            if reference := variant.get("$ref"):
                models = operation.schema.raw_schema["components"]["schemas"]
                names.update(models[reference.rpartition("/")[2]]["properties"])
    return names


def test_examples_set_every_input():
    expected_inputs = {
        (example.operation_id, name)
        for example in EXAMPLES
        for name in list_input_names(get_operation(example))
    }
    inputs = {
        (example.operation_id, name)
        for example in EXAMPLES
        for name in (*example.path, *example.query, *example.body, *example.form, example.file_name)
    }

    assert expected_inputs - inputs == set()


def test_unstorable_values_in_a_json_body_are_invalid(viewer, records, subtests):
    for example in EXAMPLES:
        with subtests.test(get_operation_id(example)):
            status_codes = send_variants(viewer, records, example, ["body"], [NUL, LONE_SURROGATE])

            for (name, value), status_code in status_codes.items():
                expected_status_code = example.status_code if name in LENIENT_FIELDS else 422
                assert status_code == expected_status_code, f"{name}={value}"


def test_nul_and_non_finite_numbers_in_a_url_or_form_are_refused(viewer, records, subtests):
    for example in EXAMPLES:
        with subtests.test(get_operation_id(example)):
            status_codes = send_variants(viewer, records, example, ["path", "query", "form"], [NUL])

            assert set(status_codes.values()) <= {404, 422}, status_codes


def test_invalid_utf8_in_a_url_or_form_is_refused_or_replaced(viewer, records, subtests):
    for example in EXAMPLES:
        with subtests.test(get_operation_id(example)):
            status_codes = send_variants(
                viewer, records, example, ["path", "query", "form"], [LONE_SURROGATE]
            )

            assert set(status_codes.values()) <= {example.status_code, 404, 422}, status_codes
