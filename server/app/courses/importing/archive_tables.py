"""Access to the CSV tables inside a Discover Uni zip, with errors that name the cause."""

import csv
import io
import re
import zlib
from collections.abc import Iterator, Mapping, Sequence
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path, PurePosixPath
from zipfile import BadZipFile, ZipFile

from rich.progress import Progress

MAX_UNPACKED_BYTES = 1_000_000_000
PROGRESS_ROW_INTERVAL = 2000


class ArchiveError(ValueError):
    pass


@dataclass(frozen=True)
class CellFormat:
    pattern: re.Pattern[str]
    description: str


class ArchiveTables:
    """Finds a table by name in any directory of the zip, ignoring case."""

    def __init__(
        self, archive: ZipFile, formats: Mapping[str, CellFormat], progress: Progress
    ) -> None:
        self._archive = archive
        self._formats = formats
        self._progress = progress
        self._members = {
            PurePosixPath(member.filename).stem.upper(): member
            for member in archive.infolist()
            if member.filename.lower().endswith(".csv")
        }

    def has_table(self, table: str) -> bool:
        return table in self._members

    def read_rows(self, table: str, required_columns: Sequence[str]) -> Iterator[dict[str, str]]:
        """Yield the stripped rows of `table`, or nothing when the archive lacks it."""
        if not self.has_table(table):
            return
        member = self._members[table]
        task = self._progress.add_task(f"Reading {table}.csv", total=member.file_size)
        try:
            with self._archive.open(member) as stream:
                reader = csv.reader(io.TextIOWrapper(stream, encoding="utf-8-sig", newline=""))
                header = [column.strip().upper() for column in next(reader, [])]
                check_columns(table, header, required_columns)
                formats = {name: self._formats[name] for name in header if name in self._formats}
                for raw_cells in reader:
                    cells = [cell.strip() for cell in raw_cells]
                    if not any(cells):
                        continue
                    location = f"{table}.csv line {reader.line_num}"
                    if len(cells) != len(header):
                        raise ArchiveError(
                            f"{location} has {len(cells)} cells; its header has {len(header)}."
                        )
                    if reader.line_num % PROGRESS_ROW_INTERVAL == 0:
                        self._progress.update(task, completed=stream.tell())
                    row = dict(zip(header, cells, strict=True))
                    check_cells(location, row, formats)
                    yield row
        except UnicodeDecodeError as error:
            raise ArchiveError(f"{table}.csv is not UTF-8 text: {error.reason}.") from error
        except (BadZipFile, zlib.error, EOFError, csv.Error, NotImplementedError) as error:
            raise ArchiveError(f"{table}.csv is damaged: {error}.") from error
        self._progress.update(task, completed=member.file_size)


def check_columns(table: str, header: Sequence[str], required_columns: Sequence[str]) -> None:
    missing_columns = [column for column in required_columns if column not in header]
    if missing_columns:
        raise ArchiveError(
            f"{table}.csv lacks the columns {', '.join(missing_columns)}. "
            "Its first line must be the header, with commas between the columns."
        )


def check_cells(location: str, row: Mapping[str, str], formats: Mapping[str, CellFormat]) -> None:
    for column, cell_format in formats.items():
        if not cell_format.pattern.fullmatch(row[column]):
            raise ArchiveError(
                f"{location}: {column} is {row[column]!r}; expected {cell_format.description}. "
                "Import the archive as published: saving it in a spreadsheet changes numbers."
            )


@contextmanager
def open_archive(
    path: Path, formats: Mapping[str, CellFormat], progress: Progress
) -> Iterator[ArchiveTables]:
    try:
        archive = ZipFile(path)
    except BadZipFile as error:
        raise ArchiveError(
            f"{path.name} is not a zip archive, or its download is incomplete."
        ) from error
    with archive:
        # zipfile stops reading a member at its declared size, so the declared total is a bound.
        unpacked_bytes = sum(member.file_size for member in archive.infolist())
        if unpacked_bytes > MAX_UNPACKED_BYTES:
            raise ArchiveError(
                f"{path.name} unpacks to {unpacked_bytes:,} bytes; "
                f"the limit is {MAX_UNPACKED_BYTES:,}."
            )
        if any(member.flag_bits & 0x1 for member in archive.infolist()):
            raise ArchiveError(f"{path.name} is password-protected.")
        yield ArchiveTables(archive, formats, progress)
