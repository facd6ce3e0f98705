"""Schemathesis generates valid and invalid requests from the OpenAPI file. None may cause a 5xx."""

import json

import pytest
import schemathesis
from hypothesis import Phase, given, settings, strategies
from pydantic.alias_generators import to_snake
from schemathesis import GenerationMode
from schemathesis.core import NotSet

from app.users.models import Role
from tests.routes.bodies import NEW_ID, VALID_BODIES
from tests.routes.expectations import EXPECTED_ACCESS
from tests.routes.operations import OPENAPI_DOCUMENT, OPERATIONS

SCHEMA = schemathesis.openapi.from_dict(OPENAPI_DOCUMENT)
WRITE_HEADERS = {"Idempotency-Key": NEW_ID, "Occurred-At": "2027-01-13T10:00:00Z"}
# The share of the active Hypothesis profile's examples that each operation gets.
EXAMPLE_RATIO = 0.2


def has_input(operation_id):
    method, path = OPERATIONS[operation_id]
    definition = OPENAPI_DOCUMENT["paths"][path][method.lower()]
    locations = {parameter["in"] for parameter in definition.get("parameters", [])}
    return "requestBody" in definition or bool(locations & {"path", "query"})


def insert_real_ids(case, ids):
    """Replace generated ids with ones that exist, so that the request gets past the lookup."""
    case.path_parameters = {name: ids[name] for name in case.path_parameters}
    if isinstance(case.body, dict):
        real_ids = {key: str(ids[to_snake(key)]) for key in case.body if to_snake(key) in ids}
        case.body = case.body | real_ids


def combine_bodies(generated_body, valid_body, data):
    """Return `valid_body` with one generated field, which the route's rules often accept."""
    if not (valid_body and generated_body and isinstance(generated_body, dict)):
        return generated_body
    key = data.draw(strategies.sampled_from(sorted(generated_body)))
    return valid_body | {key: generated_body[key]}


@pytest.mark.parametrize("operation_id", list(filter(has_input, EXPECTED_ACCESS)))
def test_no_generated_request_causes_a_server_error(school_records, sign_in, caplog, operation_id):
    method, path = OPERATIONS[operation_id]
    roles = EXPECTED_ACCESS[operation_id].roles or tuple(Role)
    cases = [
        SCHEMA[path][method].as_strategy(mode, headers=WRITE_HEADERS) for mode in GenerationMode
    ]

    # Shrinking is off, because an earlier example's write can change a later one's result.
    @settings(max_examples=int(settings().max_examples * EXAMPLE_RATIO), phases=[Phase.generate])
    @given(strategies.one_of(cases), strategies.sampled_from(roles), strategies.data())
    def send_request(case, role, data):
        if data.draw(strategies.integers(0, 3)) < 3:
            insert_real_ids(case, school_records.get_ids(operation_id))
        if data.draw(strategies.booleans()):
            case.body = combine_bodies(case.body, VALID_BODIES.get(operation_id), data)
        body = None if isinstance(case.body, NotSet) else case.body
        response = sign_in(school_records.get_member(role)).request(
            method,
            case.formatted_path,
            params=case.query,
            content=body if isinstance(body, bytes) else json.dumps(body),
            headers={"Content-Type": "application/json"},
        )

        assert response.status_code < 500
        assert "does not fit its column" not in caplog.text

    send_request()
