"""Reads and validates editors' YAML files, collecting every error with its file and field."""

from pathlib import Path
from typing import Any, TypeVar

import yaml
from pydantic import BaseModel, ConfigDict, ValidationError

from app.core.schemas import ApiModel

ModelT = TypeVar("ModelT", bound=BaseModel)


class ContentModel(ApiModel):
    """Base of content schemas. Files use snake_case keys; the same model can be a response."""

    model_config = ConfigDict(extra="forbid", loc_by_alias=False)


class ContentError(Exception):
    def __init__(self, problems: list[str]) -> None:
        super().__init__("\n".join(problems))
        self.problems = problems


class ContentReader:
    def __init__(self, directory: Path) -> None:
        self.directory = directory
        self.problems: list[str] = []
        # Keyed by id(item). The item is kept so that its id is not reused.
        self._origins: dict[int, tuple[BaseModel, str]] = {}

    def read_items(self, pattern: str, model: type[ModelT]) -> list[ModelT]:
        """Read files that each hold a list of `model`. Values of `id` must be unique."""
        items: list[ModelT] = []
        for file_name, data in self._parse_files(pattern):
            if not isinstance(data, list):
                self.problems.append(f"{file_name}: expected a list of items")
                continue
            for index, entry in enumerate(data):
                label = entry.get("id", index) if isinstance(entry, dict) else index
                items += self._validate(entry, model, f"{file_name}[{label}]")
        self._check_unique_ids(items)
        return items

    def read_files(self, pattern: str, model: type[ModelT]) -> list[ModelT]:
        """Read files that each hold one `model`. Values of `id` must be unique."""
        items: list[ModelT] = []
        for file_name, data in self._parse_files(pattern):
            items += self._validate(data, model, file_name)
        self._check_unique_ids(items)
        return items

    def read_file(self, file_name: str, model: type[ModelT]) -> ModelT:
        """Read one file. When it is invalid, the calling importer stops."""
        items = self.read_files(file_name, model)
        if not items:
            raise ContentError(self.problems)
        return items[0]

    def report_problem(self, item: BaseModel, field: str, message: str) -> None:
        """Record an error that validation cannot see, such as a reference to an unknown id."""
        _, origin = self._origins.get(id(item), (item, type(item).__name__))
        self.problems.append(f"{origin}: {field}: {message}")

    def _parse_files(self, pattern: str) -> list[tuple[str, Any]]:
        paths = sorted(self.directory.glob(pattern))
        if not paths:
            self.problems.append(f"{pattern}: no such file in {self.directory}")
        parsed_files = []
        for path in paths:
            file_name = path.relative_to(self.directory).as_posix()
            try:
                data = yaml.load(path.read_text(encoding="utf-8-sig"), yaml.CSafeLoader)
            except (yaml.YAMLError, ValueError) as error:
                self.problems.append(f"{file_name}: {' '.join(str(error).split())}")
            else:
                parsed_files.append((file_name, data))
        return parsed_files

    def _validate(self, data: Any, model: type[ModelT], origin: str) -> list[ModelT]:
        try:
            item = model.model_validate(data)
        except ValidationError as error:
            for detail in error.errors():
                field = ".".join(str(part) for part in detail["loc"]) or "(item)"
                self.problems.append(f"{origin}: {field}: {detail['msg']}")
            return []
        self._origins[id(item)] = (item, origin)
        return [item]

    def _check_unique_ids(self, items: list[ModelT]) -> None:
        seen_ids = set()
        for item in items:
            item_id = getattr(item, "id", None)
            if item_id is not None and item_id in seen_ids:
                self.report_problem(item, "id", f"duplicate id {item_id!r}")
            seen_ids.add(item_id)
