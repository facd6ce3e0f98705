import json
from typing import NamedTuple

from app.core.settings import SERVER_DIRECTORY

OPENAPI_DOCUMENT = json.loads((SERVER_DIRECTORY / "openapi.json").read_bytes())


class Operation(NamedTuple):
    method: str
    path: str


OPERATIONS = {
    definition["operationId"]: Operation(method.upper(), path)
    for path, definitions in OPENAPI_DOCUMENT["paths"].items()
    for method, definition in definitions.items()
}
