"""Schemathesis generates valid and invalid requests for every operation.

FUZZ_EXAMPLE_COUNT (for each operation) and FUZZ_SEED override the defaults.
"""

import os

import pytest
import requests
from hypothesis import HealthCheck, Phase, given, seed, settings
from hypothesis import strategies as st
from schemathesis import GenerationMode

from tests.contract.examples import EXAMPLES
from tests.contract.support import (
    DOCUMENT,
    RESPONSE_CHECKS,
    get_operation,
    get_operation_id,
    send_example,
)

EXAMPLE_COUNT = int(os.environ.get("FUZZ_EXAMPLE_COUNT", "10"))
SEED = int(os.environ.get("FUZZ_SEED", "1"))


def test_every_operation_has_an_example():
    operation_ids = {
        operation["operationId"]
        for operations in DOCUMENT["paths"].values()
        for operation in operations.values()
    }

    assert {example.operation_id for example in EXAMPLES} == operation_ids


@pytest.mark.parametrize("example", EXAMPLES, ids=get_operation_id)
def test_responses_conform_to_the_schema(viewer, records, example):
    operation = get_operation(example)
    record_ids = [value for name, value in records.items() if name.endswith("_id")]

    @seed(SEED)
    # The requests change the database, so a failure cannot be replayed for shrinking.
    @settings(
        max_examples=EXAMPLE_COUNT,
        phases=[Phase.generate],
        database=None,
        deadline=None,
        suppress_health_check=list(HealthCheck),
    )
    @given(st.one_of(map(operation.as_strategy, GenerationMode)), st.randoms())
    def check_generated_requests(case, random):
        valid = example.substitute_placeholders(records)
        mix_in_valid_values(case.path_parameters, valid.path, record_ids, random)
        mix_in_valid_values(case.query, valid.query, record_ids, random)
        mix_in_valid_values(case.body, valid.body, record_ids, random)
        case.validate_response(send_case(viewer, case), checks=RESPONSE_CHECKS)

    response = send_example(viewer, example.substitute_placeholders(records))
    assert response.status_code == example.status_code, response.text
    check_generated_requests()


def mix_in_valid_values(generated, valid, record_ids, random):
    """Generated values alone rarely pass validation, and never name an existing record."""
    if not isinstance(generated, dict):
        return
    for name, value in valid.items():
        if random.random() < 0.6:
            is_replaced_by_other_id = value in record_ids and random.random() < 0.3
            generated[name] = random.choice(record_ids) if is_replaced_by_other_id else value


def send_case(account, case):
    """`case.call` would start the app's lifespan again, and keep it until the process exits."""
    arguments = case.as_transport_kwargs(base_url=str(account.client.base_url))
    request = requests.Request(**arguments).prepare()
    headers = {name: value.encode("latin-1") for name, value in request.headers.items()}
    return account.request(
        request.method, request.url, content=request.body, headers=headers | account.headers
    )
