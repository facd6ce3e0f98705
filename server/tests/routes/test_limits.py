import pytest

from tests.routes.operations import OPENAPI_DOCUMENT

SCHEMAS = OPENAPI_DOCUMENT["components"]["schemas"]


def walk_schema(schema, location):
    """Yield each schema that is nested in `schema`, with its dotted location."""
    if "$ref" in schema:
        location = schema["$ref"].rpartition("/")[2]
        schema = SCHEMAS[location]
    yield location, schema
    for name, child in schema.get("properties", {}).items():
        yield from walk_schema(child, f"{location}.{name}")
    children = [schema.get("items"), schema.get("additionalProperties")]
    for child in [*children, *schema.get("anyOf", []), *schema.get("oneOf", [])]:
        if isinstance(child, dict):
            yield from walk_schema(child, location)


def is_unbounded_collection(schema):
    if schema.get("type") == "array":
        return "maxItems" not in schema
    return isinstance(schema.get("additionalProperties"), dict) and "maxProperties" not in schema


def test_every_collection_in_a_request_has_a_maximum_size():
    bodies = [
        definition["requestBody"]["content"]["application/json"]["schema"]
        for definitions in OPENAPI_DOCUMENT["paths"].values()
        for definition in definitions.values()
        if "requestBody" in definition
    ]
    nested_schemas = [entry for body in bodies for entry in walk_schema(body, "")]

    assert {name for name, schema in nested_schemas if is_unbounded_collection(schema)} == set()


@pytest.mark.parametrize(
    "body",
    [
        pytest.param("[" * 200_000, id="deep nesting"),
        pytest.param('{"answers": ' + "9" * 100_000 + "}", id="long integer"),
        pytest.param('{"answers": {"\\ud800": 1}, "\\ud800": 1}', id="lone surrogate in a key"),
        pytest.param('{"answers": {"card": NaN}}', id="NaN"),
    ],
)
def test_pathological_json_is_a_client_error(student, body):
    headers = {"Content-Type": "application/json"}

    assert student.put("/interest-quiz/answers", content=body, headers=headers).is_client_error


def test_an_error_names_a_bounded_number_of_fields(client):
    body = {f"field{index}": 0 for index in range(20_000)}

    assert len(client.post("/auth/login", json=body).json()["fields"]) == 50
