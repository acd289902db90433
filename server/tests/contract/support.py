"""Sends requests and checks the responses against the OpenAPI document."""

import json
from urllib.parse import quote, urlencode

import schemathesis
from schemathesis import checks

from pinfolk.main import create_api
from tests.support import encode_image

DOCUMENT = create_api().openapi()
# Schemathesis 4.32 cannot validate `prefixItems` in a response. Both items have the same type.
POSITION_SCHEMA = DOCUMENT["components"]["schemas"]["Route"]["properties"]["geometry"]["items"]
POSITION_SCHEMA["items"] = POSITION_SCHEMA.pop("prefixItems")[0]
SCHEMA = schemathesis.openapi.from_dict(DOCUMENT)
RESPONSE_CHECKS = [
    checks.not_a_server_error,
    checks.status_code_conformance,
    checks.content_type_conformance,
    checks.response_headers_conformance,
    checks.response_schema_conformance,
]


def get_operation(example):
    return SCHEMA.find_operation_by_id(example.operation_id)


def get_operation_id(example):
    return example.operation_id


def encode_text(value):
    """Encode a lone surrogate as the invalid UTF-8 that an unvalidated client would send."""
    return str(value).encode(errors="surrogatepass")


def send_example(account, example):
    """Return the response, which has passed `RESPONSE_CHECKS`."""
    operation = get_operation(example)
    path_values = {name: quote(encode_text(value)) for name, value in example.path.items()}
    query = urlencode({name: encode_text(value) for name, value in example.query.items()})
    url = f"{operation.path.format_map(path_values)}?{query}"

    if example.file_name:
        parts = {name: (None, encode_text(value)) for name, value in example.form.items()}
        options = {"files": parts | {example.file_name: ("image.jpg", encode_image())}}
    elif example.body:
        # Python writes infinity as `Infinity`, but `1e999` is also valid JSON and overflows to it.
        content = json.dumps(example.body).replace("Infinity", "1e999")
        options = {"content": content, "headers": {"Content-Type": "application/json"}}
    else:
        options = {}

    response = account.request(operation.method.upper(), url, **options)
    case = operation.Case(path_parameters=path_values)
    case.validate_response(response, checks=RESPONSE_CHECKS)
    return response
