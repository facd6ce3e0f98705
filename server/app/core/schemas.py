from typing import Annotated

from pydantic import BaseModel, ConfigDict, StringConstraints
from pydantic.alias_generators import to_camel

from app.core.tables import SLUG_LENGTH

MAX_STRING_LENGTH = 20_000

Slug = Annotated[
    str, StringConstraints(pattern=r"^[a-z0-9]+(-[a-z0-9]+)*$", max_length=SLUG_LENGTH)
]
ArtName = Annotated[str, StringConstraints(pattern=r"^[a-z0-9_]+$", max_length=SLUG_LENGTH)]


class ApiModel(BaseModel):
    """Base of response bodies: snake_case in Python, camelCase in JSON."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        json_schema_serialization_defaults_required=True,
    )


class RequestModel(ApiModel):
    """Base of request bodies. Unknown fields are refused."""

    model_config = ConfigDict(extra="forbid", str_max_length=MAX_STRING_LENGTH, allow_inf_nan=False)
